from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.api import assert_error
from tests.support.input_cases import INPUT_CASES
from tests.support.sales import build_tyres

SERIAL_CASES = INPUT_CASES["serial"]


@pytest.mark.parametrize("case", [case for case in SERIAL_CASES if case["expected"]])
async def test_serial_is_normalized(sales, case):
    sale = await sales.create_pending_sale(tyres=build_tyres(case["input"]))

    assert sale["tyres"] == [{"serial": case["expected"], "photoUrls": []}]


@pytest.mark.parametrize("case", [case for case in SERIAL_CASES if not case["expected"]])
async def test_invalid_serial_is_a_field_error(sales, case):
    response = await sales.post_sale(tyres=build_tyres(case["input"]))

    assert_error(response, 422, "invalid_serial", field="tyres.0.serial")


@pytest.mark.parametrize("serial", [None, "", "  "])
async def test_each_tyre_needs_a_serial_or_a_photo(sales, serial):
    response = await sales.post_sale(tyres=build_tyres("K4172051826", serial))

    assert_error(response, 422, "tyre_proof_required", field="tyres.1.serial")


async def test_photo_replaces_the_serial(sales):
    tyres = [{"serial": None, "photoUrls": [await sales.create_media_url()]}]

    assert (await sales.create_approved_sale(tyres=tyres))["tyres"] == tyres


async def test_tyre_takes_at_most_four_photos(sales):
    response = await sales.post_sale(tyres=[{"photoUrls": [await sales.create_media_url()] * 5}])

    assert_error(response, 422, "too_many_photos", field="tyres.0.photoUrls")


async def test_serial_cannot_repeat_within_a_sale(sales):
    response = await sales.post_sale(tyres=build_tyres("K4172051826", "k417 205 1826"))

    assert_error(response, 422, "repeated_serial", field="tyres.1.serial", serial="K4172051826")


@pytest.mark.parametrize("quantity", [0, 11])
async def test_quantity_is_one_to_ten(sales, quantity):
    response = await sales.post_sale(quantity=quantity)

    assert_error(response, 422, "invalid_quantity", field="quantity")


async def test_tyre_count_must_equal_quantity(sales):
    response = await sales.post_sale(quantity=2, tyres=build_tyres("K4172051826"))

    assert_error(response, 422, "tyre_count_mismatch", field="tyres")


@pytest.mark.parametrize("amount", [0.01, 8400, 125000.5, 4199.99, 9999999999.99])
async def test_amount_is_stored_exactly(sales, amount):
    assert (await sales.create_pending_sale(amount=amount))["amount"] == amount


@pytest.mark.parametrize("amount", [0, -1, 12.345, 10**10, 1e300, "1e-999999"])
async def test_invalid_amount_is_a_field_error(sales, amount):
    assert_error(await sales.post_sale(amount=amount), 422, "invalid_amount", field="amount")


async def test_invoice_date_cannot_be_in_the_future(sales):
    response = await sales.post_sale(invoiceDate="2026-06-16")

    assert_error(response, 422, "invoice_date_in_future", field="invoiceDate")


async def test_invoice_date_is_compared_with_the_date_in_india(sales, clock):
    clock.now = datetime(2026, 6, 15, 18, 45, tzinfo=UTC)

    sale = await sales.create_pending_sale(invoiceDate="2026-06-16")

    assert sale["invoiceDate"] == "2026-06-16"


@pytest.mark.parametrize("url", [f"/media/{uuid4()}.jpg", "bill.jpg"], ids=["unknown", "malformed"])
async def test_url_that_was_never_uploaded_is_a_field_error(sales, url):
    response = await sales.post_sale(invoiceFileUrl=url)

    assert_error(response, 422, "media_not_found", field="invoiceFileUrl")


async def test_another_users_upload_is_a_field_error(sales, team):
    photo_urls = [await sales.create_media_url(), await sales.create_media_url(team.expert)]

    response = await sales.post_sale(tyres=[{"photoUrls": photo_urls}])

    assert_error(response, 422, "media_not_found", field="tyres.0.photoUrls.1")


async def test_pdf_invoice_can_be_downloaded_by_the_reviewer(sales, team, create_client):
    sale = await sales.create_pending_sale(invoiceFileUrl=await sales.create_media_url(kind="pdf"))

    response = await create_client(team.leader).get(sale["invoiceFileUrl"])

    assert response.headers["Content-Type"] == "application/pdf"


async def test_pdf_is_not_a_tyre_photo(sales):
    tyres = [{"photoUrls": [await sales.create_media_url(kind="pdf")]}]

    response = await sales.post_sale(tyres=tyres)

    assert_error(response, 422, "photo_required", field="tyres.0.photoUrls.0")
