import asyncio

import pytest
from sqlalchemy import select

from tests.support.api import (
    assert_error,
    build_follow_up_body,
    build_lead_body,
    read_json,
    upload_file,
)
from tyresetu.models import FollowUp, Lead, LeadEvent, Notification


@pytest.fixture
async def body(expert_client):
    return build_lead_body(await upload_file(expert_client))


async def test_lead_replay_returns_the_stored_record(expert_client, body, clock):
    original = read_json(await expert_client.post("/leads", json=body))
    clock.advance(hours=1)

    assert read_json(await expert_client.post("/leads", json=body)) == original


async def test_concurrent_lead_replays_have_one_effect(expert_client, body, fetch_all):
    responses = await asyncio.gather(*(expert_client.post("/leads", json=body) for _ in range(6)))

    assert {response.status_code for response in responses} == {201}
    assert sorted(await fetch_all(select(LeadEvent.type))) == ["allotted", "created"]
    assert await fetch_all(select(Notification.type)) == ["lead_allotted"]


async def test_lead_replay_keeps_later_edits(expert_client, body):
    await expert_client.post("/leads", json=body)
    await expert_client.patch(f"/leads/{body['id']}", json={"customerName": "Anita Patil"})

    assert read_json(await expert_client.post("/leads", json=body))["customerName"] == "Anita Patil"


async def test_other_content_under_a_lead_id_is_a_conflict(expert_client, body):
    await expert_client.post("/leads", json=body)

    response = await expert_client.post("/leads", json={**body, "category": "cold"})

    assert_error(response, 409, "id_conflict")


async def test_other_author_under_a_lead_id_is_a_conflict(create_client, team, factory, body):
    await create_client(team.expert).post("/leads", json=body)
    other_expert = await factory.create_expert(team.leader)

    assert_error(await create_client(other_expert).post("/leads", json=body), 409, "id_conflict")


async def test_concurrent_follow_up_replays_have_one_effect(dealer_client, lead, fetch_all):
    path, body = f"/leads/{lead.id}/followups", build_follow_up_body()

    responses = await asyncio.gather(*(dealer_client.post(path, json=body) for _ in range(6)))

    assert {response.status_code for response in responses} == {201}
    assert len(await fetch_all(select(FollowUp))) == 1
    assert await fetch_all(select(Lead.follow_up_count)) == [1]


async def test_follow_up_replay_succeeds_after_reallotment(dealer_client, lead, factory):
    path, body = f"/leads/{lead.id}/followups", build_follow_up_body()
    original = read_json(await dealer_client.post(path, json=body))
    await factory.update_record(lead, dealer_id=(await factory.create_user("dealer")).id)

    assert read_json(await dealer_client.post(path, json=body)) == original


async def test_follow_up_id_on_another_lead_is_a_conflict(expert_client, lead, team, factory):
    body = build_follow_up_body()
    await expert_client.post(f"/leads/{lead.id}/followups", json=body)
    other_lead = await factory.create_lead(team.expert)

    response = await expert_client.post(f"/leads/{other_lead.id}/followups", json=body)

    assert_error(response, 409, "id_conflict")
