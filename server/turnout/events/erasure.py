from django.utils import timezone

from turnout.attendees.models import Attendee
from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import Event
from turnout.events.services import save_event
from turnout.events.signals import event_erased
from turnout.teams.services import remove_member

DELETION_BATCH_SIZE = 1000


def erase_event(*, event: Event) -> None:
    """Delete an archived event's personal data and remove its team. Its setup stays."""
    with lock_event(event.id):
        event.refresh_from_db()
        if event.archived_at is None:
            raise ConflictError("event_not_archived", f"Event {event.id} must be archived first.")
        event_erased.send(sender=Event, event=event)
        for membership in event.memberships.filter_active().exclude(user_id=event.owner_id):
            remove_member(event=event, membership_id=membership.id)
        event.erased_at = event.erased_at or timezone.now()
        save_event(event)
    delete_personal_data(event)


def delete_personal_data(event: Event) -> None:
    """Delete the rows of an event that has `erased_at`, which makes it refuse new ones.

    This takes seconds, so it runs outside `lock_event`. The attendees go last, so that
    `tasks.finish_erasures` can recognize an interrupted run by them.
    """
    event.check_ins.all().delete()
    event.early_undos.all().delete()
    while attendee_ids := list(event.attendees.values_list("id", flat=True)[:DELETION_BATCH_SIZE]):
        Attendee.objects.filter(id__in=attendee_ids).only("id").delete()
