import json

import pytest

from tests.support.inspection import get_error, list_remote_keys
from tests.support.samples import CLIP, VIDEO_ID, create_marker, create_metadata

MAX_JSON_BODY_BYTES = 3 * 1024**2


def send_raw_metadata(install, content):
    path = f"{install.get_backup_path(VIDEO_ID)}/metadata"
    return install.send_request("PUT", path, {"Content-Type": "application/json"}, content)


def get_listed_metadata(install):
    [item] = install.list_backups().json()["items"]
    return item["metadata"]


def test_keeps_metadata_sent_before_the_clip(install):
    install.save_metadata(VIDEO_ID, create_metadata())

    install.upload_clip(VIDEO_ID, CLIP)

    assert get_listed_metadata(install) == create_metadata()


def test_metadata_without_a_clip_appears_in_the_status_but_not_in_the_list(install):
    install.save_metadata(VIDEO_ID, create_metadata())

    assert install.get_status(VIDEO_ID).json()["hasMetadata"] is True
    assert list_remote_keys(install) == []


def test_replaces_the_metadata_of_a_stored_clip(install):
    install.upload_clip(VIDEO_ID, CLIP)
    install.save_metadata(VIDEO_ID, create_metadata())
    metadata = create_metadata(title="سباق 🏃", guideLine=None, markers=[create_marker(label=None)])

    install.save_metadata(VIDEO_ID, metadata)

    assert get_listed_metadata(install) == metadata


def test_converts_timestamps_to_utc(install):
    install.upload_clip(VIDEO_ID, CLIP)

    install.save_metadata(VIDEO_ID, create_metadata(createdAt="2026-05-01T12:00:00+02:00"))

    assert get_listed_metadata(install)["createdAt"] == "2026-05-01T10:00:00.000Z"


def test_accepts_2000_markers_with_the_longest_escaped_labels(install):
    install.upload_clip(VIDEO_ID, CLIP)
    markers = [create_marker(label="🏃" * 80, order=order) for order in range(2000)]

    send_raw_metadata(install, json.dumps(create_metadata(markers=markers), ensure_ascii=True))

    assert get_listed_metadata(install)["markers"] == markers


@pytest.mark.parametrize("character", ["\x00", "\ud83c"], ids=["NUL", "lone surrogate"])
def test_replaces_characters_that_postgresql_cannot_store(install, character):
    install.upload_clip(VIDEO_ID, CLIP)
    metadata = create_metadata(title=f"a{character}", markers=[create_marker(label=character)])

    send_raw_metadata(install, json.dumps(metadata))

    assert get_listed_metadata(install) == create_metadata(
        title="a\ufffd", markers=[create_marker(label="\ufffd")]
    )


@pytest.mark.parametrize(
    "overrides",
    [
        {"schemaVersion": 2},
        {"title": ""},
        {"title": "x" * 81},
        {"createdAt": "2026-05-01T10:00:00"},
        {"createdAt": "0001-01-01T00:00:00+02:00"},
        {"slowMotionFactor": 0},
        {"slowMotionFactor": float("inf")},
        {"guideLine": {"start": {"x": 0, "y": 0}, "end": {"x": 1.01, "y": 1}}},
        {"markers": [create_marker(kind="split")]},
        {"markers": [create_marker(timeMs=-1)]},
        {"markers": [create_marker(label="x" * 81)]},
        {"markers": [create_marker(id="\ud83c")]},
        {"unknownField": 1},
        {"\ud83c": 1},
    ],
)
def test_rejects_invalid_metadata(install, overrides):
    response = send_raw_metadata(install, json.dumps(create_metadata() | overrides))

    assert get_error(response) == (422, "invalid_request")


def test_validation_message_names_the_field(install):
    response = install.save_metadata(VIDEO_ID, create_metadata(markers=[create_marker(timeMs=-1)]))

    assert response.json()["message"].startswith("body.markers.0.timeMs: ")


@pytest.mark.parametrize(
    "content", [b"", b"{", b"\xff", b"[" * 100_000], ids=["empty", "truncated", "binary", "nested"]
)
def test_rejects_malformed_json(install, content):
    assert get_error(send_raw_metadata(install, content)) == (422, "invalid_request")


def test_rejects_a_body_above_the_size_limit(install):
    response = send_raw_metadata(install, b" " * (MAX_JSON_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


def test_applies_the_size_limit_to_a_body_without_content_length(install):
    response = send_raw_metadata(install, iter([b" " * MAX_JSON_BODY_BYTES, b" "]))

    assert get_error(response) == (413, "body_too_large")
