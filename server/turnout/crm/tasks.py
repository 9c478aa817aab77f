from datetime import timedelta

from turnout.core.jobs import periodic_task
from turnout.crm.export import get_crm_export
from turnout.crm.payloads import build_crm_data
from turnout.crm.services import filter_events_with_changes, queue_changes
from turnout.webhooks.models import Destination, WebhookDelivery
from turnout.webhooks.outbox import send_due_deliveries

MAX_EVENTS_PER_RUN = 20


@periodic_task(interval=timedelta(seconds=5))
def export_crm_changes() -> None:
    export = get_crm_export()
    if export is None:
        return
    # In random order, so that events that change all the time cannot starve the others.
    for event in filter_events_with_changes().order_by("?")[:MAX_EVENTS_PER_RUN]:
        queue_changes(event=event)
    send_due_deliveries(
        Destination.CRM,
        deliveries=WebhookDelivery.objects.filter(event__crm_sync_enabled=True),
        build_data=build_crm_data,
        send_message=export.export_records,
    )
