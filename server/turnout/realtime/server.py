from typing import Any

import socketio
from asgiref.sync import sync_to_async
from django.db import connection
from rest_framework.exceptions import APIException

from turnout.core.errors import ServiceError
from turnout.realtime.authorization import get_authorized_rooms
from turnout.realtime.managers import create_subscriber


def create_socket_server() -> socketio.AsyncServer:
    # Sockets authenticate with a token and never with a cookie, so any origin may connect.
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_subscriber(),
        cors_allowed_origins="*",
        transports=["websocket"],
    )

    async def handle_connect(socket_id: str, environ: Any, credentials: Any = None) -> None:
        for room in await sync_to_async(_authorize_socket)(credentials):
            await server.enter_room(socket_id, room)

    server.on("connect", handle_connect)
    return server


def _authorize_socket(credentials: Any) -> list[str]:
    try:
        return get_authorized_rooms(credentials)
    except (APIException, ServiceError) as error:
        raise socketio.exceptions.ConnectionRefusedError("unauthorized") from error
    finally:
        # No request cycle returns this thread's connection to the pool.
        connection.close()
