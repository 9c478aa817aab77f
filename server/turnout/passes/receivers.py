from typing import Any

from django.dispatch import receiver

from turnout.events.models import Event
from turnout.events.signals import event_erased
from turnout.passes.models import BadgeBatch


@receiver(event_erased)
def delete_badge_batch(event: Event, **kwargs: Any) -> None:
    BadgeBatch.objects.filter(event=event).only("id").delete()
