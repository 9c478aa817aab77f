from tests.roles import OWNER_ONLY, TEAM

ROUTES = {
    "GET /events/{event_id}/messaging": OWNER_ONLY,
    "POST /events/{event_id}/automations": OWNER_ONLY,
    "GET /events/{event_id}/messages": OWNER_ONLY,
    "POST /events/{event_id}/messages": OWNER_ONLY,
    "POST /events/{event_id}/messages/preview": OWNER_ONLY,
    "POST /events/{event_id}/messages/test": OWNER_ONLY,
    "PUT /events/{event_id}/messages/{message_id}": OWNER_ONLY,
    "DELETE /events/{event_id}/messages/{message_id}": OWNER_ONLY,
    "POST /events/{event_id}/messages/{message_id}/retry": OWNER_ONLY,
    "GET /events/{event_id}/messages/{message_id}/deliveries": OWNER_ONLY,
    "POST /events/{event_id}/attendees/{attendee_id}/resend": TEAM,
    "POST /events/{event_id}/resend-links": OWNER_ONLY,
}
