from typing import Any

from django.db import transaction

from turnout.realtime.managers import ACCESS_REVOKED_EVENT, get_publisher


def emit_on_commit(*, name: str, data: dict[str, Any], room: str) -> None:
    """Emit a socket event after the current transaction. `data` is JSON with camelCase keys."""

    def emit_event() -> None:
        get_publisher().emit(name, data, room=room)

    # A failure is logged and not raised: the write has succeeded, and clients also poll.
    transaction.on_commit(emit_event, robust=True)


def close_sockets_on_commit(*, room: str) -> None:
    emit_on_commit(name=ACCESS_REVOKED_EVENT, data={}, room=room)
