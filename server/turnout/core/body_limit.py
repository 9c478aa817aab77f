import json
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings

ASGIApplication = Callable[[Any, Any, Any], Awaitable[None]]


def limit_body_size(application: ASGIApplication) -> ASGIApplication:
    """Refuse an oversized body from its headers. DRF's parsers bypass Django's own limit."""

    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope.get("headers", ()))
        byte_limit = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if b"transfer-encoding" in headers:
            await _send_error(send, 411, "length_required", "A body requires Content-Length.")
        elif int(headers.get(b"content-length", 0)) > byte_limit:
            await _send_error(send, 413, "request_too_large", f"The limit is {byte_limit} bytes.")
        else:
            await application(scope, receive, send)

    return handle_request


async def _send_error(send: Any, status: int, code: str, message: str) -> None:
    body = json.dumps({"code": code, "message": message, "details": {}}).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": body})
