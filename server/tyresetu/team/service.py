from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, Subquery, func, select

from tyresetu.authorization.scopes import (
    build_lead_scope,
    configure_query_plans,
    select_team_member_ids,
)
from tyresetu.context import ServiceContext
from tyresetu.core.clock import get_month_bounds
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page
from tyresetu.core.search import build_search_filter
from tyresetu.leads.filters import IS_OPEN
from tyresetu.media.urls import build_media_url
from tyresetu.models import (
    DealerMapping,
    Lead,
    PointsEntry,
    Role,
    Shop,
    Territory,
    User,
    UserStatus,
)
from tyresetu.points.service import SELECT_TOTAL
from tyresetu.reports.metrics import (
    MetricFilter,
    build_expert_key,
    build_metric_columns,
    select_counters,
)
from tyresetu.team.schemas import (
    MonthQuery,
    TeamDealer,
    TeamExpert,
    TeamExpertDetail,
    TeamExpertListQuery,
    TeamExpertSort,
)


def select_experts(
    expert_ids: Sequence[UUID] | Select[UUID], query: MonthQuery, today: date
) -> Subquery:
    """Select experts with their metrics for the month of `query`."""
    start, end = get_month_bounds(date.fromisoformat(f"{query.month}-01") if query.month else today)
    metric_filter = MetricFilter(start.date(), end.date() - timedelta(1), expert_ids=expert_ids)
    counters = select_counters(metric_filter, build_expert_key)
    is_current_expert = (User.role == Role.EXPERT) & User.deleted_at.is_(None)
    return (
        select(
            User.id,
            User.name,
            User.phone,
            User.status,
            User.search_text,
            User.territory_id,
            Shop.shop_name,
            Shop.address.label("shop_address"),
            Shop.photo_id,
            (is_current_expert | (func.count(counters.c.expert_id) > 0)).label("is_listed"),
            *build_metric_columns(counters),
        )
        .outerjoin_from(User, counters, counters.c.expert_id == User.id)
        .outerjoin(Shop, Shop.expert_id == User.id)
        .where(User.id.in_(expert_ids))
        .group_by(User.id, Shop.id)
        .subquery("experts")
    )


async def list_experts(
    context: ServiceContext, team_leader: User, query: TeamExpertListQuery
) -> Page[TeamExpert]:
    """List the team. A former expert is listed only for months in which they had activity."""
    await configure_query_plans(context.session, team_leader)
    experts = select_experts(select_team_member_ids(team_leader), query, context.today)
    statement = select(experts).where(experts.c.is_listed)
    if query.search:
        statement = statement.where(build_search_filter(experts.c.search_text, query.search))
    # Negated, so that one ascending key puts the highest value first and breaks ties by name.
    rank_columns = {
        TeamExpertSort.POINTS: [-experts.c.points],
        TeamExpertSort.LEADS: [-experts.c.lead_count],
        TeamExpertSort.CONVERSION: [-func.coalesce(experts.c.conversion_percent, -1)],
    }
    sort_key = [
        *rank_columns.get(query.sort, []),
        func.lower(experts.c.name, type_=experts.c.name.type),
        experts.c.id,
    ]
    rows, next_cursor = await fetch_page(
        context.session, statement, query, sort_key=sort_key, descending=False
    )
    items = [TeamExpert.model_validate(row) for row in rows]
    return Page[TeamExpert](items=items, next_cursor=next_cursor)


async def get_expert(
    context: ServiceContext, team_leader: User, expert_id: UUID, query: MonthQuery
) -> TeamExpertDetail:
    experts = select_experts([expert_id], query, context.today)
    open_lead_count = select(func.count()).where(Lead.expert_id == expert_id, IS_OPEN)
    result = await context.session.execute(
        select(
            experts,
            Territory.name.label("territory_name"),
            open_lead_count.label("open_lead_count"),
            SELECT_TOTAL.where(PointsEntry.expert_id == expert_id).label("balance"),
        )
        .outerjoin(Territory, Territory.id == experts.c.territory_id)
        .where(experts.c.id.in_(select_team_member_ids(team_leader)))
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    photo_url = build_media_url(row.photo_id) if row.photo_id else None
    return TeamExpertDetail(**row._mapping, shop_photo_url=photo_url)


async def list_dealers(context: ServiceContext, team_leader: User) -> list[TeamDealer]:
    await configure_query_plans(context.session, team_leader)
    open_lead_counts = (
        select(Lead.dealer_id, func.count().label("lead_count"))
        .where(build_lead_scope(team_leader), IS_OPEN)
        .group_by(Lead.dealer_id)
        .subquery()
    )
    open_lead_count = func.coalesce(open_lead_counts.c.lead_count, 0).label("open_lead_count")
    rows = await context.session.execute(
        select(User.id, User.name, User.phone, open_lead_count)
        .join(DealerMapping, DealerMapping.dealer_id == User.id)
        .outerjoin(open_lead_counts, open_lead_counts.c.dealer_id == User.id)
        .where(
            DealerMapping.team_leader_id == team_leader.id,
            DealerMapping.active,
            User.role == Role.DEALER,
            User.status == UserStatus.ACTIVE,
        )
        .order_by(func.lower(User.name), User.id)
    )
    return [TeamDealer.model_validate(row) for row in rows]
