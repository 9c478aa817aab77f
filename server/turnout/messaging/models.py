from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.accounts.models import User
from turnout.attendees.models import Attendee
from turnout.core.models import Job, UUIDModel
from turnout.events.models import Event


class Channel(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"
    PUSH = "push"


class Template(models.TextChoices):
    INVITATION = "invitation"
    REMINDER = "reminder"
    ANNOUNCEMENT = "announcement"
    THANK_YOU = "thank_you"
    CONTENT = "content"
    CERTIFICATE = "certificate"
    SURVEY = "survey"
    # The composer does not offer the following templates.
    PASS = "pass"
    RECEIPT = "receipt"
    REFUND = "refund"
    SCHEDULE_CHANGE = "schedule_change"


class MessageKind(models.TextChoices):
    # Written in the composer.
    COMPOSED = "composed"
    # Queued by Turnout for an audience: invitations, reminders, notices and pushes.
    AUTOMATIC = "automatic"
    # One per event and template. It collects the passes or receipts that go to one attendee each.
    TRANSACTIONAL = "transactional"


class MessageStatus(models.TextChoices):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class Automation(models.TextChoices):
    INVITATION = "invitation"
    DAY_BEFORE_EMAIL = "day_before_email"
    DAY_BEFORE_SMS = "day_before_sms"
    STARTING_SOON_EMAIL = "starting_soon_email"
    STARTING_SOON_SMS = "starting_soon_sms"


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"


class DeliveryReason(models.TextChoices):
    """Why a delivery is skipped, is delayed or has failed."""

    NO_EMAIL = "no_email"
    NO_PHONE = "no_phone"
    UNSUBSCRIBED = "unsubscribed"
    ATTENDEE_REMOVED = "attendee_removed"
    EVENT_OVER = "event_over"
    DAILY_LIMIT = "daily_limit"
    SERVER_UNAVAILABLE = "server_unavailable"
    TEMPORARY_FAILURE = "temporary_failure"
    REFUSED = "refused"
    INTERNAL_ERROR = "internal_error"


class Message(UUIDModel):
    """An entry of the send log. The worker resolves its audience into deliveries when it is due."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="messages")
    kind = models.CharField(max_length=16, choices=MessageKind)
    channel = models.CharField(max_length=8, choices=Channel, default=Channel.EMAIL)
    template = models.CharField(max_length=16, choices=Template)
    automation = models.CharField(max_length=24, choices=Automation, null=True)
    subject = models.CharField(max_length=200, blank=True)
    body = models.TextField()
    # If set, an email message sends this text by SMS to attendees who have only a phone number.
    fallback_sms_body = models.TextField(blank=True)
    # The keyword arguments of `audience.filter_audience`.
    audience_filter = models.JSONField(default=dict)
    # If set, the audience is limited to these attendees.
    attendee_ids = ArrayField(models.UUIDField(), null=True)
    scheduled_at = models.DateTimeField(default=timezone.now)
    # For a scheduled reminder, `event.starts_at - scheduled_at`, which a change of date preserves.
    lead_time = models.DurationField(null=True)
    started_at = models.DateTimeField(null=True)
    # A push has no deliveries, only a number of devices.
    push_recipient_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["scheduled_at"], condition=Q(started_at=None), name="message_due")
        ]

    @property
    def is_bulk(self) -> bool:
        return self.kind != MessageKind.TRANSACTIONAL


class Delivery(Job):
    """One email or SMS to one attendee. Its content is rendered when it is sent."""

    message = models.ForeignKey(
        Message, on_delete=models.CASCADE, related_name="deliveries", db_index=False
    )
    attendee = models.ForeignKey(Attendee, on_delete=models.CASCADE, related_name="deliveries")
    channel = models.CharField(max_length=8, choices=Channel)
    # Copied from the message, so that the worker finds a single pass without reading a bulk send.
    is_bulk = models.BooleanField()
    status = models.CharField(max_length=8, choices=DeliveryStatus, default=DeliveryStatus.PENDING)
    reason = models.CharField(max_length=24, choices=DeliveryReason, null=True)
    # Whether the delivery has been counted against the daily limit. A retry is not counted again.
    is_counted = models.BooleanField(default=False)
    # The formatted amount of a receipt or a refund.
    amount_text = models.CharField(max_length=40, blank=True)
    ended_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["message", "status", "reason"], name="delivery_outcome"),
            models.Index(
                fields=["due_at"], condition=Q(is_bulk=False), name="delivery_transactional_due"
            ),
        ]

    @property
    def address(self) -> str | None:
        """The attendee's current email address or phone number, according to the channel."""
        return self.attendee.phone if self.channel == Channel.SMS else self.attendee.email


class DisabledAutomation(models.Model):
    """An automation that the organizer has switched off. Every automation is on by default."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="disabled_automations")
    automation = models.CharField(max_length=24, choices=Automation)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["event", "automation"], name="one_disabled_automation")
        ]


class DailyUsage(models.Model):
    """The number of emails and SMS that an account has sent on one UTC day."""

    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    day = models.DateField()
    send_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["owner", "day"], name="one_usage_per_day")]
