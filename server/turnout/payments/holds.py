from uuid import UUID

from django.utils import timezone

from turnout.attendees.models import Attendee, AttendeeStatus, PaymentStatus
from turnout.attendees.writes import stamp_attendees
from turnout.events.locking import lock_event

MAX_EVENTS_PER_RUN = 50


def release_expired_holds() -> None:
    """Return each unpaid attendee whose seat hold has ended to `invited`."""
    expired_holds = Attendee.objects.filter(hold_expires_at__lte=timezone.now())
    for event_id in expired_holds.values_list("event_id", flat=True).distinct()[
        :MAX_EVENTS_PER_RUN
    ]:
        _release_event_holds(event_id)


def _release_event_holds(event_id: UUID) -> None:
    with lock_event(event_id):
        expired_holds = Attendee.objects.filter(
            event_id=event_id, hold_expires_at__lte=timezone.now()
        )
        unpaid_holders = expired_holds.filter_seat_holders().filter(
            payment_status=PaymentStatus.PENDING
        )
        stamp_attendees(
            event_id=event_id,
            attendee_ids=list(unpaid_holders.values_list("id", flat=True)),
            status=AttendeeStatus.INVITED,
            seat_taken_at=None,
        )
        expired_holds.update(hold_expires_at=None)
