import socket
import uuid
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.webhooks.receiver import SECRET, run_receiver
from turnout.webhooks import sender
from turnout.webhooks.messages import DeliveryError, WebhookMessage

NOW = datetime(2030, 3, 1, 12, 0, tzinfo=UTC)
MESSAGE = WebhookMessage(uuid.uuid4(), "attendees.updated", NOW, {"name": "Núñez 田中"})


@pytest.fixture
def receiver():
    with run_receiver() as receiver:
        yield receiver


def get_delivery_error(url):
    with pytest.raises(DeliveryError) as error_info:
        sender.send_webhook(MESSAGE, url=url, secret=SECRET)
    return error_info.value


def test_request_passes_the_reference_librarys_verification(receiver):
    sender.send_webhook(MESSAGE, url=receiver.url, secret=SECRET)

    assert receiver.list_verified_payloads() == [
        {"type": "attendees.updated", "timestamp": "2030-03-01T12:00:00Z", "data": MESSAGE.data}
    ]


def test_webhook_id_is_the_message_id(receiver):
    sender.send_webhook(MESSAGE, url=receiver.url, secret=SECRET)

    [(headers, _)] = receiver.requests
    assert headers["webhook-id"] == str(MESSAGE.id)


@pytest.mark.parametrize("status", [400, 410, 500])
def test_error_status_is_a_refusal(receiver, status):
    receiver.response_status = status

    assert get_delivery_error(receiver.url).reason == "refused"


def test_redirect_is_not_followed(receiver):
    receiver.response_status = 307
    receiver.response_headers = {"Location": f"{receiver.url}/moved"}

    assert get_delivery_error(receiver.url).reason == "refused"
    assert len(receiver.requests) == 1


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [
        ("120", 120),
        ("Fri, 01 Mar 2030 12:05:00 GMT", 300),
        ("9" * 400, 3600),
        ("-5", 0),
        ("soon", 0),
    ],
    ids=["seconds", "date", "beyond the limit", "negative", "malformed"],
)
def test_retry_after_is_read(receiver, header, expected_seconds):
    receiver.response_status = 429
    receiver.response_headers = {"Retry-After": header}

    with time_machine.travel(NOW, tick=False):
        error = get_delivery_error(receiver.url)

    assert error.retry_after == timedelta(seconds=expected_seconds)


def test_hanging_receiver_times_out(receiver, monkeypatch):
    monkeypatch.setattr(sender, "TIMEOUT_SECONDS", 0.2)
    receiver.is_responding.clear()

    assert get_delivery_error(receiver.url).reason == "timeout"


def test_port_without_a_listener_is_unreachable():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        error = get_delivery_error(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")

    assert error.reason == "unreachable"
