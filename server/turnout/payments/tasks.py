import logging
from datetime import timedelta

from turnout.core.errors import UnavailableError
from turnout.core.jobs import claim_due_jobs, periodic_task
from turnout.payments import holds
from turnout.payments.checkout import refresh_payment
from turnout.payments.models import Payment
from turnout.payments.services import send_refund

logger = logging.getLogger(__name__)

POLL_BATCH_SIZE = 20
# A claimed payment that is still pending becomes due again after this interval.
POLL_INTERVAL = timedelta(minutes=5)


@periodic_task(interval=timedelta(seconds=15))
def release_expired_holds() -> None:
    holds.release_expired_holds()


@periodic_task(interval=timedelta(seconds=15))
def poll_pending_payments() -> None:
    """Ask the provider about pending payments and refunds, in case a webhook was lost."""
    for _ in range(POLL_BATCH_SIZE):
        payments = claim_due_jobs(Payment.objects.all(), limit=1, lease=POLL_INTERVAL)
        if not payments:
            return
        try:
            _poll_payment(payments[0])
        except UnavailableError as error:
            # Ending the run keeps an outage from costing the worker one timeout per payment.
            logger.warning("Polling payment %s failed: %s", payments[0].id, error)
            return


def _poll_payment(payment: Payment) -> None:
    if payment.refund_status == Payment.RefundStatus.PENDING:
        send_refund(payment=payment)
    else:
        refresh_payment(payment=payment)
