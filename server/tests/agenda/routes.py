from tests.roles import MEMBERS, OWNER_ONLY

ROUTES = {
    "GET /events/{event_id}/agenda": MEMBERS,
    "POST /events/{event_id}/sessions": OWNER_ONLY,
    "PATCH /events/{event_id}/sessions/{session_id}": OWNER_ONLY,
    "DELETE /events/{event_id}/sessions/{session_id}": OWNER_ONLY,
    "POST /events/{event_id}/speakers": OWNER_ONLY,
    "PATCH /events/{event_id}/speakers/{speaker_id}": OWNER_ONLY,
    "DELETE /events/{event_id}/speakers/{speaker_id}": OWNER_ONLY,
    "POST /events/{event_id}/announcements": OWNER_ONLY,
    "DELETE /events/{event_id}/announcements/{announcement_id}": OWNER_ONLY,
}
