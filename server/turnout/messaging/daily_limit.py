"""DAILY_SEND_LIMIT caps the emails and SMS of one account's events on one UTC day."""

from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from turnout.core.errors import RateLimitError
from turnout.messaging.models import DailyUsage


def get_daily_limit(*, is_bulk: bool) -> int:
    """Bulk sends leave a tenth of the limit, so that passes and receipts still go out."""
    limit = settings.DAILY_SEND_LIMIT
    return limit - limit // 10 if is_bulk else limit


def get_reset_time() -> datetime:
    return datetime.combine(timezone.now().date() + timedelta(days=1), time.min, UTC)


def get_daily_usage(*, owner_id: UUID) -> dict[str, Any]:
    usage = DailyUsage.objects.filter(owner_id=owner_id, day=timezone.now().date()).first()
    return {
        "send_count": usage.send_count if usage else 0,
        "limit": get_daily_limit(is_bulk=False),
        "bulk_limit": get_daily_limit(is_bulk=True),
        "resets_at": get_reset_time(),
    }


@transaction.atomic
def reserve_sends(*, owner_id: UUID, count: int, is_bulk: bool) -> int:
    """Count up to `count` sends against today's limit, and return how many fit."""
    usage, _ = DailyUsage.objects.select_for_update().get_or_create(
        owner_id=owner_id, day=timezone.now().date()
    )
    granted_count = min(count, max(get_daily_limit(is_bulk=is_bulk) - usage.send_count, 0))
    usage.send_count += granted_count
    usage.save()
    return granted_count


def consume_daily_send(*, owner_id: UUID) -> None:
    """Count one send that bypasses the delivery queue, or raise RateLimitError at the limit."""
    if not reserve_sends(owner_id=owner_id, count=1, is_bulk=False):
        raise RateLimitError(
            "daily_limit_reached",
            f"The daily limit of {settings.DAILY_SEND_LIMIT} emails and SMS is reached.",
        )
