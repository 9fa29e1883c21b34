from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from tyresetu.context import ServiceContext


async def open_context(request: Request) -> AsyncIterator[ServiceContext]:
    """Commit when the route returns; roll back when it raises."""
    state = request.app.state
    async with state.session_factory() as session:
        yield ServiceContext(session, state.adapters.clock(), state.settings, state.adapters)
        await session.commit()


# The function scope commits before the response is sent, so a failed commit is never a success.
Context = Annotated[ServiceContext, Depends(open_context, scope="function")]
