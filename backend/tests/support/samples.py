"""Clips and metadata for the tests."""

from random import Random
from uuid import UUID

from splitframe_server.settings import MEBIBYTE

VIDEO_ID = UUID("00000000-0000-4000-8000-000000000001")
OTHER_VIDEO_ID = UUID("00000000-0000-4000-8000-000000000002")

CLIP = Random(1).randbytes(1000)
# Large enough to be streamed into a staging file, in more than one batch.
LARGE_CLIP = Random(2).randbytes(10 * MEBIBYTE)


def create_marker(**overrides):
    return {
        "id": "00000000-0000-4000-8000-0000000000aa",
        "kind": "finish",
        "timeMs": 13340,
        "label": "Lane 4",
        "order": 1,
        **overrides,
    }


def create_metadata(**overrides):
    return {
        "schemaVersion": 1,
        "title": "100 m heat",
        "createdAt": "2026-05-01T10:00:00.000Z",
        "updatedAt": "2026-05-01T10:05:30.250Z",
        "slowMotionFactor": 8.008,
        "guideLine": {"start": {"x": 0.25, "y": 0}, "end": {"x": 0.3, "y": 1}},
        "markers": [create_marker()],
        **overrides,
    }
