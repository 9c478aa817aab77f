from tests.roles import PUBLIC

ROUTES = {
    "GET /health": PUBLIC,
}
