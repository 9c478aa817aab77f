import logging
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl, urlsplit

import pytest

from turnout.messaging.errors import PermanentSendError, ServerUnavailableError, TemporarySendError
from turnout.messaging.kannel import KannelSender
from turnout.messaging.sms import count_segments, is_gsm7
from turnout.messaging.wording import WORDING

PASSWORD = "gateway-secret"


class GatewayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.urls.append(urlsplit(self.path))
        self.send_response(self.server.status_code)
        self.end_headers()

    def log_message(self, *args):
        pass


@pytest.fixture
def gateway(settings):
    server = HTTPServer(("127.0.0.1", 0), GatewayHandler)
    server.urls, server.status_code = [], 202
    threading.Thread(target=server.serve_forever, args=[0.01]).start()
    settings.KANNEL_URL = f"http://127.0.0.1:{server.server_port}"
    settings.KANNEL_USERNAME, settings.KANNEL_PASSWORD = "turnout", PASSWORD
    yield server
    server.shutdown()
    server.server_close()


def send_sms(text="Hello"):
    KannelSender().send_sms(to="+447700900123", text=text)


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("a" * 160, 1),
        ("a" * 161, 2),
        ("a" * 306, 2),
        ("a" * 307, 3),
        ("€" * 80, 1),
        ("€" * 81, 2),
        ("€" * 153, 3),
        ("я" * 70, 1),
        ("я" * 71, 2),
        ("я" * 135, 3),
        ("🎉" * 36, 2),
    ],
)
def test_segment_count(text, expected_count):
    assert count_segments(text) == expected_count


@pytest.mark.parametrize("template", WORDING)
def test_default_sms_wording_is_gsm7(template):
    assert is_gsm7(WORDING[template].sms_body)


def test_kannel_request_has_the_sendsms_parameters(gateway):
    send_sms("Café & more")

    [url] = gateway.urls
    assert url.path == "/cgi-bin/sendsms"
    assert dict(parse_qsl(url.query)) == {
        "username": "turnout",
        "password": PASSWORD,
        "from": "Turnout",
        "to": "+447700900123",
        "text": "Café & more",
        "charset": "UTF-8",
    }


def test_text_outside_gsm7_is_sent_as_ucs2(gateway):
    send_sms("Dvořák")

    assert ("coding", "2") in parse_qsl(gateway.urls[0].query)


@pytest.mark.parametrize(
    ("status_code", "error_class"),
    [
        (400, PermanentSendError),
        (403, PermanentSendError),
        (500, TemporarySendError),
        (503, TemporarySendError),
    ],
)
def test_kannel_status_decides_whether_to_retry(gateway, status_code, error_class):
    gateway.status_code = status_code

    with pytest.raises(error_class):
        send_sms()


def test_stopped_gateway_is_unavailable(gateway):
    gateway.shutdown()
    gateway.server_close()

    with pytest.raises(ServerUnavailableError):
        send_sms()


def test_password_is_in_no_log_or_error(gateway, caplog):
    caplog.set_level(logging.DEBUG)
    gateway.status_code = 403

    with pytest.raises(PermanentSendError) as error:
        send_sms()

    assert PASSWORD not in caplog.text + str(error.value)
