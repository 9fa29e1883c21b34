from collections.abc import Iterable, Sequence
from datetime import date

from sqlalchemy import ARRAY, ColumnElement, DateTime, Select, func, literal, select

from tyresetu.authorization.scopes import (
    build_points_scope,
    build_sale_scope,
    configure_query_plans,
)
from tyresetu.context import ServiceContext
from tyresetu.core.clock import get_india_date, get_month_bounds
from tyresetu.core.pagination import PageQuery, fetch_page
from tyresetu.leads.queries import select_user_name
from tyresetu.models import Lead, LeadStatus, PointsEntry, Sale, User
from tyresetu.points.rules import IS_PENDING, POINTS_IF_APPROVED
from tyresetu.points.schemas import LedgerEntry, LedgerPage, MonthTotal

MONTH_FORMAT = "%Y-%m"
TIMESTAMP_ARRAY = ARRAY(DateTime(timezone=True))

SELECT_TOTAL = select(func.coalesce(func.sum(PointsEntry.points), 0))
SELECT_PENDING_TOTAL = (
    select(func.coalesce(func.sum(POINTS_IF_APPROVED), 0))
    .join_from(Sale, Lead, Lead.id == Sale.lead_id)
    # The lead's status is implied; stating it allows a hash join instead of a lookup per sale.
    .where(IS_PENDING, Lead.status == LeadStatus.SALE_SUBMITTED)
)
SELECT_ENTRIES = (
    select(
        *(column for column in PointsEntry.__table__.c if column.name in LedgerEntry.model_fields),
        select_user_name(PointsEntry.expert_id).label("expert_name"),
        Sale.quantity,
        Lead.customer_name,
    )
    .join_from(PointsEntry, Sale, Sale.id == PointsEntry.sale_id)
    .join(Lead, Lead.id == Sale.lead_id)
)


def select_points_summary(user: User, today: date) -> Select[int, int, int]:
    total = SELECT_TOTAL.where(build_points_scope(user))
    start, end = get_month_bounds(today)
    month_total = total.where(PointsEntry.created_at >= start, PointsEntry.created_at < end)
    return select(
        total.label("balance"),
        month_total.label("month_points"),
        SELECT_PENDING_TOTAL.where(build_sale_scope(user)).label("pending_points"),
    )


def select_month_totals(user: User, days: Iterable[date]) -> ColumnElement[Sequence[int]]:
    """Select an array with the total of the month of each of `days`, newest first."""
    bounds = [get_month_bounds(day) for day in days]
    months = (
        func.unnest(
            literal([start for start, _ in bounds], TIMESTAMP_ARRAY),
            literal([end for _, end in bounds], TIMESTAMP_ARRAY),
        )
        .table_valued("start_time", "end_time")
        .render_derived()
    )
    total = SELECT_TOTAL.where(
        build_points_scope(user),
        PointsEntry.created_at >= months.c.start_time,
        PointsEntry.created_at < months.c.end_time,
    )
    totals = select(total.scalar_subquery()).select_from(months)
    return func.array(totals.order_by(months.c.start_time.desc()).scalar_subquery())


async def get_ledger_page(context: ServiceContext, user: User, query: PageQuery) -> LedgerPage:
    await configure_query_plans(context.session, user)
    rows, next_cursor = await fetch_page(
        context.session,
        SELECT_ENTRIES.where(build_points_scope(user)),
        query,
        sort_key=(PointsEntry.created_at, PointsEntry.id),
        descending=True,
    )
    entry_dates = [get_india_date(row.created_at) for row in rows]
    dates_by_month = {day.strftime(MONTH_FORMAT): day for day in entry_dates}
    result = await context.session.execute(
        select_points_summary(user, context.today).add_columns(
            select_month_totals(user, dates_by_month.values())
        )
    )
    balance, month_points, pending_points, month_totals = result.one()
    return LedgerPage(
        balance=balance,
        month_points=month_points,
        pending_points=pending_points,
        items=[
            LedgerEntry(**row._mapping, month=day.strftime(MONTH_FORMAT))
            for row, day in zip(rows, entry_dates, strict=True)
        ],
        month_totals=[
            MonthTotal(month=month, points=points)
            for month, points in zip(dates_by_month, month_totals, strict=True)
        ],
        next_cursor=next_cursor,
    )
