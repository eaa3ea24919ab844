"""An install's use of its quota."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.models import Backup
from splitframe_server.schemas.backups import Usage
from splitframe_server.schemas.events import UsageEvent
from splitframe_server.settings import Settings


async def get_usage(session: AsyncSession, settings: Settings, install_id: UUID) -> Usage:
    used_bytes = await session.scalar(
        select(func.sum(Backup.size_bytes)).where(Backup.install_id == install_id)
    )
    return Usage(used_bytes=used_bytes or 0, quota_bytes=settings.quota_bytes)


async def get_usage_event(
    session: AsyncSession, settings: Settings, install_id: UUID
) -> UsageEvent:
    usage = await get_usage(session, settings, install_id)
    return UsageEvent(type="usage", **dict(usage))
