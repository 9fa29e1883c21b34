"""Runs random actions and computes their expected totals independently of the server."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal

from tests.support.api import read_json
from tyresetu.models import Lead, User

INDIA_UTC_OFFSET = timedelta(hours=5, minutes=30)


@dataclass
class ExpectedSale:
    id: str
    lead: Lead
    recorder: User
    brand_tyre_count: int
    status: str = "pending"
    net_points: int = 0


@dataclass(frozen=True)
class MetricChange:
    metric: str
    amount: int
    day: date
    lead: Lead


def compute_metrics(changes):
    totals = {
        metric: sum(change.amount for change in changes if change.metric == metric)
        for metric in ("leadCount", "wonCount", "lostCount", "points")
    }
    closed_count = totals["wonCount"] + totals["lostCount"]
    if not closed_count:
        return totals | {"conversionPercent": None}
    percent = Decimal(100 * totals["wonCount"]) / closed_count
    return totals | {"conversionPercent": float(percent.quantize(Decimal("0.1"), ROUND_HALF_UP))}


class ProgrammeHistory:
    def __init__(self, driver, teams, experts, admin, random):
        self.driver, self.factory = driver, driver.factory
        self.teams, self.experts, self.admin = teams, experts, admin
        self.random = random
        self.status_by_lead = {}
        self.sales = []
        self.changes = []

    def get_today(self):
        return (self.factory.clock() + INDIA_UTC_OFFSET).date()

    def get_expert(self, lead):
        return next(expert for expert in self.experts if expert.id == lead.expert_id)

    def get_leader(self, lead):
        leader_id = self.get_expert(lead).team_leader_id
        return next(team.leader for team in self.teams if team.leader.id == leader_id)

    def compute_points(self, sale):
        [team] = [team for team in self.teams if team.territory.id == sale.lead.territory_id]
        return sale.brand_tyre_count * team.territory.points_per_tyre

    def record_change(self, lead, metric, amount=1):
        if amount:
            self.changes.append(MetricChange(metric, amount, self.get_today(), lead))

    async def create_lead(self, expert):
        lead = await self.factory.create_lead(expert, self.random.choice(self.teams).dealer)
        self.status_by_lead[lead] = "workable"
        self.record_change(lead, "leadCount")

    async def close_lead(self, lead):
        client = self.driver.create_client(self.get_expert(lead))
        read_json(await client.post(f"/leads/{lead.id}/closure", json={"reason": "Price"}))
        self.status_by_lead[lead] = "lost"
        self.record_change(lead, "lostCount")

    async def reopen_lead(self, lead):
        client = self.driver.create_client(self.get_leader(lead))
        read_json(await client.post(f"/leads/{lead.id}/reopening"))
        self.status_by_lead[lead] = "workable"
        self.changes = [
            change for change in self.changes if (change.lead, change.metric) != (lead, "lostCount")
        ]

    async def submit_sale(self, lead):
        [dealer] = [team.dealer for team in self.teams if team.dealer.id == lead.dealer_id]
        recorder = self.random.choice([dealer, self.get_expert(lead)])
        quantity, is_brand_tyre = self.random.randint(1, 10), self.random.random() < 0.8
        sale = await self.driver.create_pending_sale(
            lead, recorder, quantity=quantity, isBrandTyre=is_brand_tyre
        )
        self.sales.append(ExpectedSale(sale["id"], lead, recorder, quantity * is_brand_tyre))
        self.status_by_lead[lead] = "sale_submitted"

    async def approve_sale(self, sale):
        read_json(await self.driver.post_review(vars(sale), reviewer=self.get_leader(sale.lead)))
        sale.status, sale.net_points = "approved", self.compute_points(sale)
        self.status_by_lead[sale.lead] = "won"
        self.record_change(sale.lead, "wonCount")
        self.record_change(sale.lead, "points", sale.net_points)

    async def reject_sale(self, sale):
        reviewer = self.get_leader(sale.lead)
        read_json(await self.driver.post_review(vars(sale), "reject", "Unreadable", reviewer))
        sale.status = "rejected"
        self.status_by_lead[sale.lead] = "workable"

    async def reverse_sale(self, sale):
        read_json(await self.driver.post_reversal(vars(sale), self.admin))
        self.record_change(sale.lead, "points", -sale.net_points)
        sale.net_points = 0

    async def change_rate(self, team):
        rate = self.random.choice([0, 35, 50, 120])
        await self.factory.update_record(team.territory, points_per_tyre=rate)

    async def move_expert(self, expert):
        await self.factory.update_record(
            expert,
            territory_id=self.random.choice(self.teams).territory.id,
            team_leader_id=self.random.choice(self.teams).leader.id,
        )

    async def run_random_action(self):
        statuses = self.status_by_lead.items()
        workable_leads = [lead for lead, status in statuses if status == "workable"]
        pending_sales = [sale for sale in self.sales if sale.status == "pending"]
        # Each action with its possible targets and its weight.
        options = [
            (self.create_lead, self.experts, 9),
            (self.submit_sale, workable_leads, 8),
            (self.approve_sale, pending_sales, 6),
            (self.reject_sale, pending_sales, 1),
            (self.close_lead, workable_leads, 3),
            (self.reopen_lead, [lead for lead, status in statuses if status == "lost"], 1),
            (self.reverse_sale, [sale for sale in self.sales if sale.net_points], 1),
            (self.change_rate, self.teams, 1),
            (self.move_expert, self.experts, 1),
        ]
        weights = [weight if targets else 0 for _, targets, weight in options]
        [(action, targets, _)] = self.random.choices(options, weights)
        self.factory.clock.advance(minutes=self.random.randint(1, 2400))
        await action(self.random.choice(targets))
