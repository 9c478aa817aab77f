"""The CSV table of each part of the report. Times are in the event's zone."""

from collections.abc import Callable, Iterable, Sequence
from datetime import datetime
from typing import NamedTuple

from turnout.attendees.counts import HAS_ATTENDED
from turnout.core.exports import build_csv_file
from turnout.core.money import convert_to_major_units
from turnout.events.models import AttendanceMode, Event
from turnout.reports.attendance import AttendanceCounts
from turnout.reports.feedback import list_reported_questions
from turnout.reports.report import Report
from turnout.surveys.selectors import filter_responses

MODE_LABELS: dict[str, str] = {
    AttendanceMode.IN_PERSON: "In person",
    AttendanceMode.VIRTUAL: "Online",
}


class Table(NamedTuple):
    header: Sequence[str]
    rows: Iterable[Sequence[object]]


def export_part(*, event: Event, part: str) -> dict[str, str]:
    header, rows = TABLE_BUILDERS[part](Report(event))
    file_name = f"{part.replace('_', ' ')} {event.name}"
    return build_csv_file(file_name=file_name, header=header, rows=rows)


def _build_summary(report: Report) -> Table:
    event, total, revenue = report.event, report.attendance.total, report.revenue
    busiest = report.arrivals.busiest_quarter_hour
    currency = revenue.currency
    rows = [
        ("Registered", total.registered_count),
        ("Attended", total.attended_count),
        ("Attended at the venue", total.at_venue_count),
        ("Attended online only", total.online_count),
        ("No-shows", total.no_show_count),
        ("Attendance rate (%)", _convert_to_percent(total.rate)),
        ("Walk-ins", total.walk_in_count),
        ("Arrived before the start", report.arrivals.before_start_count),
        (
            f"Busiest 15 minutes, from ({event.time_zone})",
            busiest and _format_time(busiest.starts_at, event),
        ),
        ("Arrivals in the busiest 15 minutes", busiest and busiest.count),
        ("Duplicate scans", report.duplicate_scan_count),
        (f"Net revenue ({currency})", convert_to_major_units(revenue.net_cents, currency)),
        (f"Refunded ({currency})", convert_to_major_units(revenue.refunded_cents, currency)),
        ("Survey responses", report.nps.response_count),
        ("Net Promoter Score", report.nps.score),
        ("Leads", sum(sponsor.lead_count for sponsor in report.leads)),
    ]
    return Table(["Figure", "Value"], rows)


def _build_registrations(report: Report) -> Table:
    rows = [
        (_format_time(bucket.starts_at, report.event), bucket.count, bucket.cumulative_count)
        for bucket in report.registrations.buckets
    ]
    return Table([f"From ({report.event.time_zone})", "Registrations", "Running total"], rows)


def _build_arrivals(report: Report) -> Table:
    rows = [
        (_format_time(bucket.starts_at, report.event), bucket.at_venue_count, bucket.online_count)
        for bucket in report.arrivals.buckets
    ]
    return Table([f"From ({report.event.time_zone})", "At the venue", "Online only"], rows)


def _build_attendance(report: Report) -> Table:
    def list_cells(counts: AttendanceCounts) -> list[object]:
        return [
            counts.registered_count,
            counts.attended_count,
            counts.at_venue_count,
            counts.online_count,
            counts.no_show_count,
            _convert_to_percent(counts.rate),
        ]

    attendance = report.attendance
    rows = [
        [row.name, MODE_LABELS[row.mode], *list_cells(row.counts)]
        for row in attendance.by_ticket_type
    ]
    if len(attendance.by_mode) > 1:
        rows += [
            ["Subtotal", MODE_LABELS[row.mode], *list_cells(row.counts)]
            for row in attendance.by_mode
        ]
    rows.append(["Total", None, *list_cells(attendance.total)])
    counts_header = ["Registered", "Attended", "At the venue", "Online only", "No-shows"]
    return Table(["Ticket type", "Mode", *counts_header, "Attendance rate (%)"], rows)


def _build_no_shows(report: Report) -> Table:
    no_shows = report.event.attendees.filter_seat_holders().exclude(HAS_ATTENDED)
    rows = no_shows.order_by("last_name", "first_name").values_list(
        "first_name", "last_name", "email", "phone", "company", "ticket_type__name"
    )
    return Table(["First name", "Last name", "Email", "Phone", "Company", "Ticket type"], rows)


def _build_revenue(report: Report) -> Table:
    revenue = report.revenue

    def convert_amounts(*amounts: int) -> list[object]:
        return [convert_to_major_units(amount, revenue.currency) for amount in amounts]

    rows = [
        [
            row.name or "Deleted ticket types",
            row.payer_count,
            *convert_amounts(row.gross_cents, row.refunded_cents, row.net_cents),
            revenue.currency,
        ]
        for row in revenue.by_ticket_type
    ]
    totals = convert_amounts(revenue.gross_cents, revenue.refunded_cents, revenue.net_cents)
    rows.append(["Total", None, *totals, revenue.currency])
    return Table(["Ticket type", "People who paid", "Gross", "Refunded", "Net", "Currency"], rows)


def _build_nps(report: Report) -> Table:
    nps, distribution = report.nps, report.nps.distribution
    rows: list[tuple[str, object]] = [("Responses", nps.response_count)]
    if distribution is None:
        rows.append(("Net Promoter Score", f"Needs {nps.min_response_count} responses"))
    else:
        rows += [
            ("Net Promoter Score", nps.score),
            ("Promoters (9 to 10)", distribution.promoter_count),
            ("Passives (7 to 8)", distribution.passive_count),
            ("Detractors (0 to 6)", distribution.detractor_count),
            *((f"Scored {score}", count) for score, count in enumerate(distribution.score_counts)),
        ]
    return Table(["Figure", "Value"], rows)


def _build_survey(report: Report) -> Table:
    """One row per response, without the attendee. Scores are empty while the NPS is withheld."""
    questions = list_reported_questions(report.event)
    is_withheld = report.nps.score is None
    responses = filter_responses(report.event).order_by("submitted_at")
    rows = [
        [
            submitted_at.astimezone(report.event.zone).date(),
            None if is_withheld else nps_score,
            *(answers.get(question.answer_key) for question in questions),
        ]
        for submitted_at, nps_score, answers in responses.values_list(
            "submitted_at", "nps_score", "answers"
        )
    ]
    question_texts = [question.text for question in questions]
    return Table(["Date", "Would recommend (0 to 10)", *question_texts], rows)


def _build_leads(report: Report) -> Table:
    rows = [
        (
            sponsor.name,
            sponsor.lead_count,
            sponsor.average_rating and round(sponsor.average_rating, 1),
        )
        for sponsor in report.leads
    ]
    return Table(["Sponsor", "Leads", "Average rating"], rows)


def _format_time(instant: datetime, event: Event) -> str:
    return f"{instant.astimezone(event.zone):%Y-%m-%d %H:%M}"


def _convert_to_percent(rate: float | None) -> float | None:
    return None if rate is None else round(rate * 100, 1)


TABLE_BUILDERS: dict[str, Callable[[Report], Table]] = {
    "summary": _build_summary,
    "registrations": _build_registrations,
    "arrivals": _build_arrivals,
    "attendance": _build_attendance,
    "no_shows": _build_no_shows,
    "revenue": _build_revenue,
    "nps": _build_nps,
    "survey": _build_survey,
    "leads": _build_leads,
}
