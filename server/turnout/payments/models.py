import secrets

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.accounts.models import User
from turnout.attendees.models import Attendee
from turnout.core.models import Job
from turnout.events.models import Event, TicketType


def generate_reference(prefix: str) -> str:
    """Return a 30-character id, which the provider uses as an idempotency key."""
    return f"{prefix}_{secrets.token_hex(13)}"


class PaymentQuerySet(models.QuerySet["Payment"]):
    def filter_open(self) -> "PaymentQuerySet":
        return self.filter(status=Payment.Status.PENDING, mismatched_amount_cents=None)


class Payment(Job):
    """One payment or attempt. Write under `lock_event`."""

    class Status(models.TextChoices):
        PENDING = "pending"
        SUCCEEDED = "succeeded"
        FAILED = "failed"
        REFUNDED = "refunded"

    class Method(models.TextChoices):
        ONLINE = "online"
        CASH = "cash"
        TRANSFER = "transfer"
        COMPLIMENTARY = "complimentary"
        IMPORT = "import"

    class RefundStatus(models.TextChoices):
        PENDING = "pending"
        FAILED = "failed"

    class ReviewReason(models.TextChoices):
        AMOUNT_MISMATCH = "amount_mismatch"
        SEAT_UNAVAILABLE = "seat_unavailable"
        ATTENDEE_CANCELLED = "attendee_cancelled"
        OVERPAID = "overpaid"
        PARTIAL_REFUND = "partial_refund"
        REFUND_FAILED = "refund_failed"

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="payments")
    attendee = models.ForeignKey(Attendee, on_delete=models.CASCADE, related_name="payments")
    # The ticket type at the time of payment; null once that type is deleted.
    ticket_type = models.ForeignKey(
        TicketType, null=True, on_delete=models.SET_NULL, related_name="payments"
    )
    amount_cents = models.PositiveIntegerField()
    # The price that a complimentary payment covers. It is not revenue.
    waived_cents = models.PositiveIntegerField(default=0)
    currency = models.CharField(max_length=3)
    status = models.CharField(max_length=16, choices=Status, default=Status.PENDING)
    method = models.CharField(max_length=16, choices=Method, default=Method.ONLINE)
    recorded_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    paid_at = models.DateTimeField(null=True)
    refunded_at = models.DateTimeField(null=True)
    review_reason = models.CharField(max_length=24, choices=ReviewReason, null=True)

    provider_ref = models.CharField(max_length=30, null=True)
    checkout_url = models.TextField(blank=True)
    checkout_expires_at = models.DateTimeField(null=True)
    # The payer has finished the checkout, and the provider has no result yet.
    is_processing = models.BooleanField(default=False)
    # The payment failed because nobody finished the checkout in time.
    is_expired = models.BooleanField(default=False)
    # What the provider charged, when that differs from `amount_cents` and `currency`.
    mismatched_amount_cents = models.PositiveBigIntegerField(null=True)
    mismatched_currency = models.CharField(max_length=3, null=True)
    refund_ref = models.CharField(max_length=30, null=True)
    refund_status = models.CharField(max_length=16, choices=RefundStatus, null=True)
    webhook_event_ids = ArrayField(models.TextField(), default=list)
    # When to ask the provider about a pending payment or refund.
    due_at = models.DateTimeField(null=True, db_index=True)

    objects = PaymentQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider_ref"], name="unique_provider_ref"),
            models.UniqueConstraint(
                fields=["attendee"],
                condition=Q(status="pending", mismatched_amount_cents__isnull=True),
                name="one_open_checkout",
            ),
        ]

    @property
    def credited_cents(self) -> int:
        """The amount that a succeeded payment adds to the attendee's `amount_paid_cents`."""
        return self.amount_cents + self.waived_cents

    @property
    def charged_cents(self) -> int:
        mismatched_cents = self.mismatched_amount_cents
        return self.amount_cents if mismatched_cents is None else mismatched_cents

    @property
    def charged_currency(self) -> str:
        return self.mismatched_currency or self.currency

    @property
    def is_open(self) -> bool:
        """Whether this is a checkout for which the provider has reported no result."""
        return self.status == self.Status.PENDING and not self.is_mismatched

    @property
    def has_lapsed(self) -> bool:
        """Whether this is an open checkout that the payer did not finish in time."""
        expires_at = self.checkout_expires_at
        is_overdue = expires_at is not None and expires_at <= timezone.now()
        return self.is_open and is_overdue and not self.is_processing

    @property
    def is_mismatched(self) -> bool:
        """Whether the provider holds a charge that does not match this payment."""
        return self.status == self.Status.PENDING and self.mismatched_amount_cents is not None

    @property
    def is_refundable(self) -> bool:
        is_charged = self.status == self.Status.SUCCEEDED or self.is_mismatched
        return is_charged and self.refund_status != self.RefundStatus.PENDING
