from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.api import list_all_items, post_follow_up
from tests.support.concurrency import wait_until
from tests.support.live_updates import LiveConnector, build_event
from tests.support.processes import run_worker_process
from tests.support.server import serve_on_loopback
from tyresetu.core.clock import get_india_date, get_system_time
from tyresetu.jobs.broker import create_broker_queue
from tyresetu.jobs.celery_app import INTERVAL_SECONDS_BY_JOB

SELECT_CONSUMED_MESSAGE_IDS = text("SELECT id FROM kombu_message WHERE NOT visible")


@pytest.fixture
async def overdue_lead(create_client, factory, team, clock):
    """A lead whose reminder became due while no worker was running."""
    clock.now = get_system_time()
    lead = await factory.create_lead(team.expert)
    yesterday = get_india_date(clock()) - timedelta(days=1)
    await post_follow_up(create_client(team.expert), lead.id, nextDate=yesterday.isoformat())
    return lead


async def test_two_workers_deliver_a_due_reminder_once(
    app, environment, overdue_lead, create_client, fetch_all, team
):
    client = create_client(team.expert)
    create_broker_queue(environment["DATABASE_URL"])

    async def have_both_workers_run():
        return len(await fetch_all(SELECT_CONSUMED_MESSAGE_IDS)) >= 2 * len(INTERVAL_SECONDS_BY_JOB)

    async with serve_on_loopback(app) as port, LiveConnector(app, port) as connector:
        socket = await connector.subscribe_user(team.expert)
        with run_worker_process(environment), run_worker_process(environment):
            [event] = await wait_until(socket.drain_events)
            await client.post("/notifications/acknowledgements", json={"ids": event["ids"]})
            await wait_until(have_both_workers_run)
        later_events = await socket.drain_events()

    [item] = await list_all_items(client, "/notifications")
    assert (item["type"], item["leadId"]) == ("follow_up_due", str(overdue_lead.id))
    assert [event, *later_events] == [build_event("notification_pending", item["id"])]
