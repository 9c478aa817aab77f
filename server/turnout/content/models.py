from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.core.models import UUIDModel
from turnout.events.models import Event


class ContentKind(models.TextChoices):
    PRESENTATION = "presentation"
    CERTIFICATE = "certificate"
    LINK = "link"


# The kinds of which an event has a list. It has exactly one certificate.
LISTED_KINDS = [ContentKind.PRESENTATION, ContentKind.LINK]


class ContentAudience(models.TextChoices):
    REGISTERED = "registered"
    ATTENDED = "attended"


class ContentItem(UUIDModel):
    """An uploaded file, a web address, or the certificate that is rendered for each attendee."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="content_items")
    kind = models.CharField(max_length=16, choices=ContentKind)
    title = models.CharField(max_length=120)
    audience = models.CharField(
        max_length=16, choices=ContentAudience, default=ContentAudience.REGISTERED
    )
    file_url = models.CharField(max_length=2000, null=True)
    # Stored under the item's id. No URL maps to the storage: `pages.py` serves the file.
    file = models.FileField(upload_to="content", blank=True)
    file_name = models.CharField(max_length=200, null=True)
    byte_count = models.PositiveIntegerField(null=True)
    # These three apply only to the certificate.
    is_enabled = models.BooleanField(default=True)
    signer_name = models.CharField(max_length=80, blank=True)
    signer_role = models.CharField(max_length=80, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.CheckConstraint(
                condition=Q(kind=ContentKind.CERTIFICATE) | (Q(file_url=None) ^ Q(file="")),
                name="listed_content_has_url_or_file",
            ),
            models.UniqueConstraint(
                fields=["event"], condition=Q(kind=ContentKind.CERTIFICATE), name="one_certificate"
            ),
        ]
