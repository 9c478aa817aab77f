from datetime import timedelta

from django.conf import settings
from django.db import connection
from django.utils import timezone

from turnout.core.jobs import periodic_task
from turnout.core.models import RateLimitCounter


@periodic_task(interval=timedelta(minutes=10))
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()


@periodic_task(interval=timedelta(minutes=10))
def delete_consumed_broker_messages() -> None:
    """Celery's PostgreSQL transport marks a consumed message as invisible and never deletes it."""
    if not settings.REDIS_URL:
        with connection.cursor() as cursor:
            cursor.execute("DELETE FROM kombu_message WHERE NOT visible")
