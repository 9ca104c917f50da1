"""The limits of the routes that need no account."""

from datetime import timedelta
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncEngine

from app.ai.schemas import MAX_CAPTURE_PHOTOS
from app.config import Settings
from app.rate_limits.service import enforce_rate_limit

MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)


async def enforce_ai_rate_limits(
    engine: AsyncEngine, settings: Settings, client_key: str, scope: Literal["ai", "media"]
) -> None:
    """Count one request of `scope`. A day allows MAX_CAPTURE_PHOTOS uploads per AI request."""
    factor = MAX_CAPTURE_PHOTOS if scope == "media" else 1
    # The narrowest limit comes first, so a request that it rejects does not use up a wider one.
    for key, limit, window in (
        (client_key, settings.ai_requests_per_minute, MINUTE),
        (f"day:{client_key}", settings.ai_requests_per_client_per_day * factor, DAY),
        ("global", settings.ai_requests_per_day * factor, DAY),
    ):
        await enforce_rate_limit(engine, f"{scope}:{key}", limit, window)
