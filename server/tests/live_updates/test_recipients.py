from uuid import uuid4

import pytest

from tests.support.administration import (
    patch_territory,
    patch_user,
    post_mapping,
    post_registration_review,
    register_expert,
)
from tests.support.api import post_follow_up, post_lead, read_json
from tests.support.live_updates import build_event
from tyresetu.authorization.tokens import Registrant
from tyresetu.live_updates.publisher import publish_event, publish_lead_event
from tyresetu.live_updates.schemas import LiveEventType

LEAD_VIEWERS = {"expert", "dealer", "leader", "admin"}


@pytest.fixture
async def users(factory, team, admin):
    other_team = await factory.create_team()
    return {
        "expert": team.expert,
        "dealer": team.dealer,
        "leader": team.leader,
        "admin": admin,
        "second_expert": await factory.create_expert(team.leader),
        "second_dealer": await factory.create_mapped_dealer(team.leader),
        "other_leader": other_team.leader,
        "pending_expert": await factory.create_user("expert", status="pending"),
    }


@pytest.fixture
async def find_recipients(connector, users):
    """Subscribe all `users`; the result returns the names of those who received an event."""
    sockets = {name: await connector.subscribe_user(user) for name, user in users.items()}
    events_by_name = {name: [] for name in users}

    async def find_names(event_type, *ids):
        for name, socket in sockets.items():
            events_by_name[name] += await socket.drain_events()
        event = build_event(event_type, *ids)
        return {name for name, events in events_by_name.items() if event in events}

    return find_names


@pytest.fixture
def find_viewers(create_client, users):
    async def find_names(path):
        return {
            name for name, user in users.items() if (await create_client(user).get(path)).is_success
        }

    return find_names


async def test_new_lead_reaches_its_viewers(find_recipients, find_viewers, create_client, team):
    lead = read_json(await post_lead(create_client(team.expert)))

    recipients = await find_recipients("lead_changed", lead["id"])

    assert recipients == await find_viewers(f"/leads/{lead['id']}") == LEAD_VIEWERS


async def test_follow_up_reaches_the_lead_viewers(find_recipients, create_client, factory, team):
    lead = await factory.create_lead(team.expert, team.dealer)

    await post_follow_up(create_client(team.dealer), lead.id)

    assert await find_recipients("lead_changed", lead.id) == LEAD_VIEWERS


async def test_reallotment_removes_the_lead_from_the_previous_dealer(
    find_recipients, find_viewers, create_client, factory, team, users
):
    lead = await factory.create_lead(team.expert, team.dealer)
    body = {"dealerId": str(users["second_dealer"].id)}

    await create_client(team.leader).post(f"/leads/{lead.id}/allotment", json=body)

    assert await find_recipients("lead_removed", lead.id) == {"dealer"}
    assert await find_recipients("lead_changed", lead.id) == await find_viewers(f"/leads/{lead.id}")


@pytest.mark.parametrize("recorder", ["expert", "dealer"])
async def test_sale_reaches_its_viewers(find_recipients, find_viewers, sales, users, recorder):
    sale = await sales.create_approved_sale(recorder=users[recorder])

    recipients = await find_recipients("sale_changed", sale["id"])

    assert recipients == await find_viewers(f"/sales/{sale['id']}")
    assert await find_recipients("lead_changed", sale["leadId"]) == LEAD_VIEWERS


async def test_new_registration_reaches_admins(find_recipients, create_client):
    account = await register_expert(create_client(Registrant("+919876500011")))

    assert await find_recipients("registration_changed", account["shop"]["id"]) == {"admin"}


async def test_decision_reaches_the_pending_expert(find_recipients, admin_client, factory, users):
    shop = await factory.create_shop(users["pending_expert"])

    await post_registration_review(admin_client, shop.id, "reject", reason="Blurred")

    assert await find_recipients("account_changed", shop.expert_id) == {"pending_expert"}


async def test_rate_change_reaches_the_territory(find_recipients, admin_client, team):
    await patch_territory(admin_client, team.territory, pointsPerTyre=60)

    recipients = await find_recipients("territory_changed", team.territory.id)

    assert recipients == LEAD_VIEWERS | {"second_expert", "second_dealer"}


async def test_mapping_reaches_its_leader(find_recipients, admin_client, users):
    mapping = read_json(await post_mapping(admin_client, users["other_leader"], users["dealer"]))

    recipients = await find_recipients("dealer_mapping_changed", mapping["id"])

    assert recipients == {"other_leader", "admin"}


async def test_moving_an_expert_resyncs_both_leaders(find_recipients, admin_client, users):
    await patch_user(admin_client, users["expert"], teamLeaderId=str(users["other_leader"].id))

    assert await find_recipients("resync") == {"expert", "leader", "other_leader"}


async def test_dealer_deactivation_resyncs_the_leader(connector, admin_client, factory, team):
    await factory.create_lead(team.expert, team.dealer)
    socket = await connector.subscribe_user(team.leader)

    await patch_user(admin_client, team.dealer, status="inactive")

    assert build_event("resync") in await socket.drain_events()


async def test_rolled_back_change_publishes_nothing(connector, session_factory, factory, team):
    lead = await factory.create_lead(team.expert)
    socket = await connector.subscribe_user(team.expert)

    async with session_factory() as session:
        await session.begin()
        publish_lead_event(session, lead=lead)
        await session.rollback()
        await session.commit()

    assert await socket.drain_events() == []


async def test_recipient_count_is_not_limited_by_the_payload_size(connector, session_factory, team):
    socket = await connector.subscribe_user(team.expert)
    user_ids = [*(uuid4() for _ in range(5000)), team.expert.id]

    async with session_factory.begin() as session:
        publish_event(session, LiveEventType.RESYNC, user_ids=user_ids)

    assert await socket.drain_events() == [build_event("resync")]
