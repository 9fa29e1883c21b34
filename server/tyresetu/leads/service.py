from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.replay import compute_request_hash, find_replayed_record
from tyresetu.leads.actions import LeadAction, check_lead_action
from tyresetu.leads.allotment import LOCK_ACTIVE_DEALER, assign_dealer
from tyresetu.leads.schemas import LeadChanges, LeadInput
from tyresetu.leads.transitions import apply_lead_event, lock_lead
from tyresetu.leads.tyre_layouts import check_tyre_positions
from tyresetu.live_updates.publisher import publish_lead_event
from tyresetu.media.attachments import attach_photo, detach_unused_media
from tyresetu.media.urls import build_media_url
from tyresetu.models import Lead, LeadEventType, LeadStatus, Role, Territory, User

PHOTO_FIELD = "vehiclePhotoUrl"

Expert = aliased(User, name="expert")

# Reads the expert under a lock, because an admin may be changing their leader or role.
LOCK_ASSIGNMENT = (
    select(
        Expert.team_leader_id,
        Expert.territory_id,
        LOCK_ACTIVE_DEALER.where(User.id == Territory.default_dealer_id).scalar_subquery(),
    )
    .join_from(Expert, Territory, Territory.id == Expert.territory_id)
    .where(Expert.id == bindparam("expert_id"), Expert.role == Role.EXPERT)
    .with_for_update(read=True, of=Expert)
)


async def create_lead(context: ServiceContext, expert: User, body: LeadInput) -> None:
    session = context.session
    request_hash = compute_request_hash(expert.id, body)
    if await find_replayed_record(session, Lead, body.id, request_hash):
        return
    check_tyre_positions(body.vehicle_type, (tyre.position for tyre in body.tyre_conditions))
    result = await session.execute(LOCK_ASSIGNMENT, {"expert_id": expert.id})
    assignment = result.one_or_none()
    if assignment is None:
        raise ApiError(ErrorCode.FORBIDDEN)
    team_leader_id, territory_id, dealer_id = assignment
    # The expert is locked before the photo, in the same order as in an account deletion.
    photo_id = await attach_photo(context, expert, body.vehicle_photo_url, field=PHOTO_FIELD)

    lead = Lead(
        **body.model_dump(exclude={"vehicle_photo_url"}),
        request_hash=request_hash,
        expert_id=expert.id,
        team_leader_id=team_leader_id,
        territory_id=territory_id,
        vehicle_photo_id=photo_id,
        status=LeadStatus.OPEN,
        created_at=context.now,
    )
    session.add(lead)
    await apply_lead_event(context, lead, LeadEventType.CREATED, actor=expert)
    if dealer_id:
        await assign_dealer(context, lead, dealer_id, actor=None)
    publish_lead_event(session, lead=lead)


async def resolve_changes(
    context: ServiceContext, user: User, lead: Lead, body: LeadChanges
) -> dict[str, Any]:
    """Return the column values in `body` that differ from those of `lead`."""
    values = body.model_dump(include=body.model_fields_set - {"vehicle_photo_url"})
    if body.vehicle_photo_url and body.vehicle_photo_url != build_media_url(lead.vehicle_photo_id):
        values["vehicle_photo_id"] = await attach_photo(
            context, user, body.vehicle_photo_url, field=PHOTO_FIELD
        )
    return {name: value for name, value in values.items() if value != getattr(lead, name)}


async def update_lead(
    context: ServiceContext, user: User, lead_id: UUID, body: LeadChanges
) -> None:
    lead = await lock_lead(context, user, lead_id)
    edits_details = bool(body.model_fields_set - {"category"})
    check_lead_action(
        user, lead, LeadAction.EDIT_DETAILS if edits_details else LeadAction.CHANGE_CATEGORY
    )
    changes = await resolve_changes(context, user, lead, body)
    if not changes:
        return

    previous_photo_id = lead.vehicle_photo_id
    for name, value in changes.items():
        setattr(lead, name, value)
    check_tyre_positions(lead.vehicle_type, (tyre["position"] for tyre in lead.tyre_conditions))
    if changes.keys() - {"category"}:
        await apply_lead_event(context, lead, LeadEventType.DETAILS_EDITED, actor=user)
    if "category" in changes:
        await apply_lead_event(context, lead, LeadEventType.CATEGORY_CHANGED, actor=user)
    if "vehicle_photo_id" in changes:
        await detach_unused_media(context, previous_photo_id)
    publish_lead_event(context.session, lead=lead)


async def close_lead(context: ServiceContext, user: User, lead_id: UUID, reason: str) -> None:
    lead = await lock_lead(context, user, lead_id)
    check_lead_action(user, lead, LeadAction.CLOSE_AS_LOST)
    lead.lost_reason = reason
    await apply_lead_event(context, lead, LeadEventType.CLOSED_AS_LOST, actor=user)
    publish_lead_event(context.session, lead=lead)


async def reopen_lead(context: ServiceContext, user: User, lead_id: UUID) -> None:
    """Return a lost lead to its dealer, or to the leader's queue if that dealer has left."""
    lead = await lock_lead(context, user, lead_id)
    check_lead_action(user, lead, LeadAction.REOPEN)
    dealer_id = await context.session.scalar(LOCK_ACTIVE_DEALER.where(User.id == lead.dealer_id))
    lead.dealer_id = None
    lead.lost_reason = None
    await apply_lead_event(context, lead, LeadEventType.REOPENED, actor=user)
    if dealer_id:
        await assign_dealer(context, lead, dealer_id, actor=user)
    publish_lead_event(context.session, lead=lead)
