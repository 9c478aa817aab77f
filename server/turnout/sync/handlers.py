"""Maps each operation type to its payload and to the service that applies it."""

from turnout.attendees.models import AttendeeSource
from turnout.attendees.services import register_attendee, update_attendee
from turnout.checkins.models import CheckIn
from turnout.checkins.services import Scan, record_check_ins, undo_check_ins
from turnout.checkins.walk_ins import record_walk_in
from turnout.events.locking import lock_event
from turnout.sponsors.operations import LEAD_OPERATION_TYPES
from turnout.sync import payloads
from turnout.sync.operations import (
    Applied,
    Operation,
    OperationType,
    Outcome,
    apply_each,
    mark_applied,
)


def apply_check_ins(operations: list[Operation]) -> list[Outcome]:
    outcomes = record_check_ins(
        membership=operations[0].membership,
        device_id=operations[0].device_id,
        scans=[Scan(id=operation.id, **operation.payload) for operation in operations],
    )
    return [_convert_check_in(item) if isinstance(item, CheckIn) else item for item in outcomes]


def apply_walk_in(operation: Operation) -> Applied:
    scan_fields = dict(operation.payload)
    attendee_fields = scan_fields.pop("attendee")
    check_in = record_walk_in(
        membership=operation.membership,
        device_id=operation.device_id,
        scan=Scan(id=operation.id, pass_code=attendee_fields["pass_code"], **scan_fields),
        attendee_fields=attendee_fields,
    )
    return _convert_check_in(check_in)


def apply_undo(operation: Operation) -> Applied:
    attendee = undo_check_ins(membership=operation.membership, **operation.payload)
    return Applied(attendee_id=attendee.id if attendee else None)


def apply_attendee_creation(operation: Operation) -> Applied:
    attendee = register_attendee(
        event=operation.membership.event,
        source=AttendeeSource.MANUAL,
        registered_at=operation.payload["registered_at"],
        is_queued=True,
        **operation.payload["attendee"],
    )
    return Applied(attendee_id=attendee.id)


def apply_attendee_update(operation: Operation) -> Applied:
    event = operation.membership.event
    attendee_id = operation.payload["attendee_id"]
    with lock_event(event.id):
        if mark_applied(operation):
            changes = operation.payload["changes"]
            update_attendee(event=event, attendee_id=attendee_id, is_queued=True, **changes)
    return Applied(attendee_id=attendee_id)


def _convert_check_in(check_in: CheckIn) -> Applied:
    return Applied(attendee_id=check_in.attendee_id, result=check_in.result, reason=check_in.reason)


OPERATION_TYPES = {
    "check_in": OperationType(
        payload_serializer=payloads.CheckInPayloadSerializer, apply=apply_check_ins
    ),
    "walk_in": OperationType(
        payload_serializer=payloads.WalkInPayloadSerializer, apply=apply_each(apply_walk_in)
    ),
    "undo_check_in": OperationType(
        payload_serializer=payloads.UndoPayloadSerializer, apply=apply_each(apply_undo)
    ),
    "create_attendee": OperationType(
        payload_serializer=payloads.CreateAttendeePayloadSerializer,
        apply=apply_each(apply_attendee_creation),
    ),
    "update_attendee": OperationType(
        payload_serializer=payloads.UpdateAttendeePayloadSerializer,
        apply=apply_each(apply_attendee_update),
    ),
    **LEAD_OPERATION_TYPES,
}
