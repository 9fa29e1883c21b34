from uuid import UUID

from sqlalchemy import delete, exists, func, select, update

from tyresetu.authorization.scopes import build_lead_scope, build_sale_scope
from tyresetu.context import ServiceContext
from tyresetu.core.pagination import PageQuery, fetch_page
from tyresetu.core.schemas import Page
from tyresetu.models import Lead, Notification, Reminder, Sale, User
from tyresetu.notifications.schemas import (
    NotificationItem,
    NotificationPage,
    NotificationQuery,
    ReminderItem,
)


async def list_notifications(
    context: ServiceContext, user: User, query: NotificationQuery
) -> NotificationPage:
    statement = select(Notification).where(Notification.user_id == user.id)
    if query.is_acknowledged is not None:
        is_acknowledged = Notification.acknowledged_at.is_not(None)
        # Reading also acknowledges, so the index of unread rows covers the unacknowledged ones.
        is_pending = ~is_acknowledged & Notification.read_at.is_(None)
        statement = statement.where(is_acknowledged if query.is_acknowledged else is_pending)
    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        query,
        sort_key=[Notification.created_at, Notification.id],
        descending=True,
    )
    unread_count = await context.session.scalar(
        select(func.count()).where(Notification.user_id == user.id, Notification.read_at.is_(None))
    )
    return NotificationPage(
        items=[NotificationItem.model_validate(notification) for (notification,) in rows],
        next_cursor=next_cursor,
        unread_count=unread_count,
    )


async def acknowledge_notifications(context: ServiceContext, user: User, ids: list[UUID]) -> None:
    await context.session.execute(
        update(Notification)
        .where(
            Notification.user_id == user.id,
            Notification.id.in_(ids),
            Notification.acknowledged_at.is_(None),
        )
        .values(acknowledged_at=context.now, next_attempt_at=None)
    )


async def mark_notifications_read(
    context: ServiceContext, user: User, ids: list[UUID] | None
) -> None:
    statement = update(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if ids is not None:
        statement = statement.where(Notification.id.in_(ids))
    await context.session.execute(
        statement.values(
            read_at=context.now,
            acknowledged_at=func.coalesce(Notification.acknowledged_at, context.now),
            next_attempt_at=None,
        )
    )


async def delete_out_of_scope_notifications(context: ServiceContext, user: User) -> None:
    """Delete the notifications about a lead or sale that `user` can no longer see."""
    is_sale_visible = exists().where(Sale.id == Notification.sale_id, build_sale_scope(user))
    is_lead_visible = exists().where(
        Lead.id == Notification.lead_id, Notification.sale_id.is_(None), build_lead_scope(user)
    )
    await context.session.execute(
        delete(Notification)
        .where(Notification.user_id == user.id, Notification.lead_id.is_not(None))
        .where(~is_sale_visible, ~is_lead_visible)
        .execution_options(synchronize_session=False)
    )


async def list_reminders(
    context: ServiceContext, user: User, query: PageQuery
) -> Page[ReminderItem]:
    rows, next_cursor = await fetch_page(
        context.session,
        select(Reminder.lead_id, Reminder.due_date, Lead.customer_name)
        .join_from(Reminder, Lead)
        .where(
            Reminder.user_id == user.id, Reminder.due_date >= context.today, build_lead_scope(user)
        ),
        query,
        sort_key=[Reminder.due_date, Reminder.lead_id],
        descending=False,
    )
    items = [ReminderItem.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
