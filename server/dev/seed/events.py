"""The seeded events. Their ids are fixed, so that other seed modules and tests can name them."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.seed.people import ORGANIZER, STAFF, TEST_LOGINS
from turnout.accounts.models import User
from turnout.accounts.services import get_or_create_user, update_profile
from turnout.events.models import Event, EventStatus, Role
from turnout.events.services import create_event

LIVE_HYBRID_ID = UUID("a41c9e70-0000-4000-8000-000000000001")
UPCOMING_VIRTUAL_ID = UUID("b7d20c43-0000-4000-8000-000000000002")
DRAFT_IN_PERSON_ID = UUID("c35f81a2-0000-4000-8000-000000000003")
ENDED_IN_PERSON_ID = UUID("d98e47b3-0000-4000-8000-000000000004")


def seed_events() -> None:
    for login in TEST_LOGINS:
        update_profile(user=get_or_create_user(email=login.email), display_name=login.display_name)
    owner = User.objects.get(email=ORGANIZER.email)
    staff = User.objects.get(email=STAFF.email)
    published_at = timezone.now() - timedelta(days=60)

    summit = create_event(
        id=LIVE_HYBRID_ID,
        owner=owner,
        name=f"Product Summit {timezone.now().year}",
        description="A day of talks and workshops for people who build products, "
        "by the river in Lisbon and live online.",
        format="hybrid",
        **_get_live_schedule(),
        time_zone="Europe/Lisbon",
        venue_name="Harbour Hall",
        venue_address="Avenida de Brasília 12, Lisbon",
        venue_latitude=38.6967,
        venue_longitude=-9.1924,
        country_code="PT",
        virtual_url="https://stream.example.org/product-summit",
        capacity=1500,
        registration_enabled=True,
        published_at=published_at,
        ticket_types=[
            {"name": "General", "currency": "EUR"},
            {"name": "Speaker", "currency": "EUR", "quota": 60, "is_public": False},
            {"name": "Workshop pass", "currency": "EUR", "price_cents": 16500, "quota": 220},
            {"name": "Livestream", "currency": "EUR", "attendance_mode": "virtual"},
        ],
    )
    create_event(
        id=UPCOMING_VIRTUAL_ID,
        owner=owner,
        name="Design Systems Clinic",
        description="Bring your hardest component question. We review five of them live.",
        format="virtual",
        **_get_schedule(days=11, hour=17, hours=1.5, time_zone="Europe/London"),
        virtual_url="https://meet.example.org/design-clinic",
        capacity=300,
        check_in_opens_min=15,
        registration_enabled=True,
        published_at=published_at,
    )
    create_event(
        id=DRAFT_IN_PERSON_ID,
        owner=owner,
        name="Spring Gala",
        format="in_person",
        **_get_schedule(days=69, hour=19, hours=4.5, time_zone="Europe/London"),
        venue_name="The Glasshouse",
        country_code="GB",
        capacity=240,
        ticket_types=[{"name": "Dinner seat", "currency": "GBP", "price_cents": 12000}],
    )
    forum = create_event(
        id=ENDED_IN_PERSON_ID,
        owner=owner,
        name="Founders Forum",
        description="Early-stage founders compare notes on hiring, pricing and fundraising.",
        format="in_person",
        **_get_schedule(days=-9, hour=9, hours=8, time_zone="Europe/Berlin"),
        venue_name="Alte Werft",
        venue_address="Uferstraße 8, Berlin",
        country_code="DE",
        capacity=500,
        published_at=published_at,
        ticket_types=[
            {"name": "Founder", "currency": "EUR", "price_cents": 9000},
            {"name": "Investor", "currency": "EUR", "price_cents": 25000},
            {"name": "Guest", "currency": "EUR", "is_public": False},
        ],
    )
    for event in (summit, forum):
        event.memberships.create(user=staff, role=Role.STAFF)


def move_live_event_to_today() -> None:
    event = Event.objects.filter(id=LIVE_HYBRID_ID).first()
    if event and event.status == EventStatus.CLOSED:
        Event.objects.filter(id=LIVE_HYBRID_ID).update(**_get_live_schedule())


def _get_live_schedule() -> dict[str, Any]:
    starts_at = timezone.now().replace(minute=0, second=0, microsecond=0) - timedelta(hours=1)
    return {"starts_at": starts_at, "ends_at": starts_at + timedelta(hours=9)}


def _get_schedule(*, days: int, hour: int, hours: float, time_zone: str) -> dict[str, Any]:
    day = datetime.now(ZoneInfo(time_zone)) + timedelta(days=days)
    starts_at = day.replace(hour=hour, minute=0, second=0, microsecond=0)
    return {
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=hours),
        "time_zone": time_zone,
    }
