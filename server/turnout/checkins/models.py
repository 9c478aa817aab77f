from django.db import models
from django.db.models import Q
from django.utils import timezone

from turnout.accounts.models import User
from turnout.attendees.models import Attendee
from turnout.events.models import Event, PassRule


class CheckInResult(models.TextChoices):
    ACCEPTED = "accepted"
    DUPLICATE = "duplicate"
    REJECTED = "rejected"


class ScanReason(models.TextChoices):
    INVALID = "invalid"
    NOT_OPEN = "not_open"
    CLOSED = "closed"
    PASS_REISSUED = "pass_reissued"
    CANCELLED = "cancelled"
    VIRTUAL_TICKET = "virtual_ticket"
    UNPAID = "unpaid"
    ALREADY_CHECKED_IN = "already_checked_in"
    CAPACITY_FULL = "capacity_full"


class ReviewReason(models.TextChoices):
    """Why the organizer should look at an admission that a phone decided."""

    PASS_REISSUED = "pass_reissued"
    CANCELLED = "cancelled"
    VIRTUAL_TICKET = "virtual_ticket"
    UNPAID = "unpaid"
    REMOVED_MEMBER = "removed_member"


class CheckIn(models.Model):
    """One scan at the venue, whatever card it showed. Its id is that of the phone's operation."""

    id = models.UUIDField(primary_key=True)
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="check_ins")
    # Null for an unknown pass code and for a refused walk-in.
    attendee = models.ForeignKey(
        Attendee, null=True, on_delete=models.CASCADE, related_name="check_ins"
    )
    scanned_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    device_id = models.CharField(max_length=64)
    scanned_at = models.DateTimeField()
    synced_at = models.DateTimeField(default=timezone.now)
    pass_rule = models.CharField(max_length=16, choices=PassRule)
    # Whether staff saw a green card.
    admitted = models.BooleanField(default=False)
    # True while `admitted` is the server's decision, which the phone's own decision overwrites.
    is_provisional = models.BooleanField(default=False)
    # Whether this admission turned an invited attendee into a seat holder.
    took_seat = models.BooleanField(default=False)
    # `result` and `is_first_admission` are derived: see `decisions.derive_results`.
    result = models.CharField(max_length=16, choices=CheckInResult)
    is_first_admission = models.BooleanField(default=False)
    reason = models.CharField(max_length=24, choices=ScanReason, null=True)
    review_reason = models.CharField(max_length=24, choices=ReviewReason, null=True)
    undone_at = models.DateTimeField(null=True)
    undone_by = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="+", db_index=False
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["attendee"],
                condition=Q(is_first_admission=True),
                name="one_first_admission_per_attendee",
            ),
            models.CheckConstraint(
                condition=Q(is_first_admission=False) | Q(admitted=True, undone_at=None),
                name="first_admission_is_admitted",
            ),
        ]
        # The reports read these instead of the table.
        indexes = [
            models.Index(
                fields=["event"],
                include=["attendee", "scanned_at"],
                condition=Q(is_first_admission=True),
                name="check_in_first_admission",
            ),
            models.Index(
                fields=["event"],
                condition=Q(result=CheckInResult.DUPLICATE, undone_at=None),
                name="check_in_duplicate",
            ),
        ]

    @property
    def is_admission(self) -> bool:
        return self.admitted and self.undone_at is None


class EarlyUndo(models.Model):
    """An undo that arrived before the check-in that it names."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="early_undos")
    check_in_id = models.UUIDField()
    undone_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    undone_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["event", "check_in_id"], name="one_early_undo")
        ]


class OnlineAttendance(models.Model):
    """The first time that an attendee pressed Join. It never uses up the QR pass."""

    attendee = models.OneToOneField(
        Attendee, primary_key=True, on_delete=models.CASCADE, related_name="online_attendance"
    )
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="online_attendances")
    joined_at = models.DateTimeField(default=timezone.now)
