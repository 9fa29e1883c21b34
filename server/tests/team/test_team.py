import pytest

from tests.support.api import assert_error, list_all_items, read_json
from tyresetu.core.pagination import encode_cursor


@pytest.fixture
def client(create_client, team):
    return create_client(team.leader)


@pytest.fixture
async def ranked_team(sales, team, factory):
    """Four experts who are in a different order under each sort."""
    await factory.update_record(team.expert, name="Asha")
    bala, chitra, dev = [
        await factory.create_expert(team.leader, name=name) for name in ("bala", "Chitra", "Dev")
    ]
    await sales.create_approved_sale(await sales.create_lead(bala), quantity=1)
    await sales.create_approved_sale(await sales.create_lead(chitra), quantity=4)
    for expert in (chitra, dev, dev, dev):
        await sales.create_lead(expert, status="lost")


async def list_names(client, **params):
    return [expert["name"] for expert in await list_all_items(client, "/team/experts", **params)]


@pytest.mark.usefixtures("ranked_team")
@pytest.mark.parametrize(
    ("sort", "expected"),
    [
        ("points", ["Chitra", "bala", "Asha", "Dev"]),
        ("leads", ["Dev", "Chitra", "bala", "Asha"]),
        ("conversion", ["bala", "Chitra", "Dev", "Asha"]),
        ("name", ["Asha", "bala", "Chitra", "Dev"]),
    ],
)
async def test_experts_are_sorted_across_pages(client, sort, expected):
    assert await list_names(client, sort=sort, limit=1) == expected


async def test_cursor_with_an_extreme_exponent_is_normalized(client, team):
    cursor = encode_cursor(["0e-999999", "a", team.expert.id])

    assert await list_names(client, sort="conversion", cursor=cursor) == [team.expert.name]


async def test_experts_are_searched_by_name(client, team, factory):
    await factory.create_expert(team.leader, name="Joseph Thomas")

    assert await list_names(client, search="THOM") == ["Joseph Thomas"]


@pytest.mark.parametrize(("params", "expected"), [({}, 0), ({"month": "2026-06"}, 50)])
async def test_metrics_cover_the_chosen_month(client, sales, clock, params, expected):
    await sales.create_approved_sale()
    clock.advance(days=30)

    [expert] = await list_all_items(client, "/team/experts", **params)

    assert expert["points"] == expected


async def test_former_expert_is_listed_only_for_months_with_activity(client, sales, team, factory):
    await sales.create_lead()
    await factory.update_record(team.expert, role="dealer")

    assert await list_names(client, month="2026-06") == [team.expert.name]
    assert await list_names(client, month="2026-07") == []


@pytest.mark.parametrize("month", ["2026-13", "2026-6", "June", "0000-01"])
async def test_invalid_month_is_a_field_error(client, month):
    response = await client.get("/team/experts", params={"month": month})

    assert_error(response, 422, "invalid_month", field="month")


async def test_expert_detail_adds_totals_of_all_months(client, sales, team, clock):
    await sales.create_approved_sale()
    await sales.create_lead()
    clock.advance(days=30)

    expert = read_json(await client.get(f"/team/experts/{team.expert.id}"))

    assert (expert["points"], expert["balance"], expert["openLeadCount"]) == (0, 50, 1)


async def test_leader_can_download_the_shop_photo(client, team, factory):
    await factory.create_shop(team.expert)

    expert = read_json(await client.get(f"/team/experts/{team.expert.id}"))

    assert (await client.get(expert["shopPhotoUrl"])).status_code == 200


async def test_expert_of_another_team_is_not_found(client, factory):
    other_team = await factory.create_team()

    assert_error(await client.get(f"/team/experts/{other_team.expert.id}"), 404, "not_found")


async def test_only_active_mapped_dealers_are_listed(client, team, factory):
    await factory.create_team()
    await factory.create_mapped_dealer(team.leader, status="inactive")

    dealers = read_json(await client.get("/team/dealers"))["items"]

    assert [dealer["id"] for dealer in dealers] == [str(team.dealer.id)]


async def test_dealer_count_covers_this_teams_open_leads(client, sales, factory):
    await sales.create_lead()
    await sales.create_lead(status="lost")
    await sales.create_lead((await factory.create_team()).expert)

    [dealer] = read_json(await client.get("/team/dealers"))["items"]

    assert dealer["openLeadCount"] == 1
