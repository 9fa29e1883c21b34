from uuid import UUID

from tyresetu.context import ServiceContext
from tyresetu.live_updates.publisher import publish_sale_event
from tyresetu.models import Lead, NotificationType, Sale
from tyresetu.notifications.push_service import NotificationPayload


def get_recipient_ids(notification_type: NotificationType, sale: Sale, lead: Lead) -> set[UUID]:
    match notification_type:
        case NotificationType.SALE_SUBMITTED:
            return {lead.team_leader_id}
        case NotificationType.POINTS_REVERSED:
            return {sale.expert_id}
        case _:
            return {sale.expert_id, sale.recorded_by_id}


async def publish_sale_change(
    context: ServiceContext,
    sale: Sale,
    lead: Lead,
    notification_type: NotificationType,
    *,
    points: int | None = None,
    reason: str | None = None,
) -> None:
    """Record the notifications and live events of a change in the current transaction."""
    payload = NotificationPayload(
        lead_id=lead.id,
        sale_id=sale.id,
        customer_name=lead.customer_name,
        points=points,
        reason=reason,
    )
    await context.session.flush()
    for user_id in get_recipient_ids(notification_type, sale, lead):
        await context.adapters.push_service.send_notification(
            context.session, user_id=user_id, notification_type=notification_type, payload=payload
        )
    publish_sale_event(context.session, sale=sale, lead=lead)
