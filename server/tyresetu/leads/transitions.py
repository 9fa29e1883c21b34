"""The lead status machine. Every status change goes through `apply_lead_event`."""

from uuid import UUID

from sqlalchemy import exists, select

from tyresetu.authorization.scopes import build_lead_scope
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.models import CLOSED_LEAD_STATUSES, Lead, LeadEvent, LeadEventType, LeadStatus, User

WORKABLE_STATUSES = (LeadStatus.OPEN, LeadStatus.ALLOTTED, LeadStatus.IN_PROGRESS)
UNCHANGED_UNTIL_CLOSED = {
    status: status for status in LeadStatus if status not in CLOSED_LEAD_STATUSES
}

# For each event: the statuses in which it is allowed, and the status that results.
TRANSITIONS: dict[LeadEventType, dict[LeadStatus, LeadStatus]] = {
    LeadEventType.CREATED: {LeadStatus.OPEN: LeadStatus.OPEN},
    LeadEventType.ALLOTTED: {
        LeadStatus.OPEN: LeadStatus.ALLOTTED,
        LeadStatus.ALLOTTED: LeadStatus.ALLOTTED,
        LeadStatus.IN_PROGRESS: LeadStatus.IN_PROGRESS,
    },
    LeadEventType.DEALER_REMOVED: {**UNCHANGED_UNTIL_CLOSED, LeadStatus.ALLOTTED: LeadStatus.OPEN},
    LeadEventType.FOLLOW_UP_STARTED: {LeadStatus.ALLOTTED: LeadStatus.IN_PROGRESS},
    LeadEventType.CATEGORY_CHANGED: UNCHANGED_UNTIL_CLOSED,
    LeadEventType.DETAILS_EDITED: UNCHANGED_UNTIL_CLOSED,
    LeadEventType.SALE_SUBMITTED: dict.fromkeys(WORKABLE_STATUSES, LeadStatus.SALE_SUBMITTED),
    LeadEventType.SALE_APPROVED: {LeadStatus.SALE_SUBMITTED: LeadStatus.WON},
    LeadEventType.SALE_REJECTED: {LeadStatus.SALE_SUBMITTED: LeadStatus.IN_PROGRESS},
    LeadEventType.CLOSED_AS_LOST: dict.fromkeys(WORKABLE_STATUSES, LeadStatus.LOST),
    LeadEventType.REOPENED: {LeadStatus.LOST: LeadStatus.OPEN},
}


def check_transition(status: LeadStatus, event_type: LeadEventType) -> None:
    if status in TRANSITIONS[event_type]:
        return
    if event_type == LeadEventType.REOPENED:
        raise ApiError(ErrorCode.LEAD_NOT_LOST, status=status)
    if status == LeadStatus.SALE_SUBMITTED:
        raise ApiError(ErrorCode.SALE_ALREADY_SUBMITTED)
    raise ApiError(ErrorCode.LEAD_CLOSED, status=status)


async def lock_lead(context: ServiceContext, user: User, lead_id: UUID) -> Lead:
    """Return a lead in the scope of `user`, locked until the transaction ends."""
    lead = await context.session.scalar(
        select(Lead)
        .where(Lead.id == lead_id, build_lead_scope(user))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if lead is not None:
        return lead
    was_allotted_to_user = await context.session.scalar(
        select(exists().where(LeadEvent.lead_id == lead_id, LeadEvent.dealer_id == user.id))
    )
    raise ApiError(ErrorCode.LEAD_REALLOTTED if was_allotted_to_user else ErrorCode.NOT_FOUND)


async def apply_lead_event(
    context: ServiceContext, lead: Lead, event_type: LeadEventType, *, actor: User | None
) -> None:
    """Change the status of a locked lead and add the event to its timeline.

    Set the lead's new dealer, category or lost reason first; the event copies it.
    """
    check_transition(lead.status, event_type)
    lead.status = TRANSITIONS[event_type][lead.status]
    lead.updated_at = context.now
    lead.closed_at = context.now if lead.status in CLOSED_LEAD_STATUSES else None
    context.session.add(
        LeadEvent(
            lead=lead,
            actor_id=actor.id if actor else None,
            type=event_type,
            status=lead.status,
            dealer_id=lead.dealer_id if event_type == LeadEventType.ALLOTTED else None,
            category=lead.category if event_type == LeadEventType.CATEGORY_CHANGED else None,
            reason=lead.lost_reason if event_type == LeadEventType.CLOSED_AS_LOST else None,
            created_at=context.now,
        )
    )
    if lead.closed_at and lead.next_follow_up_date:
        lead.next_follow_up_date = None
        await context.adapters.push_service.schedule_reminder(
            context.session, lead_id=lead.id, user_id=lead.expert_id, due_date=None
        )
