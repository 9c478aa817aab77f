import pytest

from tests.checkins.operations import (
    build_undo_operation,
    build_walk_in_operation,
    get_check_in,
    get_past_time,
)
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_member,
    create_user,
    send_operations,
)


@pytest.fixture
def removed_client(event):
    """The client of a staff member who was removed ten minutes ago."""
    removed_at = get_past_time(minutes=10)
    membership = create_member(event, removed_at=removed_at, team_access_ended_at=removed_at)
    return create_client(membership.user)


def build_scan(event, *, minutes_ago, admitted=True):
    scanned_at = get_past_time(minutes=minutes_ago)
    return build_check_in_operation(
        create_attendee(event), admitted=admitted, scanned_at=scanned_at
    )


def test_the_earlier_scans_of_a_removed_member_are_kept_and_flagged(event, removed_client):
    scan = build_scan(event, minutes_ago=20)
    walk_in = build_walk_in_operation(event, admitted=True, scanned_at=get_past_time(minutes=20))

    send_operations(removed_client, scan, walk_in)

    for check_in in map(get_check_in, (scan, walk_in)):
        assert (check_in.result, check_in.review_reason) == ("accepted", "removed_member")


def test_the_response_to_a_removed_member_has_no_attendee_data(event, removed_client):
    [result] = send_operations(removed_client, build_scan(event, minutes_ago=20))

    assert (result["status"], result["attendee"]) == ("applied", None)


def test_a_scan_made_after_the_removal_is_rejected(event, removed_client):
    [result] = send_operations(removed_client, build_scan(event, minutes_ago=5))

    assert (result["status"], result["code"]) == ("rejected", "event_not_found")


def test_a_removed_member_gets_no_live_decision(event, removed_client):
    [result] = send_operations(removed_client, build_scan(event, minutes_ago=20, admitted=None))

    assert result["code"] == "event_not_found"
    assert not event.check_ins.exists()


def test_a_removed_member_cannot_undo(event, owner_client, removed_client):
    scan = build_scan(event, minutes_ago=20)
    send_operations(owner_client, scan)

    send_operations(removed_client, build_undo_operation(event, scan))

    assert get_check_in(scan).is_admission


def test_a_sponsor_rep_cannot_check_in(event):
    client = create_client(create_member(event, "sponsor_rep").user)

    [result] = send_operations(client, build_scan(event, minutes_ago=1))

    assert (result["status"], result["code"]) == ("rejected", "forbidden")


def test_a_non_member_cannot_tell_that_the_event_exists(event):
    [result] = send_operations(create_client(create_user()), build_scan(event, minutes_ago=1))

    assert (result["status"], result["code"]) == ("rejected", "event_not_found")


def test_a_member_cannot_overwrite_the_provisional_scan_of_another(event, owner_client):
    attendee = create_attendee(event)
    scan = build_check_in_operation(attendee)
    send_operations(owner_client, scan)
    reused_scan = build_check_in_operation(attendee, admitted=False, id=scan["id"])

    [result] = send_operations(create_client(create_member(event).user), reused_scan)

    assert result["code"] == "id_conflict"
    assert get_check_in(scan).is_admission
