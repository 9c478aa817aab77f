from collections.abc import Iterable

from turnout.events.models import Event
from turnout.sponsors.models import Lead

LEAD_HEADER = [
    "First name",
    "Last name",
    "Email",
    "Phone",
    "Company",
    "Rating",
    "Note",
    "Captured at",
    "Captured by",
]


def build_lead_rows(event: Event, leads: Iterable[Lead]) -> list[list[object]]:
    return [
        [
            lead.attendee.first_name,
            lead.attendee.last_name,
            lead.attendee.email,
            lead.attendee.phone,
            lead.attendee.company,
            lead.rating,
            lead.note,
            f"{lead.captured_at.astimezone(event.zone):%Y-%m-%d %H:%M}",
            lead.captured_by.display_name if lead.captured_by else None,
        ]
        for lead in leads
    ]
