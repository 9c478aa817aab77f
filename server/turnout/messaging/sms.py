from typing import Protocol

from django.conf import settings

from turnout.core.errors import ConflictError
from turnout.core.providers import load_provider
from turnout.messaging.errors import ServerUnavailableError

# The alphabet of 3GPP TS 23.038. An extension character takes two septets.
GSM7_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM7_EXTENSION_CHARACTERS = frozenset("\f^{}\\[~]|€")
GSM7_CHARACTERS = GSM7_BASIC_CHARACTERS | GSM7_EXTENSION_CHARACTERS


class SmsSender(Protocol):
    def send_sms(self, *, to: str, text: str) -> None:
        """Submit `text` to the E.164 number `to`, or raise a subclass of `errors.SendError`."""


def is_sms_available() -> bool:
    return bool(settings.SMS_SENDER)


def require_sms() -> None:
    if not is_sms_available():
        raise ConflictError("sms_unavailable", "The SMS_SENDER setting is empty.")


def get_sms_sender() -> SmsSender:
    sender: SmsSender | None = load_provider(settings.SMS_SENDER)
    if sender is None:
        raise ServerUnavailableError("The SMS_SENDER setting is empty.")
    return sender


def is_gsm7(text: str) -> bool:
    return GSM7_CHARACTERS.issuperset(text)


def count_segments(text: str) -> int:
    if is_gsm7(text):
        widths = [2 if character in GSM7_EXTENSION_CHARACTERS else 1 for character in text]
        single_capacity, multipart_capacity = 160, 153
    else:
        widths = [2 if ord(character) > 0xFFFF else 1 for character in text]
        single_capacity, multipart_capacity = 70, 67
    if sum(widths) <= single_capacity:
        return 1
    # A character of width 2 is never split between two segments.
    segment_count, used_capacity = 1, 0
    for width in widths:
        if used_capacity + width > multipart_capacity:
            segment_count, used_capacity = segment_count + 1, 0
        used_capacity += width
    return segment_count
