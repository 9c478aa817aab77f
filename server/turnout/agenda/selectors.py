from collections import defaultdict
from typing import NamedTuple, TypeVar
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Manager, Model, OuterRef
from django.utils import timezone

from turnout.agenda.models import Announcement, Session, Speaker
from turnout.core.errors import NotFoundError
from turnout.events.models import Event

LISTED_ANNOUNCEMENT_COUNT = 50
SPEAKER_SESSION_IDS = ArraySubquery(
    Session.speakers.through.objects.filter(speaker=OuterRef("pk")).values("session_id")
)

ItemT = TypeVar("ItemT", bound=Model)


class Agenda(NamedTuple):
    sessions: list[Session]
    speakers: list[Speaker]
    announcements: list[Announcement]


def get_agenda(event: Event) -> Agenda:
    sessions, speakers = list_sessions_and_speakers(event)
    return Agenda(
        sessions=sessions,
        speakers=speakers,
        announcements=list(event.announcements.all()[:LISTED_ANNOUNCEMENT_COUNT]),
    )


def list_sessions_and_speakers(event: Event) -> tuple[list[Session], list[Speaker]]:
    """Set each session's `speaker_list`. A prefetch would load a speaker again for each session."""
    speakers: list[Speaker] = []
    speakers_by_session_id: dict[UUID, list[Speaker]] = defaultdict(list)
    for speaker in Speaker.objects.filter(event=event).annotate(session_ids=SPEAKER_SESSION_IDS):
        speakers.append(speaker)
        for session_id in speaker.session_ids:
            speakers_by_session_id[session_id].append(speaker)
    sessions = list(Session.objects.filter(event=event))
    for session in sessions:
        session.speaker_list = speakers_by_session_id[session.id]
    return sessions, speakers


def find_current_announcement(event: Event) -> Announcement | None:
    """Return the latest announcement, unless it was posted for an event that has closed since."""
    announcement = event.announcements.first()
    if announcement and announcement.posted_at < event.ends_at and event.closes_at < timezone.now():
        return None
    return announcement


def get_agenda_item(items: Manager[ItemT], item_id: UUID) -> ItemT:
    """Return one of an event's sessions, speakers or announcements."""
    item = items.filter(pk=item_id).first()
    if item is None:
        raise NotFoundError("not_found", f"{items.model.__name__} {item_id} was not found.")
    return item
