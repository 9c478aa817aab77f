from datetime import timedelta

from django.urls import reverse
from django.utils import timezone

from tests.factories import create_event

HYBRID_TICKET_TYPES = [{"name": "General"}, {"name": "Livestream", "attendance_mode": "virtual"}]


def get_url(attendee, name="home"):
    return reverse(f"portal-{name}", args=[attendee.portal_token])


def get_page(client, attendee, name="home"):
    response = client.get(get_url(attendee, name))
    assert response.status_code == 200
    return response.text


def post_action(client, attendee, name, **data):
    """Press a button of the personal page, reload `attendee`, and return the resulting page."""
    response = client.post(get_url(attendee, name), data, follow=True)
    attendee.refresh_from_db()
    return response.text


def create_hybrid_event(**fields):
    return create_event(**{"format": "hybrid", "ticket_types": HYBRID_TICKET_TYPES} | fields)


def get_ticket_type(event, name):
    return event.ticket_types.get(name=name)


def build_schedule(*, days):
    starts_at = timezone.now() + timedelta(days=days)
    return {"starts_at": starts_at, "ends_at": starts_at + timedelta(hours=2)}


def register(client, event, **fields):
    defaults = {
        "ticket_type_id": event.ticket_types.first().id,
        "first_name": "Noor",
        "email": "noor@example.org",
    }
    return client.post(f"/e/{event.id}", defaults | fields, follow=True)
