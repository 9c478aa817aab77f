"""Builds the import's response, which `serializers.ImportResultSerializer` describes.

As in the attendee feed, it is built with its JSON names, because it can list 10,000 rows.
"""

from collections import Counter
from itertools import islice
from pathlib import PurePath
from typing import Any

from djangorestframework_camel_case.util import camelize

from turnout.core.exports import build_csv_file
from turnout.imports.columns import Column
from turnout.imports.plans import ImportPlan
from turnout.imports.rows import ImportRow
from turnout.imports.uploads import Upload
from turnout.imports.vocabulary import get_ticket_key

SAMPLE_VALUE_COUNT = 3
MAX_TICKET_NAME_COUNT = 30
MAX_SHOWN_LENGTH = 80


def build_result(
    *, file_name: str, upload: Upload, plan: ImportPlan, is_applied: bool
) -> dict[str, Any]:
    valid_count = len(plan.valid_rows)
    return {
        "rowCount": len(upload.rows),
        "validCount": valid_count,
        "duplicateCount": len(plan.duplicates),
        "invalidCount": len(upload.rows) - valid_count - len(plan.duplicates),
        "createdCount": valid_count if is_applied else 0,
        "overCapacityCount": valid_count - len(plan.seated_row_numbers),
        "pricedCount": sum(upload.get_ticket_type(row).is_priced for row in plan.valid_rows),
        "headerRowNumber": upload.table.header_row_number,
        "columns": [_describe_column(upload, column) for column in upload.columns],
        "ticketNames": _describe_ticket_names(upload),
        "defaultTicketTypeId": upload.default_ticket_type.id,
        "rows": [_describe_row(upload, plan, row) for row in upload.rows],
        "skippedFile": _build_skipped_file(file_name, upload, plan),
    }


def _describe_column(upload: Upload, column: Column) -> dict[str, Any]:
    cells = (record.cells[column.index] for record in upload.table.rows)
    values = dict.fromkeys(filter(None, cells))
    return {
        "index": column.index,
        "header": column.header,
        "field": column.field,
        "samples": [_shorten_text(value) for value in islice(values, SAMPLE_VALUE_COUNT)],
    }


def _describe_ticket_names(upload: Upload) -> list[dict[str, Any]]:
    names = [row.ticket_name for row in upload.rows if row.ticket_name]
    first_spellings = {get_ticket_key(name): name for name in reversed(names)}
    ids_by_name = {name: item.id for name, item in upload.ticket_types_by_name.items()}
    return [
        {"name": first_spellings[name], "rowCount": count, "ticketTypeId": ids_by_name.get(name)}
        for name, count in Counter(map(get_ticket_key, names)).most_common(MAX_TICKET_NAME_COUNT)
    ]


def _describe_row(upload: Upload, plan: ImportPlan, row: ImportRow) -> dict[str, Any]:
    skip = plan.get_skip(row)
    return {
        "number": row.record.number,
        "name": _shorten_text(f"{row.first_name} {row.last_name}".strip()),
        "contact": row.email or row.phone,
        "ticketTypeId": upload.get_ticket_type(row).id,
        "outcome": "invalid" if row.skip else "duplicate" if skip else "valid",
        "reason": skip and skip.reason,
        "value": _shorten_text(skip.value) if skip else "",
    }


def _build_skipped_file(file_name: str, upload: Upload, plan: ImportPlan) -> object:
    """Return the skipped rows under the file's own header, so that they import once corrected."""
    rows = [
        [*row.record.cells, row.record.number, skip.reason.label]
        for row in upload.rows
        if (skip := plan.get_skip(row))
    ]
    if not rows:
        return None
    header = [
        column.header or (column.field or "").replace("_", " ").capitalize()
        for column in upload.columns
    ]
    file = build_csv_file(
        file_name=f"{PurePath(file_name).stem} skipped",
        header=[*header, "Original row", "Why it was skipped"],
        rows=rows,
    )
    return camelize(file)


def _shorten_text(text: str) -> str:
    return text if len(text) <= MAX_SHOWN_LENGTH else f"{text[:MAX_SHOWN_LENGTH]}…"
