from typing import Annotated

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import ActiveUser, CurrentUser
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context
from tyresetu.notifications import service
from tyresetu.notifications.schemas import (
    AcknowledgementInput,
    DeviceInput,
    NotificationPage,
    NotificationQuery,
    ReadInput,
    ReminderItem,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: Context, user: CurrentUser, query: Annotated[NotificationQuery, Query()]
) -> NotificationPage:
    """List the caller's notifications, newest first."""
    return await service.list_notifications(context, user, query)


@router.post("/notifications/acknowledgements", status_code=204)
async def acknowledge_notifications(
    context: Context, user: CurrentUser, body: AcknowledgementInput
) -> None:
    """Confirm that the device has received the notifications, which ends their redelivery."""
    await service.acknowledge_notifications(context, user, body.ids)


@router.post("/notifications/reads", status_code=204)
async def mark_notifications_read(context: Context, user: CurrentUser, body: ReadInput) -> None:
    await service.mark_notifications_read(context, user, body.ids)


@router.post("/devices", status_code=204)
async def register_device(context: Context, user: CurrentUser, body: DeviceInput) -> None:
    await context.adapters.push_service.register_token(
        context.session, user_id=user.id, push_token=body.push_token, platform=body.platform
    )


@router.get("/reminders")
async def list_reminders(
    context: Context, user: ActiveUser, query: Annotated[PageQuery, Query()]
) -> Page[ReminderItem]:
    """List the caller's unsent reminders, nearest first, for the device to schedule locally."""
    return await service.list_reminders(context, user, query)
