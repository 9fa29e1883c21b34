from uuid import UUID

from sqlalchemy import exists, select

from tyresetu.audit_log.service import apply_changes, record_event
from tyresetu.auth.service import sign_out
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.search import build_search_text
from tyresetu.leads.versions import touch_leads_of_user
from tyresetu.live_updates.publisher import publish_account_event, publish_event
from tyresetu.live_updates.schemas import LiveEventType
from tyresetu.models import AuditEventType, Lead, Role, Sale, SaleStatus, User, UserStatus
from tyresetu.notifications.service import delete_out_of_scope_notifications
from tyresetu.users.queries import find_shop
from tyresetu.users.reassignment import lock_leads, move_experts, release_role, transfer_team
from tyresetu.users.rules import (
    check_assignment,
    check_phone_unused,
    lock_administration,
    lock_user,
)
from tyresetu.users.schemas import UserChanges, UserFields, UserInput

UNAPPROVED_STATUSES = (UserStatus.PENDING, UserStatus.REJECTED)


async def create_user(context: ServiceContext, actor: User | None, body: UserInput) -> User:
    session = context.session
    await lock_administration(session)
    await check_phone_unused(session, body.phone)
    await check_assignment(
        session, body.role, territory_id=body.territory_id, team_leader_id=body.team_leader_id
    )
    user = User(**body.model_dump(), status=UserStatus.ACTIVE, created_at=context.now)
    session.add(user)
    await session.flush()
    record_event(
        context, actor, user, AuditEventType.ROLE_CHANGED, old_value=None, new_value=user.role
    )
    await propagate_user_change(context, user)
    return user


async def update_user(
    context: ServiceContext, actor: User, user_id: UUID, body: UserChanges
) -> None:
    user = await lock_user(context.session, user_id)
    updated = merge_changes(user, body)
    await check_update(context, user, updated)

    if body.successor_id and user.role == Role.TEAM_LEADER:
        await transfer_team(context, actor, user, body.successor_id)
    ends_role = updated.role != user.role or updated.status == UserStatus.INACTIVE
    if ends_role:
        await release_role(context, actor, user)
    if updated.team_leader_id and updated.team_leader_id != user.team_leader_id:
        await move_experts(context, actor, [user], updated.team_leader_id)
    if (updated.name, updated.phone) != (user.name, user.phone):
        await touch_leads_of_user(context, user)
    # Reactivation must not revive the session of a lost phone.
    is_reactivated = user.status == UserStatus.INACTIVE and updated.status != user.status
    if updated.phone != user.phone or is_reactivated:
        await sign_out(context, user)
    apply_changes(context, actor, user, **updated.model_dump(exclude={"team_leader_id"}))
    if ends_role:
        await delete_out_of_scope_notifications(context, user)
    await propagate_user_change(context, user)


def merge_changes(user: User, body: UserChanges) -> UserFields:
    """Return the fields that `user` would have after the update, without changing the row."""
    changes = body.model_dump(exclude_unset=True, exclude={"successor_id"})
    updated = UserFields.model_validate(user).model_copy(update=changes)
    if updated.role != Role.EXPERT:
        updated.team_leader_id = body.team_leader_id
        if updated.status in UNAPPROVED_STATUSES and updated.status == user.status:
            # Staff who signed in before an admin added them were sent to registration.
            updated.status = UserStatus.ACTIVE
    return updated


async def check_update(context: ServiceContext, user: User, updated: UserFields) -> None:
    session = context.session
    is_active_expert = updated.role == Role.EXPERT and updated.status == UserStatus.ACTIVE
    if updated.status != user.status and updated.status in UNAPPROVED_STATUSES:
        raise ApiError(ErrorCode.INVALID_VALUE, field="status")
    if is_active_expert and user.status in UNAPPROVED_STATUSES:
        raise ApiError(ErrorCode.REGISTRATION_NOT_APPROVED, field="status")
    if updated.phone != user.phone:
        await check_phone_unused(session, updated.phone)
    if updated.team_leader_id == user.id:
        raise ApiError(ErrorCode.INVALID_TEAM_LEADER, field="teamLeaderId")
    await check_assignment(
        session,
        updated.role,
        territory_id=updated.territory_id,
        team_leader_id=updated.team_leader_id,
        # An expert who was never assigned has no leads that depend on the assignment.
        allow_unassigned=not is_active_expert and user.team_leader_id is None,
    )
    if user.role == Role.EXPERT and updated.role != Role.EXPERT:
        await lock_leads(context, Lead.expert_id == user.id)
        is_pending_sale = (Sale.expert_id == user.id) & (Sale.status == SaleStatus.PENDING)
        if await session.scalar(select(exists().where(is_pending_sale))):
            raise ApiError(ErrorCode.EXPERT_HAS_PENDING_SALE, field="role")


async def propagate_user_change(context: ServiceContext, user: User) -> None:
    """Update the search column and publish live events after a change to a user or their shop."""
    session = context.session
    shop = await find_shop(session, user)
    shop_values = (shop.shop_name, shop.pincode) if shop else ()
    user.search_text = build_search_text(user.name, user.phone, *shop_values)
    if shop:
        publish_event(
            session, LiveEventType.REGISTRATION_CHANGED, record_id=shop.id, include_admins=True
        )
    publish_account_event(session, user_id=user.id)
    publish_event(
        session,
        LiveEventType.USER_CHANGED,
        record_id=user.id,
        user_ids=[user.team_leader_id],
        include_admins=True,
    )
