from typing import Any

from turnout.agenda.models import Session
from turnout.agenda.selectors import list_sessions_and_speakers
from turnout.core.links import build_public_url
from turnout.events.models import Event

DISPLAYED_ANNOUNCEMENT_COUNT = 3


def find_displayed_event(signage_token: str) -> Event | None:
    return Event.objects.filter(signage_enabled=True, signage_link__token=signage_token).first()


def get_display_url(event: Event) -> str | None:
    if not event.signage_enabled:
        return None
    return build_public_url("signage-display", signage_token=event.signage_link.token)


def build_display_content(event: Event, *, photo_origin: str = "") -> dict[str, Any]:
    """Return all that the display page and the signage feed receive. It has no attendee data."""
    sessions, _ = list_sessions_and_speakers(event)
    announcements = event.announcements.filter(to_signage=True)[:DISPLAYED_ANNOUNCEMENT_COUNT]
    return {
        "event": {
            "id": event.id,
            "name": event.name,
            "venueName": event.venue_name,
            "startsAt": event.starts_at,
            "endsAt": event.ends_at,
            "timeZone": event.time_zone,
        },
        "sessions": [_describe_session(session, photo_origin) for session in sessions],
        "announcements": [
            {"id": item.id, "text": item.text, "postedAt": item.posted_at} for item in announcements
        ],
    }


def _describe_session(session: Session, photo_origin: str) -> dict[str, Any]:
    return {
        "id": session.id,
        "title": session.title,
        "room": session.room,
        "startsAt": session.starts_at,
        "endsAt": session.ends_at,
        "speakers": [
            {
                "name": speaker.name,
                "initials": speaker.initials,
                "photoUrl": photo_origin + speaker.photo_url if speaker.photo_url else None,
            }
            for speaker in session.speaker_list
        ],
    }
