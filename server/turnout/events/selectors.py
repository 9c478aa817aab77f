from uuid import UUID

from turnout.accounts.models import User
from turnout.core.errors import InvalidFieldError, NotFoundError
from turnout.events.models import Event, Membership, TicketType


def get_membership(*, user: User, event_id: UUID) -> Membership:
    """Return the user's active membership. A non-member cannot tell whether the event exists."""
    memberships = Membership.objects.filter_active().select_related("event")
    try:
        return memberships.get(user=user, event_id=event_id)
    except Membership.DoesNotExist:
        raise NotFoundError("event_not_found", f"Event {event_id} was not found.") from None


def list_memberships(*, user: User) -> list[Membership]:
    return list(
        user.memberships.filter_active()
        .select_related("event")
        .prefetch_related("event__ticket_types")
        .order_by("event__starts_at")
    )


def get_ticket_type(*, event: Event, ticket_type_id: UUID | None) -> TicketType:
    """Return the event's ticket type with `ticket_type_id`, or its first one for None."""
    for ticket_type in event.ticket_types.all():
        if ticket_type_id in (None, ticket_type.id):
            return ticket_type
    raise InvalidFieldError(
        field="ticketTypeId",
        code="unknown_ticket_type",
        message=f"Ticket type {ticket_type_id} does not belong to event {event.id}.",
    )
