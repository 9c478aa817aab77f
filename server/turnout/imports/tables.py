"""Reads an uploaded file into a header and data rows."""

import csv
import io
import re
import unicodedata
from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import NamedTuple

import chardet

from turnout.core.errors import PayloadTooLargeError, ServiceError
from turnout.imports.columns import count_header_fields, has_contact_value

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 500
# A spreadsheet can export all of its 1,048,576 rows, although most of them are blank.
MAX_LINE_COUNT = 1_100_000
HEADER_SEARCH_ROW_COUNT = 100
DELIMITER_SAMPLE_LENGTH = 32_000
DELIMITERS = ",;\t"
# Control characters, zero-width spaces, direction marks and surrogates. Whitespace stays.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ud800-\udfff]"
)


class Record(NamedTuple):
    # The row number that a spreadsheet shows: blank rows count, and a quoted line break does not.
    number: int
    cells: list[str]


class Table(NamedTuple):
    """`header` and each row's cells have the same length. A file without a header gets blanks."""

    header: list[str]
    header_row_number: int | None
    rows: list[Record]


def read_table(content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            "import_too_large", f"The file has {len(content)} bytes. The limit is {MAX_FILE_BYTES}."
        )
    text = _decode_text(content)
    all_records = _read_records(text, _detect_delimiter(text))
    records = list(islice(all_records, MAX_ROW_COUNT + 2 * HEADER_SEARCH_ROW_COUNT))
    header = _find_header(records[:HEADER_SEARCH_ROW_COUNT])
    rows = _select_data_rows(records, header)
    if len(rows) > MAX_ROW_COUNT or next(all_records, None):
        raise _build_row_limit_error()
    if not rows:
        raise ServiceError("import_empty", "The file has no data rows.")

    header_cells = header.cells if header else []
    column_count = max(len(header_cells), *(len(row.cells) for row in rows))
    for cells in (header_cells, *(row.cells for row in rows)):
        cells.extend([""] * (column_count - len(cells)))
    return Table(header_cells, header.number if header else None, rows)


def _decode_text(content: bytes) -> str:
    detection = chardet.detect(content, max_bytes=MAX_FILE_BYTES, prefer_superset=True)
    if detection["encoding"] is None:
        mime_type = detection["mime_type"]
        code = "import_pdf" if mime_type == "application/pdf" else "import_not_csv"
        raise ServiceError(code, f"The file is {mime_type}, not text. Save it as CSV.")
    text = INVISIBLE_CHARACTERS.sub("", content.decode(detection["encoding"], "replace"))
    return unicodedata.normalize("NFC", text)


def _detect_delimiter(text: str) -> str:
    """Return the delimiter that reveals the most known headers, and then the most cells."""
    sample = text.lstrip()[:DELIMITER_SAMPLE_LENGTH]

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        reader = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter)
        rows = [_clean_cells(cells) for cells in islice(reader, HEADER_SEARCH_ROW_COUNT)]
        return max(map(count_header_fields, rows), default=0), sum(map(len, rows))

    return max(DELIMITERS, key=score_delimiter)


def _read_records(text: str, delimiter: str) -> Iterator[Record]:
    """Yield the records that are not blank."""
    # With the added line, an unclosed quote spans several lines even in the last record.
    stream = io.StringIO(f"{text}\n\n", newline="")
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True)
    number = start_offset = line_count = 0
    try:
        for raw_cells in reader:
            if reader.line_num > line_count + 1:
                _require_closed_quotes(text[start_offset : stream.tell()], delimiter)
            number, start_offset, line_count = number + 1, stream.tell(), reader.line_num
            if line_count > MAX_LINE_COUNT:
                raise _build_row_limit_error()
            _require_column_limit(raw_cells)
            if any(raw_cells) and (cells := _clean_cells(raw_cells[:MAX_COLUMN_COUNT])):
                yield Record(number, cells)
    except csv.Error as error:
        code = "import_unclosed_quote" if reader.line_num > line_count + 1 else "import_long_cell"
        raise ServiceError(
            code, f"Row {number + 1} cannot be read: {error}.", {"rowNumber": number + 1}
        ) from error


def _require_closed_quotes(record_text: str, delimiter: str) -> None:
    """Raise csv.Error if a quote swallowed the following rows.

    Only multi-line records are read strictly, so that `"Ben" Ruiz` within one line stays valid.
    """
    stream = io.StringIO(record_text, newline="")
    next(csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True))


def _require_column_limit(cells: Sequence[str]) -> None:
    if any(cells[MAX_COLUMN_COUNT:]):
        raise ServiceError(
            "import_too_many_columns",
            f"A row has {len(cells)} columns. The limit is {MAX_COLUMN_COUNT}.",
            {"limit": MAX_COLUMN_COUNT},
        )


def _build_row_limit_error() -> ServiceError:
    return ServiceError(
        "import_too_many_rows",
        f"The file has more than {MAX_ROW_COUNT} data rows.",
        {"limit": MAX_ROW_COUNT},
    )


def _clean_cells(raw_cells: Sequence[str]) -> list[str]:
    """Collapse whitespace, and drop the blank cells at the end of the row."""
    cells = [" ".join(cell.split()) for cell in raw_cells]
    while cells and not cells[-1]:
        cells.pop()
    return cells


def _find_header(records: Sequence[Record]) -> Record | None:
    """Return the record that names the most fields, or else the first full row without data."""
    if not records:
        return None
    best_record = max(records, key=lambda record: count_header_fields(record.cells))
    if count_header_fields(best_record.cells) >= 2:
        return best_record
    [(usual_length, _)] = Counter(len(record.cells) for record in records).most_common(1)
    for record in records:
        if has_contact_value(record.cells):
            break
        if len(record.cells) >= usual_length:
            return record
    return None


def _select_data_rows(records: list[Record], header: Record | None) -> list[Record]:
    """Drop the title rows, the header, and its repetitions in files that were pasted together."""
    if header is None:
        return records
    header_text = "\t".join(header.cells).casefold()
    return [
        record
        for record in records
        if record.number > header.number and "\t".join(record.cells).casefold() != header_text
    ]
