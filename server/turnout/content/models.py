from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.core.models import UUIDModel
from turnout.events.models import Event


class ContentKind(models.TextChoices):
    PRESENTATION = "presentation"
    LINK = "link"


class ContentAudience(models.TextChoices):
    REGISTERED = "registered"
    ATTENDED = "attended"


class ContentItem(UUIDModel):
    """An uploaded file or a web address on the attendees' pages."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="content_items")
    kind = models.CharField(max_length=16, choices=ContentKind)
    title = models.CharField(max_length=120)
    audience = models.CharField(
        max_length=16, choices=ContentAudience, default=ContentAudience.REGISTERED
    )
    url = models.CharField(max_length=2000, null=True)
    # Stored under the item's id. No URL maps to the storage: `pages.py` serves the file.
    file = models.FileField(upload_to="content", blank=True)
    file_name = models.CharField(max_length=200, null=True)
    byte_count = models.PositiveIntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.CheckConstraint(
                condition=Q(url=None) ^ Q(file=""), name="content_has_either_url_or_file"
            )
        ]


class CertificateSettings(models.Model):
    """An event without a row uses the defaults."""

    event = models.OneToOneField(Event, primary_key=True, on_delete=models.CASCADE)
    is_enabled = models.BooleanField(default=True)
    title = models.CharField(max_length=60, default="Certificate of attendance")
    signer_name = models.CharField(max_length=80, blank=True)
    signer_role = models.CharField(max_length=80, blank=True)
