from http import HTTPStatus

from app.errors import ApiError


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class WrongCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "wrong_code"


class CodeExpiredError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_expired"


class TooManyAttemptsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_attempts"


class SignInLockedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "sign_in_locked"


class MailUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"
