"""Signed access tokens."""

import time
from dataclasses import dataclass
from uuid import UUID

import jwt

from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.models import Install
from splitframe_server.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    """The content of a verified token. `require_install` checks that the install still exists."""

    install_id: UUID
    registration_id: UUID
    expires_at: int


def create_access_token(settings: Settings, install: Install) -> str:
    payload = {
        "sub": str(install.id),
        "rid": str(install.registration_id),
        "exp": int(time.time()) + settings.access_token_lifetime_seconds,
    }
    return jwt.encode(payload, settings.signing_key.get_secret_value(), ALGORITHM)


def verify_access_token(settings: Settings, access_token: str, install_id: UUID) -> TokenClaims:
    """Check the token's signature and expiry, and that it was issued for `install_id`."""
    try:
        payload = jwt.decode(
            access_token,
            settings.signing_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "rid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The access token is invalid or expired") from None
    if payload["sub"] != str(install_id):
        raise ApiError(ErrorCode.FORBIDDEN, f"The access token is not for installId {install_id}")
    return TokenClaims(install_id, UUID(payload["rid"]), payload["exp"])
