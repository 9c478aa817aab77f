"""Who came. The population is the seat holders, as on the Event Hub."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, F, FilteredRelation, Q, QuerySet

from turnout.attendees.models import Attendee, AttendeeSource
from turnout.events.models import Event, TicketType


@dataclass(frozen=True)
class AttendanceCounts:
    registered_count: int = 0
    at_venue_count: int = 0
    # People who joined online and were not admitted at the venue.
    online_count: int = 0
    walk_in_count: int = 0

    @property
    def attended_count(self) -> int:
        return self.at_venue_count + self.online_count

    @property
    def no_show_count(self) -> int:
        return self.registered_count - self.attended_count

    @property
    def rate(self) -> float | None:
        return self.attended_count / self.registered_count if self.registered_count else None


@dataclass(frozen=True)
class ModeAttendance:
    mode: str
    counts: AttendanceCounts


@dataclass(frozen=True)
class TicketTypeAttendance:
    ticket_type_id: UUID
    name: str
    mode: str
    counts: AttendanceCounts


@dataclass(frozen=True)
class Attendance:
    total: AttendanceCounts
    by_mode: list[ModeAttendance]
    by_ticket_type: list[TicketTypeAttendance]


def annotate_seat_holders(event: Event) -> QuerySet[Attendee]:
    """Return the seat holders with `admitted_at` and `joined_at`, each null if it did not occur."""
    # Joins, and not the subqueries of `attendees.counts`, because the times are needed too.
    is_first_admission = Q(check_ins__is_first_admission=True, check_ins__event=event)
    return (
        event.attendees.filter_seat_holders()
        .annotate(admission=FilteredRelation("check_ins", condition=is_first_admission))
        .annotate(
            admitted_at=F("admission__scanned_at"), joined_at=F("online_attendance__joined_at")
        )
    )


def measure_attendance(*, event: Event, ticket_types: Sequence[TicketType]) -> Attendance:
    rows = (
        annotate_seat_holders(event)
        .values_list("ticket_type_id")
        .annotate(
            registered_count=Count("*"),
            at_venue_count=Count("admitted_at"),
            online_count=Count("joined_at", filter=Q(admitted_at=None)),
            walk_in_count=Count("id", filter=Q(source=AttendeeSource.WALK_IN)),
        )
    )
    counts_by_id = {ticket_type_id: AttendanceCounts(*counts) for ticket_type_id, *counts in rows}
    by_ticket_type = [
        TicketTypeAttendance(
            item.id, item.name, item.attendance_mode, counts_by_id.get(item.id, AttendanceCounts())
        )
        for item in ticket_types
    ]
    by_mode = [
        ModeAttendance(mode, _sum_counts([item for item in by_ticket_type if item.mode == mode]))
        for mode in event.attendance_modes
    ]
    return Attendance(_sum_counts(by_ticket_type), by_mode, by_ticket_type)


def _sum_counts(rows: list[TicketTypeAttendance]) -> AttendanceCounts:
    return AttendanceCounts(
        registered_count=sum(row.counts.registered_count for row in rows),
        at_venue_count=sum(row.counts.at_venue_count for row in rows),
        online_count=sum(row.counts.online_count for row in rows),
        walk_in_count=sum(row.counts.walk_in_count for row in rows),
    )
