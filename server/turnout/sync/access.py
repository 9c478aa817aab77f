from turnout.core.errors import ForbiddenError, NotFoundError
from turnout.events.models import Membership
from turnout.sync.handlers import OPERATION_TYPES
from turnout.sync.operations import Operation


def authorize_operation(operation: Operation) -> None:
    membership = operation.membership
    is_active = membership.removed_at is None
    if is_active and membership.role in OPERATION_TYPES[operation.type].roles:
        return
    if _is_earlier_scan(operation, membership):
        return
    if is_active:
        raise ForbiddenError("forbidden", f"Role {membership.role} may not send {operation.type}.")
    raise NotFoundError("event_not_found", f"Event {membership.event_id} was not found.")


def _is_earlier_scan(operation: Operation, membership: Membership) -> bool:
    """Return whether a former team member's phone decided this scan before their access ended."""
    return (
        operation.type in ("check_in", "walk_in")
        and operation.payload["admitted"] is not None
        and membership.team_access_ended_at is not None
        and operation.payload["scanned_at"] <= membership.team_access_ended_at
    )
