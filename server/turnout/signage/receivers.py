"""Passes changes of an event and its agenda on to its displays and to the signage feed."""

from typing import Any

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from turnout.agenda.models import Announcement
from turnout.agenda.signals import agenda_changed, announcement_posted
from turnout.events.models import Event
from turnout.events.signals import event_updated
from turnout.realtime.emitter import close_sockets_on_commit, emit_on_commit
from turnout.realtime.rooms import get_display_room
from turnout.signage.feed import queue_feed_message
from turnout.signage.models import SignageLink

DISPLAYED_FIELDS = {"name", "venue_name", "starts_at", "ends_at", "time_zone", "signage_enabled"}


@receiver(post_save, sender=Event)
def create_link(instance: Event, **_: Any) -> None:
    if instance.signage_enabled:
        SignageLink.objects.get_or_create(event=instance)


@receiver(post_delete, sender=SignageLink)
def close_displays(instance: SignageLink, **_: Any) -> None:
    close_sockets_on_commit(room=get_display_room(instance.event_id))


@receiver(event_updated)
def handle_event_update(event: Event, changed_fields: set[str], **_: Any) -> None:
    if "signage_enabled" in changed_fields and not event.signage_enabled:
        close_sockets_on_commit(room=get_display_room(event.id))
        queue_feed_message(event)
    elif changed_fields & DISPLAYED_FIELDS:
        _update_displays(event, socket_event="event:update")


@receiver(agenda_changed)
def handle_agenda_change(event: Event, **_: Any) -> None:
    _update_displays(event, socket_event="agenda:update")


@receiver(announcement_posted)
def handle_announcement(event: Event, announcement: Announcement, **_: Any) -> None:
    if announcement.to_signage:
        _update_displays(event, socket_event="announcement")


def _update_displays(event: Event, *, socket_event: str) -> None:
    if event.signage_enabled:
        data = {"eventId": str(event.id)}
        emit_on_commit(name=socket_event, data=data, room=get_display_room(event.id))
        queue_feed_message(event)
