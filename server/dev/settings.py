"""Settings with development defaults. Environment variables override them."""

from pydantic import SecretStr

from app.config import Settings


class DevSettings(Settings):
    database_url: str = "postgresql:///quadrille"
    jwt_secret: SecretStr = SecretStr("development-only-secret-0123456789abcdef")
    cors_origin_regex: str | None = r"http://(localhost|127\.0\.0\.1):\d+"
    # All interfaces, like Metro, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
