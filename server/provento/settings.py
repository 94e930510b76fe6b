"""Configuration, read from environment variables of the same names in uppercase."""

from typing import Annotated

from limits import parse_many
from pydantic import AfterValidator, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8


def _validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"expected at least {MIN_SECRET_LENGTH} random characters, "
            "such as the output of `openssl rand -hex 32`"
        )
    return secret


def _validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


StrongSecret = Annotated[SecretStr, AfterValidator(_validate_secret)]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """All that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = "postgresql://localhost:5432/provento"
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = "redis://localhost:6379"
    redis_namespace: str = "provento"
    session_secret: StrongSecret
    cors_origins: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_sender: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_implicit_tls: bool = False

    billing_secret: StrongSecret | None = None
    billing_checkout_url: HttpUrl | None = None
    subscription_price_cents: int = Field(default=2990, ge=1)

    rate_limit_auth_per_ip: RateLimit = "60/minute"
    rate_limit_sign_up: RateLimit = "20/hour"
    rate_limit_sign_in: RateLimit = "10/15 minutes"
    rate_limit_password_reset: RateLimit = "5/hour;10/day"
    rate_limit_upload: RateLimit = "60/hour"
