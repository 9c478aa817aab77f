from tests.roles import OWNER_ONLY, TEAM

ROUTES = {
    "GET /events/{event_id}/attendees": TEAM,
    "POST /events/{event_id}/attendees": TEAM,
    "GET /events/{event_id}/attendees/export": OWNER_ONLY,
    "PATCH /events/{event_id}/attendees/{attendee_id}": TEAM,
    "DELETE /events/{event_id}/attendees/{attendee_id}": OWNER_ONLY,
    "POST /events/{event_id}/attendees/{attendee_id}/registration": OWNER_ONLY,
    "DELETE /events/{event_id}/attendees/{attendee_id}/registration": OWNER_ONLY,
    "POST /events/{event_id}/attendees/{attendee_id}/reissue": TEAM,
}
