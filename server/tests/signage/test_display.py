import pytest

from tests.agenda.factories import create_session, create_speaker, post_announcement
from tests.factories import create_attendee, create_event
from turnout.events.services import update_event


@pytest.fixture
def display_url(event, owner_client):
    return owner_client.get(f"/events/{event.id}/signage").json()["displayUrl"]


def test_event_without_signage_has_no_link(event, owner_client):
    other_event = create_event(owner=event.owner)

    assert owner_client.get(f"/events/{other_event.id}/signage").json()["displayUrl"] is None


def test_content_has_sessions_with_their_speakers(event, client, display_url):
    create_session(event, title="Pricing", speaker_ids=[create_speaker(event, name="Mei").id])

    [session] = client.get(f"{display_url}/content").json()["sessions"]

    assert (session["title"], session["speakers"][0]["name"]) == ("Pricing", "Mei")


def test_content_has_only_announcements_for_signage(event, client, display_url):
    post_announcement(event, "For everyone")
    post_announcement(event, "Not for screens", to_signage=False)

    announcements = client.get(f"{display_url}/content").json()["announcements"]

    assert [announcement["text"] for announcement in announcements] == ["For everyone"]


def test_display_has_no_attendee_data_or_virtual_url(event, client, display_url):
    attendee = create_attendee(event)

    text = client.get(display_url).text + client.get(f"{display_url}/content").text

    private_values = [attendee.last_name, attendee.email, attendee.pass_code, event.virtual_url]
    assert [value for value in private_values if value in text] == []


def test_revoking_replaces_the_link(event, owner_client, client, display_url):
    new_url = owner_client.post(f"/events/{event.id}/signage/revoke").json()["displayUrl"]

    assert client.get(f"{display_url}/content").status_code == 404
    assert client.get(f"{new_url}/content").status_code == 200


def test_link_works_only_while_signage_is_enabled(event, client, display_url):
    update_event(event=event, signage_enabled=False)
    assert client.get(display_url).status_code == 404

    update_event(event=event, signage_enabled=True)
    assert client.get(display_url).status_code == 200
