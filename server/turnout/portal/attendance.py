"""The state of an attendee's page, and the changes that the attendee may make in it."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property

from django.utils import timezone

from turnout.attendees.models import Attendee, PaymentStatus
from turnout.attendees.seats import SeatLedger
from turnout.checkins.models import CheckIn, OnlineAttendance
from turnout.events.models import AttendanceMode, EventFormat, EventStatus, TicketType
from turnout.portal.models import ModeSwitch, OwnCancellation


class PageState(StrEnum):
    """Each value names a template in templates/portal/tickets/."""

    CANCELLED = "cancelled"
    ENDED = "ended"
    INVITED = "invited"
    UNPAID = "unpaid"
    IN_PERSON = "in_person"
    VIRTUAL = "virtual"


@dataclass
class Attendance:
    """Exact only when `attendee` was read under `lock_event`."""

    attendee: Attendee

    @cached_property
    def state(self) -> PageState:
        if self.attendee.is_cancelled:
            return PageState.CANCELLED
        if self.attendee.event.status in (EventStatus.CLOSED, EventStatus.ARCHIVED):
            return PageState.ENDED
        if not self.attendee.holds_seat:
            return PageState.INVITED
        if self.attendee.is_unpaid:
            return PageState.UNPAID
        return PageState.VIRTUAL if self.attendee.ticket_type.is_virtual else PageState.IN_PERSON

    @cached_property
    def first_admission(self) -> CheckIn | None:
        return self.attendee.check_ins.filter(is_first_admission=True).first()

    @cached_property
    def has_joined_online(self) -> bool:
        return OnlineAttendance.objects.filter(attendee=self.attendee).exists()

    @property
    def has_attended(self) -> bool:
        return self.first_admission is not None or self.has_joined_online

    @cached_property
    def own_cancellation(self) -> OwnCancellation | None:
        if not self.attendee.is_cancelled or self.is_refunded:
            return None
        cancellations = OwnCancellation.objects.filter(attendee=self.attendee)
        return cancellations.filter(revision=self.attendee.revision).first()

    @property
    def is_refunded(self) -> bool:
        return self.attendee.payment_status == PaymentStatus.REFUNDED

    @cached_property
    def has_seat_left(self) -> bool:
        return SeatLedger(self.attendee.event).has_seat(self.attendee.ticket_type)

    @property
    def is_before_end(self) -> bool:
        event = self.attendee.event
        return event.status != EventStatus.ARCHIVED and timezone.now() < event.ends_at

    @property
    def can_accept(self) -> bool:
        return self.is_before_end and (
            self.state == PageState.INVITED or self.own_cancellation is not None
        )

    @property
    def can_cancel(self) -> bool:
        return self.is_before_end and not self.attendee.is_cancelled and not self.has_attended

    @property
    def has_online_access(self) -> bool:
        """Whether Join is offered while the event is live. `join_online` makes the decision."""
        return (
            AttendanceMode.VIRTUAL in self.attendee.event.attendance_modes
            and self.state not in (PageState.CANCELLED, PageState.ENDED)
            and not self.attendee.is_unpaid
        )

    @cached_property
    def switch_ticket_type(self) -> TicketType | None:
        """The only ticket type of the other mode to which the attendee may switch.

        Attendees never choose one: it is the type that they switched from, or else the first
        public type of that mode.
        """
        attendee = self.attendee
        if attendee.event.format != EventFormat.HYBRID or not self.is_before_end:
            return None
        if attendee.is_cancelled or self.first_admission:
            return None
        candidates = attendee.event.ticket_types.exclude(
            attendance_mode=attendee.ticket_type.attendance_mode
        )
        switches = ModeSwitch.objects.filter(attendee=attendee, to_ticket_type=attendee.ticket_type)
        return (
            candidates.filter(id__in=switches.values("from_ticket_type")).first()
            or candidates.filter(is_public=True).first()
        )
