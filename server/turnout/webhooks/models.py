from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from turnout.core.models import Job
from turnout.events.models import Event


class Destination(models.TextChoices):
    SIGNAGE = "signage"
    CRM = "crm"


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


class FailureReason(models.TextChoices):
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    REFUSED = "refused"


class WebhookDelivery(Job):
    """One message in the outbox. Its id is the `webhook-id` of every attempt.

    It stores ids and no data. Each attempt builds the payload from the current rows, so a retry
    never sends what has since been changed, deleted or withheld.
    """

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="webhook_deliveries")
    destination = models.CharField(max_length=16, choices=Destination)
    type = models.CharField(max_length=32)
    record_ids = ArrayField(models.UUIDField(), default=list)
    status = models.CharField(max_length=16, choices=DeliveryStatus, default=DeliveryStatus.PENDING)
    failure_reason = models.CharField(max_length=16, choices=FailureReason, null=True)
    delivered_at = models.DateTimeField(null=True)


class DestinationLease(models.Model):
    """Limits a destination to one worker at a time, and pauses it after a failure."""

    destination = models.CharField(primary_key=True, max_length=16, choices=Destination)
    available_at = models.DateTimeField(default=timezone.now)
