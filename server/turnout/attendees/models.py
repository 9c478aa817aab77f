import secrets

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.core.models import UUIDModel
from turnout.events.models import Event, TicketType

MAX_NAME_LENGTH = 100
MAX_COMPANY_LENGTH = 120
MAX_STAFF_NOTE_LENGTH = 280
PASS_CODE_LENGTH = 22
PASS_CODE_PATTERN = r"^[A-Za-z0-9_-]{22}$"


class AttendeeStatus(models.TextChoices):
    INVITED = "invited"
    REGISTERED = "registered"
    PAID = "paid"
    CANCELLED = "cancelled"


class PaymentStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    PAID = "paid"
    REFUNDED = "refunded"


class AttendeeSource(models.TextChoices):
    IMPORT = "import"
    MANUAL = "manual"
    WALK_IN = "walk_in"
    WEB = "web"


SEAT_HOLDING_STATUSES = (AttendeeStatus.REGISTERED, AttendeeStatus.PAID)


def generate_pass_code() -> str:
    return secrets.token_urlsafe(16)


def generate_portal_token() -> str:
    return secrets.token_urlsafe(24)


class AttendeeQuerySet(models.QuerySet["Attendee"]):
    def exclude_deleted(self) -> "AttendeeQuerySet":
        return self.filter(deleted_at=None)

    def filter_seat_holders(self) -> "AttendeeQuerySet":
        return self.filter(deleted_at=None, status__in=SEAT_HOLDING_STATUSES)


class Attendee(UUIDModel):
    """Write under `lock_event`, through `writes.py`, so that the change feed sees the change."""

    # The feed index below also serves lookups by event.
    event = models.ForeignKey(
        Event, on_delete=models.CASCADE, related_name="attendees", db_index=False
    )
    ticket_type = models.ForeignKey(TicketType, on_delete=models.RESTRICT, related_name="attendees")
    first_name = models.CharField(max_length=MAX_NAME_LENGTH)
    last_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    # Not unique: two offline phones may add the same address, and both rows are kept.
    email = models.EmailField(null=True)
    phone = models.CharField(max_length=20, null=True)
    company = models.CharField(max_length=MAX_COMPANY_LENGTH, null=True)
    staff_note = models.TextField(blank=True)
    status = models.CharField(max_length=16, choices=AttendeeStatus, default=AttendeeStatus.INVITED)
    source = models.CharField(max_length=16, choices=AttendeeSource)
    payment_status = models.CharField(
        max_length=16, choices=PaymentStatus, default=PaymentStatus.NONE
    )
    # Copied from the ticket type, so that a price edit does not change issued passes.
    amount_due_cents = models.PositiveIntegerField(default=0)
    amount_paid_cents = models.PositiveBigIntegerField(default=0)
    # Public once printed. It opens no page.
    pass_code = models.CharField(max_length=PASS_CODE_LENGTH, default=generate_pass_code)
    replaced_pass_codes = ArrayField(models.CharField(max_length=PASS_CODE_LENGTH), default=list)
    # The secret of the attendee's pages. It is in no API response, QR code, export or log.
    portal_token = models.CharField(max_length=32, default=generate_portal_token)
    wallet_added = models.BooleanField(default=False)
    shares_with_sponsors = models.BooleanField(default=True)
    unsubscribed_at = models.DateTimeField(null=True)
    seat_taken_at = models.DateTimeField(null=True)
    # When the seat of an unpaid web registration is released.
    hold_expires_at = models.DateTimeField(null=True)
    revision = models.PositiveBigIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    objects = AttendeeQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["pass_code"], name="unique_pass_code"),
            models.UniqueConstraint(fields=["portal_token"], name="unique_portal_token"),
        ]
        indexes = [
            models.Index(fields=["event", "revision", "id"], name="attendee_feed"),
            models.Index(fields=["event", "email"], name="attendee_email"),
            models.Index(
                fields=["event"], condition=Q(deleted_at__isnull=False), name="attendee_deleted"
            ),
            models.Index(
                fields=["event"], condition=Q(shares_with_sponsors=False), name="attendee_opted_out"
            ),
            models.Index(
                fields=["hold_expires_at"],
                condition=Q(hold_expires_at__isnull=False),
                name="attendee_hold",
            ),
            models.Index(
                fields=["event"], condition=~Q(replaced_pass_codes=[]), name="attendee_reissued"
            ),
            models.Index(
                fields=["event"],
                condition=Q(payment_status=PaymentStatus.PENDING),
                name="attendee_unpaid",
            ),
            models.Index(
                fields=["ticket_type"],
                condition=Q(deleted_at=None, status__in=SEAT_HOLDING_STATUSES),
                name="attendee_seated",
            ),
            # The reports read this instead of the table's wide rows.
            models.Index(
                fields=["event"],
                include=["id", "ticket_type", "source", "seat_taken_at", "created_at"],
                condition=Q(deleted_at=None, status__in=SEAT_HOLDING_STATUSES),
                name="attendee_report",
            ),
        ]

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()

    @property
    def holds_seat(self) -> bool:
        return self.deleted_at is None and self.status in SEAT_HOLDING_STATUSES

    @property
    def is_cancelled(self) -> bool:
        """Whether the attendee is deleted, cancelled or refunded."""
        return (
            self.deleted_at is not None
            or self.status == AttendeeStatus.CANCELLED
            or self.payment_status == PaymentStatus.REFUNDED
        )

    @property
    def is_unpaid(self) -> bool:
        return self.payment_status == PaymentStatus.PENDING

    @property
    def amount_owed_cents(self) -> int:
        return max(self.amount_due_cents - self.amount_paid_cents, 0)

    @property
    def qr_payload(self) -> str:
        return f"{str(self.event_id)[:8]}.{self.pass_code}"
