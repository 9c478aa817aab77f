"""The composer's messages."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from turnout.core.errors import ConflictError, InvalidFieldError
from turnout.core.rate_limits import consume_rate_limit
from turnout.events.models import Event
from turnout.messaging.models import Channel, DeliveryStatus, Message, MessageKind, Template
from turnout.messaging.selectors import IS_RETRYABLE, get_message
from turnout.messaging.sms import require_sms

MAX_MESSAGES_PER_HOUR = 100
# The app's picker has no seconds, so the current minute is a valid time.
SCHEDULE_TOLERANCE = timedelta(minutes=1)


@transaction.atomic
def create_message(*, event: Event, id: UUID | None = None, **fields: Any) -> Message:
    """Schedule a message. A repeated `id` returns the existing one, so a retry sends once."""
    message, is_created = Message.objects.get_or_create(
        id=id or uuid4(), defaults={"event": event, "kind": MessageKind.COMPOSED}
    )
    if message.event_id != event.id:
        raise ConflictError("id_conflict", f"Message {id} belongs to another event.")
    if is_created:
        _save_message(message, **fields)
        consume_rate_limit(
            key=f"create_message:{event.id}", limit=MAX_MESSAGES_PER_HOUR, window=timedelta(hours=1)
        )
    return message


@transaction.atomic
def update_message(*, event: Event, message_id: UUID, **fields: Any) -> Message:
    message = _lock_unstarted_message(event, message_id)
    if message.kind != MessageKind.COMPOSED:
        raise ConflictError("message_automatic", f"Message {message_id} is automatic.")
    _save_message(message, **fields)
    return message


@transaction.atomic
def cancel_message(*, event: Event, message_id: UUID) -> None:
    _lock_unstarted_message(event, message_id).delete()


def retry_failed_deliveries(*, event: Event, message_id: UUID) -> Message:
    """Make the failed deliveries, and those that a failure has delayed, due now."""
    message = get_message(messages=event.messages.all(), message_id=message_id)
    message.deliveries.filter(IS_RETRYABLE).update(
        status=DeliveryStatus.PENDING,
        reason=None,
        due_at=timezone.now(),
        ended_at=None,
        attempt_count=0,
        is_counted=False,
    )
    return message


def _lock_unstarted_message(event: Event, message_id: UUID) -> Message:
    message = get_message(messages=event.messages.select_for_update(), message_id=message_id)
    if message.started_at:
        raise ConflictError("message_started", f"Message {message_id} has already started.")
    return message


def _save_message(
    message: Message,
    *,
    channel: Channel,
    template: Template,
    body: str,
    subject: str = "",
    audience_filter: dict[str, Any] | None = None,
    scheduled_at: datetime | None = None,
) -> None:
    event = message.event
    now = timezone.now()
    if event.archived_at:
        raise ConflictError("event_archived", f"Event {event.id} is archived.")
    if channel == Channel.SMS:
        require_sms()
    if scheduled_at and scheduled_at < now - SCHEDULE_TOLERANCE:
        raise InvalidFieldError(
            field="scheduledAt", code="scheduled_in_past", message="scheduledAt is in the past."
        )
    message.channel = channel
    message.template = template
    message.subject = subject if channel == Channel.EMAIL else ""
    message.body = body
    message.audience_filter = audience_filter or {}
    message.scheduled_at = scheduled_at or now
    message.lead_time = (
        event.starts_at - scheduled_at if scheduled_at and template == Template.REMINDER else None
    )
    message.save()
