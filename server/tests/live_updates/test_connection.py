import pytest

from tests.support.administration import patch_user
from tests.support.api import post_lead
from tests.support.live_updates import build_event
from tyresetu.live_updates import router


@pytest.mark.parametrize("message", ['{"token": "unknown"}', "{}", "text", b"bytes"])
async def test_first_message_must_hold_a_valid_token(connector, message):
    socket = await connector.open_socket()

    await socket.connection.send(message)

    assert await socket.receive_close_frame() == (4401, "invalid_token")


async def test_socket_without_a_first_message_times_out(connector, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await connector.open_socket()

    assert await socket.receive_close_frame() == (1013, "")


async def test_inactive_user_cannot_subscribe(connector, factory):
    socket = await connector.open_socket(await factory.create_user("dealer", status="inactive"))

    assert await socket.receive_close_frame() == (4401, "inactive")


async def test_idle_socket_gets_heartbeats(connector, team, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    socket = await connector.subscribe_user(team.expert)

    assert await socket.receive_event() == build_event("heartbeat")


async def test_open_socket_holds_no_database_connection(connector, connection_pool, team):
    await connector.subscribe_user(team.expert)

    assert connection_pool.checkedout() == 0


async def test_deactivation_closes_the_socket(connector, admin_client, team):
    socket = await connector.subscribe_user(team.expert)

    await patch_user(admin_client, team.expert, status="inactive")

    assert await socket.receive_close_frame() == (4401, "inactive")


async def test_phone_change_closes_the_socket(connector, admin_client, team):
    socket = await connector.subscribe_user(team.expert)

    await patch_user(admin_client, team.expert, phone="9876500011")

    assert await socket.receive_close_frame() == (4401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_own_revocation_closes_the_socket(connector, create_client, team, method, path):
    socket = await connector.subscribe_user(team.expert)

    await create_client(team.expert).request(method, path)

    assert await socket.receive_close_frame() == (4401, "invalid_token")


async def test_expired_token_gets_no_further_event(connector, create_client, team, clock):
    socket = await connector.subscribe_user(team.dealer)
    clock.advance(days=60)

    await post_lead(create_client(team.expert))

    assert await socket.receive_close_frame() == (4401, "invalid_token")


async def test_role_change_makes_the_client_reconnect(connector, admin_client, factory):
    other_admin = await factory.create_user("admin")
    socket = await connector.subscribe_user(other_admin)

    await patch_user(admin_client, other_admin, role="dealer")

    assert await socket.receive_event() == build_event("account_changed", other_admin.id)
    assert await socket.receive_close_frame() == (1012, "")
