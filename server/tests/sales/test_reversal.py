from sqlalchemy import select

from tests.support.api import assert_error, read_json
from tests.support.sales import build_tyres
from tyresetu.models import Notification


async def test_reversal_deducts_the_original_points_after_a_rate_change(
    sales, team, admin, factory
):
    sale = await sales.create_approved_sale(quantity=4)
    await factory.update_record(team.territory, points_per_tyre=80)

    await sales.post_reversal(sale, admin)

    assert sorted(entry["points"] for entry in (await sales.get_ledger())["items"]) == [-200, 200]


async def test_reversed_sale_stays_approved_and_shows_the_reason(sales, admin):
    sale = read_json(await sales.post_reversal(await sales.create_approved_sale(), admin))

    assert (sale["status"], sale["isReversed"]) == ("approved", True)
    assert sale["reversal"] == {"reason": "Tyres returned", "createdAt": "2026-06-15T06:30:00Z"}


async def test_serials_of_a_reversed_sale_stay_blocked(sales, admin):
    tyres = build_tyres("K4172051826")
    read_json(await sales.post_reversal(await sales.create_approved_sale(tyres=tyres), admin))

    assert_error(await sales.post_sale(tyres=tyres), 422, "duplicate_serial")


async def test_expert_is_notified_of_a_reversal(sales, team, admin, fetch_all):
    await sales.post_reversal(await sales.create_approved_sale(), admin)

    [notification] = await fetch_all(select(Notification).filter_by(type="points_reversed"))

    assert (notification.user_id, notification.params["points"]) == (team.expert.id, 50)


async def test_reversal_requires_a_reason(sales, admin):
    response = await sales.post_reversal(await sales.create_approved_sale(), admin, reason=" ")

    assert_error(response, 422, "required", field="reason")


async def test_sale_without_credited_points_cannot_be_reversed(sales, admin):
    pending_sale = await sales.create_pending_sale()
    other_brand_sale = await sales.create_approved_sale(isBrandTyre=False)

    for sale in (pending_sale, other_brand_sale):
        assert_error(await sales.post_reversal(sale, admin), 409, "sale_not_reversible")


async def test_leader_cannot_reverse(sales, team):
    response = await sales.post_reversal(await sales.create_approved_sale(), team.leader)

    assert_error(response, 403, "forbidden")


async def test_admin_is_offered_a_reversal_once(sales, admin):
    sale = await sales.create_approved_sale()

    assert (await sales.get_sale(sale, admin))["allowedActions"] == ["reverse"]
    assert read_json(await sales.post_reversal(sale, admin))["allowedActions"] == []
