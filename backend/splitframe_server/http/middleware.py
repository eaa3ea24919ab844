"""Response headers that apply to every route."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from splitframe_server.settings import Settings


class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP cache, where they would outlive a data deletion."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self._app(scope, receive, send_with_header)


def register_middleware(app: FastAPI, settings: Settings) -> None:
    app.add_middleware(NoStoreMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST", "PUT", "DELETE"],
            allow_headers=["Authorization", "Content-Digest", "Content-Range", "Range"],
            expose_headers=["Accept-Ranges", "Content-Range", "ETag", "Retry-After"],
        )
