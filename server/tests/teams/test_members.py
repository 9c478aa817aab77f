from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from tests.events.helpers import get_error_code
from tests.factories import (
    build_check_in_operation,
    create_attendee,
    create_client,
    create_event,
    create_member,
    send_operations,
)
from turnout.accounts.models import User
from turnout.realtime.managers import ACCESS_REVOKED_EVENT
from turnout.realtime.rooms import get_member_room
from turnout.sponsors.models import Sponsor
from turnout.teams.services import MAX_INVITATIONS_PER_RECIPIENT

EMAIL = "priya@example.org"


def invite_member(client, event, **fields):
    return client.post(f"/events/{event.id}/members", {"email": EMAIL, "role": "staff"} | fields)


def get_member_url(membership):
    return f"/events/{membership.event_id}/members/{membership.id}"


def create_sponsor(event):
    return Sponsor.objects.create(event=event, name="Orbit", contact_email="a@example.org")


def test_invited_address_sees_the_event_after_signing_in(event, owner_client):
    invite_member(owner_client, event, email="Priya@Example.org")

    [listed_event] = create_client(User.objects.get(email=EMAIL)).get("/events").json()

    assert (listed_event["id"], listed_event["role"]) == (str(event.id), "staff")


def test_invitation_names_the_inviter_and_the_event(event, owner_client, mailoutbox):
    invite_member(owner_client, event)

    [email] = mailoutbox
    assert (email.to, email.subject) == ([EMAIL], "Maya added you to the team of Product Summit")


def test_invitation_shows_html_in_a_name_as_text(mailoutbox):
    event = create_event(name="<b>Gala</b>")
    sponsor = Sponsor.objects.create(event=event, name="<b>Orbit", contact_email="a@example.org")

    invite_member(create_client(event.owner), event, role="sponsor_rep", sponsorId=sponsor.id)

    assert "<b>" not in mailoutbox[0].alternatives[0].content
    assert "<b>Orbit" in mailoutbox[0].body


def test_failed_email_adds_nobody(event, owner_client):
    with patch("django.core.mail.EmailMessage.send", side_effect=ConnectionRefusedError):
        response = invite_member(owner_client, event)

    assert get_error_code(response) == "mail_unavailable"
    assert not User.objects.filter(email=EMAIL).exists()


def test_member_cannot_be_invited_again(event, owner_client):
    response = invite_member(owner_client, event, email=event.owner.email)

    assert get_error_code(response) == "already_member"


def test_removed_member_can_be_invited_again(event, owner_client):
    membership = create_member(event, removed_at=timezone.now())

    invite_member(owner_client, event, email=membership.user.email)

    assert create_client(membership.user).get(f"/events/{event.id}").status_code == 200


def test_invitations_to_one_address_are_rate_limited(event, owner_client):
    for _ in range(MAX_INVITATIONS_PER_RECIPIENT):
        member = invite_member(owner_client, event).json()
        owner_client.delete(f"/events/{event.id}/members/{member['id']}")

    assert invite_member(owner_client, event).status_code == 429


def test_sponsor_rep_is_listed_with_their_sponsor(event, owner_client):
    invite_member(owner_client, event, role="sponsor_rep", sponsorId=create_sponsor(event).id)

    members = owner_client.get(f"/events/{event.id}/members").json()

    assert [member["sponsorName"] for member in members] == [None, "Orbit"]


def test_sponsor_rep_needs_a_sponsor_of_this_event(event, owner_client):
    other_sponsor = create_sponsor(create_event())

    response = invite_member(owner_client, event, role="sponsor_rep", sponsorId=other_sponsor.id)

    assert get_error_code(response) == "sponsor_required"


def test_each_phone_that_synced_is_listed(event, owner_client):
    user = create_member(event).user
    send_operations(create_client(user))
    send_operations(create_client(user))
    create_client(user)

    member = owner_client.get(f"/events/{event.id}/members").json()[1]

    assert len(member["deviceSyncTimes"]) == 2


def test_sync_before_the_invitation_is_not_listed(event, owner_client):
    user = create_event().owner
    send_operations(create_client(user))

    assert invite_member(owner_client, event, email=user.email).json()["deviceSyncTimes"] == []


def test_member_list_takes_a_constant_number_of_queries(
    event, owner_client, django_assert_num_queries
):
    for _ in range(3):
        create_member(event, "sponsor_rep", sponsor=create_sponsor(event))

    with django_assert_num_queries(4):
        owner_client.get(f"/events/{event.id}/members")


@pytest.mark.parametrize("method", ["put", "delete"])
def test_creator_stays_an_owner(event, method):
    client = create_client(create_member(event, "owner").user)
    url = get_member_url(event.memberships.get(user=event.owner))

    assert get_error_code(getattr(client, method)(url, {"role": "staff"})) == "creator_required"


def test_member_of_another_event_cannot_be_removed(event, owner_client):
    membership = create_member(create_event())

    response = owner_client.delete(f"/events/{event.id}/members/{membership.id}")

    assert get_error_code(response) == "member_not_found"


def test_staff_who_become_a_rep_lose_the_attendee_list(event, owner_client):
    membership = create_member(event)
    body = {"role": "sponsor_rep", "sponsorId": create_sponsor(event).id}

    owner_client.put(get_member_url(membership), body)

    assert create_client(membership.user).get(f"/events/{event.id}/attendees").status_code == 403


@pytest.fixture(params=["delete", "put"])
def end_team_access(request, event, owner_client):
    """Remove the member, or make them a sponsor rep."""
    body = {"role": "sponsor_rep", "sponsorId": create_sponsor(event).id}
    return lambda membership: getattr(owner_client, request.param)(get_member_url(membership), body)


def test_scan_before_access_ended_is_kept_and_flagged(event, end_team_access):
    membership = create_member(event)
    scanned_at = timezone.now() - timedelta(minutes=1)
    scan = build_check_in_operation(create_attendee(event), admitted=True, scanned_at=scanned_at)
    end_team_access(membership)

    send_operations(create_client(membership.user), scan)

    assert event.check_ins.get().review_reason == "removed_member"


def test_scan_after_access_ended_is_rejected(event, end_team_access):
    membership = create_member(event)
    end_team_access(membership)
    scan = build_check_in_operation(create_attendee(event), admitted=True)

    [result] = send_operations(create_client(membership.user), scan)

    assert result["status"] == "rejected"


def test_sockets_close_when_access_ends(event, end_team_access, django_capture_on_commit_callbacks):
    membership = create_member(event)

    with (
        patch("turnout.realtime.emitter.get_publisher") as get_publisher,
        django_capture_on_commit_callbacks(execute=True),
    ):
        end_team_access(membership)

    room = get_member_room(event_id=event.id, user_id=membership.user_id)
    get_publisher().emit.assert_called_once_with(ACCESS_REVOKED_EVENT, {}, room=room)
