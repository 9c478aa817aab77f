from dataclasses import dataclass
from uuid import UUID

from django.db.models import Avg, Count

from turnout.events.models import Event
from turnout.sponsors.selectors import filter_shareable_leads


@dataclass(frozen=True)
class SponsorLeads:
    sponsor_id: UUID
    name: str
    lead_count: int = 0
    average_rating: float | None = None


def count_leads(event: Event) -> list[SponsorLeads]:
    """Return every sponsor, the one with the most leads first."""
    rows = (
        filter_shareable_leads(event)
        .values_list("sponsor_id")
        .annotate(lead_count=Count("*"), average_rating=Avg("rating"))
    )
    figures_by_id = {sponsor_id: figures for sponsor_id, *figures in rows}
    sponsors = [
        SponsorLeads(sponsor.id, sponsor.name, *figures_by_id.get(sponsor.id, ()))
        for sponsor in event.sponsors.all()
    ]
    return sorted(sponsors, key=lambda sponsor: (-sponsor.lead_count, sponsor.name))
