import os

import pytest

from splitframe_server.jobs.cleanup import clean_up_storage
from tests.support.inspection import get_offset, get_used_bytes, list_files
from tests.support.samples import CLIP, OTHER_VIDEO_ID, VIDEO_ID, create_metadata


def backdate_rows(database):
    database.execute_sql("UPDATE backups SET updated_at = now() - interval '8 days'")


def backdate_files(storage_directory):
    for path in list_files(storage_directory):
        os.utime(path, (0, 0))


def test_deletes_an_expired_partial_upload(install, database, storage_directory, run_with_context):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)
    backdate_rows(database)
    backdate_files(storage_directory)

    run_with_context(clean_up_storage)

    assert list_files(storage_directory) == []
    assert get_used_bytes(install) == 0


def test_keeps_an_old_upload_that_received_a_chunk_recently(install, database, run_with_context):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)
    backdate_rows(database)

    run_with_context(clean_up_storage)

    assert get_offset(install, VIDEO_ID) == 400


def test_keeps_an_old_stored_clip(install, database, storage_directory, run_with_context):
    install.upload_clip(VIDEO_ID, CLIP)
    backdate_rows(database)
    backdate_files(storage_directory)

    run_with_context(clean_up_storage)

    assert install.download_clip(VIDEO_ID).content == CLIP


def test_deletes_metadata_without_a_clip_only_after_it_expires(install, database, run_with_context):
    install.save_metadata(VIDEO_ID, create_metadata())
    backdate_rows(database)
    install.save_metadata(OTHER_VIDEO_ID, create_metadata())

    run_with_context(clean_up_storage)

    assert database.execute_sql("SELECT video_id FROM backups") == [(OTHER_VIDEO_ID,)]


def test_deletes_only_the_directory_that_has_no_row(
    install, database, storage_directory, run_with_context
):
    install.upload_clip(OTHER_VIDEO_ID, CLIP)
    database.execute_sql("DELETE FROM backups")
    install.upload_clip(VIDEO_ID, CLIP)

    run_with_context(clean_up_storage)

    assert [path.parent.name for path in list_files(storage_directory)] == [str(VIDEO_ID)]


def test_deletes_the_directory_of_an_unknown_install(
    install, database, storage_directory, run_with_context
):
    install.upload_clip(VIDEO_ID, CLIP)
    database.execute_sql("DELETE FROM installs")

    run_with_context(clean_up_storage)

    assert list(storage_directory.glob("installs/*")) == []


def test_keeps_directories_that_the_server_did_not_create(storage_directory, run_with_context):
    directory = storage_directory / "installs" / "lost+found" / str(VIDEO_ID)
    directory.mkdir(parents=True)

    run_with_context(clean_up_storage)

    assert directory.exists()


def test_deletes_nothing_if_the_orphan_count_exceeds_the_limit(
    install, database, storage_directory, run_with_context
):
    install.upload_clip(VIDEO_ID, CLIP)
    install.upload_clip(OTHER_VIDEO_ID, CLIP)
    database.execute_sql("DELETE FROM installs")

    with pytest.raises(RuntimeError, match="MAX_ORPHAN_COUNT=1"):
        run_with_context(clean_up_storage, max_orphan_count=1)

    assert len(list_files(storage_directory)) == 2


def test_deletes_only_expired_rate_limit_counters(database, run_with_context):
    database.execute_sql(
        "INSERT INTO rate_limit_counters (key, hit_count, expires_at) "
        "VALUES ('expired', 1, now()), ('current', 1, now() + interval '1 hour')"
    )

    run_with_context(clean_up_storage)

    assert database.execute_sql("SELECT key FROM rate_limit_counters") == [("current",)]
