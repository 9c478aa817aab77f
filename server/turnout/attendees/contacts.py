from typing import Any

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator

from turnout.core.errors import InvalidFieldError

MAX_EMAIL_LENGTH = 254
# The default allowlist accepts name@localhost.
validate_email = EmailValidator(allowlist=[])


def parse_email(text: str) -> str | None:
    """Return the address in lower case, or None if `text` is not an email address."""
    email = text.lower()
    try:
        validate_email(email)
    except ValidationError:
        return None
    return email if len(email) <= MAX_EMAIL_LENGTH else None


def parse_phone(text: str, *, country_code: str | None) -> str | None:
    """Return the number in E.164, reading a local form in `country_code`, or None if invalid."""
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException:
        return None
    if (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_contact_fields(
    fields: dict[str, Any], *, country_code: str | None, is_queued: bool
) -> tuple[dict[str, Any], str]:
    """Return `fields` with `email` and `phone` normalized, and the text of any unreadable value.

    An unreadable value raises InvalidFieldError, unless the change was queued offline: its author
    can no longer correct it, so the field is dropped and the caller keeps the returned text.
    """
    normalized_fields = dict(fields)
    unreadable_values = []
    for name in ("email", "phone"):
        if not (text := fields.get(name)):
            continue
        value = (
            parse_email(text) if name == "email" else parse_phone(text, country_code=country_code)
        )
        if value:
            normalized_fields[name] = value
        elif is_queued:
            unreadable_values.append(normalized_fields.pop(name))
        else:
            raise InvalidFieldError(
                field=name, code=f"invalid_{name}", message=f"The {name} value is not valid."
            )
    return normalized_fields, " ".join(unreadable_values)
