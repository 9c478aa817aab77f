from typing import Any

from rest_framework import serializers

from turnout.accounts.authentication import BearerAuthentication
from turnout.core.serializers import Serializer
from turnout.events.models import TEAM_ROLES
from turnout.events.selectors import get_membership
from turnout.realtime.rooms import get_audience_room, get_member_room, get_team_room


class MemberCredentialsSerializer(Serializer):
    token = serializers.CharField()
    eventId = serializers.UUIDField(source="event_id")  # noqa: N815


def get_authorized_rooms(credentials: Any) -> list[str]:
    """Return the rooms that `credentials` may enter; raise APIException or ServiceError if none."""
    fields = MemberCredentialsSerializer().run_validation(credentials)
    user, _ = BearerAuthentication().authenticate_credentials(fields["token"])
    membership = get_membership(user=user, event_id=fields["event_id"])
    rooms = [
        get_audience_room(membership.event_id),
        get_member_room(event_id=membership.event_id, user_id=user.id),
    ]
    if membership.role in TEAM_ROLES:
        rooms.append(get_team_room(membership.event_id))
    return rooms
