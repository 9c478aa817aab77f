import time
from datetime import timedelta

from django.utils import timezone

from turnout.core.jobs import periodic_task
from turnout.messaging import sending
from turnout.messaging.automations import queue_due_reminders
from turnout.messaging.models import DailyUsage


@periodic_task(interval=timedelta(seconds=2))
def send_transactional_deliveries() -> None:
    sending.send_due_deliveries(is_bulk=False)


@periodic_task(interval=timedelta(seconds=2))
def send_bulk_messages() -> None:
    deadline = time.monotonic() + sending.RUN_SECONDS
    while sending.start_next_message() and time.monotonic() < deadline:
        pass
    sending.send_due_deliveries(is_bulk=True)


@periodic_task(interval=timedelta(seconds=15))
def queue_default_reminders() -> None:
    queue_due_reminders()


@periodic_task(interval=timedelta(hours=1))
def delete_past_daily_usage() -> None:
    DailyUsage.objects.filter(day__lt=timezone.now().date()).delete()
