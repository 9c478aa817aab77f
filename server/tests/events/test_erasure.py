import uuid

import pytest
from django.apps import apps
from django.core import serializers
from django.utils import timezone

from tests.events.helpers import create_payment, get_error_code
from tests.factories import (
    build_check_in_operation,
    build_operation,
    create_attendee,
    create_client,
    create_event,
    create_member,
    send_operations,
)
from tests.messaging.helpers import post_message, run_worker
from turnout.attendees.models import Attendee, generate_pass_code
from turnout.events.tasks import finish_erasures
from turnout.sponsors.models import Lead, Sponsor


def erase_event(client, event):
    client.post(f"/events/{event.id}/archive")
    return client.post(f"/events/{event.id}/erase")


def dump_database():
    rows = [row for model in apps.get_models() for row in model._default_manager.all()]
    return serializers.serialize("json", rows)


def test_event_must_be_archived_first(event, owner_client):
    create_attendee(event)

    response = owner_client.post(f"/events/{event.id}/erase")

    assert get_error_code(response) == "event_not_archived"
    assert event.attendees.exists()


def test_no_table_keeps_a_trace_of_an_attendee(event, owner_client):
    attendee = create_attendee(event, first_name="Zebedee", phone="+442079460018")
    create_attendee(event, first_name="Zebedee", deleted_at=timezone.now())
    send_operations(owner_client, build_check_in_operation(attendee))
    create_payment(attendee)
    sponsor = Sponsor.objects.create(event=event, name="Orbit", contact_email="a@example.org")
    Lead.objects.create(
        event=event,
        sponsor=sponsor,
        attendee=attendee,
        note="Call Zebedee",
        captured_at=timezone.now(),
    )
    post_message(owner_client, event)
    run_worker()
    traces = ["Zebedee", attendee.email, attendee.phone, attendee.pass_code, attendee.portal_token]
    assert all(trace in dump_database() for trace in traces)

    erase_event(owner_client, event)

    dump = dump_database()
    assert [trace for trace in traces if trace in dump] == []


def test_worker_finishes_an_interrupted_erasure(event):
    create_attendee(event)
    event.archived_at = event.erased_at = timezone.now()
    event.save()
    other_attendee = create_attendee(create_event(archived_at=timezone.now()))

    finish_erasures()

    assert Attendee.objects.get() == other_attendee


def test_setup_stays(event, owner_client):
    body = erase_event(owner_client, event).json()

    assert body["erasedAt"] is not None
    assert (body["name"], len(body["ticketTypes"])) == (event.name, 1)


def test_other_events_keep_their_attendees(event, owner_client):
    other_attendee = create_attendee(create_event(owner=event.owner))

    erase_event(owner_client, event)

    assert Attendee.objects.get() == other_attendee


def test_team_loses_the_event(event, owner_client):
    staff_client = create_client(create_member(event).user)

    erase_event(owner_client, event)

    assert staff_client.get("/events").json() == []


def test_late_walk_in_is_dequeued_and_not_stored(event, owner_client):
    staff_client = create_client(create_member(event).user)
    attendee = {
        "id": str(uuid.uuid4()),
        "passCode": generate_pass_code(),
        "firstName": "Zebedee",
        "ticketTypeId": str(event.ticket_types.get().id),
    }
    payload = {"attendee": attendee, "scannedAt": timezone.now().isoformat(), "admitted": True}
    erase_event(owner_client, event)

    [result] = send_operations(staff_client, build_operation(event, "walk_in", payload))

    assert result["status"] == "applied"
    assert not Attendee.objects.exists()


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("attendees", {"firstName": "Zebedee"}),
        ("members", {"email": "priya@example.org", "role": "staff"}),
    ],
)
def test_erased_event_takes_no_new_people(event, owner_client, path, body):
    erase_event(owner_client, event)

    assert get_error_code(owner_client.post(f"/events/{event.id}/{path}", body)) == "event_erased"


def test_erased_event_cannot_be_restored(event, owner_client):
    erase_event(owner_client, event)

    assert get_error_code(owner_client.delete(f"/events/{event.id}/archive")) == "event_erased"


def test_erased_event_can_be_deleted(event, owner_client):
    erase_event(owner_client, event)

    assert owner_client.delete(f"/events/{event.id}").json() == {"isDeleted": True}
