from datetime import datetime

import pytest
from sqlalchemy import select

from tests.support.administration import patch_user
from tests.support.api import list_all_items, post_follow_up, read_json
from tyresetu.jobs import notifications
from tyresetu.jobs.notifications import send_due_reminders
from tyresetu.leads.service import close_lead
from tyresetu.models import Notification
from tyresetu.transactions import open_transaction

DUE_DATE = "2026-06-16"
DUE_TIME = "2026-06-16T09:00:00+05:30"


@pytest.fixture
async def lead(create_client, factory, team):
    """A lead whose dealer has set a follow-up for `DUE_DATE`."""
    lead = await factory.create_lead(team.expert, team.dealer)
    read_json(await post_follow_up(create_client(team.dealer), lead.id, nextDate=DUE_DATE))
    return lead


@pytest.fixture
def send_reminders_at(run_job, fetch_all, clock, lead):
    """Run the job at a time and return the recipients of all reminders sent so far."""

    async def list_recipient_ids(time):
        clock.now = datetime.fromisoformat(time)
        await run_job(send_due_reminders)
        return await fetch_all(select(Notification.user_id).filter_by(type="follow_up_due"))

    return list_recipient_ids


async def test_reminder_is_not_sent_before_nine(send_reminders_at):
    assert await send_reminders_at("2026-06-16T08:59:59+05:30") == []


async def test_reminder_is_sent_at_nine_in_india(send_reminders_at, create_client, team, lead):
    await send_reminders_at(DUE_TIME)

    [item] = await list_all_items(create_client(team.dealer), "/notifications")

    assert (item["type"], item["leadId"]) == ("follow_up_due", str(lead.id))
    assert (
        item["params"].items() >= {"customerName": lead.customer_name, "dueDate": DUE_DATE}.items()
    )


async def test_late_run_catches_up(send_reminders_at, team):
    assert await send_reminders_at("2026-06-18T02:00:00+05:30") == [team.dealer.id]


async def test_second_run_sends_nothing(send_reminders_at, team):
    await send_reminders_at(DUE_TIME)

    assert await send_reminders_at(DUE_TIME) == [team.dealer.id]


async def test_concurrent_runs_send_once(send_reminders_at, settings, adapters, team, clock):
    clock.now = datetime.fromisoformat(DUE_TIME)

    async with open_transaction(settings, adapters) as context:
        await send_due_reminders(context)
        assert await send_reminders_at(DUE_TIME) == []

    assert await send_reminders_at(DUE_TIME) == [team.dealer.id]


async def test_repeated_due_date_is_not_sent_again(send_reminders_at, create_client, team, lead):
    await send_reminders_at(DUE_TIME)
    await create_client(team.dealer).post("/notifications/reads", json={"ids": None})

    await post_follow_up(create_client(team.dealer), lead.id, nextDate=DUE_DATE)

    assert await send_reminders_at(DUE_TIME) == [team.dealer.id]


@pytest.mark.parametrize("next_date", [None, "2026-06-20"])
async def test_later_follow_up_withdraws_an_undelivered_reminder(
    send_reminders_at, create_client, team, lead, next_date
):
    await send_reminders_at(DUE_TIME)

    await post_follow_up(create_client(team.expert), lead.id, nextDate=next_date)

    assert await send_reminders_at(DUE_TIME) == []


async def test_later_follow_up_moves_the_reminder(send_reminders_at, create_client, team, lead):
    await post_follow_up(create_client(team.leader), lead.id, nextDate="2026-06-17")

    assert await send_reminders_at(DUE_TIME) == []
    assert await send_reminders_at("2026-06-17T09:00:00+05:30") == [team.leader.id]


async def test_reallotment_moves_the_reminder(
    send_reminders_at, create_client, factory, team, lead
):
    dealer = await factory.create_mapped_dealer(team.leader)
    body = {"dealerId": str(dealer.id)}

    await create_client(team.leader).post(f"/leads/{lead.id}/allotment", json=body)

    assert await send_reminders_at(DUE_TIME) == [dealer.id]


async def test_closing_during_a_run_cancels_the_reminder(
    send_reminders_at, settings, adapters, team, lead
):
    async with open_transaction(settings, adapters) as context:
        await close_lead(context, team.expert, lead.id, "Bought elsewhere")
        await send_reminders_at(DUE_TIME)

    assert await send_reminders_at(DUE_TIME) == []


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"role": "dealer"}])
async def test_user_who_lost_the_lead_gets_no_reminder(
    send_reminders_at, admin_client, create_client, team, lead, changes
):
    await post_follow_up(create_client(team.expert), lead.id, nextDate=DUE_DATE)

    await patch_user(admin_client, team.expert, **changes)

    assert await send_reminders_at(DUE_TIME) == []


async def test_run_continues_past_one_batch(
    send_reminders_at, create_client, factory, team, monkeypatch
):
    monkeypatch.setattr(notifications, "BATCH_SIZE", 1)
    second_lead = await factory.create_lead(team.expert)
    await post_follow_up(create_client(team.expert), second_lead.id, nextDate=DUE_DATE)

    assert set(await send_reminders_at(DUE_TIME)) == {team.dealer.id, team.expert.id}
