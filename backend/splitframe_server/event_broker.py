"""Delivers messages to subscribers on every replica through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from enum import IntEnum
from uuid import UUID

import psycopg
from psycopg.rows import TupleRow
from pydantic import BaseModel, ValidationError
from sqlalchemy import URL, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.database import CONNECT_TIMEOUT_SECONDS
from splitframe_server.schemas.events import Event

CHANNEL = "splitframe_events"
MAX_QUEUED_MESSAGES = 256
KEEPALIVE_IDLE_SECONDS = 60

logger = logging.getLogger(__name__)


class CloseCode(IntEnum):
    """Why a subscription ended, as a WebSocket close code."""

    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


Message = Event | CloseCode


class Notification(BaseModel):
    install_id: UUID
    message: Message


async def publish_message(session: AsyncSession, install_id: UUID, message: Message) -> None:
    """Send `message` to the install's subscribers if and when the transaction commits."""
    notification = Notification(install_id=install_id, message=message)
    await session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


class EventBroker:
    """Shares one listening connection, opened on demand, among a process's subscribers."""

    def __init__(self, database_url: URL) -> None:
        self._database_url = database_url.set(drivername="postgresql")
        self._queues: dict[UUID, set[asyncio.Queue[Message]]] = {}
        self._listener_task: asyncio.Task[None] | None = None
        self._listener_lock = asyncio.Lock()

    @asynccontextmanager
    async def subscribe_to_install(self, install_id: UUID) -> AsyncIterator[asyncio.Queue[Message]]:
        """Yield a queue of the install's messages. A `CloseCode` in it ends the subscription."""
        await self._ensure_listener()
        queue: asyncio.Queue[Message] = asyncio.Queue()
        queues = self._queues.setdefault(install_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues[install_id]

    async def close(self) -> None:
        if self._listener_task is not None:
            self._listener_task.cancel()
            with suppress(asyncio.CancelledError):
                await self._listener_task

    async def _ensure_listener(self) -> None:
        async with self._listener_lock:
            if self._listener_task is not None and not self._listener_task.done():
                return
            connection = await psycopg.AsyncConnection.connect(
                self._database_url.render_as_string(hide_password=False),
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=KEEPALIVE_IDLE_SECONDS,
            )
            await connection.execute(f"LISTEN {CHANNEL}")
            self._listener_task = asyncio.create_task(self._receive_notifications(connection))

    async def _receive_notifications(self, connection: psycopg.AsyncConnection[TupleRow]) -> None:
        try:
            async for notify in connection.notifies():
                self._dispatch_notification(notify.payload)
        except psycopg.OperationalError as error:
            logger.warning("The LISTEN connection was lost: %s", error)
        finally:
            await connection.close()
        # Events can be missed from here on. A client that reconnects receives the current usage.
        for install_id in self._queues:
            self._enqueue_message(install_id, CloseCode.TRY_AGAIN_LATER)

    def _dispatch_notification(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # A newer replica can publish an unknown event type during a rolling upgrade.
            logger.warning("Ignored an unrecognized notification on channel %s", CHANNEL)
            return
        self._enqueue_message(notification.install_id, notification.message)

    def _enqueue_message(self, install_id: UUID, message: Message) -> None:
        for queue in self._queues.get(install_id, ()):
            if queue.qsize() < MAX_QUEUED_MESSAGES:
                queue.put_nowait(message)
            elif queue.qsize() == MAX_QUEUED_MESSAGES:
                queue.put_nowait(CloseCode.TRY_AGAIN_LATER)
