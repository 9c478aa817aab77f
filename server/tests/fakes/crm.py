from tests.fakes.webhooks import FakeReceiver
from turnout.webhooks.messages import WebhookMessage


class FakeCrmExport(FakeReceiver):
    def export_records(self, message: WebhookMessage) -> None:
        self.receive_message(message)
