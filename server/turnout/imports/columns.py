"""Matches a file's columns to attendee fields."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import IntEnum

from turnout.imports import vocabulary
from turnout.imports.vocabulary import ImportField, normalize_text

MAX_HEADER_LENGTH = 120
FIELD_BY_HEADER = {
    header: field for field, headers in vocabulary.HEADERS_BY_FIELD.items() for header in headers
}
IGNORED_WORDS = (
    vocabulary.ATTENDEE_QUALIFIERS | vocabulary.BUYER_QUALIFIERS | vocabulary.HEADER_FILLERS
)
EMAIL_PATTERN = re.compile(r"[^\s@]+@[^\s@]+\.\w+")
PHONE_PATTERN = re.compile(r"(?!\d+[-.]\d\d?[-.]\d+$)'?\+?[\d ().-]{9,20}")


class Subject(IntEnum):
    """Whose data a column holds. The lowest value wins when several columns feed one field."""

    ATTENDEE = 0
    UNSTATED = 1
    BUYER = 2


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    field: ImportField | None
    subject: Subject = Subject.UNSTATED
    is_mobile: bool = False

    @property
    def sort_key(self) -> tuple[int, bool, int]:
        return (self.subject, not self.is_mobile, self.index)


def match_columns(header: Sequence[str], sample_rows: Sequence[Sequence[str]]) -> list[Column]:
    """Return a Column for each cell of `header`, which is all blank for a file without one."""
    columns = [_parse_header(index, text) for index, text in enumerate(header)]
    columns = _resolve_ambiguous_names(columns)
    samples = [[row[index] for row in sample_rows if row[index]] for index in range(len(header))]
    columns = _match_by_values(columns, samples, ImportField.EMAIL, EMAIL_PATTERN)
    if not any(header):
        columns = _match_by_values(columns, samples, ImportField.PHONE, PHONE_PATTERN)
    return _match_unlabelled_names(columns, samples)


def count_header_fields(cells: Sequence[str]) -> int:
    """Return the number of fields that `cells` name, or 0 if they hold a person's data."""
    if has_contact_value(cells):
        return 0
    return len({_parse_header(0, text).field for text in cells if text} - {None})


def has_contact_value(cells: Sequence[str]) -> bool:
    return any(_is_match(EMAIL_PATTERN, text) or _is_match(PHONE_PATTERN, text) for text in cells)


def _is_match(pattern: re.Pattern[str], text: str) -> bool:
    return len(text) <= MAX_HEADER_LENGTH and pattern.fullmatch(text) is not None


def _parse_header(index: int, text: str) -> Column:
    header = text[:MAX_HEADER_LENGTH]
    words = set(_split_header(header))
    subject = Subject.UNSTATED
    if words & vocabulary.ATTENDEE_QUALIFIERS:
        subject = Subject.ATTENDEE
    elif words & vocabulary.BUYER_QUALIFIERS:
        subject = Subject.BUYER
    # The parentheses matter in "Name (Last)", and not in "Phone (with area code)".
    field = FIELD_BY_HEADER.get(_get_header_key(header)) or FIELD_BY_HEADER.get(
        _get_header_key(re.sub(r"[(\[（].*[)\]）]", "", header))
    )
    return Column(index, header, field, subject, bool(words & vocabulary.MOBILE_QUALIFIERS))


def _split_header(header: str) -> list[str]:
    return normalize_text(re.sub(r"(?<=[a-z])(?=[A-Z])|\d", " ", header)).split()


def _get_header_key(header: str) -> str:
    return "".join(word for word in _split_header(header) if word not in IGNORED_WORDS)


def _resolve_ambiguous_names(columns: list[Column]) -> list[Column]:
    """Read "Name" as the last name beside "Vorname", and as the first name beside "Surname"."""
    resolved_columns = []
    for column in columns:
        if _get_header_key(column.header) in vocabulary.AMBIGUOUS_NAME_HEADERS:
            fields = {other.field for other in columns if other.subject == column.subject}
            missing_fields = {ImportField.FIRST_NAME, ImportField.LAST_NAME} - fields
            if len(missing_fields) == 1:
                column = replace(column, field=missing_fields.pop())
        resolved_columns.append(column)
    return resolved_columns


def _match_by_values(
    columns: list[Column], samples: list[list[str]], field: ImportField, pattern: re.Pattern[str]
) -> list[Column]:
    """Unless a header names `field`, give it to the first column whose values mostly match."""
    if any(column.field == field for column in columns):
        return columns
    for column, values in zip(columns, samples, strict=True):
        match_count = sum(_is_match(pattern, value) for value in values)
        if column.field is None and match_count * 2 > len(values):
            return _assign_fields(columns, {column.index: field})
    return columns


def _match_unlabelled_names(columns: list[Column], samples: list[list[str]]) -> list[Column]:
    """Unless a header names one, take the name from the first text columns with no real header."""
    if any(column.field in (ImportField.FIRST_NAME, ImportField.FULL_NAME) for column in columns):
        return columns
    indexes = [
        column.index
        for column, values in zip(columns, samples, strict=True)
        if column.field is None
        and not _get_header_key(column.header)
        and values
        and not any(character.isdigit() for character in values[0])
    ]
    if not indexes:
        return columns
    names = samples[indexes[0]]
    if len(indexes) == 1 or sum(" " in name for name in names) * 2 > len(names):
        return _assign_fields(columns, {indexes[0]: ImportField.FULL_NAME})
    return _assign_fields(
        columns, {indexes[0]: ImportField.FIRST_NAME, indexes[1]: ImportField.LAST_NAME}
    )


def _assign_fields(columns: list[Column], fields: dict[int, ImportField]) -> list[Column]:
    return [replace(column, field=fields.get(column.index, column.field)) for column in columns]
