from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q

from turnout.attendees.models import Attendee
from turnout.checkins.models import CheckIn, OnlineAttendance

# Conditions on Attendee rows.
IS_CHECKED_IN = Q(Exists(CheckIn.objects.filter(attendee=OuterRef("pk"), is_first_admission=True)))
HAS_JOINED_ONLINE = Q(Exists(OnlineAttendance.objects.filter(attendee=OuterRef("pk"))))
HAS_ATTENDED = IS_CHECKED_IN | HAS_JOINED_ONLINE


class EventCounts(NamedTuple):
    registered: int = 0
    attended: int = 0


def count_attendees_by_event(event_ids: list[UUID]) -> dict[UUID, EventCounts]:
    """Count each event's seat holders, and those of them who attended."""
    seat_holders = Attendee.objects.filter_seat_holders().filter(event_id__in=event_ids)
    rows = seat_holders.values_list("event_id").annotate(
        registered=Count("*"), attended=Count("id", filter=HAS_ATTENDED)
    )
    counts: dict[UUID, EventCounts] = defaultdict(EventCounts)
    for event_id, registered, attended in rows:
        counts[event_id] = EventCounts(registered, attended)
    return counts
