"""The per-event lock and revision counter on which seats, admissions and the change feed rely.

Every writer of an event's attendees or check-ins holds the lock, so revisions commit in order and
a feed cursor never skips a row. Hold it for less than 500 ms, and make no network call under it.
"""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from turnout.core.errors import ConflictError, NotFoundError
from turnout.core.prepared_statements import open_prepared_cursor
from turnout.realtime.emitter import emit_on_commit
from turnout.realtime.rooms import get_team_room

# The ORM has no UPDATE ... RETURNING, and each further query would lengthen every scan.
ADVANCE_REVISION_SQL = """
    WITH counter AS (
        UPDATE events_eventrevision SET value = value + 1 FROM events_event
        WHERE event_id = %(event_id)s AND id = event_id RETURNING value, erased_at
    ), stamp AS (
        UPDATE attendees_attendee SET revision = counter.value, updated_at = %(now)s FROM counter
        WHERE id = ANY(%(attendee_ids)s)
    )
    SELECT value, erased_at FROM counter
"""


@contextmanager
def lock_event(event_id: UUID) -> Iterator[None]:
    """Open a transaction that holds the event's advisory lock, which queues waiters in order."""
    lock_key = int.from_bytes(event_id.bytes[:8], signed=True)
    with transaction.atomic():
        with open_prepared_cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [lock_key])
        yield


def advance_revision(event_id: UUID, *, attendee_ids: Collection[UUID] = ()) -> int:
    """Return the next revision, stamp `attendee_ids` with it and announce it to the team on commit.

    Requires `lock_event`. Every attendee write comes through here, so this is where an erased
    event refuses new data.
    """
    parameters: dict[str, Any] = {
        "event_id": event_id,
        "attendee_ids": list(attendee_ids),
        "now": timezone.now(),
    }
    with open_prepared_cursor() as cursor:
        cursor.execute(ADVANCE_REVISION_SQL, parameters)
        row = cursor.fetchone()
    if row is None:
        raise NotFoundError("event_not_found", f"Event {event_id} was deleted.")
    if row[1] is not None:
        raise ConflictError("event_erased", f"The personal data of event {event_id} was erased.")
    revision: int = row[0]
    emit_on_commit(
        name="counts",
        data={"eventId": str(event_id), "revision": revision},
        room=get_team_room(event_id),
    )
    return revision
