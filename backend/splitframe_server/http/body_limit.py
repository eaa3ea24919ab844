"""The size limit on JSON bodies, which FastAPI reads whole into memory."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.http.dependencies import get_context


class BodyLimitRoute(APIRoute):
    """Applies `MAX_JSON_BODY_BYTES` to each route that has a body parameter.

    Starlette's own limit responds in plain text, not with an `ErrorResponse`.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        if self.body_field is None:
            return handle_request

        async def handle_limited_request(request: Request) -> Response:
            context = await get_context(request)
            body = await _read_body(request, context.settings.max_json_body_bytes)

            async def replay_body() -> Message:
                return {"type": "http.request", "body": body}

            return await handle_request(Request(request.scope, replay_body))

        return handle_limited_request


async def _read_body(request: Request, max_bytes: int) -> bytes:
    _check_body_size(int(request.headers.get("Content-Length", 0)), max_bytes)
    body = bytearray()
    async for block in request.stream():
        body += block
        _check_body_size(len(body), max_bytes)
    return bytes(body)


def _check_body_size(body_bytes: int, max_bytes: int) -> None:
    if body_bytes > max_bytes:
        raise ApiError(ErrorCode.BODY_TOO_LARGE, f"The body exceeds the limit of {max_bytes} bytes")
