from django.db import transaction
from django.db.models import Q

from turnout.accounts.models import SignInCode, User
from turnout.attendees.writes import stamp_attendees
from turnout.core.errors import ConflictError
from turnout.events.locking import lock_event
from turnout.events.models import Event, EventStatus, Role
from turnout.events.services import destroy_event, save_event
from turnout.realtime.emitter import close_sockets_on_commit
from turnout.realtime.rooms import get_member_room


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user, and each event of theirs that has no other organizer to take it over."""
    for event in Event.objects.filter(memberships__user=user).order_by("id"):
        with lock_event(event.id):
            event.refresh_from_db()
            if event.owner_id == user.id and not _transfer_ownership(event):
                _require_inactive(event)
                destroy_event(event)
            else:
                _leave_event(user=user, event=event)
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()


def _transfer_ownership(event: Event) -> bool:
    """Give the event to its earliest other organizer who has signed in, if there is one."""
    organizers = event.memberships.filter_active().filter(role=Role.OWNER)
    candidates = organizers.exclude(user_id=event.owner_id).exclude(user__display_name="")
    if successor := candidates.order_by("created_at").first():
        event.owner_id = successor.user_id
        save_event(event)
    return successor is not None


def _require_inactive(event: Event) -> None:
    if event.status in (EventStatus.PUBLISHED, EventStatus.LIVE):
        raise ConflictError(
            "owns_active_event", f"Event {event.id} is {event.status}.", {"name": event.name}
        )


def _leave_event(*, user: User, event: Event) -> None:
    # The user's scans stay without a name. The feed repeats them, so that phones drop the name too.
    check_ins = event.check_ins.filter(Q(scanned_by=user) | Q(undone_by=user))
    attendees = event.attendees.filter(check_ins__in=check_ins)
    if attendee_ids := set(attendees.values_list("id", flat=True)):
        stamp_attendees(event_id=event.id, attendee_ids=attendee_ids)
    close_sockets_on_commit(room=get_member_room(event_id=event.id, user_id=user.id))
