"""What attendees did on their own page, kept so that they can undo that and nothing else."""

from django.db import models

from turnout.attendees.models import Attendee
from turnout.events.models import TicketType


class OwnCancellation(models.Model):
    attendee = models.OneToOneField(
        Attendee, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    # The attendee's revision after cancelling. Any later change to the attendee ends the undo.
    revision = models.PositiveBigIntegerField()
    was_invitation = models.BooleanField()


class ModeSwitch(models.Model):
    """The attendee's latest switch between in person and online."""

    attendee = models.OneToOneField(
        Attendee, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    from_ticket_type = models.ForeignKey(TicketType, on_delete=models.CASCADE, related_name="+")
    to_ticket_type = models.ForeignKey(TicketType, on_delete=models.CASCADE, related_name="+")
