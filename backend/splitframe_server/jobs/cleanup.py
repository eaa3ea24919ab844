"""Deletes expired partial uploads, orphaned files and expired rate limit counters."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from splitframe_server.context import AppContext
from splitframe_server.event_broker import publish_message
from splitframe_server.models import Backup, Install
from splitframe_server.services.installs import lock_install
from splitframe_server.services.rate_limits import delete_expired_counters
from splitframe_server.services.usage import get_usage_event

logger = logging.getLogger(__name__)


async def clean_up_storage(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_expired_counters(session)
    await delete_expired_uploads(context)
    await delete_orphaned_files(context)


async def delete_expired_uploads(context: AppContext) -> None:
    """Delete incomplete backups that received neither bytes nor metadata within their lifetime."""
    cutoff = datetime.now(UTC) - timedelta(hours=context.settings.partial_upload_lifetime_hours)
    stale_backups = select(Backup).where(Backup.stored_at.is_(None), Backup.updated_at < cutoff)
    async with context.session_factory() as session:
        candidates = (await session.scalars(stale_backups)).all()

    for candidate in candidates:
        install_id, video_id = candidate.install_id, candidate.video_id
        directory = context.storage.get_backup_directory(install_id, video_id)
        async with context.session_factory.begin() as session:
            await lock_install(session, install_id)
            backup = await session.scalar(
                stale_backups.filter_by(install_id=install_id, video_id=video_id)
            )
            # A chunk changes the partial file, not the row.
            last_write_time = await asyncio.to_thread(directory.get_last_write_time)
            if backup is None or last_write_time >= cutoff.timestamp():
                continue
            await asyncio.to_thread(directory.delete_tree)
            await session.delete(backup)
            event = await get_usage_event(session, context.settings, install_id)
            await publish_message(session, install_id, event)
            logger.info("Deleted the expired upload %s/%s", install_id, video_id)


async def delete_orphaned_files(context: AppContext) -> None:
    """Delete the backup directories that have no row."""
    orphans = await _find_orphans(context)
    if len(orphans) > context.settings.max_orphan_count:
        raise RuntimeError(
            f"{len(orphans)} backup directories have no row, more than "
            f"MAX_ORPHAN_COUNT={context.settings.max_orphan_count}, so none was deleted. "
            "Check that DATABASE_URL and STORAGE_DIRECTORY belong to the same deployment."
        )
    for install_id, video_id in orphans:
        await _delete_orphan(context, install_id, video_id)


async def _find_orphans(context: AppContext) -> list[tuple[UUID, UUID]]:
    """Return `(install_id, video_id)` pairs. No lock is held, so each needs a second check."""
    orphans = []
    for install_id in await asyncio.to_thread(context.storage.list_install_ids):
        video_ids = set(await asyncio.to_thread(context.storage.list_video_ids, install_id))
        async with context.session_factory() as session:
            statement = select(Backup.video_id).where(Backup.install_id == install_id)
            known_video_ids = set(await session.scalars(statement))
        orphans += [(install_id, video_id) for video_id in video_ids - known_video_ids]
    return orphans


async def _delete_orphan(context: AppContext, install_id: UUID, video_id: UUID) -> None:
    async with context.session_factory.begin() as session:
        await lock_install(session, install_id)
        if await session.get(Backup, (install_id, video_id)) is not None:
            return
        if await session.get(Install, install_id) is None:
            await asyncio.to_thread(context.storage.delete_install_directory, install_id)
        else:
            directory = context.storage.get_backup_directory(install_id, video_id)
            await asyncio.to_thread(directory.delete_tree)
        logger.info("Deleted the orphaned directory %s/%s", install_id, video_id)
