import pytest
from django.test import Client
from django.utils import timezone

from tests.factories import create_attendee
from tests.messaging.helpers import post_message, read_log, run_worker
from turnout.messaging.passes import queue_pass_deliveries
from turnout.messaging.sending import start_next_message
from turnout.portal.links import build_portal_url


@pytest.fixture
def attendee(event):
    return create_attendee(event, phone="+447700900123")


@pytest.fixture
def url(attendee):
    return build_portal_url(attendee, "portal-unsubscribe")


def test_bulk_email_has_one_click_headers(event, owner_client, url, mailoutbox):
    post_message(owner_client, event)
    run_worker()

    message = mailoutbox[0].message()
    assert message["List-Unsubscribe"] == f"<{url}>"
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_opening_the_page_changes_nothing(client, attendee, url):
    response = client.get(url)

    attendee.refresh_from_db()
    assert (response.status_code, attendee.unsubscribed_at) == (200, None)


@pytest.mark.parametrize("channel", ["email", "sms"])
def test_one_click_post_stops_later_bulk_sends(event, owner_client, url, channel):
    response = Client(enforce_csrf_checks=True).post(url, {"List-Unsubscribe": "One-Click"})
    post_message(owner_client, event, channel=channel)
    run_worker()

    [entry] = read_log(owner_client, event)
    assert response.status_code == 200
    assert (entry["sentCount"], entry["skippedCount"]) == (0, 1)


def test_unsubscribing_stops_a_send_that_has_started(event, owner_client, client, url, mailoutbox):
    post_message(owner_client, event)
    start_next_message()

    client.post(url)
    run_worker()

    assert mailoutbox == []


def test_attendee_can_subscribe_again(client, attendee, url):
    client.post(url)
    client.post(url, {"subscribe": ""})

    attendee.refresh_from_db()
    assert attendee.unsubscribed_at is None


def test_unsubscribed_attendee_still_gets_their_pass(event, mailoutbox):
    attendee = create_attendee(event, unsubscribed_at=timezone.now())

    queue_pass_deliveries(event=event, attendees=[attendee])
    run_worker()

    assert len(mailoutbox) == 1
