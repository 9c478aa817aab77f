"""Who may open the survey, the content and the certificate, and from when."""

from enum import StrEnum

from django.utils import timezone

from turnout.attendees.counts import HAS_ATTENDED
from turnout.attendees.models import Attendee
from turnout.content.selectors import get_certificate


class Denial(StrEnum):
    """The reason that `content/denied.html` explains."""

    NO_TICKET = "no_ticket"
    NOT_STARTED = "not_started"
    NOT_ENDED = "not_ended"
    NOT_OFFERED = "not_offered"
    NOT_ATTENDED = "not_attended"


def has_attended(attendee: Attendee) -> bool:
    return Attendee.objects.filter(HAS_ATTENDED, id=attendee.id).exists()


def find_follow_up_denial(attendee: Attendee) -> Denial | None:
    """Return why the attendee may not open the survey or the content, or None if they may."""
    if not _has_valid_ticket(attendee):
        return Denial.NO_TICKET
    if timezone.now() < attendee.event.starts_at:
        return Denial.NOT_STARTED
    return None


def find_certificate_denial(attendee: Attendee) -> Denial | None:
    if not _has_valid_ticket(attendee):
        return Denial.NO_TICKET
    if timezone.now() < attendee.event.ends_at:
        return Denial.NOT_ENDED
    if not get_certificate(attendee.event).is_enabled:
        return Denial.NOT_OFFERED
    if not has_attended(attendee):
        return Denial.NOT_ATTENDED
    return None


def _has_valid_ticket(attendee: Attendee) -> bool:
    return attendee.holds_seat and not attendee.is_cancelled and not attendee.is_unpaid
