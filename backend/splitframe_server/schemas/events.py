"""Messages of `WS /events/{installId}`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from splitframe_server.schemas.backups import Usage
from splitframe_server.schemas.base import Schema


class AuthenticateMessage(Schema):
    """The first and only message that a client sends on the WebSocket."""

    type: Literal["authenticate"]
    access_token: str = Field(repr=False)


class UsageEvent(Usage):
    """Sent after authentication, and when an upload starts or expires."""

    type: Literal["usage"]


class BackupStoredEvent(Usage):
    type: Literal["backupStored"]
    remote_key: UUID


class BackupDeletedEvent(Usage):
    type: Literal["backupDeleted"]
    remote_key: UUID


Event = UsageEvent | BackupStoredEvent | BackupDeletedEvent


class ServerEvent(RootModel[Annotated[Event, Field(discriminator="type")]]):
    """Any message that the server sends on the WebSocket."""
