from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from tyresetu.audit_log.service import record_event
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page
from tyresetu.dealer_mappings.schemas import (
    DealerMappingDetail,
    DealerMappingQuery,
)
from tyresetu.live_updates.publisher import publish_event
from tyresetu.live_updates.schemas import LiveEventType
from tyresetu.models import AuditEventType, DealerMapping, Role, Territory, User
from tyresetu.users.queries import TeamLeader, build_mapping_filter
from tyresetu.users.rules import get_active_user, lock_administration

Dealer = aliased(User, name="dealer")


def select_mappings(**filters: object) -> Select[*tuple[Any, ...]]:
    return (
        select(
            *DealerMapping.__table__.columns,
            Dealer.name.label("dealer_name"),
            Dealer.phone.label("dealer_phone"),
            Territory.name.label("dealer_territory_name"),
            TeamLeader.name.label("team_leader_name"),
        )
        .join_from(DealerMapping, Dealer, Dealer.id == DealerMapping.dealer_id)
        .join(TeamLeader, TeamLeader.id == DealerMapping.team_leader_id)
        .outerjoin(Territory, Territory.id == Dealer.territory_id)
        .where(*(getattr(DealerMapping, name) == value for name, value in filters.items()))
    )


async def list_mappings(
    context: ServiceContext, query: DealerMappingQuery
) -> Page[DealerMappingDetail]:
    filters = query.model_dump(exclude={"cursor", "limit"}, exclude_none=True)
    rows, next_cursor = await fetch_page(
        context.session,
        select_mappings(**filters),
        query,
        sort_key=[Dealer.name, DealerMapping.id],
        descending=False,
    )
    items = [DealerMappingDetail.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_mapping_detail(context: ServiceContext, mapping_id: UUID) -> DealerMappingDetail:
    result = await context.session.execute(select_mappings(id=mapping_id))
    return DealerMappingDetail.model_validate(result.one())


async def map_dealer(
    context: ServiceContext, actor: User | None, *, team_leader_id: UUID, dealer_id: UUID
) -> DealerMapping:
    """Create or reactivate the pair's mapping. An active mapping is returned unchanged."""
    session = context.session
    await lock_administration(session)
    await get_active_user(session, team_leader_id, Role.TEAM_LEADER, field="teamLeaderId")
    await get_active_user(session, dealer_id, Role.DEALER, field="dealerId")
    mapping = await session.scalar(
        select(DealerMapping).filter_by(team_leader_id=team_leader_id, dealer_id=dealer_id)
    )
    if mapping is None:
        mapping = DealerMapping(team_leader_id=team_leader_id, dealer_id=dealer_id, active=False)
        session.add(mapping)
        await session.flush()
    await set_mapping_active(context, actor, mapping, active=True)
    return mapping


async def update_mapping(
    context: ServiceContext, actor: User, mapping_id: UUID, *, active: bool
) -> None:
    await lock_administration(context.session)
    mapping = await context.session.get(DealerMapping, mapping_id)
    if mapping is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if active:
        await map_dealer(
            context, actor, team_leader_id=mapping.team_leader_id, dealer_id=mapping.dealer_id
        )
    else:
        await set_mapping_active(context, actor, mapping, active=False)


async def deactivate_mappings(
    context: ServiceContext, actor: User | None, user: User
) -> list[DealerMapping]:
    """Deactivate and return the active mappings of a dealer or team leader."""
    statement = select(DealerMapping).where(DealerMapping.active, build_mapping_filter(user.id))
    mappings = list(await context.session.scalars(statement))
    for mapping in mappings:
        await set_mapping_active(context, actor, mapping, active=False)
    return mappings


async def set_mapping_active(
    context: ServiceContext, actor: User | None, mapping: DealerMapping, *, active: bool
) -> None:
    if mapping.active == active:
        return
    mapping.active = active
    record_event(
        context,
        actor,
        await context.session.get_one(User, mapping.team_leader_id),
        AuditEventType.DEALER_MAPPING_CHANGED,
        old_value=None if active else mapping.dealer_id,
        new_value=mapping.dealer_id if active else None,
    )
    publish_event(
        context.session,
        LiveEventType.DEALER_MAPPING_CHANGED,
        record_id=mapping.id,
        user_ids=[mapping.team_leader_id],
        include_admins=True,
    )
