from uuid import UUID

from tyresetu.context import ServiceContext
from tyresetu.core.replay import compute_request_hash, find_replayed_record
from tyresetu.leads import schemas
from tyresetu.leads.actions import LeadAction, check_lead_action
from tyresetu.leads.transitions import TRANSITIONS, apply_lead_event, lock_lead
from tyresetu.live_updates.publisher import publish_lead_event
from tyresetu.models import FollowUp, Lead, LeadEventType, User


async def apply_follow_up(
    context: ServiceContext, author: User, lead: Lead, follow_up: FollowUp
) -> None:
    changes_reminder = bool(lead.next_follow_up_date or follow_up.next_date)
    lead.follow_up_count += 1
    lead.updated_at = context.now
    if lead.status in TRANSITIONS[LeadEventType.FOLLOW_UP_STARTED]:
        await apply_lead_event(context, lead, LeadEventType.FOLLOW_UP_STARTED, actor=author)
    if changes_reminder and lead.closed_at is None:
        lead.next_follow_up_date = follow_up.next_date
        await context.adapters.push_service.schedule_reminder(
            context.session, lead_id=lead.id, user_id=author.id, due_date=follow_up.next_date
        )
    publish_lead_event(context.session, lead=lead)


async def create_follow_up(
    context: ServiceContext, author: User, lead_id: UUID, body: schemas.FollowUpInput
) -> schemas.FollowUp:
    request_hash = compute_request_hash(author.id, body, lead_id)
    follow_up = await find_replayed_record(context.session, FollowUp, body.id, request_hash)
    if follow_up is None:
        lead = await lock_lead(context, author, lead_id)
        check_lead_action(author, lead, LeadAction.ADD_FOLLOW_UP)
        follow_up = FollowUp(
            **body.model_dump(),
            request_hash=request_hash,
            lead_id=lead_id,
            author_id=author.id,
            created_at=context.now,
        )
        context.session.add(follow_up)
        await apply_follow_up(context, author, lead, follow_up)
    return schemas.FollowUp(
        id=follow_up.id,
        lead_id=lead_id,
        author_id=author.id,
        author_name=author.name,
        mode=follow_up.mode,
        note=follow_up.note,
        next_date=follow_up.next_date,
        created_at=follow_up.created_at,
    )
