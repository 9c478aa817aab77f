from typing import Any

from turnout.attendees.models import Attendee, AttendeeSource
from turnout.attendees.services import delete_attendee, register_attendee
from turnout.checkins.decisions import derive_results, get_window_refusal
from turnout.checkins.models import CheckIn, ScanReason
from turnout.checkins.services import Scan, build_check_in, is_replay, record_check_ins
from turnout.core.errors import ConflictError, ServiceError
from turnout.events.locking import lock_event
from turnout.events.models import Membership


def record_walk_in(
    *, membership: Membership, device_id: str, scan: Scan, attendee_fields: dict[str, Any]
) -> CheckIn:
    """Register a guest and record the scan of their new pass, as one idempotent operation.

    With `scan.admitted` None, the server refuses the guest when no seat is left. With a boolean,
    it follows the phone: it registers a guest who was admitted or saved as unpaid, and no other.
    """
    event = membership.event
    with lock_event(event.id):
        stored = CheckIn.objects.filter(id=scan.id).first()
        if stored and is_replay(stored_check_in=stored, membership=membership, scan=scan):
            return stored

        if scan.admitted is False and scan.reason != ScanReason.UNPAID:
            if stored and stored.attendee and _is_unused_registration(stored.attendee, scan):
                # The server had registered the guest, but staff never saw that answer.
                delete_attendee(event=event, attendee_id=stored.attendee.id)
            return _record_scan(membership, device_id, scan)

        refusal = _register_guest(membership, scan, attendee_fields)
        if refusal is None:
            return _record_scan(membership, device_id, scan)
        check_in = build_check_in(membership=membership, device_id=device_id, scan=scan)
        check_in.is_provisional = True
        check_in.reason = refusal
        derive_results([check_in])
        check_in.save()
        return check_in


def _is_unused_registration(attendee: Attendee, scan: Scan) -> bool:
    """Return whether the attendee is a walk-in whom nothing but `scan` has admitted or charged."""
    return (
        attendee.source == AttendeeSource.WALK_IN
        and attendee.deleted_at is None
        and attendee.amount_paid_cents == 0
        and not attendee.check_ins.filter(admitted=True).exclude(id=scan.id).exists()
    )


def _register_guest(
    membership: Membership, scan: Scan, attendee_fields: dict[str, Any]
) -> ScanReason | None:
    """Register the guest, or return the reason for which a live walk-in is refused."""
    event = membership.event
    is_queued = scan.admitted is not None
    if not is_queued and (reason := get_window_refusal(event=event, scanned_at=scan.scanned_at)):
        return reason
    try:
        register_attendee(
            event=event,
            source=AttendeeSource.WALK_IN,
            registered_at=scan.scanned_at,
            is_queued=is_queued,
            **attendee_fields,
        )
    except ConflictError as error:
        if error.code != ScanReason.CAPACITY_FULL:
            raise
        return ScanReason.CAPACITY_FULL
    return None


def _record_scan(membership: Membership, device_id: str, scan: Scan) -> CheckIn:
    [outcome] = record_check_ins(membership=membership, device_id=device_id, scans=[scan])
    if isinstance(outcome, ServiceError):
        raise outcome
    return outcome
