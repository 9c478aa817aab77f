"""Passes and invitations. The queue functions are cheap enough to run under the event's lock."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.db import transaction

from turnout.attendees.models import Attendee
from turnout.attendees.selectors import get_attendee
from turnout.core.errors import ConflictError
from turnout.core.rate_limits import consume_rate_limit
from turnout.events.models import Event
from turnout.messaging.audience import resolve_audience
from turnout.messaging.automations import is_automation_enabled
from turnout.messaging.models import Automation, Channel, Template
from turnout.messaging.queueing import (
    choose_channel,
    queue_automatic_message,
    queue_transactional_delivery,
)
from turnout.messaging.wording import SEAT_HOLDERS_FILTER

MAX_RESENDS_PER_HOUR = 5


def queue_pass_deliveries(*, event: Event, attendees: Iterable[Attendee]) -> None:
    """Queue each attendee's personal link: by email, or by SMS if they have only a phone number."""
    attendees = list(attendees)
    if len(attendees) > 1:
        attendee_ids = [attendee.id for attendee in attendees]
        queue_automatic_message(event=event, template=Template.PASS, attendee_ids=attendee_ids)
    elif attendees:
        if event.published_at is None:
            # However often a draft's attendee is edited, they get one pass.
            attendees[0].deliveries.filter(message__template=Template.PASS).delete()
        queue_transactional_delivery(attendee=attendees[0], template=Template.PASS)


def queue_invitations(*, event: Event, attendees: Iterable[Attendee]) -> None:
    """Queue invitations, unless the organizer has switched that automation off."""
    attendee_ids = [attendee.id for attendee in attendees]
    if attendee_ids and is_automation_enabled(event=event, automation=Automation.INVITATION):
        queue_automatic_message(
            event=event,
            template=Template.INVITATION,
            automation=Automation.INVITATION,
            attendee_ids=attendee_ids,
        )


@transaction.atomic
def resend_pass(*, event: Event, attendee_id: UUID) -> Channel:
    """Queue the attendee's pass or invitation again, and return its channel."""
    attendee = get_attendee(event=event, attendee_id=attendee_id)
    _require_published_event(event)
    if attendee.is_cancelled:
        raise ConflictError("pass_cancelled", f"Attendee {attendee.id} is cancelled.")
    if (channel := choose_channel(attendee)) is None:
        code = "sms_unavailable" if attendee.phone else "attendee_unreachable"
        raise ConflictError(code, f"No channel reaches attendee {attendee.id}.")
    consume_rate_limit(
        key=f"resend_pass:{attendee.id}", limit=MAX_RESENDS_PER_HOUR, window=timedelta(hours=1)
    )
    queue_transactional_delivery(attendee=attendee, template=Template.PASS)
    return channel


@transaction.atomic
def resend_links(*, event: Event) -> int:
    """Queue the pass of each seat holder who has not attended. Return the number of recipients."""
    _require_published_event(event)
    consume_rate_limit(
        key=f"resend_links:{event.id}", limit=MAX_RESENDS_PER_HOUR, window=timedelta(hours=1)
    )
    message = queue_automatic_message(
        event=event,
        template=Template.PASS,
        audience_filter={**SEAT_HOLDERS_FILTER, "has_attended": False},
    )
    return resolve_audience(message).filter(skip_reason=None).count()


def _require_published_event(event: Event) -> None:
    if event.archived_at:
        raise ConflictError("event_archived", f"Event {event.id} is archived.")
    if event.published_at is None:
        raise ConflictError("event_not_published", f"Event {event.id} is a draft.")
