import pytest
from pydantic import ValidationError

from splitframe_server.database import parse_database_url
from splitframe_server.main import create_app
from splitframe_server.settings import Settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgresql://user:secret-value@localhost/splitframe")
    monkeypatch.setenv("SIGNING_KEY", "secret-value" * 3)
    monkeypatch.setenv("STORAGE_DIRECTORY", str(tmp_path))


def test_refuses_to_start_without_a_signing_key(monkeypatch):
    monkeypatch.delenv("SIGNING_KEY")

    with pytest.raises(ValidationError, match="signing_key"):
        create_app()


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SIGNING_KEY", "secret-value", "at least 32"),
        ("DATABASE_URL", "mysql://user:secret-value@localhost/db", "DATABASE_URL must start"),
        ("CORS_ORIGINS", "http://localhost:8081", "requires ENVIRONMENT=development"),
        ("SMTP_HOST", "localhost", "requires ALERT_SENDER and ALERT_RECIPIENT"),
    ],
)
def test_rejects_an_invalid_setting_without_printing_secrets(
    monkeypatch, name, value, expected_message
):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=expected_message) as error:
        Settings()

    assert "secret-value" not in str(error.value)


def test_splits_cors_origins_at_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, http://127.0.0.1:8081")

    settings = Settings(environment="development")

    assert settings.cors_origins == ["http://localhost:8081", "http://127.0.0.1:8081"]


def test_rejects_a_wildcard_origin_in_development():
    with pytest.raises(ValidationError, match="explicit origins"):
        Settings(environment="development", cors_origins="*")


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_uses_psycopg_for_every_postgresql_scheme(scheme):
    settings = Settings(database_url=f"{scheme}://localhost/db")

    url = parse_database_url(settings.database_url.get_secret_value())

    assert str(url) == "postgresql+psycopg://localhost/db"
