from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, SQLColumnExpression, and_, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tyresetu.authorization.scopes import TeamMember, build_lead_scope, build_sale_scope
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page
from tyresetu.core.search import build_search_filter
from tyresetu.leads.filters import IS_OPEN
from tyresetu.media.urls import build_media_url
from tyresetu.models import DealerMapping, Lead, Role, Sale, SaleStatus, Shop, Territory, User
from tyresetu.users.rules import is_last_admin
from tyresetu.users.schemas import ShopDetail, UserDetail, UserQuery, UserSummary

TeamLeader = aliased(User, name="team_leader")


def select_count(table: Any, *filters: SQLColumnExpression[bool]) -> ScalarSelect[int]:
    return select(func.count()).select_from(table).where(*filters).scalar_subquery()


def build_mapping_filter(user_id: UUID | SQLColumnExpression[UUID]) -> SQLColumnExpression[bool]:
    return (DealerMapping.team_leader_id == user_id) | (DealerMapping.dealer_id == user_id)


def select_user_profiles(*entities: Any) -> Select[*tuple[Any, ...]]:
    """Select from users joined to their `Territory`, `TeamLeader` and `Shop`."""
    return (
        select(*entities)
        .select_from(User)
        .outerjoin(Territory, Territory.id == User.territory_id)
        # A former expert keeps team_leader_id only for the sake of their old leads.
        .outerjoin(TeamLeader, and_(TeamLeader.id == User.team_leader_id, User.role == Role.EXPERT))
        .outerjoin(Shop, Shop.expert_id == User.id)
    )


SELECT_SUMMARIES = select_user_profiles(
    User.id,
    User.phone,
    User.name,
    User.role,
    User.status,
    User.language_code,
    User.territory_id,
    User.created_at,
    Territory.name.label("territory_name"),
    TeamLeader.id.label("team_leader_id"),
    TeamLeader.name.label("team_leader_name"),
    Shop.shop_name,
    select_count(TeamMember, TeamMember.team_leader_id == User.id).label("expert_count"),
    select_count(DealerMapping, DealerMapping.active, build_mapping_filter(User.id)).label(
        "mapping_count"
    ),
).where(User.deleted_at.is_(None))


async def list_users(context: ServiceContext, query: UserQuery) -> Page[UserSummary]:
    filters = query.model_dump(include={"role", "status", "territory_id"}, exclude_none=True)
    statement = SELECT_SUMMARIES.where(
        *(getattr(User, name) == value for name, value in filters.items())
    )
    if query.search:
        statement = statement.where(build_search_filter(User.search_text, query.search))
    rows, next_cursor = await fetch_page(
        context.session, statement, query, sort_key=[User.name, User.id], descending=False
    )
    items = [UserSummary.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_user_detail(context: ServiceContext, user_id: UUID) -> UserDetail:
    session = context.session
    user = await session.get(User, user_id)
    if user is None or user.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND)
    is_admin = user.role == Role.ADMIN
    lead_scope = false() if is_admin else build_lead_scope(user)
    sale_scope = false() if is_admin else build_sale_scope(user)
    is_pending = Sale.status == SaleStatus.PENDING
    is_default_dealer = Territory.default_dealer_id == user.id
    result = await session.execute(
        SELECT_SUMMARIES.where(User.id == user.id).add_columns(
            select_count(Lead, lead_scope, IS_OPEN).label("open_lead_count"),
            select_count(Sale, sale_scope, is_pending).label("pending_sale_count"),
            select_count(Territory, is_default_dealer)
            .correlate(None)
            .label("default_territory_count"),
        )
    )
    shop = await find_shop(session, user)
    return UserDetail(
        **result.one()._asdict(),
        shop=build_shop_detail(shop) if shop else None,
        is_last_admin=await is_last_admin(session, user),
    )


async def find_shop(session: AsyncSession, user: User) -> Shop | None:
    return (await session.scalars(select(Shop).where(Shop.expert_id == user.id))).one_or_none()


def build_shop_detail(shop: Shop) -> ShopDetail:
    fields = {name: getattr(shop, name) for name in ShopDetail.model_fields.keys() - {"photo_url"}}
    return ShopDetail(**fields, photo_url=build_media_url(shop.photo_id))
