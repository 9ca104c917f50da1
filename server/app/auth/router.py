from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from app.auth.accounts import delete_account
from app.auth.errors import (
    CodeExpiredError,
    MailUnavailableError,
    SignInLockedError,
    TooManyAttemptsError,
    UnauthorizedError,
    WrongCodeError,
)
from app.auth.mailer import Mailer
from app.auth.schemas import CodeRequest, Session, VerificationRequest
from app.auth.service import redeem_code, send_code
from app.auth.tokens import AccountIdDependency
from app.dependencies import EngineDependency, SettingsDependency
from app.errors import describe_errors
from app.rate_limits.service import ClientKeyDependency, RateLimitedError

router = APIRouter(tags=["auth"])


async def get_mailer(request: Request) -> Mailer | None:
    mailer: Mailer | None = request.app.state.mailer
    return mailer


@router.post(
    "/auth/request",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(RateLimitedError, SignInLockedError, MailUnavailableError),
)
async def request_code(
    body: CodeRequest,
    engine: EngineDependency,
    settings: SettingsDependency,
    mailer: Annotated[Mailer | None, Depends(get_mailer)],
    client_key: ClientKeyDependency,
) -> None:
    """Email a sign-in code. The response is the same whether or not an account exists."""
    await send_code(engine, settings, mailer, client_key, body.email)


@router.post(
    "/auth/verify",
    responses=describe_errors(
        WrongCodeError, CodeExpiredError, TooManyAttemptsError, SignInLockedError
    ),
)
async def verify_code(
    body: VerificationRequest, engine: EngineDependency, settings: SettingsDependency
) -> Session:
    """Exchange a sign-in code for a bearer token."""
    return await redeem_code(engine, settings, body.email, body.code)


@router.delete(
    "/me/data", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(UnauthorizedError)
)
async def delete_account_data(account_id: AccountIdDependency, engine: EngineDependency) -> None:
    """Delete the account and all its records, which invalidates all its tokens."""
    await delete_account(engine, account_id)
