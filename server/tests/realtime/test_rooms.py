"""Events arrive in order, so a later event that a socket gets proves that it got no earlier one."""

import pytest

from tests.agenda.factories import create_session, post_announcement
from tests.factories import create_attendee, create_event
from tests.realtime.credentials import build_credentials

CALLERS = ["owner", "staff", "sponsor_rep", "attendee", "display"]


@pytest.mark.parametrize("caller", ["owner", "staff"])
def test_team_gets_counts(event, open_socket, caller):
    client = open_socket(build_credentials(event, caller))

    attendee = create_attendee(event)

    expected_data = {"eventId": str(event.id), "revision": attendee.revision}
    assert client.receive_event() == ("counts", expected_data)


@pytest.mark.parametrize("caller", ["sponsor_rep", "attendee", "display"])
def test_others_get_agenda_updates_and_no_counts(event, open_socket, caller):
    client = open_socket(build_credentials(event, caller))

    create_attendee(event)
    create_session(event)

    assert client.receive_names(1) == ["agenda:update"]


@pytest.mark.parametrize("caller", CALLERS)
def test_socket_gets_nothing_of_another_event(event, open_socket, caller):
    other_event = create_event(signage_enabled=True)
    client = open_socket(build_credentials(event, caller))

    create_attendee(other_event)
    create_session(other_event)
    post_announcement(other_event)
    post_announcement(event)

    name, data = client.receive_event()
    assert (name, data["eventId"]) == ("announcement", str(event.id))


def test_display_gets_no_announcement_that_is_not_for_signage(event, open_socket):
    client = open_socket(build_credentials(event, "display"))

    post_announcement(event, to_signage=False)
    create_session(event)

    assert client.receive_names(1) == ["agenda:update"]


def test_longest_announcement_fits_the_notify_payload(event, open_socket):
    client = open_socket(build_credentials(event, "attendee"))
    # JSON escapes each of these as 12 bytes, the most that one character can take.
    text = "🎉" * 280

    post_announcement(event, text)

    assert client.receive_event()[1]["text"] == text
