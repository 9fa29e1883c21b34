import pytest

from tests.support.administration import list_field, patch_user, post_mapping
from tests.support.api import assert_error, get_lead, list_all_items, read_json
from tests.support.concurrency import race_with_transaction
from tyresetu.dealer_mappings.service import map_dealer

PATH = "/admin/dealer-mappings"


@pytest.fixture
async def mapping(admin_client, team):
    [mapping] = await list_all_items(admin_client, PATH)
    return mapping


@pytest.fixture
def patch_mapping(admin_client, mapping):
    return lambda **changes: admin_client.patch(f"{PATH}/{mapping['id']}", json=changes)


async def list_dealer_names(leader_client):
    return [item["name"] for item in read_json(await leader_client.get("/team/dealers"))["items"]]


async def test_mapped_dealer_is_offered_to_the_leader(admin_client, create_client, factory, team):
    leader = await factory.create_user("team_leader")

    await post_mapping(admin_client, leader, team.dealer)

    assert await list_dealer_names(create_client(leader)) == [team.dealer.name]


async def test_unmapped_dealer_is_no_longer_offered(patch_mapping, create_client, team):
    await patch_mapping(active=False)

    assert await list_dealer_names(create_client(team.leader)) == []


async def test_unmapped_dealer_keeps_allotted_leads(patch_mapping, create_client, factory, team):
    lead = await factory.create_lead(team.expert, team.dealer)

    await patch_mapping(active=False)

    assert (await get_lead(create_client(team.dealer), lead.id))["status"] == "allotted"


async def test_mapping_a_pair_again_reactivates_it(patch_mapping, admin_client, team, mapping):
    await patch_mapping(active=False)

    assert read_json(await post_mapping(admin_client, team.leader, team.dealer)) == mapping


async def test_mapping_of_an_inactive_dealer_stays_inactive(patch_mapping, admin_client, team):
    await patch_user(admin_client, team.dealer, status="inactive")

    assert_error(await patch_mapping(active=True), 422, "invalid_dealer")


async def test_expert_is_refused_as_dealer(admin_client, team):
    response = await post_mapping(admin_client, team.leader, team.expert)

    assert_error(response, 422, "invalid_dealer", field="dealerId")


async def test_expert_is_refused_as_team_leader(admin_client, team):
    response = await post_mapping(admin_client, team.expert, team.dealer)

    assert_error(response, 422, "invalid_team_leader", field="teamLeaderId")


async def test_mappings_of_a_leader_are_paged_by_dealer_name(admin_client, factory, team):
    await factory.create_team()
    await factory.create_mapped_dealer(team.leader, name="Highway Wheels")

    names = await list_field(admin_client, PATH, "dealerName", teamLeaderId=team.leader.id, limit=1)

    assert names == ["Highway Wheels", team.dealer.name]


async def test_mapping_of_a_deleted_dealer_is_gone(
    patch_mapping, admin_client, create_client, team
):
    await create_client(team.dealer).delete("/me")

    assert await list_all_items(admin_client, PATH) == []
    assert_error(await patch_mapping(active=False), 404, "not_found")


async def test_concurrent_requests_create_one_mapping(app, admin_client, admin, factory, team):
    dealer = await factory.create_user("dealer")
    ids = {"team_leader_id": team.leader.id, "dealer_id": dealer.id}

    response = await race_with_transaction(
        app,
        lambda context: map_dealer(context, admin, **ids),
        post_mapping(admin_client, team.leader, dealer),
    )

    assert await list_all_items(admin_client, PATH, dealerId=dealer.id) == [read_json(response)]
