"""socket.io client managers, which carry events between processes through PostgreSQL or Redis."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from functools import cache
from typing import Any

import psycopg
import socketio
from django.conf import settings
from django.db import connection
from socketio.async_pubsub_manager import AsyncPubSubManager

from turnout.realtime.database import call_with_database

logger = logging.getLogger(__name__)

ACCESS_REVOKED_EVENT = "access:revoked"
RECONNECT_DELAY_SECONDS = 1
# The listener only reads, so without TCP keepalives it would not notice a lost peer.
LISTENER_PARAMETERS: dict[str, Any] = {
    "autocommit": True,
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}


class PostgresPublisher(socketio.PubSubManager):
    """Write-only manager on NOTIFY, whose payload must be shorter than 8,000 bytes."""

    def _publish(self, data: dict[str, Any]) -> None:
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_notify(%s, %s)", [self.channel, json.dumps(data)])


class RevokingManager(socketio.AsyncManager):
    """Closes the sockets of a room after it has delivered ACCESS_REVOKED_EVENT to them."""

    async def emit(self, event: str, data: Any, namespace: str, room: Any, **kwargs: Any) -> None:
        await super().emit(event, data, namespace, room, **kwargs)
        if event == ACCESS_REVOKED_EVENT:
            for socket_id, _ in list(self.get_participants(namespace, room)):
                await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class RedisSubscriber(socketio.AsyncRedisManager, RevokingManager):
    pass


class PostgresSubscriber(AsyncPubSubManager, RevokingManager):
    def __init__(self) -> None:
        super().__init__()
        self._is_listening = asyncio.Event()

    async def pre_connect(self, eio_sid: str, namespace: str) -> Any:
        # A socket that connected earlier would miss events without knowing it.
        await self._is_listening.wait()
        return await super().pre_connect(eio_sid, namespace)

    async def _publish(self, data: dict[str, Any]) -> None:
        await call_with_database(get_publisher()._publish, data)

    async def _listen(self) -> AsyncIterator[str]:
        parameters = connection.get_connection_params() | LISTENER_PARAMETERS
        del parameters["cursor_factory"]
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(**parameters) as listener:
                    await listener.execute(f"LISTEN {self.channel}")
                    await self._close_transports()
                    self._is_listening.set()
                    async for notification in listener.notifies():
                        yield notification.payload
            except psycopg.OperationalError as error:
                self._is_listening.clear()
                logger.warning("The LISTEN connection failed: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _close_transports(self) -> None:
        """Make each client reconnect and refetch: it may have missed an update or a revocation."""
        for _, transport_id in list(self.get_participants("/", None)):
            await self.server.eio.disconnect(transport_id)


def create_subscriber() -> socketio.AsyncManager:
    return RedisSubscriber(settings.REDIS_URL) if settings.REDIS_URL else PostgresSubscriber()


@cache
def get_publisher() -> socketio.PubSubManager:
    if settings.REDIS_URL:
        return socketio.RedisManager(settings.REDIS_URL, write_only=True)
    return PostgresPublisher(write_only=True)
