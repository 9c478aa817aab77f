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
