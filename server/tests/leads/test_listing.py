import gzip
from base64 import urlsafe_b64encode
from datetime import date, datetime

import pytest

from tests.support.api import assert_error, list_all_items, read_json


@pytest.fixture
def list_lead_ids(create_client, team):
    async def list_ids(**params):
        items = await list_all_items(create_client(team.leader), "/leads", **params)
        return [item["id"] for item in items]

    return list_ids


def get_ids(*leads):
    return [str(lead.id) for lead in leads]


@pytest.mark.parametrize(("sort", "step"), [("newest", -1), ("oldest", 1)])
async def test_pages_follow_the_sort_order(list_lead_ids, team, factory, clock, sort, step):
    leads = []
    for _ in range(5):
        clock.advance(microseconds=1)
        leads.append(await factory.create_lead(team.expert))

    assert await list_lead_ids(sort=sort, limit=2) == get_ids(*leads[::step])


async def test_leads_with_equal_creation_time_appear_once(list_lead_ids, team, factory):
    leads = [await factory.create_lead(team.expert) for _ in range(5)]

    assert sorted(await list_lead_ids(limit=2)) == sorted(get_ids(*leads))


async def test_new_lead_does_not_shift_the_next_page(create_client, team, factory, clock):
    client = create_client(team.expert)
    oldest_lead = await factory.create_lead(team.expert)
    clock.advance(minutes=1)
    await factory.create_lead(team.expert)
    cursor = read_json(await client.get("/leads?limit=1"))["nextCursor"]
    clock.advance(minutes=1)
    await factory.create_lead(team.expert)

    page = read_json(await client.get("/leads", params={"limit": 1, "cursor": cursor}))

    assert (page["items"][0]["id"], page["nextCursor"]) == (str(oldest_lead.id), None)


@pytest.mark.parametrize(
    ("params", "matching", "other"),
    [
        ({"status": "in_progress"}, {"status": "in_progress"}, {"status": "open"}),
        ({"isClosed": True}, {"status": "won"}, {"status": "sale_submitted"}),
        ({"isClosed": False}, {"status": "sale_submitted"}, {"status": "lost"}),
        ({"category": "cold"}, {"category": "cold"}, {"category": "warm"}),
        ({"needsDealer": True}, {"status": "in_progress"}, {"status": "lost"}),
        (
            {"followUp": "due"},
            {"next_follow_up_date": date(2026, 6, 15)},
            {"next_follow_up_date": date(2026, 6, 16)},
        ),
        (
            {"followUp": "overdue"},
            {"next_follow_up_date": date(2026, 6, 14)},
            {"next_follow_up_date": date(2026, 6, 15)},
        ),
        (
            {"to": "2026-03-31"},
            {"created_at": datetime.fromisoformat("2026-03-31T18:29:59Z")},
            {"created_at": datetime.fromisoformat("2026-03-31T18:30:00Z")},
        ),
        (
            {"from": "2026-04-01"},
            {"created_at": datetime.fromisoformat("2026-03-31T18:30:00Z")},
            {"created_at": datetime.fromisoformat("2026-03-31T18:29:59Z")},
        ),
    ],
)
async def test_filter_selects_matching_leads(list_lead_ids, team, factory, params, matching, other):
    matching_lead = await factory.create_lead(team.expert, **matching)
    await factory.create_lead(team.expert, **other)

    assert await list_lead_ids(**params) == get_ids(matching_lead)


async def test_leader_filters_by_expert(list_lead_ids, team, factory):
    lead = await factory.create_lead(team.expert)
    await factory.create_lead(await factory.create_expert(team.leader))

    assert await list_lead_ids(expertId=str(team.expert.id)) == get_ids(lead)


async def test_leads_follow_their_expert_to_a_new_leader(list_lead_ids, team, factory):
    other_team = await factory.create_team()
    lead = await factory.create_lead(other_team.expert)

    await factory.update_record(other_team.expert, team_leader_id=team.leader.id)

    assert await list_lead_ids() == get_ids(lead)


async def test_leader_sees_no_lead_through_a_shared_dealer(list_lead_ids, team, factory):
    other_team = await factory.create_team()
    await factory.create_lead(other_team.expert, team.dealer)

    assert await list_lead_ids() == []


async def test_reversed_date_range_is_refused(create_client, team):
    response = await create_client(team.expert).get("/leads?from=2026-02-01&to=2026-01-31")

    assert_error(response, 422, "invalid_date_range", field="from")


@pytest.mark.parametrize("payload", [b"\xff", b"[]", b'["a", "b"]', b"[" * 5000])
async def test_malformed_cursor_is_refused(create_client, team, payload):
    params = {"cursor": urlsafe_b64encode(payload).decode()}

    response = await create_client(team.expert).get("/leads", params=params)

    assert_error(response, 422, "invalid_cursor", field="cursor")


async def test_page_size_is_limited(create_client, team):
    response = await create_client(team.expert).get("/leads?limit=101")

    assert_error(response, 422, "out_of_range", field="limit", max=100)


async def test_full_page_is_at_most_6_kb_compressed(create_client, team, factory, clock):
    for _ in range(20):
        clock.advance(seconds=1234.567891)
        await factory.create_lead(team.expert, team.dealer)

    async with create_client(team.expert).stream("GET", "/leads") as response:
        body = b"".join([chunk async for chunk in response.aiter_raw()])

    assert len(body) <= 6000 < len(gzip.decompress(body))
