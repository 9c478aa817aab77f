import asyncio
import logging
import uuid

import httpx
import pytest
from django.conf import settings

from tests.factories import create_attendee
from turnout.core.body_limit import limit_body_size
from turnout.core.log_formatter import RedactingFormatter


def format_log(message, *args):
    record = logging.LogRecord("django.request", logging.WARNING, "", 0, message, args, None)
    return RedactingFormatter().format(record)


def post_to_limited_application(**request_options):
    async def fail_test(*_):
        pytest.fail("The request reached the application.")

    async def send_request():
        transport = httpx.ASGITransport(limit_body_size(fail_test))
        async with httpx.AsyncClient(transport=transport) as client:
            return await client.post("http://testserver/sync", **request_options)

    return asyncio.run(send_request())


def test_personal_link_is_redacted_from_logs(event):
    token = create_attendee(event).portal_token

    assert format_log("Not Found: %s", f"/p/{token}/pay") == "Not Found: /p/[redacted]/pay"


def test_event_id_stays_in_logs():
    path = f"/events/{uuid.uuid4()}/attendees"

    assert format_log("%s", path) == path


def test_row_values_of_a_database_error_are_redacted_from_logs():
    assert "secret" not in format_log("null value\nDETAIL:  Failing row contains (secret).")


def test_oversized_body_is_refused_before_it_is_read():
    headers = {"Content-Length": str(settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)}

    assert post_to_limited_application(headers=headers).json()["code"] == "request_too_large"


def test_body_of_unknown_length_is_refused():
    response = post_to_limited_application(headers={"Transfer-Encoding": "chunked"})

    assert response.status_code == 411


def test_page_has_the_security_headers(client, event):
    response = client.get(f"/p/{create_attendee(event).portal_token}")

    assert "default-src 'self'" in response["Content-Security-Policy"]
    assert response["Referrer-Policy"] == "same-origin"
    assert response["X-Content-Type-Options"] == "nosniff"


def test_unknown_api_route_gets_the_error_body(client):
    assert client.get("/nothing").json()["code"] == "not_found"
