"""The send log."""

from collections import Counter
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db.models import Case, Count, Q, QuerySet, When

from turnout.core.errors import NotFoundError
from turnout.events.models import Event
from turnout.messaging.models import (
    Delivery,
    DeliveryReason,
    DeliveryStatus,
    Message,
    MessageKind,
    MessageStatus,
)

MAX_LOG_ENTRIES = 200
DELIVERY_PAGE_SIZE = 100

IS_RETRYABLE = Q(status=DeliveryStatus.FAILED) | Q(
    status=DeliveryStatus.PENDING,
    reason__in=[DeliveryReason.SERVER_UNAVAILABLE, DeliveryReason.TEMPORARY_FAILURE],
)


@dataclass
class LogEntry:
    """A message with the counts of its deliveries."""

    message: Message
    counts: Counter[str] = field(default_factory=Counter)
    retryable_count: int = 0
    # The reason that delays the most pending deliveries.
    delay_reason: str | None = None

    @property
    def sent_count(self) -> int:
        return self.counts[DeliveryStatus.SENT] + self.message.push_recipient_count

    @property
    def status(self) -> MessageStatus:
        is_waiting = self.message.started_at is None or self.counts[DeliveryStatus.PENDING] > 0
        if is_waiting and self.message.event.published_at is None:
            return MessageStatus.DRAFT
        if is_waiting:
            return MessageStatus.SENDING if self.message.started_at else MessageStatus.SCHEDULED
        if self.counts[DeliveryStatus.FAILED] and not self.sent_count:
            return MessageStatus.FAILED
        return MessageStatus.SENT


def get_message(*, messages: QuerySet[Message], message_id: UUID) -> Message:
    try:
        return messages.defer("attendee_ids").get(id=message_id)
    except Message.DoesNotExist:
        raise NotFoundError("message_not_found", f"Message {message_id} was not found.") from None


def list_log_entries(event: Event) -> list[LogEntry]:
    """Return the passes and receipts, then the other messages from the latest to the earliest."""
    messages = event.messages.defer("attendee_ids").order_by(
        Case(When(kind=MessageKind.TRANSACTIONAL, then=0), default=1), "-scheduled_at"
    )
    return build_log_entries(list(messages[:MAX_LOG_ENTRIES]))


def build_log_entries(messages: list[Message]) -> list[LogEntry]:
    entries = {message.id: LogEntry(message) for message in messages}
    groups = (
        Delivery.objects.filter(message_id__in=entries)
        .values_list("message_id", "status", "reason")
        .annotate(row_count=Count("*"), retryable_count=Count("status", filter=IS_RETRYABLE))
        .order_by("row_count")
    )
    for message_id, status, reason, row_count, retryable_count in groups:
        entry = entries[message_id]
        entry.counts[status] += row_count
        entry.retryable_count += retryable_count
        if status == DeliveryStatus.PENDING and reason:
            entry.delay_reason = reason
    return list(entries.values())


def read_delivery_page(
    *, message: Message, status: str | None = None, offset: int = 0
) -> dict[str, Any]:
    """Return one page of deliveries: by name for a bulk send, and otherwise newest first."""
    deliveries = message.deliveries.filter(status=status) if status else message.deliveries.all()
    order = ["attendee__first_name", "attendee__last_name"] if message.is_bulk else ["-created_at"]
    page = deliveries.select_related("attendee").order_by(*order, "id")
    rows = list(page[offset : offset + DELIVERY_PAGE_SIZE + 1])
    return {
        "results": rows[:DELIVERY_PAGE_SIZE],
        "next_offset": offset + DELIVERY_PAGE_SIZE if len(rows) > DELIVERY_PAGE_SIZE else None,
    }
