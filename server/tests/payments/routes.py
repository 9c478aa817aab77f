from tests.roles import SIGNED_IN

ROUTES = {"GET /payments/settings": SIGNED_IN}
