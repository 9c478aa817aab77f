import pytest

from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    send_operations,
)
from tests.portal.helpers import create_hybrid_event, get_page, get_ticket_type, post_action

SPEAKER = {"name": "Speaker", "is_public": False}
LIVESTREAM = {"name": "Livestream", "attendance_mode": "virtual"}


def create_online_attendee(event, **fields):
    return create_attendee(event, ticket_type=get_ticket_type(event, "Livestream"), **fields)


def test_switching_to_in_person_shows_the_pass_at_the_same_link(client):
    attendee = create_online_attendee(create_hybrid_event())

    page = post_action(client, attendee, "switch", mode="in_person")

    assert attendee.ticket_type.name == "General"
    assert "Your QR pass" in page


def test_switching_to_a_full_venue_keeps_the_online_seat(client):
    event = create_hybrid_event(capacity=1)
    create_attendee(event)
    attendee = create_online_attendee(event)

    page = post_action(client, attendee, "switch", mode="in_person")

    assert (attendee.ticket_type.name, attendee.status) == ("Livestream", "registered")
    assert "The last seat has just been taken" in page


def test_repeated_request_does_not_switch_back(client):
    attendee = create_attendee(create_hybrid_event())

    post_action(client, attendee, "switch", mode="virtual")
    post_action(client, attendee, "switch", mode="virtual")

    assert attendee.ticket_type.name == "Livestream"


@pytest.mark.parametrize(
    ("ticket_types", "expected_name"),
    [
        ([SPEAKER, {"name": "General"}, {"name": "Press"}, LIVESTREAM], "General"),
        ([SPEAKER, LIVESTREAM], "Livestream"),
    ],
)
def test_switch_leads_only_to_the_first_public_ticket_type(client, ticket_types, expected_name):
    event = create_hybrid_event(ticket_types=ticket_types)
    attendee = create_online_attendee(event)
    speaker_id = get_ticket_type(event, "Speaker").id

    post_action(client, attendee, "switch", mode="in_person", ticket_type_id=speaker_id)

    assert attendee.ticket_type.name == expected_name


def test_switching_back_restores_a_private_ticket_type(client):
    event = create_hybrid_event(ticket_types=[SPEAKER, {"name": "General"}, LIVESTREAM])
    attendee = create_attendee(event, ticket_type=get_ticket_type(event, "Speaker"))

    post_action(client, attendee, "switch", mode="virtual")
    post_action(client, attendee, "switch", mode="in_person")

    assert attendee.ticket_type.name == "Speaker"


def test_dearer_ticket_is_held_until_the_difference_is_paid(client):
    event = create_hybrid_event(
        ticket_types=[{"name": "General", "price_cents": 5000}, LIVESTREAM | {"price_cents": 2000}]
    )
    attendee = create_online_attendee(event, amount_paid_cents=2000)
    assert "$30.00 to pay" in get_page(client, attendee, "switch")

    post_action(client, attendee, "switch", mode="in_person")

    assert attendee.is_unpaid
    assert attendee.hold_expires_at is not None


def test_checked_in_attendee_cannot_free_their_venue_seat(client):
    event = create_hybrid_event()
    attendee = create_attendee(event)
    send_operations(create_client(event.owner), build_check_in_operation(attendee))

    post_action(client, attendee, "switch", mode="virtual")

    assert attendee.ticket_type.name == "General"


def test_refunded_attendee_cannot_switch(client):
    attendee = create_attendee(create_hybrid_event())
    attendee.payment_status = "refunded"
    attendee.save()

    post_action(client, attendee, "switch", mode="virtual")

    assert (attendee.ticket_type.name, attendee.payment_status) == ("General", "refunded")
