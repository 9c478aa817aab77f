"""Registration on the public page. No result or error reveals whether an email is known."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from turnout.attendees.models import AttendeeSource
from turnout.attendees.seats import SeatLedger
from turnout.attendees.selectors import find_attendee_by_email
from turnout.attendees.services import register_attendee
from turnout.core.rate_limits import consume_rate_limit
from turnout.events.locking import lock_event
from turnout.events.models import Event, EventStatus, TicketType
from turnout.events.selectors import get_ticket_type
from turnout.messaging.passes import queue_pass_deliveries
from turnout.portal.services import hold_unpaid_seat

REQUESTS_PER_IP_ADDRESS = 30
IP_ADDRESS_WINDOW = timedelta(minutes=10)
REQUESTS_PER_EMAIL = 5
EMAIL_WINDOW = timedelta(hours=1)
# A larger number is not shown, so that the page does not publish the size of the audience.
MAX_SHOWN_SEAT_COUNT = 20


@dataclass(frozen=True)
class TicketOffer:
    ticket_type: TicketType
    # None if unlimited.
    seats_left: int | None

    @property
    def is_sold_out(self) -> bool:
        return self.seats_left == 0

    @property
    def has_few_seats(self) -> bool:
        return self.seats_left is not None and 0 < self.seats_left <= MAX_SHOWN_SEAT_COUNT


def list_ticket_offers(event: Event) -> list[TicketOffer]:
    """Return the public ticket types, or none once the event has ended or is archived."""
    if event.status == EventStatus.ARCHIVED or timezone.now() >= event.ends_at:
        return []
    ledger = SeatLedger(event)
    return [
        TicketOffer(ticket_type, ledger.count_seats_left(ticket_type))
        for ticket_type in event.ticket_types.filter(is_public=True)
    ]


def register_from_public_page(
    *, event: Event, ip_address: str, ticket_type_id: UUID, email: str, **fields: Any
) -> None:
    """Register a new email. For a known one, only send that attendee's link again."""
    _consume_rate_limits(event=event, ip_address=ip_address, email=email)
    with lock_event(event.id):
        # Checked first, so that a known and a new email get the same refusal.
        SeatLedger(event).require_seat(get_ticket_type(event=event, ticket_type_id=ticket_type_id))
        if known_attendee := find_attendee_by_email(event=event, email=email):
            queue_pass_deliveries(event=event, attendees=[known_attendee])
            return
        attendee = register_attendee(
            event=event,
            source=AttendeeSource.WEB,
            ticket_type_id=ticket_type_id,
            email=email,
            **fields,
        )
        hold_unpaid_seat(attendee)


def resend_personal_link(*, event: Event, ip_address: str, email: str) -> None:
    _consume_rate_limits(event=event, ip_address=ip_address, email=email)
    if attendee := find_attendee_by_email(event=event, email=email):
        queue_pass_deliveries(event=event, attendees=[attendee])


def _consume_rate_limits(*, event: Event, ip_address: str, email: str) -> None:
    consume_rate_limit(
        key=f"registration:{event.id}:ip:{ip_address}",
        limit=REQUESTS_PER_IP_ADDRESS,
        window=IP_ADDRESS_WINDOW,
    )
    consume_rate_limit(
        key=f"registration:{event.id}:email:{email}", limit=REQUESTS_PER_EMAIL, window=EMAIL_WINDOW
    )
