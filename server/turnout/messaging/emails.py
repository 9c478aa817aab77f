from email.mime.image import MIMEImage
from typing import Any

from django.core.mail import EmailMultiAlternatives, SafeMIMEMultipart
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.core.covers import get_cover
from turnout.core.links import build_public_url
from turnout.core.mail import render_email
from turnout.core.qr_codes import render_qr_png
from turnout.events.formatting import format_event_schedule, format_venue
from turnout.events.models import Event
from turnout.messaging.content import Content
from turnout.messaging.models import Message, Template
from turnout.portal.calendar import build_calendar_file
from turnout.portal.links import build_portal_url

MAX_UPCOMING_EVENTS = 3
SAMPLE_QR_PAYLOAD = "This is a sample pass from Turnout."


class AttendeeEmail(EmailMultiAlternatives):
    """An email that can have an inline QR code beside its attachments."""

    qr_png: bytes | None = None

    def message(self, **options: Any) -> Any:
        root: Any = super().message(**options)
        if self.qr_png is None:
            return root
        image = MIMEImage(self.qr_png, "png")
        image.add_header("Content-ID", "<pass-qr>")
        image.add_header("Content-Disposition", "inline", filename="pass.png")
        # Django has no API for mixed(related(alternative, image), attachments).
        parts = root.get_payload()
        body_index = 0 if self.attachments else 1
        related = SafeMIMEMultipart("related", type=parts[body_index].get_content_type())
        related.attach(parts[body_index])
        related.attach(image)
        parts[body_index] = related
        return root


def build_attendee_email(
    *, message: Message, attendee: Attendee, content: Content, to: str
) -> AttendeeEmail:
    event = attendee.event
    unsubscribe_url = _build_unsubscribe_url(attendee, content) if message.is_bulk else None
    email = AttendeeEmail(to=[to], reply_to=[event.owner.email])
    render_email(
        email,
        subject=content.subject,
        template_name="emails/message",
        context={
            "attendee": attendee,
            "event": event,
            "content": content,
            "cover": get_cover(event.id),
            "schedule": format_event_schedule(event),
            "venue": "Online" if attendee.ticket_type.is_virtual else format_venue(event),
            "is_refund": message.template == Template.REFUND,
            "upcoming_events": (
                _list_upcoming_events(event) if message.template == Template.THANK_YOU else []
            ),
            "unsubscribe_url": unsubscribe_url,
        },
    )
    if unsubscribe_url:
        email.extra_headers["List-Unsubscribe"] = f"<{unsubscribe_url}>"
        email.extra_headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    # The calendar file contains the attendee's personal link.
    if content.has_event_details and not content.is_sample:
        email.attach("event.ics", build_calendar_file(attendee).decode(), "text/calendar")
    if content.has_qr_code:
        email.qr_png = render_qr_png(
            SAMPLE_QR_PAYLOAD if content.is_sample else attendee.qr_payload
        )
    return email


def _build_unsubscribe_url(attendee: Attendee, content: Content) -> str:
    if content.is_sample:
        return content.link_url
    return build_portal_url(attendee, "portal-unsubscribe")


def _list_upcoming_events(event: Event) -> list[dict[str, str]]:
    """Return the organizer's next events that have a public registration page."""
    events = Event.objects.exclude(id=event.id).filter(
        owner_id=event.owner_id,
        registration_enabled=True,
        published_at__isnull=False,
        archived_at=None,
        starts_at__gt=timezone.now(),
    )
    return [
        {
            "name": item.name,
            "schedule": format_event_schedule(item),
            "url": build_public_url("public-event", event_id=item.id),
        }
        for item in events.order_by("starts_at")[:MAX_UPCOMING_EVENTS]
    ]
