from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from turnout.attendees.models import Attendee, AttendeeStatus
from turnout.attendees.seats import SeatLedger, assign_seat, release_seat
from turnout.checkins.decisions import derive_results
from turnout.checkins.models import CheckIn, OnlineAttendance
from turnout.core.bulk import upsert_instances
from turnout.events.locking import advance_revision
from turnout.events.models import Event

MUTABLE_COLUMNS = [
    "attendee_id",
    "admitted",
    "is_provisional",
    "took_seat",
    "result",
    "is_first_admission",
    "reason",
    "review_reason",
    "undone_at",
    "undone_by_id",
]
SEAT_COLUMNS = ["status", "seat_taken_at", "hold_expires_at", "revision", "updated_at"]


class CheckInBatch:
    """Changes to the check-ins of several attendees, saved with a constant number of queries.

    Construct it under `lock_event` with all stored check-ins of the attendees that it will change.
    """

    def __init__(self, *, event: Event, stored_check_ins: Iterable[CheckIn]) -> None:
        self.event = event
        self.ledger = SeatLedger(event)
        self.check_ins_by_id: dict[UUID, CheckIn] = {}
        self._check_ins_by_attendee: dict[UUID, list[CheckIn]] = defaultdict(list)
        self._changed_check_ins: dict[UUID, CheckIn] = {}
        self._changed_attendee_ids: set[UUID] = set()
        self._reseated_attendees: dict[UUID, Attendee] = {}
        for check_in in stored_check_ins:
            self._index_check_in(check_in)

    def get_check_ins(self, attendee: Attendee | None) -> list[CheckIn]:
        return self._check_ins_by_attendee[attendee.id] if attendee else []

    def put_check_in(self, check_in: CheckIn, attendee: Attendee | None) -> None:
        """Add or change a check-in, and update the results and the seat that depend on it."""
        check_in.attendee = attendee
        self._index_check_in(check_in)
        self._changed_check_ins[check_in.id] = check_in
        if attendee is None:
            derive_results([check_in])
            return
        self._changed_attendee_ids.add(attendee.id)
        check_ins = self.get_check_ins(attendee)
        previous_states = [_get_derived_state(item) for item in check_ins]
        derive_results(check_ins)
        self._update_seat(attendee, check_ins)
        for item, previous_state in zip(check_ins, previous_states, strict=True):
            if _get_derived_state(item) != previous_state:
                self._changed_check_ins[item.id] = item

    def save(self) -> None:
        # The unique index is checked row by row, so demotions are written before promotions.
        check_ins = sorted(self._changed_check_ins.values(), key=lambda row: row.is_first_admission)
        upsert_instances(CheckIn, check_ins, update_columns=MUTABLE_COLUMNS)
        if self._changed_attendee_ids:
            self._save_attendees()

    def _save_attendees(self) -> None:
        """Write each changed attendee once: a stamp alone, or the stamp with the new seat."""
        revision = advance_revision(
            self.event.id, attendee_ids=self._changed_attendee_ids - self._reseated_attendees.keys()
        )
        reseated_attendees = list(self._reseated_attendees.values())
        for attendee in reseated_attendees:
            attendee.revision = revision
            attendee.updated_at = timezone.now()
        upsert_instances(Attendee, reseated_attendees, update_columns=SEAT_COLUMNS)

    def _index_check_in(self, check_in: CheckIn) -> None:
        self.check_ins_by_id[check_in.id] = check_in
        if check_in.attendee_id:
            check_ins = self._check_ins_by_attendee[check_in.attendee_id]
            if check_in not in check_ins:
                check_ins.append(check_in)

    def _update_seat(self, attendee: Attendee, check_ins: list[CheckIn]) -> None:
        """Seat an invited attendee on admission, and release that seat if no admission is left."""
        first_admission = next((item for item in check_ins if item.is_first_admission), None)
        if first_admission and not attendee.holds_seat and not attendee.is_cancelled:
            self.ledger.add_seat(attendee.ticket_type)
            assign_seat(attendee, taken_at=first_admission.scanned_at)
            first_admission.took_seat = True
            self._reseated_attendees[attendee.id] = attendee
        elif first_admission is None and _is_seated_only_by_scan(attendee, check_ins):
            self.ledger.remove_seat(attendee.ticket_type)
            release_seat(attendee, status=AttendeeStatus.INVITED)
            for item in check_ins:
                item.took_seat = False
            self._reseated_attendees[attendee.id] = attendee


def _is_seated_only_by_scan(attendee: Attendee, check_ins: list[CheckIn]) -> bool:
    """Return whether a scan took the current seat, and the attendee has not used it online."""
    return (
        attendee.holds_seat
        and any(item.took_seat and item.scanned_at == attendee.seat_taken_at for item in check_ins)
        and not OnlineAttendance.objects.filter(attendee=attendee).exists()
    )


def _get_derived_state(check_in: CheckIn) -> tuple[str, bool, bool]:
    return check_in.result, check_in.is_first_admission, check_in.took_seat
