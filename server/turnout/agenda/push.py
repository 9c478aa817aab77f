"""Push without a vendor: announcements reach opted-in devices through their open socket."""

from typing import Any

from django.db import transaction
from rest_framework import serializers

from turnout.agenda.models import Announcement, PushRegistration
from turnout.agenda.serializers import build_announcement_message
from turnout.events.models import Membership
from turnout.messaging.push_log import record_push
from turnout.realtime.emitter import emit_on_commit
from turnout.realtime.rooms import get_push_room


@transaction.atomic
def register_device(*, membership: Membership, device_id: Any, socket_id: str) -> None:
    """Raise ValidationError if `device_id`, which comes from the socket, is not a short string."""
    valid_device_id = serializers.CharField(max_length=64).run_validation(device_id)
    unregister_device(socket_id=socket_id)
    PushRegistration.objects.update_or_create(
        membership=membership, device_id=valid_device_id, defaults={"socket_id": socket_id}
    )


def unregister_device(*, socket_id: str) -> None:
    PushRegistration.objects.filter(socket_id=socket_id).delete()


def push_announcement(announcement: Announcement) -> None:
    event = announcement.event
    emit_on_commit(
        name="push", data=build_announcement_message(announcement), room=get_push_room(event.id)
    )
    device_count = PushRegistration.objects.filter(membership__event=event).count()
    record_push(event=event, text=announcement.text, recipient_count=device_count)
