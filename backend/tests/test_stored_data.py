"""Data written by version 1 must stay readable after every later migration."""

import io
import json
import shutil
from pathlib import Path
from uuid import UUID

import pytest
from alembic import command

from harness.api_client import register_install
from harness.database import create_temporary_database
from splitframe_server.settings import Settings
from tests.support.inspection import get_offset
from tests.support.server_thread import run_server_thread

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / "version_1"
INSTALL_ID = UUID("00000000-0000-4000-8000-000000000001")
PARTIAL_VIDEO_ID = UUID("00000000-0000-4000-8000-000000000013")
METADATA_ONLY_VIDEO_ID = UUID("00000000-0000-4000-8000-000000000014")


@pytest.fixture
def version_1_install(base_settings, tmp_path):
    storage_directory = shutil.copytree(FIXTURE_DIRECTORY / "storage", tmp_path / "storage")
    with create_temporary_database() as database:
        database.execute_sql((FIXTURE_DIRECTORY / "database.sql").read_text(encoding="utf-8"))
        database.apply_migrations()
        overrides = {"database_url": database.url, "storage_directory": storage_directory}
        with run_server_thread(Settings(**base_settings | overrides)) as http:
            yield register_install(http, INSTALL_ID, secret="0" * 32)


def test_migrations_produce_the_schema_of_the_models(database):
    config = database.alembic_config
    config.stdout = io.StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_lists_every_stored_backup_with_its_metadata(version_1_install):
    expected_items = json.loads((FIXTURE_DIRECTORY / "expected_backups.json").read_bytes())

    page = version_1_install.list_backups().json()

    assert page["items"] == expected_items
    assert page["usedBytes"] == 51


def test_downloads_every_stored_clip(version_1_install):
    items = version_1_install.list_backups().json()["items"]

    clips = [version_1_install.download_clip(item["remoteKey"]).content for item in items]

    assert clips == [b"clip with metadata", b"clip without metadata"]


def test_resumes_the_partial_upload(version_1_install):
    offset = get_offset(version_1_install, PARTIAL_VIDEO_ID)

    version_1_install.upload_chunk(PARTIAL_VIDEO_ID, b"partial clip", offset, 12)

    assert offset == 7
    assert version_1_install.download_clip(PARTIAL_VIDEO_ID).content == b"partial clip"


def test_keeps_metadata_that_has_no_clip_yet(version_1_install):
    status = version_1_install.get_status(METADATA_ONLY_VIDEO_ID).json()

    assert status == {"offset": 0, "remoteKey": None, "hasMetadata": True}
