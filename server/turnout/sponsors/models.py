from django.db import models

from turnout.core.models import UUIDModel
from turnout.events.models import Event


class Sponsor(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="sponsors")
    name = models.CharField(max_length=120)
    contact_email = models.EmailField()
