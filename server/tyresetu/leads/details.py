"""Loads any number of `LeadDetail` objects in at most four queries."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.authorization.scopes import build_lead_scope, build_sale_scope
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.leads.queries import SELECT_SUMMARIES, build_summary_fields, select_user_name
from tyresetu.leads.schemas import LeadDetail
from tyresetu.models import FollowUp, Lead, LeadEvent, Sale, Territory, User

SELECT_DETAILS = SELECT_SUMMARIES.add_columns(
    Lead.notes,
    Lead.lost_reason,
    exists().where(Sale.lead_id == Lead.id).label("has_sales"),
    select(User.phone).where(User.id == Lead.expert_id).label("expert_phone"),
    select(User.phone).where(User.id == Lead.dealer_id).label("dealer_phone"),
    select(Territory.points_per_tyre)
    .where(Territory.id == Lead.territory_id)
    .label("points_per_tyre"),
).where(Lead.id.in_(bindparam("lead_ids")))

SELECT_EVENTS = (
    select(
        LeadEvent.__table__,
        select_user_name(LeadEvent.actor_id).label("actor_name"),
        select_user_name(LeadEvent.dealer_id).label("dealer_name"),
    )
    .where(LeadEvent.lead_id.in_(bindparam("lead_ids")))
    .order_by(LeadEvent.id)
)

SELECT_FOLLOW_UPS = (
    select(FollowUp.__table__, select_user_name(FollowUp.author_id).label("author_name"))
    .where(FollowUp.lead_id.in_(bindparam("lead_ids")))
    .order_by(FollowUp.created_at, FollowUp.id)
)

SELECT_SALES = (
    select(Sale.__table__, select_user_name(Sale.recorded_by_id).label("recorded_by_name"))
    .where(Sale.lead_id.in_(bindparam("lead_ids")))
    .order_by(Sale.created_at, Sale.id)
)


async def fetch_rows_by_lead(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], lead_ids: Sequence[UUID]
) -> defaultdict[UUID, list[RowMapping]]:
    rows_by_lead = defaultdict(list)
    if lead_ids:
        result = await session.execute(statement, {"lead_ids": lead_ids})
        for row in result.mappings():
            rows_by_lead[row["lead_id"]].append(row)
    return rows_by_lead


async def list_lead_details(
    context: ServiceContext, user: User, lead_ids: Sequence[UUID]
) -> list[LeadDetail]:
    """Return the leads among `lead_ids` that are in the scope of `user`."""
    session = context.session
    result = await session.execute(
        SELECT_DETAILS.where(build_lead_scope(user)), {"lead_ids": lead_ids}
    )
    leads = result.all()
    events = await fetch_rows_by_lead(session, SELECT_EVENTS, [lead.id for lead in leads])
    follow_ups = await fetch_rows_by_lead(
        session, SELECT_FOLLOW_UPS, [lead.id for lead in leads if lead.follow_up_count]
    )
    sales = await fetch_rows_by_lead(
        session,
        SELECT_SALES.where(build_sale_scope(user)),
        [lead.id for lead in leads if lead.has_sales],
    )
    return [
        LeadDetail.model_validate(
            {
                **build_summary_fields(user, lead._mapping),
                "events": events[lead.id],
                "follow_ups": follow_ups[lead.id],
                "sales": sales[lead.id],
            }
        )
        for lead in leads
    ]


async def get_lead_detail(context: ServiceContext, user: User, lead_id: UUID) -> LeadDetail:
    details = await list_lead_details(context, user, [lead_id])
    if not details:
        raise ApiError(ErrorCode.NOT_FOUND)
    return details[0]
