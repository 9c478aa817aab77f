"""Times and venues as attendees read them in pages, emails and PDFs."""

from datetime import datetime, timedelta

from turnout.events.models import Event


def format_event_schedule(event: Event) -> str:
    """Return the schedule in the event's zone, as in "Sun 10 Jan, 09:00 – 18:00 Lisbon time"."""  # noqa: RUF002
    start = event.starts_at.astimezone(event.zone)
    end = event.ends_at.astimezone(event.zone)
    end_text = f"{end:%H:%M}" if end.date() == start.date() else _format_day_and_time(end)
    return f"{_format_day_and_time(start)} – {end_text} {format_zone_name(event.time_zone)}"


def format_event_dates(event: Event) -> str:
    """Return the first day in full, and the last day too if the event lasts 24 hours or more."""
    start = event.starts_at.astimezone(event.zone)
    end = event.ends_at.astimezone(event.zone)
    if end - start < timedelta(days=1):
        return f"{start:%A} {start.day} {start:%B %Y}"
    return f"{start.day} {start:%B} – {end.day} {end:%B %Y}"


def format_zone_name(time_zone: str) -> str:
    area, _, location = time_zone.rpartition("/")
    if area == "Etc":
        # These names have the POSIX sign: Etc/GMT+5 is five hours behind GMT.
        return location.translate(str.maketrans("+-", "-+"))
    return f"{location.replace('_', ' ')} time" if area else time_zone


def format_event_time(event: Event, instant: datetime) -> str:
    """Return `instant` in the event's zone, with its day unless that is the event's first day."""
    local_time = instant.astimezone(event.zone)
    is_first_day = local_time.date() == event.starts_at.astimezone(event.zone).date()
    return f"{local_time:%H:%M}" if is_first_day else _format_day_and_time(local_time)


def format_venue(event: Event) -> str:
    return ", ".join(filter(None, [event.venue_name, event.venue_address]))


def _format_day_and_time(instant: datetime) -> str:
    return f"{instant:%a} {instant.day} {instant:%b, %H:%M}"
