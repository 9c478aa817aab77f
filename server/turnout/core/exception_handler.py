import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from django.http import Http404
from djangorestframework_camel_case.util import camelize
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from turnout.core.errors import ServiceError, UnavailableError

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, ValidationError):
        exception = convert_validation_error(exception)
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed: %s", exception)
        exception = UnavailableError("unavailable", "The database is unavailable.")
    if isinstance(exception, ServiceError):
        body = {"code": exception.code, "message": exception.message, "details": exception.details}
        return Response(body, status=exception.status_code)
    if isinstance(exception, Http404):
        exception = NotFound()

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = {"code": exception.get_codes(), "message": str(exception), "details": {}}
    return response


def convert_validation_error(error: ValidationError) -> ServiceError:
    field_errors = list(_flatten_errors(camelize(error.get_full_details()), path=[]))
    message = " ".join(f"{item['field'] or 'body'}: {item['message']}" for item in field_errors)
    return ServiceError("validation_error", message, {"fields": field_errors})


def _flatten_errors(node: Any, *, path: list[str]) -> Iterator[dict[str, str]]:
    """Yield each error of a nested DRF error tree with a dotted path, as in ticketTypes.0.name."""
    if _is_leaf(node):
        field = ".".join(segment for segment in path if segment != "nonFieldErrors")
        yield {"field": field, "code": node["code"], "message": str(node["message"])}
        return
    for key, child in node.items() if isinstance(node, dict) else enumerate(node):
        yield from _flatten_errors(child, path=path if _is_leaf(child) else [*path, str(key)])


def _is_leaf(node: Any) -> bool:
    return isinstance(node, dict) and isinstance(node.get("message"), str)
