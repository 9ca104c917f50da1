"""Sorting and planning: rate limits, the timeout, the retry and checks on the provider's output."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import TypeVar

from app.ai.errors import AiInvalidOutputError, AiTimeoutError, UnreadablePhotoError
from app.ai.provider import Provider, ProviderDependency, require_provider
from app.ai.rate_limits import enforce_ai_rate_limits
from app.ai.revisions import sanitize_revision
from app.ai.schemas import (
    MAX_CAPTURE_ITEMS,
    MAX_STEPS_PER_TASK,
    Classification,
    Plan,
    PlanRequest,
    ReviseRequest,
    Revision,
    SortRequest,
)
from app.dependencies import EngineDependency, SettingsDependency
from app.errors import ApiError, PayloadTooLargeError
from app.media.service import consume_photos
from app.rate_limits.service import ClientKeyDependency

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


@dataclass
class AiService:
    """The AI operations of one request. FastAPI injects the fields."""

    provider: ProviderDependency
    engine: EngineDependency
    settings: SettingsDependency
    client_key: ClientKeyDependency

    async def sort_capture(self, request: SortRequest) -> Classification:
        # Consuming the photos first deletes them whatever happens next.
        photos = await consume_photos(self.engine, request.media_ids)
        output = await self.call_provider(
            lambda provider: provider.classify_capture(request, photos)
        )

        item_count = len(output.tasks) + len(output.wins)
        if photos and item_count == 0:
            raise UnreadablePhotoError(f"No readable text in photo_count={len(photos)}")
        # A partial result would silently omit the tasks of the unreadable photos.
        if photos and output.unreadable_photo_numbers:
            raise UnreadablePhotoError(
                f"No readable text in photo_numbers={output.unreadable_photo_numbers}"
            )
        if item_count > MAX_CAPTURE_ITEMS:
            raise PayloadTooLargeError(
                f"item_count={item_count} exceeds MAX_CAPTURE_ITEMS={MAX_CAPTURE_ITEMS}"
            )
        return Classification(tasks=output.tasks, wins=output.wins, questions=output.questions)

    async def generate_plan(self, request: PlanRequest) -> Plan:
        plan = await self.call_provider(lambda provider: provider.generate_plan(request))
        return Plan(steps=plan.steps[: MAX_STEPS_PER_TASK - len(request.steps)])

    async def revise_plan(self, request: ReviseRequest) -> Revision:
        revision = await self.call_provider(lambda provider: provider.revise_plan(request))
        return sanitize_revision(revision, request.steps)

    async def call_provider(self, operation: Callable[[Provider], Awaitable[Result]]) -> Result:
        provider = require_provider(self.provider)
        await enforce_ai_rate_limits(self.engine, self.settings, self.client_key, "ai")
        try:
            return await run_with_retry(
                lambda: operation(provider), self.settings.ai_timeout_seconds
            )
        except ApiError as error:
            logger.warning("Provider call failed with %s: %s", error.code, error.detail)
            raise


async def run_with_retry(
    attempt: Callable[[], Awaitable[Result]], timeout_seconds: float
) -> Result:
    """Run `attempt`, and once more after invalid output. `timeout_seconds` covers both runs."""
    try:
        async with asyncio.timeout(timeout_seconds):
            try:
                return await attempt()
            except AiInvalidOutputError as error:
                logger.warning("Retrying provider call: %s", error.detail)
            return await attempt()
    except TimeoutError:
        raise AiTimeoutError(f"Provider exceeded AI_TIMEOUT_SECONDS={timeout_seconds:g}") from None
