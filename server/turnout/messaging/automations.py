"""Automatic invitations and default reminders.

A default reminder has no row until it is due. Its time is computed from the event's start, so it
follows a change of date.
"""

from datetime import datetime, timedelta
from typing import NamedTuple

from django.db import transaction
from django.db.models import Exists, F, OuterRef, QuerySet
from django.utils import timezone

from turnout.events.locking import lock_event
from turnout.events.models import AttendanceMode, Event, EventFormat
from turnout.messaging.models import (
    Automation,
    Channel,
    DisabledAutomation,
    Message,
    MessageKind,
    Template,
)
from turnout.messaging.sms import is_sms_available
from turnout.messaging.wording import SEAT_HOLDERS_FILTER, STARTING_SOON_WORDING, WORDING, Wording

MAX_REMINDERS_PER_RUN = 100


class Reminder(NamedTuple):
    channel: Channel
    lead_time: timedelta
    wording: Wording
    is_virtual_only: bool


_DAY_BEFORE = (timedelta(hours=24), WORDING[Template.REMINDER], False)
_STARTING_SOON = (timedelta(minutes=15), STARTING_SOON_WORDING, True)
REMINDERS = {
    Automation.DAY_BEFORE_EMAIL: Reminder(Channel.EMAIL, *_DAY_BEFORE),
    Automation.DAY_BEFORE_SMS: Reminder(Channel.SMS, *_DAY_BEFORE),
    Automation.STARTING_SOON_EMAIL: Reminder(Channel.EMAIL, *_STARTING_SOON),
    Automation.STARTING_SOON_SMS: Reminder(Channel.SMS, *_STARTING_SOON),
}


class AutomationState(NamedTuple):
    automation: Automation
    is_enabled: bool
    due_at: datetime | None


def list_automations(event: Event) -> list[AutomationState]:
    """Return the automations that apply to the event's format and the configured channels."""
    disabled = set(event.disabled_automations.values_list("automation", flat=True))
    due_times: dict[Automation, datetime | None] = {Automation.INVITATION: None}
    for automation, reminder in _get_available_reminders().items():
        if not (reminder.is_virtual_only and event.format == EventFormat.IN_PERSON):
            due_times[automation] = event.starts_at - reminder.lead_time
    return [AutomationState(key, key not in disabled, due_at) for key, due_at in due_times.items()]


def is_automation_enabled(*, event: Event, automation: Automation) -> bool:
    return not event.disabled_automations.filter(automation=automation).exists()


@transaction.atomic
def switch_automation(*, event: Event, automation: Automation, is_enabled: bool) -> None:
    """Switching off also cancels the automation's messages that have not started."""
    if is_enabled:
        event.disabled_automations.filter(automation=automation).delete()
    else:
        event.disabled_automations.get_or_create(automation=automation)
        unstarted_messages = event.messages.filter(automation=automation, started_at=None)
        for message in unstarted_messages.select_for_update():
            message.delete()


def queue_due_reminders() -> None:
    for automation, reminder in _get_available_reminders().items():
        due_events = _filter_due_events(automation, reminder)
        for event_id in due_events.values_list("id", flat=True)[:MAX_REMINDERS_PER_RUN]:
            # The second query, under the lock, stops concurrent runs from queueing it twice.
            with lock_event(event_id):
                if event := due_events.filter(id=event_id).first():
                    _queue_reminder(event, automation, reminder)


def _get_available_reminders() -> dict[Automation, Reminder]:
    return {
        automation: reminder
        for automation, reminder in REMINDERS.items()
        if reminder.channel != Channel.SMS or is_sms_available()
    }


def _filter_due_events(automation: Automation, reminder: Reminder) -> QuerySet[Event]:
    now = timezone.now()
    # An event that is postponed by more than the lead time gets the reminder again.
    recent_reminders = Message.objects.filter(
        event=OuterRef("pk"),
        automation=automation,
        created_at__gt=OuterRef("starts_at") - 2 * reminder.lead_time,
    )
    events = Event.objects.filter(
        ~Exists(recent_reminders),
        ~Exists(DisabledAutomation.objects.filter(event=OuterRef("pk"), automation=automation)),
        starts_at__gt=now,
        starts_at__lte=now + reminder.lead_time,
        # Attendees of an event that was published later than this have just received their pass.
        published_at__lt=F("starts_at") - reminder.lead_time,
        archived_at=None,
    )
    return events.exclude(format=EventFormat.IN_PERSON) if reminder.is_virtual_only else events


def _queue_reminder(event: Event, automation: Automation, reminder: Reminder) -> None:
    is_email = reminder.channel == Channel.EMAIL
    event.messages.create(
        kind=MessageKind.AUTOMATIC,
        channel=reminder.channel,
        template=Template.REMINDER,
        automation=automation,
        subject=reminder.wording.subject if is_email else "",
        body=reminder.wording.email_body if is_email else reminder.wording.sms_body,
        audience_filter={
            **SEAT_HOLDERS_FILTER,
            "attendance_mode": AttendanceMode.VIRTUAL if reminder.is_virtual_only else None,
        },
    )
