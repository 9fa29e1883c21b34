from uuid import UUID

from sqlalchemy import select, update

from tyresetu.audit_log.service import apply_changes
from tyresetu.authorization.tokens import Registrant
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.pagination import fetch_page
from tyresetu.core.schemas import Page
from tyresetu.core.search import build_search_filter
from tyresetu.media.attachments import attach_photo, build_uploader_filter, detach_unused_media
from tyresetu.models import Media, NotificationType, Role, Shop, User, UserStatus
from tyresetu.notifications.push_service import NotificationPayload
from tyresetu.registrations.schemas import (
    Registration,
    RegistrationDecision,
    RegistrationInput,
    RegistrationQuery,
    RegistrationReviewInput,
)
from tyresetu.users.queries import build_shop_detail, find_shop
from tyresetu.users.rules import (
    check_assignment,
    find_user_by_phone,
    lock_administration,
    lock_user,
)
from tyresetu.users.service import UNAPPROVED_STATUSES, propagate_user_change

SELECT_REGISTRATIONS = select(Shop, User).join_from(Shop, User)


async def submit_registration(
    context: ServiceContext, registrant: Registrant, body: RegistrationInput
) -> User:
    """Create a pending expert, or return the one that the same token created earlier."""
    session = context.session
    await lock_administration(session)
    expert = await session.get(User, registrant.user_id, populate_existing=True)
    phone_owner = await find_user_by_phone(session, registrant.phone)
    if phone_owner is not expert:
        raise ApiError(ErrorCode.ALREADY_REGISTERED)
    if expert is None:
        expert = User(
            id=registrant.user_id,
            phone=registrant.phone,
            name=body.owner_name,
            role=Role.EXPERT,
            status=UserStatus.PENDING,
            created_at=context.now,
        )
        session.add(expert)
        await session.flush()
    elif expert.role != Role.EXPERT:
        raise ApiError(ErrorCode.ALREADY_REGISTERED)
    await session.execute(
        update(Media)
        .where(build_uploader_filter(registrant))
        .values(uploader_id=expert.id, uploader_phone=None)
    )
    if expert.status == UserStatus.PENDING:
        await save_shop(context, expert, body)
    return expert


async def resubmit_registration(
    context: ServiceContext, user: User, body: RegistrationInput
) -> None:
    expert = await lock_user(context.session, user.id)
    if expert.status not in UNAPPROVED_STATUSES:
        raise ApiError(ErrorCode.FORBIDDEN)
    shop = await save_shop(context, expert, body)
    if expert.status == UserStatus.REJECTED:
        shop.rejection_reason = None
        shop.submitted_at = context.now
        apply_changes(context, expert, expert, status=UserStatus.PENDING)


async def save_shop(context: ServiceContext, expert: User, body: RegistrationInput) -> Shop:
    session = context.session
    photo_id = await attach_photo(context, expert, body.photo_url, field="photoUrl")
    values = {**body.model_dump(exclude={"photo_url", "language_code"}), "photo_id": photo_id}
    shop = await find_shop(session, expert)
    if shop is None:
        shop = Shop(**values, expert_id=expert.id, submitted_at=context.now)
        session.add(shop)
    else:
        previous_photo_id = shop.photo_id
        for name, value in values.items():
            setattr(shop, name, value)
        await detach_unused_media(context, previous_photo_id)
    expert.name = body.owner_name
    expert.language_code = body.language_code or expert.language_code
    await propagate_user_change(context, expert)
    return shop


async def review_registration(
    context: ServiceContext, admin: User, shop_id: UUID, body: RegistrationReviewInput
) -> Registration:
    await lock_administration(context.session)
    shop, expert = await fetch_shop_and_expert(context, shop_id)
    if expert.status != UserStatus.PENDING:
        raise ApiError(ErrorCode.REGISTRATION_ALREADY_REVIEWED, status=expert.status)

    if body.decision == RegistrationDecision.APPROVE:
        assignment = body.model_dump(include={"territory_id", "team_leader_id"})
        await check_assignment(context.session, Role.EXPERT, **assignment)
        apply_changes(context, admin, expert, status=UserStatus.ACTIVE, **assignment)
        notification_type = NotificationType.REGISTRATION_APPROVED
    else:
        if body.reason is None:
            raise ApiError(ErrorCode.REQUIRED, field="reason")
        shop.rejection_reason = body.reason
        apply_changes(context, admin, expert, status=UserStatus.REJECTED)
        notification_type = NotificationType.REGISTRATION_REJECTED

    await propagate_user_change(context, expert)
    await context.adapters.push_service.send_notification(
        context.session,
        user_id=expert.id,
        notification_type=notification_type,
        payload=NotificationPayload(reason=shop.rejection_reason),
    )
    return build_registration(shop, expert)


async def list_registrations(
    context: ServiceContext, query: RegistrationQuery
) -> Page[Registration]:
    statement = SELECT_REGISTRATIONS.where(User.role == Role.EXPERT, User.status == query.status)
    if query.search:
        statement = statement.where(build_search_filter(User.search_text, query.search))
    rows, next_cursor = await fetch_page(
        context.session, statement, query, sort_key=[Shop.submitted_at, Shop.id], descending=False
    )
    items = [build_registration(shop, expert) for shop, expert in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_registration(context: ServiceContext, shop_id: UUID) -> Registration:
    return build_registration(*await fetch_shop_and_expert(context, shop_id))


async def fetch_shop_and_expert(context: ServiceContext, shop_id: UUID) -> tuple[Shop, User]:
    result = await context.session.execute(SELECT_REGISTRATIONS.where(Shop.id == shop_id))
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return row.Shop, row.User


def build_registration(shop: Shop, expert: User) -> Registration:
    return Registration(**dict(build_shop_detail(shop)), phone=expert.phone, status=expert.status)
