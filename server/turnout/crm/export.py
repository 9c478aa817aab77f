from typing import Protocol

from django.conf import settings

from turnout.core.providers import load_provider
from turnout.webhooks.messages import WebhookMessage
from turnout.webhooks.sender import send_webhook


class CrmExport(Protocol):
    """A companion CRM."""

    def export_records(self, message: WebhookMessage) -> None:
        """Raise DeliveryError if the CRM did not accept `message`."""


class WebhookCrmExport:
    def export_records(self, message: WebhookMessage) -> None:
        send_webhook(message, url=settings.CRM_WEBHOOK_URL, secret=settings.CRM_WEBHOOK_SECRET)


def get_crm_export() -> CrmExport | None:
    return load_provider(settings.CRM_EXPORT)
