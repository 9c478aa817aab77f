from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from turnout.accounts.models import User
from turnout.core.errors import ConflictError, InvalidFieldError
from turnout.events.locking import lock_event
from turnout.events.models import AttendanceMode, Event, EventRevision, Role
from turnout.events.signals import event_erased, event_published, event_updated
from turnout.events.ticket_types import replace_ticket_types, validate_attendance_modes
from turnout.messaging.notices import queue_schedule_change_notice
from turnout.realtime.emitter import close_sockets_on_commit, emit_on_commit
from turnout.realtime.rooms import get_audience_room

NOTICE_FIELDS = {"format", "starts_at", "ends_at", "venue_name", "venue_address"}
CALENDAR_FIELDS = {"name", "description", *NOTICE_FIELDS}


@transaction.atomic
def create_event(
    *, owner: User, ticket_types: list[dict[str, Any]] | None = None, **fields: Any
) -> Event:
    event = Event(owner=owner, **fields)
    _validate_fields(event)
    event.save()
    EventRevision.objects.create(event=event)
    event.memberships.create(user=owner, role=Role.OWNER)
    replace_ticket_types(event=event, definitions=ticket_types or [], moves={})
    validate_attendance_modes(event)
    return event


def update_event(
    *,
    event: Event,
    ticket_types: list[dict[str, Any]] | None = None,
    ticket_moves: Sequence[dict[str, UUID]] = (),
    notify_attendees: bool = False,
    **fields: Any,
) -> None:
    with lock_event(event.id):
        event.refresh_from_db()
        _require_not_archived(event)
        event.was_live_before_edit = event.has_been_live
        changed_fields = {name for name, value in fields.items() if getattr(event, name) != value}
        for name in changed_fields:
            setattr(event, name, fields[name])
        if changed_fields & CALENDAR_FIELDS:
            event.calendar_sequence += 1
        _validate_fields(event)
        if ticket_types is not None:
            moves = {move["from_id"]: move["to_id"] for move in ticket_moves}
            replace_ticket_types(event=event, definitions=ticket_types, moves=moves)
        validate_attendance_modes(event)
        if event.published_at:
            _validate_completeness(event)
        save_event(event)
        event_updated.send(sender=Event, event=event, changed_fields=changed_fields)
        if notify_attendees and changed_fields & NOTICE_FIELDS:
            queue_schedule_change_notice(event=event)


def publish_event(*, event: Event) -> None:
    with lock_event(event.id):
        event.refresh_from_db()
        _require_not_archived(event)
        if event.published_at:
            return
        _validate_completeness(event)
        event.published_at = timezone.now()
        save_event(event)
        event_published.send(sender=Event, event=event)


def archive_event(*, event: Event) -> None:
    with lock_event(event.id):
        event.refresh_from_db()
        event.archived_at = event.archived_at or timezone.now()
        save_event(event)


def restore_event(*, event: Event) -> None:
    """Undo `archive_event`."""
    with lock_event(event.id):
        event.refresh_from_db()
        if event.erased_at:
            raise ConflictError("event_erased", f"Event {event.id} was erased.")
        event.archived_at = None
        save_event(event)


def delete_event(*, event: Event) -> bool:
    """Delete the event, or archive it if it has records to keep. Return whether it was deleted."""
    with lock_event(event.id):
        event.refresh_from_db()
        if _has_records(event):
            archive_event(event=event)
            return False
        destroy_event(event)
        return True


def destroy_event(event: Event) -> None:
    """Delete the event with all of its records. Requires `lock_event`."""
    event_erased.send(sender=Event, event=event)
    close_sockets_on_commit(room=get_audience_room(event.id))
    event.delete()


def save_event(event: Event) -> None:
    """Save the event and tell its open screens on commit. Requires `lock_event`."""
    event.save()
    emit_on_commit(
        name="event:update", data={"eventId": str(event.id)}, room=get_audience_room(event.id)
    )


def _list_missing_requirements(event: Event) -> list[str]:
    """Return the codes of what the event's format requires for publishing and the event lacks."""
    missing_requirements = []
    if AttendanceMode.IN_PERSON in event.attendance_modes and not event.venue_name:
        missing_requirements.append("venue_name")
    if AttendanceMode.VIRTUAL in event.attendance_modes and not event.virtual_url:
        missing_requirements.append("virtual_url")
    offered_modes = {ticket_type.attendance_mode for ticket_type in event.ticket_types.all()}
    return missing_requirements + [
        f"{mode}_ticket" for mode in event.attendance_modes if mode not in offered_modes
    ]


def _validate_completeness(event: Event) -> None:
    if missing := _list_missing_requirements(event):
        raise ConflictError(
            "event_incomplete", f"A published event requires: {missing}.", {"missing": missing}
        )


def _validate_fields(event: Event) -> None:
    if event.ends_at <= event.starts_at:
        raise InvalidFieldError(
            field="endsAt", code="ends_before_start", message="endsAt must be after startsAt."
        )
    if (event.venue_latitude is None) != (event.venue_longitude is None):
        raise InvalidFieldError(
            field="venueLongitude",
            code="incomplete_pin",
            message="venueLatitude and venueLongitude must both be set or both be null.",
        )


def _require_not_archived(event: Event) -> None:
    if event.archived_at:
        raise ConflictError("event_archived", f"Event {event.id} is archived.")


def _has_records(event: Event) -> bool:
    if event.erased_at:
        return False
    # A phone may still hold unsent check-ins of an event that has been live.
    return event.has_been_live or event.check_ins.exists() or event.payments.exists()
