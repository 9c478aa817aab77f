from django.contrib.postgres.fields import ArrayField
from django.db import models

from turnout.core.models import Job
from turnout.events.models import Event


class BadgeSize(models.TextChoices):
    CARD = "4x3"
    A6 = "a6"
    LABEL = "label"


class BadgeBatch(Job):
    """The PDF of all of an event's badges. A new request replaces the event's earlier batch."""

    class Status(models.TextChoices):
        RENDERING = "rendering"
        READY = "ready"
        FAILED = "failed"

    event = models.OneToOneField(Event, on_delete=models.CASCADE, related_name="badge_batch")
    size = models.CharField(max_length=8, choices=BadgeSize)
    status = models.CharField(max_length=16, choices=Status, default=Status.RENDERING)
    # In page order.
    attendee_ids = ArrayField(models.UUIDField())
    total_count = models.PositiveIntegerField()
    rendered_count = models.PositiveIntegerField(default=0)
    # In the database, so that the names in it go with the row and every process can read it.
    content = models.BinaryField(default=b"")


class BadgeBatchPart(models.Model):
    """Consecutive pages of a batch, kept until the last part is rendered."""

    batch = models.ForeignKey(BadgeBatch, on_delete=models.CASCADE, related_name="parts")
    start_index = models.PositiveIntegerField()
    content = models.BinaryField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["batch", "start_index"], name="unique_part")]
