"""Runs the migrations against `DATABASE_URL`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from splitframe_server.database import parse_database_url
from splitframe_server.models import Base
from splitframe_server.settings import DatabaseSettings

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
