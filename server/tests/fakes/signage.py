from tests.fakes.webhooks import FakeReceiver
from turnout.webhooks.messages import WebhookMessage


class FakeSignageFeed(FakeReceiver):
    def publish_message(self, message: WebhookMessage) -> None:
        self.receive_message(message)
