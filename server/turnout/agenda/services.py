"""Writes to sessions and speakers hold the event's lock, which keeps their references valid."""

from typing import Any
from uuid import UUID

from django.db import transaction

from turnout.agenda.models import Announcement, Session, Speaker
from turnout.agenda.photos import delete_photo_on_commit, store_photo
from turnout.agenda.push import push_announcement
from turnout.agenda.selectors import get_agenda_item
from turnout.agenda.serializers import build_announcement_message
from turnout.agenda.signals import agenda_changed, announcement_posted
from turnout.core.errors import ConflictError, InvalidFieldError
from turnout.events.locking import lock_event
from turnout.events.models import Event
from turnout.realtime.emitter import emit_on_commit
from turnout.realtime.rooms import get_audience_room

MAX_SESSION_COUNT = 300
MAX_SPEAKER_COUNT = 300


def create_session(*, event: Event, **fields: Any) -> Session:
    with lock_event(event.id):
        _require_below_limit(event.sessions.count(), MAX_SESSION_COUNT, code="too_many_sessions")
        return _save_session(Session(event=event), **fields)


def update_session(*, event: Event, session_id: UUID, **fields: Any) -> Session:
    with lock_event(event.id):
        return _save_session(get_agenda_item(event.sessions, session_id), **fields)


def delete_session(*, event: Event, session_id: UUID) -> None:
    with lock_event(event.id):
        get_agenda_item(event.sessions, session_id).delete()
        _notify_change(event)


def create_speaker(*, event: Event, **fields: Any) -> Speaker:
    with lock_event(event.id):
        _require_below_limit(event.speakers.count(), MAX_SPEAKER_COUNT, code="too_many_speakers")
        return _save_speaker(Speaker(event=event), **fields)


def update_speaker(*, event: Event, speaker_id: UUID, **fields: Any) -> Speaker:
    with lock_event(event.id):
        return _save_speaker(get_agenda_item(event.speakers, speaker_id), **fields)


def delete_speaker(*, event: Event, speaker_id: UUID) -> None:
    with lock_event(event.id):
        get_agenda_item(event.speakers, speaker_id).delete()
        _notify_change(event)


@transaction.atomic
def post_announcement(*, event: Event, text: str, to_signage: bool) -> Announcement:
    announcement = event.announcements.create(text=text, to_signage=to_signage)
    emit_on_commit(
        name="announcement",
        data=build_announcement_message(announcement),
        room=get_audience_room(event.id),
    )
    push_announcement(announcement)
    announcement_posted.send(sender=Event, event=event, announcement=announcement)
    return announcement


@transaction.atomic
def delete_announcement(*, event: Event, announcement_id: UUID) -> None:
    get_agenda_item(event.announcements, announcement_id).delete()
    _notify_change(event)


def _save_session(
    session: Session, *, speaker_ids: list[UUID] | None = None, **fields: Any
) -> Session:
    for name, value in fields.items():
        setattr(session, name, value)
    if session.ends_at <= session.starts_at:
        raise InvalidFieldError(
            field="endsAt", code="ends_before_start", message="endsAt must be after startsAt."
        )
    session.save()
    if speaker_ids is not None:
        session.speakers.set(_get_speakers(session.event, speaker_ids))
    _notify_change(session.event)
    return session


def _get_speakers(event: Event, speaker_ids: list[UUID]) -> list[Speaker]:
    speakers = event.speakers.in_bulk(speaker_ids)
    if unknown_ids := [str(id_) for id_ in speaker_ids if id_ not in speakers]:
        raise InvalidFieldError(
            field="speakerIds",
            code="unknown_speaker",
            message=f"Speakers {unknown_ids} do not belong to event {event.id}.",
        )
    return list(speakers.values())


def _save_speaker(speaker: Speaker, **fields: Any) -> Speaker:
    """`fields["photo"]` is a JPEG from `convert_photo`, or None to remove the photo."""
    if "photo" in fields:
        photo = fields.pop("photo")
        delete_photo_on_commit(speaker.photo_id)
        speaker.photo_id = store_photo(photo) if photo else None
    for name, value in fields.items():
        setattr(speaker, name, value)
    speaker.save()
    _notify_change(speaker.event)
    return speaker


def _require_below_limit(item_count: int, limit: int, *, code: str) -> None:
    if item_count >= limit:
        raise ConflictError(code, f"The limit of {limit} per event is reached.", {"limit": limit})


def _notify_change(event: Event) -> None:
    # The data is only a prompt to refetch, because an agenda exceeds NOTIFY's payload limit.
    emit_on_commit(
        name="agenda:update", data={"eventId": str(event.id)}, room=get_audience_room(event.id)
    )
    agenda_changed.send(sender=Event, event=event)
