from tests.roles import OWNER_ONLY

ROUTES = {
    "GET /events/{event_id}/content": OWNER_ONLY,
    "POST /events/{event_id}/content": OWNER_ONLY,
    "PATCH /events/{event_id}/content/{item_id}": OWNER_ONLY,
    "DELETE /events/{event_id}/content/{item_id}": OWNER_ONLY,
    "PATCH /events/{event_id}/certificate": OWNER_ONLY,
    "GET /events/{event_id}/certificate/sample": OWNER_ONLY,
}
