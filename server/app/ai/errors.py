from http import HTTPStatus

from app.errors import ApiError


class AiNotConfiguredError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "ai_not_configured"


class AiUnavailableError(ApiError):
    status = HTTPStatus.BAD_GATEWAY
    code = "ai_unavailable"


class AiInvalidOutputError(ApiError):
    status = HTTPStatus.BAD_GATEWAY
    code = "ai_invalid_output"


class AiTimeoutError(ApiError):
    status = HTTPStatus.GATEWAY_TIMEOUT
    code = "ai_timeout"


class AiRefusedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "ai_refused"


class UnreadablePhotoError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "unreadable"
