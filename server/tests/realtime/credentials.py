"""Builders of the `auth` object of a socket.io handshake."""

import uuid

from tests.factories import create_attendee, create_member
from turnout.accounts.services import issue_token


def build_member_credentials(membership):
    token = issue_token(user=membership.user, device_id=str(uuid.uuid4()))
    return {"token": token, "eventId": str(membership.event_id)}


def build_credentials(event, caller):
    """`caller` is a role, "attendee" or "display"."""
    if caller == "attendee":
        return {"portalToken": create_attendee(event).portal_token}
    if caller == "display":
        return {"signageToken": event.signage_link.token}
    return build_member_credentials(create_member(event, caller))
