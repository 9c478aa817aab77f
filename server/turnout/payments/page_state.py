"""What the payment page tells the attendee."""

from dataclasses import dataclass
from enum import StrEnum

from django.conf import settings

from turnout.attendees.models import Attendee, PaymentStatus
from turnout.attendees.seats import SeatLedger
from turnout.payments.checkout import is_payable
from turnout.payments.models import Payment


class PageState(StrEnum):
    DUE = "due"
    PENDING = "pending"
    PROCESSING = "processing"
    FAILED = "failed"
    EXPIRED = "expired"
    IN_REVIEW = "in_review"
    PAY_ORGANIZER = "pay_organizer"
    SOLD_OUT = "sold_out"
    CLOSED = "closed"
    PAID = "paid"
    PAID_INVITED = "paid_invited"
    PAID_WITHOUT_SEAT = "paid_without_seat"
    FREE = "free"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class StateDisplay:
    icon: str
    tone: str
    title: str
    message: str
    # The label of the button that starts the checkout. None hides the button.
    action: str | None = None
    # Whether only the organizer can resolve the state, so that the page links to their address.
    needs_organizer: bool = False


DISPLAY_BY_STATE = {
    PageState.DUE: StateDisplay(
        "credit-card", "", "Payment due", "Your pass becomes active once you’ve paid.", "Pay"
    ),
    PageState.PENDING: StateDisplay(
        "hourglass",
        "warning",
        "Waiting for your payment",
        "If you’ve just paid, it will show here in a moment. You won’t be charged twice.",
        "Continue to pay",
    ),
    PageState.PROCESSING: StateDisplay(
        "hourglass",
        "info",
        "Your payment is processing",
        "There’s nothing more to do. Your pass becomes active when your bank confirms.",
    ),
    PageState.FAILED: StateDisplay(
        "circle-x",
        "danger",
        "Your payment didn’t go through",
        "You weren’t charged. Try again, or use another way to pay.",
        "Try again and pay",
    ),
    PageState.EXPIRED: StateDisplay(
        "timer-off",
        "warning",
        "Your checkout expired",
        "You weren’t charged. Start again when you’re ready.",
        "Start again and pay",
    ),
    PageState.IN_REVIEW: StateDisplay(
        "triangle-alert",
        "warning",
        "The organizer needs to check your payment",
        "The amount charged doesn’t match your ticket. Please don’t pay again.",
        needs_organizer=True,
    ),
    PageState.PAY_ORGANIZER: StateDisplay(
        "hand-coins",
        "",
        "Pay the organizer",
        "This event doesn’t take payments online. "
        "Your pass becomes active once the organizer records your payment.",
        needs_organizer=True,
    ),
    PageState.SOLD_OUT: StateDisplay(
        "users", "danger", "No seats left", "This ticket is sold out. You weren’t charged."
    ),
    PageState.CLOSED: StateDisplay(
        "calendar-x", "info", "Payments are closed", "This event isn’t taking payments."
    ),
    PageState.PAID: StateDisplay("circle-check", "success", "Paid", "Your pass is active."),
    PageState.PAID_INVITED: StateDisplay(
        "circle-check", "success", "Paid", "Confirm that you’re coming to get your pass."
    ),
    PageState.PAID_WITHOUT_SEAT: StateDisplay(
        "triangle-alert",
        "warning",
        "Paid, but the last seat was taken",
        "Your payment is recorded. Ask the organizer for a seat or a refund.",
        needs_organizer=True,
    ),
    PageState.FREE: StateDisplay("ticket", "success", "Nothing to pay", "Your ticket is free."),
    PageState.REFUNDED: StateDisplay(
        "undo-2", "info", "Refunded", "Your payment was refunded, and your pass is no longer valid."
    ),
    PageState.CANCELLED: StateDisplay(
        "ban",
        "danger",
        "Registration cancelled",
        "Contact the organizer about any payment you made.",
        needs_organizer=True,
    ),
}


def get_page_state(attendee: Attendee) -> PageState:
    if attendee.payment_status == PaymentStatus.REFUNDED:
        return PageState.REFUNDED
    if attendee.is_cancelled:
        return PageState.CANCELLED
    if attendee.payment_status == PaymentStatus.NONE:
        return PageState.FREE
    if attendee.payment_status == PaymentStatus.PAID:
        return _get_paid_state(attendee)
    return _get_unpaid_state(attendee)


def _is_sold_out(attendee: Attendee) -> bool:
    return not attendee.holds_seat and not SeatLedger(attendee.event).has_seat(attendee.ticket_type)


def _get_paid_state(attendee: Attendee) -> PageState:
    if _is_sold_out(attendee):
        return PageState.PAID_WITHOUT_SEAT
    return PageState.PAID if attendee.holds_seat else PageState.PAID_INVITED


def _get_unpaid_state(attendee: Attendee) -> PageState:
    payments = list(attendee.payments.order_by("-created_at"))
    if any(payment.is_mismatched for payment in payments):
        return PageState.IN_REVIEW
    if any(payment.is_processing for payment in payments):
        return PageState.PROCESSING
    if not is_payable(attendee):
        return PageState.CLOSED
    if _is_sold_out(attendee):
        return PageState.SOLD_OUT
    if not settings.PAYMENT_PROVIDER:
        return PageState.PAY_ORGANIZER
    # An attempt with no checkout URL was never shown to the attendee.
    if not payments or not payments[0].checkout_url:
        return PageState.DUE
    attempt = payments[0]
    if attempt.is_expired or attempt.has_lapsed:
        return PageState.EXPIRED
    if attempt.status == Payment.Status.FAILED:
        return PageState.FAILED
    return PageState.PENDING if attempt.is_open else PageState.DUE
