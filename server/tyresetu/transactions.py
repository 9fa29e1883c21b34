"""Transactions for code that runs outside a request: jobs and commands."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from tyresetu.adapters import Adapters
from tyresetu.context import ServiceContext
from tyresetu.core.database import create_database_engine, create_session_factory
from tyresetu.core.settings import Settings


@asynccontextmanager
async def open_transaction(settings: Settings, adapters: Adapters) -> AsyncIterator[ServiceContext]:
    """Connect for one transaction. Commit when the block returns; roll back when it raises."""
    engine = create_database_engine(settings.database_url, pool_size=1)
    try:
        async with create_session_factory(engine).begin() as session:
            yield ServiceContext(session, adapters.clock(), settings, adapters)
    finally:
        await engine.dispose()
