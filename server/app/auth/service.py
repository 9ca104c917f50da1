"""Sign-in with a one-time code."""

import asyncio
import hmac
import logging
import math
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import Connection, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.auth.accounts import get_or_create_account_id
from app.auth.errors import (
    CodeExpiredError,
    MailUnavailableError,
    SignInLockedError,
    TooManyAttemptsError,
    WrongCodeError,
)
from app.auth.mailer import Mailer, create_sign_in_message
from app.auth.models import SignInCode
from app.auth.schemas import CODE_LENGTH, Session
from app.auth.tokens import create_token
from app.config import Settings
from app.digests import compute_digest
from app.rate_limits.service import enforce_rate_limit

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
REQUEST_WINDOW = timedelta(hours=1)
FAILURE_WINDOW = timedelta(days=1)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_DAY = 10


def check_failure_count(stored: SignInCode, now: datetime) -> None:
    if stored.failure_count >= MAX_FAILURES_PER_DAY and stored.failures_expire_at > now:
        remaining_seconds = math.ceil((stored.failures_expire_at - now).total_seconds())
        raise SignInLockedError(
            f"failure_count reached MAX_FAILURES_PER_DAY={MAX_FAILURES_PER_DAY}",
            headers={"Retry-After": str(remaining_seconds)},
        )


def check_attempt_limits(stored: SignInCode, now: datetime) -> None:
    check_failure_count(stored, now)
    if stored.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise TooManyAttemptsError(
            f"attempt_count reached MAX_ATTEMPTS_PER_CODE={MAX_ATTEMPTS_PER_CODE}"
        )


def count_failure(stored: SignInCode, now: datetime) -> None:
    if stored.failures_expire_at <= now:
        stored.failure_count = 0
        stored.failures_expire_at = now + FAILURE_WINDOW
    stored.failure_count += 1
    stored.attempt_count += 1


async def mail_code(mailer: Mailer | None, email: str, code: str) -> None:
    if mailer is None:
        raise MailUnavailableError("SMTP_HOST is not set")
    message = create_sign_in_message(email, code, CODE_LIFETIME)
    try:
        await asyncio.to_thread(mailer.send_message, message)
    except OSError as error:
        # Only the type is logged, because an SMTP reply can quote the recipient.
        logger.error("SMTP delivery failed with %s", type(error).__name__)
        raise MailUnavailableError("SMTP delivery failed") from None


async def send_code(
    engine: AsyncEngine, settings: Settings, mailer: Mailer | None, client_key: str, email: str
) -> None:
    """Send a new code to `email`. The previous code stays valid if delivery fails."""
    email_digest = compute_digest(settings, "email", email)
    for key, limit in (
        (f"sign-in:client:{client_key}", settings.sign_in_requests_per_client_per_hour),
        (f"sign-in:email:{email_digest}", settings.sign_in_requests_per_address_per_hour),
    ):
        await enforce_rate_limit(engine, key, limit, REQUEST_WINDOW)

    now = datetime.now(UTC)
    async with AsyncSession(engine) as session:
        if stored := await session.get(SignInCode, email_digest):
            check_failure_count(stored, now)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    await mail_code(mailer, email, code)

    code_columns = {
        "code_digest": compute_digest(settings, "code", email, code),
        "expires_at": now + CODE_LIFETIME,
        "attempt_count": 0,
    }
    statement = (
        insert(SignInCode)
        .values(email_digest=email_digest, failure_count=0, failures_expire_at=now, **code_columns)
        .on_conflict_do_update(index_elements=[SignInCode.email_digest], set_=code_columns)
    )
    async with engine.begin() as connection:
        await connection.execute(statement)


async def redeem_code(engine: AsyncEngine, settings: Settings, email: str, code: str) -> Session:
    """Use up `code` and return a session, creating the account on first sign-in."""
    email_digest = compute_digest(settings, "email", email)
    async with AsyncSession(engine, expire_on_commit=False) as session:
        # The row lock makes parallel guesses count one after another.
        stored = await session.get(SignInCode, email_digest, with_for_update=True)
        now = datetime.now(UTC)
        if stored is None or stored.code_digest is None or stored.expires_at <= now:
            raise CodeExpiredError("The email address has no unused, unexpired code")
        check_attempt_limits(stored, now)

        code_digest = compute_digest(settings, "code", email, code)
        if not hmac.compare_digest(stored.code_digest, code_digest):
            count_failure(stored, now)
            # Raising first would roll the counts back.
            await session.commit()
            check_attempt_limits(stored, now)
            raise WrongCodeError("code does not match the latest code sent to the email address")

        stored.code_digest = None
        account_id = await get_or_create_account_id(await session.connection(), email)
        await session.commit()
    return Session(token=create_token(settings, account_id), user_id=account_id, email=email)


def delete_expired_codes(connection: Connection) -> None:
    now = datetime.now(UTC)
    connection.execute(
        delete(SignInCode).where(SignInCode.expires_at <= now, SignInCode.failures_expire_at <= now)
    )
