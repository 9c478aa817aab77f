from django.utils import timezone

from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import Event
from turnout.events.services import save_event
from turnout.events.signals import event_erased
from turnout.teams.services import remove_member


def erase_event(*, event: Event) -> None:
    """Delete an archived event's personal data and remove its team. Its setup stays."""
    with lock_event(event.id):
        event.refresh_from_db()
        if event.archived_at is None:
            raise ConflictError("event_not_archived", f"Event {event.id} must be archived first.")
        event_erased.send(sender=Event, event=event)
        event.check_ins.all().delete()
        event.early_undos.all().delete()
        event.attendees.all().delete()
        for membership in event.memberships.filter_active().exclude(user_id=event.owner_id):
            remove_member(event=event, membership_id=membership.id)
        event.erased_at = event.erased_at or timezone.now()
        save_event(event)
