import socket

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import select

from dev.seed.programme import seed_empty_database
from dev.serve import create_dev_app, prepare_database
from tests.support.api import assert_error, read_json
from tyresetu.models import Lead, PointsEntry, Sale, User


@pytest.fixture
def dev_client(settings, session_factory):
    app = create_dev_app(settings)
    app.state.session_factory = session_factory
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")


async def test_seed_covers_every_role_and_status(settings, adapters, fetch_all):
    await seed_empty_database(settings, adapters)

    for column in (User.role, User.status, Lead.status, Sale.status, PointsEntry.reason):
        assert set(await fetch_all(select(column))) == set(column.type.enum_class)


async def test_database_with_a_user_is_not_seeded(settings, adapters, admin, fetch_all):
    await seed_empty_database(settings, adapters)

    assert await fetch_all(select(User.id)) == [admin.id]


async def test_served_code_signs_in(dev_client, admin):
    body = {"phone": admin.phone}
    await dev_client.post("/auth/otp/request", json=body)
    code = read_json(await dev_client.get("/dev/otp", params=body))["code"]

    response = await dev_client.post("/auth/otp/verify", json=body | {"code": code})

    assert read_json(response)["role"] == "admin"


async def test_production_app_has_no_dev_routes(create_client, admin):
    response = await create_client().post("/dev/tokens", json={"phone": admin.phone})

    assert_error(response, 404, "not_found")


def test_unreachable_database_gives_one_line():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/unreachable"

        with pytest.raises(SystemExit, match=r"\A.*start PostgreSQL, or set DATABASE_URL.*\Z"):
            prepare_database(database_url, reset=False)
