from uuid import UUID

from turnout.attendees.selectors import get_attendee
from turnout.attendees.services import take_seat
from turnout.attendees.writes import save_attendee
from turnout.checkins.models import OnlineAttendance, ScanReason
from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import AttendanceMode, Event, EventStatus


def join_online(*, event: Event, attendee_id: UUID) -> str:
    """Record the attendance of an eligible attendee and return the event's virtual URL."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        if AttendanceMode.VIRTUAL not in event.attendance_modes or not event.virtual_url:
            raise ConflictError("not_online", f"Event {event.id} cannot be joined online.")
        if event.status != EventStatus.LIVE:
            raise ConflictError(ScanReason.NOT_OPEN, f"Event {event.id} is {event.status}.")
        if attendee.is_cancelled:
            raise ConflictError(ScanReason.CANCELLED, f"Attendee {attendee.id} is cancelled.")
        if attendee.is_unpaid:
            raise ConflictError(ScanReason.UNPAID, f"Attendee {attendee.id} has not paid.")
        attendee = take_seat(event=event, attendee_id=attendee_id)
        _, is_created = OnlineAttendance.objects.get_or_create(attendee=attendee, event=event)
        if is_created:
            save_attendee(attendee)
    return event.virtual_url
