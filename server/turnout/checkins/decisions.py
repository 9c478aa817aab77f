"""The scan table and the derivation of results. The app's `decideScan` has the same table."""

from datetime import datetime

from turnout.attendees.models import Attendee
from turnout.attendees.seats import SeatLedger
from turnout.checkins.models import CheckIn, CheckInResult, ScanReason
from turnout.events.models import Event, EventStatus, PassRule


def decide_scan(
    *,
    event: Event,
    scanned_at: datetime,
    pass_code: str,
    attendee: Attendee | None,
    check_ins: list[CheckIn],
    ledger: SeatLedger,
) -> ScanReason | None:
    """Return the reason to refuse the scan, or None to admit. The first matching guard decides."""
    if reason := get_window_refusal(event=event, scanned_at=scanned_at):
        return reason
    if attendee is None:
        return ScanReason.INVALID
    if reason := get_pass_refusal(attendee=attendee, pass_code=pass_code):
        return reason
    is_admitted = any(check_in.is_admission for check_in in check_ins)
    if is_admitted and event.pass_rule == PassRule.SINGLE_USE:
        return ScanReason.ALREADY_CHECKED_IN
    if not attendee.holds_seat and not ledger.has_seat(attendee.ticket_type):
        return ScanReason.CAPACITY_FULL
    return None


def get_window_refusal(*, event: Event, scanned_at: datetime) -> ScanReason | None:
    status = event.get_status_at(scanned_at)
    if status in (EventStatus.DRAFT, EventStatus.PUBLISHED):
        return ScanReason.NOT_OPEN
    return None if status == EventStatus.LIVE else ScanReason.CLOSED


def get_pass_refusal(*, attendee: Attendee, pass_code: str) -> ScanReason | None:
    if pass_code != attendee.pass_code:
        return ScanReason.PASS_REISSUED
    if attendee.is_cancelled:
        return ScanReason.CANCELLED
    if attendee.ticket_type.is_virtual:
        return ScanReason.VIRTUAL_TICKET
    if attendee.is_unpaid:
        return ScanReason.UNPAID
    return None


def derive_results(check_ins: list[CheckIn]) -> None:
    """Set `result` and `is_first_admission` on all check-ins of one pass, in memory.

    The earliest admission by (scanned_at, id) is accepted, whatever the upload order.
    """
    admissions = [check_in for check_in in check_ins if check_in.is_admission]
    first_admission = min(admissions, key=lambda item: (item.scanned_at, item.id), default=None)
    for check_in in check_ins:
        check_in.is_first_admission = check_in is first_admission
        check_in.result = _get_result(check_in)


def _get_result(check_in: CheckIn) -> CheckInResult:
    if check_in.is_admission:
        is_accepted = check_in.is_first_admission or check_in.pass_rule == PassRule.MULTI_USE
        return CheckInResult.ACCEPTED if is_accepted else CheckInResult.DUPLICATE
    if check_in.reason == ScanReason.ALREADY_CHECKED_IN:
        return CheckInResult.DUPLICATE
    return CheckInResult.REJECTED
