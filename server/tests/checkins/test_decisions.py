"""Who decides a scan, and which admission of a pass is the accepted one."""

import itertools
import uuid
from datetime import timedelta

import pytest
from django.db import IntegrityError, transaction
from django.utils import timezone

from tests.checkins.operations import decide_on_phone, get_check_in, get_past_time, get_revision
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    create_member,
    send_operations,
)
from turnout.attendees.models import Attendee
from turnout.attendees.services import cancel_attendee, delete_attendee, reissue_pass
from turnout.checkins.models import CheckIn
from turnout.events.models import Event


@pytest.fixture
def attendee(event):
    return create_attendee(event)


def build_admission(attendee, *, minutes_ago, **fields):
    scanned_at = get_past_time(minutes=minutes_ago)
    return build_check_in_operation(attendee, admitted=True, scanned_at=scanned_at, **fields)


def test_live_scans_are_decided_by_arrival_and_not_by_scan_time(owner_client, attendee):
    later_scan = build_check_in_operation(attendee, scanned_at=get_past_time(minutes=1))
    earlier_scan = build_check_in_operation(attendee, scanned_at=get_past_time(minutes=2))

    results = send_operations(owner_client, later_scan, earlier_scan)

    assert [result["reason"] for result in results] == [None, "already_checked_in"]
    assert get_check_in(later_scan).result == "accepted"


def test_an_amber_result_names_the_staff_member_who_admitted(event, owner_client, attendee):
    staff_client = create_client(create_member(event, display_name="Priya").user)
    send_operations(staff_client, build_check_in_operation(attendee))

    [result] = send_operations(owner_client, build_check_in_operation(attendee))

    admission, refusal = result["attendee"]["checkIns"]
    assert (admission["scannedByName"], admission["admitted"]) == ("Priya", True)
    assert (refusal["result"], refusal["admitted"]) == ("duplicate", False)


def test_false_overwrites_a_provisional_admission(owner_client, attendee):
    scan = build_check_in_operation(attendee)

    send_operations(owner_client, scan)
    send_operations(owner_client, decide_on_phone(scan, admitted=False))

    [next_result] = send_operations(owner_client, build_check_in_operation(attendee))
    assert get_check_in(scan).admitted is False
    assert next_result["result"] == "accepted"


def test_true_overwrites_a_provisional_refusal_and_becomes_a_conflict(owner_client, attendee):
    scan = build_check_in_operation(attendee)
    send_operations(owner_client, build_admission(attendee, minutes_ago=5), scan)

    [result] = send_operations(owner_client, decide_on_phone(scan, admitted=True))

    assert (result["result"], result["reason"]) == ("duplicate", None)
    assert get_check_in(scan).admitted is True


@pytest.mark.parametrize("admitted", [True, False])
def test_a_null_that_arrives_after_its_boolean_changes_nothing(
    event, owner_client, attendee, admitted
):
    scan = build_check_in_operation(attendee)
    send_operations(owner_client, decide_on_phone(scan, admitted=admitted))
    revision = get_revision(event)

    send_operations(owner_client, scan)

    assert get_check_in(scan).admitted is admitted
    assert get_revision(event) == revision


def test_a_boolean_never_overwrites_a_boolean(owner_client, attendee):
    scan = build_check_in_operation(attendee, admitted=True)

    send_operations(owner_client, scan, decide_on_phone(scan, admitted=False))

    assert get_check_in(scan).admitted is True


@pytest.mark.parametrize("order", list(itertools.permutations(range(3))))
def test_the_earliest_admission_is_accepted_in_any_upload_order(owner_client, attendee, order):
    scans = [build_admission(attendee, minutes_ago=minutes) for minutes in (30, 20, 10)]

    for index in order:
        send_operations(owner_client, scans[index])

    assert [get_check_in(scan).result for scan in scans] == ["accepted", "duplicate", "duplicate"]


def test_the_lower_id_is_accepted_at_equal_scan_times(owner_client, attendee):
    fields = {"admitted": True, "scanned_at": get_past_time(minutes=5)}
    high_scan = build_check_in_operation(attendee, id=uuid.UUID(int=2), **fields)
    low_scan = build_check_in_operation(attendee, id=uuid.UUID(int=1), **fields)

    results = send_operations(owner_client, high_scan, low_scan)

    assert [result["result"] for result in results] == ["duplicate", "accepted"]


def test_a_check_in_keeps_the_pass_rule_under_which_it_was_recorded():
    event = create_event(pass_rule="multi_use")
    client, attendee = create_client(event.owner), create_attendee(event)
    scans = [build_admission(attendee, minutes_ago=minutes) for minutes in (30, 20, 10)]
    send_operations(client, *scans[:2])
    Event.objects.update(pass_rule="single_use")

    send_operations(client, scans[2])

    assert [get_check_in(scan).result for scan in scans] == ["accepted", "accepted", "duplicate"]


def test_a_refusal_keeps_the_reason_that_the_phone_showed(owner_client, attendee):
    scan = decide_on_phone(build_check_in_operation(attendee), admitted=False, reason="unpaid")

    [result] = send_operations(owner_client, scan)

    assert (result["result"], result["reason"]) == ("rejected", "unpaid")


def test_the_database_refuses_a_second_first_admission(owner_client, attendee):
    send_operations(
        owner_client,
        build_admission(attendee, minutes_ago=2),
        build_admission(attendee, minutes_ago=1),
    )

    with pytest.raises(IntegrityError), transaction.atomic():
        CheckIn.objects.update(is_first_admission=True)


def refund_attendee(*, event, attendee_id):
    Attendee.objects.filter(id=attendee_id).update(status="cancelled", payment_status="refunded")


@pytest.mark.parametrize(
    ("change_attendee", "expected_flag"),
    [
        (cancel_attendee, "cancelled"),
        (delete_attendee, "cancelled"),
        (refund_attendee, "cancelled"),
        (reissue_pass, "pass_reissued"),
    ],
)
def test_an_offline_admission_on_a_withdrawn_pass_is_kept_and_flagged(
    event, owner_client, attendee, change_attendee, expected_flag
):
    scan = build_admission(attendee, minutes_ago=5)
    change_attendee(event=event, attendee_id=attendee.id)

    [result] = send_operations(owner_client, scan)

    [check_in] = result["attendee"]["checkIns"]
    assert (check_in["result"], check_in["reviewReason"]) == ("accepted", expected_flag)


def test_an_offline_admission_does_not_restore_a_cancelled_attendee(event, owner_client, attendee):
    cancel_attendee(event=event, attendee_id=attendee.id)

    [result] = send_operations(owner_client, build_admission(attendee, minutes_ago=5))

    assert result["attendee"]["status"] == "cancelled"


@pytest.mark.parametrize("admitted", [None, True])
def test_a_replay_after_a_cancellation_stays_accepted_and_unflagged(
    event, owner_client, attendee, admitted
):
    scan = build_check_in_operation(attendee, admitted=admitted)
    send_operations(owner_client, scan)
    cancel_attendee(event=event, attendee_id=attendee.id)

    [result] = send_operations(owner_client, scan)

    assert (result["result"], result["attendee"]["status"]) == ("accepted", "cancelled")
    assert get_check_in(scan).review_reason is None


def test_a_scan_time_in_the_future_is_clamped_to_the_time_of_receipt(owner_client, attendee):
    scan = build_check_in_operation(attendee, scanned_at=timezone.now() + timedelta(hours=1))

    send_operations(owner_client, scan)

    assert get_past_time(minutes=1) < get_check_in(scan).scanned_at <= timezone.now()
