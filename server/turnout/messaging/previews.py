"""The composer's preview and test send. Both show a real recipient, with sample links."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.db.models import Count

from turnout.attendees.contacts import parse_phone
from turnout.attendees.models import Attendee, AttendeeStatus
from turnout.core.errors import InvalidFieldError, UnavailableError
from turnout.core.mail import send_email_now
from turnout.core.rate_limits import consume_rate_limit
from turnout.events.models import Event
from turnout.events.selectors import get_ticket_type
from turnout.messaging.audience import resolve_audience
from turnout.messaging.content import Content, render_content
from turnout.messaging.daily_limit import consume_daily_send
from turnout.messaging.emails import build_attendee_email
from turnout.messaging.errors import SendError
from turnout.messaging.merge_fields import list_unknown_merge_fields
from turnout.messaging.models import Channel, Message, MessageKind, Template
from turnout.messaging.sms import count_segments, get_sms_sender, is_gsm7, require_sms

MAX_TESTS_PER_HOUR = 20


@dataclass(frozen=True)
class Preview:
    recipient_count: int
    skipped: list[dict[str, Any]]
    recipient: Attendee
    content: Content
    segment_count: int
    is_unicode: bool
    unknown_fields: list[str]


def build_preview(*, event: Event, recipient_index: int = 0, **fields: Any) -> Preview:
    """Count the audience, and render the message for the recipient at `recipient_index`."""
    message = Message(event=event, kind=MessageKind.COMPOSED, **fields)
    counts = dict(resolve_audience(message).values_list("skip_reason").annotate(count=Count("*")))
    recipient_count = counts.pop(None, 0)
    recipient = _get_recipient(message, index=recipient_index % max(recipient_count, 1))
    # The personal link is longer than the sample link, so the segments are counted with it.
    sms_text = render_content(message=message, attendee=recipient, channel=Channel.SMS).body
    return Preview(
        recipient_count=recipient_count,
        skipped=[{"reason": reason, "count": count} for reason, count in sorted(counts.items())],
        recipient=recipient,
        content=_render_sample(message, recipient),
        segment_count=count_segments(sms_text),
        is_unicode=not is_gsm7(sms_text),
        unknown_fields=list_unknown_merge_fields(f"{message.subject} {message.body}"),
    )


def send_test_message(*, event: Event, phone: str = "", **fields: Any) -> None:
    """Send an email to the organizer's own address, or an SMS to `phone`."""
    message = Message(event=event, kind=MessageKind.COMPOSED, **fields)
    if message.channel == Channel.SMS:
        require_sms()
        phone = _parse_test_phone(event, phone)
    consume_rate_limit(
        key=f"test_message:{event.owner_id}", limit=MAX_TESTS_PER_HOUR, window=timedelta(hours=1)
    )
    consume_daily_send(owner_id=event.owner_id)
    recipient = _get_recipient(message, index=0)
    content = _render_sample(message, recipient)
    if message.channel == Channel.EMAIL:
        email = build_attendee_email(
            message=message, attendee=recipient, content=content, to=event.owner.email
        )
        email.subject = f"[Test] {email.subject}"
        send_email_now(email)
        return
    try:
        get_sms_sender().send_sms(to=phone, text=content.body)
    except SendError as error:
        raise UnavailableError("sms_failed", str(error)) from error


def _parse_test_phone(event: Event, text: str) -> str:
    if not (phone := parse_phone(text, country_code=event.country_code)):
        raise InvalidFieldError(
            field="phone", code="invalid_phone", message="The phone value is not valid."
        )
    return phone


def _render_sample(message: Message, recipient: Attendee) -> Content:
    return render_content(
        message=message, attendee=recipient, channel=message.channel, is_sample=True
    )


def _get_recipient(message: Message, *, index: int) -> Attendee:
    """Return a recipient, or an unsaved attendee named after the organizer if there is none."""
    event = message.event
    recipients = resolve_audience(message).filter(skip_reason=None).select_related("ticket_type")
    recipient: Attendee | None = recipients.order_by("created_at", "id")[index:].first()
    is_invitation = message.template == Template.INVITATION
    first_name, _, last_name = event.owner.display_name.partition(" ")
    return recipient or Attendee(
        event=event,
        first_name=first_name,
        last_name=last_name,
        ticket_type=get_ticket_type(event=event, ticket_type_id=None),
        status=AttendeeStatus.INVITED if is_invitation else AttendeeStatus.REGISTERED,
    )
