"""Entry point of the API: `uvicorn --factory app.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from app.core.body_limit import BodyLimitMiddleware
from app.core.cache_control import NoStoreMiddleware
from app.core.clock import Clock, SystemClock
from app.core.discovery import import_domain_modules
from app.core.error_handlers import add_error_handlers
from app.core.errors import ErrorResponse
from app.core.logs import configure_json_logging
from app.core.request_log import RequestLogMiddleware
from app.core.settings import check_production_settings, get_settings
from app.realtime.hub import Hub
from app.writes.dependencies import add_replay_handler


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings = get_settings()
    check_production_settings(settings)
    if settings.environment == "production":
        configure_json_logging()
    app.state.hub = Hub()
    yield
    await app.state.hub.close()


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(clock: Clock | None = None) -> FastAPI:
    app = FastAPI(
        title="Someday Isles API",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=build_operation_id,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
        # Both pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.clock = clock or SystemClock()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    add_replay_handler(app)
    for module in import_domain_modules("*router"):
        app.include_router(module.router)
    app.mount("/static", StaticFiles(packages=[("app.pages", "static")]))
    return app
