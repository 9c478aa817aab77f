from tests.roles import OWNER_ONLY

ROUTES = {
    "GET /events/{event_id}/survey": OWNER_ONLY,
    "POST /events/{event_id}/survey/questions": OWNER_ONLY,
    "PUT /events/{event_id}/survey/questions/{question_id}": OWNER_ONLY,
    "DELETE /events/{event_id}/survey/questions/{question_id}": OWNER_ONLY,
    "PUT /events/{event_id}/survey/order": OWNER_ONLY,
}
