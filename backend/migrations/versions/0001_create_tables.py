"""Create the installs, backups and rate_limit_counters tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.create_table(
        "installs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("created_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_installs"),
    )
    op.create_table(
        "backups",
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("stored_at", timestamp, nullable=True),
        sa.Column("updated_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.Column("video_metadata", postgresql.JSONB(), nullable=True),
        sa.PrimaryKeyConstraint("install_id", "video_id", name="pk_backups"),
        sa.ForeignKeyConstraint(
            ["install_id"], ["installs.id"], name="fk_backups_install_id", ondelete="CASCADE"
        ),
    )
    op.create_index(
        "ix_backups_incomplete",
        "backups",
        ["updated_at"],
        postgresql_where=sa.text("stored_at IS NULL"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", timestamp, nullable=False),
        sa.PrimaryKeyConstraint("key", name="pk_rate_limit_counters"),
    )
