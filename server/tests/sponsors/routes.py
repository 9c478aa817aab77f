from tests.roles import OWNER_ONLY, SPONSOR_REP

ROUTES = {
    "GET /events/{event_id}/sponsors": OWNER_ONLY,
    "POST /events/{event_id}/sponsors": OWNER_ONLY,
    "PUT /events/{event_id}/sponsors/{sponsor_id}": OWNER_ONLY,
    "DELETE /events/{event_id}/sponsors/{sponsor_id}": OWNER_ONLY,
    "POST /events/{event_id}/sponsors/{sponsor_id}/deliver": OWNER_ONLY,
    "GET /events/{event_id}/leads": [SPONSOR_REP],
    "POST /events/{event_id}/leads": [SPONSOR_REP],
    "GET /events/{event_id}/leads/export": [SPONSOR_REP],
    "PUT /events/{event_id}/leads/{lead_id}": [SPONSOR_REP],
}
