from urllib.parse import quote

import pytest

from harness.api_client import create_chunk_headers, register_install
from harness.paused_upload import PausedUpload
from harness.processes import wait_until
from splitframe_server.storage import ClipStorage
from tests.support.inspection import get_error, get_offset, get_used_bytes, list_files
from tests.support.samples import CLIP, LARGE_CLIP, OTHER_VIDEO_ID, VIDEO_ID, create_metadata


@pytest.fixture
def list_remaining_data(database, storage_directory):
    def list_remaining_data():
        rows = database.execute_sql("SELECT id FROM installs UNION SELECT video_id FROM backups")
        return [*rows, *storage_directory.glob("installs/*")]

    return list_remaining_data


@pytest.mark.parametrize("uploaded_bytes", [400, 1000], ids=["partial", "stored"])
def test_deletes_the_files_metadata_and_usage_of_a_backup(
    install, storage_directory, uploaded_bytes
):
    install.save_metadata(VIDEO_ID, create_metadata())
    install.upload_chunk(VIDEO_ID, CLIP, 0, uploaded_bytes)

    response = install.delete_backup(VIDEO_ID)

    assert response.status_code == 204
    assert list_files(storage_directory) == []
    assert install.get_status(VIDEO_ID).json()["hasMetadata"] is False
    assert get_used_bytes(install) == 0


def test_deleting_a_backup_is_idempotent(install):
    install.upload_clip(VIDEO_ID, CLIP)
    install.delete_backup(VIDEO_ID)

    assert install.delete_backup(VIDEO_ID).status_code == 204


def test_deleting_a_backup_keeps_the_others(install):
    install.upload_clip(VIDEO_ID, CLIP)
    install.upload_clip(OTHER_VIDEO_ID, CLIP)

    install.delete_backup(VIDEO_ID)

    assert install.download_clip(OTHER_VIDEO_ID).content == CLIP


def test_deleting_a_backup_aborts_its_upload(install, storage_directory):
    upload = PausedUpload(install, VIDEO_ID, LARGE_CLIP)
    wait_until(lambda: list_files(storage_directory, "*.staging"))

    install.delete_backup(VIDEO_ID)

    assert get_error(upload.finish_request()) == (409, "upload_aborted")
    assert list_files(storage_directory) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
@pytest.mark.parametrize("key_template", ["..", "../../../{name}", "..\\{name}", "{path}", "\x00"])
def test_remote_key_cannot_leave_the_storage_directory(install, tmp_path, method, key_template):
    outside_file = tmp_path / "clip"
    outside_file.write_bytes(b"outside")
    key = key_template.format(name=tmp_path.name, path=tmp_path)
    encoded_key = quote(key, safe="").replace(".", "%2E")

    response = install.send_request(method, install.get_backup_path(encoded_key), content=CLIP)

    assert get_error(response) in [(404, "not_found"), (422, "invalid_request")]
    assert outside_file.read_bytes() == b"outside"


def test_deletes_clips_partial_uploads_and_the_account(install, list_remaining_data):
    install.upload_clip(VIDEO_ID, CLIP)
    install.upload_chunk(OTHER_VIDEO_ID, CLIP, 0, 400)

    response = install.delete_all_data()

    assert response.status_code == 204
    assert list_remaining_data() == []


def test_deleting_all_data_keeps_other_installs(http, install):
    other_install = register_install(http)
    other_install.upload_clip(VIDEO_ID, CLIP)
    install.upload_clip(VIDEO_ID, CLIP)

    install.delete_all_data()

    assert other_install.download_clip(VIDEO_ID).content == CLIP


def test_confirms_a_retry_after_a_lost_response(http, install, list_remaining_data):
    install.upload_clip(VIDEO_ID, CLIP)
    install.delete_all_data()

    response = register_install(http, install.id, install.secret).delete_all_data()

    assert response.status_code == 204
    assert list_remaining_data() == []


def test_keeps_the_account_for_a_retry_if_deleting_its_files_fails(install, database, monkeypatch):
    def raise_permission_error(*_):
        raise PermissionError

    monkeypatch.setattr(ClipStorage, "delete_install_directory", raise_permission_error)

    response = install.delete_all_data()

    assert get_error(response) == (500, "internal_error")
    assert database.execute_sql("SELECT id FROM installs") == [(install.id,)]


@pytest.mark.parametrize(
    ("start", "end"), [(0, 400), (400, 800), (400, 1000)], ids=["first", "intermediate", "last"]
)
def test_chunk_in_flight_cannot_recreate_deleted_data(install, list_remaining_data, start, end):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)
    headers = create_chunk_headers(CLIP, start, end)
    upload = PausedUpload(install, VIDEO_ID, CLIP[start:end], headers)

    install.delete_all_data()

    assert get_error(upload.finish_request()) == (401, "invalid_token")
    assert list_remaining_data() == []


def test_whole_clip_in_flight_cannot_recreate_deleted_data(
    install, storage_directory, list_remaining_data
):
    upload = PausedUpload(install, VIDEO_ID, LARGE_CLIP)
    wait_until(lambda: list_files(storage_directory, "*.staging"))

    install.delete_all_data()

    assert get_error(upload.finish_request()) == (409, "upload_aborted")
    assert list_remaining_data() == []


def test_token_of_a_deleted_account_cannot_append_to_the_next_accounts_upload(http, install):
    install.delete_all_data()
    next_install = register_install(http, install.id)
    next_install.upload_chunk(VIDEO_ID, CLIP, 0, 400)

    response = install.upload_chunk(VIDEO_ID, CLIP, 400, 800)

    assert get_error(response) == (401, "invalid_token")
    assert get_offset(next_install, VIDEO_ID) == 400
