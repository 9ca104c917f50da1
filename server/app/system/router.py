"""The health check and the app's remote configuration."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import EngineDependency, SettingsDependency
from app.errors import describe_errors
from app.schemas import ApiModel

router = APIRouter(tags=["system"], responses=describe_errors())


class HealthResponse(ApiModel):
    status: Literal["ok"]


class ConfigResponse(ApiModel):
    premium_enabled: bool


@router.get("/health")
async def check_health(engine: EngineDependency) -> HealthResponse:
    """Succeed if PostgreSQL answers a query."""
    async with engine.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")


@router.get("/config")
async def get_config(settings: SettingsDependency) -> ConfigResponse:
    """Return the flags that the app caches."""
    return ConfigResponse(premium_enabled=settings.premium_enabled)
