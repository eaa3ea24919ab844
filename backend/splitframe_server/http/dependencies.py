"""Parameters and dependencies of the routers.

Dependencies are coroutines because FastAPI would run plain functions in a worker thread.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from splitframe_server.context import AppContext
from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.services.tokens import TokenClaims, verify_access_token

InstallId = Annotated[UUID, Path(alias="installId")]
VideoId = Annotated[UUID, Path(alias="videoId", description="Equal to the backup's `remoteKey`.")]

_bearer_scheme = HTTPBearer(auto_error=False, description="An access token from `POST /tokens`.")


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_token_claims(
    context: Context,
    install_id: InstallId,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> TokenClaims:
    if authorization is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token")
    return verify_access_token(context.settings, authorization.credentials, install_id)


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_client_address(request: Request) -> str:
    """Return the peer's address, which uvicorn takes from a trusted proxy's X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
