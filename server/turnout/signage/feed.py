from enum import StrEnum
from typing import Any, Protocol

from django.conf import settings

from turnout.core.providers import load_provider
from turnout.events.models import Event
from turnout.signage.selectors import build_display_content
from turnout.webhooks.messages import WebhookMessage
from turnout.webhooks.models import Destination, WebhookDelivery
from turnout.webhooks.sender import send_webhook


class SignageMessageType(StrEnum):
    UPDATED = "signage.updated"
    DISABLED = "signage.disabled"


class SignageFeed(Protocol):
    """A companion signage product."""

    def publish_message(self, message: WebhookMessage) -> None:
        """Raise DeliveryError if the product did not accept `message`."""


class WebhookSignageFeed:
    def publish_message(self, message: WebhookMessage) -> None:
        send_webhook(
            message, url=settings.SIGNAGE_WEBHOOK_URL, secret=settings.SIGNAGE_WEBHOOK_SECRET
        )


def get_signage_feed() -> SignageFeed | None:
    return load_provider(settings.SIGNAGE_FEED)


def queue_feed_message(event: Event) -> None:
    if settings.SIGNAGE_FEED:
        event.webhook_deliveries.create(destination=Destination.SIGNAGE, type=_get_type(event))


def build_feed_data(delivery: WebhookDelivery) -> dict[str, Any] | None:
    event = delivery.event
    if delivery.type != _get_type(event):
        # Signage has been switched since, which queued a message of the other type.
        return None
    if not event.signage_enabled:
        return {"event": {"id": event.id}}
    return build_display_content(event, photo_origin=settings.PUBLIC_URL)


def _get_type(event: Event) -> SignageMessageType:
    return SignageMessageType.UPDATED if event.signage_enabled else SignageMessageType.DISABLED
