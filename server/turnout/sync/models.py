from django.db import models

from turnout.events.models import Event


class AppliedOperation(models.Model):
    """The id of an applied edit. A replay of it would overwrite the edits made since."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="applied_operations")
    operation_id = models.UUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["event", "operation_id"], name="one_applied_operation")
        ]
