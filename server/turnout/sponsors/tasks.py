from datetime import timedelta

from turnout.core.jobs import periodic_task
from turnout.sponsors import delivery


@periodic_task(interval=timedelta(minutes=1))
def queue_closing_lead_deliveries() -> None:
    delivery.queue_closing_deliveries()


@periodic_task(interval=timedelta(seconds=5))
def send_due_lead_deliveries() -> None:
    delivery.send_due_deliveries()
