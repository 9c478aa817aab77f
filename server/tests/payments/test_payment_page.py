from datetime import timedelta

import pytest
import time_machine
from django.test import Client
from django.utils import timezone

from tests.factories import create_attendee, create_client, create_member
from tests.fakes.payments import finish_checkout, load_checkout
from tests.payments.helpers import (
    create_paid_event,
    finish_payment,
    get_page_path,
    get_scan_reason,
    pay_online,
    read_page,
    start_payment,
)
from turnout.payments import tasks
from turnout.payments.links import build_payment_link
from turnout.payments.provider import Outcome


def travel_minutes(minutes):
    return time_machine.travel(timezone.now() + timedelta(minutes=minutes))


def test_opening_the_page_creates_no_payment(attendee):
    assert "Pay €45.00" in read_page(attendee)
    assert not attendee.payments.exists()


def test_personal_page_offers_to_pay(client, attendee):
    assert "Pay €45.00" in client.get(f"/p/{attendee.portal_token}").text


def test_invitee_who_paid_in_advance_is_asked_to_confirm(event):
    invitee = create_attendee(event, status="invited", amount_paid_cents=4500)

    assert "Confirm that you’re coming" in read_page(invitee)


def test_processing_payment_hides_the_amount_to_pay(attendee, payment):
    finish_payment(payment, Outcome.PROCESSING)

    assert "To pay" not in read_page(attendee)


def test_page_without_a_provider_links_to_the_organizer(settings, event, attendee):
    settings.PAYMENT_PROVIDER = None

    assert f"mailto:{event.owner.email}" in read_page(attendee)


def test_pressing_pay_twice_resumes_one_checkout(client, attendee):
    checkout_urls = {client.post(get_page_path(attendee)).url for _ in range(2)}

    assert checkout_urls == {attendee.payments.get().checkout_url}


@pytest.mark.parametrize(
    ("outcome", "expected_title"),
    [
        (Outcome.OPEN, "Waiting for your payment"),
        (Outcome.PROCESSING, "Your payment is processing"),
        (Outcome.SUCCEEDED, "Your pass is active"),
        (Outcome.FAILED, "Your payment didn’t go through"),
        (Outcome.EXPIRED, "Your checkout expired"),
        (Outcome.REFUND_SUCCEEDED, "Your payment was refunded"),
    ],
)
def test_page_shows_the_outcome(attendee, payment, outcome, expected_title):
    finish_payment(payment, outcome)

    assert expected_title in read_page(attendee)


@pytest.mark.parametrize(
    ("currency", "expected_amount"), [("JPY", "¥4,500<"), ("KWD", "KWD4.500<"), ("EUR", "€45.00<")]
)
def test_amount_follows_the_currency_exponent(currency, expected_amount):
    attendee = create_attendee(create_paid_event(currency=currency))

    assert expected_amount in read_page(attendee)


def test_returning_from_the_checkout_proves_nothing(client, attendee, payment):
    client.get(load_checkout(payment.provider_ref).return_url, {"status": "succeeded"})

    assert get_scan_reason(attendee) == "unpaid"


def test_processing_payment_blocks_a_second_checkout(attendee, payment):
    finish_payment(payment, Outcome.PROCESSING)

    with travel_minutes(20):
        start_payment(attendee)

    assert attendee.payments.count() == 1


def test_paid_checkout_with_a_lost_webhook_is_not_paid_again(attendee, payment):
    finish_checkout(load_checkout(payment.provider_ref), Outcome.SUCCEEDED)

    with travel_minutes(20):
        start_payment(attendee)

    assert attendee.payments.get().status == "succeeded"


def test_polling_recovers_a_lost_webhook(attendee, payment):
    finish_checkout(load_checkout(payment.provider_ref), Outcome.SUCCEEDED)

    with travel_minutes(2):
        tasks.poll_pending_payments()

    assert get_scan_reason(attendee) is None


def test_polling_expires_an_abandoned_checkout(payment):
    with travel_minutes(16):
        tasks.poll_pending_payments()

    payment.refresh_from_db()
    assert (payment.status, payment.is_expired, payment.due_at) == ("failed", True, None)


def test_dearer_ticket_is_charged_the_difference(event, owner_client, attendee):
    pay_online(attendee)
    vip = event.ticket_types.create(
        name="VIP", attendance_mode="in_person", price_cents=7000, currency="EUR"
    )
    owner_client.patch(f"/events/{event.id}/attendees/{attendee.id}", {"ticketTypeId": vip.id})

    assert start_payment(attendee).amount_cents == 2500


def test_sold_out_ticket_cannot_be_paid(client):
    event = create_paid_event(capacity=1)
    create_attendee(event)
    attendee = create_attendee(event, status="invited")

    response = client.post(get_page_path(attendee), follow=True)

    assert "No seats left" in response.text
    assert not attendee.payments.exists()


def test_page_says_to_pay_the_organizer_without_a_provider(settings, attendee):
    settings.PAYMENT_PROVIDER = ""

    assert "Pay the organizer" in read_page(attendee)
    assert "<form" not in read_page(attendee)


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, "registered"), (31, "invited")])
def test_unpaid_seat_is_held_for_thirty_minutes(event, minutes, expected_status):
    attendee = create_attendee(event, status="invited")
    start_payment(attendee)

    with travel_minutes(minutes):
        tasks.release_expired_holds()

    attendee.refresh_from_db()
    assert attendee.status == expected_status


def test_paid_seat_is_not_released(event):
    attendee = create_attendee(event, status="invited")
    pay_online(attendee)

    with travel_minutes(31):
        tasks.release_expired_holds()

    attendee.refresh_from_db()
    assert attendee.status == "paid"


def test_staff_link_never_reveals_the_portal_token(event, attendee, payment):
    staff_client = create_client(create_member(event).user)
    link = staff_client.get(f"/events/{event.id}/attendees/{attendee.id}/payment-link").json()
    browser = Client()

    responses = [browser.get(link["url"]), browser.post(link["url"])]
    finish_payment(payment)
    return_url = load_checkout(payment.provider_ref).return_url
    responses.append(browser.get(return_url))

    assert list(link) == ["url"]
    assert [response.status_code for response in responses] == [200, 302, 200]
    texts = [link["url"], return_url, *(item.serialize().decode() for item in responses)]
    assert attendee.portal_token not in " ".join([*texts, str(browser.cookies)])


def test_payer_returns_to_their_own_page(client, attendee):
    client.post(get_page_path(attendee))

    response = client.get(load_checkout(attendee.payments.get().provider_ref).return_url)

    assert response.url == get_page_path(attendee)


def test_staff_link_expires_after_an_hour(client, attendee):
    link = build_payment_link(attendee)

    with travel_minutes(61):
        response = client.get(link)

    assert response.status_code == 404
    assert "This link has expired" in response.text
