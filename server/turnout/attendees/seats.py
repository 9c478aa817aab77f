from collections import Counter
from datetime import datetime
from functools import cached_property
from uuid import UUID

from django.db.models import Count

from turnout.attendees.models import Attendee, AttendeeStatus, PaymentStatus
from turnout.core.errors import ConflictError
from turnout.events.models import Event, EventFormat, TicketType


class SeatLedger:
    """The seats taken at an event, counted on first use. Exact only under `lock_event`."""

    def __init__(self, event: Event) -> None:
        self.event = event

    @cached_property
    def _taken_seats(self) -> Counter[UUID]:
        seat_holders = self.event.attendees.filter_seat_holders()
        return Counter(dict(seat_holders.values_list("ticket_type_id").annotate(count=Count("*"))))

    @cached_property
    def _ticket_types(self) -> list[TicketType]:
        return list(self.event.ticket_types.all())

    def count_seats_left(self, ticket_type: TicketType) -> int | None:
        """Return the seats left under both the quota and the capacity, or None if unlimited."""
        remainders = []
        if ticket_type.quota is not None:
            remainders.append(ticket_type.quota - self._taken_seats[ticket_type.id])
        if self.event.capacity is not None and self._uses_capacity(ticket_type):
            counted_types = filter(self._uses_capacity, self._ticket_types)
            taken_count = sum(self._taken_seats[counted.id] for counted in counted_types)
            remainders.append(self.event.capacity - taken_count)
        return max(min(remainders), 0) if remainders else None

    def has_seat(self, ticket_type: TicketType) -> bool:
        return self.count_seats_left(ticket_type) != 0

    def require_seat(self, ticket_type: TicketType) -> None:
        if not self.has_seat(ticket_type):
            raise ConflictError(
                "capacity_full", f"No seat is left for ticket type {ticket_type.id}."
            )

    def add_seat(self, ticket_type: TicketType) -> None:
        """Count a seat that is taken but not yet saved."""
        self._taken_seats[ticket_type.id] += 1

    def remove_seat(self, ticket_type: TicketType) -> None:
        """Stop counting a seat that is released but not yet saved."""
        self._taken_seats[ticket_type.id] -= 1

    def _uses_capacity(self, ticket_type: TicketType) -> bool:
        return not (self.event.format == EventFormat.HYBRID and ticket_type.is_virtual)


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
