"""Attendee changes.

`is_queued` marks a change that a phone made offline. It has already happened at the door, so it
is kept even when it exceeds capacity or repeats an email address; the organizer reviews it later.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from turnout.attendees.contacts import normalize_contact_fields
from turnout.attendees.models import Attendee, AttendeeSource, AttendeeStatus, generate_pass_code
from turnout.attendees.pricing import assign_ticket_type, update_payment_status
from turnout.attendees.seats import SeatLedger, assign_seat, release_seat
from turnout.attendees.selectors import find_attendee_by_email, get_attendee
from turnout.attendees.writes import save_attendee
from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import Event, TicketType
from turnout.events.selectors import get_ticket_type
from turnout.messaging.passes import queue_pass_deliveries


def register_attendee(
    *,
    event: Event,
    source: AttendeeSource,
    ticket_type_id: UUID | None = None,
    registered_at: datetime | None = None,
    is_queued: bool = False,
    **fields: Any,
) -> Attendee:
    """Create a seat holder and send the pass. A repeated `id` returns the existing attendee."""
    fields, unreadable_text = normalize_contact_fields(
        fields, country_code=event.country_code, is_queued=is_queued
    )
    attendee = Attendee(event=event, source=source, **fields)
    _append_staff_note(attendee, unreadable_text)
    with lock_event(event.id):
        if existing_attendee := _find_same_attendee(attendee):
            return existing_attendee
        if is_queued:
            ticket_type_id = _drop_deleted_ticket_type(event, ticket_type_id)
        ticket_type = get_ticket_type(event=event, ticket_type_id=ticket_type_id)
        if not is_queued:
            _require_unused_email(attendee)
            SeatLedger(event).require_seat(ticket_type)
        assign_ticket_type(attendee, ticket_type)
        now = timezone.now()
        assign_seat(attendee, taken_at=min(registered_at or now, now))
        save_attendee(attendee)
        queue_pass_deliveries(event=event, attendees=[attendee])
    return attendee


def update_attendee(
    *,
    event: Event,
    attendee_id: UUID,
    ticket_type_id: UUID | None = None,
    is_queued: bool = False,
    **fields: Any,
) -> Attendee:
    fields, unreadable_text = normalize_contact_fields(
        fields, country_code=event.country_code, is_queued=is_queued
    )
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        has_new_email = fields.get("email") not in (None, attendee.email)
        has_new_phone = fields.get("phone") not in (None, attendee.phone)
        for name, value in fields.items():
            setattr(attendee, name, value)
        _append_staff_note(attendee, unreadable_text)
        if has_new_email and not is_queued:
            _require_unused_email(attendee)
        if is_queued:
            ticket_type_id = _drop_deleted_ticket_type(event, ticket_type_id)
        has_new_ticket_type = ticket_type_id not in (None, attendee.ticket_type_id)
        if has_new_ticket_type:
            ticket_type = get_ticket_type(event=event, ticket_type_id=ticket_type_id)
            _change_ticket_type(attendee, ticket_type, is_queued=is_queued)
        save_attendee(attendee)
        has_new_address = has_new_email or (has_new_phone and not attendee.email)
        if attendee.holds_seat and (has_new_address or has_new_ticket_type):
            queue_pass_deliveries(event=event, attendees=[attendee])
    return attendee


def take_seat(*, event: Event, attendee_id: UUID) -> Attendee:
    """Register an invited or cancelled attendee. A seat holder is returned unchanged."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        if not attendee.holds_seat:
            SeatLedger(event).require_seat(attendee.ticket_type)
            update_payment_status(attendee)
            assign_seat(attendee, taken_at=timezone.now())
            save_attendee(attendee)
    return attendee


def confirm_registration(*, event: Event, attendee_id: UUID) -> Attendee:
    """Take a seat on the attendee's behalf and send the pass, which a repeat does not resend."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        if not attendee.holds_seat:
            attendee = take_seat(event=event, attendee_id=attendee_id)
            queue_pass_deliveries(event=event, attendees=[attendee])
    return attendee


def cancel_attendee(*, event: Event, attendee_id: UUID) -> Attendee:
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        release_seat(attendee, status=AttendeeStatus.CANCELLED)
        save_attendee(attendee)
    return attendee


def delete_attendee(*, event: Event, attendee_id: UUID) -> Attendee:
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        attendee.deleted_at = timezone.now()
        attendee.hold_expires_at = None
        save_attendee(attendee)
    return attendee


def reissue_pass(*, event: Event, attendee_id: UUID) -> Attendee:
    """Replace the pass code, so that the old one scans red, and send the new pass."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        attendee.replaced_pass_codes.append(attendee.pass_code)
        attendee.pass_code = generate_pass_code()
        attendee.wallet_added = False
        save_attendee(attendee)
        if not attendee.is_cancelled:
            queue_pass_deliveries(event=event, attendees=[attendee])
    return attendee


def _change_ticket_type(attendee: Attendee, ticket_type: TicketType, *, is_queued: bool) -> None:
    if attendee.holds_seat:
        if not is_queued:
            SeatLedger(attendee.event).require_seat_change(attendee.ticket_type, ticket_type)
        if ticket_type.attendance_mode != attendee.ticket_type.attendance_mode:
            attendee.seat_taken_at = timezone.now()
    assign_ticket_type(attendee, ticket_type)


def _drop_deleted_ticket_type(event: Event, ticket_type_id: UUID | None) -> UUID | None:
    """The organizer may have deleted the ticket type while the phone was offline."""
    is_known = ticket_type_id in event.ticket_types.values_list("id", flat=True)
    return ticket_type_id if is_known else None


def _find_same_attendee(attendee: Attendee) -> Attendee | None:
    match = Attendee.objects.filter(Q(id=attendee.id) | Q(pass_code=attendee.pass_code)).first()
    if match and (match.id, match.event_id) != (attendee.id, attendee.event_id):
        raise ConflictError("id_conflict", "The id or passCode belongs to another attendee.")
    return match


def _require_unused_email(attendee: Attendee) -> None:
    if match := find_attendee_by_email(event=attendee.event, email=attendee.email):
        raise ConflictError(
            "duplicate_email",
            f"Attendee {match.id} already has this email address.",
            {"attendeeId": str(match.id)},
        )


def _append_staff_note(attendee: Attendee, text: str) -> None:
    attendee.staff_note = f"{attendee.staff_note} {text}".strip()
