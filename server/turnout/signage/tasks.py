from datetime import timedelta

from turnout.core.jobs import periodic_task
from turnout.signage.feed import build_feed_data, get_signage_feed
from turnout.webhooks.models import Destination, WebhookDelivery
from turnout.webhooks.outbox import send_due_deliveries


@periodic_task(interval=timedelta(seconds=3))
def publish_signage_messages() -> None:
    if feed := get_signage_feed():
        send_due_deliveries(
            Destination.SIGNAGE,
            deliveries=WebhookDelivery.objects.all(),
            build_data=build_feed_data,
            send_message=feed.publish_message,
        )
