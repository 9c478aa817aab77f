"""What the owner does with payments."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from turnout.accounts.models import User
from turnout.attendees.models import Attendee
from turnout.attendees.seats import SeatLedger
from turnout.attendees.selectors import get_attendee
from turnout.core.bulk import copy_instances
from turnout.core.errors import ConflictError, NotFoundError
from turnout.events.locking import lock_event
from turnout.events.models import Event
from turnout.payments.models import Payment, generate_reference
from turnout.payments.provider import (
    ProviderRefusalError,
    ProviderUnavailableError,
    get_payment_provider,
)
from turnout.payments.provider_reports import apply_provider_report, mark_refund_failed
from turnout.payments.settlement import reverse_payment, settle_payment

REFUND_POLL_DELAY = timedelta(minutes=1)


def record_payment(
    *, event: Event, attendee_id: UUID, method: Payment.Method, recorded_by: User
) -> Payment:
    """Record that everything the attendee owes was paid outside the provider, or is waived."""
    with lock_event(event.id):
        attendee = get_attendee(event=event, attendee_id=attendee_id)
        amount_owed = attendee.amount_owed_cents
        if attendee.is_cancelled or not amount_owed:
            raise ConflictError("nothing_owed", f"Attendee {attendee.id} has nothing to pay.")
        if not attendee.holds_seat:
            SeatLedger(event).require_seat(attendee.ticket_type)
        waived_cents = amount_owed if method == Payment.Method.COMPLIMENTARY else 0
        payment = Payment(
            event=event,
            attendee=attendee,
            ticket_type=attendee.ticket_type,
            amount_cents=amount_owed - waived_cents,
            waived_cents=waived_cents,
            currency=attendee.ticket_type.currency,
            method=method,
            recorded_by=recorded_by,
        )
        settle_payment(payment)
    return payment


def record_import_payments(*, attendees: Iterable[Attendee]) -> None:
    """Record the `amount_paid_cents` that an import set, in the current transaction."""
    now = timezone.now()
    copy_instances(
        Payment,
        (
            Payment(
                event_id=attendee.event_id,
                attendee_id=attendee.id,
                ticket_type_id=attendee.ticket_type_id,
                amount_cents=attendee.amount_paid_cents,
                currency=attendee.ticket_type.currency,
                status=Payment.Status.SUCCEEDED,
                method=Payment.Method.IMPORT,
                paid_at=now,
            )
            for attendee in attendees
            if attendee.amount_paid_cents
        ),
    )


def refund_payment(*, event: Event, payment_id: UUID) -> Payment:
    """Refund an online payment through the provider, or record the refund of any other."""
    with lock_event(event.id):
        payment = _get_payment(event, payment_id)
        if not payment.is_refundable:
            raise ConflictError("not_refundable", f"Payment {payment.id} cannot be refunded.")
        if payment.method != Payment.Method.ONLINE:
            reverse_payment(payment)
            return payment
        # Fails before the refund is marked as pending if no provider could ever send it.
        get_payment_provider()
        payment.refund_ref = generate_reference("ref")
        payment.refund_status = Payment.RefundStatus.PENDING
        payment.due_at = timezone.now() + REFUND_POLL_DELAY
        payment.attempt_count = 0
        payment.save()
    # If the provider does not answer, the refund stays pending and the polling task repeats it.
    with suppress(ProviderUnavailableError):
        send_refund(payment=payment)
    return payment


def send_refund(*, payment: Payment) -> None:
    """Send a pending refund, or read its state if it was already sent."""
    try:
        report = get_payment_provider().create_refund(
            provider_ref=str(payment.provider_ref), refund_ref=str(payment.refund_ref)
        )
    except ProviderRefusalError:
        with lock_event(payment.event_id):
            payment.refresh_from_db()
            mark_refund_failed(payment)
            payment.save()
        raise
    apply_provider_report(report=report)


def dismiss_review(*, event: Event, payment_id: UUID) -> Payment:
    with lock_event(event.id):
        payment = _get_payment(event, payment_id)
        payment.review_reason = None
        payment.save()
    return payment


def _get_payment(event: Event, payment_id: UUID) -> Payment:
    try:
        return event.payments.select_related("attendee").get(id=payment_id)
    except Payment.DoesNotExist:
        raise NotFoundError("payment_not_found", f"Payment {payment_id} was not found.") from None
