import hashlib

import pytest
from hypothesis import given
from hypothesis import strategies as st

from harness.api_client import format_content_digest
from splitframe_server.errors import ApiError
from splitframe_server.http.headers import parse_chunk_range, parse_content_digest
from splitframe_server.services.chunks import ChunkRange

byte_counts = st.integers(0, 10**12)


@given(start=byte_counts, length=st.integers(1, 10**12), remaining_bytes=byte_counts)
def test_parses_any_valid_content_range(start, length, remaining_bytes):
    end = start + length
    clip_size = end + remaining_bytes

    chunk_range = parse_chunk_range(f"bytes {start}-{end - 1}/{clip_size}", None)

    assert chunk_range == ChunkRange(start, end, clip_size)


@pytest.mark.parametrize(
    "content_range",
    ["", "0-9/10", "bytes 5-4/10", "bytes 0-10/10", "bytes 0-9/*", f"bytes 0-9/{10**19}"],
)
def test_rejects_a_malformed_content_range(content_range):
    with pytest.raises(ApiError, match="Content-Range must be"):
        parse_chunk_range(content_range, "10")


@given(body=st.binary())
def test_finds_the_sha256_member_of_a_content_digest(body):
    header = f"sha-512=:AAAA:, {format_content_digest(body)}"

    assert parse_content_digest(header) == hashlib.sha256(body).digest()


@pytest.mark.parametrize("header", ["", "sha-256=:AAAA:", "md5=:AAAA:", f"sha-256={'0' * 64}"])
def test_rejects_a_content_digest_that_cannot_be_verified(header):
    with pytest.raises(ApiError, match="Content-Digest must contain"):
        parse_content_digest(header)
