"""The seats that scans take and release."""

import pytest

from tests.checkins.operations import build_undo_operation, decide_on_phone, get_past_time
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    send_operations,
)
from turnout.attendees.services import cancel_attendee, take_seat
from turnout.checkins.online import join_online


@pytest.fixture
def event():
    return create_event(format="hybrid", capacity=1)


@pytest.fixture
def invitee(event):
    return create_attendee(event, status="invited")


def test_a_scan_gives_an_invited_attendee_a_seat(owner_client, invitee):
    [result] = send_operations(owner_client, build_check_in_operation(invitee))

    assert result["attendee"]["status"] == "registered"
    assert result["attendee"]["revision"] > invitee.revision


def test_a_batch_counts_the_seats_that_its_earlier_scans_took(event, owner_client, invitee):
    scans = map(build_check_in_operation, [invitee, create_attendee(event, status="invited")])

    results = send_operations(owner_client, *scans)

    assert [result["reason"] for result in results] == [None, "capacity_full"]


def test_an_offline_admission_takes_a_seat_beyond_capacity_at_its_scan_time(
    event, owner_client, invitee
):
    create_attendee(event)
    scanned_at = get_past_time(minutes=10)

    send_operations(
        owner_client, build_check_in_operation(invitee, admitted=True, scanned_at=scanned_at)
    )

    invitee.refresh_from_db()
    assert (invitee.status, invitee.seat_taken_at) == ("registered", scanned_at)


def test_an_undo_releases_the_seat_that_the_scan_took(event, owner_client, invitee):
    scan = build_check_in_operation(invitee)

    _, result = send_operations(owner_client, scan, build_undo_operation(event, scan))

    assert (result["attendee"]["status"], result["attendee"]["seatTakenAt"]) == ("invited", None)


def test_a_refusal_by_the_phone_releases_the_provisional_seat(owner_client, invitee):
    scan = build_check_in_operation(invitee)
    send_operations(owner_client, scan)

    [result] = send_operations(owner_client, decide_on_phone(scan, admitted=False))

    assert result["attendee"]["status"] == "invited"


def test_an_undo_keeps_the_seat_of_a_registered_attendee():
    event = create_event()
    scan = build_check_in_operation(create_attendee(event))

    _, result = send_operations(create_client(event.owner), scan, build_undo_operation(event, scan))

    assert result["attendee"]["status"] == "registered"


def test_an_undo_keeps_the_seat_of_an_attendee_who_has_joined_online(event, owner_client, invitee):
    scan = build_check_in_operation(invitee)
    send_operations(owner_client, scan)
    join_online(event=event, attendee_id=invitee.id)

    [result] = send_operations(owner_client, build_undo_operation(event, scan))

    assert result["attendee"]["status"] == "registered"


def test_an_undo_keeps_a_seat_that_the_organizer_gave_afterwards(event, owner_client, invitee):
    scan = build_check_in_operation(invitee)
    send_operations(owner_client, scan)
    cancel_attendee(event=event, attendee_id=invitee.id)
    take_seat(event=event, attendee_id=invitee.id)

    [result] = send_operations(owner_client, build_undo_operation(event, scan))

    assert result["attendee"]["status"] == "registered"
