"""A `PushService` for tests, which records its calls in memory."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.models import NotificationType
from tyresetu.notifications.push_service import NotificationPayload, PushService


@dataclass(frozen=True)
class SentNotification:
    user_id: UUID
    notification_type: NotificationType
    payload: NotificationPayload


class FakePushService(PushService):
    def __init__(self) -> None:
        self.user_id_by_token: dict[str, UUID] = {}
        self.sent_notifications: list[SentNotification] = []
        self.reminder_by_lead_id: dict[UUID, tuple[UUID, date]] = {}

    async def register_token(
        self, session: AsyncSession, *, user_id: UUID, push_token: str, platform: str
    ) -> None:
        self.user_id_by_token[push_token] = user_id

    async def send_notification(
        self,
        session: AsyncSession,
        *,
        user_id: UUID,
        notification_type: NotificationType,
        payload: NotificationPayload,
    ) -> None:
        self.sent_notifications.append(SentNotification(user_id, notification_type, payload))

    async def schedule_reminder(
        self, session: AsyncSession, *, lead_id: UUID, user_id: UUID, due_date: date | None
    ) -> None:
        if due_date is None:
            self.reminder_by_lead_id.pop(lead_id, None)
        else:
            self.reminder_by_lead_id[lead_id] = (user_id, due_date)
