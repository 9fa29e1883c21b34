import asyncio
import json
from contextlib import AsyncExitStack, suppress

import pytest
from websockets import ConnectionClosed, connect

from tests.support.api import read_json
from tests.support.route_cases import IN_SCOPE
from tests.support.scenario import SIGNED_IN_CALLERS, create_scenario
from tests.support.server import serve_on_loopback
from tyresetu.live_updates.publisher import publish_event
from tyresetu.live_updates.schemas import LiveEventType


@pytest.fixture
async def scenario(factory):
    return await create_scenario(factory)


@pytest.fixture
async def sockets(app, scenario, create_client):
    """Connect as every caller, and yield the sockets that the server accepted."""
    accepted_sockets = {}
    async with serve_on_loopback(app) as port, AsyncExitStack() as exit_stack:
        for name, caller in scenario.callers.items():
            token = create_client(caller).headers.get("Authorization", "").removeprefix("Bearer ")
            socket = await exit_stack.enter_async_context(
                connect(f"ws://127.0.0.1:{port}/live", proxy=None)
            )
            await socket.send(json.dumps({"token": token}))
            with suppress(ConnectionClosed):
                await socket.recv()
                accepted_sockets[name] = socket
        yield accepted_sockets


@pytest.fixture
def collect_recipients(sockets, scenario, create_client, session_factory):
    """Post as the leader, and return the callers who received each type of event."""

    async def post_and_collect(path, body):
        client = create_client(scenario.callers["leader"])
        read_json(await client.post(path.format(**scenario.values), json=body))
        # Events arrive in commit order, so this one marks the end.
        async with session_factory.begin() as session:
            user_ids = [scenario.callers[name].id for name in sockets]
            publish_event(session, LiveEventType.READY, user_ids=user_ids)
        recipients = {}
        async with asyncio.timeout(20):
            for name, socket in sockets.items():
                while (event_type := json.loads(await socket.recv())["type"]) != "ready":
                    recipients.setdefault(event_type, set()).add(name)
        return recipients

    return post_and_collect


def test_socket_admits_only_signed_in_callers(sockets):
    assert set(sockets) == SIGNED_IN_CALLERS


async def test_lead_change_reaches_only_the_scope_of_the_lead(collect_recipients):
    recipients = await collect_recipients("/leads/{lead_id}/closure", {"reason": "No reply"})

    assert recipients == {"lead_changed": IN_SCOPE}


async def test_sale_decision_reaches_only_the_scope_of_the_sale(collect_recipients):
    recipients = await collect_recipients("/sales/{sale_id}/review", {"decision": "approve"})

    assert recipients == {
        "sale_changed": IN_SCOPE,
        "lead_changed": IN_SCOPE,
        "notification_pending": {"expert", "dealer"},
    }


async def test_previous_dealer_learns_only_of_the_removal(collect_recipients, scenario):
    body = {"dealerId": scenario.values["other_dealer_id"]}

    assert await collect_recipients("/leads/{lead_id}/allotment", body) == {
        "lead_changed": {"expert", "leader", "admin", "other_dealer"},
        "lead_removed": {"dealer"},
        "notification_pending": {"other_dealer"},
    }
