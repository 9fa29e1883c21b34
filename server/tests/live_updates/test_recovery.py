import asyncio

import psycopg
import pytest
from sqlalchemy import text

from tests.support.administration import list_field, patch_user
from tests.support.api import post_lead, read_json
from tests.support.live_updates import build_event
from tyresetu.jobs.notifications import redeliver_notifications
from tyresetu.live_updates import listener

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    " AND backend_type = 'client backend' AND application_name LIKE :application_name"
)


@pytest.fixture
def disconnect_listener(fetch_all, monkeypatch):
    """End the LISTEN connection and refuse new ones until `monkeypatch.undo()`."""
    connection_refused = asyncio.Event()

    async def refuse_connection(_database_url):
        connection_refused.set()
        raise psycopg.OperationalError("connection refused")

    async def terminate_connection():
        monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0.01)
        monkeypatch.setattr(listener, "open_connection", refuse_connection)
        name = listener.APPLICATION_NAME
        await fetch_all(TERMINATE_CONNECTIONS.bindparams(application_name=name))
        await connection_refused.wait()

    return terminate_connection


async def test_events_resume_after_all_connections_are_lost(
    connector, create_client, fetch_all, team
):
    socket = await connector.subscribe_user(team.leader)

    await fetch_all(TERMINATE_CONNECTIONS.bindparams(application_name="%"))

    assert await socket.receive_event() == build_event("resync")
    lead = read_json(await post_lead(create_client(team.expert)))
    assert await socket.drain_events() == [build_event("lead_changed", lead["id"])]


async def test_deactivation_during_an_outage_closes_the_socket_afterwards(
    connector, disconnect_listener, admin_client, team, monkeypatch
):
    socket = await connector.subscribe_user(team.expert)
    await disconnect_listener()

    await patch_user(admin_client, team.expert, status="inactive")
    monkeypatch.undo()

    assert await socket.receive_close_frame() == (4401, "inactive")


async def test_failed_send_is_retried_and_does_not_fail_its_action(
    connector, disconnect_listener, create_client, run_job, team, clock, monkeypatch
):
    socket = await connector.subscribe_user(team.dealer)
    await disconnect_listener()

    response = await post_lead(create_client(team.expert))
    monkeypatch.undo()
    assert await socket.receive_event() == build_event("resync")
    clock.advance(seconds=30)
    await run_job(redeliver_notifications)

    assert response.status_code == 201
    [notification_id] = await list_field(create_client(team.dealer), "/notifications", "id")
    assert await socket.drain_events() == [build_event("notification_pending", notification_id)]
