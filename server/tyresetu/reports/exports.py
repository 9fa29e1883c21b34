"""Streamed CSV exports. No database connection is held while a client downloads a chunk."""

from collections.abc import AsyncIterator, Callable, Iterable
from typing import Any

from sqlalchemy import Row, select

from tyresetu.core.clock import INDIA_TIME_ZONE, get_india_date
from tyresetu.core.database import SessionFactory
from tyresetu.core.pagination import PageQuery, fetch_page
from tyresetu.leads.queries import select_user_name
from tyresetu.models import Lead, PointsEntry, PointsReason, Sale, Territory, User
from tyresetu.points.service import SELECT_ENTRIES
from tyresetu.reports.csv_format import format_header, format_phone, format_rows
from tyresetu.reports.metrics import LEDGER, MetricFilter
from tyresetu.reports.service import select_expert_metrics

BATCH_ROW_COUNT = 1000

AnyRow = Row[*tuple[Any, ...]]
Columns = dict[str, Callable[[AnyRow], object]]

REASON_LABELS = {PointsReason.SALE_APPROVED: "Sale approved", PointsReason.REVERSAL: "Reversal"}

EXPERT_COLUMNS: Columns = {
    "Expert": lambda row: row.name,
    "Mobile": lambda row: format_phone(row.phone),
    "Shop": lambda row: row.shop_name,
    "Territory": lambda row: row.territory_names,
    "Leads": lambda row: row.lead_count,
    "Won": lambda row: row.won_count,
    "Lost": lambda row: row.lost_count,
    "Conversion %": lambda row: row.conversion_percent,
    "Points": lambda row: row.points,
    "Expert ID": lambda row: row.id,
}

LEDGER_COLUMNS: Columns = {
    "Date": lambda row: get_india_date(row.created_at),
    "Time (IST)": lambda row: (
        row.created_at.astimezone(INDIA_TIME_ZONE).time().replace(microsecond=0)
    ),
    "Expert": lambda row: row.expert_name,
    "Mobile": lambda row: format_phone(row.expert_phone),
    "Territory": lambda row: row.territory_name,
    "Entry": lambda row: REASON_LABELS[row.reason],
    "Tyres": lambda row: row.quantity,
    "Points per tyre": lambda row: row.points_per_tyre,
    "Points": lambda row: row.points,
    "Customer": lambda row: row.customer_name,
    "Vehicle": lambda row: row.reg_number,
    "Invoice number": lambda row: row.invoice_number,
    "Invoice date": lambda row: row.invoice_date,
    "Invoice amount": lambda row: row.amount,
    "Recorded by": lambda row: row.recorded_by_name,
    "Decided by": lambda row: row.created_by_name,
    "Reversal reason": lambda row: row.reversal_reason,
    "Expert ID": lambda row: row.expert_id,
    "Sale ID": lambda row: row.sale_id,
    "Entry ID": lambda row: row.id,
}

SELECT_LEDGER_ROWS = SELECT_ENTRIES.add_columns(
    Lead.reg_number,
    Sale.invoice_number,
    Sale.invoice_date,
    Sale.amount,
    select_user_name(PointsEntry.recorded_by_id).label("recorded_by_name"),
    select_user_name(PointsEntry.created_by_id).label("created_by_name"),
    select(User.phone).where(User.id == PointsEntry.expert_id).label("expert_phone"),
    select(Territory.name).where(Territory.id == PointsEntry.territory_id).label("territory_name"),
)


def format_batch(columns: Columns, rows: Iterable[AnyRow]) -> str:
    return format_rows([get_cell(row) for get_cell in columns.values()] for row in rows)


async def stream_expert_csv(
    session_factory: SessionFactory, metric_filter: MetricFilter
) -> AsyncIterator[str]:
    async with session_factory() as session:
        result = await session.execute(select_expert_metrics(metric_filter))
    yield format_header(EXPERT_COLUMNS)
    for rows in result.partitions(BATCH_ROW_COUNT):
        yield format_batch(EXPERT_COLUMNS, rows)


async def stream_ledger_csv(
    session_factory: SessionFactory, metric_filter: MetricFilter
) -> AsyncIterator[str]:
    """Read in batches, which the append-only ledger allows without one long transaction."""
    statement = SELECT_LEDGER_ROWS.where(*metric_filter.build_conditions(LEDGER))
    # model_construct skips the page size limit, which applies to API clients.
    page_query = PageQuery.model_construct(limit=BATCH_ROW_COUNT)
    sort_key = (PointsEntry.created_at, PointsEntry.id)
    yield format_header(LEDGER_COLUMNS)
    while True:
        async with session_factory() as session:
            rows, page_query.cursor = await fetch_page(
                session, statement, page_query, sort_key=sort_key, descending=False
            )
        yield format_batch(LEDGER_COLUMNS, rows)
        if page_query.cursor is None:
            return
