import logging
from collections.abc import Iterator
from datetime import timedelta
from functools import cache
from itertools import groupby
from typing import Any
from uuid import UUID

from django.db import OperationalError
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from turnout.accounts.models import DeviceToken, User
from turnout.attendees.feed import AttendeeRow, read_attendee_rows
from turnout.checkins.models import CheckInResult, ScanReason
from turnout.core.errors import NotFoundError, ServiceError, UnavailableError
from turnout.core.exception_handler import convert_validation_error
from turnout.core.serializers import Serializer
from turnout.events.models import Membership
from turnout.events.selectors import find_membership
from turnout.sync.access import authorize_operation
from turnout.sync.handlers import OPERATION_TYPES
from turnout.sync.operations import Applied, Operation, Outcome
from turnout.sync.serializers import OPERATION_SERIALIZERS

logger = logging.getLogger(__name__)

# Bounds the time for which one upload holds the event's lock.
MAX_BATCH_SIZE = 250
RETRYABLE_CODES = {"unknown_pass", "server_error"}
LAST_SYNC_RESOLUTION = timedelta(seconds=20)


def apply_operations(
    *, user: User, device_id: str, raw_operations: list[dict[str, Any]]
) -> list[dict[str, Any]]:
    """Apply the operations in order and return one result for each, with its JSON names."""
    memberships: dict[UUID, Membership | None] = {}
    outcomes: dict[int, Outcome] = {}
    operations: dict[int, Operation] = {}
    for index, raw_operation in enumerate(raw_operations):
        try:
            operations[index] = _parse_operation(raw_operation, user, device_id, memberships)
        except ServiceError as error:
            outcomes[index] = error

    for indexes in _split_into_batches(operations):
        batch_outcomes = _apply_batch([operations[index] for index in indexes])
        outcomes.update(zip(indexes, batch_outcomes, strict=True))

    attendee_ids = {
        index: outcome.attendee_id
        for index, outcome in outcomes.items()
        if isinstance(outcome, Applied)
        and outcome.attendee_id
        and operations[index].membership.has_team_access
    }
    rows = read_attendee_rows(set(attendee_ids.values()))
    attendee_rows = {
        index: rows[attendee_id]
        for index, attendee_id in attendee_ids.items()
        if attendee_id in rows
        and rows[attendee_id]["eventId"] == operations[index].membership.event_id
    }
    return [
        _build_result(raw_operation, outcomes[index], attendee_rows.get(index))
        for index, raw_operation in enumerate(raw_operations)
    ]


def record_device_sync(*, device_token: DeviceToken) -> None:
    now = timezone.now()
    last_synced_at = device_token.last_synced_at
    if last_synced_at is None or now - last_synced_at >= LAST_SYNC_RESOLUTION:
        DeviceToken.objects.filter(pk=device_token.pk).update(last_synced_at=now)


@cache
def _get_operation_serializer(type_name: str) -> Serializer:
    """Building a serializer's fields costs more than validating with them, so it is done once."""
    return OPERATION_SERIALIZERS[type_name]()


def _parse_operation(
    raw_operation: dict[str, Any],
    user: User,
    device_id: str,
    memberships: dict[UUID, Membership | None],
) -> Operation:
    type_name = str(raw_operation.get("type"))
    if type_name not in OPERATION_TYPES:
        raise ServiceError("unknown_operation", f"type must be one of {list(OPERATION_TYPES)}.")
    try:
        fields = _get_operation_serializer(type_name).run_validation(raw_operation)
    except ValidationError as error:
        raise convert_validation_error(error) from error

    event_id = fields.pop("event_id")
    if event_id not in memberships:
        memberships[event_id] = find_membership(user=user, event_id=event_id)
    if (membership := memberships[event_id]) is None:
        raise NotFoundError("event_not_found", f"Event {event_id} was not found.")
    operation = Operation(membership=membership, device_id=device_id, **fields)
    # Erasure removes the team, whose phones must still be able to empty their queues.
    if not membership.event.erased_at:
        authorize_operation(operation)
    return operation


def _split_into_batches(operations: dict[int, Operation]) -> Iterator[list[int]]:
    """Yield the indexes of consecutive operations that have the same event and type."""
    for _, group in groupby(
        operations, key=lambda index: (operations[index].membership, operations[index].type)
    ):
        indexes = list(group)
        for start in range(0, len(indexes), MAX_BATCH_SIZE):
            yield indexes[start : start + MAX_BATCH_SIZE]


def _apply_batch(operations: list[Operation]) -> list[Outcome]:
    if operations[0].membership.event.erased_at:
        # Nothing is stored. "Applied" makes the phone delete its copy of the personal data.
        return [Applied(result=CheckInResult.REJECTED, reason=ScanReason.CLOSED)] * len(operations)
    try:
        return OPERATION_TYPES[operations[0].type].apply(operations)
    except OperationalError:
        # The whole request gets a 503, which phones do not count as a failed attempt.
        raise
    except Exception:
        if len(operations) > 1:
            return [outcome for operation in operations for outcome in _apply_batch([operation])]
        logger.exception("Operation %s of type %s failed.", operations[0].id, operations[0].type)
        return [UnavailableError("server_error", "The operation failed on the server.")]


def _build_result(
    raw_operation: dict[str, Any], outcome: Outcome, attendee_row: AttendeeRow | None
) -> dict[str, Any]:
    raw_id = raw_operation.get("id")
    operation_id = raw_id if isinstance(raw_id, str) and raw_id.isascii() else None
    if isinstance(outcome, ServiceError):
        return {
            "id": operation_id,
            "status": "retry" if outcome.code in RETRYABLE_CODES else "rejected",
            "code": outcome.code,
            "message": outcome.message,
            "details": outcome.details,
        }
    return {
        "id": operation_id,
        "status": "applied",
        "result": outcome.result,
        "reason": outcome.reason,
        "attendee": attendee_row,
    }
