from tests.roles import OWNER_ONLY, PUBLIC, SIGNED_IN, TEAM

ROUTES = {
    "GET /payments/settings": SIGNED_IN,
    "POST /payments/webhook": PUBLIC,
    "GET /events/{event_id}/attendees/{attendee_id}/payments": OWNER_ONLY,
    "POST /events/{event_id}/attendees/{attendee_id}/payments": OWNER_ONLY,
    "GET /events/{event_id}/attendees/{attendee_id}/payment-link": TEAM,
    "GET /events/{event_id}/payments/flagged": OWNER_ONLY,
    "POST /events/{event_id}/payments/{payment_id}/refund": OWNER_ONLY,
    "DELETE /events/{event_id}/payments/{payment_id}/review": OWNER_ONLY,
}
