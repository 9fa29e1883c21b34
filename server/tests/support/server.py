import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_on_loopback(app, **uvicorn_options):
    """Serve an already started `app` with Uvicorn and yield its port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, **uvicorn_options))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            await task
