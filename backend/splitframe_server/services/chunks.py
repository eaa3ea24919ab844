"""Receives and verifies the body of an upload request. Nothing here uses the database."""

import asyncio
import hashlib
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path

import aiofiles
import aiofiles.os

from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.settings import MEBIBYTE
from splitframe_server.storage import sync_path

WRITE_BATCH_BYTES = 2 * MEBIBYTE


@dataclass(frozen=True)
class ChunkRange:
    """Bytes `start` up to, but not including, `end` of a clip of `clip_size` bytes."""

    start: int
    end: int
    clip_size: int

    @property
    def length(self) -> int:
        return self.end - self.start


@dataclass(frozen=True)
class Chunk:
    """One request's part of a clip. A whole upload is a chunk that spans the clip."""

    range: ChunkRange
    expected_sha256: bytes | None
    body: AsyncIterator[bytes]


async def receive_into_memory(chunk: Chunk) -> list[bytes]:
    return [block async for block in _iterate_verified_blocks(chunk)]


async def receive_into_file(chunk: Chunk, path: Path) -> None:
    """Stream the body into the existing file `path` and flush it to the disk.

    Raises `FileNotFoundError` soon after `path` is deleted, so that an aborted upload stops
    consuming disk space.
    """
    async with aiofiles.open(path, "r+b") as file:
        async for batch in _iterate_batches(_iterate_verified_blocks(chunk)):
            await file.writelines(batch)
            await aiofiles.os.stat(path)
    # The fsync that later runs under the install's lock then has nothing left to write.
    await asyncio.to_thread(sync_path, path)


async def _iterate_verified_blocks(chunk: Chunk) -> AsyncIterator[bytes]:
    """Yield the body, and raise at its end if its length or digest is not the declared one."""
    digest = hashlib.sha256()
    body_length = 0
    async for block in chunk.body:
        body_length += len(block)
        if body_length > chunk.range.length:
            break
        digest.update(block)
        yield block
    if body_length != chunk.range.length:
        raise ApiError(
            ErrorCode.LENGTH_MISMATCH,
            f"The body is not the {chunk.range.length} bytes that Content-Range declares",
        )
    if chunk.expected_sha256 is not None and digest.digest() != chunk.expected_sha256:
        raise ApiError(ErrorCode.DIGEST_MISMATCH, "The body's SHA-256 differs from Content-Digest")


async def _iterate_batches(blocks: AsyncIterator[bytes]) -> AsyncIterator[list[bytes]]:
    batch: list[bytes] = []
    batch_bytes = 0
    async for block in blocks:
        batch.append(block)
        batch_bytes += len(block)
        if batch_bytes >= WRITE_BATCH_BYTES:
            yield batch
            batch, batch_bytes = [], 0
    yield batch
