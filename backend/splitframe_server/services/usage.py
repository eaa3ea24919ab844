"""An install's use of its quota."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.event_broker import publish_message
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


async def reserve_quota(
    session: AsyncSession, settings: Settings, backup: Backup, clip_size: int
) -> None:
    """Count the whole clip against the quota. The caller must hold the install's lock."""
    if clip_size > settings.max_clip_bytes:
        raise ApiError(
            ErrorCode.CLIP_TOO_LARGE,
            f"Clip size {clip_size} exceeds the limit of {settings.max_clip_bytes} bytes",
        )
    backup.size_bytes = clip_size
    event = await get_usage_event(session, settings, backup.install_id)
    if event.used_bytes > settings.quota_bytes:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"Clip size {clip_size} would raise usage to {event.used_bytes} bytes, "
            f"above the quota of {settings.quota_bytes}",
        )
    await publish_message(session, backup.install_id, event)
