"""A notification names a customer and opens a record, so it ends with access to that record."""

from types import SimpleNamespace

import pytest

from tests.support.administration import list_field, patch_user
from tests.support.api import post_lead, read_json


@pytest.fixture(autouse=True)
async def rejected_sale(create_client, sales, team):
    lead_id = read_json(await post_lead(create_client(team.expert)))["id"]
    return await sales.create_rejected_sale(SimpleNamespace(id=lead_id))


@pytest.fixture
def list_types(create_client):
    return lambda user: list_field(create_client(user), "/notifications", "type")


async def test_previous_leader_loses_those_of_a_moved_expert_only(
    admin_client, create_client, factory, sales, team
):
    other_lead = await sales.create_lead(await factory.create_expert(team.leader))
    other_sale = await sales.create_pending_sale(other_lead)
    new_leader = await factory.create_user("team_leader")

    await patch_user(admin_client, team.expert, teamLeaderId=str(new_leader.id))

    sale_ids = await list_field(create_client(team.leader), "/notifications", "saleId")
    assert sale_ids == [other_sale["id"]]


async def test_leader_loses_those_of_a_transferred_team(admin_client, list_types, factory, team):
    successor = await factory.create_user("team_leader")

    await patch_user(admin_client, team.leader, successorId=str(successor.id))

    assert await list_types(team.leader) == []


@pytest.mark.parametrize("member", ["expert", "dealer"])
async def test_role_change_removes_those_of_the_previous_role(
    admin_client, list_types, team, member
):
    user = getattr(team, member)

    await patch_user(admin_client, user, role="team_leader")

    assert await list_types(user) == []


async def test_reactivated_dealer_keeps_only_those_of_their_sales(
    admin_client, factory, list_types, team
):
    await patch_user(admin_client, team.dealer, status="inactive")
    await patch_user(admin_client, team.dealer, status="active")

    assert await list_types(await factory.reload_record(team.dealer)) == ["sale_rejected"]
