from codecs import BOM_UTF8
from datetime import datetime

import pytest

from tests.support.input_cases import INPUT_CASES
from tests.support.reports import download_expert_csv, download_ledger_csv
from tyresetu.reports import exports
from tyresetu.reports.csv_format import escape_cell, format_rows

CSV_PATHS = ["/reports?format=csv", "/reports/ledger"]


@pytest.fixture
async def three_batches(sales, team, factory, monkeypatch):
    """Five experts with one entry each at the same instant, exported two rows at a time."""
    monkeypatch.setattr(exports, "BATCH_ROW_COUNT", 2)
    leads = [await sales.create_lead(await factory.create_expert(team.leader)) for _ in range(5)]
    return [await sales.create_approved_sale(lead) for lead in leads]


@pytest.mark.parametrize("case", INPUT_CASES["csvCell"])
def test_cell_is_formatted(case):
    assert format_rows([[case["input"]]]) == f"{case['expected']}\r\n"


@pytest.mark.parametrize(
    "text", ["+91", "-2", "\tTab", "\rReturn", " =1", "\u200b=1", "00412", "12/26", "1E5"]
)
def test_text_that_a_spreadsheet_would_interpret_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["A-1 Tyres", "ST/26-27/0412", "22BH1234AB", "98765 00011"])
def test_other_text_is_unchanged(text):
    assert escape_cell(text) == text


@pytest.mark.usefixtures("three_batches")
@pytest.mark.parametrize("path", CSV_PATHS)
async def test_file_has_one_byte_order_mark(client, path):
    content = (await client.get(path)).content

    assert (content.index(BOM_UTF8), content.count(BOM_UTF8)) == (0, 1)


@pytest.mark.parametrize("path", CSV_PATHS)
async def test_empty_export_is_a_header_row(client, path):
    response = await client.get(path)

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert len(response.text.splitlines()) == 1


async def test_each_entry_is_exported_once_across_batches(client, three_batches):
    rows = await download_ledger_csv(client)

    assert sorted(row["Sale ID"] for row in rows) == sorted(sale["id"] for sale in three_batches)


@pytest.mark.parametrize("download_csv", [download_expert_csv, download_ledger_csv])
async def test_name_and_phone_stay_text(client, sales, team, factory, download_csv):
    await factory.update_record(team.expert, name='=முருகன், "A"\nB', phone="+919876500011")
    await sales.create_approved_sale()

    [row] = await download_csv(client)

    assert (row["Expert"], row["Mobile"]) == ('\'=முருகன், "A"\nB', "98765 00011")


async def test_reversal_is_a_negative_number_with_its_reason(client, sales, admin, clock):
    sale = await sales.create_approved_sale(quantity=4)
    clock.advance(hours=1)
    await sales.post_reversal(sale, admin)

    _, row = await download_ledger_csv(client)

    assert (row["Points"], row["Reversal reason"]) == ("-200", "Tyres returned")


@pytest.mark.parametrize("case", INPUT_CASES["reportDate"])
async def test_entry_date_is_that_of_india(client, sales, clock, case):
    clock.now = datetime.fromisoformat(case["input"])
    await sales.create_approved_sale()

    [row] = await download_ledger_csv(client)

    assert row["Date"] == case["expected"]


async def test_expert_active_in_two_territories_has_one_row(client, sales, team, factory):
    await factory.update_record(team.territory, name="Pune West")
    await sales.create_lead()
    await sales.create_lead(territory_id=(await factory.create_territory(name="Nashik")).id)

    [row] = await download_expert_csv(client)

    assert (row["Territory"], row["Leads"]) == ("Nashik; Pune West", "2")
