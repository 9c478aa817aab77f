from email.mime.image import MIMEImage

from django.core.mail import EmailMultiAlternatives

from turnout.attendees.models import Attendee
from turnout.core.mail import build_email
from turnout.core.qr_codes import render_qr_png
from turnout.events.formatting import format_event_schedule
from turnout.portal.links import build_portal_url


def build_pass_email(attendee: Attendee) -> EmailMultiAlternatives:
    event = attendee.event
    has_qr_code = not attendee.ticket_type.is_virtual
    email = build_email(
        to=str(attendee.email),
        subject=f"Your pass for {event.name}",
        template_name="emails/pass",
        context={
            "attendee": attendee,
            "event": event,
            "schedule": format_event_schedule(event),
            "portal_url": build_portal_url(attendee),
            "has_qr_code": has_qr_code,
        },
        reply_to=[event.owner.email],
    )
    if has_qr_code:
        image = MIMEImage(render_qr_png(attendee.qr_payload), "png")
        image.add_header("Content-ID", "<pass-qr>")
        image.add_header("Content-Disposition", "inline", filename="pass.png")
        email.mixed_subtype = "related"  # type: ignore[attr-defined]
        email.attach(image)
    return email
