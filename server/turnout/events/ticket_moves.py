from django.db.models import F
from django.db.models.functions import Least
from django.utils import timezone

from turnout.attendees.models import Attendee, AttendeeQuerySet, PaymentStatus
from turnout.attendees.pricing import update_payment_status
from turnout.attendees.writes import save_attendee
from turnout.events.locking import advance_revision
from turnout.events.models import Event, TicketType
from turnout.messaging.passes import queue_pass_deliveries


def move_ticket_holders(*, event: Event, source_type: TicketType, target_type: TicketType) -> None:
    """Move every attendee of `source_type` to `target_type`. Requires `lock_event`.

    The attendees did not ask for the move, so each keeps their seat, also beyond capacity, and
    nobody owes more than before.
    """
    holders = Attendee.objects.filter(ticket_type=source_type)
    if not holders.exists():
        return
    _limit_amounts_due(attendees=holders.exclude_deleted(), price_cents=target_type.price_cents)
    if source_type.attendance_mode != target_type.attendance_mode:
        queue_pass_deliveries(event=event, attendees=holders.filter_seat_holders().only("id"))
    holders.update(
        ticket_type=target_type, revision=advance_revision(event.id), updated_at=timezone.now()
    )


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
