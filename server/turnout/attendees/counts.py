from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Exists, F, FilteredRelation, OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce

from turnout.attendees.models import Attendee
from turnout.checkins.models import CheckIn, OnlineAttendance

# Conditions on Attendee rows.
IS_CHECKED_IN = Q(Exists(CheckIn.objects.filter(attendee=OuterRef("pk"), is_first_admission=True)))
HAS_JOINED_ONLINE = Q(Exists(OnlineAttendance.objects.filter(attendee=OuterRef("pk"))))
HAS_ATTENDED = IS_CHECKED_IN | HAS_JOINED_ONLINE


class EventCounts(NamedTuple):
    registered: int = 0
    attended: int = 0


def annotate_attendance(
    attendees: QuerySet[Attendee], *, event_ids: list[UUID]
) -> QuerySet[Attendee]:
    """Add `admitted_at` and `joined_at`, each null if it did not occur.

    For a whole event, these joins cost less than the subqueries above, which run for each row.
    """
    is_first_admission = Q(check_ins__is_first_admission=True, check_ins__event_id__in=event_ids)
    return attendees.annotate(
        admission=FilteredRelation("check_ins", condition=is_first_admission)
    ).annotate(admitted_at=F("admission__scanned_at"), joined_at=F("online_attendance__joined_at"))


def count_attendees_by_event(event_ids: list[UUID]) -> dict[UUID, EventCounts]:
    """Count each event's seat holders, and those of them who attended."""
    seat_holders = Attendee.objects.filter_seat_holders().filter(event_id__in=event_ids)
    rows = (
        annotate_attendance(seat_holders, event_ids=event_ids)
        .values_list("event_id")
        .annotate(registered=Count("*"), attended=Count(Coalesce("admitted_at", "joined_at")))
    )
    counts: dict[UUID, EventCounts] = defaultdict(EventCounts)
    for event_id, registered, attended in rows:
        counts[event_id] = EventCounts(registered, attended)
    return counts
