from collections import Counter
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, ScalarSelect, SQLColumnExpression, exists, select

from tyresetu.authorization.scopes import build_lead_scope, configure_query_plans
from tyresetu.context import ServiceContext
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page, SortOrder
from tyresetu.leads.actions import list_allowed_actions
from tyresetu.leads.filters import IS_OPEN, build_list_filters
from tyresetu.leads.schemas import (
    DuplicateCheckInput,
    LeadListQuery,
    LeadSummary,
    LeadVersion,
    TyreCondition,
)
from tyresetu.media.urls import build_media_url
from tyresetu.models import Lead, User

DUPLICATE_WINDOW = timedelta(days=30)
MAX_CACHED_LEAD_COUNT = 500


def select_user_name(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    """Unlike a join, a subquery runs only for the rows that remain after LIMIT."""
    return select(User.name).where(User.id == user_id).scalar_subquery()


SELECT_SUMMARIES = select(
    *(column for column in Lead.__table__.columns if column.name in LeadSummary.model_fields),
    Lead.tyre_conditions,
    Lead.vehicle_photo_id,
    select_user_name(Lead.expert_id).label("expert_name"),
    select_user_name(Lead.dealer_id).label("dealer_name"),
)


def build_summary_fields(user: User, row: RowMapping) -> dict[str, Any]:
    """Add the derived fields of `LeadSummary` to a row of `SELECT_SUMMARIES`."""
    counts = Counter(tyre["condition"] for tyre in row["tyre_conditions"])
    return {
        **row,
        "tyre_condition_counts": {condition: counts[condition] for condition in TyreCondition},
        "vehicle_photo_url": build_media_url(row["vehicle_photo_id"]),
        "allowed_actions": list_allowed_actions(user, row["status"], row["expert_id"]),
    }


async def list_leads(
    context: ServiceContext, user: User, query: LeadListQuery
) -> Page[LeadSummary]:
    await configure_query_plans(context.session, user)
    filters = build_list_filters(user, query, context.today)
    rows, next_cursor = await fetch_page(
        context.session,
        SELECT_SUMMARIES.where(build_lead_scope(user), *filters),
        query,
        sort_key=(Lead.created_at, Lead.id),
        descending=query.sort == SortOrder.NEWEST,
    )
    items = [LeadSummary(**build_summary_fields(user, row._mapping)) for row in rows]
    return Page[LeadSummary](items=items, next_cursor=next_cursor)


async def list_lead_versions(context: ServiceContext, user: User) -> list[LeadVersion]:
    rows = await context.session.execute(
        select(Lead.id, Lead.updated_at)
        .where(build_lead_scope(user), IS_OPEN)
        .order_by(Lead.created_at.desc(), Lead.id.desc())
        .limit(MAX_CACHED_LEAD_COUNT)
    )
    return [LeadVersion(id=lead_id, updated_at=updated_at) for lead_id, updated_at in rows]


async def has_duplicate_lead(context: ServiceContext, body: DuplicateCheckInput) -> bool:
    """Check all experts' leads. This is deliberately unscoped, so it returns only a boolean."""
    duplicate_exists = exists().where(
        Lead.reg_number == body.reg_number,
        Lead.customer_phone == body.customer_phone,
        Lead.created_at >= context.now - DUPLICATE_WINDOW,
        IS_OPEN,
    )
    return bool(await context.session.scalar(select(duplicate_exists)))
