from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from tyresetu.core.inputs import Name
from tyresetu.core.limits import MAX_PAGE_SIZE
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Page, Schema
from tyresetu.models import NotificationType


class NotificationParams(Schema):
    """The values that the app inserts into its translation of a notification type."""

    customer_name: str | None
    points: int | None
    reason: str | None
    due_date: date | None


class NotificationItem(Schema):
    id: UUID
    type: NotificationType
    params: NotificationParams
    lead_id: UUID | None
    sale_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationItem]):
    unread_count: int


class NotificationQuery(PageQuery):
    is_acknowledged: bool | None = None


class AcknowledgementInput(Schema):
    ids: list[UUID] = Field(max_length=MAX_PAGE_SIZE)


class ReadInput(Schema):
    ids: list[UUID] | None = Field(
        default=None, max_length=MAX_PAGE_SIZE, description="Null selects every notification."
    )


class DeviceInput(Schema):
    push_token: Name
    platform: Name


class ReminderItem(Schema):
    lead_id: UUID
    due_date: date
    customer_name: str
