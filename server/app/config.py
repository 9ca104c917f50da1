"""Settings, read from environment variables of the same name in upper case."""

from typing import Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32
MIN_JWT_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern="^postgres(ql)?://")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    cors_origin_regex: str | None = None
    premium_enabled: bool = False
    celery_broker_url: str | None = None

    ai_base_url: str | None = None
    ai_api_key: SecretStr | None = None
    ai_model: str | None = None
    ai_timeout_seconds: float = 28
    ai_requests_per_minute: int = 60
    ai_requests_per_client_per_day: int = 500
    ai_requests_per_day: int = 10_000

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = Field(default=None, pattern="@")
    sign_in_requests_per_address_per_hour: int = 5
    sign_in_requests_per_client_per_hour: int = 30

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_JWT_SECRET_LENGTH
            or len(set(value)) < MIN_JWT_SECRET_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"JWT_SECRET must have at least {MIN_JWT_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret

    @model_validator(mode="after")
    def reject_partial_groups(self) -> Self:
        if (self.ai_base_url is None) != (self.ai_model is None):
            raise ValueError("AI_BASE_URL and AI_MODEL must be set together")
        if (self.smtp_host is None) != (self.smtp_sender is None):
            raise ValueError("SMTP_HOST and SMTP_SENDER must be set together")
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
