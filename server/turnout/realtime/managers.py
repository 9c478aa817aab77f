"""socket.io client managers, which carry events between processes through PostgreSQL or Redis."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from functools import cache
from typing import Any

import psycopg
import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import connection
from socketio.async_pubsub_manager import AsyncPubSubManager

logger = logging.getLogger(__name__)

ACCESS_REVOKED_EVENT = "access:revoked"
RECONNECT_DELAY_SECONDS = 1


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
    async def _publish(self, data: dict[str, Any]) -> None:
        await sync_to_async(_publish_and_release_connection)(data)

    async def _listen(self) -> AsyncIterator[str]:
        parameters = connection.get_connection_params()
        del parameters["cursor_factory"]
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    autocommit=True, **parameters
                ) as listener:
                    await listener.execute(f"LISTEN {self.channel}")
                    async for notification in listener.notifies():
                        yield notification.payload
            except psycopg.OperationalError as error:
                logger.warning("The LISTEN connection failed: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def create_subscriber() -> socketio.AsyncManager:
    return RedisSubscriber(settings.REDIS_URL) if settings.REDIS_URL else PostgresSubscriber()


@cache
def get_publisher() -> socketio.PubSubManager:
    if settings.REDIS_URL:
        return socketio.RedisManager(settings.REDIS_URL, write_only=True)
    return PostgresPublisher(write_only=True)


def _publish_and_release_connection(data: dict[str, Any]) -> None:
    try:
        get_publisher()._publish(data)
    finally:
        connection.close()
