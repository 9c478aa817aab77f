from tests.roles import OWNER_ONLY

ROUTES = {
    "GET /events/{event_id}/crm": OWNER_ONLY,
    "POST /events/{event_id}/crm/retry": OWNER_ONLY,
}
