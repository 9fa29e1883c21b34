"""Lead writes that race with another request. Either order must leave a consistent state."""

import asyncio

import pytest
from sqlalchemy import select

from tests.support.api import assert_error, build_lead_body, post_lead, upload_file
from tests.support.concurrency import IS_BLOCKING_ANOTHER_SESSION, race_with_transaction, wait_until
from tyresetu.account.service import delete_account
from tyresetu.models import Lead, LeadEvent
from tyresetu.transactions import open_transaction
from tyresetu.users.rules import lock_user
from tyresetu.users.schemas import UserChanges
from tyresetu.users.service import update_user


@pytest.fixture
def create_leads_during_update(expert_client, create_client, admin):
    async def send_concurrently(user, **changes):
        photo_urls = [await upload_file(expert_client) for _ in range(10)]
        requests = [expert_client.post("/leads", json=build_lead_body(url)) for url in photo_urls]
        requests.insert(2, create_client(admin).patch(f"/admin/users/{user.id}", json=changes))
        await asyncio.gather(*requests)

    return send_concurrently


async def test_no_new_lead_stays_with_a_deactivated_dealer(
    create_leads_during_update, team, fetch_all
):
    await create_leads_during_update(team.dealer, status="inactive")

    assert await fetch_all(select(Lead.dealer_id)) == [None] * 10


async def test_no_new_lead_stays_with_the_previous_leader(
    create_leads_during_update, team, factory, fetch_all
):
    new_leader = await factory.create_user("team_leader")

    await create_leads_during_update(team.expert, teamLeaderId=str(new_leader.id))

    assert await fetch_all(select(Lead.team_leader_id)) == [new_leader.id] * 10


async def test_expert_being_promoted_cannot_create_a_lead(app, expert_client, admin, team):
    changes = UserChanges(role="team_leader", territory_id=None)

    response = await race_with_transaction(
        app,
        lambda context: update_user(context, admin, team.expert.id, changes),
        post_lead(expert_client),
    )

    assert_error(response, 403, "forbidden")


async def test_lead_creation_does_not_deadlock_with_account_deletion(
    expert_client, settings, adapters, team
):
    async with open_transaction(settings, adapters) as context:
        await lock_user(context.session, team.expert.id)
        creation_task = asyncio.create_task(post_lead(expert_client))
        await wait_until(lambda: context.session.scalar(IS_BLOCKING_ANOTHER_SESSION))
        await delete_account(context, None, team.expert.id)

    assert (await creation_task).status_code < 500


async def test_lead_closed_by_three_users_at_once_closes_once(create_client, team, lead, fetch_all):
    responses = await asyncio.gather(
        *(
            create_client(user).post(f"/leads/{lead.id}/closure", json={"reason": "No reply"})
            for user in (team.expert, team.dealer, team.leader)
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert await fetch_all(select(LeadEvent.type)) == ["closed_as_lost"]
