from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, and_, case, exists, select
from sqlalchemy.orm import aliased

from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page
from tyresetu.core.search import normalize_search_text
from tyresetu.models import DealerMapping, Role, Territory, User, UserStatus
from tyresetu.territories.schemas import (
    SetupStatus,
    TerritoryDetail,
    TerritoryQuery,
    UnmappedTeamLeader,
)

SELECT_TERRITORIES = select(Territory, User.name).outerjoin(
    User, User.id == Territory.default_dealer_id
)


async def list_territories(context: ServiceContext, query: TerritoryQuery) -> Page[TerritoryDetail]:
    statement = SELECT_TERRITORIES
    if query.search:
        matching_ids = await search_territory_ids(context, query.search)
        statement = statement.where(Territory.id.in_(matching_ids))
    rows, next_cursor = await fetch_page(
        context.session, statement, query, sort_key=[Territory.name], descending=False
    )
    return Page(items=await build_details(context, rows), next_cursor=next_cursor)


async def search_territory_ids(context: ServiceContext, search: str) -> list[UUID]:
    # Territories number in the hundreds at most, so they need no normalised search column.
    rows = await context.session.execute(select(Territory.id, Territory.name))
    substring = normalize_search_text(search)
    return [row.id for row in rows if substring in normalize_search_text(row.name)]


async def get_territory_detail(context: ServiceContext, territory_id: UUID) -> TerritoryDetail:
    result = await context.session.execute(SELECT_TERRITORIES.where(Territory.id == territory_id))
    details = await build_details(context, result.all())
    if not details:
        raise ApiError(ErrorCode.NOT_FOUND)
    return details[0]


async def build_details(
    context: ServiceContext, rows: Sequence[Row[Territory, str]]
) -> list[TerritoryDetail]:
    unmapped_leaders = await fetch_unmapped_team_leaders(
        context, [territory.id for territory, _ in rows if territory.default_dealer_id]
    )
    return [
        TerritoryDetail(
            id=territory.id,
            name=territory.name,
            points_per_tyre=territory.points_per_tyre,
            default_dealer_id=territory.default_dealer_id,
            default_dealer_name=dealer_name,
            unmapped_team_leaders=unmapped_leaders[territory.id],
        )
        for territory, dealer_name in rows
    ]


async def fetch_unmapped_team_leaders(
    context: ServiceContext, territory_ids: list[UUID]
) -> defaultdict[UUID, list[UnmappedTeamLeader]]:
    member = aliased(User, name="member")
    leader_id = case(
        (member.role == Role.TEAM_LEADER, member.id),
        (member.role == Role.EXPERT, member.team_leader_id),
    )
    is_mapped = exists().where(
        DealerMapping.active,
        DealerMapping.team_leader_id == User.id,
        DealerMapping.dealer_id == Territory.default_dealer_id,
    )
    rows = await context.session.execute(
        select(Territory.id, User.id, User.name)
        .select_from(Territory)
        .join(member, and_(member.territory_id == Territory.id, member.status == UserStatus.ACTIVE))
        .join(User, User.id == leader_id)
        .where(Territory.id.in_(territory_ids), ~is_mapped)
        .distinct()
        .order_by(User.name)
    )
    leaders_by_territory_id = defaultdict(list)
    for territory_id, user_id, name in rows:
        leaders_by_territory_id[territory_id].append(UnmappedTeamLeader(id=user_id, name=name))
    return leaders_by_territory_id


async def get_setup_status(context: ServiceContext) -> SetupStatus:
    is_active = User.status == UserStatus.ACTIVE
    result = await context.session.execute(
        select(
            exists(Territory.id).label("has_territory"),
            exists().where(is_active, User.role == Role.TEAM_LEADER).label("has_team_leader"),
            exists().where(is_active, User.role == Role.DEALER).label("has_dealer"),
            exists().where(DealerMapping.active).label("has_dealer_mapping"),
            exists().where(Territory.default_dealer_id.is_not(None)).label("has_default_dealer"),
        )
    )
    return SetupStatus.model_validate(result.one())
