from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from turnout.accounts.models import User
from turnout.core.links import build_public_url
from turnout.core.models import UUIDModel

CLOSING_DELAY = timedelta(hours=6)
DEFAULT_CURRENCY = "USD"


class EventFormat(models.TextChoices):
    IN_PERSON = "in_person"
    VIRTUAL = "virtual"
    HYBRID = "hybrid"


class AttendanceMode(models.TextChoices):
    IN_PERSON = "in_person"
    VIRTUAL = "virtual"


class PassRule(models.TextChoices):
    SINGLE_USE = "single_use"
    MULTI_USE = "multi_use"


class EventStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    LIVE = "live"
    CLOSED = "closed"
    ARCHIVED = "archived"


class Role(models.TextChoices):
    OWNER = "owner"
    STAFF = "staff"
    SPONSOR_REP = "sponsor_rep"


OWNER_ROLES = frozenset({Role.OWNER})
TEAM_ROLES = frozenset({Role.OWNER, Role.STAFF})
ALL_ROLES = frozenset(Role)

ATTENDANCE_MODES_BY_FORMAT: dict[str, list[AttendanceMode]] = {
    EventFormat.IN_PERSON: [AttendanceMode.IN_PERSON],
    EventFormat.VIRTUAL: [AttendanceMode.VIRTUAL],
    EventFormat.HYBRID: [AttendanceMode.IN_PERSON, AttendanceMode.VIRTUAL],
}


class Event(UUIDModel):
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="owned_events")
    name = models.CharField(max_length=120)
    description = models.TextField(blank=True)
    format = models.CharField(max_length=16, choices=EventFormat)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    time_zone = models.CharField(max_length=64)
    venue_name = models.CharField(max_length=120, null=True)
    venue_address = models.CharField(max_length=240, null=True)
    venue_latitude = models.FloatField(null=True)
    venue_longitude = models.FloatField(null=True)
    country_code = models.CharField(max_length=2, null=True)
    virtual_url = models.CharField(max_length=2000, null=True)
    capacity = models.PositiveIntegerField(null=True)
    pass_rule = models.CharField(max_length=16, choices=PassRule, default=PassRule.SINGLE_USE)
    check_in_opens_min = models.PositiveIntegerField(default=60)
    registration_enabled = models.BooleanField(default=False)
    signage_enabled = models.BooleanField(default=False)
    crm_sync_enabled = models.BooleanField(default=False)
    # The SEQUENCE of the calendar file. It rises when a field that the file contains changes.
    calendar_sequence = models.PositiveIntegerField(default=0)
    published_at = models.DateTimeField(null=True)
    # Whether check-in had opened under a schedule that was replaced since.
    was_live_before_edit = models.BooleanField(default=False)
    archived_at = models.DateTimeField(null=True)
    erased_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(ends_at__gt=F("starts_at")), name="ends_after_start")
        ]

    @property
    def opens_at(self) -> datetime:
        return self.starts_at - timedelta(minutes=self.check_in_opens_min)

    @property
    def closes_at(self) -> datetime:
        return self.ends_at + CLOSING_DELAY

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def attendance_modes(self) -> list[AttendanceMode]:
        return ATTENDANCE_MODES_BY_FORMAT[self.format]

    @property
    def public_url(self) -> str:
        return build_public_url("public-event", event_id=self.id)

    @property
    def status(self) -> EventStatus:
        return self.get_status_at(timezone.now())

    @property
    def has_been_live(self) -> bool:
        is_opened = self.published_at is not None and timezone.now() >= self.opens_at
        return is_opened or self.was_live_before_edit

    def get_status_at(self, instant: datetime) -> EventStatus:
        if self.archived_at and instant >= self.archived_at:
            return EventStatus.ARCHIVED
        if self.published_at is None:
            return EventStatus.DRAFT
        if instant < self.opens_at:
            return EventStatus.PUBLISHED
        return EventStatus.LIVE if instant < self.closes_at else EventStatus.CLOSED


class EventRevision(models.Model):
    """The counter of an event's change feed. See `locking.py`."""

    event = models.OneToOneField(Event, primary_key=True, on_delete=models.CASCADE)
    value = models.PositiveBigIntegerField(default=0)


class TicketType(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="ticket_types")
    name = models.CharField(max_length=60)
    attendance_mode = models.CharField(max_length=16, choices=AttendanceMode)
    # Minor units of `currency`, which has 0, 2 or 3 decimals.
    price_cents = models.PositiveIntegerField(default=0)
    # The same for all ticket types of an event.
    currency = models.CharField(max_length=3, default=DEFAULT_CURRENCY)
    quota = models.PositiveIntegerField(null=True)
    # False for a ticket that only the team can give: attendee pages do not offer it.
    is_public = models.BooleanField(default=True)
    position = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["position"]

    @property
    def is_priced(self) -> bool:
        return self.price_cents > 0

    @property
    def is_virtual(self) -> bool:
        return self.attendance_mode == AttendanceMode.VIRTUAL


class MembershipQuerySet(models.QuerySet["Membership"]):
    def filter_active(self) -> "MembershipQuerySet":
        return self.filter(removed_at=None)


class Membership(UUIDModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=16, choices=Role)
    sponsor = models.ForeignKey(
        "sponsors.Sponsor", null=True, on_delete=models.SET_NULL, related_name="memberships"
    )
    created_at = models.DateTimeField(default=timezone.now)
    # The row outlives a removal, because the member's phone may still hold earlier scans.
    removed_at = models.DateTimeField(null=True)
    # When the member last lost an owner or staff role, by removal or by a change of role.
    team_access_ended_at = models.DateTimeField(null=True)

    objects = MembershipQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["event", "user"], name="one_membership")]

    @property
    def has_team_access(self) -> bool:
        return self.removed_at is None and self.role in TEAM_ROLES
