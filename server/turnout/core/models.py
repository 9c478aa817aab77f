import uuid

from django.db import models
from django.utils import timezone


class UUIDModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class Job(UUIDModel):
    """A unit of background work. `core.jobs.claim_due_jobs` leases it to one worker."""

    # The time of the next attempt or the end of the current lease; null once the job has ended.
    due_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)
    attempt_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class RateLimitCounter(models.Model):
    """The number of requests for one key in one fixed window, shared by all web processes."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
