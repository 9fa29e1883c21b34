from types import SimpleNamespace

import pytest

from tests.support.administration import find_tables_containing, list_field, list_stored_files
from tests.support.api import get_lead, post_follow_up, post_lead, read_json, upload_file
from tests.support.files import build_pdf, build_photo
from tyresetu.jobs.pdf_previews import render_pdf_previews

CUSTOMER_VALUES = ["Anita", "Deshmukh", "9876500011", "MH12AB1234"]
FREE_TEXT = "Anita, on 9876500011"


@pytest.fixture
def erase_customer(run_command):
    return lambda: run_command("erase-customer", "--phone", "+91 98765-00011")


@pytest.fixture
def client(create_client, team):
    return create_client(team.expert)


@pytest.fixture
def create_lead(client):
    """Create a lead for the customer of `CUSTOMER_VALUES` and return its id."""

    async def post_customer_lead():
        return read_json(await post_lead(client, notes=FREE_TEXT, makeModel="Anita's Swift"))["id"]

    return post_customer_lead


@pytest.fixture
async def lead(create_lead):
    return SimpleNamespace(id=await create_lead())


async def test_no_table_keeps_the_customer(
    erase_customer, create_lead, lead, client, sales, admin, fetch_all
):
    await post_follow_up(client, await create_lead(), note=FREE_TEXT, nextDate="2026-06-20")
    await client.post(f"/leads/{await create_lead()}/closure", json={"reason": FREE_TEXT})
    await sales.post_review(await sales.create_pending_sale(lead), "reject", FREE_TEXT)
    await sales.post_reversal(await sales.create_approved_sale(lead), admin, FREE_TEXT)
    assert set(await find_tables_containing(fetch_all, *CUSTOMER_VALUES)) == {
        *("leads", "lead_events", "follow_ups", "sales", "points_entries", "notifications")
    }

    assert await erase_customer() == 0

    assert await find_tables_containing(fetch_all, *CUSTOMER_VALUES) == []


async def test_no_file_of_the_customer_remains(
    erase_customer, lead, client, sales, team, run_job, settings
):
    replaced_photo_url = (await get_lead(client, lead.id))["vehiclePhotoUrl"]
    photo_url, tyre_url = [
        await upload_file(client, build_photo(color)) for color in ("blue", "gray")
    ]
    repeated_invoice_url, invoice_url = [
        await upload_file(client, content) for content in [build_pdf()] * 2
    ]
    read_json(await client.patch(f"/leads/{lead.id}", json={"vehiclePhotoUrl": photo_url}))
    await sales.create_approved_sale(
        lead, team.expert, invoiceFileUrl=invoice_url, tyres=[{"photoUrls": [tyre_url]}]
    )
    await run_job(render_pdf_previews)
    urls = [replaced_photo_url, photo_url, tyre_url, repeated_invoice_url, invoice_url]
    assert len(list_stored_files(settings, *urls)) == 10

    await erase_customer()

    assert list_stored_files(settings, *urls) == []


async def test_sale_and_points_remain(erase_customer, lead, sales):
    sale = await sales.create_approved_sale(lead, quantity=4)

    await erase_customer()

    assert (await sales.get_sale(sale))["customerName"] == "Erased customer"
    assert (await sales.get_lead_status(sale), await sales.get_balance()) == ("won", 200)


async def test_open_lead_is_closed_with_its_reminder(erase_customer, lead, client):
    await post_follow_up(client, lead.id, nextDate="2026-06-20")

    await erase_customer()

    assert await list_field(client, "/leads", "status") == ["lost"]
    assert await list_field(client, "/reminders", "leadId") == []


@pytest.mark.usefixtures("lead")
async def test_other_customers_are_unchanged(erase_customer, client):
    other_lead = read_json(await post_lead(client, customerPhone="9876500022"))

    await erase_customer()

    assert await get_lead(client, other_lead["id"]) == other_lead
    assert (await client.get(other_lead["vehiclePhotoUrl"])).status_code == 200


async def test_pending_sale_blocks_the_whole_erasure(
    erase_customer, create_lead, lead, client, sales
):
    await create_lead()
    await sales.create_pending_sale(lead)

    message = await erase_customer()

    assert f"sale awaiting review (leadId={lead.id})" in message
    assert await list_field(client, "/leads", "customerName") == ["Anita Deshmukh"] * 2
