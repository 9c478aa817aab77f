from http import HTTPStatus

import httpx
from django.conf import settings

from turnout.messaging.errors import PermanentSendError, ServerUnavailableError, TemporarySendError
from turnout.messaging.sms import is_gsm7

TIMEOUT_SECONDS = 10
UCS2_CODING = "2"

# httpx logs each URL of a Client at INFO level, and Kannel's URL contains the password.
# A transport sends the request without logging it.
_transport = httpx.HTTPTransport()


class KannelSender:
    """An SmsSender for the `sendsms` interface of a Kannel smsbox at KANNEL_URL."""

    def send_sms(self, *, to: str, text: str) -> None:
        parameters = {
            "username": settings.KANNEL_USERNAME,
            "password": settings.KANNEL_PASSWORD,
            "from": settings.KANNEL_SENDER,
            "to": to,
            "text": text,
            "charset": "UTF-8",
        }
        if not is_gsm7(text):
            parameters["coding"] = UCS2_CODING
        request = httpx.Request(
            "GET",
            f"{settings.KANNEL_URL.rstrip('/')}/cgi-bin/sendsms",
            params=parameters,
            extensions={"timeout": httpx.Timeout(TIMEOUT_SECONDS).as_dict()},
        )
        try:
            response = _transport.handle_request(request)
            response.read()
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise ServerUnavailableError(f"Kannel connect failed: {type(error).__name__}") from None
        except httpx.TransportError as error:
            raise TemporarySendError(f"The Kannel request failed: {type(error).__name__}") from None
        if response.status_code != HTTPStatus.ACCEPTED:
            error_class = TemporarySendError if response.is_server_error else PermanentSendError
            raise error_class(f"Kannel responded with status {response.status_code}.")
