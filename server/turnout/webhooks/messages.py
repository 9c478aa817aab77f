"""What the outbox passes to a provider, and what a provider raises."""

from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from turnout.webhooks.models import FailureReason


class WebhookMessage(NamedTuple):
    id: UUID
    type: str
    timestamp: datetime
    # Has camelCase keys, and values that DjangoJSONEncoder accepts.
    data: dict[str, Any]


class DeliveryError(Exception):
    def __init__(
        self, reason: FailureReason, message: str, *, retry_after: timedelta = timedelta()
    ) -> None:
        super().__init__(message)
        self.reason = reason
        self.retry_after = retry_after
