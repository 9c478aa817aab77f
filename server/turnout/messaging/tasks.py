from datetime import timedelta

from django.utils import timezone

from turnout.core.jobs import claim_due_jobs, periodic_task
from turnout.messaging.emails import build_pass_email
from turnout.messaging.models import Delivery


@periodic_task(interval=timedelta(seconds=2))
def send_due_deliveries() -> None:
    deliveries = Delivery.objects.select_related("attendee__event__owner", "attendee__ticket_type")
    for delivery in claim_due_jobs(deliveries, limit=50, lease=timedelta(minutes=2)):
        build_pass_email(delivery.attendee).send()
        delivery.due_at = None
        delivery.sent_at = timezone.now()
        delivery.save()
