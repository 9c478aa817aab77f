from tests.roles import SIGNED_IN

ROUTES = {
    "POST /sync": SIGNED_IN,
}
