import pytest
from sqlalchemy import select

from tests.support.api import assert_error, read_json
from tests.support.sales import build_tyres
from tyresetu.models import LeadEvent, Notification


@pytest.mark.parametrize("role", ["expert", "dealer"])
async def test_sale_is_pending_after_submission(sales, team, role):
    recorder = getattr(team, role)

    sale = await sales.create_pending_sale(recorder=recorder)

    assert (sale["status"], sale["recordedById"]) == ("pending", str(recorder.id))


@pytest.mark.parametrize("status", ["open", "allotted", "in_progress"])
async def test_submission_moves_the_lead_to_sale_submitted(sales, status):
    sale = await sales.create_pending_sale(await sales.create_lead(status=status))

    assert await sales.get_lead_status(sale) == "sale_submitted"


async def test_pending_sale_shows_the_points_it_would_earn(sales):
    sale = await sales.create_pending_sale(quantity=4)

    assert (sale["points"], sale["pointsPerTyre"]) == (200, 50)


async def test_leader_is_notified_of_a_sale_to_review(sales, team, fetch_all):
    await sales.create_pending_sale()

    [notification] = await fetch_all(select(Notification))

    assert (notification.user_id, notification.type) == (team.leader.id, "sale_submitted")


async def test_leader_cannot_record_a_sale(sales, team):
    assert_error(await sales.post_sale(recorder=team.leader), 403, "forbidden")


async def test_dealer_cannot_record_a_sale_on_another_dealers_lead(sales, team, factory):
    other_dealer = await factory.create_mapped_dealer(team.leader)

    assert_error(await sales.post_sale(recorder=other_dealer), 404, "not_found")


@pytest.mark.parametrize("status", ["won", "lost"])
async def test_closed_lead_takes_no_sale(sales, status):
    lead = await sales.create_lead(status=status)

    assert_error(await sales.post_sale(lead), 409, "lead_closed", status=status)


async def test_serial_of_an_approved_sale_is_named_in_the_error(sales):
    other_sales = await sales.create_other_team()
    await other_sales.create_approved_sale(tyres=build_tyres("K4172051826"))

    response = await sales.post_sale(tyres=build_tyres("A1234567", "k417-205 1826"))

    assert_error(response, 422, "duplicate_serial", serial="K4172051826", field="tyres.1.serial")


async def test_serial_of_a_rejected_sale_can_be_used(sales):
    await sales.create_rejected_sale(tyres=build_tyres("K4172051826"))

    sale = await sales.create_approved_sale(tyres=build_tyres("K4172051826"))

    assert sale["status"] == "approved"


@pytest.mark.parametrize(("serial", "expected"), [("approved-01", True), ("PENDING01", False)])
async def test_serial_check_finds_approved_serials_only(sales, team, serial, expected):
    await sales.create_approved_sale(tyres=build_tyres("APPROVED01"))
    await sales.create_pending_sale(tyres=build_tyres("PENDING01"))

    result = await sales.get_json(team.expert, "/sales/serial-check", serial=serial)

    assert result == {"isDuplicate": expected}


async def test_replay_adds_no_lead_event(sales, team, create_client, fetch_all):
    body = await sales.build_body()

    for _ in range(2):
        read_json(await create_client(team.dealer).post("/sales", json=body))

    assert await fetch_all(select(LeadEvent.type)) == ["sale_submitted"]


async def test_replay_after_approval_returns_the_stored_sale(sales):
    body = await sales.build_body()
    await sales.create_approved_sale(**body)

    assert read_json(await sales.post_sale(**body))["status"] == "approved"


async def test_other_content_under_a_used_id_is_a_conflict(sales):
    body = await sales.build_body()
    await sales.create_pending_sale(**body)

    assert_error(await sales.post_sale(**body | {"amount": 9000}), 409, "id_conflict")


async def test_resubmission_may_reuse_the_proofs_of_the_rejected_sale(sales, team):
    lead = await sales.create_lead()
    rejected = await sales.create_rejected_sale(lead)

    sale = await sales.create_pending_sale(
        lead, team.expert, replacesSaleId=rejected["id"], invoiceFileUrl=rejected["invoiceFileUrl"]
    )

    assert sale["replacesSaleId"] == rejected["id"]


async def test_resubmission_cannot_replace_a_sale_of_another_lead(sales):
    rejected = await sales.create_rejected_sale()

    response = await sales.post_sale(replacesSaleId=rejected["id"])

    assert_error(response, 422, "invalid_replaced_sale", field="replacesSaleId")


async def test_new_dealer_cannot_replace_the_previous_dealers_sale(sales, team, factory):
    lead = await sales.create_lead()
    rejected = await sales.create_rejected_sale(lead)
    new_dealer = await factory.create_mapped_dealer(team.leader)
    await factory.update_record(lead, dealer_id=new_dealer.id)

    response = await sales.post_sale(lead, new_dealer, replacesSaleId=rejected["id"])

    assert_error(response, 422, "invalid_replaced_sale")
