from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet

from turnout.attendees.models import Attendee
from turnout.core.errors import ForbiddenError, NotFoundError
from turnout.events.models import Event, Membership
from turnout.sponsors.models import Lead, Sponsor

# Excluding the event's few opted-out and deleted attendees costs less than joining all the others.
IS_SHAREABLE = ~Exists(
    Attendee.objects.filter(
        Q(shares_with_sponsors=False) | Q(deleted_at__isnull=False),
        id=OuterRef("attendee_id"),
        event_id=OuterRef("event_id"),
    )
)


def filter_shareable_leads(event: Event) -> QuerySet[Lead]:
    """Return the event's leads, without those of attendees who opted out or were deleted."""
    return Lead.objects.filter(IS_SHAREABLE, event=event)


def list_sponsor_leads(sponsor: Sponsor) -> QuerySet[Lead]:
    leads = Lead.objects.filter(IS_SHAREABLE, sponsor=sponsor)
    return leads.select_related("attendee", "captured_by").order_by("-captured_at")


def get_sponsor(*, event: Event, sponsor_id: UUID) -> Sponsor:
    try:
        return event.sponsors.get(id=sponsor_id)
    except Sponsor.DoesNotExist:
        raise NotFoundError("sponsor_not_found", f"Sponsor {sponsor_id} was not found.") from None


def get_represented_sponsor(membership: Membership) -> Sponsor:
    if membership.sponsor is None:
        raise ForbiddenError("forbidden", f"Membership {membership.id} has no sponsor.")
    return membership.sponsor


def summarize_sponsors(event: Event) -> list[dict[str, object]]:
    """Return the data of SponsorSerializer for each of the event's sponsors."""
    lead_counts = {
        row["sponsor_id"]: row
        for row in filter_shareable_leads(event)
        .values("sponsor_id")
        .annotate(total=Count("*"), undelivered=Count("id", filter=Q(delivered_at=None)))
    }
    summaries: list[dict[str, object]] = []
    for sponsor in event.sponsors.select_related("delivery").order_by("name"):
        counts = lead_counts.get(sponsor.id)
        delivery = getattr(sponsor, "delivery", None)
        summaries.append(
            {
                "id": sponsor.id,
                "name": sponsor.name,
                "contact_email": sponsor.contact_email,
                "lead_count": counts["total"] if counts else 0,
                "undelivered_count": counts["undelivered"] if counts else 0,
                "delivery_status": delivery.status if delivery else None,
                "delivered_at": delivery.sent_at if delivery else None,
            }
        )
    return summaries
