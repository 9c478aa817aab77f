import math
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from turnout.core.errors import RateLimitError
from turnout.core.models import RateLimitCounter


def consume_rate_limit(*, key: str, limit: int, window: timedelta) -> None:
    """Count one request for `key`; raise RateLimitError beyond `limit` requests per `window`."""
    now = timezone.now()
    # Keys contain email and IP addresses, so only their digest is stored.
    key_digest = salted_hmac("rate_limit", key, algorithm="sha256").hexdigest()
    with transaction.atomic():
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            key=key_digest, defaults={"expires_at": now + window}
        )
        if counter.expires_at <= now:
            counter.request_count = 0
            counter.expires_at = now + window
        if counter.request_count >= limit:
            retry_after_seconds = math.ceil((counter.expires_at - now).total_seconds())
            raise RateLimitError(
                "throttled",
                f"The limit of {limit} requests is reached. Retry in {retry_after_seconds} s.",
                {"retryAfterSeconds": retry_after_seconds},
            )
        counter.request_count += 1
        counter.save()
