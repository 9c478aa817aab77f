from collections import Counter
from datetime import datetime
from functools import cached_property
from math import inf
from uuid import UUID

from django.db.models import Func, IntegerField, OuterRef, Subquery

from turnout.attendees.models import Attendee, AttendeeStatus, PaymentStatus
from turnout.core.errors import ConflictError
from turnout.events.models import AttendanceMode, Event, EventFormat, TicketType

# A subquery for each ticket type reads only the partial index of seat holders.
SEAT_COUNT = Subquery(
    Attendee.objects.filter_seat_holders()
    .filter(ticket_type=OuterRef("pk"))
    .values(count=Func(template="COUNT(*)", output_field=IntegerField()))
)


class SeatLedger:
    """The seats taken at an event, counted when a limit applies. Exact only under `lock_event`."""

    def __init__(self, event: Event) -> None:
        self.event = event
        self._unsaved_seats: Counter[tuple[UUID, str]] = Counter()

    @property
    def _taken_seats(self) -> Counter[tuple[UUID, str]]:
        return self._stored_seats + self._unsaved_seats

    @cached_property
    def _stored_seats(self) -> Counter[tuple[UUID, str]]:
        """The counts by ticket type id and attendance mode, read in one query."""
        rows = self.event.ticket_types.values_list("id", "attendance_mode", SEAT_COUNT)
        return Counter({(ticket_type_id, mode): count for ticket_type_id, mode, count in rows})

    def count_seats_left(self, ticket_type: TicketType) -> int | None:
        """Return the seats left under both the quota and the capacity, or None if unlimited."""
        remainder = min(self._get_quota_left(ticket_type), self._get_capacity_left(ticket_type))
        return None if remainder == inf else max(int(remainder), 0)

    def is_overbooked(self, ticket_type: TicketType) -> bool:
        return self._get_quota_left(ticket_type) < 0 or self._get_capacity_left(ticket_type) < 0

    def has_seat(self, ticket_type: TicketType) -> bool:
        return self.count_seats_left(ticket_type) != 0

    def require_seat(self, ticket_type: TicketType) -> None:
        if not self.has_seat(ticket_type):
            raise _build_capacity_error(ticket_type)

    def require_seat_change(self, current_type: TicketType, new_type: TicketType) -> None:
        """A seat holder who stays within the capacity is refused only for the new type's quota."""
        if not self._uses_capacity(current_type.attendance_mode):
            self.require_seat(new_type)
        elif self._get_quota_left(new_type) <= 0:
            raise _build_capacity_error(new_type)

    def add_seat(self, ticket_type: TicketType) -> None:
        """Count a seat that is taken but not yet saved."""
        self._unsaved_seats[ticket_type.id, ticket_type.attendance_mode] += 1

    def remove_seat(self, ticket_type: TicketType) -> None:
        """Stop counting a seat that is released but not yet saved."""
        self._unsaved_seats[ticket_type.id, ticket_type.attendance_mode] -= 1

    def _get_quota_left(self, ticket_type: TicketType) -> float:
        if ticket_type.quota is None:
            return inf
        return ticket_type.quota - self._taken_seats[ticket_type.id, ticket_type.attendance_mode]

    def _get_capacity_left(self, ticket_type: TicketType) -> float:
        if self.event.capacity is None or not self._uses_capacity(ticket_type.attendance_mode):
            return inf
        return self.event.capacity - sum(
            count for (_, mode), count in self._taken_seats.items() if self._uses_capacity(mode)
        )

    def _uses_capacity(self, mode: str) -> bool:
        return not (self.event.format == EventFormat.HYBRID and mode == AttendanceMode.VIRTUAL)


def _build_capacity_error(ticket_type: TicketType) -> ConflictError:
    return ConflictError("capacity_full", f"No seat is left for ticket type {ticket_type.id}.")


def assign_seat(attendee: Attendee, *, taken_at: datetime) -> None:
    """Make the attendee a seat holder, in memory and without a capacity check."""
    is_paid = attendee.payment_status == PaymentStatus.PAID
    attendee.status = AttendeeStatus.PAID if is_paid else AttendeeStatus.REGISTERED
    attendee.seat_taken_at = taken_at


def release_seat(attendee: Attendee, *, status: AttendeeStatus) -> None:
    """Set `status` (invited or cancelled) in memory and clear the seat's fields."""
    attendee.status = status
    attendee.seat_taken_at = None
    attendee.hold_expires_at = None
