import pytest
from sqlalchemy import select

from tests.support.api import assert_error, get_lead, post_follow_up, post_lead, read_json
from tyresetu.media.urls import build_media_url
from tyresetu.models import DealerMapping, Notification


@pytest.fixture
async def new_dealer(factory, team):
    return await factory.create_mapped_dealer(team.leader)


@pytest.fixture
def allot_lead(leader_client):
    async def post_allotment(lead_id, dealer):
        body = {"dealerId": str(dealer.id)}
        return await leader_client.post(f"/leads/{lead_id}/allotment", json=body)

    return post_allotment


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("open", "allotted"), ("allotted", "allotted"), ("in_progress", "in_progress")],
)
async def test_allotment_never_moves_the_status_backwards(
    allot_lead, new_dealer, team, factory, status, expected_status
):
    lead = await factory.create_lead(team.expert, status=status)

    detail = read_json(await allot_lead(lead.id, new_dealer))

    assert (detail["dealerId"], detail["status"]) == (str(new_dealer.id), expected_status)


async def test_dealer_of_another_leader_is_refused(allot_lead, lead, factory):
    other_team = await factory.create_team()

    response = await allot_lead(lead.id, other_team.dealer)

    assert_error(response, 422, "dealer_not_mapped", field="dealerId")


async def test_dealer_with_an_inactive_mapping_is_refused(allot_lead, lead, team, factory):
    dealer = await factory.create_user("dealer")
    await factory.insert_record(
        DealerMapping(team_leader_id=team.leader.id, dealer_id=dealer.id, active=False)
    )

    assert_error(await allot_lead(lead.id, dealer), 422, "dealer_not_mapped")


async def test_inactive_dealer_is_refused(allot_lead, lead, team, factory):
    dealer = await factory.create_mapped_dealer(team.leader, status="inactive")

    assert_error(await allot_lead(lead.id, dealer), 422, "dealer_not_mapped")


async def test_repeated_allotment_notifies_the_dealer_once(allot_lead, lead, new_dealer, fetch_all):
    await allot_lead(lead.id, new_dealer)
    await allot_lead(lead.id, new_dealer)

    assert await fetch_all(select(Notification.user_id)) == [new_dealer.id]


async def test_reminder_moves_to_the_new_dealer(
    allot_lead, lead, dealer_client, new_dealer, list_reminders
):
    await post_follow_up(dealer_client, lead.id, nextDate="2026-06-20")

    await allot_lead(lead.id, new_dealer)

    assert await list_reminders() == [(new_dealer.id, "2026-06-20")]


async def test_previous_dealer_loses_the_lead_and_its_photo(
    allot_lead, lead, dealer_client, new_dealer
):
    await allot_lead(lead.id, new_dealer)

    for path in (f"/leads/{lead.id}", build_media_url(lead.vehicle_photo_id)):
        assert_error(await dealer_client.get(path), 404, "not_found")


async def test_previous_dealer_loses_the_notification_of_the_lead(
    allot_lead, expert_client, dealer_client, new_dealer
):
    await allot_lead(read_json(await post_lead(expert_client))["id"], new_dealer)

    assert read_json(await dealer_client.get("/notifications"))["items"] == []


async def test_queued_entry_of_the_previous_dealer_is_refused_with_the_cause(
    allot_lead, expert_client, dealer_client, new_dealer
):
    lead_id = read_json(await post_lead(expert_client))["id"]
    await allot_lead(lead_id, new_dealer)

    assert_error(await post_follow_up(dealer_client, lead_id), 404, "lead_reallotted")


class TestRejectedSaleOfThePreviousDealer:
    @pytest.fixture(autouse=True)
    async def sale(self, allot_lead, lead, new_dealer, team, factory):
        sale = await factory.create_sale(lead, team.dealer, status="rejected")
        await allot_lead(lead.id, new_dealer)
        return sale

    async def test_keeps_its_invoice_visible_to_them(self, dealer_client, sale):
        assert (await dealer_client.get(sale.invoice_file_url)).status_code == 200

    async def test_hides_its_invoice_from_the_new_dealer(self, create_client, new_dealer, sale):
        assert_error(await create_client(new_dealer).get(sale.invoice_file_url), 404, "not_found")

    async def test_is_not_listed_for_the_new_dealer(self, create_client, new_dealer, lead):
        assert (await get_lead(create_client(new_dealer), lead.id))["sales"] == []

    async def test_is_listed_for_the_expert(self, expert_client, lead, sale):
        sales = (await get_lead(expert_client, lead.id))["sales"]

        assert [(item["id"], item["amount"]) for item in sales] == [(str(sale.id), 4200)]
