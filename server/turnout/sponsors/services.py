from typing import Any

from django.db import transaction
from django.utils import timezone

from turnout.core.errors import ConflictError
from turnout.events.models import Event, Role
from turnout.realtime.emitter import close_sockets_on_commit
from turnout.realtime.rooms import get_member_room
from turnout.sponsors.models import LeadDelivery, Sponsor

MAX_SPONSOR_COUNT = 200


def create_sponsor(*, event: Event, name: str, contact_email: str) -> Sponsor:
    if event.sponsors.count() >= MAX_SPONSOR_COUNT:
        raise ConflictError(
            "too_many_sponsors",
            f"An event has at most {MAX_SPONSOR_COUNT} sponsors.",
            {"limit": MAX_SPONSOR_COUNT},
        )
    return event.sponsors.create(name=name, contact_email=contact_email)


@transaction.atomic
def update_sponsor(*, sponsor: Sponsor, **fields: Any) -> None:
    if fields["contact_email"] != sponsor.contact_email:
        # The new address has received nothing.
        sponsor.leads.update(delivered_at=None)
        LeadDelivery.objects.filter(sponsor=sponsor, due_at=None).delete()
    Sponsor.objects.filter(id=sponsor.id).update(**fields)


@transaction.atomic
def delete_sponsor(*, sponsor: Sponsor) -> None:
    """Delete the sponsor with its leads, and remove its reps from the event."""
    reps = sponsor.memberships.filter(role=Role.SPONSOR_REP, removed_at=None)
    for rep in reps:
        close_sockets_on_commit(room=get_member_room(event_id=rep.event_id, user_id=rep.user_id))
    reps.update(removed_at=timezone.now())
    sponsor.delete()
