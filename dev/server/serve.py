"""Runs the backup server for development, after creating and migrating its database."""

import os
import subprocess
import sys
from pathlib import Path

import psycopg
import uvicorn
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

SCRIPT_DIRECTORY = Path(__file__).resolve().parent
BACKEND_DIRECTORY = SCRIPT_DIRECTORY.parents[1] / "backend"
PORT = 8000

# Metro serves the preview on 8081, and the Playwright tests serve its static build on 8090.
PREVIEW_ORIGINS = [
    f"http://{host}:{port}" for host in ("localhost", "127.0.0.1") for port in (8081, 8090)
]

DEFAULT_ENVIRONMENT = {
    "ENVIRONMENT": "development",
    "DATABASE_URL": "postgresql://postgres:postgres@localhost:5432/splitframe",
    "SIGNING_KEY": "development-signing-key-never-used-in-production",
    "STORAGE_DIRECTORY": str(SCRIPT_DIRECTORY / ".storage"),
    "CORS_ORIGINS": ",".join(PREVIEW_ORIGINS),
    "MAX_REGISTRATIONS_PER_HOUR": "10000",
    "MAX_TOKEN_REQUESTS_PER_HOUR": "10000",
}


def create_missing_database(database_url: str) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def main() -> None:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)

    try:
        create_missing_database(os.environ["DATABASE_URL"])
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            "The backup server is not running: start PostgreSQL or set DATABASE_URL, "
            f"then run `npm run dev:server`. The app works without it. ({cause})"
        )

    Path(os.environ["STORAGE_DIRECTORY"]).mkdir(parents=True, exist_ok=True)
    subprocess.run(
        [sys.executable, "-m", "alembic", "upgrade", "head"], cwd=BACKEND_DIRECTORY, check=True
    )
    # Binding every interface lets a phone on the same network connect.
    uvicorn.run(
        "splitframe_server.main:create_app",
        factory=True,
        app_dir=str(BACKEND_DIRECTORY),
        host="0.0.0.0",
        port=PORT,
        access_log=False,
    )


if __name__ == "__main__":
    main()
