"""FastAPI dependencies that every feature uses."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from app.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


SettingsDependency = Annotated[Settings, Depends(get_settings)]

# Routes take the engine rather than a session, so a connection is held only for one transaction.
EngineDependency = Annotated[AsyncEngine, Depends(get_engine)]
