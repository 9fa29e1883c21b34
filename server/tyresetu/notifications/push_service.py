from dataclasses import dataclass
from datetime import date, timedelta
from typing import Protocol
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.core.clock import Clock
from tyresetu.live_updates.publisher import publish_event
from tyresetu.live_updates.schemas import LiveEventType
from tyresetu.models import Device, Notification, NotificationType, Reminder
from tyresetu.notifications.schemas import NotificationParams

FIRST_RETRY_DELAY = timedelta(seconds=30)


@dataclass(frozen=True, kw_only=True)
class NotificationPayload:
    lead_id: UUID | None = None
    sale_id: UUID | None = None
    customer_name: str | None = None
    points: int | None = None
    reason: str | None = None
    due_date: date | None = None


class PushService(Protocol):
    """Each operation only records work in the caller's transaction.

    Delivery happens after the commit, so it can neither delay nor fail the causing action.
    """

    async def register_token(
        self, session: AsyncSession, *, user_id: UUID, push_token: str, platform: str
    ) -> None:
        """Assign the installation `push_token` to `user_id`, replacing its previous user."""

    async def send_notification(
        self,
        session: AsyncSession,
        *,
        user_id: UUID,
        notification_type: NotificationType,
        payload: NotificationPayload,
    ) -> None:
        """Notify `user_id`. A payload with a `due_date` is sent once per user, lead and date."""

    async def schedule_reminder(
        self, session: AsyncSession, *, lead_id: UUID, user_id: UUID, due_date: date | None
    ) -> None:
        """Replace the lead's reminder, or cancel it if `due_date` is None."""


class DatabasePushService:
    """Stores each notification and announces it on the user's WebSockets."""

    def __init__(self, clock: Clock) -> None:
        self.clock = clock

    async def register_token(
        self, session: AsyncSession, *, user_id: UUID, push_token: str, platform: str
    ) -> None:
        values = {"user_id": user_id, "platform": platform, "updated_at": self.clock()}
        await session.execute(
            insert(Device)
            .values(push_token=push_token, **values)
            .on_conflict_do_update(index_elements=[Device.push_token], set_=values)
        )

    async def send_notification(
        self,
        session: AsyncSession,
        *,
        user_id: UUID,
        notification_type: NotificationType,
        payload: NotificationPayload,
    ) -> None:
        now = self.clock()
        notification = Notification(
            id=uuid4(),
            user_id=user_id,
            type=notification_type,
            params=NotificationParams.model_validate(payload).model_dump(mode="json"),
            lead_id=payload.lead_id,
            sale_id=payload.sale_id,
            due_date=payload.due_date,
            attempt_count=1,
            next_attempt_at=now + FIRST_RETRY_DELAY,
            created_at=now,
        )
        if payload.due_date and await is_repeated_reminder(session, notification):
            return
        session.add(notification)
        announce_notification(session, notification)

    async def schedule_reminder(
        self, session: AsyncSession, *, lead_id: UUID, user_id: UUID, due_date: date | None
    ) -> None:
        # A reminder that is sent but has not reached the phone is obsolete too.
        delete_undelivered = (
            delete(Notification)
            .filter_by(lead_id=lead_id, type=NotificationType.FOLLOW_UP_DUE, acknowledged_at=None)
            .cte()
        )
        if due_date is None:
            await session.execute(
                delete(Reminder).filter_by(lead_id=lead_id).add_cte(delete_undelivered)
            )
            return
        values = {"user_id": user_id, "due_date": due_date}
        await session.execute(
            insert(Reminder)
            .values(lead_id=lead_id, **values)
            .on_conflict_do_update(index_elements=[Reminder.lead_id], set_=values)
            .add_cte(delete_undelivered)
        )


async def is_repeated_reminder(session: AsyncSession, reminder: Notification) -> bool:
    earlier_id = await session.scalar(
        select(Notification.id).filter_by(
            user_id=reminder.user_id, lead_id=reminder.lead_id, due_date=reminder.due_date
        )
    )
    return earlier_id is not None


def announce_notification(session: AsyncSession, notification: Notification) -> None:
    publish_event(
        session,
        LiveEventType.NOTIFICATION_PENDING,
        record_id=notification.id,
        user_ids=[notification.user_id],
    )
