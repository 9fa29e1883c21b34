import asyncio
from collections import Counter

import pytest
from sqlalchemy import select, text

from tests.support.api import assert_error, read_json
from tests.support.concurrency import race_with_transaction, wait_until
from tests.support.sales import build_tyres
from tyresetu.models import Lead, LeadEvent, PointsEntry, Sale
from tyresetu.users.schemas import UserChanges
from tyresetu.users.service import update_user

COUNT_BLOCKED_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def run_concurrently(session_factory):
    """Run requests whose transactions are certain to overlap; successful responses come first."""

    async def run_requests(*requests):
        async with session_factory.begin() as session:

            async def are_requests_blocked():
                await session.execute(text("SELECT pg_stat_clear_snapshot()"))
                return await session.scalar(COUNT_BLOCKED_TRANSACTIONS) >= 2

            await session.execute(select(Lead.id).with_for_update())
            responses = asyncio.gather(*requests)
            await wait_until(are_requests_blocked)
        return sorted(await responses, key=lambda response: response.status_code)

    return run_requests


async def test_twenty_approvals_write_one_entry(sales, run_concurrently, fetch_all):
    sale = await sales.create_pending_sale(quantity=4)

    responses = await run_concurrently(*(sales.post_review(sale) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}
    assert await fetch_all(select(PointsEntry.points)) == [200]


@pytest.mark.parametrize("decisions", [("approve", "reject"), ("reject", "approve")])
async def test_approval_and_rejection_give_one_decision(sales, run_concurrently, decisions):
    sale = await sales.create_pending_sale()

    success, failure = await run_concurrently(
        *(sales.post_review(sale, decision, "Wrong invoice") for decision in decisions)
    )

    status = read_json(success)["status"]
    assert_error(failure, 409, "sale_already_reviewed", status=status)
    outcome = (status, await sales.get_lead_status(sale), await sales.get_balance())
    assert outcome in {("approved", "won", 50), ("rejected", "in_progress", 0)}


async def test_one_of_two_sales_sharing_a_serial_is_approved(sales, run_concurrently, fetch_all):
    first = await sales.create_pending_sale(tyres=build_tyres("FIRST001", "SHARED01"))
    second = await sales.create_pending_sale(tyres=build_tyres("SECOND01", "SHARED01"))

    _, failure = await run_concurrently(sales.post_review(first), sales.post_review(second))

    assert_error(failure, 422, "duplicate_serial", serial="SHARED01")
    assert sorted(await fetch_all(select(Sale.status))) == ["approved", "pending"]
    assert await sales.get_balance() == 100


async def test_serials_shared_in_opposite_order_do_not_deadlock(sales, run_concurrently):
    serials = [f"SHARED0{index}" for index in range(10)]
    first = await sales.create_pending_sale(tyres=build_tyres(*serials))
    second = await sales.create_pending_sale(tyres=build_tyres(*reversed(serials)))

    responses = await run_concurrently(sales.post_review(first), sales.post_review(second))

    assert [response.status_code for response in responses] == [200, 422]


async def test_expert_and_dealer_create_one_pending_sale(sales, team, run_concurrently, fetch_all):
    lead = await sales.create_lead()

    _, failure = await run_concurrently(
        sales.post_sale(lead, team.expert), sales.post_sale(lead, team.dealer)
    )

    assert_error(failure, 409, "sale_already_submitted")
    assert await fetch_all(select(Sale.status)) == ["pending"]


async def test_identical_submissions_create_one_sale(sales, run_concurrently, fetch_all):
    body = await sales.build_body()

    first, second = await run_concurrently(sales.post_sale(**body), sales.post_sale(**body))

    assert read_json(first) == read_json(second)
    assert await fetch_all(select(LeadEvent.type)) == ["sale_submitted"]


async def test_two_reversals_write_one_entry(sales, admin, run_concurrently):
    sale = await sales.create_approved_sale()

    _, failure = await run_concurrently(*(sales.post_reversal(sale, admin) for _ in range(2)))

    assert_error(failure, 409, "sale_already_reversed")
    assert await sales.get_balance() == 0


async def test_review_that_waits_for_a_team_change_is_refused(app, sales, team, admin, factory):
    sale = await sales.create_pending_sale()
    changes = UserChanges(team_leader_id=(await factory.create_user("team_leader")).id)

    response = await race_with_transaction(
        app,
        lambda context: update_user(context, admin, team.expert.id, changes),
        sales.post_review(sale),
    )

    assert_error(response, 404, "not_found")
