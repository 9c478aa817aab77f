from datetime import datetime

from django.db.models import OuterRef, Subquery

from turnout.attendees.models import AttendeeStatus, PaymentStatus
from turnout.checkins.models import CheckIn
from turnout.core.exports import build_csv_file
from turnout.events.models import Event

# The import recognizes these headers, so an export imports into another event as it is.
COLUMNS = {
    "First name": "first_name",
    "Last name": "last_name",
    "Email": "email",
    "Phone": "phone",
    "Company": "company",
    "Ticket type": "ticket_type__name",
    "Staff note": "staff_note",
}
STATUS_LABELS = dict(AttendeeStatus.choices)
PAYMENT_LABELS = dict(PaymentStatus.choices) | {PaymentStatus.NONE: ""}


def export_attendees(*, event: Event) -> dict[str, str]:
    """Return the list as a CSV file, with times in the event's zone and with no pass codes."""
    first_admissions = CheckIn.objects.filter(attendee=OuterRef("pk"), is_first_admission=True)
    attendees = (
        event.attendees.exclude_deleted()
        .annotate(checked_in_at=Subquery(first_admissions.values("scanned_at")))
        .order_by("first_name", "last_name", "id")
        .values_list(
            *COLUMNS.values(),
            "status",
            "payment_status",
            "checked_in_at",
            "online_attendance__joined_at",
        )
    )

    def format_time(instant: datetime | None) -> str:
        return f"{instant.astimezone(event.zone):%Y-%m-%d %H:%M}" if instant else ""

    return build_csv_file(
        file_name=f"{event.name} attendees",
        header=[*COLUMNS, "Status", "Payment", "Checked in", "Joined online"],
        rows=(
            [
                *values,
                STATUS_LABELS[status],
                PAYMENT_LABELS[payment_status],
                format_time(checked_in_at),
                format_time(joined_at),
            ]
            for *values, status, payment_status, checked_in_at, joined_at in attendees
        ),
    )
