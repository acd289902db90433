"""Configuration, read from environment variables named after the fields."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    ImportString,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from pinfolk.push.sender import PushSender, PushTokenLookup

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def split_on_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


def strip_trailing_slash(url: str) -> str:
    return url.rstrip("/")


BaseUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(strip_trailing_slash)]
Origin = Annotated[str, AfterValidator(strip_trailing_slash)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that only need PostgreSQL."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1, le=30)


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret)]
    web_url: BaseUrl
    storage_directory: Path
    redis_url: str = Field(default="redis://localhost:6379/0", repr=False)
    cors_origins: Annotated[list[Origin], NoDecode, BeforeValidator(split_on_commas)] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    session_lifetime_days: int = Field(default=180, ge=1)
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    apple_client_ids: Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)] = []
    google_client_ids: Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)] = []

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr
    feedback_email: EmailStr

    push_sender: ImportString[Callable[[PushTokenLookup], PushSender]] | None = None


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
