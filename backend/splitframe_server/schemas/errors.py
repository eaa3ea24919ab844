from pydantic.json_schema import SkipJsonSchema

from splitframe_server.errors import ErrorCode
from splitframe_server.schemas.base import Schema


class ErrorResponse(Schema):
    """The body of every 4xx and 5xx response."""

    code: ErrorCode
    message: str
    """A technical description for logs, not for display."""
    expected_offset: int | SkipJsonSchema[None] = None
    """Present with `offset_mismatch`: the offset to resume from."""
    retry_after_seconds: int | SkipJsonSchema[None] = None
    """Present with `rate_limited`."""
