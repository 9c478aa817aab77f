"""Sends a message as the Standard Webhooks specification describes."""

import json
from datetime import timedelta

import httpx
from django.core.serializers.json import DjangoJSONEncoder
from django.utils import timezone
from django.utils.http import parse_http_date_safe
from standardwebhooks import Webhook

from turnout.webhooks.messages import DeliveryError, WebhookMessage
from turnout.webhooks.models import FailureReason

TIMEOUT_SECONDS = 10.0
MAX_RETRY_AFTER_SECONDS = 3600


def send_webhook(message: WebhookMessage, *, url: str, secret: str) -> None:
    """POST `message` to `url`. Raise DeliveryError unless the response status is 2xx."""
    payload = {"type": message.type, "timestamp": message.timestamp, "data": message.data}
    body = json.dumps(payload, cls=DjangoJSONEncoder)
    sent_at = timezone.now()
    headers = {
        "content-type": "application/json",
        "webhook-id": str(message.id),
        "webhook-timestamp": str(int(sent_at.timestamp())),
        "webhook-signature": Webhook(secret).sign(str(message.id), sent_at, body),
    }
    try:
        # Streaming leaves the response body, which has no size limit, unread.
        with httpx.stream(
            "POST", url, content=body, headers=headers, timeout=TIMEOUT_SECONDS
        ) as response:
            if not response.is_success:
                raise DeliveryError(
                    FailureReason.REFUSED,
                    f"The response status is {response.status_code}.",
                    retry_after=_parse_retry_after(response.headers.get("retry-after", "")),
                )
    except httpx.TimeoutException as error:
        raise DeliveryError(FailureReason.TIMEOUT, repr(error)) from error
    except httpx.RequestError as error:
        raise DeliveryError(FailureReason.UNREACHABLE, repr(error)) from error


def _parse_retry_after(value: str) -> timedelta:
    """`value` is a number of seconds or an HTTP date. Anything else gives no delay."""
    if value.isdecimal():
        seconds = float(value)
    else:
        seconds = (parse_http_date_safe(value) or 0) - timezone.now().timestamp()
    return timedelta(seconds=min(max(seconds, 0), MAX_RETRY_AFTER_SECONDS))
