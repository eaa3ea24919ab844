"""Configuration, read from environment variables named after the fields."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

GIGABYTE = 1000**3
MEBIBYTE = 1024**2
POSTGRESQL_URL_PREFIXES = ("postgresql://", "postgres://", "postgresql+psycopg://")


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr) -> SecretStr:
        if not database_url.get_secret_value().startswith(POSTGRESQL_URL_PREFIXES):
            raise ValueError(f"DATABASE_URL must start with one of {POSTGRESQL_URL_PREFIXES}")
        return database_url


class Settings(DatabaseSettings):
    environment: Literal["development", "production"] = "production"
    signing_key: Annotated[SecretStr, Field(min_length=32)]
    storage_directory: Path
    cors_origins: Annotated[list[str], NoDecode] = []
    # A job needs one connection for its lock and one for its queries.
    database_pool_size: Annotated[int, Field(ge=2)] = 10

    access_token_lifetime_seconds: PositiveInt = 15 * 60
    partial_upload_lifetime_hours: PositiveInt = 7 * 24
    max_orphan_count: NonNegativeInt = 100

    max_clip_bytes: PositiveInt = 8 * GIGABYTE
    quota_bytes: PositiveInt = 50 * GIGABYTE
    max_backup_count: PositiveInt = 10_000
    max_json_body_bytes: PositiveInt = 3 * MEBIBYTE
    disk_reserve_bytes: NonNegativeInt = 1 * GIGABYTE
    max_registrations_per_hour: PositiveInt = 60
    max_token_requests_per_hour: PositiveInt = 600

    jobs_enabled: bool = True
    low_disk_alert_bytes: NonNegativeInt = 20 * GIGABYTE
    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    alert_sender: str | None = None
    alert_recipient: str | None = None

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip() for origin in value.split(",")]
        return value

    @model_validator(mode="after")
    def validate_cors_origins(self) -> Self:
        if self.cors_origins and self.environment != "development":
            raise ValueError("CORS_ORIGINS requires ENVIRONMENT=development")
        if "*" in self.cors_origins:
            raise ValueError("CORS_ORIGINS must list explicit origins, not '*'")
        return self

    @model_validator(mode="after")
    def validate_alert_addresses(self) -> Self:
        if self.smtp_host and not (self.alert_sender and self.alert_recipient):
            raise ValueError("SMTP_HOST requires ALERT_SENDER and ALERT_RECIPIENT")
        return self
