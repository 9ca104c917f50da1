"""Bearer tokens."""

from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.errors import UnauthorizedError
from app.config import Settings
from app.dependencies import SettingsDependency

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=365)

bearer_scheme = HTTPBearer(auto_error=False)


def load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_token(settings: Settings, account_id: UUID) -> str:
    claims = {"sub": str(account_id), "exp": datetime.now(UTC) + TOKEN_LIFETIME}
    return jwt.encode(claims, load_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Return the account id that `token` was issued for."""
    key = load_key(settings)
    try:
        claims = jwt.decode(token, key, [ALGORITHM], options={"require": ["sub", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid or expired") from error
    return UUID(claims["sub"])


async def get_account_id(
    settings: SettingsDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return decode_token(settings, credentials.credentials)


# The account may have been deleted since: each service checks its row in its own transaction.
AccountIdDependency = Annotated[UUID, Depends(get_account_id)]
