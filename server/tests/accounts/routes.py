from tests.roles import PUBLIC, SIGNED_IN

ROUTES = {
    "POST /auth/request": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PUT /me": SIGNED_IN,
    "DELETE /me": SIGNED_IN,
}
