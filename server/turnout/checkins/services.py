from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Exists
from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.checkins.batch import CheckInBatch
from turnout.checkins.decisions import decide_scan, get_pass_refusal
from turnout.checkins.models import CheckIn, EarlyUndo, ReviewReason
from turnout.core.compiled_queries import Argument, CompiledModelQuery, IsInList
from turnout.core.errors import ConflictError, NotFoundError, ServiceError
from turnout.events.locking import lock_event
from turnout.events.models import Event, Membership

# Early undos are rare, so the attendee query tells whether reading them is needed.
SCANNED_ATTENDEES = Attendee.objects.filter(event_id=Argument("event_id")).annotate(
    has_early_undos=Exists(
        EarlyUndo.objects.filter(IsInList("check_in_id", "scan_ids"), event_id=Argument("event_id"))
    )
)
CURRENT_CODE_QUERY = CompiledModelQuery(
    SCANNED_ATTENDEES.filter(IsInList("pass_code", "pass_codes")), related="ticket_type"
)
REPLACED_CODE_QUERY = CompiledModelQuery(
    # The exclusion lets PostgreSQL read only the partial index of reissued passes.
    SCANNED_ATTENDEES.exclude(replaced_pass_codes=[]).filter(
        replaced_pass_codes__overlap=Argument("pass_codes")
    ),
    related="ticket_type",
)
STORED_CHECK_INS_QUERY = CompiledModelQuery(
    CheckIn.objects.filter(IsInList("id", "scan_ids") | IsInList("attendee_id", "attendee_ids"))
)


@dataclass(frozen=True, kw_only=True)
class Scan:
    id: UUID
    pass_code: str
    scanned_at: datetime
    # None asks the server to decide. A boolean reports the card that the phone has shown.
    admitted: bool | None
    # The reason on that card, when `admitted` is False.
    reason: str | None = None


def record_check_ins(
    *, membership: Membership, device_id: str, scans: list[Scan]
) -> list[CheckIn | ServiceError]:
    """Record the scans in order, and return each one's check-in or the error that refused it."""
    event = membership.event
    scan_ids = [scan.id for scan in scans]
    with lock_event(event.id):
        attendees = find_attendees_by_pass_code(event, {scan.pass_code for scan in scans}, scan_ids)
        undos_by_id = {}
        if any(vars(item)["has_early_undos"] for item in attendees.values()):
            early_undos = event.early_undos.filter(check_in_id__in=scan_ids)
            undos_by_id = {undo.check_in_id: undo for undo in early_undos}
        stored_check_ins = STORED_CHECK_INS_QUERY.fetch_instances(
            scan_ids=scan_ids, attendee_ids=[item.id for item in attendees.values()]
        )
        batch = CheckInBatch(event=event, stored_check_ins=stored_check_ins)
        outcomes: list[CheckIn | ServiceError] = []
        for scan in scans:
            try:
                check_in = batch.check_ins_by_id.get(scan.id) or build_check_in(
                    membership=membership, device_id=device_id, scan=scan
                )
                if early_undo := undos_by_id.get(scan.id):
                    check_in.undone_at = early_undo.undone_at
                    check_in.undone_by_id = early_undo.undone_by_id
                _apply_scan(batch, membership, scan, check_in, attendees.get(scan.pass_code))
                outcomes.append(check_in)
            except ServiceError as error:
                outcomes.append(error)
        batch.save()
    return outcomes


def undo_check_ins(*, membership: Membership, check_in_ids: list[UUID]) -> Attendee | None:
    """Undo the check-ins, also those that arrive later. Return the first one's attendee."""
    event = membership.event
    now = timezone.now()
    with lock_event(event.id):
        attendees = event.attendees.filter(check_ins__id__in=check_in_ids)
        attendees_by_id = {item.id: item for item in attendees.select_related("ticket_type")}
        batch = CheckInBatch(
            event=event, stored_check_ins=event.check_ins.filter(attendee_id__in=attendees_by_id)
        )
        early_undos = []
        for check_in_id in check_in_ids:
            check_in = batch.check_ins_by_id.get(check_in_id)
            if check_in is None or check_in.attendee_id is None:
                early_undos.append(
                    EarlyUndo(
                        event=event,
                        check_in_id=check_in_id,
                        undone_by_id=membership.user_id,
                        undone_at=now,
                    )
                )
            elif check_in.undone_at is None:
                check_in.undone_at = now
                check_in.undone_by_id = membership.user_id
                batch.put_check_in(check_in, attendees_by_id[check_in.attendee_id])
        EarlyUndo.objects.bulk_create(early_undos, ignore_conflicts=True)
        batch.save()
    return next(iter(attendees_by_id.values()), None)


def find_attendees_by_pass_code(
    event: Event, pass_codes: set[str], scan_ids: Sequence[UUID] = ()
) -> dict[str, Attendee]:
    """Map each of `pass_codes` that is current or was replaced by a reissue to its attendee."""
    scope = {"event_id": event.id, "scan_ids": list(scan_ids)}
    current_matches = CURRENT_CODE_QUERY.fetch_instances(pass_codes=list(pass_codes), **scope)
    matches = {item.id: item for item in current_matches}
    if unmatched_codes := pass_codes - {item.pass_code for item in current_matches}:
        for item in REPLACED_CODE_QUERY.fetch_instances(pass_codes=list(unmatched_codes), **scope):
            matches.setdefault(item.id, item)
    return {
        pass_code: item
        for item in matches.values()
        for pass_code in (item.pass_code, *item.replaced_pass_codes)
    }


def build_check_in(*, membership: Membership, device_id: str, scan: Scan) -> CheckIn:
    """Return an unsaved, undecided check-in. A `scanned_at` in the future is clamped to now."""
    return CheckIn(
        id=scan.id,
        event=membership.event,
        scanned_by_id=membership.user_id,
        device_id=device_id,
        scanned_at=min(scan.scanned_at, timezone.now()),
        pass_rule=membership.event.pass_rule,
    )


def is_replay(*, stored_check_in: CheckIn, membership: Membership, scan: Scan) -> bool:
    """Return whether `scan` repeats the stored check-in and is not the phone's own decision."""
    if (stored_check_in.event_id, stored_check_in.scanned_by_id) != (
        membership.event_id,
        membership.user_id,
    ):
        raise ConflictError("id_conflict", f"Operation id {scan.id} belongs to another check-in.")
    return scan.admitted is None or not stored_check_in.is_provisional


def _apply_scan(
    batch: CheckInBatch,
    membership: Membership,
    scan: Scan,
    check_in: CheckIn,
    attendee: Attendee | None,
) -> None:
    if scan.id in batch.check_ins_by_id:
        if is_replay(stored_check_in=check_in, membership=membership, scan=scan):
            return
        if check_in.attendee_id not in (None, attendee and attendee.id):
            raise ConflictError("id_conflict", f"Check-in {scan.id} has another pass code.")
    if scan.admitted and attendee is None:
        # The operation that creates the attendee may still be waiting on the phone.
        raise NotFoundError("unknown_pass", "No attendee has the pass code of this admission.")

    check_in.is_provisional = scan.admitted is None
    if scan.admitted and attendee:
        check_in.admitted = True
        check_in.reason = None
        check_in.review_reason = _get_review_reason(membership, scan, attendee)
    else:
        refusal = decide_scan(
            event=batch.event,
            scanned_at=check_in.scanned_at,
            pass_code=scan.pass_code,
            attendee=attendee,
            check_ins=[item for item in batch.get_check_ins(attendee) if item.id != scan.id],
            ledger=batch.ledger,
        )
        check_in.admitted = check_in.is_provisional and refusal is None
        check_in.reason = refusal if check_in.is_provisional else scan.reason or refusal
    batch.put_check_in(check_in, attendee)


def _get_review_reason(membership: Membership, scan: Scan, attendee: Attendee) -> str | None:
    if not membership.has_team_access:
        return ReviewReason.REMOVED_MEMBER
    return get_pass_refusal(attendee=attendee, pass_code=scan.pass_code)
