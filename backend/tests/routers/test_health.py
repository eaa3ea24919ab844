from harness.database import Database
from tests.support.inspection import get_error


def test_succeeds_without_a_token(http):
    assert http.get("/health").json() == {"status": "ok"}


def test_fails_when_the_database_is_unavailable(start_server, database):
    http = start_server(database_url=Database(f"{database.name}_missing").url)

    assert get_error(http.get("/health")) == (503, "service_unavailable")


def test_fails_when_the_storage_directory_is_unavailable(start_server, tmp_path):
    http = start_server(storage_directory=tmp_path)
    (tmp_path / "installs").rmdir()

    assert get_error(http.get("/health")) == (503, "service_unavailable")
