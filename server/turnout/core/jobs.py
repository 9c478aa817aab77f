"""Background work is rows in PostgreSQL: beat triggers a task, and the task claims due rows."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from celery import current_app, shared_task
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from turnout.core.models import Job

JobT = TypeVar("JobT", bound=Job)
TaskFunction = Callable[[], None]


def periodic_task(*, interval: timedelta) -> Callable[[TaskFunction], TaskFunction]:
    """Register a function in a `tasks` module as a Celery task that beat sends every `interval`."""

    def register_task(function: TaskFunction) -> TaskFunction:
        name = f"{function.__module__}.{function.__name__}"
        shared_task(name=name)(function)
        current_app.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            # A later trigger does the same work, so triggers do not pile up behind a busy worker.
            "options": {"expires": max(interval.total_seconds(), 60)},
        }
        return function

    return register_task


def claim_due_jobs(jobs: QuerySet[JobT], *, limit: int, lease: timedelta) -> list[JobT]:
    """Lease up to `limit` due jobs. A job that is not ended within `lease` becomes due again."""
    now = timezone.now()
    with transaction.atomic():
        due_jobs = jobs.filter(due_at__lte=now).order_by("due_at")
        claimed_jobs = list(due_jobs.select_for_update(skip_locked=True, of=["self"])[:limit])
        jobs.filter(pk__in=[job.pk for job in claimed_jobs]).update(
            due_at=now + lease, attempt_count=F("attempt_count") + 1
        )
    for job in claimed_jobs:
        job.attempt_count += 1
    return claimed_jobs


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return an exponential backoff delay: 10 s after the first attempt, at most one hour."""
    return timedelta(seconds=min(10 * 2 ** (attempt_count - 1), 3600))
