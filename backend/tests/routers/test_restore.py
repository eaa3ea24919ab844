from unittest.mock import ANY
from uuid import UUID

import pytest

from harness.api_client import register_install
from tests.support.inspection import get_error, list_remote_keys
from tests.support.samples import CLIP, OTHER_VIDEO_ID, VIDEO_ID


def test_lists_stored_clips_and_counts_partial_ones_in_the_usage(install):
    install.upload_clip(VIDEO_ID, CLIP)
    install.upload_chunk(OTHER_VIDEO_ID, CLIP[:500], 0, 100)

    assert install.list_backups().json() == {
        "items": [
            {"remoteKey": str(VIDEO_ID), "sizeBytes": 1000, "storedAt": ANY, "metadata": None}
        ],
        "nextCursor": None,
        "usedBytes": 1500,
        "quotaBytes": 50_000_000_000,
    }


def test_pages_contain_every_backup_once(install):
    for number in (3, 1, 4, 2):
        install.upload_clip(UUID(int=number), CLIP)

    first_page = install.list_backups("limit=2").json()
    last_page = install.list_backups(f"limit=2&cursor={first_page['nextCursor']}").json()

    assert [UUID(item["remoteKey"]).int for item in first_page["items"]] == [1, 2]
    assert [UUID(item["remoteKey"]).int for item in last_page["items"]] == [3, 4]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["limit=0", "limit=101", "cursor=1"])
def test_rejects_invalid_paging_parameters(install, query):
    assert get_error(install.list_backups(query)) == (422, "invalid_request")


def test_backups_are_invisible_to_other_installs(http, install):
    register_install(http).upload_clip(VIDEO_ID, CLIP)

    assert list_remote_keys(install) == []
    assert get_error(install.download_clip(VIDEO_ID)) == (404, "not_found")


def test_does_not_serve_a_partial_clip(install):
    install.upload_chunk(VIDEO_ID, CLIP, 0, 400)

    assert get_error(install.download_clip(VIDEO_ID)) == (404, "not_found")


@pytest.mark.parametrize(
    ("byte_range", "first", "last"),
    [
        ("bytes=0-0", 0, 0),
        ("bytes=100-199", 100, 199),
        ("bytes=900-", 900, 999),
        ("bytes=900-5000", 900, 999),
        ("bytes=-10", 990, 999),
    ],
)
def test_serves_a_range(install, byte_range, first, last):
    install.upload_clip(VIDEO_ID, CLIP)

    response = install.download_clip(VIDEO_ID, byte_range)

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {first}-{last}/1000"
    assert response.content == CLIP[first : last + 1]


@pytest.mark.parametrize("byte_range", ["bytes=1000-", "bytes=5-4", "bytes=-0", "bytes=-", "0-9"])
def test_rejects_an_unsatisfiable_range(install, byte_range):
    install.upload_clip(VIDEO_ID, CLIP)

    response = install.download_clip(VIDEO_ID, byte_range)

    assert get_error(response) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == "bytes */1000"
