"""Errors that services raise. Each becomes the API's error body: {code, message, details}."""

from typing import Any


class ServiceError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class InvalidFieldError(ServiceError):
    """One invalid input field, reported in the same form as a serializer's validation error."""

    def __init__(self, *, field: str, code: str, message: str) -> None:
        field_error = {"field": field, "code": code, "message": message}
        super().__init__("validation_error", message, {"fields": [field_error]})


class ForbiddenError(ServiceError):
    status_code = 403


class NotFoundError(ServiceError):
    status_code = 404


class ConflictError(ServiceError):
    status_code = 409


class PayloadTooLargeError(ServiceError):
    status_code = 413


class RateLimitError(ServiceError):
    status_code = 429


class UnavailableError(ServiceError):
    status_code = 503
