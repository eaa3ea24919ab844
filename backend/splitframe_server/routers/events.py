import asyncio
import logging
import time
from contextlib import suppress
from uuid import UUID

import psycopg
import sqlalchemy.exc
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from splitframe_server.context import AppContext
from splitframe_server.errors import ApiError
from splitframe_server.event_broker import CloseCode, Message
from splitframe_server.http.dependencies import Context, InstallId
from splitframe_server.schemas.events import AuthenticateMessage
from splitframe_server.services.installs import require_install
from splitframe_server.services.tokens import TokenClaims, verify_access_token
from splitframe_server.services.usage import get_usage_event

AUTHENTICATION_TIMEOUT_SECONDS = 10
DATABASE_ERRORS = (
    psycopg.OperationalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)

logger = logging.getLogger(__name__)
router = APIRouter()


@router.websocket("/events/{installId}")
async def stream_events(websocket: WebSocket, context: Context, install_id: InstallId) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = await _authenticate_client(websocket, context, install_id)
            close_code = await _run_subscription(websocket, context, claims)
        except (ApiError, ValidationError, TimeoutError):
            close_code = CloseCode.UNAUTHORIZED
        except DATABASE_ERRORS as error:
            logger.error("Subscribing to events failed: %s", error)
            close_code = CloseCode.TRY_AGAIN_LATER
        await websocket.close(close_code)


async def _authenticate_client(
    websocket: WebSocket, context: AppContext, install_id: UUID
) -> TokenClaims:
    """Read the token from the first message: browsers cannot set headers, and URLs are logged."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = AuthenticateMessage.model_validate_json(await _receive_text(websocket))
    return verify_access_token(context.settings, message.access_token, install_id)


async def _run_subscription(
    websocket: WebSocket, context: AppContext, claims: TokenClaims
) -> CloseCode:
    # Subscribing before the usage is read leaves no interval in which a change is missed.
    async with context.event_broker.subscribe_to_install(claims.install_id) as queue:
        async with context.session_factory() as session:
            await require_install(session, claims)
            message: Message = await get_usage_event(session, context.settings, claims.install_id)
        while not isinstance(message, CloseCode):
            await websocket.send_text(message.model_dump_json())
            async with asyncio.timeout(claims.expires_at - time.time()):
                message = await _wait_for_message(websocket, queue)
        return message


async def _wait_for_message(websocket: WebSocket, queue: asyncio.Queue[Message]) -> Message:
    """Return the next queued message, or raise `WebSocketDisconnect` if the client leaves first."""
    message_task = asyncio.create_task(queue.get())
    disconnect_task = asyncio.create_task(_wait_for_disconnect(websocket))
    try:
        await asyncio.wait([message_task, disconnect_task], return_when=asyncio.FIRST_COMPLETED)
        if disconnect_task.done():
            raise WebSocketDisconnect
        return message_task.result()
    finally:
        message_task.cancel()
        disconnect_task.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, but return an empty string for a binary frame."""
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    return frame.get("text") or ""
