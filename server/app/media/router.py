import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from fastapi import APIRouter, UploadFile

from app.ai.errors import AiNotConfiguredError
from app.ai.provider import ProviderDependency, require_provider
from app.ai.schemas import MAX_CAPTURE_PHOTOS
from app.dependencies import EngineDependency, SettingsDependency
from app.errors import describe_errors
from app.media.errors import (
    CorruptImageError,
    EmptyFileError,
    ImageTooLargeError,
    UnsupportedImageError,
)
from app.media.images import normalize_photo
from app.media.service import store_photo
from app.rate_limits.service import ClientKeyDependency, RateLimitedError, enforce_rate_limit
from app.schemas import ApiModel

router = APIRouter(tags=["media"])

# Keeps decoding off the event loop; the worker count bounds the memory of concurrent uploads.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


class UploadResponse(ApiModel):
    media_id: str


@router.post(
    "/media",
    responses=describe_errors(
        EmptyFileError,
        UnsupportedImageError,
        CorruptImageError,
        ImageTooLargeError,
        RateLimitedError,
        AiNotConfiguredError,
    ),
)
async def upload_photo(
    file: UploadFile,
    provider: ProviderDependency,
    engine: EngineDependency,
    settings: SettingsDependency,
    client_key: ClientKeyDependency,
) -> UploadResponse:
    """Hold a JPEG of at most 10 MB and 50 megapixels for one sort request within 10 minutes."""
    require_provider(provider)
    await enforce_rate_limit(
        engine, f"media:{client_key}", settings.ai_requests_per_minute, timedelta(minutes=1)
    )
    await enforce_rate_limit(
        engine, "media:global", settings.ai_requests_per_day * MAX_CAPTURE_PHOTOS, timedelta(days=1)
    )
    content = await asyncio.get_running_loop().run_in_executor(
        image_executor, lambda: normalize_photo(file.file.read())
    )
    return UploadResponse(media_id=await store_photo(engine, content))
