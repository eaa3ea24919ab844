import secrets
import shutil
from contextlib import ExitStack

import pytest
from hypothesis import settings as hypothesis_settings

from harness.api_client import register_install
from harness.database import create_temporary_database
from splitframe_server.settings import Settings
from tests.support.server_thread import run_server_thread

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def clear_settings_environment():
    """Keep the developer's own settings, such as an SMTP host, out of the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields.keys() - {"database_url"}:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def database():
    with create_temporary_database() as database:
        database.apply_migrations()
        yield database


@pytest.fixture(scope="session")
def storage_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("storage")


@pytest.fixture(scope="session")
def base_settings(database, storage_directory):
    return {
        "database_url": database.url,
        "storage_directory": storage_directory,
        "signing_key": secrets.token_hex(32),
        "disk_reserve_bytes": 0,
        "jobs_enabled": False,
    }


@pytest.fixture
def delete_stored_data(database, storage_directory):
    database.execute_sql("DELETE FROM installs; DELETE FROM rate_limit_counters")
    for install_directory in storage_directory.glob("installs/*"):
        shutil.rmtree(install_directory)


@pytest.fixture(scope="session")
def shared_http(base_settings):
    with run_server_thread(Settings(**base_settings)) as http:
        yield http


@pytest.fixture
def http(shared_http, delete_stored_data):
    """An HTTP client for an empty server with the default limits."""
    return shared_http


@pytest.fixture
def start_server(base_settings, delete_stored_data):
    """Starts another server on the same database and storage, and returns its HTTP client."""
    with ExitStack() as stack:

        def start_server(**overrides):
            return stack.enter_context(run_server_thread(Settings(**base_settings | overrides)))

        yield start_server


@pytest.fixture
def install(http):
    return register_install(http)
