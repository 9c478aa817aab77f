"""How a send can fail. The SMTP sender and every SmsSender raise only these errors."""

from typing import ClassVar

from turnout.messaging.models import DeliveryReason


class SendError(Exception):
    reason: ClassVar[DeliveryReason]


class ServerUnavailableError(SendError):
    """The server accepts nothing at present, so every delivery on its channel has to wait."""

    reason = DeliveryReason.SERVER_UNAVAILABLE


class TemporarySendError(SendError):
    """This delivery may succeed on a retry."""

    reason = DeliveryReason.TEMPORARY_FAILURE


class PermanentSendError(SendError):
    """The server has refused this delivery."""

    reason = DeliveryReason.REFUSED
