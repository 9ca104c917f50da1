import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi import APIRouter, UploadFile

from app.ai.errors import AiNotConfiguredError
from app.ai.provider import ProviderDependency, require_provider
from app.ai.rate_limits import enforce_ai_rate_limits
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
from app.rate_limits.service import ClientKeyDependency, RateLimitedError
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
    await enforce_ai_rate_limits(engine, settings, client_key, "media")
    content = await asyncio.get_running_loop().run_in_executor(
        image_executor, lambda: normalize_photo(file.file.read())
    )
    return UploadResponse(media_id=await store_photo(engine, content))
