from typing import Any

from django.conf import settings
from django.db.models import Count, F, Max, Q, QuerySet

from turnout.crm.services import filter_events_with_changes
from turnout.events.models import Event
from turnout.webhooks.models import DeliveryStatus, Destination, WebhookDelivery

LISTED_DELIVERY_COUNT = 20


def filter_crm_deliveries(event: Event) -> QuerySet[WebhookDelivery]:
    return event.webhook_deliveries.filter(destination=Destination.CRM)


def get_crm_status(event: Event) -> dict[str, Any]:
    """Return the data of CrmStatusSerializer."""
    deliveries = filter_crm_deliveries(event)
    totals = deliveries.aggregate(
        delivered_count=Count("id", filter=Q(status=DeliveryStatus.DELIVERED)),
        pending_count=Count("id", filter=Q(status=DeliveryStatus.PENDING)),
        failed_count=Count("id", filter=Q(status=DeliveryStatus.FAILED)),
        last_delivered_at=Max("delivered_at"),
    )
    listed_deliveries = deliveries.annotate(record_count=F("record_ids__len")).order_by(
        F("failure_reason").asc(nulls_last=True), "-created_at"
    )
    return {
        **totals,
        "is_configured": bool(settings.CRM_EXPORT),
        "has_unqueued_changes": filter_events_with_changes().filter(id=event.id).exists(),
        "deliveries": listed_deliveries[:LISTED_DELIVERY_COUNT],
    }
