"""Closes the sockets whose credentials have ended."""

from typing import Any

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from turnout.accounts.models import DeviceToken
from turnout.attendees.models import Attendee
from turnout.realtime.emitter import close_sockets_on_commit
from turnout.realtime.rooms import get_attendee_room, get_session_room


@receiver(post_delete, sender=DeviceToken)
def close_session_sockets(instance: DeviceToken, **_: Any) -> None:
    close_sockets_on_commit(room=get_session_room(instance.key))


@receiver(post_save, sender=Attendee)
def close_deleted_attendee_sockets(instance: Attendee, **_: Any) -> None:
    if instance.deleted_at:
        close_sockets_on_commit(room=get_attendee_room(instance.id))
