from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from turnout.core.errors import PayloadTooLargeError


class SizeLimitedJSONParser(JSONParser):
    """Parse camelCase JSON. DRF reads the request stream, which bypasses Django's size limit."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        byte_limit = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if parser_context and int(parser_context["request"].headers["Content-Length"]) > byte_limit:
            raise PayloadTooLargeError(
                "request_too_large", f"The request body exceeds {byte_limit} bytes."
            )
        try:
            return CamelCaseJSONParser().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
