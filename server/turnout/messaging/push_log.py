from django.utils import timezone

from turnout.events.models import Event
from turnout.messaging.models import Channel, MessageKind, Template


def record_push(*, event: Event, text: str, recipient_count: int) -> None:
    """Add a push that has been sent to `recipient_count` devices to the send log."""
    event.messages.create(
        kind=MessageKind.AUTOMATIC,
        channel=Channel.PUSH,
        template=Template.ANNOUNCEMENT,
        body=text,
        started_at=timezone.now(),
        push_recipient_count=recipient_count,
    )
