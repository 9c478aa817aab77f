from uuid import UUID

from turnout.accounts.models import User
from turnout.core.compiled_queries import Argument, CompiledModelQuery
from turnout.core.errors import InvalidFieldError, NotFoundError
from turnout.events.models import Event, Membership, TicketType

MEMBERSHIP_QUERY = CompiledModelQuery(
    Membership.objects.filter(user_id=Argument("user_id"), event_id=Argument("event_id")),
    related="event",
)


def find_membership(*, user: User, event_id: UUID) -> Membership | None:
    """Return the user's membership with its event, also if the user has been removed."""
    return next(iter(MEMBERSHIP_QUERY.fetch_instances(user_id=user.id, event_id=event_id)), None)


def get_membership(*, user: User, event_id: UUID) -> Membership:
    """Return the user's active membership. A non-member cannot tell whether the event exists."""
    membership = find_membership(user=user, event_id=event_id)
    if membership is None or membership.removed_at:
        raise NotFoundError("event_not_found", f"Event {event_id} was not found.")
    return membership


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
