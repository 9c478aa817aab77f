import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from tests.agenda.factories import create_session
from tests.factories import create_attendee, create_event, create_member
from tests.realtime.credentials import build_credentials, build_member_credentials
from turnout.attendees.services import delete_attendee
from turnout.events.services import update_event

REVOCATION = ["access:revoked", "disconnected"]


def test_malformed_and_unknown_credentials_are_refused(event, open_socket):
    event_id = str(event.id)
    invalid_credentials = [
        {},
        {"eventId": event_id},
        {"token": "unknown", "eventId": event_id},
        {"token": ["list"], "eventId": "not-a-uuid"},
        {"portalToken": "unknown"},
        {"portalToken": "\x00"},
        {"portalToken": create_attendee(event).pass_code},
        {"signageToken": "unknown"},
        {"signageToken": None},
    ]

    refusals = {open_socket(credentials).refusal for credentials in invalid_credentials}

    assert refusals == {"unauthorized"}


def test_member_of_another_event_is_refused(event, open_socket):
    credentials = build_credentials(create_event(), "owner") | {"eventId": str(event.id)}

    assert open_socket(credentials).refusal == "unauthorized"


def test_removed_member_is_refused(event, open_socket):
    credentials = build_member_credentials(create_member(event, removed_at=timezone.now()))

    assert open_socket(credentials).refusal == "unauthorized"


def test_expired_session_is_refused(event, open_socket):
    membership = create_member(event)
    credentials = build_member_credentials(membership)
    membership.user.device_tokens.update(expires_at=timezone.now())

    assert open_socket(credentials).refusal == "unauthorized"


def test_attendee_of_a_draft_is_refused(open_socket):
    credentials = build_credentials(create_event(published_at=None), "attendee")

    assert open_socket(credentials).refusal == "unauthorized"


def test_display_is_refused_while_signage_is_disabled(event, open_socket):
    credentials = build_credentials(event, "display")
    update_event(event=event, signage_enabled=False)

    assert open_socket(credentials).refusal == "unauthorized"


def test_removing_a_member_closes_only_their_socket(event, owner_client, open_socket):
    membership = create_member(event)
    removed_client = open_socket(build_member_credentials(membership))
    other_client = open_socket(build_credentials(event, "staff"))

    owner_client.delete(f"/events/{event.id}/members/{membership.id}")
    create_session(event)

    assert removed_client.receive_names(2) == REVOCATION
    assert other_client.receive_names(1) == ["agenda:update"]


def test_signing_out_closes_the_sessions_socket(event, open_socket):
    credentials = build_credentials(event, "staff")
    client = open_socket(credentials)

    APIClient(headers={"Authorization": f"Bearer {credentials['token']}"}).post("/auth/sign-out")

    assert client.receive_names(2) == REVOCATION


def test_deleting_an_attendee_closes_their_page(event, open_socket):
    attendee = create_attendee(event)
    client = open_socket({"portalToken": attendee.portal_token})

    delete_attendee(event=event, attendee_id=attendee.id)

    assert client.receive_names(2) == REVOCATION


def test_revoking_the_link_closes_displays(event, owner_client, open_socket):
    client = open_socket(build_credentials(event, "display"))

    owner_client.post(f"/events/{event.id}/signage/revoke")

    assert client.receive_names(2) == REVOCATION


def test_disabling_signage_closes_displays(event, open_socket):
    client = open_socket(build_credentials(event, "display"))

    update_event(event=event, signage_enabled=False)

    assert client.receive_names(2) == REVOCATION


@pytest.mark.parametrize("caller", ["staff", "display"])
def test_deleting_the_event_closes_its_sockets(event, owner_client, open_socket, caller):
    draft = create_event(owner=event.owner, published_at=None, signage_enabled=True)
    client = open_socket(build_credentials(draft, caller))

    owner_client.delete(f"/events/{draft.id}")

    assert client.receive_names(2) == REVOCATION


def terminate_listen_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
        assert cursor.fetchall() == [(True,)]


def test_clients_reconnect_and_get_events_after_the_listen_connection_fails(event, open_socket):
    credentials = build_credentials(event, "staff")
    client = open_socket(credentials)

    terminate_listen_connection()

    assert client.receive_names(1) == ["transport closed"]
    reconnected_client = open_socket(credentials)
    create_session(event)
    assert reconnected_client.receive_names(1) == ["agenda:update"]
