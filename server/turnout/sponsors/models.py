from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.accounts.models import User
from turnout.attendees.models import Attendee
from turnout.core.models import Job, UUIDModel
from turnout.events.models import Event

PASS_CODE_PREFIX_LENGTH = 8


class Sponsor(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="sponsors")
    name = models.CharField(max_length=120)
    contact_email = models.EmailField()


class Lead(UUIDModel):
    """Read leads through `selectors.filter_shareable_leads`, which honours opt-outs."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="leads")
    sponsor = models.ForeignKey(Sponsor, on_delete=models.CASCADE, related_name="leads")
    attendee = models.ForeignKey(Attendee, on_delete=models.CASCADE, related_name="leads")
    # Null when the attendee shared their details from their own page.
    captured_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    # Lets an offline phone recognize a repeat scan. It is too short to pass the door.
    pass_code_prefix = models.CharField(max_length=PASS_CODE_PREFIX_LENGTH, blank=True)
    note = models.TextField(blank=True)
    rating = models.PositiveSmallIntegerField(null=True)
    captured_at = models.DateTimeField(default=timezone.now)
    # Null until the lead, as last edited, has been emailed to the sponsor.
    delivered_at = models.DateTimeField(null=True)
    # Stamped from the event's revision counter at each edit.
    revision = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["sponsor", "attendee"], name="one_lead_per_sponsor"),
            models.CheckConstraint(condition=Q(rating__range=(1, 5)), name="rating_from_1_to_5"),
        ]
        indexes = [
            models.Index(fields=["event", "revision"], name="lead_feed"),
            models.Index(fields=["sponsor"], condition=Q(delivered_at=None), name="lead_unsent"),
        ]


class LeadDelivery(Job):
    """The latest request to email a sponsor its leads."""

    sponsor = models.OneToOneField(Sponsor, on_delete=models.CASCADE, related_name="delivery")
    sent_at = models.DateTimeField(null=True)

    @property
    def status(self) -> str:
        if self.due_at:
            return "sending"
        return "sent" if self.sent_at else "failed"
