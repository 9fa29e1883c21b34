from uuid import UUID

from sqlalchemy import delete, exists, select

from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.leads.actions import LeadAction, check_lead_action
from tyresetu.leads.transitions import apply_lead_event, lock_lead
from tyresetu.live_updates.publisher import publish_lead_event
from tyresetu.models import (
    DealerMapping,
    Lead,
    LeadEventType,
    Notification,
    NotificationType,
    Role,
    User,
    UserStatus,
)
from tyresetu.notifications.push_service import NotificationPayload

# The shared lock makes a concurrent deactivation wait, so that it also releases this lead.
LOCK_ACTIVE_DEALER = (
    select(User.id)
    .where(User.role == Role.DEALER, User.status == UserStatus.ACTIVE)
    .with_for_update(read=True)
)


async def assign_dealer(
    context: ServiceContext, lead: Lead, dealer_id: UUID, *, actor: User | None
) -> None:
    lead.dealer_id = dealer_id
    await apply_lead_event(context, lead, LeadEventType.ALLOTTED, actor=actor)
    await context.session.flush()
    push_service = context.adapters.push_service
    await push_service.send_notification(
        context.session,
        user_id=dealer_id,
        notification_type=NotificationType.LEAD_ALLOTTED,
        payload=NotificationPayload(lead_id=lead.id, customer_name=lead.customer_name),
    )
    if lead.next_follow_up_date:
        await push_service.schedule_reminder(
            context.session, lead_id=lead.id, user_id=dealer_id, due_date=lead.next_follow_up_date
        )


async def allot_lead(context: ServiceContext, user: User, lead_id: UUID, dealer_id: UUID) -> None:
    is_mapped = exists().where(
        DealerMapping.team_leader_id == user.id,
        DealerMapping.dealer_id == dealer_id,
        DealerMapping.active,
    )
    # The dealer is locked before the lead, in the same order as in a deactivation.
    mapped_dealer_id = await context.session.scalar(
        LOCK_ACTIVE_DEALER.where(User.id == dealer_id, is_mapped)
    )
    lead = await lock_lead(context, user, lead_id)
    check_lead_action(user, lead, LeadAction.ALLOT)
    if mapped_dealer_id is None:
        raise ApiError(ErrorCode.DEALER_NOT_MAPPED, field="dealerId")
    previous_dealer_id = lead.dealer_id
    if dealer_id == previous_dealer_id:
        return
    await assign_dealer(context, lead, dealer_id, actor=user)
    # The previous dealer keeps only the notifications about their own sales.
    await context.session.execute(
        delete(Notification).filter_by(lead_id=lead.id, user_id=previous_dealer_id, sale_id=None)
    )
    publish_lead_event(context.session, lead=lead, previous_dealer_id=previous_dealer_id)
