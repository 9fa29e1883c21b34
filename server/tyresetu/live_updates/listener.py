"""Feeds a process's hub from one dedicated LISTEN connection."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
from psycopg import sql
from pydantic import ValidationError

from tyresetu.live_updates.hub import LiveHub
from tyresetu.live_updates.publisher import CHANNEL
from tyresetu.live_updates.schemas import EventEnvelope

logger = logging.getLogger(__name__)

APPLICATION_NAME = "tyresetu-listener"
RECONNECT_DELAY_SECONDS = 1


@asynccontextmanager
async def run_listener(database_url: str) -> AsyncIterator[LiveHub]:
    """Yield a hub once the first connection attempt has ended, whether or not it succeeded."""
    hub = LiveHub()
    first_attempt_ended = asyncio.Event()
    task = asyncio.create_task(forward_events(database_url, hub, first_attempt_ended))
    try:
        await first_attempt_ended.wait()
        yield hub
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def forward_events(
    database_url: str, hub: LiveHub, first_attempt_ended: asyncio.Event
) -> None:
    while True:
        try:
            async with await open_connection(database_url) as connection:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
                # PostgreSQL does not keep the events published while nothing was listening.
                hub.broadcast_resync()
                first_attempt_ended.set()
                async for message in connection.notifies():
                    hub.dispatch_envelope(EventEnvelope.model_validate_json(message.payload))
        except (psycopg.Error, ValidationError) as error:
            logger.warning("Live event listener reconnecting after an error: %s", error)
        finally:
            first_attempt_ended.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def open_connection(database_url: str) -> psycopg.AsyncConnection:
    # The connection sends no queries, so only TCP keepalives detect an unreachable server.
    return await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=5,
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    )
