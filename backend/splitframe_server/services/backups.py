"""Backup records: lookup, metadata, listing and deletion."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles.os
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.context import AppContext
from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.event_broker import publish_message
from splitframe_server.models import Backup, Install
from splitframe_server.schemas.backups import BackupPage, StoredBackup
from splitframe_server.schemas.events import BackupDeletedEvent
from splitframe_server.schemas.metadata import BackupMetadata
from splitframe_server.services.installs import InstallDeletedError, lock_install, require_install
from splitframe_server.services.tokens import TokenClaims
from splitframe_server.services.usage import get_usage
from splitframe_server.settings import Settings

# Runs for every chunk, so it is built once and checks the install in the same round trip.
_SELECT_BACKUP = (
    select(Install.registration_id, Backup)
    .outerjoin(
        Backup, (Backup.install_id == Install.id) & (Backup.video_id == bindparam("video_id"))
    )
    .where(Install.id == bindparam("install_id"))
)


async def find_backup(session: AsyncSession, claims: TokenClaims, video_id: UUID) -> Backup | None:
    """Return the video's backup in any state. Raise if the token's install no longer exists."""
    parameters = {"install_id": claims.install_id, "video_id": video_id}
    row = (await session.execute(_SELECT_BACKUP, parameters)).one_or_none()
    if row is None or row.registration_id != claims.registration_id:
        raise InstallDeletedError
    backup: Backup | None = row.Backup
    return backup


async def find_or_create_backup(
    session: AsyncSession, settings: Settings, claims: TokenClaims, video_id: UUID
) -> Backup:
    """The caller must hold the install's lock."""
    backup = await find_backup(session, claims, video_id)
    if backup is not None:
        return backup
    count_statement = select(func.count()).where(Backup.install_id == claims.install_id)
    if (await session.execute(count_statement)).scalar_one() >= settings.max_backup_count:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"The install has reached the limit of {settings.max_backup_count} backups",
        )
    backup = Backup(install_id=claims.install_id, video_id=video_id)
    session.add(backup)
    return backup


async def save_metadata(
    context: AppContext, claims: TokenClaims, video_id: UUID, metadata: BackupMetadata
) -> None:
    async with context.session_factory.begin() as session:
        await lock_install(session, claims.install_id)
        backup = await find_or_create_backup(session, context.settings, claims, video_id)
        backup.video_metadata = metadata.model_dump(mode="json")


async def list_backups(
    context: AppContext, claims: TokenClaims, cursor: UUID | None, limit: int
) -> BackupPage:
    statement = (
        select(
            Backup.video_id.label("remote_key"),
            Backup.size_bytes,
            Backup.stored_at,
            Backup.video_metadata.label("metadata"),
        )
        .where(Backup.install_id == claims.install_id, Backup.stored_at.is_not(None))
        .order_by(Backup.video_id)
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(Backup.video_id > cursor)
    async with context.session_factory() as session:
        await require_install(session, claims)
        rows = (await session.execute(statement)).mappings().all()
        usage = await get_usage(session, context.settings, claims.install_id)
    items = [StoredBackup.model_validate(row) for row in rows[:limit]]
    next_cursor = items[-1].remote_key if len(rows) > limit else None
    return BackupPage(items=items, next_cursor=next_cursor, **dict(usage))


async def locate_stored_clip(
    context: AppContext, claims: TokenClaims, video_id: UUID
) -> tuple[Path, os.stat_result]:
    async with context.session_factory() as session:
        backup = await find_backup(session, claims, video_id)
    if backup is not None and backup.stored_at is not None:
        clip_path = context.storage.get_backup_directory(claims.install_id, video_id).clip_path
        # A deletion removes the file before it commits.
        with suppress(FileNotFoundError):
            return clip_path, await aiofiles.os.stat(clip_path)
    raise ApiError(ErrorCode.NOT_FOUND, f"No clip is stored for videoId {video_id}")


async def delete_backup(context: AppContext, claims: TokenClaims, video_id: UUID) -> None:
    directory = context.storage.get_backup_directory(claims.install_id, video_id)
    async with context.session_factory.begin() as session:
        await lock_install(session, claims.install_id)
        backup = await find_backup(session, claims, video_id)
        await asyncio.to_thread(directory.delete_tree)
        if backup is None:
            return
        await session.delete(backup)
        usage = await get_usage(session, context.settings, claims.install_id)
        event = BackupDeletedEvent(type="backupDeleted", remote_key=video_id, **dict(usage))
        await publish_message(session, claims.install_id, event)
