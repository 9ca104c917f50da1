"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.ai.provider import Provider, create_provider
from app.ai.router import router as ai_router
from app.auth.mailer import Mailer, create_mailer
from app.auth.router import router as auth_router
from app.body_limit import MEGABYTE, BodyLimitMiddleware
from app.config import Settings
from app.database import create_database_engine
from app.errors import register_error_handlers
from app.media.router import router as media_router
from app.sync.notifications import ChangeListener
from app.sync.router import router as sync_router
from app.system.router import router as system_router

# /media leaves room for the multipart framing around a 10 MB photo.
MAX_BODY_BYTES_BY_PATH = {"/media": 11 * MEGABYTE, "/sync": 8 * MEGABYTE}


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.change_listener.listen_in_background():
        yield
    await app.state.engine.dispose()


def create_app(settings: Settings, provider: Provider | None, mailer: Mailer | None) -> FastAPI:
    app = FastAPI(
        title="Quadrille API",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation pages load scripts from a CDN, and telemetry would export request data.
        docs_url=None,
        redoc_url=None,
        telemetry={"auto_configure": False},
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.change_listener = ChangeListener(settings.database_url)
    app.state.provider = provider
    app.state.mailer = mailer

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    for router in (system_router, ai_router, media_router, auth_router, sync_router):
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    """Entry point for `uvicorn --factory app.main:create_production_app`."""
    settings = Settings()
    return create_app(settings, create_provider(settings), create_mailer(settings))
