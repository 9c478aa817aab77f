from tests.roles import OWNER_ONLY, TEAM

ROUTES = {
    "POST /events/{event_id}/attendees/{attendee_id}/resend": TEAM,
    "POST /events/{event_id}/resend-links": OWNER_ONLY,
}
