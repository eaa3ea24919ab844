"""Parsers for the range and digest headers."""

import base64
import re

from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.services.chunks import ChunkRange

# 18 digits fit in a signed 64-bit integer.
_CONTENT_RANGE = re.compile(r"bytes ([0-9]{1,18})-([0-9]{1,18})/([0-9]{1,18})")
_RANGE = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
_SHA256_DIGEST = re.compile(r"sha-256=:([A-Za-z0-9+/]{43}=):")


def parse_chunk_range(content_range: str | None, content_length: str | None) -> ChunkRange:
    """Return the part of the clip that a request carries: all of it without `Content-Range`."""
    if content_range is not None:
        return _parse_content_range(content_range)
    if content_length is None:
        raise ApiError(ErrorCode.LENGTH_REQUIRED, "Content-Length or Content-Range is required")
    clip_size = int(content_length)
    if clip_size == 0:
        raise ApiError(ErrorCode.INVALID_REQUEST, "Content-Length must be at least 1")
    return ChunkRange(start=0, end=clip_size, clip_size=clip_size)


def _parse_content_range(content_range: str) -> ChunkRange:
    if match := _CONTENT_RANGE.fullmatch(content_range):
        first, last, clip_size = map(int, match.groups())
        if first <= last < clip_size:
            return ChunkRange(start=first, end=last + 1, clip_size=clip_size)
    raise ApiError(
        ErrorCode.INVALID_REQUEST,
        "Content-Range must be 'bytes <first>-<last>/<size>' with first <= last < size",
    )


def parse_content_digest(content_digest: str | None) -> bytes | None:
    """Return the SHA-256 member of an RFC 9530 `Content-Digest` header."""
    if content_digest is None:
        return None
    for member in content_digest.split(","):
        if match := _SHA256_DIGEST.fullmatch(member.strip()):
            return base64.b64decode(match[1])
    raise ApiError(ErrorCode.INVALID_REQUEST, "Content-Digest must contain 'sha-256=:<base64>:'")


def check_download_range(range_header: str, clip_size: int) -> None:
    """Accept one satisfiable byte range. `FileResponse` would reject others in plain text."""
    if not _is_satisfiable_range(range_header, clip_size):
        raise ApiError(
            ErrorCode.RANGE_NOT_SATISFIABLE,
            f"Range must be one byte range that starts within the clip's {clip_size} bytes",
            headers={"Content-Range": f"bytes */{clip_size}"},
        )


def _is_satisfiable_range(range_header: str, clip_size: int) -> bool:
    match = _RANGE.fullmatch(range_header)
    if match is None:
        return False
    first, last = match.groups()
    if not first:
        suffix_length = int(last or 0)
        return suffix_length > 0
    return int(first) < clip_size and (not last or int(first) <= int(last))
