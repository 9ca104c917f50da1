import hmac

from app.config import Settings


def compute_digest(settings: Settings, *parts: str) -> str:
    """Return the HMAC of `parts` under JWT_SECRET, to store in place of a sensitive value."""
    secret = settings.jwt_secret.get_secret_value()
    return hmac.new(secret.encode(), ":".join(parts).encode(), "sha256").hexdigest()
