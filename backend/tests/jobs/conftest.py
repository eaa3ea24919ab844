import asyncio

import pytest

from splitframe_server.context import open_app_context
from splitframe_server.settings import Settings


@pytest.fixture
def run_with_context(base_settings, delete_stored_data):
    """Awaits `function(context, *arguments)` on the tests' database and storage directory."""

    def run_with_context(function, *arguments, **overrides):
        async def call_function():
            async with open_app_context(Settings(**base_settings | overrides)) as context:
                return await function(context, *arguments)

        return asyncio.run(call_function())

    return run_with_context
