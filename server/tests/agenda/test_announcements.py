import pytest

from tests.agenda.factories import post_announcement
from tests.factories import create_event, create_member
from turnout.agenda.push import register_device, unregister_device


def list_texts(client, event):
    agenda = client.get(f"/events/{event.id}/agenda").json()
    return [announcement["text"] for announcement in agenda["announcements"]]


@pytest.mark.parametrize(
    ("text", "expected_status"), [("🎉" * 280, 201), ("a" * 281, 400), (" \n", 400)]
)
def test_text_has_1_to_280_characters(event, owner_client, text, expected_status):
    response = owner_client.post(f"/events/{event.id}/announcements", {"text": text})

    assert response.status_code == expected_status


def test_latest_announcement_is_listed_first(event, owner_client):
    post_announcement(event, "First")
    post_announcement(event, "Second")

    assert list_texts(owner_client, event) == ["Second", "First"]


def test_deleted_announcement_is_not_listed(event, owner_client):
    owner_client.delete(f"/events/{event.id}/announcements/{post_announcement(event).id}")

    assert list_texts(owner_client, event) == []


def test_push_is_logged_with_the_number_of_the_events_devices(event):
    register_device(membership=create_member(event), device_id="door-1", socket_id="a")
    register_device(membership=create_member(create_event()), device_id="door-2", socket_id="b")

    post_announcement(event, "Doors are open")

    message = event.messages.get(channel="push")
    assert (message.body, message.push_recipient_count) == ("Doors are open", 1)


def test_reconnected_device_counts_once_after_its_old_socket_closes(event):
    membership = create_member(event)
    register_device(membership=membership, device_id="door-1", socket_id="old")
    register_device(membership=membership, device_id="door-1", socket_id="new")
    unregister_device(socket_id="old")

    post_announcement(event)

    assert event.messages.get(channel="push").push_recipient_count == 1
