from typing import Any

from django.db.models import F, Value
from django.dispatch import receiver

from turnout.events.models import Event
from turnout.events.signals import event_updated


@receiver(event_updated)
def move_scheduled_reminders(*, event: Event, changed_fields: set[str], **_: Any) -> None:
    if "starts_at" in changed_fields:
        event.messages.filter(started_at=None, lead_time__isnull=False).update(
            scheduled_at=Value(event.starts_at) - F("lead_time")
        )
