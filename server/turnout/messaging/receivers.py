from typing import Any

from django.dispatch import receiver

from turnout.events.models import Event
from turnout.events.signals import event_published
from turnout.messaging.passes import queue_pass_deliveries


@receiver(event_published)
def queue_passes_of_draft_attendees(*, event: Event, **_: Any) -> None:
    queue_pass_deliveries(event=event, attendees=event.attendees.filter_seat_holders())
