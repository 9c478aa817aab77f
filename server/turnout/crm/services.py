from django.db import transaction
from django.db.models import F, Q, QuerySet

from turnout.crm.models import CrmCursor
from turnout.crm.payloads import CrmMessageType
from turnout.events.models import Event, EventRevision
from turnout.sponsors.selectors import filter_shareable_leads
from turnout.webhooks.models import Destination, WebhookDelivery

RECORDS_PER_MESSAGE = 100


def filter_events_with_changes() -> QuerySet[Event]:
    return Event.objects.filter(
        Q(crm_cursor=None) | Q(crm_cursor__next_revision__lte=F("eventrevision__value")),
        crm_sync_enabled=True,
    )


@transaction.atomic
def queue_changes(*, event: Event) -> None:
    """Put the attendees and leads that changed since the event's cursor into the outbox."""
    cursor, _ = CrmCursor.objects.select_for_update().get_or_create(event=event)
    # Revisions commit in order, so every row up to the counter's value is visible. A row that
    # changes during this call gets a later revision, which the next call finds.
    last_revision = EventRevision.objects.get(event=event).value
    is_changed = Q(revision__range=(cursor.next_revision, last_revision))
    for message_type, records in [
        (CrmMessageType.ATTENDEES, event.attendees.filter(is_changed)),
        (CrmMessageType.LEADS, filter_shareable_leads(event).filter(is_changed)),
    ]:
        ids = list(records.order_by("revision").values_list("id", flat=True))
        WebhookDelivery.objects.bulk_create(
            WebhookDelivery(
                event=event,
                destination=Destination.CRM,
                type=message_type,
                record_ids=ids[start : start + RECORDS_PER_MESSAGE],
            )
            for start in range(0, len(ids), RECORDS_PER_MESSAGE)
        )
    cursor.next_revision = last_revision + 1
    cursor.save()
