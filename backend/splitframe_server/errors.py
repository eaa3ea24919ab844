"""The error codes of the API and their HTTP statuses."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    DIGEST_MISMATCH = auto()
    LENGTH_MISMATCH = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    INSTALL_ID_TAKEN = auto()
    OFFSET_MISMATCH = auto()
    SIZE_MISMATCH = auto()
    UPLOAD_ABORTED = auto()
    LENGTH_REQUIRED = auto()
    BODY_TOO_LARGE = auto()
    CLIP_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    RANGE_NOT_SATISFIABLE = auto()
    INVALID_REQUEST = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    INSUFFICIENT_STORAGE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.DIGEST_MISMATCH: 400,
    ErrorCode.LENGTH_MISMATCH: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.INSTALL_ID_TAKEN: 409,
    ErrorCode.OFFSET_MISMATCH: 409,
    ErrorCode.SIZE_MISMATCH: 409,
    ErrorCode.UPLOAD_ABORTED: 409,
    ErrorCode.LENGTH_REQUIRED: 411,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.CLIP_TOO_LARGE: 413,
    ErrorCode.QUOTA_EXCEEDED: 413,
    ErrorCode.RANGE_NOT_SATISFIABLE: 416,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.INSUFFICIENT_STORAGE: 507,
}


class ApiError(Exception):
    """An error whose code and message are sent to the client."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        expected_offset: int | None = None,
        retry_after_seconds: int | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status_code = STATUS_BY_ERROR_CODE[code]
        self.message = message
        self.expected_offset = expected_offset
        self.retry_after_seconds = retry_after_seconds
        self.headers = headers or {}
