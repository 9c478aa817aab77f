"""Builders of valid test data. Each takes overrides as keyword arguments."""

import itertools
import uuid
from datetime import timedelta

from django.utils import timezone
from rest_framework.test import APIClient

from turnout.accounts.models import User
from turnout.accounts.services import issue_token
from turnout.attendees.models import Attendee, AttendeeSource, AttendeeStatus
from turnout.attendees.pricing import assign_ticket_type
from turnout.attendees.seats import assign_seat
from turnout.attendees.writes import save_attendee
from turnout.events import services as event_services
from turnout.events.locking import lock_event
from turnout.events.models import Role

_sequence = itertools.count(1)


def create_user(**fields):
    defaults = {"email": f"user{next(_sequence)}@example.org", "display_name": "Maya"}
    return User.objects.create(**defaults | fields)


def create_event(**fields):
    """Create a live in-person event. Pass published_at=None for a draft."""
    now = timezone.now()
    defaults = {
        "name": "Product Summit",
        "format": "in_person",
        "starts_at": now - timedelta(hours=1),
        "ends_at": now + timedelta(hours=7),
        "time_zone": "Europe/London",
        "country_code": "GB",
        "venue_name": "Harbour Hall",
        "virtual_url": "https://stream.example.org/secret-room",
        "published_at": now - timedelta(days=1),
    }
    owner = fields.pop("owner", None) or create_user()
    return event_services.create_event(owner=owner, **defaults | fields)


def create_member(event, role=Role.STAFF, *, display_name="Priya", **fields):
    """Add a new user to the event and return the membership."""
    user = create_user(display_name=display_name)
    return event.memberships.create(user=user, role=role, **fields)


def create_attendee(event, *, ticket_type=None, status=AttendeeStatus.REGISTERED, **fields):
    """Create an attendee with no capacity check and no pass delivery."""
    defaults = {
        "first_name": "Amara",
        "last_name": "Okafor",
        "email": f"guest{next(_sequence)}@example.org",
        "source": AttendeeSource.MANUAL,
    }
    attendee = Attendee(event=event, status=status, **defaults | fields)
    assign_ticket_type(attendee, ticket_type or event.ticket_types.first())
    if attendee.holds_seat:
        assign_seat(attendee, taken_at=attendee.created_at)
    with lock_event(event.id):
        save_attendee(attendee)
    return attendee


def create_client(user):
    """Return an API client that is signed in as `user` on a new device."""
    token = issue_token(user=user, device_id=f"device-{next(_sequence)}")
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def build_operation(event, operation_type, payload, *, id=None):
    return {
        "id": str(id or uuid.uuid4()),
        "type": operation_type,
        "eventId": str(event.id),
        "payload": payload,
    }


def build_check_in_operation(attendee, *, admitted=None, scanned_at=None, id=None):
    payload = {
        "passCode": attendee.pass_code,
        "scannedAt": (scanned_at or timezone.now()).isoformat(),
        "admitted": admitted,
    }
    return build_operation(attendee.event, "check_in", payload, id=id)


def send_operations(client, *operations, device_id="door-1"):
    """POST the operations to /sync and return their results."""
    response = client.post("/sync", {"deviceId": device_id, "operations": list(operations)})
    assert response.status_code == 200, response.content
    return response.json()["results"]
