from tests.roles import OWNER_ONLY

ROUTES = {
    "GET /events/{event_id}/members": OWNER_ONLY,
    "POST /events/{event_id}/members": OWNER_ONLY,
    "PUT /events/{event_id}/members/{membership_id}": OWNER_ONLY,
    "DELETE /events/{event_id}/members/{membership_id}": OWNER_ONLY,
}
