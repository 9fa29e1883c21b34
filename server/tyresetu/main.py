import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES
from uvicorn.config import STARTUP_FAILURE

from tyresetu.account.router import router as account_router
from tyresetu.adapters import Adapters, create_production_adapters
from tyresetu.audit_log.router import router as audit_log_router
from tyresetu.auth.router import router as auth_router
from tyresetu.core.database import create_database_engine, create_session_factory
from tyresetu.core.error_handlers import register_error_handlers
from tyresetu.core.logging import configure_logging
from tyresetu.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from tyresetu.core.schemas import ErrorResponse
from tyresetu.core.settings import Settings, SettingsError, load_settings
from tyresetu.dashboard.router import router as dashboard_router
from tyresetu.dealer_mappings.router import router as dealer_mappings_router
from tyresetu.health import router as health_router
from tyresetu.leads.router import router as leads_router
from tyresetu.live_updates.listener import run_listener
from tyresetu.live_updates.router import router as live_updates_router
from tyresetu.media.router import router as media_router
from tyresetu.media.urls import MEDIA_PATH
from tyresetu.notifications.router import router as notifications_router
from tyresetu.points.router import router as points_router
from tyresetu.registrations.router import router as registrations_router
from tyresetu.reports.router import router as reports_router
from tyresetu.sales.router import router as sales_router
from tyresetu.team.router import router as team_router
from tyresetu.territories.router import router as territories_router
from tyresetu.users.router import router as users_router

ROUTERS = (
    health_router,
    auth_router,
    account_router,
    media_router,
    leads_router,
    dashboard_router,
    sales_router,
    points_router,
    notifications_router,
    live_updates_router,
    team_router,
    reports_router,
    registrations_router,
    users_router,
    territories_router,
    dealer_mappings_router,
    audit_log_router,
)


@asynccontextmanager
async def open_database_connections(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    app.state.session_factory = create_session_factory(engine)
    try:
        async with run_listener(settings.database_url) as hub:
            app.state.live_hub = hub
            yield
    finally:
        await engine.dispose()


def build_api() -> FastAPI:
    """Assemble routes and middleware. The result describes the API; `create_app` makes it run."""
    app = FastAPI(
        title="TyreSetu API",
        version="1.0.0",
        lifespan=open_database_connections,
        # The interactive pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, upload_path=MEDIA_PATH)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=5,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.adapters = adapters
    return app


def create_production_app() -> FastAPI:
    try:
        settings = load_settings()
    except SettingsError as error:
        print(error, file=sys.stderr)
        # After any other exit status, Uvicorn would restart the worker process indefinitely.
        sys.exit(STARTUP_FAILURE)
    configure_logging(settings.log_level)
    return create_app(settings, create_production_adapters(settings))
