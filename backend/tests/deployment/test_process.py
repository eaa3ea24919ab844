from dataclasses import replace

from harness.api_client import create_chunk_headers, register_install
from harness.paused_upload import PausedUpload
from harness.processes import wait_until
from tests.support.events import subscribe_to_events
from tests.support.inspection import get_offset, list_files, list_remote_keys
from tests.support.samples import CLIP, LARGE_CLIP, VIDEO_ID


def test_upload_resumes_on_another_server_after_sigkill(install, start_process, storage_directory):
    server, http = start_process()
    interrupted_install = replace(install, http=http)
    interrupted_install.upload_chunk(VIDEO_ID, LARGE_CLIP, 0, 400)
    interrupted_install.upload_chunk(VIDEO_ID, LARGE_CLIP, 400, 800)
    headers = create_chunk_headers(LARGE_CLIP, 800, len(LARGE_CLIP))
    upload = PausedUpload(interrupted_install, VIDEO_ID, LARGE_CLIP[800:], headers)
    wait_until(lambda: any(path.stat().st_size for path in storage_directory.rglob("*.staging")))

    server.kill()
    upload.close()

    assert list_remote_keys(install) == []
    assert get_offset(install, VIDEO_ID) == 800
    install.upload_chunk(VIDEO_ID, LARGE_CLIP, 800, len(LARGE_CLIP))
    assert install.download_clip(VIDEO_ID).content == LARGE_CLIP
    assert [path.name for path in list_files(storage_directory)] == ["clip"]


def test_log_contains_no_secret_or_token(start_process, base_settings):
    server, http = start_process()
    install = register_install(http)
    http.post("/tokens", json={"installId": "malformed", "secret": install.secret})
    with subscribe_to_events(install):
        install.upload_clip(VIDEO_ID, CLIP)
    install.delete_all_data()

    log = server.log_path.read_text()

    assert f"DELETE /data/{install.id}" in log
    assert install.secret not in log
    assert install.access_token not in log
    assert base_settings["signing_key"] not in log
