import asyncio

from sqlalchemy import text

from tyresetu.transactions import open_transaction

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05
IS_BLOCKING_ANOTHER_SESSION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


async def wait_until(fetch_value):
    """Poll for a state that another task or process produces; return the first truthy value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if value := await fetch_value():
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def race_with_transaction(app, operation, request):
    """Run `operation(context)`, commit it once `request` waits for its locks, and return the
    response of `request`."""
    async with open_transaction(app.state.settings, app.state.adapters) as context:
        await operation(context)
        request_task = asyncio.create_task(request)

        async def is_request_blocked():
            assert not request_task.done(), "The request did not wait for the transaction"
            return await context.session.scalar(IS_BLOCKING_ANOTHER_SESSION)

        await wait_until(is_request_blocked)
    return await request_task
