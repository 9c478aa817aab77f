"""Attendee writes that stamp the change feed's revision. They require `lock_event`."""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from django.db import connection
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.events.locking import advance_revision


def save_attendee(attendee: Attendee) -> None:
    """Save an attendee that is new or was read under the current lock."""
    attendee.revision = advance_revision(attendee.event_id)
    attendee.updated_at = timezone.now()
    attendee.save()


def stamp_attendees(*, event_id: UUID, attendee_ids: Collection[UUID], **fields: Any) -> int:
    """Put the attendees into the feed again, set `fields` on each, and return the revision."""
    revision = advance_revision(event_id)
    Attendee.objects.filter(id__in=attendee_ids).update(
        revision=revision, updated_at=timezone.now(), **fields
    )
    return revision


def copy_attendees(attendees: Iterable[Attendee], *, revision: int) -> None:
    """Insert new attendees with COPY, which is several times faster than `bulk_create`.

    It needs no lock itself. Before the commit, the caller takes `lock_event` and advances the
    event's counter to `revision`.
    """
    fields = Attendee._meta.concrete_fields
    columns = ", ".join(str(field.column) for field in fields)
    statement = f"COPY {Attendee._meta.db_table} ({columns}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for attendee in attendees:
            attendee.revision = revision
            copy.write_row([getattr(attendee, field.attname) for field in fields])
