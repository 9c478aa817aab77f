"""The sync operations of sponsor reps. Their results carry no attendee."""

from collections.abc import Callable

from turnout.events.locking import lock_event
from turnout.events.models import Role
from turnout.sponsors.leads import capture_lead, update_lead
from turnout.sponsors.models import Lead
from turnout.sponsors.serializers import LeadCaptureSerializer, LeadUpdateSerializer
from turnout.sync.operations import (
    Applied,
    BatchHandler,
    Operation,
    OperationType,
    apply_each,
    mark_applied,
)

REP_ROLES = frozenset({Role.SPONSOR_REP})


def _apply_once(service: Callable[..., Lead]) -> BatchHandler:
    def apply_operation(operation: Operation) -> Applied:
        with lock_event(operation.membership.event_id):
            if mark_applied(operation):
                service(membership=operation.membership, **operation.payload)
        return Applied()

    return apply_each(apply_operation)


LEAD_OPERATION_TYPES = {
    "capture_lead": OperationType(
        payload_serializer=LeadCaptureSerializer, apply=_apply_once(capture_lead), roles=REP_ROLES
    ),
    "update_lead": OperationType(
        payload_serializer=LeadUpdateSerializer, apply=_apply_once(update_lead), roles=REP_ROLES
    ),
}
