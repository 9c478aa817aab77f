from django.db import models
from django.db.models import F, Q
from django.urls import reverse
from django.utils import timezone
from django.utils.functional import cached_property

from turnout.core.models import UUIDModel
from turnout.events.models import Event, Membership

MAX_ANNOUNCEMENT_LENGTH = 280


class Speaker(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="speakers")
    name = models.CharField(max_length=120)
    # Job title and company.
    headline = models.CharField(max_length=120, null=True)
    bio = models.TextField(null=True)
    # Names the stored file and its URL. Each upload gets a new id, so clients may cache it.
    photo_id = models.UUIDField(null=True)

    class Meta:
        ordering = ["name", "id"]

    @property
    def photo_url(self) -> str | None:
        return reverse("speaker-photo", args=[self.photo_id]) if self.photo_id else None

    @property
    def initials(self) -> str:
        first_word, *other_words = self.name.split()
        return "".join(word[0] for word in [first_word, *other_words[-1:]]).upper()


class Session(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="sessions")
    title = models.CharField(max_length=120)
    description = models.TextField(null=True)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    room = models.CharField(max_length=60, null=True)
    speakers = models.ManyToManyField(Speaker, related_name="sessions")

    class Meta:
        ordering = ["starts_at", "room", "id"]
        constraints = [
            models.CheckConstraint(
                condition=Q(ends_at__gt=F("starts_at")), name="session_ends_after_start"
            )
        ]

    @cached_property
    def speaker_list(self) -> list[Speaker]:
        """`list_sessions_and_speakers` sets this, which spares a query for each session."""
        return list(self.speakers.all())


class Announcement(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="announcements")
    text = models.CharField(max_length=MAX_ANNOUNCEMENT_LENGTH)
    to_signage = models.BooleanField(default=True)
    posted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["-posted_at", "id"]


class PushRegistration(models.Model):
    """A connected device that has opted in to announcements. Any web process can count these."""

    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="+")
    device_id = models.CharField(max_length=64)
    socket_id = models.CharField(max_length=32, unique=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "device_id"], name="one_push_per_device")
        ]
