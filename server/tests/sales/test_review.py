import pytest
from sqlalchemy import select, text

from tests.support.api import assert_error, read_json
from tyresetu.models import Notification


@pytest.fixture
async def failing_ledger_commit(session_factory):
    """Make PostgreSQL fail the COMMIT of any transaction that has written a ledger entry."""
    create_function = """
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE disk_full; END $$"""
    create_trigger = """
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON points_entries
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_error()"""
    async with session_factory.begin() as session:
        await session.execute(text(create_function))
        await session.execute(text(create_trigger))
    yield
    async with session_factory.begin() as session:
        await session.execute(text("DROP FUNCTION raise_error CASCADE"))


async def test_approval_credits_quantity_times_rate_to_the_expert(sales):
    await sales.create_approved_sale(quantity=4)

    assert await sales.get_balance() == 200


async def test_approval_wins_the_lead(sales):
    assert await sales.get_lead_status(await sales.create_approved_sale()) == "won"


async def test_decision_records_reviewer_and_time(sales, team):
    sale = await sales.create_approved_sale()

    assert (sale["reviewerName"], sale["reviewedAt"]) == (team.leader.name, "2026-06-15T06:30:00Z")


async def test_approval_uses_the_rate_at_approval(sales, team, factory):
    sale = await sales.create_pending_sale(quantity=2)
    await factory.update_record(team.territory, points_per_tyre=70)

    assert read_json(await sales.post_review(sale))["points"] == 140


async def test_approval_uses_the_territory_of_the_lead(sales, team, factory):
    sale = await sales.create_pending_sale(quantity=2)
    new_territory = await factory.create_territory(points_per_tyre=90)
    await factory.update_record(team.expert, territory_id=new_territory.id)

    assert read_json(await sales.post_review(sale))["points"] == 100


async def test_other_brand_wins_the_lead_without_a_ledger_entry(sales):
    sale = await sales.create_approved_sale(isBrandTyre=False, quantity=4)

    assert (sale["points"], await sales.get_lead_status(sale)) == (0, "won")
    assert (await sales.get_ledger())["items"] == []


async def test_zero_rate_writes_no_ledger_entry(sales, team, factory):
    await factory.update_record(team.territory, points_per_tyre=0)

    await sales.create_approved_sale()

    assert (await sales.get_ledger())["items"] == []


@pytest.mark.parametrize("reason", [None, "", " \u200b "])
async def test_rejection_requires_a_reason(sales, reason):
    response = await sales.post_review(await sales.create_pending_sale(), "reject", reason)

    assert_error(response, 422, "required", field="reason")


async def test_rejected_sale_shows_its_reason_and_earns_nothing(sales):
    sale = await sales.create_rejected_sale()

    assert (sale["status"], sale["rejectReason"]) == ("rejected", "Invoice is not readable")
    assert sale["points"] == await sales.get_balance() == 0


async def test_rejection_returns_the_lead_to_in_progress(sales):
    assert await sales.get_lead_status(await sales.create_rejected_sale()) == "in_progress"


async def test_rejected_sale_cannot_be_approved(sales):
    response = await sales.post_review(await sales.create_rejected_sale())

    assert_error(response, 409, "sale_already_reviewed", status="rejected")


@pytest.mark.parametrize(
    ("decision", "notification_type"), [("approve", "sale_approved"), ("reject", "sale_rejected")]
)
async def test_decision_notifies_expert_and_recorder(
    sales, team, fetch_all, decision, notification_type
):
    await sales.post_review(await sales.create_pending_sale(), decision, "Wrong invoice")

    user_ids = await fetch_all(select(Notification.user_id).filter_by(type=notification_type))

    assert sorted(user_ids) == sorted([team.expert.id, team.dealer.id])


async def test_only_a_team_leader_reviews(sales, team, admin):
    sale = await sales.create_pending_sale()

    for user in (team.expert, team.dealer, admin):
        assert_error(await sales.post_review(sale, reviewer=user), 403, "forbidden")


async def test_review_passes_to_the_experts_new_leader(sales, team, factory):
    sale = await sales.create_pending_sale()
    new_leader = await factory.create_user("team_leader")
    await factory.update_record(team.expert, team_leader_id=new_leader.id)

    assert_error(await sales.post_review(sale), 404, "not_found")
    assert read_json(await sales.post_review(sale, reviewer=new_leader))["status"] == "approved"


async def test_recorder_who_became_the_leader_cannot_review(sales, team, factory):
    sale = await sales.create_pending_sale()
    await factory.update_record(team.dealer, role="team_leader")
    await factory.update_record(team.expert, team_leader_id=team.dealer.id)

    assert_error(await sales.post_review(sale, reviewer=team.dealer), 403, "forbidden")


@pytest.mark.usefixtures("failing_ledger_commit")
async def test_failed_commit_is_an_error_and_changes_nothing(sales):
    sale = await sales.create_pending_sale()

    assert_error(await sales.post_review(sale), 503, "service_unavailable")

    assert (await sales.get_sale(sale))["status"] == "pending"
    assert await sales.get_lead_status(sale) == "sale_submitted"
    assert (await sales.get_ledger())["items"] == []
