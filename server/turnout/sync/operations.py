"""The types that the sync service and the operation handlers share."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from turnout.core.errors import ServiceError
from turnout.core.serializers import Serializer
from turnout.events.models import TEAM_ROLES, Membership, Role


@dataclass(frozen=True, kw_only=True)
class Operation:
    id: UUID
    type: str
    payload: dict[str, Any]
    membership: Membership
    device_id: str


@dataclass(frozen=True, kw_only=True)
class Applied:
    """The outcome of an applied operation. The result carries the row of `attendee_id`."""

    attendee_id: UUID | None = None
    result: str | None = None
    reason: str | None = None


Outcome = Applied | ServiceError
BatchHandler = Callable[[list[Operation]], list[Outcome]]


@dataclass(frozen=True, kw_only=True)
class OperationType:
    payload_serializer: type[Serializer]
    # Receives consecutive operations of this type and one event; returns an outcome for each.
    apply: BatchHandler
    roles: frozenset[Role] = TEAM_ROLES


def apply_each(handler: Callable[[Operation], Applied]) -> BatchHandler:
    """Make a batch handler from a handler of one operation, which owns its transaction."""

    def apply_batch(operations: list[Operation]) -> list[Outcome]:
        outcomes: list[Outcome] = []
        for operation in operations:
            try:
                outcomes.append(handler(operation))
            except ServiceError as error:
                outcomes.append(error)
        return outcomes

    return apply_batch


def mark_applied(operation: Operation) -> bool:
    """Record the operation's id in the current transaction. Return False for a replay."""
    _, is_created = operation.membership.event.applied_operations.get_or_create(
        operation_id=operation.id
    )
    return is_created
