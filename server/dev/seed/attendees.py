import random
import uuid
from datetime import datetime, timedelta

from django.utils import timezone

from dev.seed.events import (
    DRAFT_IN_PERSON_ID,
    ENDED_IN_PERSON_ID,
    LIVE_HYBRID_ID,
    UPCOMING_VIRTUAL_ID,
)
from dev.seed.people import generate_people
from turnout.attendees.models import Attendee, AttendeeSource, AttendeeStatus
from turnout.attendees.pricing import assign_ticket_type
from turnout.attendees.seats import assign_seat
from turnout.checkins.models import OnlineAttendance
from turnout.checkins.services import Scan, record_check_ins
from turnout.events.locking import advance_revision
from turnout.events.models import Event

STAFF_NOTES = ["VIP: greet at the door", "Step-free access needed", "Table 4, vegetarian"]


def seed_attendees() -> None:
    generator = random.Random(2027)
    for event_id, count, ticket_weights, attendance_rate in [
        (LIVE_HYBRID_ID, 1920, [58, 2, 9, 31], 0.67),
        (UPCOMING_VIRTUAL_ID, 160, [1], 0),
        (DRAFT_IN_PERSON_ID, 0, [1], 0),
        (ENDED_IN_PERSON_ID, 420, [70, 12, 18], 0.84),
    ]:
        event = Event.objects.get(id=event_id)
        attendees = _create_attendees(event, count, ticket_weights, generator)
        eligible = [item for item in attendees if item.holds_seat and not item.is_unpaid]
        present = generator.sample(eligible, round(len(eligible) * attendance_rate))
        _record_attendance(event, present, generator)


def _create_attendees(
    event: Event, count: int, ticket_weights: list[int], generator: random.Random
) -> list[Attendee]:
    ticket_types = list(event.ticket_types.all())
    last_registration = min(event.opens_at, timezone.now())
    attendees = []
    revision = advance_revision(event.id)
    for index, person in enumerate(generate_people(count=count, generator=generator)):
        created_at = last_registration - timedelta(days=generator.triangular(0, 40, 6))
        attendee = Attendee(
            event=event,
            source=AttendeeSource.WEB,
            created_at=created_at,
            revision=revision,
            **person,
        )
        [ticket_type] = generator.choices(ticket_types, ticket_weights)
        attendee.amount_paid_cents = ticket_type.price_cents if generator.random() < 0.92 else 0
        assign_ticket_type(attendee, ticket_type)
        [status] = generator.choices(["registered", "invited", "cancelled"], [94, 4, 2])
        if status == AttendeeStatus.REGISTERED or attendee.amount_paid_cents:
            assign_seat(attendee, taken_at=created_at)
        else:
            attendee.status = status
        if index % 60 == 0:
            attendee.staff_note = generator.choice(STAFF_NOTES)
        attendees.append(attendee)
    return Attendee.objects.bulk_create(attendees)


def _record_attendance(event: Event, attendees: list[Attendee], generator: random.Random) -> None:
    def generate_arrival_time() -> datetime:
        return event.opens_at + timedelta(minutes=generator.triangular(0, 115, 50))

    OnlineAttendance.objects.bulk_create(
        OnlineAttendance(event=event, attendee=item, joined_at=generate_arrival_time())
        for item in attendees
        if item.ticket_type.is_virtual
    )
    scans = [
        Scan(
            id=uuid.uuid4(),
            pass_code=item.pass_code,
            scanned_at=generate_arrival_time(),
            admitted=True,
        )
        for item in attendees
        if not item.ticket_type.is_virtual
    ]
    memberships = list(event.memberships.all())
    for index, membership in enumerate(memberships):
        device_scans = scans[index :: len(memberships)]
        record_check_ins(membership=membership, device_id=f"door-{index}", scans=device_scans)
