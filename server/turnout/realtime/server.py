import logging
from typing import Any

import socketio
from django.db import OperationalError
from rest_framework.exceptions import APIException

from turnout.agenda.push import register_device, unregister_device
from turnout.core.errors import ServiceError
from turnout.realtime.authorization import authorize_socket
from turnout.realtime.database import call_with_database
from turnout.realtime.managers import create_subscriber
from turnout.realtime.rooms import get_push_room

logger = logging.getLogger(__name__)

# Clients send only their credentials and a device id.
MAX_MESSAGE_BYTES = 4096


class EventNamespace(socketio.AsyncNamespace):
    """python-socketio calls `on_<name>` for each client event `<name>`."""

    async def on_connect(self, socket_id: str, environ: Any, credentials: Any = None) -> None:
        try:
            grant = await call_with_database(authorize_socket, credentials)
        except (APIException, ServiceError) as error:
            raise socketio.exceptions.ConnectionRefusedError("unauthorized") from error
        except OperationalError as error:
            logger.error("Database operation failed: %s", error)
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from error
        await self.save_session(socket_id, {"membership": grant.membership})
        for room in grant.rooms:
            await self.enter_room(socket_id, room)

    async def on_register_device(self, socket_id: str, device_id: Any = None) -> bool:
        """Opt a member's device in to `push` events. The acknowledgement is whether it was."""
        membership = (await self.get_session(socket_id))["membership"]
        if membership is None:
            return False
        try:
            await call_with_database(
                register_device, membership=membership, device_id=device_id, socket_id=socket_id
            )
        except APIException:
            return False
        await self.enter_room(socket_id, get_push_room(membership.event_id))
        return True

    async def on_unregister_device(self, socket_id: str) -> None:
        if membership := (await self.get_session(socket_id))["membership"]:
            await self.leave_room(socket_id, get_push_room(membership.event_id))
            await call_with_database(unregister_device, socket_id=socket_id)

    async def on_disconnect(self, socket_id: str, reason: str) -> None:
        if (await self.get_session(socket_id))["membership"]:
            await call_with_database(unregister_device, socket_id=socket_id)


def create_socket_server() -> socketio.AsyncServer:
    # Sockets authenticate with a token and never with a cookie, so any origin may connect.
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_subscriber(),
        cors_allowed_origins="*",
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # A device's registration and unregistration must be handled in the order sent.
        async_handlers=False,
    )
    server.register_namespace(EventNamespace())
    return server
