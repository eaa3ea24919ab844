"""Converts every exception to an `ErrorResponse`, and declares those responses in OpenAPI."""

import errno
import logging
from collections import defaultdict
from typing import Any

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from splitframe_server.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from splitframe_server.schemas.errors import ErrorResponse

TOKEN_ERROR_CODES = (ErrorCode.INVALID_TOKEN, ErrorCode.FORBIDDEN)
MAX_MESSAGE_LENGTH = 300

_ERROR_CODE_BY_ROUTING_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}

logger = logging.getLogger(__name__)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can fail with `codes`."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(names)}
        for status, names in codes_by_status.items()
    }


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code,
        message=error.message[:MAX_MESSAGE_LENGTH],
        expected_offset=error.expected_offset,
        retry_after_seconds=error.retry_after_seconds,
    )
    response = JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def register_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input value is omitted because it can be a secret.
        detail = error.errors()[0]
        message = f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _ERROR_CODE_BY_ROUTING_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        headers = dict(error.headers or {})
        return create_error_response(ApiError(code, error.detail, headers=headers))

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_: Request, error: ClientDisconnect) -> JSONResponse:
        # The response is never delivered. Handling the exception avoids a logged traceback.
        message = "The connection closed before the end of the body"
        return create_error_response(ApiError(ErrorCode.LENGTH_MISMATCH, message))

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        message = "The database is unavailable"
        logger.error("%s: %s", message, error)
        return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))

    @app.exception_handler(OSError)
    async def handle_os_error(_: Request, error: OSError) -> JSONResponse:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise error
        message = "The storage volume is full"
        logger.error("%s: %s", message, error)
        return create_error_response(ApiError(ErrorCode.INSUFFICIENT_STORAGE, message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette raises the exception again, so uvicorn logs it and closes the connection.
        headers = {"Connection": "close"}
        return create_error_response(
            ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error", headers=headers)
        )
