"""Changes that attendees make on their own page."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from turnout.attendees.models import Attendee, AttendeeSource
from turnout.attendees.selectors import get_attendee
from turnout.attendees.services import cancel_attendee, take_seat, update_attendee
from turnout.attendees.writes import save_attendee
from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import Event
from turnout.messaging.passes import queue_pass_deliveries
from turnout.portal.attendance import Attendance
from turnout.portal.models import ModeSwitch, OwnCancellation

SEAT_HOLD_MINUTES = 30


def accept_invitation(*, event: Event, attendee_id: UUID) -> Attendee:
    """Give a seat to an invited attendee, or to one who takes back their own cancellation."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        if attendee.holds_seat:
            return attendee
        if not Attendance(attendee).can_accept:
            raise ConflictError("not_allowed", f"Attendee {attendee.id} cannot take a seat.")
        attendee = take_seat(event=event, attendee_id=attendee_id)
        if attendee.source == AttendeeSource.WEB:
            hold_unpaid_seat(attendee)
        queue_pass_deliveries(event=event, attendees=[attendee])
    return attendee


def cancel_attendance(*, event: Event, attendee_id: UUID) -> None:
    """Decline an invitation or give up a seat. A payment is not refunded."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        if attendee.is_cancelled:
            return
        if not Attendance(attendee).can_cancel:
            raise ConflictError("not_allowed", f"Attendee {attendee.id} cannot cancel.")
        was_invitation = not attendee.holds_seat
        attendee = cancel_attendee(event=event, attendee_id=attendee_id)
        OwnCancellation.objects.update_or_create(
            attendee=attendee,
            defaults={"revision": attendee.revision, "was_invitation": was_invitation},
        )


def switch_mode(*, event: Event, attendee_id: UUID, mode: str) -> None:
    """Move the attendee to `mode`. A repeated request changes nothing."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        from_ticket_type = attendee.ticket_type
        if from_ticket_type.attendance_mode == mode:
            return
        to_ticket_type = Attendance(attendee).switch_ticket_type
        if to_ticket_type is None or to_ticket_type.attendance_mode != mode:
            raise ConflictError("not_allowed", f"Attendee {attendee.id} cannot switch mode.")
        attendee = update_attendee(
            event=event, attendee_id=attendee_id, ticket_type_id=to_ticket_type.id
        )
        hold_unpaid_seat(attendee)
        ModeSwitch.objects.update_or_create(
            attendee=attendee,
            defaults={"from_ticket_type": from_ticket_type, "to_ticket_type": to_ticket_type},
        )


def hold_unpaid_seat(attendee: Attendee) -> None:
    """Start the payment deadline of an unpaid seat that has none. Requires `lock_event`."""
    if attendee.holds_seat and attendee.is_unpaid and attendee.hold_expires_at is None:
        attendee.hold_expires_at = timezone.now() + timedelta(minutes=SEAT_HOLD_MINUTES)
        save_attendee(attendee)
