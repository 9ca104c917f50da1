"""The AI routes. They need no account and do not read the Authorization header."""

from typing import Annotated

from fastapi import APIRouter, Depends

from app.ai.errors import (
    AiInvalidOutputError,
    AiNotConfiguredError,
    AiRefusedError,
    AiTimeoutError,
    AiUnavailableError,
    UnreadablePhotoError,
)
from app.ai.schemas import Classification, Plan, PlanRequest, ReviseRequest, Revision, SortRequest
from app.ai.service import AiService
from app.errors import describe_errors
from app.media.errors import MediaNotFoundError
from app.rate_limits.service import RateLimitedError

AI_ERROR_TYPES = (
    AiNotConfiguredError,
    AiUnavailableError,
    AiInvalidOutputError,
    AiTimeoutError,
    AiRefusedError,
    RateLimitedError,
)

router = APIRouter(prefix="/ai", tags=["ai"])

AiServiceDependency = Annotated[AiService, Depends()]


@router.post(
    "/sort", responses=describe_errors(*AI_ERROR_TYPES, UnreadablePhotoError, MediaNotFoundError)
)
async def sort_capture(request: SortRequest, service: AiServiceDependency) -> Classification:
    """Split text, photos or both into tasks and wins. The photos are deleted in every outcome."""
    return await service.sort_capture(request)


@router.post("/plan", responses=describe_errors(*AI_ERROR_TYPES))
async def generate_plan(request: PlanRequest, service: AiServiceDependency) -> Plan:
    """Return the steps to add after a task's existing steps."""
    return await service.generate_plan(request)


@router.post("/revise", responses=describe_errors(*AI_ERROR_TYPES))
async def revise_plan(request: ReviseRequest, service: AiServiceDependency) -> Revision:
    """Return a task's undone steps after the described change. Done steps are never returned."""
    return await service.revise_plan(request)
