from django.db import models

from turnout.events.models import Event


class CrmCursor(models.Model):
    """How far an event's change feed has been copied into the webhook outbox."""

    event = models.OneToOneField(
        Event, primary_key=True, on_delete=models.CASCADE, related_name="crm_cursor"
    )
    next_revision = models.PositiveBigIntegerField(default=0)
