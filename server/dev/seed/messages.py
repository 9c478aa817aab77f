"""A send log with every kind of entry. Its past deliveries are records only: nothing is sent."""

from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from dev.seed.events import ENDED_IN_PERSON_ID, LIVE_HYBRID_ID, UPCOMING_VIRTUAL_ID
from turnout.events.models import Event
from turnout.messaging.audience import filter_audience
from turnout.messaging.models import (
    Automation,
    Channel,
    Delivery,
    DeliveryReason,
    DeliveryStatus,
    Message,
    MessageKind,
    Template,
)
from turnout.messaging.wording import DEFAULT_AUDIENCE_FILTERS, WORDING

DAY = timedelta(days=1)


def seed_messages() -> None:
    summit = Event.objects.get(id=LIVE_HYBRID_ID)
    clinic = Event.objects.get(id=UPCOMING_VIRTUAL_ID)
    forum = Event.objects.get(id=ENDED_IN_PERSON_ID)

    for event in (summit, forum):
        _create_sent_message(
            event,
            Template.REMINDER,
            event.starts_at - DAY,
            failed_count=3 if event == summit else 0,
            automation=Automation.DAY_BEFORE_EMAIL,
        )
    _create_sent_message(
        summit,
        Template.ANNOUNCEMENT,
        summit.opens_at,
        channel=Channel.SMS,
        subject="",
        body="Good morning {first_name}! Doors are open. The river entrance is quickest.",
        audience_filter={"attendance_mode": "in_person"},
    )
    _create_sent_message(clinic, Template.INVITATION, timezone.now() - 3 * DAY)
    _create_sent_message(forum, Template.SURVEY, forum.ends_at + DAY / 12)
    _create_sent_message(forum, Template.THANK_YOU, forum.ends_at + DAY)
    # It is sent when it is due, so its audience is small.
    speaker_ticket_id = str(summit.ticket_types.get(name="Speaker").id)
    _create_message(
        summit,
        Template.THANK_YOU,
        summit.starts_at + DAY,
        audience_filter={"ticket_type_ids": [speaker_ticket_id], "has_attended": True},
    )


def _create_message(
    event: Event, template: Template, scheduled_at: datetime, **fields: Any
) -> Message:
    defaults = {
        "kind": MessageKind.AUTOMATIC if "automation" in fields else MessageKind.COMPOSED,
        "subject": WORDING[template].subject,
        "body": WORDING[template].email_body,
        "audience_filter": DEFAULT_AUDIENCE_FILTERS[template],
    }
    return event.messages.create(template=template, scheduled_at=scheduled_at, **defaults | fields)


def _create_sent_message(
    event: Event, template: Template, sent_at: datetime, *, failed_count: int = 0, **fields: Any
) -> None:
    message = _create_message(event, template, sent_at, started_at=sent_at, **fields)
    attendees = filter_audience(event.attendees.all(), **message.audience_filter)
    deliveries: list[Delivery] = []
    for attendee in attendees:
        delivery = Delivery(
            message=message,
            attendee=attendee,
            channel=message.channel,
            is_bulk=True,
            status=DeliveryStatus.SENT,
            due_at=None,
            ended_at=sent_at,
        )
        if not delivery.address:
            delivery.status = DeliveryStatus.SKIPPED
            is_sms = message.channel == Channel.SMS
            delivery.reason = DeliveryReason.NO_PHONE if is_sms else DeliveryReason.NO_EMAIL
        elif len(deliveries) < failed_count:
            delivery.status, delivery.reason = DeliveryStatus.FAILED, DeliveryReason.REFUSED
        deliveries.append(delivery)
    Delivery.objects.bulk_create(deliveries)
