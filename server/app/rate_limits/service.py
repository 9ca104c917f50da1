"""Fixed-window rate limits, stored in PostgreSQL so that all server processes share them."""

import math
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from app.dependencies import SettingsDependency
from app.digests import compute_digest
from app.errors import ApiError
from app.rate_limits.models import RateLimitWindow


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


async def get_client_key(request: Request, settings: SettingsDependency) -> str:
    """Return an HMAC of the client address that changes daily, so no address is stored."""
    address = request.client.host if request.client else ""
    return compute_digest(settings, "client", datetime.now(UTC).date().isoformat(), address)


ClientKeyDependency = Annotated[str, Depends(get_client_key)]


async def enforce_rate_limit(engine: AsyncEngine, key: str, limit: int, window: timedelta) -> None:
    """Count one request for `key`; raise RateLimitedError if `window` holds more than `limit`."""
    now = datetime.now(UTC)
    is_expired = RateLimitWindow.expires_at <= now
    statement = (
        insert(RateLimitWindow)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    )
    async with engine.begin() as connection:
        request_count, expires_at = (await connection.execute(statement)).one()

    if request_count > limit:
        raise RateLimitedError(
            f"request_count exceeds limit={limit} for window_seconds={window.total_seconds():.0f}",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )
