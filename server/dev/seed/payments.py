import random
from datetime import timedelta

from dev.seed.events import ENDED_IN_PERSON_ID, LIVE_HYBRID_ID
from tests.fakes.payments import FakeCheckout, save_checkout
from turnout.attendees.models import Attendee, AttendeeStatus, PaymentStatus
from turnout.payments.models import Payment, generate_reference
from turnout.payments.provider import Outcome

REFUNDS_PER_EVENT = 3


def seed_payments() -> None:
    generator = random.Random(2027)
    attendees = Attendee.objects.filter(amount_paid_cents__gt=0).order_by("created_at")
    payments = Payment.objects.bulk_create(
        _build_payment(attendee, generator)
        for attendee in attendees.select_related("event", "ticket_type")
    )
    for payment in payments:
        _store_charge(payment)
    for event_id in (LIVE_HYBRID_ID, ENDED_IN_PERSON_ID):
        no_shows = Payment.objects.filter(event_id=event_id, attendee__check_ins=None)
        for payment in no_shows.order_by("created_at")[:REFUNDS_PER_EVENT]:
            _refund_without_receipt(payment)


def _build_payment(attendee: Attendee, generator: random.Random) -> Payment:
    [method] = generator.choices([Payment.Method.ONLINE, Payment.Method.TRANSFER], [9, 1])
    is_online = method == Payment.Method.ONLINE
    paid_at = attendee.created_at + timedelta(minutes=generator.randint(1, 9))
    return Payment(
        event=attendee.event,
        attendee=attendee,
        ticket_type=attendee.ticket_type,
        amount_cents=attendee.amount_paid_cents,
        currency=attendee.ticket_type.currency,
        status=Payment.Status.SUCCEEDED,
        method=method,
        provider_ref=generate_reference("pay") if is_online else None,
        recorded_by_id=None if is_online else attendee.event.owner_id,
        created_at=paid_at,
        paid_at=paid_at,
    )


def _store_charge(payment: Payment) -> None:
    """Tell the fake provider about an online payment, so that it can be refunded."""
    if payment.provider_ref:
        checkout = FakeCheckout(
            provider_ref=payment.provider_ref,
            amount_cents=payment.amount_cents,
            currency=payment.currency,
            description=payment.event.name,
            return_url="/",
            outcome=Outcome.SUCCEEDED,
        )
        save_checkout(checkout)


def _refund_without_receipt(payment: Payment) -> None:
    payment.status = Payment.Status.REFUNDED
    payment.refunded_at = payment.created_at + timedelta(days=2)
    payment.save()
    Attendee.objects.filter(id=payment.attendee_id).update(
        status=AttendeeStatus.CANCELLED,
        payment_status=PaymentStatus.REFUNDED,
        amount_paid_cents=0,
        seat_taken_at=None,
    )
