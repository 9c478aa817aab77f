from tests.roles import OWNER_ONLY

ROUTES = {"POST /events/{event_id}/import": OWNER_ONLY}
