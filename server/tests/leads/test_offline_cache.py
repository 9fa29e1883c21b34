from uuid import uuid4

from tests.support.api import assert_error, get_lead, post_follow_up, read_json


async def list_versions(client):
    return read_json(await client.get("/leads/versions"))["items"]


async def list_details(client, *lead_ids):
    return await client.get("/leads/details", params={"id": list(map(str, lead_ids))})


async def test_versions_list_open_leads_only(expert_client, lead, team, factory):
    await factory.create_lead(team.expert, status="won")

    assert [item["id"] for item in await list_versions(expert_client)] == [str(lead.id)]


async def test_versions_are_limited_to_the_newest_leads(
    expert_client, lead, team, factory, clock, monkeypatch
):
    monkeypatch.setattr("tyresetu.leads.queries.MAX_CACHED_LEAD_COUNT", 1)
    clock.advance(minutes=1)
    newer_lead = await factory.create_lead(team.expert)

    assert [item["id"] for item in await list_versions(expert_client)] == [str(newer_lead.id)]


async def test_follow_up_without_a_status_change_updates_the_version(expert_client, lead, clock):
    await post_follow_up(expert_client, lead.id)
    clock.advance(minutes=1)
    await post_follow_up(expert_client, lead.id)

    [version] = await list_versions(expert_client)

    assert version["updatedAt"] == "2026-06-15T06:31:00Z"


async def test_batch_equals_the_single_details(expert_client, lead, team, factory):
    other_lead = await factory.create_lead(team.expert)
    await post_follow_up(expert_client, lead.id)
    await factory.create_sale(other_lead, team.expert, status="rejected")

    items = read_json(await list_details(expert_client, lead.id, other_lead.id))["items"]

    assert len(items) == 2
    assert items == [await get_lead(expert_client, item["id"]) for item in items]


async def test_batch_omits_leads_out_of_scope(dealer_client, lead, team, factory):
    unallotted_lead = await factory.create_lead(team.expert)

    response = await list_details(dealer_client, lead.id, unallotted_lead.id, uuid4())

    assert [item["id"] for item in read_json(response)["items"]] == [str(lead.id)]


async def test_batch_is_limited_to_fifty_ids(expert_client):
    response = await list_details(expert_client, *(uuid4() for _ in range(51)))

    assert_error(response, 422, "out_of_range", field="id", max=50)
