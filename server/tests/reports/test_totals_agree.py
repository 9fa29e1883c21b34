"""Property: every view of a random history agrees with independently computed totals."""

from collections import Counter, defaultdict
from random import Random

import pytest

from tests.support.api import list_all_items, read_json
from tests.support.programme_history import ProgrammeHistory, compute_metrics
from tests.support.reports import build_date_range, download_expert_csv, download_ledger_csv

ACTION_COUNT = 90
CSV_COLUMN_BY_METRIC = {
    "leadCount": "Leads",
    "wonCount": "Won",
    "lostCount": "Lost",
    "conversionPercent": "Conversion %",
    "points": "Points",
}


def extract_metrics(item):
    return {metric: item[metric] for metric in CSV_COLUMN_BY_METRIC}


def extract_metrics_by_id(items):
    return {item["id"]: extract_metrics(item) for item in items}


def parse_csv_metrics(row):
    cells = {metric: row[column] for metric, column in CSV_COLUMN_BY_METRIC.items()}
    return {metric: float(cell) if cell else None for metric, cell in cells.items()}


def compute_metrics_by_id(changes, lead_attribute):
    groups = defaultdict(list)
    for change in changes:
        groups[str(getattr(change.lead, lead_attribute))].append(change)
    return {group_id: compute_metrics(group) for group_id, group in groups.items()}


async def check_balance_and_dashboard(history, user):
    def is_in_scope(lead, dealer_id):
        return user.id in (history.admin.id, lead.expert_id, history.get_leader(lead).id, dealer_id)

    sales = [sale for sale in history.sales if is_in_scope(sale.lead, sale.recorder.id)]
    lead_counts = Counter(
        "closed" if status in ("won", "lost") else "open"
        for lead, status in history.status_by_lead.items()
        if is_in_scope(lead, lead.dealer_id)
    )
    balance = sum(sale.net_points for sale in sales)
    pending_points = sum(history.compute_points(sale) for sale in sales if sale.status == "pending")

    dashboard = await history.driver.get_json(user, "/dashboard")
    entries = await list_all_items(history.driver.create_client(user), "/points", limit=7)

    assert await history.driver.get_balance(user) == dashboard["points"]["balance"] == balance
    assert sum(entry["points"] for entry in entries) == balance
    assert dashboard["points"]["pendingPoints"] == pending_points
    assert Counter(dashboard["sales"]) == Counter(sale.status for sale in sales)
    assert Counter({name: dashboard["leads"][name] for name in ("open", "closed")}) == lead_counts


async def check_experts_tab(history, leader, month):
    changes = [change for change in history.changes if f"{change.day:%Y-%m}" == month]
    metrics_by_id = compute_metrics_by_id(changes, "expert_id")
    expert_ids = [str(user.id) for user in history.experts if user.team_leader_id == leader.id]

    page = await history.driver.get_json(leader, "/team/experts", month=month)

    assert extract_metrics_by_id(page["items"]) == {
        expert_id: metrics_by_id.get(expert_id, compute_metrics([])) for expert_id in expert_ids
    }


async def check_report(client, params, changes):
    report = read_json(await client.get("/reports", params=params))

    assert report["totals"] == compute_metrics(changes)
    for name, lead_attribute in (("territories", "territory_id"), ("topExperts", "expert_id")):
        assert extract_metrics_by_id(report[name]) == compute_metrics_by_id(changes, lead_attribute)
    for bucket in report["trend"]:
        start, end = bucket["startDate"], bucket["endDate"]
        bucket_changes = [change for change in changes if start <= str(change.day) <= end]
        assert extract_metrics(bucket) == compute_metrics(bucket_changes)


async def check_exports(client, params, changes):
    expert_rows = await download_expert_csv(client, **params)
    ledger_rows = await download_ledger_csv(client, **params)

    metrics_by_id = {row["Expert ID"]: parse_csv_metrics(row) for row in expert_rows}
    assert metrics_by_id == compute_metrics_by_id(changes, "expert_id")
    assert [(row["Date"], row["Expert ID"], int(row["Points"])) for row in ledger_rows] == [
        (str(change.day), str(change.lead.expert_id), change.amount)
        for change in changes
        if change.metric == "points"
    ]


def generate_report_cases(history):
    """Yield query parameters with the changes that they select."""
    days = [change.day for change in history.changes]
    for start, end in ((days[0], days[-1]), sorted(history.random.sample(days, 2))):
        params = build_date_range(start, end)
        changes = [change for change in history.changes if start <= change.day <= end]
        yield params, changes
        for name, attribute in (("territory", "territory_id"), ("expert", "expert_id")):
            value = getattr(history.random.choice(changes).lead, attribute)
            matches = [change for change in changes if getattr(change.lead, attribute) == value]
            yield params | {name: str(value)}, matches


@pytest.mark.parametrize("seed", range(4))
async def test_all_views_agree_with_the_history(sales, team, admin, factory, create_client, seed):
    teams = [team, await factory.create_team(points_per_tyre=35)]
    experts = [each.expert for each in teams] + [await factory.create_expert(team.leader)]
    history = ProgrammeHistory(sales, teams, experts, admin, Random(seed))
    for _ in range(ACTION_COUNT):
        await history.run_random_action()

    leaders = [each.leader for each in teams]
    for user in [admin, *experts, *leaders, *(each.dealer for each in teams)]:
        await check_balance_and_dashboard(history, user)
    for month in {f"{change.day:%Y-%m}" for change in history.changes}:
        for leader in leaders:
            await check_experts_tab(history, leader, month)
    for params, changes in generate_report_cases(history):
        await check_report(create_client(admin), params, changes)
        await check_exports(create_client(admin), params, changes)
