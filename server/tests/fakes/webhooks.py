from collections import deque
from typing import ClassVar

from turnout.webhooks.messages import DeliveryError, WebhookMessage

MAX_MESSAGE_COUNT = 1000


class FakeReceiver:
    """Records messages in its class, because each task run creates a new provider instance."""

    messages: ClassVar[deque[WebhookMessage]]
    # Raised for every message while it is set.
    error: ClassVar[DeliveryError | None]

    def __init_subclass__(cls) -> None:
        cls.reset_state()

    @classmethod
    def reset_state(cls) -> None:
        cls.messages = deque(maxlen=MAX_MESSAGE_COUNT)
        cls.error = None

    def receive_message(self, message: WebhookMessage) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)
