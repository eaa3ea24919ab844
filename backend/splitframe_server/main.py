"""The entry point: `uvicorn splitframe_server.main:create_app --factory`."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from splitframe_server.api import SplitframeApi
from splitframe_server.context import AppContext, open_app_context
from splitframe_server.http.middleware import register_middleware
from splitframe_server.jobs.scheduler import run_scheduler
from splitframe_server.settings import Settings


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    logging.getLogger("splitframe_server").setLevel(logging.INFO)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, AppContext]]:
        async with open_app_context(settings) as context:
            with run_scheduler(context):
                yield {"context": context}

    app = SplitframeApi(lifespan=manage_lifespan)
    register_middleware(app, settings)
    return app
