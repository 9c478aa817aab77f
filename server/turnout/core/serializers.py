import base64
from datetime import UTC, datetime
from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers
from rest_framework.fields import empty
from rest_framework.request import Request

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


class Serializer(serializers.Serializer[Any]):
    """Base of the serializers that have no model."""


class InstantField(serializers.DateTimeField):
    """A datetime within a range in which date arithmetic cannot overflow."""

    default_error_messages = {"out_of_range": "The year must be between 1970 and 2199."}

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MIN_INSTANT <= instant < MAX_INSTANT:
            self.fail("out_of_range")
        return instant


class LineField(serializers.CharField):
    """Single-line text: each run of whitespace, line breaks included, becomes one space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class Base64Field(serializers.CharField):
    """Validates to the decoded bytes."""

    default_error_messages = {"invalid": "The value is not base64."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        # CharField's validators visit each character in Python, which takes a second for 10 MB.
        self.validators = []

    def run_validation(self, data: Any = empty) -> Any:
        # CharField returns "" for blank input without calling `to_internal_value`.
        return super().run_validation(data) or b""

    def to_internal_value(self, data: Any) -> bytes:  # type: ignore[override]
        text = super().to_internal_value(data)
        try:
            return base64.b64decode("".join(text.split()), validate=True)
        except ValueError:
            self.fail("invalid")


class EmailField(serializers.EmailField):
    """An email address in lower case, the form in which addresses are stored and compared."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"max_length": 254, **kwargs})

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


def validate_body(
    request: Request, serializer_class: type[serializers.BaseSerializer[Any]]
) -> dict[str, Any]:
    """Return the validated request body. A PATCH body may omit any field."""
    serializer = serializer_class(data=request.data, partial=request.method == "PATCH")
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_query(
    request: Request, serializer_class: type[serializers.BaseSerializer[Any]]
) -> dict[str, Any]:
    serializer = serializer_class(data=underscoreize(request.query_params.dict()))
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
