import uuid

import pytest

from tests.checkins.operations import (
    build_walk_in_operation,
    decide_on_phone,
    get_check_in,
    get_revision,
)
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    send_operations,
)


@pytest.fixture
def event():
    return create_event(capacity=1)


def send_to_new_event(event_fields, **walk_in_fields):
    event = create_event(**event_fields)
    operation = build_walk_in_operation(event, **walk_in_fields)
    [result] = send_operations(create_client(event.owner), operation)
    return result


def test_a_walk_in_is_registered_and_admitted_with_the_id_and_code_of_the_phone(
    event, owner_client
):
    walk_in = build_walk_in_operation(event)

    [result] = send_operations(owner_client, walk_in)

    attendee, sent_fields = result["attendee"], walk_in["payload"]["attendee"]
    assert (result["result"], attendee["source"]) == ("accepted", "walk_in")
    assert (attendee["id"], attendee["passCode"]) == (sent_fields["id"], sent_fields["passCode"])


def test_a_live_walk_in_is_refused_at_capacity(event, owner_client):
    create_attendee(event)

    [result] = send_operations(owner_client, build_walk_in_operation(event))

    assert (result["status"], result["reason"]) == ("applied", "capacity_full")
    assert event.attendees.count() == 1


def test_a_live_walk_in_is_refused_at_the_quota():
    ticket_types = [{"name": "General", "attendance_mode": "in_person", "quota": 0}]

    assert send_to_new_event({"ticket_types": ticket_types})["reason"] == "capacity_full"


def test_a_live_walk_in_is_refused_before_the_event_is_published():
    result = send_to_new_event({"published_at": None})

    assert (result["reason"], result["attendee"]) == ("not_open", None)


@pytest.mark.parametrize("fields", [{}, {"admitted": False, "reason": "unpaid"}])
def test_a_priced_walk_in_is_saved_as_pending_and_not_admitted(fields):
    ticket_types = [{"name": "Workshop", "attendance_mode": "in_person", "price_cents": 4500}]

    result = send_to_new_event({"ticket_types": ticket_types}, **fields)

    assert (result["result"], result["reason"]) == ("rejected", "unpaid")
    assert result["attendee"]["paymentStatus"] == "pending"


def test_an_offline_walk_in_is_kept_beyond_capacity(event, owner_client):
    create_attendee(event)

    [result] = send_operations(owner_client, build_walk_in_operation(event, admitted=True))

    assert result["result"] == "accepted"
    assert event.attendees.filter_seat_holders().count() == 2


def test_a_walk_in_that_the_phone_refused_registers_nobody(event, owner_client):
    walk_in = build_walk_in_operation(event, admitted=False, reason="capacity_full")

    [result] = send_operations(owner_client, walk_in)

    assert result["reason"] == "capacity_full"
    assert not event.attendees.exists()


def test_a_live_walk_in_with_a_known_email_names_the_existing_attendee(event, owner_client):
    attendee = create_attendee(event, email="sofia@example.org")

    [result] = send_operations(
        owner_client, build_walk_in_operation(event, email="Sofia@example.org")
    )

    assert (result["status"], result["code"]) == ("rejected", "duplicate_email")
    assert result["details"] == {"attendeeId": str(attendee.id)}


def test_the_same_email_from_two_offline_phones_keeps_both_guests(event, owner_client):
    for device_id in ("door-1", "door-2"):
        walk_in = build_walk_in_operation(event, admitted=True, email="sofia@example.org")
        send_operations(owner_client, walk_in, device_id=device_id)

    assert event.attendees.filter(email="sofia@example.org").count() == 2


def test_an_offline_walk_in_keeps_an_unreadable_phone_number_in_the_note(event, owner_client):
    walk_in = build_walk_in_operation(event, admitted=True, phone="12")

    [result] = send_operations(owner_client, walk_in)

    assert (result["attendee"]["phone"], result["attendee"]["staffNote"]) == (None, "12")


def test_an_offline_walk_in_is_kept_after_its_ticket_type_was_deleted(event, owner_client):
    walk_in = build_walk_in_operation(event, admitted=True, ticketTypeId=str(uuid.uuid4()))

    [result] = send_operations(owner_client, walk_in)

    assert result["result"] == "accepted"


def test_a_replayed_live_walk_in_is_not_refused_for_its_own_seat(event, owner_client):
    walk_in = build_walk_in_operation(event, email="sofia@example.org")

    results = send_operations(owner_client, walk_in, walk_in)

    assert [result["result"] for result in results] == ["accepted", "accepted"]
    assert event.attendees.count() == 1


def test_true_after_a_provisional_admission_keeps_one_guest(event, owner_client):
    walk_in = build_walk_in_operation(event)

    send_operations(owner_client, walk_in, decide_on_phone(walk_in, admitted=True))

    assert event.attendees.get().check_ins.get().result == "accepted"


def test_true_after_a_provisional_refusal_registers_the_guest(event, owner_client):
    create_attendee(event)
    walk_in = build_walk_in_operation(event)
    send_operations(owner_client, walk_in)

    [result] = send_operations(owner_client, decide_on_phone(walk_in, admitted=True))

    assert (result["result"], result["attendee"]["firstName"]) == ("accepted", "Sofia")


def test_false_after_a_provisional_admission_releases_the_seat(event, owner_client):
    walk_in = build_walk_in_operation(event)

    send_operations(owner_client, walk_in, decide_on_phone(walk_in, admitted=False))

    assert not event.attendees.filter_seat_holders().exists()
    assert not get_check_in(walk_in).admitted


def test_false_keeps_a_guest_whom_another_scan_has_admitted(event, owner_client):
    walk_in = build_walk_in_operation(event)
    send_operations(owner_client, walk_in)
    guest = event.attendees.get()
    send_operations(owner_client, build_check_in_operation(guest, admitted=True))

    [result] = send_operations(owner_client, decide_on_phone(walk_in, admitted=False))

    assert result["attendee"]["deletedAt"] is None


def test_false_never_deletes_an_attendee_who_was_on_the_list(event, owner_client):
    attendee = create_attendee(event)
    walk_in = build_walk_in_operation(event, id=str(attendee.id), passCode=attendee.pass_code)

    send_operations(owner_client, walk_in, decide_on_phone(walk_in, admitted=False))

    assert event.attendees.filter_seat_holders().get() == attendee


@pytest.mark.parametrize("admitted", [True, False])
def test_a_null_walk_in_after_its_boolean_changes_nothing(event, owner_client, admitted):
    walk_in = build_walk_in_operation(event)
    send_operations(owner_client, decide_on_phone(walk_in, admitted=admitted))
    revision = get_revision(event)

    send_operations(owner_client, walk_in)

    assert event.attendees.count() == int(admitted)
    assert get_revision(event) == revision
