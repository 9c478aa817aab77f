import base64
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import create_attendee, create_client, create_event
from tests.imports.support import (
    HEADER,
    build_guest_list,
    confirm_import,
    get_counts,
    post_import,
    preview_import,
)
from turnout.attendees.exports import COLUMNS
from turnout.attendees.services import register_attendee
from turnout.imports import services
from turnout.messaging.models import Message

TICKET_LIST = "Name,Email,Ticket\nAda,ada@example.org,vip\nBen,ben@example.org,Early bird\n"


@pytest.fixture
def vip(event):
    return event.ticket_types.create(
        name="VIP", attendance_mode="in_person", price_cents=8000, position=1
    )


@pytest.fixture
def stream(event):
    return event.ticket_types.create(name="Stream", attendance_mode="virtual", position=1)


def list_values(event, field):
    return list(event.attendees.order_by("first_name", "last_name").values_list(field, flat=True))


def call_in_thread(function):
    """Call `function` on its own database connection."""
    try:
        return function()
    finally:
        connection.close()


def run_during_import(monkeypatch, function):
    """Run `function` in another transaction, once the first attempt has written its rows."""
    pending_functions = [function]
    record_payments = services.record_import_payments

    def record_payments_and_run(**arguments):
        record_payments(**arguments)
        if pending_functions:
            with ThreadPoolExecutor() as executor:
                executor.submit(call_in_thread, pending_functions.pop()).result(timeout=30)

    monkeypatch.setattr(services, "record_import_payments", record_payments_and_run)


def test_rows_are_invited_whatever_the_capacity():
    event = create_event(capacity=2)
    content = HEADER + (
        "Ada,Lin,ada@example.org,\nBen,Ruiz,ben@example.org,\nMei,Tanaka,,+14155550123\n"
        "Ada,Lin,ADA@example.org,\nTom,Adeyemi,,\n"
    )

    result = confirm_import(create_client(event.owner), event, content)

    assert get_counts(result) == (3, 1, 1)
    assert (result["createdCount"], result["overCapacityCount"]) == (3, 1)
    assert list_values(event, "status") == ["invited"] * 3


def test_dry_run_creates_nobody(event, owner_client):
    result = preview_import(owner_client, event, build_guest_list(2))

    assert result["createdCount"] == 0
    assert not event.attendees.exists()


def test_second_confirm_creates_nobody(event, owner_client):
    content = HEADER + "Ada,Lin,ada@example.org,\nMei,Tanaka,,+14155550123\n"
    confirm_import(owner_client, event, content)

    result = confirm_import(owner_client, event, content)

    assert (result["createdCount"], result["duplicateCount"]) == (0, 2)
    assert event.attendees.count() == 2


def test_failure_while_confirming_creates_nobody(event, owner_client, monkeypatch):
    def fail(**_):
        raise RuntimeError

    monkeypatch.setattr(services, "queue_invitations", fail)

    with pytest.raises(RuntimeError):
        post_import(owner_client, event, build_guest_list(2), dryRun=False, sendInvitations=True)

    assert not event.attendees.exists()


def test_registered_rows_take_the_seats_left_in_file_order():
    event = create_event(capacity=3)
    create_attendee(event, first_name="Zed")

    confirm_import(create_client(event.owner), event, build_guest_list(3), status="registered")

    assert list_values(event, "status") == ["registered", "registered", "invited", "registered"]


def test_registered_rows_respect_the_ticket_quota(event, owner_client):
    event.ticket_types.update(quota=1)

    confirm_import(owner_client, event, build_guest_list(2), status="registered")

    assert list_values(event, "status") == ["registered", "invited"]


def test_ticket_names_match_in_any_case_and_others_take_the_default(event, owner_client, vip):
    result = confirm_import(owner_client, event, TICKET_LIST)

    assert list_values(event, "ticket_type") == [vip.id, event.ticket_types.first().id]
    assert [item["ticketTypeId"] for item in result["ticketNames"]] == [str(vip.id), None]


@pytest.mark.parametrize(("name", "is_vip"), [("VIP.", True), ("ＶＩＰ", True), ("VIP+", False)])
def test_ticket_name_matches_despite_how_it_was_typed(event, owner_client, vip, name, is_vip):
    result = preview_import(owner_client, event, f"Name,Email,Ticket\nAda,ada@example.org,{name}")

    assert (result["rows"][0]["ticketTypeId"] == str(vip.id)) == is_vip


@pytest.mark.parametrize(
    ("name", "is_virtual"),
    [("Virtual", True), ("Live-stream pass", True), ("In-person + online", False), ("Day", False)],
)
def test_unknown_ticket_name_matches_by_its_attendance_mode(
    event, owner_client, stream, name, is_virtual
):
    result = preview_import(owner_client, event, f"Name,Email,Ticket\nAda,ada@example.org,{name}")

    assert (result["rows"][0]["ticketTypeId"] == str(stream.id)) == is_virtual


def test_exact_ticket_name_overrides_the_attendance_mode(event, owner_client, stream):
    replay = event.ticket_types.create(name="Online replay", attendance_mode="virtual", position=2)

    confirm_import(owner_client, event, "Name,Email,Ticket\nAda,ada@example.org,online replay")

    assert list_values(event, "ticket_type") == [replay.id]


def test_ticket_type_mapping_overrides_the_names(event, owner_client, vip):
    mapping = [{"name": "Early bird", "ticketTypeId": str(vip.id)}]

    confirm_import(owner_client, event, TICKET_LIST, ticketTypeMapping=mapping)

    assert list_values(event, "ticket_type") == [vip.id, vip.id]


def test_ticket_type_of_another_event_is_refused(event, owner_client):
    foreign_id = str(create_event().ticket_types.first().id)

    response = post_import(owner_client, event, TICKET_LIST, defaultTicketTypeId=foreign_id)

    assert response.json()["details"]["fields"][0]["code"] == "unknown_ticket_type"


def test_priced_rows_are_unpaid_by_default(event, owner_client, vip):
    confirm_import(owner_client, event, TICKET_LIST, status="registered")

    assert list_values(event, "payment_status") == ["pending", "none"]


def test_rows_marked_paid_get_a_payment(event, owner_client, vip):
    confirm_import(owner_client, event, TICKET_LIST, status="registered", markPaid=True)

    assert list_values(event, "status") == ["paid", "registered"]
    assert list_values(event, "payments__amount_cents") == [8000, None]


def test_nothing_is_sent_unless_requested(event, owner_client):
    confirm_import(owner_client, event, build_guest_list(2))

    assert not Message.objects.filter(template__in=["invitation", "pass"]).exists()


def test_seated_rows_get_a_pass_and_the_others_an_invitation():
    event = create_event(capacity=2)
    options = {"status": "registered", "sendInvitations": True}

    confirm_import(create_client(event.owner), event, build_guest_list(4), **options)

    messages = Message.objects.filter(template__in=["invitation", "pass"])
    assert sorted(messages.values_list("template", flat=True)) == ["invitation", "pass"]


def test_query_count_does_not_grow_with_the_file():
    def count_queries(row_count):
        event = create_event()
        client = create_client(event.owner)
        with CaptureQueriesContext(connection) as queries:
            confirm_import(client, event, build_guest_list(row_count), sendInvitations=True)
        return len(queries)

    assert count_queries(200) == count_queries(2)


def test_export_imports_into_a_new_event_unchanged(event, owner_client, vip):
    create_attendee(event, first_name="=1+1", last_name="'@home", company='Atlas, "S.L."')
    create_attendee(event, first_name="小明", email=None, phone="+14155550123", ticket_type=vip)
    create_attendee(event, first_name="Zoë", last_name="", staff_note="- step-free access")
    new_event = create_event(owner=event.owner, country_code="DE")
    new_event.ticket_types.create(name="VIP", attendance_mode="in_person", position=1)
    file = owner_client.get(f"/events/{event.id}/attendees/export").json()

    confirm_import(owner_client, new_event, base64.b64decode(file["contentBase64"]))

    fields = COLUMNS.values()
    assert set(new_event.attendees.values_list(*fields)) == set(
        event.attendees.values_list(*fields)
    )


@pytest.mark.django_db(transaction=True)
class TestConcurrentWrites:
    def test_feed_delivers_the_import_after_a_write_made_meanwhile(
        self, event, owner_client, monkeypatch
    ):
        url = f"/events/{event.id}/attendees"
        cursors = []

        def add_attendee_and_read_feed():
            create_attendee(event)
            cursors.append(create_client(event.owner).get(url).json()["cursor"])

        run_during_import(monkeypatch, add_attendee_and_read_feed)
        confirm_import(owner_client, event, build_guest_list(2))
        create_attendee(event, first_name="Later")

        rows = owner_client.get(url, {"cursor": cursors[0]}).json()["results"]
        assert [row["firstName"] for row in rows] == ["Guest", "Guest", "Later"]

    def test_email_added_meanwhile_becomes_a_duplicate(self, event, owner_client, monkeypatch):
        run_during_import(monkeypatch, lambda: create_attendee(event, email="person0@example.org"))

        result = confirm_import(owner_client, event, build_guest_list(2))

        assert (result["createdCount"], result["duplicateCount"]) == (1, 1)

    def test_seat_taken_meanwhile_is_not_given_twice(self, monkeypatch):
        event = create_event(capacity=1)
        run_during_import(
            monkeypatch, lambda: register_attendee(event=event, source="manual", first_name="Ada")
        )

        confirm_import(create_client(event.owner), event, build_guest_list(1), status="registered")

        assert list_values(event, "status") == ["registered", "invited"]

    def test_simultaneous_confirms_create_each_row_once(self, event):
        clients = [create_client(event.owner) for _ in range(4)]
        barrier = threading.Barrier(len(clients))

        def confirm(client):
            barrier.wait()
            return call_in_thread(lambda: confirm_import(client, event, build_guest_list(50)))

        with ThreadPoolExecutor(len(clients)) as executor:
            results = list(executor.map(confirm, clients))

        assert sorted(result["createdCount"] for result in results) == [0, 0, 0, 50]
