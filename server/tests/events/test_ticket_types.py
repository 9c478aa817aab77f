import uuid

import pytest
from django.utils import timezone

from tests.events.helpers import create_payment, get_error_code, patch_event
from tests.factories import create_attendee, create_client, create_event
from tests.messaging.helpers import create_upcoming_event, run_worker
from turnout.attendees.models import Attendee

NEW_ID = str(uuid.uuid4())


@pytest.fixture
def event():
    """An in-person event with one ticket type at EUR 50."""
    ticket_type = {"name": "Dinner", "price_cents": 5000, "currency": "EUR"}
    return create_upcoming_event(ticket_types=[ticket_type])


def get_type_id(event):
    return str(event.ticket_types.get().id)


def edit_ticket_type(client, event, **fields):
    definition = {"id": get_type_id(event), "name": "Dinner", **fields}
    return patch_event(client, event, ticketTypes=[definition])


def move_online(client, event, *, price_cents=0, **fields):
    """Make the event virtual, and move its attendees to a new online ticket type."""
    ticket_type = {"id": NEW_ID, "name": "Stream", "priceCents": price_cents}
    changes = {
        "format": "virtual",
        "ticketTypes": [ticket_type],
        "ticketMoves": [{"fromId": get_type_id(event), "toId": NEW_ID}],
    }
    return patch_event(client, event, **changes | fields)


def reload_attendee(attendee):
    return Attendee.objects.get(id=attendee.id)


def test_price_edit_does_not_change_an_issued_pass(event, owner_client):
    attendee = create_attendee(event)

    edit_ticket_type(owner_client, event, priceCents=9000)

    assert reload_attendee(attendee).amount_due_cents == 5000


def test_priced_ticket_types_need_one_currency(event, owner_client):
    definitions = [{"name": code, "priceCents": 100, "currency": code} for code in ("EUR", "JPY")]

    response = patch_event(owner_client, event, ticketTypes=definitions)

    assert get_error_code(response) == "mixed_currencies"


def test_new_ticket_type_takes_the_currency_of_the_event(event, owner_client):
    response = patch_event(owner_client, event, ticketTypes=[{"name": "VIP", "priceCents": 100}])

    assert response.json()["ticketTypes"][0]["currency"] == "EUR"


def test_currency_changes_while_only_deleted_attendees_owe(event, owner_client):
    create_attendee(event, deleted_at=timezone.now())

    response = edit_ticket_type(owner_client, event, currency="KWD")

    assert response.json()["ticketTypes"][0]["currency"] == "KWD"


def test_currency_is_locked_once_an_attendee_owes(event, owner_client):
    create_attendee(event)

    response = edit_ticket_type(owner_client, event, currency="JPY")

    assert get_error_code(response) == "currency_locked"


def test_currency_is_locked_by_the_payment_of_a_deleted_attendee(event, owner_client):
    create_payment(create_attendee(event, deleted_at=timezone.now()))

    response = edit_ticket_type(owner_client, event, currency="JPY")

    assert get_error_code(response) == "currency_locked"


def test_id_of_another_events_ticket_type_does_not_change_it(event, owner_client):
    other_event = create_event()

    edit_ticket_type(owner_client, event, id=get_type_id(other_event))

    assert other_event.ticket_types.get().name == "General"


def test_repeated_id_is_refused(event, owner_client):
    definition = {"id": get_type_id(event), "name": "Dinner"}

    assert patch_event(owner_client, event, ticketTypes=[definition] * 2).status_code == 400


def test_ticket_type_of_only_deleted_attendees_can_be_removed(event, owner_client):
    create_attendee(event, deleted_at=timezone.now())

    patch_event(owner_client, event, ticketTypes=[{"name": "Lunch"}])

    assert event.ticket_types.get().name == "Lunch"


def test_format_change_without_a_move_is_refused_and_changes_nothing(event, owner_client):
    create_attendee(event)

    response = move_online(owner_client, event, ticketMoves=[])

    assert get_error_code(response) == "ticket_type_in_use"
    assert event.ticket_types.get().name == "Dinner"


def test_mode_change_of_a_held_ticket_type_needs_a_move(event, owner_client):
    create_attendee(event)
    definition = {"id": get_type_id(event), "name": "Dinner", "attendanceMode": "virtual"}

    response = move_online(owner_client, event, ticketTypes=[definition], ticketMoves=[])

    assert get_error_code(response) == "ticket_type_in_use"


@pytest.mark.parametrize("move", [{"toId": str(uuid.uuid4())}, {}])
def test_move_without_a_listed_target_is_refused(event, owner_client, move):
    response = move_online(owner_client, event, ticketMoves=[{"fromId": get_type_id(event)} | move])

    assert response.status_code == 400


def test_moved_attendee_keeps_their_seat_and_link(event, owner_client):
    attendee = create_attendee(event)

    move_online(owner_client, event)

    moved = reload_attendee(attendee)
    assert moved.ticket_type.name == "Stream"
    assert (moved.holds_seat, moved.portal_token) == (True, attendee.portal_token)


def test_moved_attendee_comes_through_the_feed(event, owner_client):
    create_attendee(event)
    feed_url = f"/events/{event.id}/attendees"
    cursor = owner_client.get(feed_url).json()["cursor"]

    move_online(owner_client, event)

    [row] = owner_client.get(feed_url, {"cursor": cursor}).json()["results"]
    assert row["ticketTypeId"] == get_type_id(event)


def test_attendee_who_changes_mode_gets_a_new_pass_email(event, owner_client, mailoutbox):
    attendee = create_attendee(event)

    move_online(owner_client, event)
    run_worker()

    assert [email.to for email in mailoutbox] == [[attendee.email]]


@pytest.mark.parametrize(
    ("paid_cents", "price_cents", "expected"),
    [
        (0, 0, (0, "none")),
        (0, 2000, (2000, "pending")),
        (0, 9000, (5000, "pending")),
        (2000, 2000, (2000, "paid")),
        (5000, 9000, (5000, "paid")),
        (5000, 0, (5000, "paid")),
    ],
)
def test_moved_attendee_never_owes_more(event, owner_client, paid_cents, price_cents, expected):
    attendee = create_attendee(event, amount_paid_cents=paid_cents)

    move_online(owner_client, event, price_cents=price_cents)

    moved = reload_attendee(attendee)
    assert (moved.amount_due_cents, moved.payment_status) == expected


def test_move_beyond_capacity_removes_nobody():
    event = create_event(format="hybrid", capacity=1)
    general, online = event.ticket_types.all()
    create_attendee(event, ticket_type=general)
    create_attendee(event, ticket_type=online)

    response = patch_event(
        create_client(event.owner),
        event,
        format="in_person",
        ticketTypes=[{"id": general.id, "name": general.name}],
        ticketMoves=[{"fromId": online.id, "toId": general.id}],
    )

    assert response.json()["counts"]["registered"] == 2
