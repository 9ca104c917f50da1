"""Typed errors, and the handlers that turn every failure into `{"error", "message"}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorResponse(ApiModel):
    error: str
    message: str


class ApiError(HTTPException):
    """Base class of errors that carry their HTTP status and error code."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(self.status, message, headers)


class BadRequestError(ApiError):
    """The status and code with which FastAPI refuses a body that it cannot parse."""

    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class DatabaseUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


COMMON_ERROR_TYPES: list[type[ApiError]] = [
    BadRequestError,
    InvalidRequestError,
    PayloadTooLargeError,
    DatabaseUnavailableError,
    InternalError,
]


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of `error_types` and of the errors common to all routes."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in (*error_types, *COMMON_ERROR_TYPES):
        codes_by_status.setdefault(error_type.status.value, []).append(f"`{error_type.code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status, codes in sorted(codes_by_status.items())
    }


def create_error_response(error: HTTPException) -> JSONResponse:
    code = error.code if isinstance(error, ApiError) else HTTPStatus(error.status_code).name.lower()
    body = ErrorResponse(error=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # Each detail's `input` is omitted because it holds user text.
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return create_error_response(InvalidRequestError(message))

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("PostgreSQL operation failed with %s", type(error.orig).__name__)
        return create_error_response(DatabaseUnavailableError("PostgreSQL is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return create_error_response(InternalError(f"Unhandled {type(error).__name__}"))
