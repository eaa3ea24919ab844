"""The clip size, quota and disk space limits on an upload."""

import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.context import AppContext
from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.event_broker import publish_message
from splitframe_server.models import Backup
from splitframe_server.services.usage import get_usage_event
from splitframe_server.settings import Settings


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


async def check_disk_space(context: AppContext, required_bytes: int) -> None:
    free_bytes = await asyncio.to_thread(context.storage.get_free_bytes)
    if free_bytes - required_bytes < context.settings.disk_reserve_bytes:
        raise ApiError(
            ErrorCode.INSUFFICIENT_STORAGE,
            f"The storage volume has no space for {required_bytes} more bytes",
        )
