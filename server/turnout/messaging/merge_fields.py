"""Merge fields, such as {first_name}. They are plain substitution: no template engine runs."""

import re

from turnout.attendees.models import Attendee
from turnout.events.formatting import format_venue, format_zone_name

MERGE_FIELD_PATTERN = re.compile(r"(?<!{){(\w+)}(?!})")
MERGE_FIELD_NAMES = [
    "first_name",
    "last_name",
    "event_name",
    "event_time",
    "venue",
    "ticket",
    "organizer",
    "link",
]


def get_merge_values(*, attendee: Attendee, link_url: str) -> dict[str, str]:
    event = attendee.event
    start = event.starts_at.astimezone(event.zone)
    return {
        "first_name": attendee.first_name,
        "last_name": attendee.last_name,
        "event_name": event.name,
        "event_time": f"{start:%a} {start.day} {start:%b, %H:%M} "
        + format_zone_name(event.time_zone),
        "venue": "online" if attendee.ticket_type.is_virtual else format_venue(event),
        "ticket": attendee.ticket_type.name,
        "organizer": event.owner.display_name,
        "link": link_url,
    }


def substitute_merge_fields(text: str, values: dict[str, str]) -> str:
    """Substitute in one pass, so that a field inside a value stays text. Keep unknown fields."""
    return MERGE_FIELD_PATTERN.sub(lambda match: values.get(match[1], match[0]), text)


def list_unknown_merge_fields(text: str) -> list[str]:
    return sorted(set(MERGE_FIELD_PATTERN.findall(text)).difference(MERGE_FIELD_NAMES))
