"""Runs the production entry points as child processes. Pytest captures their output."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

from httpx2 import AsyncClient, Limits

from tests.support.concurrency import TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_module(arguments, environment, directory, **popen_options):
    """Run `python -m` in `directory`, which is where it finds the tyresetu package."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        env={**os.environ, **environment},
        cwd=directory,
        start_new_session=True,
        **popen_options,
    ) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_api_process(environment, directory=SERVER_DIRECTORY):
    """Yield the port. It already accepts connections, which wait until the API has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor, port = listener.fileno(), listener.getsockname()[1]
        factory = "tyresetu.main:create_production_app"
        arguments = ["uvicorn", "--factory", factory, "--fd", str(descriptor)]
        with run_module(arguments, environment, directory, pass_fds=[descriptor]):
            listener.close()
            yield port


def run_worker_process(environment, directory=SERVER_DIRECTORY):
    arguments = ["celery", "--app", "tyresetu.worker", "worker", "--beat", "--concurrency", "1"]
    return run_module(arguments, environment, directory)


def create_process_client(port, headers=None):
    """The client keeps no connection between requests, so it needs no closing."""
    return AsyncClient(
        base_url=f"http://127.0.0.1:{port}",
        headers=headers,
        limits=Limits(max_keepalive_connections=0),
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )
