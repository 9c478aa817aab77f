"""Builders and readers that the check-in and sync tests share."""

import uuid
from datetime import timedelta

from django.utils import timezone

from tests.factories import build_operation
from turnout.attendees.models import generate_pass_code
from turnout.checkins.models import CheckIn


def get_past_time(*, minutes):
    return timezone.now() - timedelta(minutes=minutes)


def build_attendee_fields(event, **fields):
    return {
        "id": str(uuid.uuid4()),
        "passCode": generate_pass_code(),
        "firstName": "Sofia",
        "lastName": "Núñez",
        "ticketTypeId": str(event.ticket_types.first().id),
    } | fields


def build_walk_in_operation(event, *, admitted=None, reason=None, scanned_at=None, **fields):
    payload = {
        "attendee": build_attendee_fields(event, **fields),
        "scannedAt": (scanned_at or timezone.now()).isoformat(),
        "admitted": admitted,
        "reason": reason,
    }
    return build_operation(event, "walk_in", payload)


def build_undo_operation(event, *scan_operations):
    payload = {"checkInIds": [operation["id"] for operation in scan_operations]}
    return build_operation(event, "undo_check_in", payload)


def decide_on_phone(operation, *, admitted, reason=None):
    """Return the scan with the same id, as the phone sends it after deciding from its cache."""
    return operation | {"payload": operation["payload"] | {"admitted": admitted, "reason": reason}}


def get_check_in(operation):
    return CheckIn.objects.get(id=operation["id"])


def get_revision(event):
    event.eventrevision.refresh_from_db()
    return event.eventrevision.value
