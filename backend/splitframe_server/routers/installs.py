from fastapi import APIRouter

from splitframe_server.errors import ErrorCode
from splitframe_server.http.body_limit import BodyLimitRoute
from splitframe_server.http.dependencies import Claims, ClientAddress, Context, InstallId
from splitframe_server.http.error_responses import TOKEN_ERROR_CODES, describe_errors
from splitframe_server.schemas.installs import RegistrationRequest, TokenRequest, TokenResponse
from splitframe_server.services import installs
from splitframe_server.services.rate_limits import enforce_hourly_limit
from splitframe_server.services.tokens import create_access_token

router = APIRouter(
    tags=["installs"],
    route_class=BodyLimitRoute,
    responses=describe_errors(ErrorCode.INVALID_REQUEST),
)


@router.put(
    "/installs/{installId}",
    status_code=204,
    responses=describe_errors(
        ErrorCode.INSTALL_ID_TAKEN, ErrorCode.BODY_TOO_LARGE, ErrorCode.RATE_LIMITED
    ),
)
async def register_install(
    context: Context,
    client_address: ClientAddress,
    install_id: InstallId,
    body: RegistrationRequest,
) -> None:
    """Creates the account. Idempotent for the same secret."""
    limit = context.settings.max_registrations_per_hour
    await enforce_hourly_limit(context, "registration", client_address, limit)
    await installs.register_install(context, install_id, body.secret)


@router.post(
    "/tokens",
    responses=describe_errors(
        ErrorCode.INVALID_CREDENTIALS, ErrorCode.BODY_TOO_LARGE, ErrorCode.RATE_LIMITED
    ),
)
async def create_token(
    context: Context, client_address: ClientAddress, body: TokenRequest
) -> TokenResponse:
    """Returns a short-lived bearer token, which is invalid once the account is deleted."""
    limit = context.settings.max_token_requests_per_hour
    await enforce_hourly_limit(context, "token", client_address, limit)
    install = await installs.authenticate_install(context, body.install_id, body.secret)
    return TokenResponse(
        access_token=create_access_token(context.settings, install),
        expires_in_seconds=context.settings.access_token_lifetime_seconds,
    )


@router.delete("/data/{installId}", status_code=204, responses=describe_errors(*TOKEN_ERROR_CODES))
async def delete_all_data(context: Context, claims: Claims) -> None:
    """Responds after the clips, the partial uploads and the account are deleted.

    Register and request a token before each attempt, so that a retry after a lost response is
    confirmed too.
    """
    await installs.delete_install(context, claims)
