"""Seeded random sequences of actions by random users, compared with `ExpectedLead`."""

from datetime import timedelta
from functools import partial
from random import Random
from uuid import uuid4

import pytest

from tests.support.api import build_lead_body, get_lead, list_all_items, post_follow_up, read_json
from tests.support.lead_model import NOT_CLOSED, ROLES_AND_STATUSES_BY_ACTION, ExpectedLead
from tests.support.route_cases import SALE
from tyresetu.core.clock import get_india_date
from tyresetu.media.urls import build_media_url

STEP_COUNT = 150
CATEGORIES = ["hot", "warm", "cold"]
LIST_BY_TILE = {
    ("leads", "open"): ("/leads", {"isClosed": False}),
    ("leads", "closed"): ("/leads", {"isClosed": True}),
    ("leads", "needsDealer"): ("/leads", {"needsDealer": True}),
    **{("leads", name): ("/leads", {"isClosed": False, "category": name}) for name in CATEGORIES},
    **{("followUps", name): ("/leads", {"followUp": name}) for name in ("due", "overdue")},
    **{
        ("sales", name): ("/sales", {"status": name})
        for name in ("pending", "approved", "rejected")
    },
}


class Simulation:
    def __init__(self, seed, factory, create_client):
        self.random = Random(seed)
        self.factory = factory
        self.create_client = create_client
        self.leads = []

    async def create_users(self):
        self.teams = [await self.factory.create_team() for _ in range(2)]
        # The second territory has no default dealer.
        await self.factory.update_record(self.teams[1].territory, default_dealer_id=None)
        self.admin = await self.factory.create_user("admin")
        self.spare_dealer = await self.factory.create_user("dealer")
        await self.map_spare_dealer()
        members = [user for team in self.teams for user in (team.expert, team.dealer, team.leader)]
        self.users = [*members, self.spare_dealer, self.admin]
        self.photo_urls = {
            user: build_media_url((await self.factory.create_media(user)).id) for user in self.users
        }

    async def map_spare_dealer(self):
        for team in self.teams:
            body = {"teamLeaderId": str(team.leader.id), "dealerId": str(self.spare_dealer.id)}
            read_json(
                await self.create_client(self.admin).post("/admin/dealer-mappings", json=body)
            )

    async def update_user(self, user, **changes):
        client = self.create_client(self.admin)
        read_json(await client.patch(f"/admin/users/{user.id}", json=changes))

    def get_team(self, lead):
        return next(team for team in self.teams if team.leader.id == lead.expert.team_leader_id)

    async def create_lead(self):
        team = self.random.choice(self.teams)
        body = build_lead_body(self.photo_urls[team.expert])
        read_json(await self.create_client(team.expert).post("/leads", json=body))
        lead = ExpectedLead(body["id"], team.expert)
        lead.set_dealer(team.dealer if team.territory.default_dealer_id else None)
        self.leads.append(lead)

    def prepare_action(self, action, user, lead):
        """Return the request's coroutine, and a function that applies its success to `lead`."""
        client, path = self.create_client(user), f"/leads/{lead.id}"
        match action:
            case "add_follow_up":
                day = get_india_date(self.factory.clock()) + timedelta(self.random.randint(-1, 1))
                due_date = self.random.choice([day, day, None])
                request = post_follow_up(client, lead.id, nextDate=due_date and str(due_date))
                return request, partial(lead.add_follow_up, due_date)
            case "change_category":
                category = self.random.choice(CATEGORIES)
                request = client.patch(path, json={"category": category})
                return request, partial(setattr, lead, "category", category)
            case "edit_details":
                return client.patch(path, json={"notes": str(uuid4())}), lambda: None
            case "allot":
                dealer = self.random.choice([self.get_team(lead).dealer, self.spare_dealer])
                request = client.post(f"{path}/allotment", json={"dealerId": str(dealer.id)})
                return request, partial(lead.set_dealer, dealer)
            case "close_as_lost":
                request = client.post(f"{path}/closure", json={"reason": "No reply"})
                return request, partial(lead.set_status, "lost")
            case "reopen":
                return client.post(f"{path}/reopening"), partial(lead.set_status, "open")
            case "record_sale":
                sale_id, url = str(uuid4()), self.photo_urls[user]
                proofs = {"tyres": [{"photoUrls": [url]}], "invoiceFileUrl": url}
                body = {**SALE, **proofs, "id": sale_id, "leadId": lead.id}
                return client.post("/sales", json=body), partial(lead.record_sale, sale_id)

    async def attempt_action(self):
        lead = self.random.choice(self.leads)
        viewers = [user for user in self.users if lead.is_visible_to(user)]
        user = self.random.choice(viewers * 5 + self.users)
        action = self.random.choice(list(ROLES_AND_STATUSES_BY_ACTION))
        request, apply_success = self.prepare_action(action, user, lead)

        response = await request

        outcome = "success" if response.is_success else response.status_code
        assert outcome == lead.predict_outcome(user, action), (action, user.role, lead)
        if response.is_success:
            apply_success()
        await self.check_detail(lead, self.get_team(lead).leader if outcome == 404 else user)

    async def review_sale(self):
        for lead in [lead for lead in self.leads if lead.status == "sale_submitted"][:1]:
            decision, status = self.random.choice([("approve", "won"), ("reject", "in_progress")])
            client = self.create_client(self.get_team(lead).leader)
            body = {"decision": decision, "reason": "Unreadable invoice"}
            read_json(await client.post(f"/sales/{lead.pending_sale_id}/review", json=body))
            lead.set_status(status)
            await self.check_detail(lead, lead.expert)

    async def deactivate_and_restore_dealer(self):
        await self.update_user(self.spare_dealer, status="inactive")
        await self.update_user(self.spare_dealer, status="active")
        await self.factory.reload_record(self.spare_dealer)
        await self.map_spare_dealer()
        for lead in self.leads:
            if lead.dealer is self.spare_dealer and lead.status in NOT_CLOSED:
                lead.set_dealer(None)

    async def move_expert(self):
        expert = self.random.choice(self.teams).expert
        expert.team_leader_id = self.random.choice(self.teams).leader.id
        await self.update_user(expert, teamLeaderId=str(expert.team_leader_id))

    async def run_steps(self):
        weights = {
            self.attempt_action: 75,
            self.create_lead: 12,
            self.review_sale: 8,
            self.deactivate_and_restore_dealer: 3,
            self.move_expert: 2,
        }
        await self.create_lead()
        for run_step in self.random.choices(list(weights), weights.values(), k=STEP_COUNT):
            self.factory.clock.advance(minutes=15)
            await run_step()

    async def check_detail(self, lead, user):
        detail = await get_lead(self.create_client(user), lead.id)
        assert lead.build_summary_fields().items() <= detail.items()
        assert detail["events"][-1]["status"] == lead.status
        assert set(detail["allowedActions"]) == lead.list_offered_actions(user)

    async def check_list(self, user):
        expected = [lead.build_summary_fields() for lead in self.leads if lead.is_visible_to(user)]
        items = await list_all_items(self.create_client(user), "/leads", sort="oldest")
        for fields, item in zip(expected, items, strict=True):
            assert fields.items() <= item.items()

    async def check_dashboard(self, user):
        client = self.create_client(user)
        dashboard = read_json(await client.get("/dashboard"))
        for (group, tile), (path, params) in LIST_BY_TILE.items():
            items = await list_all_items(client, path, **params)
            assert dashboard[group][tile] == len(items), (user.role, group, tile)


@pytest.mark.parametrize("seed", range(3))
async def test_statuses_lists_and_dashboards_follow_the_rules(factory, create_client, seed):
    simulation = Simulation(seed, factory, create_client)
    await simulation.create_users()

    await simulation.run_steps()

    for user in simulation.users:
        await simulation.check_list(user)
        await simulation.check_dashboard(user)
