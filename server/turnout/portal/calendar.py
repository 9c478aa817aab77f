from datetime import UTC

import icalendar
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.events.formatting import format_venue
from turnout.portal.links import build_portal_url

CALENDAR_CONTENT_TYPE = "text/calendar; charset=utf-8; method=PUBLISH"


def build_calendar_file(attendee: Attendee) -> bytes:
    """Return an iCalendar file that links to the personal page, never to the virtual URL."""
    event = attendee.event
    is_virtual = attendee.ticket_type.is_virtual
    portal_url = build_portal_url(attendee)
    link_line = f"{'Join from your page' if is_virtual else 'Your pass'}: {portal_url}"

    entry = icalendar.Event()
    entry.add("uid", f"{attendee.id}@turnout")
    entry.add("sequence", event.calendar_sequence)
    entry.add("dtstamp", timezone.now())
    entry.add("dtstart", event.starts_at.astimezone(UTC))
    entry.add("dtend", event.ends_at.astimezone(UTC))
    entry.add("summary", event.name)
    entry.add("description", f"{link_line}\n\n{event.description}".strip())
    entry.add("location", "Online" if is_virtual else format_venue(event))
    entry.add("url", portal_url)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Turnout//Attendee pages//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    calendar.add_component(entry)
    content: bytes = calendar.to_ical()
    return content
