import base64
import csv
import io

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from djangorestframework_camel_case.util import camelize

from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_event,
    send_operations,
)
from turnout.attendees import feed
from turnout.attendees.serializers import AttendeeSerializer
from turnout.attendees.writes import stamp_attendees


def get_url(attendee):
    return f"/events/{attendee.event_id}/attendees/{attendee.id}"


def read_feed(client, event, cursor=""):
    return client.get(f"/events/{event.id}/attendees", {"cursor": cursor}).json()


def read_export(client, event):
    file = client.get(f"/events/{event.id}/attendees/export").json()
    text = base64.b64decode(file["contentBase64"]).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"firstName": " "}, ("firstName", "blank")),
        ({"firstName": "A" * 101}, ("firstName", "max_length")),
        ({"email": "ada@example"}, ("email", "invalid_email")),
        ({"email": "ada@localhost"}, ("email", "invalid_email")),
        ({"phone": "55 12"}, ("phone", "invalid_phone")),
    ],
)
def test_invalid_field_is_named(event, owner_client, fields, expected_error):
    response = owner_client.post(f"/events/{event.id}/attendees", {"firstName": "Ada"} | fields)

    [error] = response.json()["details"]["fields"]
    assert (error["field"], error["code"]) == expected_error


def test_edit_changes_only_the_fields_sent(event, owner_client):
    attendee = create_attendee(event, company="Orbit")

    row = owner_client.patch(get_url(attendee), {"company": None}).json()

    assert (row["company"], row["email"]) == (None, attendee.email)


def test_attendee_of_another_event_is_not_found(event, owner_client):
    stranger = create_attendee(create_event())

    response = owner_client.delete(f"/events/{event.id}/attendees/{stranger.id}")

    assert response.json()["code"] == "attendee_not_found"


def test_cancelled_attendee_can_be_registered_again(event, owner_client):
    url = f"{get_url(create_attendee(event))}/registration"

    statuses = [owner_client.delete(url).json()["status"], owner_client.post(url).json()["status"]]

    assert statuses == ["cancelled", "registered"]


def test_feed_row_has_exactly_the_documented_fields(event, owner_client):
    create_attendee(event)

    [row] = read_feed(owner_client, event)["results"]

    assert set(row) == set(camelize(dict.fromkeys(AttendeeSerializer().fields)))


def test_feed_holds_no_portal_token(event, owner_client):
    attendee = create_attendee(event)

    assert attendee.portal_token not in str(read_feed(owner_client, event))


def test_feed_pages_through_rows_of_one_revision(event, owner_client, monkeypatch):
    monkeypatch.setattr(feed, "PAGE_SIZE", 2)
    ids = [create_attendee(event).id for _ in range(3)]
    stamp_attendees(event_id=event.id, attendee_ids=ids)

    first_page = read_feed(owner_client, event)
    last_page = read_feed(owner_client, event, first_page["cursor"])

    rows = first_page["results"] + last_page["results"]
    assert [row["id"] for row in rows] == sorted(map(str, ids))
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_feed_delivers_a_tombstone_after_the_cursor(event, owner_client):
    attendee, _ = create_attendee(event), create_attendee(event)
    cursor = read_feed(owner_client, event)["cursor"]
    owner_client.delete(get_url(attendee))

    [row] = read_feed(owner_client, event, cursor)["results"]

    assert row["id"] == str(attendee.id)
    assert row["deletedAt"] is not None


def test_feed_refuses_a_malformed_cursor(event, owner_client):
    assert read_feed(owner_client, event, "1.x")["code"] == "validation_error"


@pytest.mark.parametrize("read", [read_feed, read_export])
def test_query_count_does_not_grow_with_the_list(event, owner_client, read):
    def add_attendee_and_count_queries():
        send_operations(owner_client, build_check_in_operation(create_attendee(event)))
        with CaptureQueriesContext(connection) as queries:
            read(owner_client, event)
        return len(queries)

    assert add_attendee_and_count_queries() == add_attendee_and_count_queries()


def test_export_keeps_a_formula_as_text(event, owner_client):
    create_attendee(event, first_name="=1+1")

    assert read_export(owner_client, event)[0]["First name"] == "'=1+1"


def test_export_shows_the_check_in_time_in_the_zone_of_the_event(event, owner_client):
    event.time_zone = "Asia/Tokyo"
    event.save()
    operation = build_check_in_operation(create_attendee(event), scanned_at=event.starts_at)
    send_operations(owner_client, operation)

    [row] = read_export(owner_client, event)

    assert row["Checked in"] == f"{event.starts_at.astimezone(event.zone):%Y-%m-%d %H:%M}"


def test_export_omits_deleted_attendees(event, owner_client):
    create_attendee(event, deleted_at=event.created_at)

    assert read_export(owner_client, event) == []
