"""Applies what the provider reports. A payment only moves forward, whatever the order of reports:

pending -> failed -> succeeded -> refunded
"""

import logging

from turnout.events.locking import lock_event
from turnout.payments.models import Payment
from turnout.payments.provider import Outcome, ProviderReport
from turnout.payments.settlement import reverse_payment, settle_payment

logger = logging.getLogger(__name__)

UNSETTLED_STATUSES = (Payment.Status.PENDING, Payment.Status.FAILED)


def apply_provider_report(*, report: ProviderReport) -> None:
    payments = Payment.objects.filter(provider_ref=report.provider_ref)
    event_id = payments.values_list("event_id", flat=True).first()
    if event_id is None:
        logger.warning("The provider reported the unknown payment %r.", report.provider_ref)
        return
    with lock_event(event_id):
        payment = payments.select_related("attendee__event", "attendee__ticket_type").get()
        if report.webhook_event_id in payment.webhook_event_ids:
            return
        if report.webhook_event_id:
            payment.webhook_event_ids.append(report.webhook_event_id)
        _apply_outcome(payment, report)
        payment.save()


def mark_checkout_failed(payment: Payment, *, is_expired: bool) -> None:
    """End an open checkout in memory. A later success still settles it."""
    if payment.is_open:
        payment.status = Payment.Status.FAILED
        payment.is_expired = is_expired
        payment.is_processing = False
        payment.due_at = None


def mark_refund_failed(payment: Payment) -> None:
    """End a pending refund in memory, so that the owner can request another."""
    if payment.refund_status == Payment.RefundStatus.PENDING:
        payment.refund_status = Payment.RefundStatus.FAILED
        payment.review_reason = Payment.ReviewReason.REFUND_FAILED
        payment.due_at = None


def _apply_outcome(payment: Payment, report: ProviderReport) -> None:
    match report.outcome:
        case Outcome.OPEN | Outcome.PROCESSING if payment.is_open:
            payment.is_processing = report.outcome == Outcome.PROCESSING
        case Outcome.FAILED | Outcome.EXPIRED:
            mark_checkout_failed(payment, is_expired=report.outcome == Outcome.EXPIRED)
        case Outcome.SUCCEEDED if payment.status in UNSETTLED_STATUSES:
            _apply_charge(payment, report)
        case Outcome.REFUND_SUCCEEDED if payment.status != Payment.Status.REFUNDED:
            _apply_refund(payment, report)
        case Outcome.REFUND_FAILED if report.refund_ref == payment.refund_ref:
            mark_refund_failed(payment)


def _apply_charge(payment: Payment, report: ProviderReport) -> None:
    if (report.amount_cents, report.currency) == (payment.amount_cents, payment.currency):
        settle_payment(payment)
    elif not payment.is_mismatched:
        payment.status = Payment.Status.PENDING
        payment.mismatched_amount_cents = report.amount_cents
        payment.mismatched_currency = report.currency
        payment.review_reason = Payment.ReviewReason.AMOUNT_MISMATCH
        payment.is_processing = False
        payment.due_at = None


def _apply_refund(payment: Payment, report: ProviderReport) -> None:
    """A refund that Turnout requested is always whole. One made at the provider may be partial."""
    is_requested = report.refund_ref is not None and report.refund_ref == payment.refund_ref
    charge = (payment.charged_cents, payment.charged_currency)
    if not is_requested and (report.amount_cents, report.currency) != charge:
        payment.review_reason = Payment.ReviewReason.PARTIAL_REFUND
        return
    if payment.status in UNSETTLED_STATUSES and not payment.is_mismatched:
        # The refund's webhook arrived before the charge's.
        settle_payment(payment)
    reverse_payment(payment)
