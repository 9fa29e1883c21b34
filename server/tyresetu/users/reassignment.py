"""Reassigns what depends on a team leader or dealer who leaves the role."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, func, insert, literal, select, update

from tyresetu.audit_log.service import apply_changes
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.dealer_mappings.service import deactivate_mappings, map_dealer
from tyresetu.leads.filters import IS_OPEN
from tyresetu.leads.transitions import TRANSITIONS
from tyresetu.live_updates.publisher import publish_event
from tyresetu.live_updates.schemas import LiveEventType
from tyresetu.models import Lead, LeadEvent, LeadEventType, Reminder, Role, Sale, SaleStatus, User
from tyresetu.notifications.service import delete_out_of_scope_notifications
from tyresetu.territories.service import clear_default_dealer
from tyresetu.users.rules import get_active_user, is_last_admin


async def release_role(context: ServiceContext, actor: User | None, user: User) -> None:
    """Prepare a locked `user` for deactivation, deletion or a change of role."""
    if await is_last_admin(context.session, user):
        raise ApiError(ErrorCode.LAST_ADMIN)
    if user.role == Role.TEAM_LEADER:
        if experts := await fetch_team_members(context, user):
            raise ApiError(
                ErrorCode.SUCCESSOR_REQUIRED, field="successorId", expert_count=len(experts)
            )
        await deactivate_mappings(context, actor, user)
    elif user.role == Role.DEALER:
        await deactivate_mappings(context, actor, user)
        await clear_default_dealer(context, actor, user)
        await unallot_open_leads(context, actor, user)


async def transfer_team(
    context: ServiceContext, actor: User, leader: User, successor_id: UUID
) -> None:
    if successor_id == leader.id:
        raise ApiError(ErrorCode.INVALID_TEAM_LEADER, field="successorId")
    await get_active_user(context.session, successor_id, Role.TEAM_LEADER, field="successorId")
    await move_experts(context, actor, await fetch_team_members(context, leader), successor_id)
    for mapping in await deactivate_mappings(context, actor, leader):
        await map_dealer(context, actor, team_leader_id=successor_id, dealer_id=mapping.dealer_id)


async def fetch_team_members(context: ServiceContext, leader: User) -> list[User]:
    return list(await context.session.scalars(select(User).where(User.team_leader_id == leader.id)))


async def move_experts(
    context: ServiceContext, actor: User, experts: list[User], team_leader_id: UUID
) -> None:
    """Give `experts` a new leader. Their leads and pending reviews follow by foreign key."""
    expert_ids = [expert.id for expert in experts]
    previous_leader_ids = {expert.team_leader_id for expert in experts}
    await lock_leads(context, Lead.expert_id.in_(expert_ids))
    await check_review_independence(context, team_leader_id, expert_ids)
    for expert in experts:
        apply_changes(context, actor, expert, team_leader_id=team_leader_id)
    await context.session.execute(
        update(Reminder)
        .where(
            Reminder.user_id.in_(previous_leader_ids),
            Reminder.lead_id == Lead.id,
            Lead.expert_id.in_(expert_ids),
        )
        .values(user_id=team_leader_id)
    )
    previous_leaders = select(User).where(User.id.in_(previous_leader_ids))
    for leader in await context.session.scalars(previous_leaders):
        await delete_out_of_scope_notifications(context, leader)
    publish_event(
        context.session,
        LiveEventType.RESYNC,
        user_ids=[*expert_ids, *previous_leader_ids, team_leader_id],
    )


async def check_review_independence(
    context: ServiceContext, team_leader_id: UUID, expert_ids: list[UUID]
) -> None:
    """A promoted expert or dealer must not become the reviewer of their own leads or sales."""
    has_own_lead = exists().where(
        Lead.expert_id.in_(expert_ids), Lead.expert_id == team_leader_id, IS_OPEN
    )
    has_own_sale = exists().where(
        Sale.expert_id.in_(expert_ids),
        Sale.recorded_by_id == team_leader_id,
        Sale.status == SaleStatus.PENDING,
    )
    if await context.session.scalar(select(has_own_lead | has_own_sale)):
        raise ApiError(ErrorCode.SELF_REVIEW_CONFLICT)


async def lock_leads(context: ServiceContext, lead_filter: ColumnElement[bool]) -> None:
    """Wait for lead actions in progress, which lock a lead and then reference its expert's row.

    Updating the expert's row first would take the same locks in the opposite order.
    """
    locked_leads = select(Lead.id).where(lead_filter).with_for_update(key_share=True).subquery()
    await context.session.execute(select(func.count()).select_from(locked_leads))


async def unallot_open_leads(context: ServiceContext, actor: User | None, dealer: User) -> None:
    """Apply `dealer_removed` in one statement, because a dealer can have thousands of leads."""
    event_type = LeadEventType.DEALER_REMOVED
    next_status = case(
        *(
            (Lead.status == status, literal(result, Lead.status.type).cast(Lead.status.type))
            for status, result in TRANSITIONS[event_type].items()
        )
    )
    leads = (
        update(Lead)
        .where(Lead.dealer_id == dealer.id, IS_OPEN)
        .values(dealer_id=None, status=next_status, updated_at=context.now)
        .returning(Lead.id, Lead.status, Lead.expert_id, Lead.team_leader_id)
        .cte("unallotted_leads")
    )
    event_values = select(
        leads.c.id,
        leads.c.status,
        literal(event_type, LeadEvent.type.type),
        literal(actor.id if actor else None, LeadEvent.actor_id.type),
        literal(context.now, LeadEvent.created_at.type),
    )
    insert_events = insert(LeadEvent).from_select(
        ["lead_id", "status", "type", "actor_id", "created_at"], event_values
    )
    rows = await context.session.execute(
        select(leads.c.expert_id, leads.c.team_leader_id).distinct().add_cte(insert_events.cte())
    )
    publish_event(
        context.session,
        LiveEventType.RESYNC,
        user_ids=[user_id for row in rows for user_id in row],
        include_admins=True,
    )
