import pytest
from django.test import Client
from django.utils import timezone

from tests.factories import build_check_in_operation, create_attendee, create_event, send_operations
from tests.portal.helpers import build_schedule, get_page, get_url, post_action
from turnout.attendees.models import Attendee
from turnout.attendees.services import cancel_attendee, delete_attendee, take_seat
from turnout.core.qr_codes import render_qr_svg

PRICED_TICKET_TYPES = [{"name": "Dinner", "price_cents": 12000, "currency": "GBP"}]


def test_valid_pass_shows_its_qr_code_and_the_venue(client, event):
    attendee = create_attendee(event)

    page = get_page(client, attendee)

    assert render_qr_svg(attendee.qr_payload) in page
    assert "Harbour Hall" in page


@pytest.mark.parametrize(
    ("event_fields", "status", "expected_text"),
    [
        ({}, "invited", "You’re invited"),
        ({}, "cancelled", "Your registration is cancelled"),
        ({"ticket_types": PRICED_TICKET_TYPES}, "registered", "£120.00"),
        ({"format": "virtual"}, "registered", "Join online"),
        (build_schedule(days=-2), "registered", "This event has ended"),
        (
            {**build_schedule(days=2), "archived_at": timezone.now()},
            "registered",
            "The organizer has closed this event",
        ),
    ],
)
def test_other_states_have_no_qr_code(client, event_fields, status, expected_text):
    attendee = create_attendee(create_event(**event_fields), status=status)

    page = get_page(client, attendee)

    assert expected_text in page
    assert 'Your QR pass"' not in page


def test_deleted_attendee_has_no_page(client, event):
    attendee = create_attendee(event)
    delete_attendee(event=event, attendee_id=attendee.id)

    response = client.get(get_url(attendee), headers={"Accept": "text/html"})

    assert response.status_code == 404
    assert "This link doesn’t work" in response.text


def test_accepting_takes_a_seat_and_shows_the_pass(client, event):
    attendee = create_attendee(event, status="invited")

    page = post_action(client, attendee, "accept")

    assert attendee.status == "registered"
    assert render_qr_svg(attendee.qr_payload) in page


def test_accepting_is_refused_when_full(client):
    event = create_event(capacity=1)
    create_attendee(event)
    attendee = create_attendee(event, status="invited")

    page = post_action(client, attendee, "accept")

    assert attendee.status == "invited"
    assert "All seats are taken" in page


def test_accepting_is_refused_after_the_end(client):
    attendee = create_attendee(create_event(**build_schedule(days=-0.1)), status="invited")

    post_action(client, attendee, "accept")

    assert attendee.status == "invited"


@pytest.mark.parametrize(("source", "has_deadline"), [("web", True), ("import", False)])
def test_only_a_web_registration_gets_a_payment_deadline(client, source, has_deadline):
    event = create_event(ticket_types=PRICED_TICKET_TYPES)
    attendee = create_attendee(event, status="invited", source=source)

    post_action(client, attendee, "accept")

    assert attendee.holds_seat
    assert (attendee.hold_expires_at is not None) == has_deadline


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [("invited", "You declined"), ("registered", "Your registration is cancelled")],
)
def test_attendee_declines_or_cancels(client, event, status, expected_text):
    attendee = create_attendee(event, status=status)

    page = post_action(client, attendee, "cancel")

    assert attendee.status == "cancelled"
    assert expected_text in page


def test_cancel_page_warns_that_a_payment_is_not_refunded(client):
    event = create_event(ticket_types=PRICED_TICKET_TYPES)
    attendee = create_attendee(event, amount_paid_cents=12000)

    assert "doesn’t refund the £120.00" in get_page(client, attendee, "cancel")


def test_checked_in_attendee_cannot_cancel(client, event, owner_client):
    attendee = create_attendee(event)
    send_operations(owner_client, build_check_in_operation(attendee))

    page = post_action(client, attendee, "cancel")

    assert attendee.holds_seat
    assert "Checked in at" in page


def test_attendee_undoes_their_own_cancellation(client, event):
    attendee = create_attendee(event)
    post_action(client, attendee, "cancel")

    post_action(client, attendee, "accept")

    assert attendee.status == "registered"


def test_attendee_cannot_undo_the_organizers_cancellation(client, event):
    attendee = create_attendee(event)
    cancel_attendee(event=event, attendee_id=attendee.id)

    post_action(client, attendee, "cancel")
    post_action(client, attendee, "accept")

    assert attendee.status == "cancelled"


def test_earlier_own_cancellation_does_not_undo_the_organizers(client, event):
    attendee = create_attendee(event)
    post_action(client, attendee, "cancel")
    take_seat(event=event, attendee_id=attendee.id)
    cancel_attendee(event=event, attendee_id=attendee.id)

    post_action(client, attendee, "accept")

    assert attendee.status == "cancelled"


def test_attendee_cannot_undo_a_refund(client, event):
    attendee = create_attendee(event)
    post_action(client, attendee, "cancel")
    Attendee.objects.filter(id=attendee.id).update(payment_status="refunded")

    page = post_action(client, attendee, "accept")

    assert attendee.status == "cancelled"
    assert "Your ticket was refunded" in page


def test_post_from_another_site_is_refused(event):
    attendee = create_attendee(event)

    response = Client(enforce_csrf_checks=True).post(get_url(attendee, "cancel"))

    assert response.status_code == 403
    assert "That didn’t go through" in response.text
