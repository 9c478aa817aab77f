from collections.abc import Mapping
from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize
from rest_framework import renderers


class JSONRenderer(renderers.JSONRenderer):
    """Renders with orjson, which encodes UUIDs and datetimes without calling back into Python."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        try:
            return orjson.dumps(data, option=orjson.OPT_UTC_Z)
        except orjson.JSONEncodeError:
            # An error message can echo a lone surrogate, which only DRF's encoder can escape.
            return super().render(data, accepted_media_type, renderer_context)


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts snake_case keys to camelCase. Each distinct key is converted once."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return super().render(_camelize_keys(data), accepted_media_type, renderer_context)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {_camelize_key(key): _camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list | tuple):
        return [_camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def _camelize_key(key: str) -> str:
    [camel_case_key] = camelize({key: None})
    return str(camel_case_key)
