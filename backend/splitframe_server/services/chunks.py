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
from splitframe_server.storage import start_writeback, sync_path

BATCH_BYTES = 4 * MEBIBYTE


@dataclass(frozen=True)
class ChunkRange:
    """Bytes `start` up to, but not including, `end` of a clip of `clip_size` bytes."""

    start: int
    end: int
    clip_size: int

    @property
    def size_bytes(self) -> int:
        return self.end - self.start

    @property
    def is_intermediate(self) -> bool:
        return self.start > 0 and self.end < self.clip_size


@dataclass(frozen=True)
class Chunk:
    """One request's part of a clip. A whole upload is a chunk that spans the clip."""

    range: ChunkRange
    expected_sha256: bytes | None
    body: AsyncIterator[bytes]


async def receive_into_memory(chunk: Chunk) -> list[bytes]:
    blocks = [block async for batch in _iterate_batches(chunk) for block in batch]
    verifier = _DigestVerifier(chunk.expected_sha256)
    await asyncio.to_thread(verifier.hash_blocks, blocks)
    verifier.check_digest()
    return blocks


async def receive_into_file(chunk: Chunk, path: Path) -> None:
    """Stream the body into the existing file `path` and flush it to the disk.

    Raises `FileNotFoundError` soon after `path` is deleted, so that an aborted upload stops
    consuming disk space.
    """
    verifier = _DigestVerifier(chunk.expected_sha256)
    async with aiofiles.open(path, "r+b") as file:

        async def write_batch(batch: list[bytes]) -> None:
            await aiofiles.os.stat(path)
            await file.writelines(batch)
            await asyncio.to_thread(start_writeback, file.fileno())

        # Each batch is hashed and written in worker threads while the next one is received.
        tasks: list[asyncio.Task[None]] = []
        try:
            async for batch in _iterate_batches(chunk):
                await asyncio.gather(*tasks)
                tasks = [
                    asyncio.create_task(asyncio.to_thread(verifier.hash_blocks, batch)),
                    asyncio.create_task(write_batch(batch)),
                ]
        finally:
            await asyncio.gather(*tasks)
    verifier.check_digest()
    # The fsync that later runs under the install's lock then has nothing left to write.
    await asyncio.to_thread(sync_path, path)


class _DigestVerifier:
    def __init__(self, expected_sha256: bytes | None) -> None:
        self._expected_sha256 = expected_sha256
        self._sha256 = hashlib.sha256()

    def hash_blocks(self, blocks: list[bytes]) -> None:
        for block in blocks:
            self._sha256.update(block)

    def check_digest(self) -> None:
        if self._expected_sha256 not in (None, self._sha256.digest()):
            raise ApiError(
                ErrorCode.DIGEST_MISMATCH, "The body's SHA-256 differs from Content-Digest"
            )


async def _iterate_batches(chunk: Chunk) -> AsyncIterator[list[bytes]]:
    """Yield the body in batches of about `BATCH_BYTES`. Raise unless it has the range's length."""
    batch: list[bytes] = []
    received_bytes = yielded_bytes = 0
    async for block in chunk.body:
        received_bytes += len(block)
        if received_bytes > chunk.range.size_bytes:
            break
        batch.append(block)
        if received_bytes - yielded_bytes >= BATCH_BYTES:
            yield batch
            batch, yielded_bytes = [], received_bytes
    if received_bytes != chunk.range.size_bytes:
        raise ApiError(
            ErrorCode.LENGTH_MISMATCH,
            f"The body is not the {chunk.range.size_bytes} bytes that Content-Range declares",
        )
    yield batch
