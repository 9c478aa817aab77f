from datetime import UTC, datetime, timedelta

import pypdfium2
import pytest
import time_machine
from django.utils import timezone

from tests.content.helpers import check_in, create_ended_event
from tests.factories import create_attendee, create_client, create_event
from turnout.checkins.online import join_online
from turnout.content.certificates import format_event_dates
from turnout.events.models import Event


@pytest.fixture
def event():
    return create_ended_event(format="hybrid")


@pytest.fixture
def attendee(event):
    attendee = create_attendee(event)
    check_in(attendee)
    return attendee


def get_certificate(client, attendee):
    return client.get(f"/p/{attendee.portal_token}/certificate")


def read_pdf_text(response):
    [page] = pypdfium2.PdfDocument(response.content)
    return page.get_textpage().get_text_range()


def test_certificate_names_the_attendee_the_event_and_the_venue(client, attendee):
    text = read_pdf_text(get_certificate(client, attendee))

    assert "Amara Okafor" in text
    assert "Product Summit" in text
    assert "Harbour Hall" in text


def test_certificate_is_a_download(client, attendee):
    assert get_certificate(client, attendee)["Content-Disposition"].startswith("attachment")


def test_online_attendee_gets_a_certificate_without_the_venue(client, event):
    attendee = create_attendee(event)
    join_online(event=event, attendee_id=attendee.id)

    text = read_pdf_text(get_certificate(client, attendee))

    assert "Online" in text
    assert "Harbour Hall" not in text


@pytest.mark.parametrize("name", ["Dvořák", "Ольга", "山田太郎", "김민준", "<b>Ann</b> & Co"])
def test_certificate_prints_the_name_as_written(client, event, name):
    attendee = create_attendee(event, first_name=name, last_name="")
    check_in(attendee)

    assert name in read_pdf_text(get_certificate(client, attendee))


def test_no_show_gets_no_certificate(client, event):
    response = get_certificate(client, create_attendee(event))

    assert response.status_code == 403
    assert "no record of your visit" in response.text


def test_certificate_waits_for_the_end_of_the_event(client):
    attendee = create_attendee(create_event())
    check_in(attendee)

    assert "Not ready yet" in get_certificate(client, attendee).text


def test_organizer_can_turn_certificates_off(client, event, owner_client, attendee):
    owner_client.patch(f"/events/{event.id}/certificate", {"isEnabled": False})

    assert get_certificate(client, attendee).status_code == 403


def test_certificate_carries_the_organizers_wording(client, event, owner_client, attendee):
    body = {"title": "Certificate of completion", "signerName": "Dr Lee", "signerRole": "Dean"}
    owner_client.patch(f"/events/{event.id}/certificate", body)

    text = read_pdf_text(get_certificate(client, attendee))

    assert all(value in text for value in body.values())


def test_certificate_is_a_content_item_outside_the_list(event, owner_client):
    content = owner_client.patch(f"/events/{event.id}/certificate", {"title": "Diploma"}).json()

    assert content["items"] == []
    assert content["certificate"]["kind"] == "certificate"
    assert str(event.content_items.get(kind="certificate").id) == content["certificate"]["id"]


def test_personal_page_links_to_the_certificate_only_for_those_who_attended(client, attendee):
    no_show = create_attendee(attendee.event)

    assert "/certificate" in client.get(f"/p/{attendee.portal_token}").text
    assert "/certificate" not in client.get(f"/p/{no_show.portal_token}").text


def test_sample_link_opens_without_a_session(client):
    event = create_event(published_at=None)
    url = create_client(event.owner).get(f"/events/{event.id}/certificate/sample").json()["url"]

    assert "Alex Morgan" in read_pdf_text(client.get(url))


def test_sample_link_expires(client, event, owner_client):
    url = owner_client.get(f"/events/{event.id}/certificate/sample").json()["url"]

    with time_machine.travel(timezone.now() + timedelta(minutes=11)):
        assert client.get(url).status_code == 404


@pytest.mark.parametrize(
    ("duration_hours", "expected"),
    [(2, "11 March 2027"), (16, "11 March 2027"), (17, "11 March 2027 to 12 March 2027")],
)
def test_dates_are_in_the_events_zone(duration_hours, expected):
    starts_at = datetime(2027, 3, 10, 23, tzinfo=UTC)
    ends_at = starts_at + timedelta(hours=duration_hours)

    text = format_event_dates(Event(starts_at=starts_at, ends_at=ends_at, time_zone="Asia/Tokyo"))

    assert text == expected
