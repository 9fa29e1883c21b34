"""Every request here is rolled back, so the tests of a module share one scenario."""

import json
import re
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker

from tests.support.application import create_test_adapters, reset_app
from tests.support.factories import Factory
from tests.support.fakes import FakeClock
from tests.support.scenario import create_scenario
from tyresetu.authorization.tokens import Registrant
from tyresetu.media.urls import build_media_url


@pytest.fixture(scope="module")
async def app(running_app, settings):
    adapters = create_test_adapters(settings, FakeClock())
    # A rollback would not restore deleted files.
    adapters.media_storage.delete_files = AsyncMock()
    return await reset_app(running_app, settings, adapters)


@pytest.fixture(scope="module")
def factory(app):
    return Factory(app.state.session_factory, app.state.adapters)


@pytest.fixture(scope="module")
async def scenario(factory):
    return await create_scenario(factory)


@pytest.fixture
def resolve_case(scenario, factory):
    """Return the method, URL and body of a `RouteCase`, with its placeholders filled in."""

    async def create_own_upload(caller):
        uploader = scenario.callers["expert"]
        if isinstance(caller, Registrant):
            return await factory.create_media(
                uploader, uploader_id=None, uploader_phone=caller.phone
            )
        return await factory.create_media(caller or uploader)

    async def fill_placeholders(case, caller):
        method, path = case.route.split()
        template = json.dumps([case.url or path, case.body])
        values = dict(scenario.values)
        if "{own_upload_url}" in template:
            values["own_upload_url"] = build_media_url((await create_own_upload(caller)).id)
        url, body = json.loads(re.sub(r"{(\w+)}", lambda match: values[match[1]], template))
        return method, url, body

    return fill_placeholders


@pytest.fixture
def send_and_roll_back(app, session_factory, create_client):
    """Send a request inside an outer transaction, so that it leaves the scenario unchanged."""

    async def send_request(caller, method, url, **options):
        async with session_factory().bind.connect() as connection:
            await connection.begin()
            app.state.session_factory = async_sessionmaker(connection, expire_on_commit=False)
            try:
                return await create_client(caller).request(method, url, **options)
            finally:
                app.state.session_factory = session_factory

    return send_request
