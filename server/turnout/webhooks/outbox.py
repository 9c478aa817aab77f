import logging
import time
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from turnout.core.jobs import claim_due_jobs, get_retry_delay
from turnout.webhooks.messages import DeliveryError, WebhookMessage
from turnout.webhooks.models import DeliveryStatus, Destination, DestinationLease, WebhookDelivery

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 12
MAX_RUN_SECONDS = 5
LEASE = timedelta(minutes=1)
PAUSE_AFTER_FAILURE = timedelta(seconds=10)

# Returns the current data of a delivery, or None when nothing of it is left to send.
DataBuilder = Callable[[WebhookDelivery], dict[str, Any] | None]
MessageSender = Callable[[WebhookMessage], None]


def send_due_deliveries(
    destination: Destination,
    *,
    deliveries: QuerySet[WebhookDelivery],
    build_data: DataBuilder,
    send_message: MessageSender,
) -> None:
    """Send the due `deliveries` of `destination`, oldest first, until one fails or time is up.

    One worker at a time does this, so a receiver that hangs cannot occupy all of them.
    """
    deliveries = deliveries.filter(destination=destination).select_related("event")
    if not deliveries.filter(due_at__lte=timezone.now()).exists() or not _take_lease(destination):
        return
    deadline = time.monotonic() + MAX_RUN_SECONDS
    pause = timedelta()
    try:
        while time.monotonic() < deadline and (
            claimed := claim_due_jobs(deliveries, limit=1, lease=LEASE)
        ):
            _attempt_delivery(claimed[0], build_data=build_data, send_message=send_message)
    except DeliveryError as error:
        logger.warning("A webhook to %s failed: %s", destination, error)
        pause = max(PAUSE_AFTER_FAILURE, error.retry_after)
    finally:
        DestinationLease.objects.filter(pk=destination).update(available_at=timezone.now() + pause)


def retry_deliveries(deliveries: QuerySet[WebhookDelivery]) -> None:
    """Make each of `deliveries` whose last attempt failed due now, with a new set of attempts."""
    deliveries.exclude(failure_reason=None).update(
        status=DeliveryStatus.PENDING, failure_reason=None, attempt_count=0, due_at=timezone.now()
    )


def _take_lease(destination: Destination) -> bool:
    DestinationLease.objects.get_or_create(pk=destination)
    now = timezone.now()
    available_lease = DestinationLease.objects.filter(pk=destination, available_at__lte=now)
    return available_lease.update(available_at=now + LEASE) == 1


def _attempt_delivery(
    delivery: WebhookDelivery, *, build_data: DataBuilder, send_message: MessageSender
) -> None:
    # Queryset writes do nothing if the event has been deleted meanwhile; `save` would insert.
    row = WebhookDelivery.objects.filter(id=delivery.id)
    data = build_data(delivery)
    if data is None:
        row.delete()
        return
    try:
        send_message(WebhookMessage(delivery.id, delivery.type, delivery.created_at, data))
    except DeliveryError as error:
        if delivery.attempt_count >= MAX_ATTEMPT_COUNT:
            row.update(status=DeliveryStatus.FAILED, failure_reason=error.reason, due_at=None)
        else:
            delay = max(get_retry_delay(delivery.attempt_count), error.retry_after)
            row.update(failure_reason=error.reason, due_at=timezone.now() + delay)
        raise
    row.update(
        status=DeliveryStatus.DELIVERED,
        failure_reason=None,
        due_at=None,
        delivered_at=timezone.now(),
    )
