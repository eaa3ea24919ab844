import asyncio

from fastapi import APIRouter
from sqlalchemy import select

from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.http.dependencies import Context
from splitframe_server.schemas.health import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(context: Context) -> Health:
    """Succeeds if this process can reach the database and the storage directory."""
    async with context.session_factory() as session:
        await session.execute(select(1))
    try:
        await asyncio.to_thread(context.storage.get_free_bytes)
    except OSError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "STORAGE_DIRECTORY is unavailable") from error
    return Health(status="ok")
