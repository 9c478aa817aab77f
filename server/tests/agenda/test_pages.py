from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.agenda.factories import create_session, create_speaker, post_announcement
from tests.factories import create_attendee, create_event

MARKUP = "<b>{{ 7|add:7 }}</b>"


@pytest.fixture
def portal_path(event):
    return f"/p/{create_attendee(event).portal_token}"


def test_sessions_are_grouped_by_day_in_the_events_zone(client):
    event = create_event(time_zone="Asia/Tokyo")
    starts_at = datetime(2030, 3, 1, 23, 30, tzinfo=UTC)
    create_session(event, starts_at=starts_at, ends_at=starts_at + timedelta(hours=1))

    html = client.get(f"/p/{create_attendee(event).portal_token}/agenda").text

    assert "Saturday 2 March" in html
    assert "08:30 – 09:30" in html


def test_page_goes_stale_when_the_running_session_ends(event, client, portal_path):
    session = create_session(event)

    with time_machine.travel(session.ends_at - timedelta(seconds=90), tick=False):
        html = client.get(f"{portal_path}/agenda").text

    assert 'data-stale-in-seconds="90"' in html


def test_organizers_text_stays_text(event, client, portal_path):
    speaker = create_speaker(event, name=MARKUP, headline=MARKUP, bio=MARKUP)
    fields = {"title": MARKUP, "room": MARKUP, "description": MARKUP, "ends_at": event.ends_at}
    create_session(event, speaker_ids=[speaker.id], **fields)
    post_announcement(event, MARKUP)

    html = client.get(f"{portal_path}/agenda").text

    assert html.count("&lt;b&gt;{{ 7|add:7 }}&lt;/b&gt;") == 8
    assert "<b>" not in html


def test_personal_page_shows_only_the_latest_announcement(event, client, portal_path):
    post_announcement(event, "Doors are open")
    post_announcement(event, "Lunch is served")

    html = client.get(portal_path).text

    assert "Lunch is served" in html
    assert "Doors are open" not in html


def test_personal_page_drops_the_announcement_once_the_event_has_closed(event, client, portal_path):
    post_announcement(event, "Lunch is served")

    with time_machine.travel(event.closes_at + timedelta(minutes=1)):
        assert "Lunch is served" not in client.get(portal_path).text


def test_personal_page_links_to_the_agenda_once_it_has_a_session(event, client, portal_path):
    assert "Agenda and speakers" not in client.get(portal_path).text

    create_session(event)

    assert "Agenda and speakers" in client.get(portal_path).text


@pytest.mark.parametrize("page", ["agenda", "announcement"])
def test_drafts_page_is_not_found(client, page):
    attendee = create_attendee(create_event(published_at=None))

    assert client.get(f"/p/{attendee.portal_token}/{page}").status_code == 404


def test_page_takes_a_constant_number_of_queries(
    event, client, portal_path, django_assert_num_queries
):
    for _ in range(5):
        create_session(event, speaker_ids=[create_speaker(event).id])

    with django_assert_num_queries(4):
        client.get(f"{portal_path}/agenda")
