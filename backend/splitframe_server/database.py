"""The PostgreSQL engine and advisory locks."""

from sqlalchemy import URL, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from splitframe_server.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5

_ACQUIRE_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:name, 0))")
_TRY_ACQUIRE_LOCK = text("SELECT pg_try_advisory_xact_lock(hashtextextended(:name, 0))")


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url.get_secret_value()),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # A statement that follows an advisory lock must see what the previous holder committed.
        isolation_level="READ COMMITTED",
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


async def acquire_lock(session: AsyncSession, name: str) -> None:
    """Wait for the lock `name`, which all replicas share, and hold it for the transaction."""
    await session.execute(_ACQUIRE_LOCK, {"name": name})


async def try_acquire_lock(session: AsyncSession, name: str) -> bool:
    """Like `acquire_lock`, but return False instead of waiting."""
    return bool(await session.scalar(_TRY_ACQUIRE_LOCK, {"name": name}))
