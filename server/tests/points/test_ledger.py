from datetime import UTC, datetime


async def test_empty_ledger_has_zero_totals(sales):
    assert await sales.get_ledger() == {
        "balance": 0,
        "monthPoints": 0,
        "pendingPoints": 0,
        "items": [],
        "monthTotals": [],
        "nextCursor": None,
    }


async def test_entry_describes_its_sale(sales):
    lead = await sales.create_lead(customer_name="Vikram Jadhav")
    sale = await sales.create_approved_sale(lead, quantity=4)

    [entry] = (await sales.get_ledger())["items"]

    assert (entry["saleId"], entry["customerName"]) == (sale["id"], "Vikram Jadhav")
    assert (entry["quantity"], entry["pointsPerTyre"], entry["points"]) == (4, 50, 200)


async def test_pending_points_count_pending_brand_sales_only(sales):
    await sales.create_pending_sale(quantity=2)
    await sales.create_pending_sale(quantity=3, isBrandTyre=False)
    await sales.create_rejected_sale(quantity=5)
    await sales.create_approved_sale(quantity=7)

    assert (await sales.get_ledger())["pendingPoints"] == 100


async def test_month_changes_at_midnight_in_india(sales, clock):
    clock.now = datetime(2026, 6, 30, 18, 29, 59, tzinfo=UTC)
    await sales.create_approved_sale(quantity=1)
    clock.advance(seconds=1)
    await sales.create_approved_sale(quantity=2)

    ledger = await sales.get_ledger()

    assert [entry["month"] for entry in ledger["items"]] == ["2026-07", "2026-06"]
    assert (ledger["balance"], ledger["monthPoints"]) == (150, 100)


async def test_month_total_includes_entries_on_other_pages(sales):
    for _ in range(3):
        await sales.create_approved_sale()

    assert (await sales.get_ledger(limit=1))["monthTotals"] == [{"month": "2026-06", "points": 150}]


async def test_reversal_counts_in_the_month_of_the_reversal(sales, admin, clock):
    sale = await sales.create_approved_sale()
    clock.advance(days=30)

    await sales.post_reversal(sale, admin)

    assert (await sales.get_ledger())["monthTotals"] == [
        {"month": "2026-07", "points": -50},
        {"month": "2026-06", "points": 50},
    ]


async def test_each_role_sees_the_balance_of_its_scope(sales, team, admin, factory):
    teammate = await factory.create_expert(team.leader)
    await sales.create_approved_sale(quantity=1)
    await sales.create_approved_sale(recorder=team.expert, quantity=2)
    await sales.create_approved_sale(await sales.create_lead(teammate), teammate, quantity=4)
    await (await sales.create_other_team()).create_approved_sale(quantity=8)

    users = (team.dealer, team.expert, team.leader, admin)

    assert [await sales.get_balance(user) for user in users] == [50, 150, 350, 750]
