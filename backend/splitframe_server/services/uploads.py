"""Resumable uploads.

A body is received and verified first, with no lock or database connection held. Only then is it
written to the partial file. That file therefore holds verified bytes only, and its length is the
offset to resume from.

The first chunk reserves the quota and the last one stores the clip, each under the install's
lock. The chunks between them use neither the lock nor the database. They write at a fixed offset
into an existing file, so a concurrent duplicate writes the same bytes, and a concurrent deletion
leaves nothing to write to.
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
from splitframe_server.services.usage import get_usage, reserve_quota
from splitframe_server.settings import MEBIBYTE
from splitframe_server.storage import PartialFile

# A chunk up to this size is verified in memory. A larger one is verified in a staging file.
MAX_BUFFERED_CHUNK_BYTES = 2 * MEBIBYTE


async def get_backup_status(
    context: AppContext, claims: TokenClaims, video_id: UUID
) -> BackupStatus:
    async with context.session_factory() as session:
        backup = await find_backup(session, claims, video_id)
    status = BackupStatus(
        offset=0, remote_key=None, has_metadata=backup is not None and backup.has_metadata
    )
    if backup is None or backup.size_bytes is None:
        return status
    partial_file = _get_partial_file(context, claims, video_id, backup.size_bytes)
    received_bytes = await asyncio.to_thread(partial_file.get_received_bytes) or 0
    if backup.stored_at is not None and received_bytes == backup.size_bytes:
        status.offset, status.remote_key = received_bytes, video_id
    else:
        # After a crash between the last write and the commit, every byte is on the disk. The
        # client is then asked for the last byte again, and that request stores the clip.
        status.offset = min(received_bytes, backup.size_bytes - 1)
    return status


@dataclass(frozen=True)
class _LockedState:
    """The state of an upload, valid while the install's lock is held."""

    session: AsyncSession
    backup: Backup
    received_bytes: int


class ChunkUpload:
    """Handles one upload request."""

    def __init__(
        self, context: AppContext, claims: TokenClaims, video_id: UUID, chunk: Chunk
    ) -> None:
        self._context = context
        self._claims = claims
        self._video_id = video_id
        self._chunk = chunk
        self._range = chunk.range
        self._partial_file = _get_partial_file(context, claims, video_id, chunk.range.clip_size)

    async def store_chunk(self) -> UploadProgress:
        if self._range.size_bytes <= MAX_BUFFERED_CHUNK_BYTES:
            return await self._store_buffered_chunk()
        return await self._store_streamed_chunk()

    async def _store_buffered_chunk(self) -> UploadProgress:
        blocks = await receive_into_memory(self._chunk)
        if self._range.is_intermediate and await asyncio.to_thread(self._try_append_chunk, blocks):
            return UploadProgress(offset=self._range.end, remote_key=None)
        async with self._lock_upload() as state:
            if self._adds_bytes(state):
                await self._check_disk_space()
                await asyncio.to_thread(self._partial_file.write_chunk, self._range.start, blocks)
            return await self._finish_chunk(state)

    async def _store_streamed_chunk(self) -> UploadProgress:
        async with self._lock_upload() as state:
            if not self._adds_bytes(state):
                return await self._finish_chunk(state)
            await self._check_disk_space()
            staging_path = await asyncio.to_thread(self._partial_file.directory.create_staging_file)
        try:
            await receive_into_file(self._chunk, staging_path)
            async with self._lock_upload() as state:
                if self._adds_bytes(state):
                    await asyncio.to_thread(
                        self._partial_file.merge_staging_file, self._range.start, staging_path
                    )
                return await self._finish_chunk(state)
        except FileNotFoundError:
            raise ApiError(
                ErrorCode.UPLOAD_ABORTED,
                f"Another request deleted or replaced the upload of videoId {self._video_id}",
            ) from None
        finally:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(staging_path)

    @asynccontextmanager
    async def _lock_upload(self) -> AsyncIterator[_LockedState]:
        """Lock the install, start the upload if it is new, and check the chunk's range."""
        settings = self._context.settings
        async with self._context.session_factory.begin() as session:
            await lock_install(session, self._claims.install_id)
            backup = await find_or_create_backup(session, settings, self._claims, self._video_id)
            _check_clip_size(self._range, backup)
            received_bytes = await asyncio.to_thread(self._partial_file.get_received_bytes)
            # A crash can leave files without a reservation, or a reservation without files.
            if backup.size_bytes is None or received_bytes is None:
                await self._start_upload(session, backup)
                received_bytes = 0
            else:
                _check_offset(self._range, received_bytes)
            yield _LockedState(session, backup, received_bytes)

    async def _start_upload(self, session: AsyncSession, backup: Backup) -> None:
        _check_offset(self._range, received_bytes=0)
        backup.stored_at = None
        await reserve_quota(session, self._context.settings, backup, self._range.clip_size)
        await self._check_disk_space()
        await asyncio.to_thread(self._partial_file.create_file)

    async def _finish_chunk(self, state: _LockedState) -> UploadProgress:
        """Return the progress after a written or repeated chunk, and store a complete clip."""
        offset = max(state.received_bytes, self._range.end)
        if offset < self._range.clip_size:
            return UploadProgress(offset=offset, remote_key=None)
        if state.backup.stored_at is None:
            await asyncio.to_thread(self._partial_file.commit_clip)
            state.backup.stored_at = datetime.now(UTC)
            usage = await get_usage(state.session, self._context.settings, self._claims.install_id)
            event = BackupStoredEvent(type="backupStored", remote_key=self._video_id, **dict(usage))
            await publish_message(state.session, self._claims.install_id, event)
        return UploadProgress(offset=offset, remote_key=self._video_id)

    def _adds_bytes(self, state: _LockedState) -> bool:
        return self._range.end > state.received_bytes

    def _try_append_chunk(self, blocks: list[bytes]) -> bool:
        if not self._has_disk_space():
            return False
        return self._partial_file.try_append_chunk(self._range.start, blocks)

    def _has_disk_space(self) -> bool:
        """Return whether the rest of the clip fits without using the disk reserve."""
        remaining_bytes = self._range.clip_size - self._range.start
        free_bytes = self._context.storage.get_free_bytes()
        return free_bytes - remaining_bytes >= self._context.settings.disk_reserve_bytes

    async def _check_disk_space(self) -> None:
        if not await asyncio.to_thread(self._has_disk_space):
            raise ApiError(
                ErrorCode.INSUFFICIENT_STORAGE,
                f"The storage volume has no space for a clip of {self._range.clip_size} bytes",
            )


def _get_partial_file(
    context: AppContext, claims: TokenClaims, video_id: UUID, clip_size: int
) -> PartialFile:
    directory = context.storage.get_backup_directory(claims.install_id, video_id)
    return PartialFile(directory, claims.registration_id, clip_size)


def _check_clip_size(chunk_range: ChunkRange, backup: Backup) -> None:
    if backup.size_bytes not in (None, chunk_range.clip_size):
        raise ApiError(
            ErrorCode.SIZE_MISMATCH,
            f"Clip size {chunk_range.clip_size} differs from the size {backup.size_bytes} that "
            f"was declared first for videoId {backup.video_id}; delete the backup to restart",
        )


def _check_offset(chunk_range: ChunkRange, received_bytes: int) -> None:
    if chunk_range.start > received_bytes:
        raise ApiError(
            ErrorCode.OFFSET_MISMATCH,
            f"The chunk starts at offset {chunk_range.start}, expected {received_bytes}",
            expected_offset=received_bytes,
        )
