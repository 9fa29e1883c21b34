import pytest

from tests.support.api import assert_error, list_all_items, read_json


@pytest.fixture
async def pending_sales(sales, clock):
    """Three pending sales, oldest first."""
    created_sales = []
    for _ in range(3):
        created_sales.append(await sales.create_pending_sale())
        clock.advance(hours=1)
    return created_sales


@pytest.fixture
async def reallotted_sale(sales, team, factory):
    """A rejected sale of the team's dealer, and the dealer who has its lead now."""
    lead = await sales.create_lead()
    sale = await sales.create_rejected_sale(lead)
    new_dealer = await factory.create_mapped_dealer(team.leader)
    await factory.update_record(lead, dealer_id=new_dealer.id)
    return sale, new_dealer


async def list_sale_ids(client, **params):
    return [sale["id"] for sale in await list_all_items(client, "/sales", **params)]


@pytest.mark.parametrize(("sort", "step"), [("oldest", 1), ("newest", -1)])
async def test_pages_follow_the_sort_order(pending_sales, create_client, team, sort, step):
    sale_ids = await list_sale_ids(create_client(team.leader), sort=sort, limit=2)

    assert sale_ids == [sale["id"] for sale in pending_sales[::step]]


async def test_list_filters_by_status(sales, create_client, team):
    await sales.create_pending_sale()
    rejected = await sales.create_rejected_sale()

    assert await list_sale_ids(create_client(team.expert), status="rejected") == [rejected["id"]]


@pytest.mark.parametrize("role", ["expert", "dealer", "leader"])
async def test_another_teams_sale_is_hidden(sales, create_client, team, role):
    sale = await (await sales.create_other_team()).create_pending_sale()
    client = create_client(getattr(team, role))

    assert await list_sale_ids(client) == []
    assert_error(await client.get(f"/sales/{sale['id']}"), 404, "not_found")


async def test_previous_dealer_keeps_the_sale_but_not_the_lead(reallotted_sale, sales, team):
    sale, _ = reallotted_sale

    detail = await sales.get_sale(sale, team.dealer)

    assert (detail["isLeadVisible"], detail["vehiclePhotoUrl"]) == (False, None)
    assert detail["allowedActions"] == []


async def test_new_dealer_cannot_see_the_previous_invoice(reallotted_sale, create_client):
    sale, new_dealer = reallotted_sale

    for path in (f"/sales/{sale['id']}", sale["invoiceFileUrl"]):
        assert_error(await create_client(new_dealer).get(path), 404, "not_found")


@pytest.mark.parametrize(("role", "expected"), [("leader", ["review"]), ("dealer", [])])
async def test_review_is_offered_to_the_leader(sales, team, role, expected):
    sale = await sales.get_sale(await sales.create_pending_sale(), getattr(team, role))

    assert sale["allowedActions"] == expected


async def test_resubmission_is_offered_until_the_lead_has_a_new_sale(sales, team):
    lead = await sales.create_lead()
    rejected = await sales.create_rejected_sale(lead)
    assert (await sales.get_sale(rejected, team.dealer))["allowedActions"] == ["resubmit"]

    await sales.create_pending_sale(lead)

    assert (await sales.get_sale(rejected, team.dealer))["allowedActions"] == []


async def test_detail_locates_the_sale_in_the_review_queue(pending_sales, sales):
    queue = (await sales.get_sale(pending_sales[1]))["reviewQueue"]

    assert queue == {"pendingCount": 3, "position": 2, "nextSaleId": pending_sales[2]["id"]}


async def test_decision_on_the_newest_sale_leads_to_the_oldest(pending_sales, sales):
    queue = read_json(await sales.post_review(pending_sales[2]))["reviewQueue"]

    assert queue == {"pendingCount": 2, "position": None, "nextSaleId": pending_sales[0]["id"]}


async def test_last_decision_empties_the_review_queue(sales):
    queue = (await sales.create_approved_sale())["reviewQueue"]

    assert queue == {"pendingCount": 0, "position": None, "nextSaleId": None}
