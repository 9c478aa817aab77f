from turnout.events.models import Event
from turnout.messaging.models import Template
from turnout.messaging.queueing import queue_automatic_message


def queue_schedule_change_notice(*, event: Event) -> None:
    """Tell invited and registered attendees the new time. Nobody knows the time of a draft."""
    if event.published_at:
        queue_automatic_message(event=event, template=Template.SCHEDULE_CHANGE)
