"""Turns one row's cells into an attendee's values, or into the reason for skipping it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from django.db import models

from turnout.attendees.contacts import parse_email, parse_phone
from turnout.attendees.models import (
    MAX_COMPANY_LENGTH,
    MAX_NAME_LENGTH,
    MAX_STAFF_NOTE_LENGTH,
)
from turnout.core.exports import unescape_cell
from turnout.imports import vocabulary
from turnout.imports.columns import Column, Subject
from turnout.imports.tables import Record
from turnout.imports.vocabulary import ImportField, normalize_text

MAX_CONTACT_LENGTH = 320
MIN_PHONE_DIGIT_COUNT = 7
ROUNDED_NUMBER_PATTERN = re.compile(r"\+?\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
BRACKETED_EMAIL_PATTERN = re.compile("<([^<>]+)>$")
ZERO_FRACTION_PATTERN = re.compile(r"(\+?\d+)[.,]0")


class SkipReason(models.TextChoices):
    """The labels are written into the file of skipped rows."""

    CANCELLED = "cancelled", "Marked as cancelled, declined or refunded"
    MISSING_NAME = "missing_name", "Needs a first name"
    MISSING_CONTACT = "missing_contact", "Needs an email or a phone number"
    INVALID_EMAIL = "invalid_email", "The email is not an email address"
    INVALID_PHONE = "invalid_phone", "The phone is not a phone number"
    SHORT_PHONE = "short_phone", "The phone number is too short"
    ROUNDED_PHONE = "rounded_phone", "A spreadsheet rounded the phone number"
    LOCAL_PHONE = "local_phone", "The phone number needs a country code"
    LONG_TEXT = "long_text", "A name, company or note is too long"
    KNOWN_EMAIL = "known_email", "The email is already on the list"
    KNOWN_PHONE = "known_phone", "The phone number is already on the list"
    REPEATED_EMAIL = "repeated_email", "Another row has the same email"
    REPEATED_PHONE = "repeated_phone", "Another row has the same phone number"


@dataclass(frozen=True)
class Skip:
    reason: SkipReason
    # The cell that caused it, or the number of the row that this one repeats.
    value: str = ""


class ImportRow(NamedTuple):
    """In a row with a `skip`, an `email` or `phone` that could not be read is None."""

    record: Record
    first_name: str
    last_name: str
    email: str | None
    phone: str | None
    company: str | None
    staff_note: str
    ticket_name: str
    has_buyer_email: bool
    skip: Skip | None


class RowParser:
    """Each field takes the first non-blank cell among its columns, attendee columns first."""

    def __init__(self, columns: Sequence[Column], *, country_code: str | None) -> None:
        self._country_code = country_code
        sorted_columns = sorted(columns, key=lambda column: column.sort_key)
        self._columns = {
            field: [column for column in sorted_columns if column.field == field]
            for field in ImportField
        }
        self._name_columns = sorted(
            self._columns[ImportField.FIRST_NAME] + self._columns[ImportField.FULL_NAME],
            key=lambda column: column.subject,
        )
        self._last_name_columns = {
            subject: self._find_last_name_column(subject) for subject in Subject
        }

    def parse_row(self, record: Record) -> ImportRow:
        cells = record.cells
        first_name, last_name = self._read_name(cells)
        email_text, email_subject = self._read_field(cells, ImportField.EMAIL)
        phone_text, _ = self._read_field(cells, ImportField.PHONE)
        company, _ = self._read_field(cells, ImportField.COMPANY)
        staff_note, _ = self._read_field(cells, ImportField.STAFF_NOTE)
        ticket_name, _ = self._read_field(cells, ImportField.TICKET_TYPE)
        email = parse_email(_extract_email(email_text)) if email_text else None
        phone = self._parse_phone(phone_text) if phone_text else None

        skip = None
        if status := self._find_cancelled_status(cells):
            skip = Skip(SkipReason.CANCELLED, status)
        elif not first_name:
            skip = Skip(SkipReason.MISSING_NAME)
        elif not email_text and not phone_text:
            skip = Skip(SkipReason.MISSING_CONTACT)
        elif email_text and not email:
            skip = Skip(SkipReason.INVALID_EMAIL, email_text)
        elif phone_text and not phone:
            skip = Skip(self._get_phone_skip_reason(phone_text), phone_text)
        elif text := _find_long_text(first_name, last_name, company, staff_note):
            skip = Skip(SkipReason.LONG_TEXT, text)
        return ImportRow(
            record=record,
            first_name=first_name,
            last_name=last_name,
            email=email,
            phone=phone,
            company=company or None,
            staff_note=staff_note,
            ticket_name=ticket_name,
            has_buyer_email=email_subject == Subject.BUYER,
            skip=skip,
        )

    def _read_field(self, cells: list[str], field: ImportField) -> tuple[str, Subject | None]:
        for column in self._columns[field]:
            text = unescape_cell(cells[column.index])
            if text and text.lower() not in vocabulary.EMPTY_VALUES:
                return text, column.subject
        return "", None

    def _read_name(self, cells: list[str]) -> tuple[str, str]:
        for column in self._name_columns:
            if not (text := unescape_cell(cells[column.index])):
                continue
            if column.field == ImportField.FULL_NAME:
                return split_full_name(text)
            return text, self._read_last_name(cells, column.subject)
        return "", self._read_last_name(cells, Subject.ATTENDEE)

    def _read_last_name(self, cells: list[str], subject: Subject) -> str:
        column = self._last_name_columns[subject]
        return unescape_cell(cells[column.index]) if column else ""

    def _find_last_name_column(self, subject: Subject) -> Column | None:
        """Find the last name of `subject`, so that an attendee never gets the buyer's."""
        columns = self._columns[ImportField.LAST_NAME]
        return min(columns, key=lambda column: abs(column.subject - subject), default=None)

    def _find_cancelled_status(self, cells: list[str]) -> str | None:
        for column in self._columns[ImportField.STATUS]:
            if vocabulary.CANCELLED_STATUS_PATTERN.search(normalize_text(cells[column.index])):
                return cells[column.index]
        return None

    def _parse_phone(self, text: str) -> str | None:
        if ROUNDED_NUMBER_PATTERN.fullmatch(text):
            return None
        # A spreadsheet writes 4155550134 as '4155550134, ="4155550134" or 4155550134.0.
        number = _get_first_value(text).strip("'=\"")
        if match := ZERO_FRACTION_PATTERN.fullmatch(number):
            number = match[1]
        # Without a country, phonenumbers knows no international prefix.
        if self._country_code is None:
            number = re.sub("^00", "+", number)
        return parse_phone(number, country_code=self._country_code)

    def _get_phone_skip_reason(self, text: str) -> SkipReason:
        digit_count = sum(character.isdigit() for character in text)
        if ROUNDED_NUMBER_PATTERN.fullmatch(text):
            return SkipReason.ROUNDED_PHONE
        if 0 < digit_count < MIN_PHONE_DIGIT_COUNT:
            return SkipReason.SHORT_PHONE
        if digit_count and self._country_code is None and "+" not in text:
            return SkipReason.LOCAL_PHONE
        return SkipReason.INVALID_PHONE


def split_full_name(text: str) -> tuple[str, str]:
    """Return the first and last name of "Amara Okafor" or "Okafor, Amara"."""
    before_comma, _, after_comma = text.partition(",")
    suffix = normalize_text(after_comma).replace(" ", "")
    if suffix and suffix not in vocabulary.NAME_SUFFIXES:
        return after_comma.strip(), before_comma.strip()
    words = text.split()
    has_honorific = len(words) > 2 and normalize_text(words[0]) in vocabulary.HONORIFICS
    first_name_length = 2 if has_honorific else 1
    return " ".join(words[:first_name_length]), " ".join(words[first_name_length:])


def _get_first_value(text: str) -> str:
    """Google Contacts joins several values with " ::: ", and mail programs with a semicolon."""
    return text[:MAX_CONTACT_LENGTH].partition(":::")[0].partition(";")[0].strip()


def _extract_email(text: str) -> str:
    """Return the address in "Amara <amara@example.org>" or "mailto:amara@example.org"."""
    value = _get_first_value(text)
    match = BRACKETED_EMAIL_PATTERN.search(value)
    return (match[1] if match else value).removeprefix("mailto:")


def _find_long_text(first_name: str, last_name: str, company: str, staff_note: str) -> str | None:
    limits = (
        (first_name, MAX_NAME_LENGTH),
        (last_name, MAX_NAME_LENGTH),
        (company, MAX_COMPANY_LENGTH),
        (staff_note, MAX_STAFF_NOTE_LENGTH),
    )
    return next((text for text, limit in limits if len(text) > limit), None)
