"""The development entry of the API: `python -m dev.serve --help`."""

import asyncio
import shutil
from dataclasses import replace
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.console_sms_sender import ConsoleSmsSender
from dev.database import create_database_if_missing, drop_database
from dev.environment import DATA_DIRECTORY, get_database_name, load_dev_settings
from dev.router import router
from dev.seed.programme import seed_empty_database
from tyresetu.adapters import create_production_adapters
from tyresetu.core.logging import configure_logging
from tyresetu.core.settings import Settings
from tyresetu.main import create_app
from tyresetu.migrations import upgrade_database

SHUTDOWN_TIMEOUT_SECONDS = 2


def create_dev_app(settings: Settings) -> FastAPI:
    adapters = replace(create_production_adapters(settings), sms_sender=ConsoleSmsSender())
    app = create_app(settings, adapters)
    app.include_router(router)
    # The browser preview has another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def prepare_database(database_url: str, *, reset: bool) -> None:
    database_name = get_database_name(database_url)
    try:
        if reset:
            drop_database(database_url)
            shutil.rmtree(DATA_DIRECTORY / database_name, ignore_errors=True)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot open or create the database {database_name}: start PostgreSQL, or set"
            f" DATABASE_URL=postgresql://USER:PASSWORD@HOST/{database_name} ({cause})"
        ) from None
    upgrade_database(database_url)


def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    seed: Annotated[bool, typer.Option(help="Add sample data if there are no users.")] = True,
    reset: Annotated[bool, typer.Option(help="First drop the database and its media.")] = False,
) -> None:
    """Create, migrate and seed the database of DATABASE_URL, then serve the API."""
    settings = load_dev_settings()
    configure_logging(settings.log_level)
    prepare_database(settings.database_url, reset=reset)
    if seed:
        asyncio.run(seed_empty_database(settings, create_production_adapters(settings)))
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=port,
        log_config=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    typer.run(serve_api)
