from tests.roles import TEAM

ROUTES = {
    "GET /events/{event_id}/attendees/{attendee_id}/badge": TEAM,
    "GET /events/{event_id}/badges": TEAM,
    "POST /events/{event_id}/badges": TEAM,
}
