import pytest
from sqlalchemy import select

from tests.support.api import post_lead
from tyresetu.jobs.notifications import redeliver_notifications
from tyresetu.models import Notification
from tyresetu.transactions import open_transaction


@pytest.fixture
async def fetch_notification(create_client, fetch_all, team):
    """Notify the dealer and return a function that reads the notification's row."""
    await post_lead(create_client(team.expert))

    async def fetch_row():
        [notification] = await fetch_all(select(Notification))
        return notification

    return fetch_row


async def test_delay_doubles_up_to_an_hour_and_attempts_end(fetch_notification, run_job, clock):
    delays_in_minutes = []
    while next_attempt_at := (await fetch_notification()).next_attempt_at:
        delays_in_minutes.append((next_attempt_at - clock()).total_seconds() / 60)
        assert delays_in_minutes[-1] > 0
        clock.now = next_attempt_at
        await run_job(redeliver_notifications)

    assert delays_in_minutes == [0.5, 1, 2, 4, 8, 16, 32, 60, 60, 60, 60]


async def test_nothing_is_redelivered_early(fetch_notification, run_job, clock):
    clock.advance(seconds=29)

    await run_job(redeliver_notifications)

    assert (await fetch_notification()).attempt_count == 1


@pytest.mark.parametrize("path", ["/notifications/acknowledgements", "/notifications/reads"])
async def test_received_notification_is_not_redelivered(
    fetch_notification, run_job, create_client, team, clock, path
):
    notification = await fetch_notification()
    await create_client(team.dealer).post(path, json={"ids": [str(notification.id)]})
    clock.advance(hours=1)

    await run_job(redeliver_notifications)

    assert (await fetch_notification()).attempt_count == 1


async def test_concurrent_runs_redeliver_once(
    fetch_notification, run_job, settings, adapters, clock
):
    clock.advance(seconds=30)

    async with open_transaction(settings, adapters) as context:
        await redeliver_notifications(context)
        await run_job(redeliver_notifications)
        assert (await fetch_notification()).attempt_count == 1

    assert (await fetch_notification()).attempt_count == 2
