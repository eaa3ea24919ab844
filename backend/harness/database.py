"""Temporary databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.rows import TupleRow
from sqlalchemy import make_url

BACKEND_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/splitframe"


@dataclass(frozen=True)
class Database:
    name: str

    @property
    def url(self) -> str:
        server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
        database_url = server_url.set(drivername="postgresql", database=self.name)
        return database_url.render_as_string(hide_password=False)

    @property
    def alembic_config(self) -> Config:
        return Config(
            toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": self.url}
        )

    def execute_sql(self, sql: str) -> list[TupleRow]:
        with psycopg.connect(self.url, autocommit=True) as connection:
            cursor = connection.execute(sql)
            return cursor.fetchall() if cursor.description else []

    def apply_migrations(self) -> None:
        command.upgrade(self.alembic_config, "head")


MAINTENANCE_DATABASE = Database("postgres")


@contextmanager
def create_temporary_database() -> Iterator[Database]:
    """Yield an empty database with a unique name, and drop it afterwards."""
    name = f"splitframe_test_{uuid4().hex}"
    MAINTENANCE_DATABASE.execute_sql(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield Database(name)
    finally:
        MAINTENANCE_DATABASE.execute_sql(f"DROP DATABASE {name} WITH (FORCE)")
