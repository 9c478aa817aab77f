"""Queues Turnout's own messages in the caller's transaction, with a constant number of queries.

Whatever is queued for a draft stays queued until the event is published.
"""

import uuid
from typing import Any

from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.events.models import Event
from turnout.messaging.models import Channel, Message, MessageKind, Template
from turnout.messaging.sms import is_sms_available
from turnout.messaging.wording import WORDING


def queue_automatic_message(*, event: Event, template: Template, **fields: Any) -> Message:
    """Queue a bulk email in the default wording, with SMS for attendees who have no email."""
    return event.messages.create(
        kind=MessageKind.AUTOMATIC, template=template, **_get_text_fields(template), **fields
    )


def queue_transactional_delivery(
    *, attendee: Attendee, template: Template, amount_text: str = ""
) -> None:
    """Queue one email or SMS ahead of bulk sends. An unreachable attendee gets nothing."""
    if (channel := choose_channel(attendee)) is None:
        return
    message, _ = Message.objects.get_or_create(
        id=uuid.uuid5(attendee.event_id, template),
        defaults={
            "event_id": attendee.event_id,
            "kind": MessageKind.TRANSACTIONAL,
            "template": template,
            "started_at": timezone.now(),
            **_get_text_fields(template),
        },
    )
    message.deliveries.create(
        attendee=attendee, channel=channel, is_bulk=False, amount_text=amount_text
    )


def choose_channel(attendee: Attendee) -> Channel | None:
    if attendee.email:
        return Channel.EMAIL
    return Channel.SMS if attendee.phone and is_sms_available() else None


def _get_text_fields(template: Template) -> dict[str, str]:
    subject, email_body, sms_body = WORDING[template]
    return {"subject": subject, "body": email_body, "fallback_sms_body": sms_body}
