import shutil

import pytest

from harness.api_client import create_chunk_headers, register_install
from harness.paused_upload import PausedUpload
from harness.processes import wait_until
from tests.support.inspection import get_error, get_offset, list_files, list_remote_keys
from tests.support.samples import CLIP, LARGE_CLIP, OTHER_VIDEO_ID, VIDEO_ID


def test_resumes_after_a_connection_drops_inside_a_chunk(install):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)

    PausedUpload(install, VIDEO_ID, CLIP[400:], create_chunk_headers(CLIP, 400, 1000)).close()

    assert list_remote_keys(install) == []
    assert get_offset(install, VIDEO_ID) == 400
    install.upload_chunk(VIDEO_ID, CLIP, 400, 1000)
    assert install.download_clip(VIDEO_ID).content == CLIP


def test_discards_unverified_bytes_after_a_connection_drops(install, storage_directory):
    upload = PausedUpload(install, VIDEO_ID, LARGE_CLIP)
    wait_until(lambda: list_files(storage_directory, "*.staging"))

    upload.close()
    wait_until(lambda: not list_files(storage_directory, "*.staging"))

    assert list_remote_keys(install) == []
    assert get_offset(install, VIDEO_ID) == 0


def test_retry_replaces_a_stalled_upload(install, storage_directory):
    stalled_upload = PausedUpload(install, VIDEO_ID, LARGE_CLIP[::-1])
    wait_until(lambda: list_files(storage_directory, "*.staging"))

    install.upload_clip(VIDEO_ID, LARGE_CLIP)

    assert get_error(stalled_upload.finish_request()) == (409, "upload_aborted")
    assert install.download_clip(VIDEO_ID).content == LARGE_CLIP


def test_stalled_uploads_hold_no_database_connection_or_lock(start_server, storage_directory):
    http = start_server(database_pool_size=2)
    installs = [register_install(http) for _ in range(3)]
    uploads = [PausedUpload(install, VIDEO_ID, LARGE_CLIP) for install in installs]
    wait_until(lambda: len(list_files(storage_directory, "*.staging")) == 3)

    response = installs[0].upload_clip(OTHER_VIDEO_ID, CLIP)

    assert response.status_code == 200
    assert [upload.finish_request().status_code for upload in uploads] == [200, 200, 200]


@pytest.mark.parametrize("is_renamed", [False, True], ids=["before rename", "after rename"])
def test_last_byte_completes_an_upload_that_crashed_before_its_commit(
    install, storage_directory, is_renamed
):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)
    [partial_path] = list_files(storage_directory)
    partial_path.write_bytes(CLIP)
    if is_renamed:
        partial_path.rename(partial_path.with_name("clip"))

    offset = get_offset(install, VIDEO_ID)
    install.upload_chunk(VIDEO_ID, CLIP, offset, 1000)

    assert offset == 999
    assert install.download_clip(VIDEO_ID).content == CLIP


def test_ignores_the_bytes_of_a_rolled_back_reservation(install, database):
    install.upload_chunk(VIDEO_ID, CLIP[::-1], 0, 800)
    database.execute_sql("DELETE FROM backups")

    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)
    install.upload_chunk(VIDEO_ID, CLIP, 400, 1000)

    assert install.download_clip(VIDEO_ID).content == CLIP


def test_restarts_the_upload_of_a_stored_clip_whose_file_is_missing(install, storage_directory):
    install.upload_clip(VIDEO_ID, CLIP)
    shutil.rmtree(storage_directory / "installs" / str(install.id))

    install.upload_chunk(VIDEO_ID, CLIP, get_offset(install, VIDEO_ID), 1000)

    assert install.download_clip(VIDEO_ID).content == CLIP
