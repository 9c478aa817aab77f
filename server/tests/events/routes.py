from tests.roles import MEMBERS, OWNER_ONLY, SIGNED_IN

ROUTES = {
    "GET /events": SIGNED_IN,
    "POST /events": SIGNED_IN,
    "GET /events/{event_id}": MEMBERS,
    "PATCH /events/{event_id}": OWNER_ONLY,
    "DELETE /events/{event_id}": OWNER_ONLY,
    "POST /events/{event_id}/publish": OWNER_ONLY,
    "POST /events/{event_id}/archive": OWNER_ONLY,
    "DELETE /events/{event_id}/archive": OWNER_ONLY,
    "POST /events/{event_id}/erase": OWNER_ONLY,
    "GET /events/{event_id}/registration-qr-code": OWNER_ONLY,
    "GET /setup-options": SIGNED_IN,
    "GET /holidays": SIGNED_IN,
}
