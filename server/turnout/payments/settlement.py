"""Changes that a payment makes to its attendee. Each function requires `lock_event`."""

from django.utils import timezone

from turnout.attendees.models import Attendee, AttendeeStatus, PaymentStatus
from turnout.attendees.pricing import update_payment_status
from turnout.attendees.seats import SeatLedger, assign_seat, release_seat
from turnout.attendees.writes import save_attendee
from turnout.messaging.passes import queue_pass_deliveries
from turnout.messaging.receipts import queue_receipt
from turnout.payments.models import Payment


def is_pass_cancelled_by_refund(payment: Payment) -> bool:
    """A refund cancels the pass, unless the attendee's other payments still cover the ticket."""
    attendee = payment.attendee
    remaining_cents = attendee.amount_paid_cents - payment.credited_cents
    return (
        payment.status == Payment.Status.SUCCEEDED and remaining_cents < attendee.amount_due_cents
    )


def settle_payment(payment: Payment) -> None:
    """Credit the payment. It is always recorded, and flagged if it cannot activate the pass."""
    attendee = payment.attendee
    was_cancelled, was_unpaid = attendee.is_cancelled, attendee.is_unpaid
    attendee.amount_paid_cents += payment.credited_cents
    update_payment_status(attendee)

    payment.review_reason = None
    if was_cancelled:
        payment.review_reason = Payment.ReviewReason.ATTENDEE_CANCELLED
    elif not _take_seat_if_available(attendee):
        payment.review_reason = Payment.ReviewReason.SEAT_UNAVAILABLE
    elif attendee.amount_paid_cents > attendee.amount_due_cents:
        payment.review_reason = Payment.ReviewReason.OVERPAID

    payment.status = Payment.Status.SUCCEEDED
    payment.paid_at = timezone.now()
    payment.is_processing = payment.is_expired = False
    payment.mismatched_amount_cents = payment.mismatched_currency = payment.due_at = None
    payment.save()
    save_attendee(attendee)
    _queue_receipt(payment, is_refund=False)
    if was_unpaid and attendee.holds_seat and not attendee.is_unpaid:
        queue_pass_deliveries(event=attendee.event, attendees=[attendee])


def reverse_payment(payment: Payment) -> None:
    """Mark the payment as refunded and take back what it credited."""
    attendee = payment.attendee
    if payment.status == Payment.Status.SUCCEEDED:
        is_pass_cancelled = is_pass_cancelled_by_refund(payment)
        attendee.amount_paid_cents -= payment.credited_cents
        if is_pass_cancelled:
            release_seat(attendee, status=AttendeeStatus.CANCELLED)
            attendee.payment_status = PaymentStatus.REFUNDED
        else:
            update_payment_status(attendee)
        save_attendee(attendee)

    payment.status = Payment.Status.REFUNDED
    payment.refunded_at = timezone.now()
    payment.review_reason = payment.refund_status = payment.due_at = None
    payment.save()
    _queue_receipt(payment, is_refund=True)


def _take_seat_if_available(attendee: Attendee) -> bool:
    if not attendee.holds_seat and SeatLedger(attendee.event).has_seat(attendee.ticket_type):
        assign_seat(attendee, taken_at=timezone.now())
    return attendee.holds_seat


def _queue_receipt(payment: Payment, *, is_refund: bool) -> None:
    if payment.charged_cents:
        queue_receipt(
            attendee=payment.attendee,
            amount_cents=payment.charged_cents,
            currency=payment.charged_currency,
            is_refund=is_refund,
        )
