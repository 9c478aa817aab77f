"""Who came. The population is the seat holders, as on the Event Hub."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Coalesce

from turnout.attendees.counts import annotate_attendance
from turnout.attendees.models import Attendee, AttendeeSource
from turnout.events.models import Event, TicketType
from turnout.reports.buckets import MINUTE, TimeBin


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
class ArrivalGroup:
    """The holders of one ticket type who arrived in the same minute."""

    ticket_type_id: UUID
    # Of the first admission, or else of first joining online. None for those who have not come.
    minute: datetime | None
    counts: AttendanceCounts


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
    return annotate_attendance(event.attendees.filter_seat_holders(), event_ids=[event.id])


def read_arrival_groups(event: Event) -> list[ArrivalGroup]:
    """Count the seat holders once for both the attendance and the arrivals."""
    rows = (
        annotate_seat_holders(event)
        .values_list("ticket_type_id", TimeBin(Coalesce("admitted_at", "joined_at"), MINUTE))
        .annotate(
            registered_count=Count("*"),
            at_venue_count=Count("admitted_at"),
            online_count=Count("joined_at", filter=Q(admitted_at=None)),
            walk_in_count=Count("id", filter=Q(source=AttendeeSource.WALK_IN)),
        )
    )
    return [
        ArrivalGroup(ticket_type_id, minute, AttendanceCounts(*counts))
        for ticket_type_id, minute, *counts in rows
    ]


def measure_attendance(
    *, event: Event, ticket_types: Sequence[TicketType], groups: Sequence[ArrivalGroup]
) -> Attendance:
    by_ticket_type = [
        TicketTypeAttendance(
            ticket_type_id=item.id,
            name=item.name,
            mode=item.attendance_mode,
            counts=_sum_counts([group for group in groups if group.ticket_type_id == item.id]),
        )
        for item in ticket_types
    ]
    by_mode = [
        ModeAttendance(mode, _sum_counts([item for item in by_ticket_type if item.mode == mode]))
        for mode in event.attendance_modes
    ]
    return Attendance(_sum_counts(by_ticket_type), by_mode, by_ticket_type)


def _sum_counts(rows: Sequence[ArrivalGroup | TicketTypeAttendance]) -> AttendanceCounts:
    return AttendanceCounts(
        registered_count=sum(row.counts.registered_count for row in rows),
        at_venue_count=sum(row.counts.at_venue_count for row in rows),
        online_count=sum(row.counts.online_count for row in rows),
        walk_in_count=sum(row.counts.walk_in_count for row in rows),
    )
