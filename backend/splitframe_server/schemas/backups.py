from uuid import UUID

from splitframe_server.schemas.base import Schema
from splitframe_server.schemas.metadata import BackupMetadata, Timestamp


class UploadProgress(Schema):
    offset: int
    """The byte offset at which the next chunk starts. Equals the clip's size only once stored."""
    remote_key: UUID | None
    """Null until the whole clip is stored, then equal to the video's ID."""


class BackupStatus(UploadProgress):
    has_metadata: bool
    """False until metadata is sent, and again after an incomplete backup expires."""


class Usage(Schema):
    used_bytes: int
    """The total size of stored clips and of clips whose upload has started."""
    quota_bytes: int


class StoredBackup(Schema):
    remote_key: UUID
    """Equal to the video's ID."""
    size_bytes: int
    stored_at: Timestamp
    metadata: BackupMetadata | None
    """Null if the clip was uploaded without metadata."""


class BackupPage(Usage):
    items: list[StoredBackup]
    next_cursor: UUID | None
    """The `cursor` of the next page, or null on the last page."""
