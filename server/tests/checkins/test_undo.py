import pytest

from tests.checkins.operations import (
    build_undo_operation,
    build_walk_in_operation,
    decide_on_phone,
    get_check_in,
    get_past_time,
    get_revision,
)
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    create_member,
    send_operations,
)


def test_an_undo_records_who_made_it(event, owner_client):
    scan = build_check_in_operation(create_attendee(event))
    send_operations(owner_client, scan)
    staff_client = create_client(create_member(event, display_name="Priya").user)

    [result] = send_operations(staff_client, build_undo_operation(event, scan))

    [check_in] = result["attendee"]["checkIns"]
    assert check_in["undoneByName"] == "Priya"
    assert check_in["result"] != "accepted"


def test_undoing_the_accepted_admission_promotes_the_duplicate(event, owner_client):
    attendee = create_attendee(event)
    first_scan, second_scan = (
        build_check_in_operation(attendee, admitted=True, scanned_at=get_past_time(minutes=minutes))
        for minutes in (2, 1)
    )
    send_operations(owner_client, first_scan, second_scan)

    send_operations(owner_client, build_undo_operation(event, first_scan))

    assert get_check_in(second_scan).result == "accepted"


@pytest.mark.parametrize("admitted", [None, True])
def test_an_undo_applies_to_a_check_in_that_arrives_later(event, owner_client, admitted):
    attendee = create_attendee(event)
    scan = build_check_in_operation(attendee, admitted=admitted)

    send_operations(owner_client, build_undo_operation(event, scan))
    send_operations(owner_client, scan)

    [next_result] = send_operations(owner_client, build_check_in_operation(attendee))
    assert get_check_in(scan).undone_by == event.owner
    assert next_result["result"] == "accepted"


def test_an_undo_applies_to_a_walk_in_that_arrives_later(event, owner_client):
    walk_in = build_walk_in_operation(event, admitted=True)

    send_operations(owner_client, build_undo_operation(event, walk_in), walk_in)

    assert not get_check_in(walk_in).is_admission


def test_an_undo_survives_the_boolean_of_a_provisional_check_in(event, owner_client):
    scan = build_check_in_operation(create_attendee(event))

    send_operations(owner_client, scan, build_undo_operation(event, scan))
    send_operations(owner_client, decide_on_phone(scan, admitted=True))

    assert not get_check_in(scan).is_admission


def test_a_replayed_undo_leaves_a_newer_admission(event, owner_client):
    attendee = create_attendee(event)
    first_scan, second_scan = (build_check_in_operation(attendee) for _ in range(2))
    undo = build_undo_operation(event, first_scan)
    send_operations(owner_client, first_scan, undo, second_scan)
    revision = get_revision(event)

    send_operations(owner_client, undo)

    assert get_check_in(second_scan).result == "accepted"
    assert get_revision(event) == revision


def test_an_undo_does_not_reach_another_event(event, owner_client):
    scan = build_check_in_operation(create_attendee(event))
    send_operations(owner_client, scan)
    other_event = create_event()

    [result] = send_operations(
        create_client(other_event.owner), build_undo_operation(other_event, scan)
    )

    assert result["attendee"] is None
    assert get_check_in(scan).is_admission
