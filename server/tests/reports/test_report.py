from datetime import datetime

import pytest

from tests.support.api import assert_error, read_json
from tests.support.input_cases import INPUT_CASES
from tests.support.reports import build_date_range, download_expert_csv, download_ledger_csv


async def get_report(client, **params):
    return read_json(await client.get("/reports", params=params))


async def test_conversion_is_null_without_closed_leads(client, sales):
    await sales.create_lead()

    assert (await get_report(client))["totals"]["conversionPercent"] is None


async def test_conversion_is_won_over_closed(client, sales):
    for status in ("won", "lost", "lost", "allotted"):
        await sales.create_lead(status=status)

    assert (await get_report(client))["totals"]["conversionPercent"] == 33.3


async def test_other_brand_counts_as_won_without_points(client, sales):
    await sales.create_approved_sale(isBrandTyre=False)

    totals = (await get_report(client))["totals"]

    assert (totals["wonCount"], totals["points"]) == (1, 0)


async def test_lead_counts_at_creation_and_its_sale_at_approval(client, sales, clock):
    lead = await sales.create_lead()
    clock.advance(days=1)
    await sales.create_approved_sale(lead)

    report = await get_report(client, **build_date_range("2026-06-15", "2026-06-17"))

    counts = [(day["leadCount"], day["wonCount"], day["points"]) for day in report["trend"]]
    assert counts == [(1, 0, 0), (0, 1, 50), (0, 0, 0)]


@pytest.mark.parametrize("case", INPUT_CASES["reportDate"])
async def test_day_is_that_of_india(client, sales, clock, case):
    clock.now = datetime.fromisoformat(case["input"])
    await sales.create_approved_sale()

    for day in ("2026-03-31", "2026-04-01"):
        totals = (await get_report(client, **build_date_range(day, day)))["totals"]
        expected = (1, 1, 50) if day == case["expected"] else (0, 0, 0)
        assert (totals["leadCount"], totals["wonCount"], totals["points"]) == expected


@pytest.mark.parametrize(
    ("to_date", "expected_interval", "expected_end_dates"),
    [
        ("2026-01-21", "day", ["01-20", "01-21"]),
        ("2026-02-04", "week", ["01-26", "02-02", "02-04"]),
        ("2026-05-10", "month", ["01-31", "02-28", "03-31", "04-30", "05-10"]),
    ],
)
async def test_trend_interval_follows_the_range(
    client, to_date, expected_interval, expected_end_dates
):
    report = await get_report(client, **build_date_range("2026-01-20", to_date))

    assert report["trendInterval"] == expected_interval
    assert [bucket["endDate"][5:] for bucket in report["trend"]] == expected_end_dates


async def test_top_experts_are_the_ten_with_the_most_points(client, sales, team, factory):
    for quantity in [1, *range(1, 11)]:
        lead = await sales.create_lead(await factory.create_expert(team.leader))
        await sales.create_approved_sale(lead, quantity=quantity)

    top_experts = (await get_report(client))["topExperts"]

    assert [expert["points"] for expert in top_experts] == list(range(500, 0, -50))


async def test_reversed_range_is_a_field_error(client):
    response = await client.get("/reports", params=build_date_range("2026-06-02", "2026-06-01"))

    assert_error(response, 422, "invalid_date_range", field="from")


async def test_leader_cannot_read_reports(create_client, team):
    for path in ("/reports", "/reports/ledger"):
        assert_error(await create_client(team.leader).get(path), 403, "forbidden")


@pytest.fixture
async def read_history(client, sales, team):
    """Approve a sale and return a function that reads every view of it."""
    sale = await sales.create_approved_sale(quantity=4)
    territory_id = str(team.territory.id)

    async def read_views():
        return [
            await sales.get_sale(sale),
            await sales.get_ledger(),
            await get_report(client, territory=territory_id),
            await download_expert_csv(client, territory=territory_id),
            await download_ledger_csv(client, territory=territory_id),
        ]

    return read_views


async def test_rate_change_leaves_the_past_unchanged(read_history, team, factory):
    expected = await read_history()

    await factory.update_record(team.territory, points_per_tyre=80)

    assert await read_history() == expected


async def test_moving_an_expert_leaves_the_past_unchanged(read_history, team, factory):
    expected = await read_history()

    new_territory = await factory.create_territory(points_per_tyre=80)
    await factory.update_record(team.expert, territory_id=new_territory.id)

    assert await read_history() == expected
