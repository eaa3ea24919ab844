import os
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from harness.api_client import create_chunk_headers, format_content_digest
from tests.support.inspection import (
    get_error,
    get_offset,
    get_used_bytes,
    list_files,
    list_remote_keys,
)
from tests.support.samples import CLIP, LARGE_CLIP, VIDEO_ID

parametrize_clip = pytest.mark.parametrize("clip", [CLIP, LARGE_CLIP], ids=["buffered", "streamed"])


@parametrize_clip
def test_stores_a_whole_clip(install, clip):
    response = install.upload_clip(VIDEO_ID, clip)

    assert response.json() == {"offset": len(clip), "remoteKey": str(VIDEO_ID)}
    assert install.download_clip(VIDEO_ID).content == clip


@parametrize_clip
def test_stores_a_clip_sent_in_chunks(install, clip):
    third = len(clip) // 3

    install.upload_chunk(VIDEO_ID, clip, 0, third)
    install.upload_chunk(VIDEO_ID, clip, third, 2 * third)
    install.upload_chunk(VIDEO_ID, clip, 2 * third, len(clip))

    assert install.download_clip(VIDEO_ID).content == clip


def test_returns_the_remote_key_only_for_the_last_chunk(install):
    ranges = [(0, 400), (400, 800), (800, 1000)]

    bodies = [install.upload_chunk(VIDEO_ID, CLIP, start, end).json() for start, end in ranges]

    assert bodies == [
        {"offset": 400, "remoteKey": None},
        {"offset": 800, "remoteKey": None},
        {"offset": 1000, "remoteKey": str(VIDEO_ID)},
    ]


def test_accepts_a_clip_without_a_digest(install):
    response = install.upload_body(VIDEO_ID, CLIP, headers={})

    assert response.json()["remoteKey"] == str(VIDEO_ID)


def test_syncs_the_file_before_the_rename_and_the_directory_after_it(
    install, storage_directory, monkeypatch
):
    clip_path = storage_directory / "installs" / str(install.id) / str(VIDEO_ID) / "clip"
    syncs = []

    def record_sync(descriptor):
        syncs.append({"inode": os.fstat(descriptor).st_ino, "is_renamed": clip_path.exists()})

    monkeypatch.setattr(os, "fsync", record_sync)

    install.upload_clip(VIDEO_ID, CLIP)

    assert syncs[:2] == [
        {"inode": clip_path.stat().st_ino, "is_renamed": False},
        {"inode": clip_path.parent.stat().st_ino, "is_renamed": True},
    ]


def test_status_of_an_unknown_video_has_offset_zero(install):
    response = install.get_status(VIDEO_ID)

    assert response.json() == {"offset": 0, "remoteKey": None, "hasMetadata": False}


@pytest.mark.parametrize(("offset", "remote_key"), [(400, None), (1000, str(VIDEO_ID))])
def test_status_reports_the_progress(install, offset, remote_key):
    install.upload_chunk(VIDEO_ID, CLIP, 0, offset)

    response = install.get_status(VIDEO_ID)

    assert response.json() == {"offset": offset, "remoteKey": remote_key, "hasMetadata": False}


def test_repeated_chunk_returns_the_current_offset(install):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 200)
    install.upload_chunk(VIDEO_ID, CLIP, 200, 400)
    install.upload_chunk(VIDEO_ID, CLIP, 400, 600)

    response = install.upload_chunk(VIDEO_ID, CLIP, 200, 400)

    assert response.json() == {"offset": 600, "remoteKey": None}


@parametrize_clip
def test_repeated_upload_succeeds_and_is_counted_once(install, clip):
    install.upload_clip(VIDEO_ID, clip)

    response = install.upload_clip(VIDEO_ID, clip)

    assert response.json()["remoteKey"] == str(VIDEO_ID)
    assert get_used_bytes(install) == len(clip)


def test_does_not_overwrite_a_stored_clip(install):
    install.upload_clip(VIDEO_ID, CLIP)

    install.upload_clip(VIDEO_ID, CLIP[::-1])

    assert install.download_clip(VIDEO_ID).content == CLIP


def test_concurrent_duplicate_uploads_store_the_clip_intact(install):
    def upload_in_chunks():
        starts = range(0, 1000, 50)
        return {install.upload_chunk(VIDEO_ID, CLIP, s, s + 50).status_code for s in starts}

    with ThreadPoolExecutor(max_workers=4) as executor:
        futures = [executor.submit(upload_in_chunks) for _ in range(4)]

    assert [future.result() for future in futures] == [{200}] * 4
    assert install.download_clip(VIDEO_ID).content == CLIP


@parametrize_clip
def test_rejects_a_gap_and_returns_the_expected_offset(install, clip):
    install.upload_chunk(VIDEO_ID, clip, 0, 400)

    response = install.upload_chunk(VIDEO_ID, clip, 401, len(clip) - 1)

    assert get_error(response) == (409, "offset_mismatch")
    assert response.json()["expectedOffset"] == 400


def test_rejects_a_first_chunk_that_does_not_start_at_zero(install, storage_directory):
    response = install.upload_chunk(VIDEO_ID, CLIP, 400, 800)

    assert response.json()["expectedOffset"] == 0
    assert list_files(storage_directory) == []


def test_rejects_a_changed_clip_size(install):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)

    response = install.upload_chunk(VIDEO_ID, CLIP * 2, 400, 1200)

    assert get_error(response) == (409, "size_mismatch")


@parametrize_clip
def test_discards_a_chunk_with_a_bad_digest(install, storage_directory, clip):
    install.upload_chunk(VIDEO_ID, clip, 0, 400)
    headers = create_chunk_headers(clip, 400, len(clip) - 1)

    response = install.upload_body(VIDEO_ID, clip[400:-1][::-1], headers)

    assert get_error(response) == (400, "digest_mismatch")
    assert [path.read_bytes() for path in list_files(storage_directory)] == [clip[:400]]


@parametrize_clip
def test_discards_a_whole_clip_with_a_bad_digest(install, clip):
    response = install.upload_body(VIDEO_ID, clip, {"Content-Digest": format_content_digest(b"")})

    assert get_error(response) == (400, "digest_mismatch")
    assert get_offset(install, VIDEO_ID) == 0
    assert list_remote_keys(install) == []


@pytest.mark.parametrize("body_length", [399, 401])
def test_rejects_a_body_whose_length_differs_from_the_range(install, body_length):
    headers = {"Content-Range": "bytes 0-399/1000"}

    response = install.upload_body(VIDEO_ID, CLIP[:body_length], headers)

    assert get_error(response) == (400, "length_mismatch")


def test_rejects_an_empty_clip(install):
    assert get_error(install.upload_clip(VIDEO_ID, b"")) == (422, "invalid_request")


def test_rejects_a_whole_clip_of_unknown_length(install):
    response = install.upload_body(VIDEO_ID, iter([CLIP]), headers={})

    assert get_error(response) == (411, "length_required")


@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(steps=st.lists(st.tuples(st.sampled_from([0, 0, -100, 100]), st.integers(1, 400))))
def test_any_sequence_of_chunks_resumes_to_an_identical_clip(install, steps):
    video_id = uuid4()
    for offset_error, length in steps:
        start = min(max(get_offset(install, video_id) + offset_error, 0), 999)
        install.upload_chunk(video_id, CLIP, start, min(start + length, 1000))

    install.upload_chunk(video_id, CLIP, min(get_offset(install, video_id), 999), 1000)

    assert install.download_clip(video_id).content == CLIP
