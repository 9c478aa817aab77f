"""The attendee change feed, which fills and updates each phone's cache.

Rows are built from `values()` with their JSON names, because a serializer and the camel-case
renderer take four times as long. `serializers.AttendeeSerializer` describes the result.
"""

from collections import defaultdict
from collections.abc import Collection
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Field, Func
from django.db.models.lookups import GreaterThan

from turnout.attendees.models import Attendee
from turnout.checkins.models import CheckIn
from turnout.core.compiled_queries import Argument, CompiledQuery, IsInList
from turnout.events.models import Event

PAGE_SIZE = 2500

ATTENDEE_COLUMNS = {
    "id": "id",
    "eventId": "event_id",
    "firstName": "first_name",
    "lastName": "last_name",
    "email": "email",
    "phone": "phone",
    "company": "company",
    "staffNote": "staff_note",
    "ticketTypeId": "ticket_type_id",
    "status": "status",
    "paymentStatus": "payment_status",
    "passCode": "pass_code",
    "replacedPassCodes": "replaced_pass_codes",
    "walletAdded": "wallet_added",
    "source": "source",
    "seatTakenAt": "seat_taken_at",
    "joinedOnlineAt": "online_attendance__joined_at",
    "revision": "revision",
    "createdAt": "created_at",
    "updatedAt": "updated_at",
    "deletedAt": "deleted_at",
}
CHECK_IN_COLUMNS = {
    "id": "id",
    "scannedAt": "scanned_at",
    "scannedBy": "scanned_by_id",
    "scannedByName": "scanned_by__display_name",
    "deviceId": "device_id",
    "admitted": "admitted",
    "result": "result",
    "reason": "reason",
    "reviewReason": "review_reason",
    "undoneAt": "undone_at",
    "undoneByName": "undone_by__display_name",
}

ATTENDEE_VALUES = Attendee.objects.values_list(*ATTENDEE_COLUMNS.values())
ROWS_BY_ID_QUERY = CompiledQuery(ATTENDEE_VALUES.filter(IsInList("id", "ids")))
CHECK_INS_QUERY = CompiledQuery(
    CheckIn.objects.filter(IsInList("attendee_id", "attendee_ids"))
    .order_by("scanned_at", "id")
    .values_list("attendee_id", *CHECK_IN_COLUMNS.values())
)

AttendeeRow = dict[str, Any]


class FeedCursor(NamedTuple):
    revision: int = 0
    attendee_id: UUID = UUID(int=0)

    def __str__(self) -> str:
        return f"{self.revision}.{self.attendee_id}"


def read_feed_page(*, event: Event, cursor: FeedCursor) -> dict[str, Any]:
    rows = _build_rows(_get_page_query(PAGE_SIZE).fetch_rows(event_id=event.id, **cursor._asdict()))
    next_cursor = FeedCursor(rows[-1]["revision"], rows[-1]["id"]) if rows else cursor
    return {"results": rows, "cursor": str(next_cursor), "hasMore": len(rows) == PAGE_SIZE}


def read_attendee_rows(attendee_ids: Collection[UUID]) -> dict[UUID, AttendeeRow]:
    if not attendee_ids:
        return {}
    rows = _build_rows(ROWS_BY_ID_QUERY.fetch_rows(ids=list(attendee_ids)))
    return {row["id"]: row for row in rows}


@cache
def _get_page_query(page_size: int) -> CompiledQuery:
    # A row comparison starts the index scan at the cursor, also among the rows of one revision.
    is_after_cursor = GreaterThan(
        Func("revision", "id", function="ROW", output_field=Field()),
        Func(Argument("revision"), Argument("attendee_id"), function="ROW", output_field=Field()),
    )
    rows = ATTENDEE_VALUES.filter(is_after_cursor, event_id=Argument("event_id"))
    return CompiledQuery(rows.order_by("revision", "id")[:page_size])


def _build_rows(attendee_values: list[tuple[Any, ...]]) -> list[AttendeeRow]:
    rows = [dict(zip(ATTENDEE_COLUMNS, values, strict=True)) for values in attendee_values]
    # Check-ins are read second, so they are never older than their row's revision. If they are
    # newer, the attendee has a higher revision by now and comes through the feed again.
    check_ins_by_attendee = defaultdict(list)
    for attendee_id, *values in CHECK_INS_QUERY.fetch_rows(
        attendee_ids=[row["id"] for row in rows]
    ):
        check_ins_by_attendee[attendee_id].append(dict(zip(CHECK_IN_COLUMNS, values, strict=True)))
    for row in rows:
        row["checkIns"] = check_ins_by_attendee[row["id"]]
    return rows
