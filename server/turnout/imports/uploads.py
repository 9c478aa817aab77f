"""Everything about an uploaded file that does not depend on the event's attendees."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from uuid import UUID

from turnout.core.errors import InvalidFieldError
from turnout.events.models import AttendanceMode, Event, TicketType
from turnout.imports.columns import Column, match_columns
from turnout.imports.rows import ImportRow, RowParser
from turnout.imports.tables import Table, read_table
from turnout.imports.vocabulary import (
    IN_PERSON_TICKET_PATTERN,
    VIRTUAL_TICKET_PATTERN,
    ImportField,
    get_ticket_key,
    normalize_text,
)

SAMPLE_ROW_COUNT = 50


@dataclass(frozen=True)
class Upload:
    table: Table
    columns: list[Column]
    rows: list[ImportRow]
    # By `get_ticket_key` of the name in the file. Other names get `default_ticket_type`.
    ticket_types_by_name: dict[str, TicketType]
    default_ticket_type: TicketType

    def get_ticket_type(self, row: ImportRow) -> TicketType:
        return self.ticket_types_by_name.get(
            get_ticket_key(row.ticket_name), self.default_ticket_type
        )


def parse_upload(
    *,
    event: Event,
    content: bytes,
    column_mapping: Mapping[int, ImportField] | None = None,
    ticket_type_mapping: Mapping[str, UUID] | None = None,
    default_ticket_type_id: UUID | None = None,
) -> Upload:
    """Read and validate each row. Without `column_mapping`, the columns are detected."""
    table = read_table(content)
    columns = match_columns(table.header, [row.cells for row in table.rows[:SAMPLE_ROW_COUNT]])
    if column_mapping is not None:
        columns = _apply_column_mapping(columns, column_mapping)
    parser = RowParser(columns, country_code=event.country_code)

    ticket_types = {ticket_type.id: ticket_type for ticket_type in event.ticket_types.all()}
    rows = [parser.parse_row(record) for record in table.rows]
    default_ticket_type = _get_ticket_type(
        ticket_types,
        default_ticket_type_id or next(iter(ticket_types)),
        field="defaultTicketTypeId",
    )
    # A later entry overrides an earlier one.
    name_id_pairs = [
        *_match_names_by_mode(rows, [default_ticket_type, *ticket_types.values()]).items(),
        *((item.name, item.id) for item in ticket_types.values()),
        *(ticket_type_mapping or {}).items(),
    ]
    return Upload(
        table=table,
        columns=columns,
        rows=rows,
        ticket_types_by_name={
            get_ticket_key(name): _get_ticket_type(ticket_types, type_id, field="ticketTypeMapping")
            for name, type_id in name_id_pairs
        },
        default_ticket_type=default_ticket_type,
    )


def _match_names_by_mode(rows: list[ImportRow], candidates: list[TicketType]) -> dict[str, UUID]:
    """Map each ticket name that states an attendance mode to the first candidate of that mode."""
    ids_by_mode = {item.attendance_mode: item.id for item in reversed(candidates)}
    return {
        name: ids_by_mode[mode]
        for name in {row.ticket_name for row in rows}
        if (mode := _detect_attendance_mode(name)) and mode in ids_by_mode
    }


def _detect_attendance_mode(ticket_name: str) -> AttendanceMode | None:
    words = normalize_text(ticket_name)
    if IN_PERSON_TICKET_PATTERN.search(words):
        return AttendanceMode.IN_PERSON
    return AttendanceMode.VIRTUAL if VIRTUAL_TICKET_PATTERN.search(words) else None


def _apply_column_mapping(
    columns: list[Column], mapping: Mapping[int, ImportField]
) -> list[Column]:
    if (last_index := max(mapping, default=0)) >= len(columns):
        raise InvalidFieldError(
            field="columnMapping",
            code="unknown_column",
            message=f"columnIndex {last_index} is outside the file's {len(columns)} columns.",
        )
    return [replace(column, field=mapping.get(column.index)) for column in columns]


def _get_ticket_type(
    ticket_types: Mapping[UUID, TicketType], ticket_type_id: UUID, *, field: str
) -> TicketType:
    if ticket_type_id not in ticket_types:
        raise InvalidFieldError(
            field=field,
            code="unknown_ticket_type",
            message=f"Ticket type {ticket_type_id} does not belong to the event.",
        )
    return ticket_types[ticket_type_id]
