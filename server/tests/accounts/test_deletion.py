from django.utils import timezone

from tests.events.helpers import create_payment, get_error_code
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    create_member,
    create_user,
    send_operations,
)
from turnout.accounts.models import User
from turnout.attendees.models import Attendee
from turnout.events.models import Event


def test_deleted_account_is_signed_out_on_every_phone():
    user = create_user()
    other_phone = create_client(user)

    create_client(user).delete("/me")

    assert other_phone.get("/me").status_code == 401
    assert not User.objects.exists()


def test_archived_event_is_deleted_with_its_records(event, owner_client):
    attendee = create_attendee(event)
    create_payment(attendee)
    send_operations(owner_client, build_check_in_operation(attendee))
    owner_client.post(f"/events/{event.id}/archive")

    owner_client.delete("/me")

    assert (Event.objects.count(), Attendee.objects.count()) == (0, 0)


def test_live_event_blocks_the_deletion_and_nothing_is_lost(event, owner_client):
    create_event(owner=event.owner, archived_at=timezone.now())

    response = owner_client.delete("/me")

    assert get_error_code(response) == "owns_active_event"
    assert Event.objects.count() == 2


def test_event_passes_to_another_organizer(event, owner_client):
    successor = create_member(event, "owner").user

    owner_client.delete("/me")

    assert Event.objects.get().owner == successor


def test_event_does_not_pass_to_an_organizer_who_never_signed_in(event, owner_client):
    create_member(event, "owner", display_name="")

    assert get_error_code(owner_client.delete("/me")) == "owns_active_event"


def test_scans_of_deleted_staff_reach_phones_without_their_name(event, owner_client):
    staff_client = create_client(create_member(event).user)
    send_operations(staff_client, build_check_in_operation(create_attendee(event)))
    feed_url = f"/events/{event.id}/attendees"
    cursor = owner_client.get(feed_url).json()["cursor"]

    staff_client.delete("/me")

    [row] = owner_client.get(feed_url, {"cursor": cursor}).json()["results"]
    [check_in] = row["checkIns"]
    assert (check_in["result"], check_in["scannedByName"]) == ("accepted", None)
