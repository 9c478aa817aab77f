"""Attendee writes that stamp the change feed's revision. Each requires `lock_event`."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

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
