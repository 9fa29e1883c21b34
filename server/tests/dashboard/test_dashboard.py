from datetime import date

import pytest


@pytest.mark.parametrize("role", ["expert", "dealer", "leader"])
async def test_category_counts_cover_open_leads_in_scope(sales, team, role):
    for category, status in [("hot", None), ("hot", None), ("cold", None), ("warm", "lost")]:
        await sales.create_lead(category=category, status=status)
    await (await sales.create_other_team()).create_lead()

    counts = (await sales.get_json(getattr(team, role), "/dashboard"))["leads"]

    assert counts == {"open": 3, "closed": 1, "hot": 2, "warm": 0, "cold": 1, "needsDealer": 0}


async def test_follow_ups_are_due_today_and_overdue_before(sales, team):
    for day in (1, 14, 15, 16):
        await sales.create_lead(next_follow_up_date=date(2026, 6, day))

    dashboard = await sales.get_json(team.dealer, "/dashboard")

    assert dashboard["followUps"] == {"due": 1, "overdue": 2}


async def test_only_open_leads_need_a_dealer(sales, team, factory):
    await factory.create_lead(team.expert)
    await factory.create_lead(team.expert, status="lost")
    await factory.create_lead(team.expert, team.dealer)

    assert (await sales.get_json(team.leader, "/dashboard"))["leads"]["needsDealer"] == 1


async def test_sales_are_counted_by_status(sales, team):
    await sales.create_pending_sale()
    await sales.create_pending_sale()
    await sales.create_rejected_sale()

    dashboard = await sales.get_json(team.leader, "/dashboard")

    assert dashboard["sales"] == {"pending": 2, "approved": 0, "rejected": 1}


async def test_only_an_admin_gets_the_pending_registration_count(sales, team, admin, factory):
    for status in ("pending", "rejected"):
        await factory.create_shop(await factory.create_user("expert", status=status))

    dashboards = [await sales.get_json(user, "/dashboard") for user in (admin, team.leader)]

    assert [dashboard["pendingRegistrationCount"] for dashboard in dashboards] == [1, None]
