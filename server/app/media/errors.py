from http import HTTPStatus

from app.errors import ApiError


class EmptyFileError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "empty_file"


class UnsupportedImageError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_image"


class CorruptImageError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "corrupt_image"


class ImageTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "image_too_large"


class MediaNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "media_not_found"
