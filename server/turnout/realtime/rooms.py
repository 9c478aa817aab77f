"""Names of the socket.io rooms. `authorization.py` decides which rooms a socket enters."""

from uuid import UUID


def get_team_room(event_id: UUID) -> str:
    """The owner and the staff: the roles that may read the attendee list."""
    return f"event:{event_id}:team"


def get_audience_room(event_id: UUID) -> str:
    """Everyone who may read the event's details and programme."""
    return f"event:{event_id}:audience"


def get_member_room(*, event_id: UUID, user_id: UUID) -> str:
    return f"event:{event_id}:member:{user_id}"


def get_session_room(token_digest: str) -> str:
    """The sockets that authenticated with one session token."""
    return f"session:{token_digest}"


def get_attendee_room(attendee_id: UUID) -> str:
    """The open pages of one attendee."""
    return f"attendee:{attendee_id}"


def get_display_room(event_id: UUID) -> str:
    """The event's signage displays. They are not in the audience, which gets all announcements."""
    return f"event:{event_id}:displays"


def get_push_room(event_id: UUID) -> str:
    """The members' devices that have opted in to announcements."""
    return f"event:{event_id}:push"
