from tests.roles import OWNER_ONLY

ROUTES = {
    "GET /events/{event_id}/reports": OWNER_ONLY,
    "GET /events/{event_id}/reports/export": OWNER_ONLY,
}
