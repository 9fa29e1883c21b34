from datetime import UTC, datetime

import pytest

from tests.support.api import read_json, upload_file
from tests.support.files import build_photo
from tests.support.sales import build_tyres


async def list_warnings(sales, sale):
    """Return each warning as its type and the id of the linked sale."""
    warnings = (await sales.get_sale(sale))["warnings"]
    return [(item["type"], item["otherSale"] and item["otherSale"]["id"]) for item in warnings]


async def test_unrelated_sales_raise_no_warning(sales):
    await sales.create_approved_sale()
    await sales.create_pending_sale()

    assert await list_warnings(sales, await sales.create_pending_sale()) == []


async def test_invoice_number_matches_despite_case_and_separators(sales):
    earlier = await sales.create_approved_sale(invoiceNumber="ST/26-27/0412")
    sale = await sales.create_pending_sale(invoiceNumber="st 26-27 ०४१२")

    assert await list_warnings(sales, sale) == [("duplicate_invoice_number", earlier["id"])]


async def test_invoice_number_of_another_seller_raises_no_warning(sales, team):
    await sales.create_approved_sale(recorder=team.expert, invoiceNumber="412")

    assert await list_warnings(sales, await sales.create_pending_sale(invoiceNumber="412")) == []


@pytest.mark.parametrize(("earlier_date", "expected_count"), [("2026-03-31", 0), ("2026-04-01", 1)])
async def test_invoice_numbers_restart_on_1_april(sales, clock, earlier_date, expected_count):
    await sales.create_approved_sale(invoiceNumber="412", invoiceDate=earlier_date)
    clock.now = datetime(2027, 3, 31, 6, tzinfo=UTC)

    sale = await sales.create_pending_sale(invoiceNumber="412")

    assert len(await list_warnings(sales, sale)) == expected_count


async def test_identical_file_is_found_across_uploads_and_fields(sales, team, create_client):
    client = create_client(team.dealer)
    first_url, second_url = [await upload_file(client, build_photo("blue")) for _ in range(2)]
    earlier = await sales.create_approved_sale(invoiceFileUrl=first_url)

    sale = await sales.create_pending_sale(tyres=[{"photoUrls": [second_url]}])

    assert await list_warnings(sales, sale) == [("duplicate_file", earlier["id"])]


async def test_serial_on_another_pending_sale_is_named(sales):
    await sales.create_pending_sale(tyres=build_tyres("AAAA0001", "SHARED01"))
    sale = await sales.create_pending_sale(tyres=build_tyres("AAAA0002", "SHARED01"))

    [warning] = (await sales.get_sale(sale))["warnings"]

    assert (warning["type"], warning["serial"]) == ("serial_on_pending_sale", "SHARED01")


async def test_serial_approved_since_submission_is_named(sales):
    other = await sales.create_pending_sale(tyres=build_tyres("AAAA0001", "SHARED01"))
    sale = await sales.create_pending_sale(tyres=build_tyres("AAAA0002", "SHARED01"))
    read_json(await sales.post_review(other))

    [warning] = (await sales.get_sale(sale))["warnings"]

    assert (warning["type"], warning["serial"]) == ("serial_on_approved_sale", "SHARED01")


async def test_invoice_dated_before_the_lead_in_india(sales, clock):
    clock.now = datetime(2026, 6, 15, 18, 45, tzinfo=UTC)

    sale = await sales.create_pending_sale(invoiceDate="2026-06-15")

    assert await list_warnings(sales, sale) == [("invoice_before_lead", None)]


@pytest.mark.parametrize(("elapsed_days", "is_warned"), [(90, True), (91, False)])
async def test_same_vehicle_won_within_90_days(sales, clock, elapsed_days, is_warned):
    earlier = await sales.create_approved_sale(await sales.create_lead(reg_number="MH12AB1234"))
    clock.advance(days=elapsed_days)

    sale = await sales.create_pending_sale(await sales.create_lead(reg_number="MH12AB1234"))

    expected = [("vehicle_recently_won", earlier["id"])] if is_warned else []
    assert await list_warnings(sales, sale) == expected


async def test_rejected_sale_of_the_same_lead_raises_no_warning(sales):
    lead = await sales.create_lead()
    rejected = await sales.create_rejected_sale(lead)
    proofs = {name: rejected[name] for name in ("tyres", "invoiceNumber", "invoiceFileUrl")}

    sale = await sales.create_pending_sale(lead, replacesSaleId=rejected["id"], **proofs)

    assert await list_warnings(sales, sale) == []


async def test_sale_of_another_team_is_reported_without_a_link(sales):
    other_sales = await sales.create_other_team()
    await other_sales.create_pending_sale(tyres=build_tyres("SHARED01"))

    sale = await sales.create_pending_sale(tyres=build_tyres("SHARED01"))

    assert await list_warnings(sales, sale) == [("serial_on_pending_sale", None)]


async def test_recorder_sees_no_warnings(sales):
    assert (await sales.create_pending_sale(invoiceDate="2026-06-01"))["warnings"] == []


async def test_warning_does_not_block_approval(sales):
    sale = await sales.create_pending_sale(invoiceDate="2026-06-01")

    assert read_json(await sales.post_review(sale))["status"] == "approved"
