import base64
import io

import pytest
import zxingcpp
from PIL import Image

from tests.events.helpers import get_error_code, patch_event
from tests.factories import create_client, create_event, create_member, create_user

EVENT_BODY = {
    "name": "Spring Gala",
    "format": "in_person",
    "startsAt": "2030-03-20T19:00:00Z",
    "endsAt": "2030-03-20T23:00:00Z",
    "timeZone": "Europe/London",
}


@pytest.fixture
def client():
    return create_client(create_user())


def post_event(client, **fields):
    return client.post("/events", EVENT_BODY | fields)


def test_new_event_is_a_draft_of_its_creator(client):
    event = post_event(client).json()

    assert (event["status"], event["role"]) == ("draft", "owner")


@pytest.mark.parametrize(
    ("event_format", "expected_modes"),
    [("in_person", ["in_person"]), ("virtual", ["virtual"]), ("hybrid", ["in_person", "virtual"])],
)
def test_event_without_ticket_types_gets_one_per_mode(client, event_format, expected_modes):
    ticket_types = post_event(client, format=event_format).json()["ticketTypes"]

    assert [item["attendanceMode"] for item in ticket_types] == expected_modes


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 121}, "name"),
        ({"endsAt": EVENT_BODY["startsAt"]}, "endsAt"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"timeZone": "Factory"}, "timeZone"),
        ({"countryCode": "ZZ"}, "countryCode"),
        ({"virtualUrl": "javascript:alert(1)"}, "virtualUrl"),
        ({"virtualUrl": "ftp://example.org/room"}, "virtualUrl"),
        ({"venueLatitude": 51.5}, "venueLongitude"),
        ({"capacity": 0}, "capacity"),
        ({"ticketTypes": [{"name": "A", "currency": "ABC"}]}, "ticketTypes.0.currency"),
        (
            {"ticketTypes": [{"name": "A", "attendanceMode": "virtual"}]},
            "ticketTypes.0.attendanceMode",
        ),
    ],
)
def test_invalid_field_is_named_and_creates_nothing(client, fields, expected_field):
    response = post_event(client, **fields)

    assert response.json()["details"]["fields"][0]["field"] == expected_field
    assert client.get("/events").json() == []


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "US/Pacific", "Europe/Kiev"])
def test_legacy_zone_name_is_accepted(client, time_zone):
    assert post_event(client, timeZone=time_zone).json()["timeZone"] == time_zone


def test_instant_with_an_offset_is_stored_in_utc(client):
    event = post_event(client, startsAt="2030-03-21T08:00:00+13:00").json()

    assert event["startsAt"] == "2030-03-20T19:00:00Z"


def test_edit_keeps_the_fields_that_it_omits(event, owner_client):
    body = patch_event(owner_client, event, capacity=50).json()

    assert (body["capacity"], body["venueName"]) == (50, "Harbour Hall")


def test_staff_receive_no_price_and_no_virtual_url():
    event = create_event(format="virtual", ticket_types=[{"name": "Seat", "price_cents": 500}])

    body = create_client(create_member(event).user).get(f"/events/{event.id}").json()

    assert body["virtualUrl"] is None
    assert "priceCents" not in body["ticketTypes"][0]


def test_event_list_takes_a_constant_number_of_queries(
    event, owner_client, django_assert_num_queries
):
    for _ in range(3):
        create_event(owner=event.owner)

    with django_assert_num_queries(4):
        assert len(owner_client.get("/events").json()) == 4


def test_registration_qr_code_holds_the_public_url(event, owner_client):
    file = owner_client.get(f"/events/{event.id}/registration-qr-code").json()

    image = Image.open(io.BytesIO(base64.b64decode(file["contentBase64"]))).convert("L")
    assert zxingcpp.read_barcode(image).text == f"http://testserver/e/{event.id}"


def test_time_zone_lists_its_legacy_name(client):
    zones = {zone["name"]: zone for zone in client.get("/setup-options").json()["timeZones"]}

    assert "Asia/Calcutta" in zones["Asia/Kolkata"]["aliases"]


def test_currency_lists_its_countries(client):
    currencies = {item["code"]: item for item in client.get("/setup-options").json()["currencies"]}

    assert currencies["JPY"]["countryCodes"] == ["JP"]


def get_holidays(client, country_code, first_day, last_day):
    query = {"countryCode": country_code, "firstDay": first_day, "lastDay": last_day}
    return client.get("/holidays", query)


def test_holiday_on_a_later_day_and_in_the_next_year_is_found(client):
    response = get_holidays(client, "PT", "2030-12-30", "2031-01-02")

    assert response.json() == [{"date": "2031-01-01", "name": "New Year's Day"}]


def test_country_without_holiday_data_has_no_holidays(client):
    assert get_holidays(client, "ZZ", "2030-01-01", "2030-01-02").json() == []


@pytest.mark.parametrize("last_day", ["2029-12-31", "2199-01-01"])
def test_reversed_or_long_holiday_range_is_refused(client, last_day):
    assert get_error_code(get_holidays(client, "PT", "2030-01-01", last_day)) == "invalid"
