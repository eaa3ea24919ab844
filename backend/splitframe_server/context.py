"""The resources of one server process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from splitframe_server.database import create_database_engine
from splitframe_server.event_broker import EventBroker
from splitframe_server.settings import Settings
from splitframe_server.storage import ClipStorage


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    storage: ClipStorage
    event_broker: EventBroker


@asynccontextmanager
async def open_app_context(settings: Settings) -> AsyncIterator[AppContext]:
    storage = ClipStorage(settings.storage_directory)
    storage.create_root_directory()
    engine = create_database_engine(settings)
    event_broker = EventBroker(engine.url)
    try:
        yield AppContext(
            settings=settings,
            session_factory=async_sessionmaker(engine, expire_on_commit=False),
            storage=storage,
            event_broker=event_broker,
        )
    finally:
        await event_broker.close()
        await engine.dispose()
