"""The routes and their OpenAPI document. Nothing here depends on the settings."""

from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema
from starlette.types import Lifespan

from splitframe_server.errors import ErrorCode
from splitframe_server.http.error_responses import describe_errors, register_exception_handlers
from splitframe_server.routers import backups, events, health, installs
from splitframe_server.schemas.events import AuthenticateMessage, ServerEvent

DESCRIPTION = """\
Cloud backup and data deletion for the Splitframe app.

`WS /events/{installId}` sends live updates. The client's first message is an \
`AuthenticateMessage`. The server then sends `ServerEvent` messages, starting with a `UsageEvent`. \
Close code 4401 means that the token is invalid or expired, or that the account was deleted. \
Close code 1013 means that events may have been missed: reconnect."""


class SplitframeApi(FastAPI):
    def __init__(self, lifespan: Lifespan[FastAPI] | None = None) -> None:
        super().__init__(
            title="Splitframe API",
            version="1.0.0",
            description=DESCRIPTION,
            lifespan=lifespan,
            openapi_url=None,
            redirect_slashes=False,
            separate_input_output_schemas=False,
            generate_unique_id_function=lambda route: to_camel(route.name),
            responses=describe_errors(ErrorCode.INTERNAL_ERROR, ErrorCode.SERVICE_UNAVAILABLE),
        )
        register_exception_handlers(self)
        for router in (backups.router, installs.router, events.router, health.router):
            self.include_router(router)

    def openapi(self) -> dict[str, Any]:
        """Add the WebSocket's messages, which no HTTP operation refers to."""
        document = super().openapi()
        _, message_schemas = models_json_schema(
            [(AuthenticateMessage, "validation"), (ServerEvent, "validation")],
            ref_template="#/components/schemas/{model}",
        )
        document["components"]["schemas"].update(message_schemas["$defs"])
        return document
