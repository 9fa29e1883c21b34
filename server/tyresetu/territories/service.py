from uuid import UUID

from sqlalchemy import func, select

from tyresetu.audit_log.service import apply_changes, record_event
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.leads.versions import touch_open_leads
from tyresetu.live_updates.publisher import publish_event
from tyresetu.live_updates.schemas import LiveEventType
from tyresetu.models import AuditEventType, Lead, Role, Territory, User, UserStatus
from tyresetu.territories.schemas import TerritoryChanges, TerritoryInput
from tyresetu.users.rules import get_active_user, lock_administration


async def create_territory(context: ServiceContext, actor: User, body: TerritoryInput) -> Territory:
    await lock_administration(context.session)
    await check_territory_fields(context, body, territory_id=None)
    territory = Territory(name=body.name, points_per_tyre=body.points_per_tyre)
    context.session.add(territory)
    await context.session.flush()
    record_event(
        context,
        actor,
        territory,
        AuditEventType.POINTS_RATE_CHANGED,
        old_value=None,
        new_value=body.points_per_tyre,
    )
    apply_changes(context, actor, territory, default_dealer_id=body.default_dealer_id)
    await publish_territory_event(context, territory)
    return territory


async def update_territory(
    context: ServiceContext, actor: User | None, territory_id: UUID, body: TerritoryChanges
) -> None:
    await lock_administration(context.session)
    territory = await context.session.get(Territory, territory_id)
    if territory is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    await check_territory_fields(context, body, territory_id=territory_id)
    if body.points_per_tyre not in (None, territory.points_per_tyre):
        await touch_open_leads(context, Lead.territory_id == territory.id)
    apply_changes(context, actor, territory, **body.model_dump(exclude_unset=True))
    await publish_territory_event(context, territory)


async def clear_default_dealer(context: ServiceContext, actor: User | None, dealer: User) -> None:
    changes = TerritoryChanges(default_dealer_id=None)
    for territory_id in await context.session.scalars(
        select(Territory.id).where(Territory.default_dealer_id == dealer.id)
    ):
        await update_territory(context, actor, territory_id, changes)


async def check_territory_fields(
    context: ServiceContext, body: TerritoryInput | TerritoryChanges, *, territory_id: UUID | None
) -> None:
    session = context.session
    if body.name:
        same_name_id = await session.scalar(
            select(Territory.id).where(func.lower(Territory.name) == func.lower(body.name))
        )
        if same_name_id not in (None, territory_id):
            raise ApiError(ErrorCode.DUPLICATE_TERRITORY_NAME, field="name")
    if body.default_dealer_id:
        await get_active_user(session, body.default_dealer_id, Role.DEALER, field="defaultDealerId")


async def publish_territory_event(context: ServiceContext, territory: Territory) -> None:
    member_ids = await context.session.scalars(
        select(User.id).where(User.territory_id == territory.id, User.status == UserStatus.ACTIVE)
    )
    publish_event(
        context.session,
        LiveEventType.TERRITORY_CHANGED,
        record_id=territory.id,
        user_ids=member_ids,
        include_admins=True,
    )
