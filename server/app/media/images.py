"""Validation and normalization of uploaded photos."""

from io import BytesIO

from PIL import Image, ImageOps

from app.body_limit import MEGABYTE
from app.errors import PayloadTooLargeError
from app.media.errors import (
    CorruptImageError,
    EmptyFileError,
    ImageTooLargeError,
    UnsupportedImageError,
)

MAX_UPLOAD_BYTES = 10 * MEGABYTE
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 2000
JPEG_QUALITY = 85
JPEG_SIGNATURE = b"\xff\xd8\xff"


def normalize_photo(content: bytes) -> bytes:
    """Return the JPEG `content` upright, within MAX_EDGE_PIXELS and without metadata."""
    validate_upload(content)
    try:
        image = decode_upright_image(content)
    except Image.DecompressionBombError:
        raise ImageTooLargeError(f"pixel_count exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}") from None
    except Exception:
        # Besides OSError, Pillow raises IndexError, TypeError and others for malformed EXIF data.
        raise CorruptImageError("file is a truncated or corrupt JPEG") from None

    # Pillow copies the JPEG comment from `info` to the output.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def validate_upload(content: bytes) -> None:
    if not content:
        raise EmptyFileError("file has byte_count=0")
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(
            f"byte_count={len(content)} exceeds MAX_UPLOAD_BYTES={MAX_UPLOAD_BYTES}"
        )
    if not content.startswith(JPEG_SIGNATURE):
        raise UnsupportedImageError("file is not a JPEG")


def decode_upright_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        scale = min(1, MAX_EDGE_PIXELS / max(image.size))
        size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
        # draft() makes the decoder downscale by a power of two, which saves most of the memory.
        image.draft("RGB", size)
        return ImageOps.exif_transpose(image.resize(size)).convert("RGB")
