"""Times and venues as attendees read them in pages, emails and PDFs."""

from datetime import datetime

from turnout.events.models import Event


def format_event_schedule(event: Event) -> str:
    """Return the schedule in the event's zone, as in "Sun 10 Jan, 09:00 – 18:00 Lisbon time"."""  # noqa: RUF002
    start = event.starts_at.astimezone(event.zone)
    end = event.ends_at.astimezone(event.zone)
    end_text = f"{end:%H:%M}" if end.date() == start.date() else _format_day_and_time(end)
    return f"{_format_day_and_time(start)} – {end_text} {format_zone_name(event.time_zone)}"


def format_zone_name(time_zone: str) -> str:
    if "/" not in time_zone:
        return time_zone
    return f"{time_zone.rsplit('/', 1)[1].replace('_', ' ')} time"


def format_venue(event: Event) -> str:
    return ", ".join(filter(None, [event.venue_name, event.venue_address]))


def _format_day_and_time(instant: datetime) -> str:
    return f"{instant:%a} {instant.day} {instant:%b, %H:%M}"
