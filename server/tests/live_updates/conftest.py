import pytest

from tests.support.live_updates import LiveConnector
from tests.support.server import serve_on_loopback


@pytest.fixture(scope="module")
async def port(running_app):
    async with serve_on_loopback(running_app) as port:
        yield port


@pytest.fixture
async def connector(app, port):
    async with LiveConnector(app, port) as connector:
        yield connector
