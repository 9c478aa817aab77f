from django.db import models

from turnout.attendees.models import Attendee
from turnout.core.models import Job


class Delivery(Job):
    """One pass email to one attendee."""

    attendee = models.ForeignKey(Attendee, on_delete=models.CASCADE, related_name="deliveries")
    sent_at = models.DateTimeField(null=True)
