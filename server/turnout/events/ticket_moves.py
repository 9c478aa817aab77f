from django.db.models import F
from django.db.models.functions import Least

from turnout.attendees.models import AttendeeQuerySet, PaymentStatus
from turnout.attendees.pricing import update_payment_status
from turnout.attendees.writes import save_attendee, stamp_attendees
from turnout.events.models import Event, TicketType
from turnout.messaging.passes import queue_pass_deliveries


def move_ticket_holders(*, event: Event, source_type: TicketType, target_type: TicketType) -> None:
    """Move every attendee of `source_type` to `target_type`. Requires `lock_event`.

    The attendees did not ask for the move, so each keeps their seat, also beyond capacity, and
    nobody owes more than before.
    """
    attendee_ids = list(source_type.attendees.values_list("id", flat=True))
    if not attendee_ids:
        return
    stamp_attendees(event_id=event.id, attendee_ids=attendee_ids, ticket_type=target_type)
    attendees = event.attendees.exclude_deleted().filter(id__in=attendee_ids)
    _limit_amounts_due(attendees=attendees, price_cents=target_type.price_cents)
    if source_type.attendance_mode != target_type.attendance_mode:
        queue_pass_deliveries(event=event, attendees=attendees.filter_seat_holders())


def _limit_amounts_due(*, attendees: AttendeeQuerySet, price_cents: int) -> None:
    unpaid = attendees.filter(payment_status=PaymentStatus.PENDING)
    unpaid.update(amount_due_cents=Least("amount_due_cents", price_cents))
    # A move to a free ticket can settle thousands of attendees, so it is one query.
    unpaid.filter(amount_due_cents=0, amount_paid_cents=0).update(
        payment_status=PaymentStatus.NONE, hold_expires_at=None
    )
    for attendee in unpaid.filter(amount_paid_cents__gte=F("amount_due_cents")):
        update_payment_status(attendee)
        save_attendee(attendee)
