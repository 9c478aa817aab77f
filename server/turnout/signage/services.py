from django.db import transaction

from turnout.events.models import Event
from turnout.realtime.emitter import close_sockets_on_commit
from turnout.realtime.rooms import get_display_room
from turnout.signage.models import SignageLink, generate_signage_token


@transaction.atomic
def revoke_link(*, event: Event) -> None:
    """Replace the event's link, and close the displays that use the old one."""
    SignageLink.objects.filter(event=event).update(token=generate_signage_token())
    close_sockets_on_commit(room=get_display_room(event.id))
