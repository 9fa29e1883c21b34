from typing import Any

from sqlalchemy import RowMapping, ScalarSelect, Select, SQLColumnExpression, case, func, select

from tyresetu.authorization.scopes import build_lead_scope, build_sale_scope, configure_query_plans
from tyresetu.context import ServiceContext
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page, SortOrder
from tyresetu.leads.queries import select_user_name
from tyresetu.media.urls import build_media_url
from tyresetu.models import Lead, PointsEntry, PointsReason, Sale, SaleStatus, User
from tyresetu.points.rules import CURRENT_POINTS_PER_TYRE, IS_PENDING, POINTS_IF_APPROVED
from tyresetu.sales.schemas import SaleListQuery, SaleSummary


def select_entry_value(column: SQLColumnExpression[Any], reason: PointsReason) -> ScalarSelect[Any]:
    """Select `column` of the sale's ledger entry for `reason`; NULL if there is none."""
    conditions = (PointsEntry.sale_id == Sale.id, PointsEntry.reason == reason)
    return select(column).where(*conditions).scalar_subquery()


CREDITED_POINTS = select_entry_value(PointsEntry.points, PointsReason.SALE_APPROVED)
CREDITED_RATE = select_entry_value(PointsEntry.points_per_tyre, PointsReason.SALE_APPROVED)

SELECT_SUMMARIES = select(
    *(column for column in Sale.__table__.columns if column.name in SaleSummary.model_fields),
    Lead.customer_name,
    Lead.reg_number,
    Lead.vehicle_type,
    Lead.make_model,
    Lead.vehicle_photo_id,
    select_user_name(Sale.expert_id).label("expert_name"),
    select_user_name(Sale.recorded_by_id).label("recorded_by_name"),
    case((IS_PENDING, POINTS_IF_APPROVED), else_=func.coalesce(CREDITED_POINTS, 0)).label("points"),
    case(
        (Sale.status == SaleStatus.APPROVED, func.coalesce(CREDITED_RATE, 0)),
        else_=CURRENT_POINTS_PER_TYRE,
    ).label("points_per_tyre"),
    select_entry_value(PointsEntry.created_at, PointsReason.REVERSAL).label("reversed_at"),
).join_from(Sale, Lead, Lead.id == Sale.lead_id)


def select_summaries(user: User) -> Select[*tuple[Any, ...]]:
    is_lead_visible = build_lead_scope(user).is_(True).label("is_lead_visible")
    return SELECT_SUMMARIES.add_columns(is_lead_visible).where(build_sale_scope(user))


def build_summary(row: RowMapping) -> SaleSummary:
    photo_url = build_media_url(row["vehicle_photo_id"]) if row["is_lead_visible"] else None
    is_reversed = row["reversed_at"] is not None
    return SaleSummary(**row, vehicle_photo_url=photo_url, is_reversed=is_reversed)


async def list_sales(
    context: ServiceContext, user: User, query: SaleListQuery
) -> Page[SaleSummary]:
    await configure_query_plans(context.session, user)
    statement = select_summaries(user)
    if query.status:
        statement = statement.where(Sale.status == query.status)
    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        query,
        sort_key=(Sale.created_at, Sale.id),
        descending=query.sort == SortOrder.NEWEST,
    )
    items = [build_summary(row._mapping) for row in rows]
    return Page[SaleSummary](items=items, next_cursor=next_cursor)
