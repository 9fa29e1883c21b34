from datetime import timedelta

from sqlalchemy import and_, or_, select

from tyresetu.authorization.scopes import LEAD_SCOPE_COLUMN_BY_ROLE
from tyresetu.context import ServiceContext
from tyresetu.core.clock import get_india_date
from tyresetu.models import Lead, Notification, NotificationType, Reminder, User, UserStatus
from tyresetu.notifications.push_service import (
    FIRST_RETRY_DELAY,
    NotificationPayload,
    announce_notification,
)

BATCH_SIZE = 200
REMINDER_HOUR = 9
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 12


async def send_due_reminders(context: ServiceContext) -> bool:
    """Send the reminders whose 9:00 has passed, however long ago."""
    session = context.session
    latest_due_date = get_india_date(context.now - timedelta(hours=REMINDER_HOUR))
    is_in_scope = or_(
        *(
            and_(User.role == role, scope_column == User.id)
            for role, scope_column in LEAD_SCOPE_COLUMN_BY_ROLE.items()
        )
    )
    rows = await session.execute(
        select(Reminder, Lead.customer_name, is_in_scope & (User.status == UserStatus.ACTIVE))
        .join(Lead, Lead.id == Reminder.lead_id)
        .join(User, User.id == Reminder.user_id)
        .where(Reminder.due_date <= latest_due_date)
        .limit(BATCH_SIZE)
        # Also skips a lead in mid-change, whose reminder may be about to move or be cancelled.
        .with_for_update(of=[Reminder, Lead], key_share=True, skip_locked=True)
    )
    due_rows = rows.all()
    for reminder, customer_name, is_deliverable in due_rows:
        await session.delete(reminder)
        if is_deliverable:
            await context.adapters.push_service.send_notification(
                session,
                user_id=reminder.user_id,
                notification_type=NotificationType.FOLLOW_UP_DUE,
                payload=NotificationPayload(
                    lead_id=reminder.lead_id,
                    customer_name=customer_name,
                    due_date=reminder.due_date,
                ),
            )
    return len(due_rows) == BATCH_SIZE


async def redeliver_notifications(context: ServiceContext) -> bool:
    """Announce unacknowledged notifications again, with exponential backoff.

    After `MAX_ATTEMPT_COUNT` attempts a notification waits for the app's next fetch.
    """
    result = await context.session.scalars(
        select(Notification)
        .where(Notification.next_attempt_at <= context.now)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    notifications = result.all()
    for notification in notifications:
        delay = min(FIRST_RETRY_DELAY * 2**notification.attempt_count, MAX_RETRY_DELAY)
        notification.attempt_count += 1
        has_attempts_left = notification.attempt_count < MAX_ATTEMPT_COUNT
        notification.next_attempt_at = context.now + delay if has_attempts_left else None
        announce_notification(context.session, notification)
    return len(notifications) == BATCH_SIZE
