from datetime import timedelta

import pytest

from tests.agenda.factories import create_session, create_speaker, post_announcement
from tests.factories import create_event
from turnout.agenda import services


@pytest.fixture
def session_body(event):
    return {
        "title": "Pricing",
        "startsAt": event.starts_at.isoformat(),
        "endsAt": event.ends_at.isoformat(),
    }


def list_sessions(client, event):
    return client.get(f"/events/{event.id}/agenda").json()["sessions"]


def get_field_code(response):
    return response.json()["details"]["fields"][0]["code"]


def test_added_session_is_listed_with_its_room_and_speakers(event, owner_client, session_body):
    speaker_ids = [str(create_speaker(event).id)]

    owner_client.post(
        f"/events/{event.id}/sessions", {**session_body, "room": "Hall", "speakerIds": speaker_ids}
    )

    [session] = list_sessions(owner_client, event)
    assert (session["room"], session["speakerIds"]) == ("Hall", speaker_ids)


def test_sessions_are_ordered_by_start_time(event, owner_client):
    create_session(event, title="Second", starts_at=event.starts_at + timedelta(minutes=5))
    create_session(event, title="First")

    assert [item["title"] for item in list_sessions(owner_client, event)] == ["First", "Second"]


def test_edit_keeps_the_omitted_fields(event, owner_client):
    speaker = create_speaker(event)
    session = create_session(event, room="Hall", speaker_ids=[speaker.id])

    body = owner_client.patch(f"/events/{event.id}/sessions/{session.id}", {"title": "New"}).json()

    assert (body["title"], body["room"], body["speakerIds"]) == ("New", "Hall", [str(speaker.id)])


def test_edit_cannot_move_the_start_past_the_stored_end(event, owner_client):
    session = create_session(event)

    response = owner_client.patch(
        f"/events/{event.id}/sessions/{session.id}", {"startsAt": session.ends_at.isoformat()}
    )

    assert get_field_code(response) == "ends_before_start"


def test_room_clash_does_not_prevent_saving(event, owner_client, session_body):
    create_session(event, room="Hall")

    response = owner_client.post(f"/events/{event.id}/sessions", {**session_body, "room": "Hall"})

    assert response.status_code == 201


def test_speaker_of_another_event_is_refused_and_nothing_is_saved(
    event, owner_client, session_body
):
    speaker_ids = [str(create_speaker(create_event()).id)]

    response = owner_client.post(
        f"/events/{event.id}/sessions", {**session_body, "speakerIds": speaker_ids}
    )

    assert get_field_code(response) == "unknown_speaker"
    assert list_sessions(owner_client, event) == []


def test_deleted_session_is_not_listed(event, owner_client):
    owner_client.delete(f"/events/{event.id}/sessions/{create_session(event).id}")

    assert list_sessions(owner_client, event) == []


@pytest.mark.parametrize(
    ("resource", "create_item"),
    [
        ("sessions", create_session),
        ("speakers", create_speaker),
        ("announcements", post_announcement),
    ],
)
def test_item_of_another_event_cannot_be_deleted(event, owner_client, resource, create_item):
    item = create_item(create_event())

    assert owner_client.delete(f"/events/{event.id}/{resource}/{item.id}").status_code == 404


def test_session_beyond_the_limit_is_refused(event, owner_client, session_body, monkeypatch):
    monkeypatch.setattr(services, "MAX_SESSION_COUNT", 1)
    create_session(event)

    response = owner_client.post(f"/events/{event.id}/sessions", session_body)

    assert response.json()["code"] == "too_many_sessions"


def test_agenda_takes_a_constant_number_of_queries(event, owner_client, django_assert_num_queries):
    for _ in range(5):
        create_session(event, speaker_ids=[create_speaker(event).id])
        post_announcement(event)

    with django_assert_num_queries(5):
        owner_client.get(f"/events/{event.id}/agenda")
