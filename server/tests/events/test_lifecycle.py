from datetime import timedelta

import pytest

from tests.events.helpers import create_payment, get_error_code, patch_event
from tests.factories import create_attendee, create_client, create_event
from tests.messaging.helpers import create_upcoming_event, run_worker
from turnout.events.models import Event

SECOND = timedelta(seconds=1)


def post_command(event, command):
    return create_client(event.owner).post(f"/events/{event.id}/{command}")


def delete_event(event):
    return create_client(event.owner).delete(f"/events/{event.id}").json()["isDeleted"]


def postpone_event(event, **fields):
    delay = timedelta(days=10)
    schedule = {"startsAt": event.starts_at + delay, "endsAt": event.ends_at + delay}
    return patch_event(create_client(event.owner), event, **schedule, **fields)


def test_publishing_changes_the_status():
    draft = create_upcoming_event(published_at=None)

    assert post_command(draft, "publish").json()["status"] == "published"


@pytest.mark.parametrize(
    ("fields", "expected_missing"),
    [
        ({"format": "in_person"}, ["venue_name"]),
        ({"format": "virtual"}, ["virtual_url"]),
        (
            {"format": "hybrid", "ticket_types": [{"name": "General"}]},
            ["venue_name", "virtual_url", "virtual_ticket"],
        ),
    ],
)
def test_publishing_names_what_the_format_lacks(fields, expected_missing):
    draft = create_event(published_at=None, venue_name=None, virtual_url=None, **fields)

    assert post_command(draft, "publish").json()["details"]["missing"] == expected_missing


def test_publishing_twice_sends_each_pass_once(mailoutbox):
    draft = create_upcoming_event(published_at=None)
    guest = {"firstName": "Amara", "email": "amara@example.org"}
    create_client(draft.owner).post(f"/events/{draft.id}/attendees", guest)

    for _ in range(2):
        post_command(draft, "publish")
        run_worker()

    assert len(mailoutbox) == 1


def test_published_event_cannot_lose_its_venue(event, owner_client):
    assert get_error_code(patch_event(owner_client, event, venueName=None)) == "event_incomplete"


def test_status_changes_at_the_bounds_of_the_window(event):
    opens_at = event.starts_at - timedelta(minutes=60)
    closes_at = event.ends_at + timedelta(hours=6)
    instants = [opens_at - SECOND, opens_at, closes_at - SECOND, closes_at]

    statuses = [event.get_status_at(instant) for instant in instants]

    assert statuses == ["published", "live", "live", "closed"]


def test_moving_an_event_moves_its_window(event):
    assert postpone_event(event).json()["status"] == "published"


def test_moving_an_event_raises_its_calendar_sequence(event):
    postpone_event(event)

    assert Event.objects.get(id=event.id).calendar_sequence == 1


@pytest.mark.parametrize(("notify_attendees", "expected_count"), [(True, 1), (False, 0)])
def test_attendees_hear_of_a_new_time_on_request(mailoutbox, notify_attendees, expected_count):
    event = create_upcoming_event()
    create_attendee(event)

    postpone_event(event, notifyAttendees=notify_attendees)
    run_worker()

    assert len(mailoutbox) == expected_count


def test_attendees_hear_nothing_of_a_new_capacity(mailoutbox):
    event = create_upcoming_event()
    create_attendee(event)

    patch_event(create_client(event.owner), event, capacity=9, notifyAttendees=True)
    run_worker()

    assert mailoutbox == []


def test_event_that_has_not_been_live_is_deleted_with_its_attendees():
    event = create_upcoming_event()
    create_attendee(event)

    assert delete_event(event)
    assert not Event.objects.exists()


def test_deleting_a_live_event_archives_it(event):
    assert not delete_event(event)
    assert Event.objects.get(id=event.id).status == "archived"


def test_deleting_an_event_that_was_live_before_a_move_archives_it(event):
    postpone_event(event)

    assert not delete_event(event)


def test_deleting_an_event_with_a_payment_archives_it():
    event = create_upcoming_event()
    create_payment(create_attendee(event))

    assert not delete_event(event)


def test_archived_event_cannot_be_edited(event, owner_client):
    post_command(event, "archive")

    assert get_error_code(patch_event(owner_client, event, name="New")) == "event_archived"


def test_restored_event_follows_its_dates_again(event, owner_client):
    post_command(event, "archive")

    assert owner_client.delete(f"/events/{event.id}/archive").json()["status"] == "live"
