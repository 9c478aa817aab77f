from uuid import UUID

from turnout.attendees.models import Attendee
from turnout.core.errors import NotFoundError
from turnout.events.models import Event


def get_attendee(*, event: Event, attendee_id: UUID) -> Attendee:
    attendees = event.attendees.exclude_deleted().select_related("ticket_type")
    try:
        return attendees.get(id=attendee_id)
    except Attendee.DoesNotExist:
        raise NotFoundError(
            "attendee_not_found", f"Attendee {attendee_id} was not found."
        ) from None


def find_attendee_by_email(*, event: Event, email: str | None) -> Attendee | None:
    if not email:
        return None
    return event.attendees.exclude_deleted().filter(email=email).order_by("created_at").first()
