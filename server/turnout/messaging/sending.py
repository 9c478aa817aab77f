"""The worker's side: due messages become deliveries, and due deliveries are sent."""

import logging
import time
from collections import defaultdict
from contextlib import closing
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.core.jobs import claim_due_jobs, get_retry_delay
from turnout.messaging.audience import annotate_routing, resolve_audience
from turnout.messaging.content import render_content
from turnout.messaging.daily_limit import get_reset_time, reserve_sends
from turnout.messaging.emails import build_attendee_email
from turnout.messaging.errors import SendError, ServerUnavailableError, TemporarySendError
from turnout.messaging.models import (
    Channel,
    Delivery,
    DeliveryReason,
    DeliveryStatus,
    Message,
    Template,
)
from turnout.messaging.sms import get_sms_sender
from turnout.messaging.smtp import SmtpSender

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
# A run starts no send after this time, which leaves the worker to other tasks.
RUN_SECONDS = 3
# Longer than a run plus one send in which every SMTP command times out.
LEASE = timedelta(seconds=90)
OUTAGE_RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPTS = 5


@transaction.atomic
def start_next_message() -> bool:
    """Create the deliveries of the message that has been due longest. Return whether one was."""
    due_messages = Message.objects.filter(
        started_at=None, scheduled_at__lte=timezone.now(), event__published_at__isnull=False
    )
    message = (
        due_messages.select_for_update(skip_locked=True, of=["self"])
        .order_by("scheduled_at")
        .first()
    )
    if message is None:
        return False
    now = timezone.now()
    recipients = resolve_audience(message).values_list("id", "channel", "skip_reason")
    Delivery.objects.bulk_create(
        (
            Delivery(
                message=message,
                attendee_id=attendee_id,
                channel=channel,
                is_bulk=True,
                status=DeliveryStatus.SKIPPED if skip_reason else DeliveryStatus.PENDING,
                reason=skip_reason,
                due_at=None if skip_reason else now,
            )
            for attendee_id, channel, skip_reason in recipients
        ),
        batch_size=2000,
    )
    message.started_at = now
    message.attendee_ids = None
    message.save()
    return True


def send_due_deliveries(*, is_bulk: bool) -> None:
    """Send for up to RUN_SECONDS. Each outcome is committed before the next send starts."""
    deadline = time.monotonic() + RUN_SECONDS
    queue = Delivery.objects.filter(is_bulk=is_bulk, message__event__published_at__isnull=False)
    with closing(SmtpSender()) as smtp_sender:
        while time.monotonic() < deadline and (batch := _claim_batch(queue)) is not None:
            while batch and time.monotonic() < deadline:
                delivery = batch[-1]
                try:
                    _attempt_delivery(delivery, smtp_sender)
                except ServerUnavailableError as error:
                    logger.error("Deliveries by %s are delayed: %s", delivery.channel, error)
                    _release_deliveries(batch)
                    _delay_channel(queue, delivery.channel)
                    return
                batch.pop()
            _release_deliveries(batch)


@transaction.atomic
def _claim_batch(queue: QuerySet[Delivery]) -> list[Delivery] | None:
    """Lease due deliveries and return those that may be sent, last first. None if none is due."""
    claimed_deliveries = claim_due_jobs(queue, limit=BATCH_SIZE, lease=LEASE)
    if not claimed_deliveries:
        return None
    deliveries_by_message = defaultdict(list)
    for delivery in claimed_deliveries:
        deliveries_by_message[delivery.message_id].append(delivery)
    # The order by owner is the order in which the daily usage rows are locked.
    messages = Message.objects.filter(id__in=deliveries_by_message).order_by("event__owner_id")
    batch = []
    for message in messages.select_related("event__owner"):
        deliveries = _skip_unreachable_attendees(message, deliveries_by_message[message.id])
        batch += _apply_daily_limit(message, deliveries)
    # Without a reason, a leased delivery cannot be taken for a delayed one and retried by hand.
    _filter_rows(batch).update(is_counted=True, reason=None)
    return sorted(batch, key=lambda delivery: delivery.created_at, reverse=True)


def _skip_unreachable_attendees(message: Message, deliveries: list[Delivery]) -> list[Delivery]:
    """Load the current state of each attendee, and return the deliveries that are not skipped."""
    attendee_ids = [delivery.attendee_id for delivery in deliveries]
    attendees = Attendee.objects.filter(id__in=attendee_ids).select_related("ticket_type")
    attendees_by_id: dict[UUID, Any] = annotate_routing(attendees, message).in_bulk()
    remaining_deliveries = []
    for delivery in deliveries:
        attendee = attendees_by_id[delivery.attendee_id]
        attendee.event = message.event
        delivery.message, delivery.attendee, delivery.channel = message, attendee, attendee.channel
        if attendee.skip_reason:
            _end_delivery(delivery, DeliveryStatus.SKIPPED, attendee.skip_reason)
        elif _is_pass_withdrawn(delivery):
            _end_delivery(delivery, DeliveryStatus.SKIPPED, DeliveryReason.ATTENDEE_REMOVED)
        else:
            remaining_deliveries.append(delivery)
    return remaining_deliveries


def _is_pass_withdrawn(delivery: Delivery) -> bool:
    """Whether the attendee was cancelled after their pass had been queued."""
    attendee = delivery.attendee
    return (
        delivery.message.template == Template.PASS
        and attendee.is_cancelled
        and attendee.updated_at > delivery.created_at
    )


def _apply_daily_limit(message: Message, deliveries: list[Delivery]) -> list[Delivery]:
    """Return the deliveries that fit today's limit, and delay the rest of the message."""
    uncounted = [delivery for delivery in deliveries if not delivery.is_counted]
    granted_count = reserve_sends(
        owner_id=message.event.owner_id, count=len(uncounted), is_bulk=message.is_bulk
    )
    if excess := uncounted[granted_count:]:
        _release_deliveries(excess)
        _delay_due_deliveries(
            message.deliveries.filter(is_counted=False),
            due_at=get_reset_time(),
            reason=DeliveryReason.DAILY_LIMIT,
        )
    return [delivery for delivery in deliveries if delivery not in excess]


def _attempt_delivery(delivery: Delivery, smtp_sender: SmtpSender) -> None:
    """Send the delivery and record its outcome. Only ServerUnavailableError propagates."""
    try:
        _send_delivery(delivery, smtp_sender)
    except ServerUnavailableError:
        raise
    except SendError as error:
        logger.warning("Delivery %s failed: %s", delivery.id, error)
        if isinstance(error, TemporarySendError) and delivery.attempt_count < MAX_ATTEMPTS:
            due_at = timezone.now() + get_retry_delay(delivery.attempt_count)
            _filter_rows([delivery]).update(due_at=due_at, reason=error.reason)
        else:
            _end_delivery(delivery, DeliveryStatus.FAILED, error.reason)
    except Exception:
        # One delivery that cannot be rendered must not stop the others.
        logger.exception("Delivery %s raised an unexpected error.", delivery.id)
        _end_delivery(delivery, DeliveryStatus.FAILED, DeliveryReason.INTERNAL_ERROR)
    else:
        _end_delivery(delivery, DeliveryStatus.SENT)


def _send_delivery(delivery: Delivery, smtp_sender: SmtpSender) -> None:
    message, attendee, address = delivery.message, delivery.attendee, str(delivery.address)
    content = render_content(
        message=message,
        attendee=attendee,
        channel=delivery.channel,
        amount_text=delivery.amount_text,
    )
    if delivery.channel == Channel.SMS:
        get_sms_sender().send_sms(to=address, text=content.body)
    else:
        smtp_sender.send_email(
            build_attendee_email(message=message, attendee=attendee, content=content, to=address)
        )


def _end_delivery(delivery: Delivery, status: DeliveryStatus, reason: str | None = None) -> None:
    _filter_rows([delivery]).update(
        status=status, reason=reason, channel=delivery.channel, due_at=None, ended_at=timezone.now()
    )


def _release_deliveries(deliveries: list[Delivery]) -> None:
    """End the lease of deliveries that were not attempted. They keep their due time."""
    for delivery in deliveries:
        _filter_rows([delivery]).update(
            due_at=delivery.due_at, channel=delivery.channel, attempt_count=F("attempt_count") - 1
        )


def _delay_channel(queue: QuerySet[Delivery], channel: str) -> None:
    _delay_due_deliveries(
        queue.filter(channel=channel),
        due_at=timezone.now() + OUTAGE_RETRY_DELAY,
        reason=DeliveryReason.SERVER_UNAVAILABLE,
    )


@transaction.atomic
def _delay_due_deliveries(deliveries: QuerySet[Delivery], **fields: Any) -> None:
    # Rows that another worker is claiming are left to it, so that two workers cannot deadlock.
    due_deliveries = deliveries.filter(due_at__lte=timezone.now())
    unlocked_ids = due_deliveries.select_for_update(skip_locked=True, of=["self"]).values("id")
    Delivery.objects.filter(id__in=unlocked_ids).update(**fields)


def _filter_rows(deliveries: list[Delivery]) -> QuerySet[Delivery]:
    return Delivery.objects.filter(id__in=[delivery.id for delivery in deliveries])
