import asyncio

import pytest

from tests.support.administration import build_assignment, list_field, patch_user, post_mapping
from tests.support.api import assert_error, build_follow_up_body, post_follow_up, read_json
from tests.support.concurrency import (
    IS_BLOCKING_ANOTHER_SESSION,
    race_with_transaction,
    wait_until,
)
from tyresetu.leads.follow_ups import create_follow_up
from tyresetu.leads.schemas import FollowUpInput
from tyresetu.leads.transitions import lock_lead
from tyresetu.transactions import open_transaction
from tyresetu.users.schemas import UserChanges
from tyresetu.users.service import update_user

ROLE_ENDING_CHANGES = [{"status": "inactive"}, {"role": "admin"}]


@pytest.fixture
async def successor(factory):
    return await factory.create_user("team_leader")


@pytest.fixture
def deactivate_leader(admin_client, team, successor):
    async def patch_status():
        changes = {"status": "inactive", "successorId": str(successor.id)}
        return read_json(await patch_user(admin_client, team.leader, **changes))

    return patch_status


@pytest.mark.parametrize("changes", ROLE_ENDING_CHANGES)
@pytest.mark.parametrize("expert_status", ["active", "inactive"])
async def test_leader_with_experts_needs_a_successor(
    admin_client, factory, team, changes, expert_status
):
    await factory.update_record(team.expert, status=expert_status)

    response = await patch_user(admin_client, team.leader, **changes)

    assert_error(response, 422, "successor_required", field="successorId", expertCount=1)


@pytest.mark.parametrize("changes", ROLE_ENDING_CHANGES)
async def test_leader_without_experts_leaves_and_loses_mappings(admin_client, factory, changes):
    leader = await factory.create_user("team_leader")
    await factory.create_mapped_dealer(leader)

    user = read_json(await patch_user(admin_client, leader, **changes))

    assert user.items() >= {**changes, "mappingCount": 0}.items()


@pytest.mark.parametrize("member", ["leader", "dealer"])
async def test_successor_must_be_another_team_leader(admin_client, team, member):
    changes = {"status": "inactive", "successorId": str(getattr(team, member).id)}

    response = await patch_user(admin_client, team.leader, **changes)

    assert_error(response, 422, "invalid_team_leader", field="successorId")


async def test_successor_takes_over_the_experts(deactivate_leader, create_client, team, successor):
    await deactivate_leader()

    account = read_json(await create_client(team.expert).get("/me"))

    assert account["teamLeader"]["phone"] == successor.phone


async def test_successor_takes_over_each_mapping_once(
    deactivate_leader, admin_client, factory, team, successor
):
    await post_mapping(admin_client, successor, await factory.create_mapped_dealer(team.leader))

    await deactivate_leader()

    ids = await list_field(admin_client, "/admin/dealer-mappings", "teamLeaderId", active=True)
    assert ids == [str(successor.id)] * 2


async def test_successor_reviews_pending_sales(deactivate_leader, sales, successor):
    sale = await sales.create_pending_sale()

    await deactivate_leader()

    assert read_json(await sales.post_review(sale, reviewer=successor))["status"] == "approved"


async def test_successor_takes_over_only_the_reminders_of_the_leader(
    deactivate_leader, create_client, factory, team, successor
):
    for author, due_date in [(team.leader, "2026-06-20"), (team.expert, "2026-06-21")]:
        lead = await factory.create_lead(team.expert)
        await post_follow_up(create_client(author), lead.id, nextDate=due_date)

    await deactivate_leader()

    assert await list_field(create_client(successor), "/reminders", "dueDate") == ["2026-06-20"]


async def test_team_can_be_transferred_from_an_active_leader(admin_client, team, successor):
    leader = read_json(await patch_user(admin_client, team.leader, successorId=str(successor.id)))

    assert (leader["status"], leader["expertCount"]) == ("active", 0)


async def test_demoted_leader_cannot_lead_themselves(admin_client, team, successor):
    changes = {"role": "expert", "successorId": str(successor.id), **build_assignment(team)}

    response = await patch_user(admin_client, team.leader, **changes)

    assert_error(response, 422, "invalid_team_leader", field="teamLeaderId")


async def test_leads_follow_an_expert_to_a_new_leader(
    admin_client, create_client, factory, team, successor
):
    lead = await factory.create_lead(team.expert)

    await patch_user(admin_client, team.expert, teamLeaderId=str(successor.id))

    assert await list_field(create_client(successor), "/leads", "id") == [str(lead.id)]
    assert await list_field(create_client(team.leader), "/leads", "id") == []


async def test_expert_cannot_join_a_leader_who_is_being_deactivated(
    app, admin_client, admin, team, successor
):
    response = await race_with_transaction(
        app,
        lambda context: update_user(context, admin, successor.id, UserChanges(status="inactive")),
        patch_user(admin_client, team.expert, teamLeaderId=str(successor.id)),
    )

    assert_error(response, 422, "invalid_team_leader", field="teamLeaderId")


async def test_moving_an_expert_does_not_deadlock_with_their_follow_up(
    admin_client, settings, adapters, factory, team, successor
):
    lead = await factory.create_lead(team.expert)
    body = FollowUpInput(**build_follow_up_body())

    async with open_transaction(settings, adapters) as context:
        await lock_lead(context, team.expert, lead.id)
        move_task = asyncio.create_task(
            patch_user(admin_client, team.expert, teamLeaderId=str(successor.id))
        )
        await wait_until(lambda: context.session.scalar(IS_BLOCKING_ANOTHER_SESSION))
        await create_follow_up(context, team.expert, lead.id, body)

    assert read_json(await move_task)["teamLeaderId"] == str(successor.id)


@pytest.mark.parametrize(("lead_status", "expected_status_code"), [("open", 409), ("won", 200)])
async def test_promoted_expert_succeeds_their_leader_only_without_open_leads(
    admin_client, factory, team, lead_status, expected_status_code
):
    await factory.create_lead(team.expert, status=lead_status)
    await patch_user(admin_client, team.expert, role="team_leader")

    response = await patch_user(admin_client, team.leader, successorId=str(team.expert.id))

    assert response.status_code == expected_status_code


async def test_promoted_dealer_cannot_take_over_their_own_sale(admin_client, sales, team):
    await sales.create_pending_sale()
    await patch_user(admin_client, team.dealer, role="team_leader")

    response = await patch_user(admin_client, team.expert, teamLeaderId=str(team.dealer.id))

    assert_error(response, 409, "self_review_conflict")
