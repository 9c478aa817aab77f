from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from django.utils import timezone

from turnout.checkins.models import CheckInResult
from turnout.events.models import Event, TicketType
from turnout.reports.attendance import (
    ArrivalGroup,
    Attendance,
    measure_attendance,
    read_arrival_groups,
)
from turnout.reports.feedback import Nps, QuestionResult, measure_nps, summarize_questions
from turnout.reports.leads import SponsorLeads, count_leads
from turnout.reports.revenue import Revenue, measure_revenue
from turnout.reports.timelines import (
    Arrivals,
    Registrations,
    measure_arrivals,
    measure_registrations,
)


@dataclass
class Report:
    """An event's figures. Each part is queried on first use, so an export reads only its own."""

    event: Event

    @cached_property
    def generated_at(self) -> datetime:
        return timezone.now()

    @cached_property
    def attendance(self) -> Attendance:
        return measure_attendance(
            event=self.event, ticket_types=self._ticket_types, groups=self._arrival_groups
        )

    @cached_property
    def registrations(self) -> Registrations:
        return measure_registrations(self.event)

    @cached_property
    def arrivals(self) -> Arrivals:
        return measure_arrivals(event=self.event, groups=self._arrival_groups)

    @cached_property
    def duplicate_scan_count(self) -> int:
        duplicates = self.event.check_ins.filter(result=CheckInResult.DUPLICATE, undone_at=None)
        return duplicates.count()

    @cached_property
    def revenue(self) -> Revenue:
        return measure_revenue(event=self.event, ticket_types=self._ticket_types)

    @cached_property
    def nps(self) -> Nps:
        return measure_nps(self.event)

    @cached_property
    def questions(self) -> list[QuestionResult]:
        return summarize_questions(self.event)

    @cached_property
    def leads(self) -> list[SponsorLeads]:
        return count_leads(self.event)

    @cached_property
    def _ticket_types(self) -> list[TicketType]:
        return list(self.event.ticket_types.all())

    @cached_property
    def _arrival_groups(self) -> list[ArrivalGroup]:
        return read_arrival_groups(self.event)
