"""Money received. It includes the payments of attendees who were later cancelled or deleted."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, F, Q, Sum

from turnout.attendees.models import PaymentStatus
from turnout.events.models import Event, TicketType
from turnout.payments.models import Payment


@dataclass(frozen=True)
class TicketTypeRevenue:
    # Both are None for the payments of ticket types that have been deleted.
    ticket_type_id: UUID | None
    name: str | None
    payer_count: int = 0
    net_cents: int = 0
    refunded_cents: int = 0

    @property
    def gross_cents(self) -> int:
        return self.net_cents + self.refunded_cents


@dataclass(frozen=True)
class Revenue:
    currency: str
    by_ticket_type: list[TicketTypeRevenue]
    unpaid_count: int
    outstanding_cents: int

    @property
    def net_cents(self) -> int:
        return sum(row.net_cents for row in self.by_ticket_type)

    @property
    def refunded_cents(self) -> int:
        return sum(row.refunded_cents for row in self.by_ticket_type)

    @property
    def gross_cents(self) -> int:
        return self.net_cents + self.refunded_cents


def measure_revenue(*, event: Event, ticket_types: Sequence[TicketType]) -> Revenue:
    is_kept = Q(status=Payment.Status.SUCCEEDED)
    is_refunded = Q(status=Payment.Status.REFUNDED)
    rows = (
        event.payments.filter(is_kept | is_refunded, amount_cents__gt=0)
        .values_list("ticket_type_id")
        .annotate(
            payer_count=Count("attendee_id", distinct=True, filter=is_kept),
            net=Sum("amount_cents", filter=is_kept, default=0),
            refunded=Sum("amount_cents", filter=is_refunded, default=0),
        )
    )
    sums_by_id = {ticket_type_id: sums for ticket_type_id, *sums in rows}
    by_ticket_type = [
        TicketTypeRevenue(item.id, item.name, *sums_by_id.get(item.id, ()))
        for item in ticket_types
        if item.is_priced or item.id in sums_by_id
    ]
    if None in sums_by_id:
        by_ticket_type.append(TicketTypeRevenue(None, None, *sums_by_id[None]))

    unpaid = event.attendees.filter_seat_holders().filter(payment_status=PaymentStatus.PENDING)
    outstanding = unpaid.aggregate(
        unpaid_count=Count("*"),
        outstanding_cents=Sum(F("amount_due_cents") - F("amount_paid_cents"), default=0),
    )
    return Revenue(ticket_types[0].currency, by_ticket_type, **outstanding)
