"""Database tables."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, MetaData, Text, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, column_property, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )


class Install(Base):
    __tablename__ = "installs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Tokens carry this value, so they stay invalid if a deleted install ID registers again.
    registration_id: Mapped[UUID]
    secret_hash: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())


class Backup(Base):
    """One video's backup, from its first metadata or chunk onwards."""

    __tablename__ = "backups"
    __table_args__ = (
        Index("ix_backups_incomplete", "updated_at", postgresql_where=text("stored_at IS NULL")),
    )

    install_id: Mapped[UUID] = mapped_column(
        ForeignKey("installs.id", ondelete="CASCADE"), primary_key=True
    )
    video_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The size of the whole clip, counted against the quota. NULL until an upload starts.
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    # NULL until the whole clip is durable on disk.
    stored_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    updated_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), server_default=func.now(), onupdate=func.now()
    )
    # Deferred, because the row is read for every chunk and the document can be megabytes long.
    video_metadata: Mapped[dict[str, Any] | None] = mapped_column(
        JSONB(none_as_null=True), deferred=True
    )
    has_metadata: Mapped[bool] = column_property(video_metadata.is_not(None))


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(Text, primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
