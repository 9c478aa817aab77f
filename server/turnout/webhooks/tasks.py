from datetime import timedelta

from django.utils import timezone

from turnout.core.jobs import periodic_task
from turnout.webhooks.models import WebhookDelivery

RETENTION = timedelta(days=90)


@periodic_task(interval=timedelta(hours=1))
def delete_old_deliveries() -> None:
    WebhookDelivery.objects.filter(delivered_at__lt=timezone.now() - RETENTION).delete()
