"""Decides what an upload adds to the event's current list."""

from dataclasses import dataclass

from turnout.attendees.models import AttendeeQuerySet
from turnout.attendees.seats import SeatLedger
from turnout.events.models import Event
from turnout.imports.rows import ImportRow, Skip, SkipReason
from turnout.imports.uploads import Upload


@dataclass(frozen=True)
class ImportPlan:
    valid_rows: list[ImportRow]
    # By row number. Invalid rows carry their own `skip`.
    duplicates: dict[int, Skip]
    # The numbers of the valid rows for which a seat is left, given out in file order.
    seated_row_numbers: set[int]

    def get_skip(self, row: ImportRow) -> Skip | None:
        return row.skip or self.duplicates.get(row.record.number)


def plan_import(*, event: Event, upload: Upload) -> ImportPlan:
    readable_rows = [row for row in upload.rows if row.skip is None]
    duplicates = find_duplicates(readable_rows, event.attendees.exclude_deleted())
    valid_rows = [row for row in readable_rows if row.record.number not in duplicates]
    ledger = SeatLedger(event)
    seated_row_numbers = set()
    for row in valid_rows:
        ticket_type = upload.get_ticket_type(row)
        if ledger.has_seat(ticket_type):
            ledger.add_seat(ticket_type)
            seated_row_numbers.add(row.record.number)
    return ImportPlan(valid_rows, duplicates, seated_row_numbers)


def find_duplicates(rows: list[ImportRow], attendees: AttendeeQuerySet) -> dict[int, Skip]:
    """Return, by row number, the rows that repeat one of `attendees` or another row.

    A row is identified by its email, and by its phone only when it has no email.
    """
    known_contacts = {value for pair in attendees.values_list("email", "phone") for value in pair}
    row_number_by_contact: dict[str | None, int] = {}
    duplicates = {}
    # A buyer keeps their own address, even below a guest's row that falls back to it.
    for row in sorted(rows, key=lambda row: row.has_buyer_email):
        contact = row.email or row.phone
        if contact in known_contacts:
            reason = SkipReason.KNOWN_EMAIL if row.email else SkipReason.KNOWN_PHONE
            duplicates[row.record.number] = Skip(reason, contact or "")
        elif contact in row_number_by_contact:
            reason = SkipReason.REPEATED_EMAIL if row.email else SkipReason.REPEATED_PHONE
            duplicates[row.record.number] = Skip(reason, str(row_number_by_contact[contact]))
        else:
            row_number_by_contact.setdefault(row.email, row.record.number)
            row_number_by_contact.setdefault(row.phone, row.record.number)
    return duplicates
