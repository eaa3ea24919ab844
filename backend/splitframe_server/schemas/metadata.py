"""The data that a restore needs besides the clip's bytes."""

import re
from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, PlainSerializer

from splitframe_server.schemas.base import Schema

MAX_TEXT_LENGTH = 80
MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1

_NUL_OR_LONE_SURROGATE = re.compile("[\x00\ud800-\udfff]")


def replace_unstorable_characters(value: object) -> object:
    """Replace the code points that PostgreSQL rejects with U+FFFD.

    A JavaScript string holds a lone surrogate after it is truncated inside an emoji. Rejecting
    it would make that clip's backup fail permanently.
    """
    return _NUL_OR_LONE_SURROGATE.sub("\ufffd", value) if isinstance(value, str) else value


def format_timestamp(value: datetime) -> str:
    """Return the format of JavaScript's `Date.prototype.toISOString`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


StorableText = BeforeValidator(replace_unstorable_characters)
Title = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), StorableText]
Label = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), StorableText]
UnsignedInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)]
Timestamp = Annotated[
    AwareDatetime,
    # The bounds keep the conversion to UTC from overflowing.
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_timestamp),
]


class NormalizedPoint(Schema):
    """A position as fractions of the frame's width and height."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)


class GuideLine(Schema):
    start: NormalizedPoint
    end: NormalizedPoint


class Marker(Schema):
    id: UUID
    kind: Literal["start", "lap", "finish"]
    time_ms: UnsignedInteger
    label: Label | None
    order: UnsignedInteger


class BackupMetadata(Schema):
    schema_version: Literal[1]
    title: Title
    created_at: Timestamp
    updated_at: Timestamp
    slow_motion_factor: float = Field(gt=0)
    guide_line: GuideLine | None
    markers: list[Marker] = Field(fail_fast=True)
