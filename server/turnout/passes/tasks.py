from datetime import timedelta

from django.utils import timezone

from turnout.core.jobs import claim_due_jobs, periodic_task
from turnout.passes.batches import continue_badge_batch
from turnout.passes.models import BadgeBatch

BATCH_RETENTION = timedelta(days=1)


@periodic_task(interval=timedelta(seconds=2))
def render_badge_batches() -> None:
    batches = BadgeBatch.objects.select_related("event")
    for batch in claim_due_jobs(batches, limit=1, lease=timedelta(minutes=2)):
        continue_badge_batch(batch=batch)


@periodic_task(interval=timedelta(minutes=10))
def delete_old_badge_batches() -> None:
    BadgeBatch.objects.filter(created_at__lt=timezone.now() - BATCH_RETENTION).only("id").delete()
