"""The interface of an AI provider, its factory and its FastAPI dependency."""

from collections.abc import Sequence
from typing import Annotated, Protocol

from fastapi import Depends, Request

from app.ai.errors import AiNotConfiguredError
from app.ai.openai_provider import OpenAiProvider
from app.ai.schemas import ClassifierOutput, Plan, PlanRequest, ReviseRequest, Revision, SortRequest
from app.config import Settings


class Provider(Protocol):
    """Each method makes one attempt without a timeout, and raises an ApiError if it fails."""

    async def classify_capture(
        self, request: SortRequest, photos: Sequence[bytes]
    ) -> ClassifierOutput: ...

    async def generate_plan(self, request: PlanRequest) -> Plan: ...

    async def revise_plan(self, request: ReviseRequest) -> Revision: ...


def create_provider(settings: Settings) -> Provider | None:
    if not settings.ai_base_url or not settings.ai_model:
        return None
    api_key = settings.ai_api_key.get_secret_value() if settings.ai_api_key else None
    return OpenAiProvider(settings.ai_base_url, settings.ai_model, api_key)


def require_provider(provider: Provider | None) -> Provider:
    if provider is None:
        raise AiNotConfiguredError("AI_BASE_URL and AI_MODEL are not set")
    return provider


async def get_provider(request: Request) -> Provider | None:
    provider: Provider | None = request.app.state.provider
    return provider


ProviderDependency = Annotated[Provider | None, Depends(get_provider)]
