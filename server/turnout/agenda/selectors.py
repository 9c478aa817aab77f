from typing import NamedTuple, TypeVar
from uuid import UUID

from django.db.models import Manager, Model, Prefetch
from django.utils import timezone

from turnout.agenda.models import Announcement, Session, Speaker
from turnout.core.errors import NotFoundError
from turnout.events.models import Event

LISTED_ANNOUNCEMENT_COUNT = 50

ItemT = TypeVar("ItemT", bound=Model)


class Agenda(NamedTuple):
    sessions: list[Session]
    speakers: list[Speaker]
    announcements: list[Announcement]


def get_agenda(event: Event) -> Agenda:
    return Agenda(
        sessions=list_sessions(event),
        speakers=list(event.speakers.all()),
        announcements=list(event.announcements.all()[:LISTED_ANNOUNCEMENT_COUNT]),
    )


def list_sessions(event: Event) -> list[Session]:
    speakers = Prefetch("speakers", to_attr="speaker_list")
    return list(event.sessions.prefetch_related(speakers))  # type: ignore[no-redef]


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
