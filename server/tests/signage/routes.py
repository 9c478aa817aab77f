from tests.roles import OWNER_ONLY

ROUTES = {
    "GET /events/{event_id}/signage": OWNER_ONLY,
    "POST /events/{event_id}/signage/revoke": OWNER_ONLY,
}
