"""Resumable uploads.

A body is received and verified first, with no lock or database connection held. Only then is it
written to the partial file, under the install's lock. The partial file therefore holds verified
bytes only, and its length is the offset to resume from.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import aiofiles.os
from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.context import AppContext
from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.event_broker import publish_message
from splitframe_server.models import Backup
from splitframe_server.schemas.backups import BackupStatus, UploadProgress
from splitframe_server.schemas.events import BackupStoredEvent
from splitframe_server.services.backups import find_backup, find_or_create_backup
from splitframe_server.services.chunks import (
    Chunk,
    ChunkRange,
    receive_into_file,
    receive_into_memory,
)
from splitframe_server.services.installs import lock_install
from splitframe_server.services.tokens import TokenClaims
from splitframe_server.services.upload_limits import check_disk_space, reserve_quota
from splitframe_server.services.usage import get_usage
from splitframe_server.settings import MEBIBYTE, Settings
from splitframe_server.storage import BackupFiles

# A chunk up to this size is verified in memory, which saves a file and a transaction.
MAX_BUFFERED_CHUNK_BYTES = 2 * MEBIBYTE


@dataclass(frozen=True)
class _LockedUpload:
    """A backup that has accepted `chunk_range`, while the install's lock is held."""

    session: AsyncSession
    backup: Backup
    files: BackupFiles
    chunk_range: ChunkRange
    received_bytes: int

    @property
    def is_repeated_chunk(self) -> bool:
        return self.chunk_range.end <= self.received_bytes


async def get_backup_status(
    context: AppContext, claims: TokenClaims, video_id: UUID
) -> BackupStatus:
    async with context.session_factory() as session:
        backup = await find_backup(session, claims, video_id)
    has_metadata = backup is not None and backup.has_metadata
    if backup is None or backup.size_bytes is None:
        return BackupStatus(offset=0, remote_key=None, has_metadata=has_metadata)
    if backup.stored_at is not None:
        return BackupStatus(
            offset=backup.size_bytes, remote_key=video_id, has_metadata=has_metadata
        )
    files = context.storage.get_backup_files(claims.install_id, video_id)
    received_bytes = await asyncio.to_thread(files.get_received_bytes)
    offset = _get_resume_offset(received_bytes, backup.size_bytes)
    return BackupStatus(offset=offset, remote_key=None, has_metadata=has_metadata)


async def store_chunk(
    context: AppContext, claims: TokenClaims, video_id: UUID, chunk: Chunk
) -> UploadProgress:
    if chunk.range.length <= MAX_BUFFERED_CHUNK_BYTES:
        return await _store_buffered_chunk(context, claims, video_id, chunk)
    return await _store_streamed_chunk(context, claims, video_id, chunk)


async def _store_buffered_chunk(
    context: AppContext, claims: TokenClaims, video_id: UUID, chunk: Chunk
) -> UploadProgress:
    blocks = await receive_into_memory(chunk)
    async with _lock_upload(context, claims, video_id, chunk.range) as upload:
        if not upload.is_repeated_chunk:
            await asyncio.to_thread(upload.files.write_chunk, chunk.range.start, blocks)
        return await _finish_chunk(upload, context.settings)


async def _store_streamed_chunk(
    context: AppContext, claims: TokenClaims, video_id: UUID, chunk: Chunk
) -> UploadProgress:
    async with _lock_upload(context, claims, video_id, chunk.range) as upload:
        if upload.is_repeated_chunk:
            return await _finish_chunk(upload, context.settings)
        files = upload.files
        staging_path = await asyncio.to_thread(files.create_staging_file)
    try:
        await receive_into_file(chunk, staging_path)
        async with _lock_upload(context, claims, video_id, chunk.range, is_staged=True) as upload:
            if not upload.is_repeated_chunk:
                await asyncio.to_thread(files.merge_staging_file, chunk.range.start, staging_path)
            return await _finish_chunk(upload, context.settings)
    except FileNotFoundError:
        raise ApiError(
            ErrorCode.UPLOAD_ABORTED,
            f"Another request deleted or replaced the upload of videoId {video_id}",
        ) from None
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(staging_path)


@asynccontextmanager
async def _lock_upload(
    context: AppContext,
    claims: TokenClaims,
    video_id: UUID,
    chunk_range: ChunkRange,
    *,
    is_staged: bool = False,
) -> AsyncIterator[_LockedUpload]:
    """Lock the install and check `chunk_range` against the limits and the bytes received.

    `is_staged` skips the disk space check for a chunk that is on the disk already.
    """
    files = context.storage.get_backup_files(claims.install_id, video_id)
    async with context.session_factory.begin() as session:
        await lock_install(session, claims.install_id)
        backup = await find_or_create_backup(session, context.settings, claims, video_id)
        if backup.size_bytes is None:
            await reserve_quota(session, context.settings, backup, chunk_range.clip_size)
            # A rolled-back first chunk can have left bytes that belong to no upload.
            await asyncio.to_thread(files.create_empty_directory)
        received_bytes = await asyncio.to_thread(files.get_received_bytes)
        _check_chunk_range(chunk_range, backup, received_bytes)
        upload = _LockedUpload(session, backup, files, chunk_range, received_bytes)
        if not (is_staged or upload.is_repeated_chunk):
            await check_disk_space(context, chunk_range.clip_size - received_bytes)
        yield upload


def _check_chunk_range(chunk_range: ChunkRange, backup: Backup, received_bytes: int) -> None:
    if chunk_range.clip_size != backup.size_bytes:
        raise ApiError(
            ErrorCode.SIZE_MISMATCH,
            f"Clip size {chunk_range.clip_size} differs from the size {backup.size_bytes} that "
            f"was declared first for videoId {backup.video_id}; delete the backup to restart",
        )
    if chunk_range.start > received_bytes:
        raise ApiError(
            ErrorCode.OFFSET_MISMATCH,
            f"The chunk starts at offset {chunk_range.start}, expected {received_bytes}",
            expected_offset=received_bytes,
        )


async def _finish_chunk(upload: _LockedUpload, settings: Settings) -> UploadProgress:
    """Return the progress after a written or repeated chunk, and store a complete clip."""
    backup = upload.backup
    offset = max(upload.received_bytes, upload.chunk_range.end)
    if offset < upload.chunk_range.clip_size:
        return UploadProgress(offset=offset, remote_key=None)
    if backup.stored_at is None:
        await asyncio.to_thread(upload.files.commit_clip)
        backup.stored_at = datetime.now(UTC)
        usage = await get_usage(upload.session, settings, backup.install_id)
        event = BackupStoredEvent(type="backupStored", remote_key=backup.video_id, **dict(usage))
        await publish_message(upload.session, backup.install_id, event)
    return UploadProgress(offset=offset, remote_key=backup.video_id)


def _get_resume_offset(received_bytes: int, clip_size: int) -> int:
    """Return the offset from which a clip that is not stored yet must be sent.

    After a crash between the last write and the commit, every byte is on the disk. The client is
    then asked for the last byte again, and that request stores the clip.
    """
    return min(received_bytes, clip_size - 1)
