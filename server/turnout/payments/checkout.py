"""Online payment by the attendee. An attendee has at most one open checkout."""

from datetime import timedelta

from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.attendees.seats import SeatLedger, assign_seat
from turnout.attendees.selectors import get_attendee
from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import EventStatus
from turnout.payments.links import build_payment_link
from turnout.payments.models import Payment, generate_reference
from turnout.payments.provider import CheckoutRequest, ProviderRefusalError, get_payment_provider
from turnout.payments.provider_reports import apply_provider_report, mark_checkout_failed
from turnout.portal.services import hold_unpaid_seat

CHECKOUT_DURATION = timedelta(minutes=15)
# A checkout with less time left than this is replaced instead of resumed.
MIN_CHECKOUT_TIME_LEFT = timedelta(minutes=1)
FIRST_POLL_DELAY = timedelta(minutes=1)
PAYABLE_EVENT_STATUSES = (EventStatus.PUBLISHED, EventStatus.LIVE)


def is_payable(attendee: Attendee) -> bool:
    return (
        attendee.is_unpaid
        and not attendee.is_cancelled
        and attendee.event.status in PAYABLE_EVENT_STATUSES
    )


def start_checkout(*, attendee: Attendee) -> str:
    """Return the URL of the attendee's checkout, resuming an open one so that nobody pays twice."""
    provider = get_payment_provider()
    if open_payment := attendee.payments.filter_open().first():
        # It may have been paid with its webhook still on the way.
        refresh_payment(payment=open_payment)
    payment = _get_or_create_open_payment(attendee)
    if payment.checkout_url:
        return payment.checkout_url

    request = CheckoutRequest(
        provider_ref=str(payment.provider_ref),
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        description=f"{attendee.event.name}: {attendee.ticket_type.name}",
        # Staff can open this same checkout, so it must not return to the personal page.
        return_url=build_payment_link(attendee),
        expires_at=payment.created_at + CHECKOUT_DURATION,
    )
    try:
        checkout_url = provider.create_checkout(request)
    except ProviderRefusalError:
        _fail_checkout(payment, is_expired=False)
        raise
    with lock_event(payment.event_id):
        Payment.objects.filter(id=payment.id).update(checkout_url=checkout_url)
    return checkout_url


def refresh_payment(*, payment: Payment) -> None:
    """Ask the provider about an open payment, and expire it if nobody paid in time."""
    if report := get_payment_provider().fetch_payment(str(payment.provider_ref)):
        apply_provider_report(report=report)
        payment.refresh_from_db()
    if payment.has_lapsed:
        _fail_checkout(payment, is_expired=True)


def _fail_checkout(payment: Payment, *, is_expired: bool) -> None:
    with lock_event(payment.event_id):
        payment.refresh_from_db()
        mark_checkout_failed(payment, is_expired=is_expired)
        payment.save()


def _get_or_create_open_payment(attendee: Attendee) -> Payment:
    now = timezone.now()
    with lock_event(attendee.event_id):
        attendee = get_attendee(event=attendee.event, attendee_id=attendee.id)
        pending_payments = list(attendee.payments.filter(status=Payment.Status.PENDING))
        if not is_payable(attendee):
            raise ConflictError("nothing_owed", f"Attendee {attendee.id} has nothing to pay.")
        if any(item.is_processing or item.is_mismatched for item in pending_payments):
            raise ConflictError("payment_in_progress", "An earlier payment is not settled yet.")
        if not attendee.holds_seat:
            SeatLedger(attendee.event).require_seat(attendee.ticket_type)
            assign_seat(attendee, taken_at=now)
            hold_unpaid_seat(attendee)

        price = (attendee.amount_owed_cents, attendee.ticket_type.currency)
        for payment in pending_payments:
            has_time_left = now - payment.created_at < CHECKOUT_DURATION - MIN_CHECKOUT_TIME_LEFT
            if has_time_left and (payment.amount_cents, payment.currency) == price:
                return payment
            mark_checkout_failed(payment, is_expired=True)
            payment.save()
        return attendee.payments.create(
            event=attendee.event,
            ticket_type=attendee.ticket_type,
            amount_cents=attendee.amount_owed_cents,
            currency=attendee.ticket_type.currency,
            provider_ref=generate_reference("pay"),
            created_at=now,
            checkout_expires_at=now + CHECKOUT_DURATION,
            due_at=now + FIRST_POLL_DELAY,
        )
