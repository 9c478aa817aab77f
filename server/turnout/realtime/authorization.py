"""Maps the `auth` object of a socket.io handshake to the rooms that the socket may enter."""

from typing import Any, NamedTuple
from uuid import UUID

from rest_framework import serializers
from rest_framework.exceptions import AuthenticationFailed

from turnout.accounts.authentication import BearerAuthentication
from turnout.attendees.models import Attendee
from turnout.core.serializers import Serializer
from turnout.events.models import Membership
from turnout.events.selectors import get_membership
from turnout.realtime import rooms
from turnout.signage.selectors import find_displayed_event


class SocketGrant(NamedTuple):
    rooms: list[str]
    # None for the socket of an attendee page or a display.
    membership: Membership | None = None


class CredentialsSerializer(Serializer):
    token = serializers.CharField(required=False)
    eventId = serializers.UUIDField(source="event_id", required=False)  # noqa: N815
    portalToken = serializers.SlugField(source="portal_token", required=False)  # noqa: N815
    signageToken = serializers.SlugField(source="signage_token", required=False)  # noqa: N815


def authorize_socket(credentials: Any) -> SocketGrant:
    """Raise APIException or ServiceError if `credentials` admit the socket to no room."""
    match CredentialsSerializer().run_validation(credentials):
        case {"token": token, "event_id": event_id}:
            return _authorize_member(token=token, event_id=event_id)
        case {"portal_token": portal_token}:
            return _authorize_attendee(portal_token)
        case {"signage_token": signage_token}:
            return _authorize_display(signage_token)
    raise AuthenticationFailed("Expected token with eventId, portalToken or signageToken.")


def _authorize_member(*, token: str, event_id: UUID) -> SocketGrant:
    user, device_token = BearerAuthentication().authenticate_credentials(token)
    membership = get_membership(user=user, event_id=event_id)
    member_rooms = [
        rooms.get_audience_room(event_id),
        rooms.get_member_room(event_id=event_id, user_id=user.id),
        rooms.get_session_room(device_token.key),
    ]
    if membership.has_team_access:
        member_rooms.append(rooms.get_team_room(event_id))
    return SocketGrant(member_rooms, membership)


def _authorize_attendee(portal_token: str) -> SocketGrant:
    attendees = Attendee.objects.exclude_deleted().filter(event__published_at__isnull=False)
    attendee = attendees.filter(portal_token=portal_token).first()
    if attendee is None:
        raise AuthenticationFailed("portalToken matches no attendee of a published event.")
    return SocketGrant(
        [rooms.get_audience_room(attendee.event_id), rooms.get_attendee_room(attendee.id)]
    )


def _authorize_display(signage_token: str) -> SocketGrant:
    event = find_displayed_event(signage_token)
    if event is None:
        raise AuthenticationFailed("signageToken matches no event with signage enabled.")
    return SocketGrant([rooms.get_display_room(event.id)])
