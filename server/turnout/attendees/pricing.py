from turnout.attendees.models import Attendee, AttendeeStatus, PaymentStatus
from turnout.events.models import TicketType


def assign_ticket_type(attendee: Attendee, ticket_type: TicketType) -> None:
    """Set the ticket type and copy its price, in memory and without a capacity check."""
    attendee.ticket_type = ticket_type
    attendee.amount_due_cents = ticket_type.price_cents
    if attendee.payment_status != PaymentStatus.REFUNDED:
        update_payment_status(attendee)


def update_payment_status(attendee: Attendee) -> None:
    """Derive `payment_status`, and a seat holder's `status`, from the amounts due and paid."""
    if attendee.amount_paid_cents < attendee.amount_due_cents:
        attendee.payment_status = PaymentStatus.PENDING
    else:
        has_paid = attendee.amount_paid_cents > 0
        attendee.payment_status = PaymentStatus.PAID if has_paid else PaymentStatus.NONE
        attendee.hold_expires_at = None
    if attendee.holds_seat:
        is_paid = attendee.payment_status == PaymentStatus.PAID
        attendee.status = AttendeeStatus.PAID if is_paid else AttendeeStatus.REGISTERED
