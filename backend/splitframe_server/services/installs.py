"""Registration, authentication and deletion of installs."""

import asyncio
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from splitframe_server.context import AppContext
from splitframe_server.database import acquire_lock
from splitframe_server.errors import ApiError, ErrorCode
from splitframe_server.event_broker import CloseCode, publish_message
from splitframe_server.models import Install
from splitframe_server.services.secret_hashing import hash_secret, verify_secret
from splitframe_server.services.tokens import TokenClaims


class InstallDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, "The access token's install was deleted")


async def lock_install(session: AsyncSession, install_id: UUID) -> None:
    """Serialize changes to an install's rows and files until the transaction ends.

    The holder occupies a database connection, so it must not wait for a client.
    """
    await acquire_lock(session, f"install:{install_id}")


async def require_install(session: AsyncSession, claims: TokenClaims) -> Install:
    install = await session.get(Install, claims.install_id)
    if install is None or install.registration_id != claims.registration_id:
        raise InstallDeletedError
    return install


async def register_install(context: AppContext, install_id: UUID, secret: str) -> None:
    secret_hash = await hash_secret(secret)
    statement = (
        insert(Install)
        .values(id=install_id, registration_id=uuid4(), secret_hash=secret_hash)
        # This update changes nothing. It makes RETURNING yield the existing row.
        .on_conflict_do_update(index_elements=[Install.id], set_={"id": install_id})
        .returning(Install.secret_hash)
    )
    async with context.session_factory.begin() as session:
        stored_hash = (await session.execute(statement)).scalar_one()
    if stored_hash != secret_hash and not await verify_secret(secret, stored_hash):
        raise ApiError(
            ErrorCode.INSTALL_ID_TAKEN, f"installId {install_id} is registered with another secret"
        )


async def authenticate_install(context: AppContext, install_id: UUID, secret: str) -> Install:
    async with context.session_factory() as session:
        install = await session.get(Install, install_id)
    if install is None or not await verify_secret(secret, install.secret_hash):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "installId is unknown or secret is incorrect")
    return install


async def delete_install(context: AppContext, claims: TokenClaims) -> None:
    """Delete the files before the rows commit, so that a crash leaves a deletion to retry."""
    async with context.session_factory.begin() as session:
        await lock_install(session, claims.install_id)
        await session.delete(await require_install(session, claims))
        await asyncio.to_thread(context.storage.delete_install_directory, claims.install_id)
        await publish_message(session, claims.install_id, CloseCode.UNAUTHORIZED)
