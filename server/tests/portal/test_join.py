from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    send_operations,
)
from tests.portal.helpers import build_schedule, create_hybrid_event, get_page, get_url
from turnout.events.models import Event


def join(client, attendee):
    """Press Join and return the address of the redirect."""
    return client.post(get_url(attendee, "join")).url


def test_join_records_attendance_and_redirects(client):
    event = create_event(format="virtual")
    attendee = create_attendee(event)

    assert join(client, attendee) == event.virtual_url
    assert event.online_attendances.get().attendee == attendee


def test_rejoining_works_on_a_single_use_event(client):
    event = create_event(format="virtual", pass_rule="single_use")
    attendee = create_attendee(event)
    join(client, attendee)

    assert join(client, attendee) == event.virtual_url
    assert event.online_attendances.count() == 1


def test_joining_online_and_then_arriving_scans_green(client):
    event = create_hybrid_event()
    attendee = create_attendee(event)
    assert join(client, attendee) == event.virtual_url

    [result] = send_operations(create_client(event.owner), build_check_in_operation(attendee))

    assert result["result"] == "accepted"


def test_changed_virtual_link_keeps_the_personal_link(client):
    event = create_event(format="virtual")
    attendee = create_attendee(event)
    Event.objects.filter(id=event.id).update(virtual_url="https://meet.example.org/new")

    assert join(client, attendee) == "https://meet.example.org/new"


def test_invited_attendee_takes_a_seat_by_joining(client):
    event = create_event(format="virtual", capacity=1)
    first_invitee, second_invitee = (create_attendee(event, status="invited") for _ in range(2))

    assert join(client, first_invitee) == event.virtual_url
    assert join(client, second_invitee).endswith("?notice=capacity_full")


@pytest.mark.parametrize(
    ("event_fields", "status"),
    [
        (build_schedule(days=1), "registered"),
        (build_schedule(days=-1), "registered"),
        ({"format": "in_person"}, "registered"),
        ({}, "cancelled"),
        (
            {"ticket_types": [{"name": "Pro", "attendance_mode": "virtual", "price_cents": 900}]},
            "registered",
        ),
    ],
    ids=["early", "closed", "in_person_event", "cancelled", "unpaid"],
)
def test_ineligible_attendee_returns_to_their_page(client, event_fields, status):
    event = create_event(**{"format": "virtual"} | event_fields)
    attendee = create_attendee(event, status=status)

    assert join(client, attendee).startswith(get_url(attendee))
    assert not event.online_attendances.exists()


def test_countdown_ends_when_the_window_opens(client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    starts_at = timezone.now() + timedelta(minutes=20)
    event = create_event(format="virtual", starts_at=starts_at, check_in_opens_min=15)

    assert 'data-seconds-left="300"' in get_page(client, create_attendee(event))
