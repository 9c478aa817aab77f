"""The contract of POST /sync: one result for each operation, and safe replays."""

import uuid
from datetime import timedelta

import pytest
import time_machine
from django.db import OperationalError
from django.utils import timezone

from tests.checkins.operations import (
    build_attendee_fields,
    build_undo_operation,
    build_walk_in_operation,
    get_check_in,
    get_revision,
)
from tests.factories import (
    build_check_in_operation,
    build_operation,
    create_attendee,
    create_client,
    create_event,
    create_member,
    send_operations,
)
from turnout.attendees.models import generate_pass_code
from turnout.checkins import services as check_in_services
from turnout.events.erasure import erase_event
from turnout.events.services import archive_event, delete_event
from turnout.sync.serializers import MAX_OPERATION_COUNT


def build_creation(event, **fields):
    attendee = build_attendee_fields(event, **fields)
    payload = {"attendee": attendee, "registeredAt": timezone.now().isoformat()}
    return build_operation(event, "create_attendee", payload)


def build_update(attendee, **changes):
    payload = {"attendeeId": str(attendee.id), "changes": changes}
    return build_operation(attendee.event, "update_attendee", payload)


def list_statuses(results):
    return [result["status"] for result in results]


def test_a_replay_of_every_type_changes_nothing(event, owner_client):
    attendee = create_attendee(event)
    scan = build_check_in_operation(attendee, admitted=True)
    operations = [
        scan,
        build_undo_operation(event, scan),
        build_walk_in_operation(event, admitted=True),
        build_creation(event),
        build_update(attendee, company="Northwind Labs"),
    ]
    send_operations(owner_client, *operations)
    revision = get_revision(event)

    results = send_operations(owner_client, *operations)

    assert list_statuses(results) == ["applied"] * 5
    assert get_revision(event) == revision


def test_a_replayed_edit_does_not_overwrite_a_newer_one(event, owner_client):
    attendee = create_attendee(event)
    old_update = build_update(attendee, company="Old")
    send_operations(owner_client, old_update, build_update(attendee, company="New"))

    [result] = send_operations(owner_client, old_update)

    assert result["attendee"]["company"] == "New"


def test_edits_of_different_fields_from_two_phones_are_both_kept(event, owner_client):
    attendee = create_attendee(event)

    send_operations(owner_client, build_update(attendee, company="Northwind Labs"))
    [result] = send_operations(owner_client, build_update(attendee, staffNote="VIP"))

    row = result["attendee"]
    assert (row["company"], row["staffNote"]) == ("Northwind Labs", "VIP")


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"type": "teleport"}, "unknown_operation"),
        ({"id": "not-a-uuid"}, "validation_error"),
        ({"payload": None}, "validation_error"),
        ({"payload": {"passCode": "x" * 4096}}, "validation_error"),
        ({"eventId": str(uuid.UUID(int=1))}, "event_not_found"),
    ],
)
def test_an_invalid_operation_blocks_no_other(event, owner_client, changes, expected_code):
    first, invalid, last = (build_check_in_operation(create_attendee(event)) for _ in range(3))

    results = send_operations(owner_client, first, invalid | changes, last)

    assert list_statuses(results) == ["applied", "rejected", "applied"]
    assert results[1]["code"] == expected_code


def test_an_edit_of_an_unknown_attendee_blocks_no_other(event, owner_client):
    attendee = create_attendee(event)
    update = build_update(attendee, firstName="Ada")
    update["payload"]["attendeeId"] = str(uuid.uuid4())

    results = send_operations(owner_client, update, build_check_in_operation(attendee))

    assert list_statuses(results) == ["rejected", "applied"]


def fail_on_attendee(monkeypatch, failing_attendee, error):
    decide_scan = check_in_services.decide_scan

    def decide_or_fail(*, attendee, **arguments):
        if attendee == failing_attendee:
            raise error
        return decide_scan(attendee=attendee, **arguments)

    monkeypatch.setattr(check_in_services, "decide_scan", decide_or_fail)


def test_an_unexpected_exception_fails_only_its_own_operation(event, owner_client, monkeypatch):
    attendees = [create_attendee(event) for _ in range(3)]
    fail_on_attendee(monkeypatch, attendees[1], RuntimeError())

    results = send_operations(owner_client, *map(build_check_in_operation, attendees))

    assert list_statuses(results) == ["applied", "retry", "applied"]


def test_a_database_outage_fails_the_request_with_503(event, owner_client, monkeypatch):
    attendee = create_attendee(event)
    fail_on_attendee(monkeypatch, attendee, OperationalError())
    body = {"deviceId": "door-1", "operations": [build_check_in_operation(attendee)]}

    assert owner_client.post("/sync", body).status_code == 503


def test_an_admission_is_retried_until_its_attendee_has_arrived(event, owner_client):
    pass_code = generate_pass_code()
    payload = {"passCode": pass_code, "scannedAt": timezone.now().isoformat(), "admitted": True}
    scan = build_operation(event, "check_in", payload)

    results = send_operations(owner_client, scan, build_creation(event, passCode=pass_code), scan)

    assert list_statuses(results) == ["retry", "applied", "applied"]


def test_a_check_in_id_of_another_event_is_rejected(event, owner_client):
    scan = build_check_in_operation(create_attendee(event))
    send_operations(owner_client, scan)
    other_event = create_event(owner=event.owner)
    reused_scan = build_check_in_operation(
        create_attendee(other_event), admitted=False, id=scan["id"]
    )

    [result] = send_operations(owner_client, reused_scan)

    assert result["code"] == "id_conflict"
    assert get_check_in(scan).result == "accepted"


def test_one_request_carries_operations_of_several_events(event, owner_client):
    events = [event, create_event(owner=event.owner), event]
    scans = [build_check_in_operation(create_attendee(item)) for item in events]

    results = send_operations(owner_client, *scans)

    assert [result["attendee"]["eventId"] for result in results] == [str(e.id) for e in events]


def test_a_request_beyond_the_operation_limit_is_refused(owner_client):
    body = {"deviceId": "door-1", "operations": [{}] * (MAX_OPERATION_COUNT + 1)}

    assert owner_client.post("/sync", body).status_code == 400


@pytest.mark.parametrize("is_archived", [False, True])
def test_an_upload_two_days_after_the_event_is_accepted(event, is_archived):
    operations = [
        build_check_in_operation(create_attendee(event), admitted=True),
        build_walk_in_operation(event, admitted=True),
    ]

    with time_machine.travel(event.ends_at + timedelta(days=2)):
        if is_archived:
            archive_event(event=event)
        results = send_operations(create_client(event.owner), *operations)

    assert [result["result"] for result in results] == ["accepted", "accepted"]
    assert [get_check_in(item).review_reason for item in operations] == [None, None]


def test_an_upload_is_accepted_after_the_organizer_deleted_the_live_event(event, owner_client):
    scan = build_check_in_operation(create_attendee(event), admitted=True)
    delete_event(event=event)

    [result] = send_operations(owner_client, scan)

    assert result["result"] == "accepted"


def test_an_upload_to_an_erased_event_is_dequeued_and_stores_nothing(event):
    staff_client = create_client(create_member(event).user)
    operations = [
        build_check_in_operation(create_attendee(event), admitted=True),
        build_walk_in_operation(event, admitted=True),
        build_creation(event),
    ]
    archive_event(event=event)
    erase_event(event=event)

    results = send_operations(staff_client, *operations)

    assert list_statuses(results) == ["applied"] * 3
    assert not event.attendees.exists()
    assert not event.check_ins.exists()


def test_a_live_scan_at_an_erased_event_is_refused(event, owner_client):
    scan = build_check_in_operation(create_attendee(event))
    archive_event(event=event)
    erase_event(event=event)

    [result] = send_operations(owner_client, scan)

    assert (result["result"], result["reason"]) == ("rejected", "closed")
