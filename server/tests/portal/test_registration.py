import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.test import Client
from django.utils import timezone

from tests.factories import create_attendee, create_event
from tests.messaging.helpers import run_worker
from tests.portal.helpers import (
    build_schedule,
    create_hybrid_event,
    get_ticket_type,
    get_url,
    register,
)
from turnout.portal.registration import REQUESTS_PER_EMAIL, REQUESTS_PER_IP_ADDRESS


@pytest.fixture
def event():
    return create_event(registration_enabled=True)


def test_registration_takes_a_seat(client, event):
    response = register(client, event, email="Noor@Example.org", phone="07700 900123")

    attendee = event.attendees.get()
    assert "Check your email" in response.text
    assert (attendee.status, attendee.source) == ("registered", "web")
    assert (attendee.email, attendee.phone) == ("noor@example.org", "+447700900123")


def test_personal_link_goes_only_to_the_mailbox(client, event, mailoutbox):
    response = register(client, event)
    run_worker()

    attendee = event.attendees.get()
    assert get_url(attendee) in mailoutbox[0].body
    assert attendee.portal_token not in response.text


def test_priced_registration_is_pending_and_held_for_30_minutes(client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    event = create_event(
        registration_enabled=True, ticket_types=[{"name": "Dinner", "price_cents": 12000}]
    )

    register(client, event)

    attendee = event.attendees.get()
    assert (attendee.status, attendee.payment_status) == ("registered", "pending")
    assert attendee.hold_expires_at == timezone.now() + timedelta(minutes=30)


def test_known_email_gets_the_same_page_as_a_new_one(client, event):
    create_attendee(event, email="known@example.org")

    known_response = register(client, event, email="known@example.org")
    new_response = register(client, event, email="new@example.org")

    assert known_response.redirect_chain == new_response.redirect_chain
    assert known_response.text == new_response.text


def test_known_email_only_gets_its_link_again(client, event, mailoutbox):
    attendee = create_attendee(event, email="known@example.org", status="invited")

    register(client, event, email="KNOWN@example.org", first_name="Impostor")
    run_worker()

    assert event.attendees.get().revision == attendee.revision
    assert get_url(attendee) in mailoutbox[0].body


def test_cancelled_attendee_cannot_register_again(client, event):
    create_attendee(event, email="noor@example.org", status="cancelled")

    register(client, event)

    assert event.attendees.get().status == "cancelled"


@pytest.mark.parametrize("email", ["known@example.org", "new@example.org"])
def test_sold_out_event_refuses_every_email(client, email):
    event = create_event(registration_enabled=True, capacity=1)
    create_attendee(event, email="known@example.org")

    response = register(client, event, email=email)

    assert "All seats are taken" in response.text
    assert event.attendees.count() == 1


def test_full_venue_refuses_in_person_and_accepts_online(client):
    event = create_hybrid_event(registration_enabled=True, capacity=1)
    create_attendee(event)

    venue_response = register(client, event)
    online_response = register(
        client, event, ticket_type_id=get_ticket_type(event, "Livestream").id
    )

    assert "no longer available" in venue_response.text
    assert "Check your email" in online_response.text
    assert event.attendees.get(source="web").ticket_type.name == "Livestream"


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_for_the_last_seat_give_one_seat():
    event = create_event(registration_enabled=True, capacity=1)
    invitees = [create_attendee(event, status="invited") for _ in range(10)]

    def request_seat(index):
        try:
            if index % 2:
                return Client().post(get_url(invitees[index // 2], "accept")).status_code
            return register(Client(), event, email=f"web{index}@example.org").status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(20) as executor:
        status_codes = list(executor.map(request_seat, range(20)))

    assert max(status_codes) < 500
    assert event.attendees.filter_seat_holders().count() == 1


def test_private_ticket_type_is_neither_shown_nor_accepted(client):
    event = create_event(
        registration_enabled=True,
        ticket_types=[{"name": "Speaker", "is_public": False}, {"name": "General"}],
    )

    response = register(client, event, ticket_type_id=get_ticket_type(event, "Speaker").id)

    assert "Speaker" not in response.text
    assert not event.attendees.exists()


@pytest.mark.parametrize(("capacity", "is_shown"), [(3, True), (500, False)])
def test_seats_left_are_shown_when_few(client, capacity, is_shown):
    event = create_event(registration_enabled=True, capacity=capacity)

    assert (f"{capacity} seats left" in client.get(f"/e/{event.id}").text) == is_shown


@pytest.mark.parametrize(
    "fields", [{"registration_enabled": False}, {"published_at": None}], ids=["private", "draft"]
)
def test_unlisted_event_looks_like_an_unknown_one(client, fields):
    event = create_event(**{"registration_enabled": True} | fields)

    response = register(client, event)

    assert response.status_code == 404
    assert response.text == client.get(f"/e/{uuid.uuid4()}").text
    assert not event.attendees.exists()


@pytest.mark.parametrize("state", ["ended", "archived"])
def test_registration_is_closed(client, state):
    fields = build_schedule(days=-0.1) if state == "ended" else {"archived_at": timezone.now()}
    event = create_event(registration_enabled=True, **fields)

    assert "Registration is closed" in register(client, event).text
    assert not event.attendees.exists()


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"first_name": " "}, "Enter your first name."),
        ({"first_name": "x" * 101}, "at most 100 characters"),
        ({"first_name": "a\0b"}, "Null characters"),
        ({"email": "noor@"}, "Enter an email address like"),
        ({"phone": "12"}, "Enter a number with its country code"),
        ({"ticket_type_id": "general"}, "no longer available"),
    ],
)
def test_invalid_input_is_explained_and_kept(client, event, fields, expected_message):
    response = register(client, event, company="Northwind", **fields)

    assert response.status_code == 400
    assert expected_message in response.text
    assert 'value="Northwind"' in response.text


def test_one_ip_address_is_rate_limited(client, event):
    for index in range(REQUESTS_PER_IP_ADDRESS):
        client.post(f"/e/{event.id}/link", {"email": f"guest{index}@example.org"})

    response = register(client, event)

    assert response.status_code == 429
    assert "Too many attempts" in response.text
    assert not event.attendees.exists()


def test_one_email_is_rate_limited(client, event):
    for _ in range(REQUESTS_PER_EMAIL):
        register(client, event)

    assert client.post(f"/e/{event.id}/link", {"email": "noor@example.org"}).status_code == 429


def test_link_request_emails_only_a_known_address(client, event, mailoutbox):
    attendee = create_attendee(event)

    pages = [
        client.post(f"/e/{event.id}/link", {"email": email}, follow=True).text
        for email in (attendee.email, "unknown@example.org")
    ]
    run_worker()

    assert pages[0] == pages[1]
    assert [email.to for email in mailoutbox] == [[attendee.email]]
