from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import pytest

from harness.api_client import register_install
from harness.paused_upload import PausedUpload
from splitframe_server.storage import ClipStorage
from tests.support.inspection import get_error, get_offset, get_used_bytes, list_remote_keys
from tests.support.samples import CLIP, LARGE_CLIP, OTHER_VIDEO_ID, VIDEO_ID, create_metadata

FULL_DEVICE = Path("/dev/full")


def test_accepts_a_clip_at_the_size_limit(start_server):
    install = register_install(start_server(max_clip_bytes=1000))

    response = install.upload_clip(VIDEO_ID, CLIP)

    assert response.status_code == 200


def test_rejects_a_clip_above_the_default_size_limit(install):
    response = install.upload_body(VIDEO_ID, b"x", {"Content-Range": "bytes 0-0/8000000001"})

    assert get_error(response) == (413, "clip_too_large")


def test_rejects_an_oversized_clip_before_receiving_its_body(start_server):
    install = register_install(start_server(max_clip_bytes=1000))

    response = PausedUpload(install, VIDEO_ID, LARGE_CLIP, pause_offset=0).read_response()

    assert get_error(response) == (413, "clip_too_large")


def test_counts_a_partial_upload_against_the_quota_at_its_full_size(start_server):
    install = register_install(start_server(quota_bytes=1999))
    install.upload_chunk(VIDEO_ID, CLIP, 0, 1)

    response = install.upload_clip(OTHER_VIDEO_ID, CLIP)

    assert get_error(response) == (413, "quota_exceeded")
    assert get_used_bytes(install) == 1000


def test_quota_is_separate_for_each_install(start_server):
    http = start_server(quota_bytes=1000)
    register_install(http).upload_clip(VIDEO_ID, CLIP)

    response = register_install(http).upload_clip(VIDEO_ID, CLIP)

    assert response.status_code == 200


def test_concurrent_uploads_cannot_exceed_the_quota(start_server):
    install = register_install(start_server(quota_bytes=3500))
    uploads = [PausedUpload(install, uuid4(), CLIP) for _ in range(20)]

    with ThreadPoolExecutor(max_workers=20) as executor:
        responses = list(executor.map(PausedUpload.finish_request, uploads))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [413] * 17
    assert get_used_bytes(install) == 3000


def test_limits_the_number_of_backups(start_server):
    install = register_install(start_server(max_backup_count=1))
    install.save_metadata(VIDEO_ID, create_metadata())

    response = install.save_metadata(OTHER_VIDEO_ID, create_metadata())

    assert get_error(response) == (413, "quota_exceeded")


@pytest.mark.parametrize("clip", [CLIP, LARGE_CLIP], ids=["buffered", "streamed"])
def test_rejects_a_clip_that_would_use_the_disk_reserve(start_server, storage_directory, clip):
    install = register_install(start_server(disk_reserve_bytes=2**62))

    response = install.upload_clip(VIDEO_ID, clip)

    assert get_error(response) == (507, "insufficient_storage")
    assert list(storage_directory.glob("installs/*")) == []


def test_keeps_the_offset_when_disk_space_runs_out_between_chunks(install, monkeypatch):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)
    monkeypatch.setattr(ClipStorage, "get_free_bytes", lambda _: 599)

    response = install.upload_chunk(VIDEO_ID, CLIP, 400, 800)

    assert get_error(response) == (507, "insufficient_storage")
    assert get_offset(install, VIDEO_ID) == 400


@pytest.mark.skipif(not FULL_DEVICE.exists(), reason="requires /dev/full")
def test_write_that_fails_with_enospc_returns_507(install, storage_directory):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 1)
    [partial_path] = storage_directory.rglob("*.partial")
    partial_path.unlink()
    partial_path.symlink_to(FULL_DEVICE)

    response = install.upload_clip(VIDEO_ID, CLIP)

    assert get_error(response) == (507, "insufficient_storage")
    assert list_remote_keys(install) == []
