from uuid import UUID

from sqlalchemy import delete, update

from tyresetu.account.schemas import Account
from tyresetu.audit_log.service import apply_changes
from tyresetu.auth.service import sign_out
from tyresetu.context import ServiceContext
from tyresetu.leads.versions import touch_leads_of_user
from tyresetu.live_updates.publisher import publish_event
from tyresetu.live_updates.schemas import LiveEventType
from tyresetu.media.deletion import delete_media
from tyresetu.models import (
    AuditEvent,
    AuditEventType,
    DealerMapping,
    Media,
    Notification,
    OtpChallenge,
    Shop,
    Territory,
    User,
    UserStatus,
)
from tyresetu.users.queries import (
    TeamLeader,
    build_mapping_filter,
    build_shop_detail,
    find_shop,
    select_user_profiles,
)
from tyresetu.users.reassignment import release_role
from tyresetu.users.rules import lock_user
from tyresetu.users.schemas import UserFields
from tyresetu.users.service import propagate_user_change

DELETED_USER_NAME = "Deleted user"
SELECT_ACCOUNT_RECORDS = select_user_profiles(Territory, TeamLeader, Shop)


async def get_account(context: ServiceContext, user: User) -> Account:
    result = await context.session.execute(SELECT_ACCOUNT_RECORDS.where(User.id == user.id))
    territory, team_leader, shop = result.one()
    return Account(
        **UserFields.model_validate(user).model_dump(exclude={"team_leader_id"}),
        team_leader_id=team_leader.id if team_leader else None,
        territory=territory,
        team_leader=team_leader,
        shop=build_shop_detail(shop) if shop else None,
    )


async def delete_account(context: ServiceContext, actor: User | None, user_id: UUID) -> None:
    """Erase a user's personal data. The row remains, anonymous, for their leads and points."""
    session = context.session
    user = await lock_user(session, user_id)
    phone = user.phone
    await release_role(context, actor, user)
    await touch_leads_of_user(context, user)
    await sign_out(context, user)

    apply_changes(context, actor, user, status=UserStatus.INACTIVE)
    user.name, user.phone, user.deleted_at = DELETED_USER_NAME, None, context.now
    await session.execute(delete(DealerMapping).where(build_mapping_filter(user.id)))
    await session.execute(delete(Notification).where(Notification.user_id == user.id))
    await session.execute(delete(OtpChallenge).where(OtpChallenge.phone == phone))
    await session.execute(
        update(AuditEvent)
        .where(AuditEvent.user_id == user.id, AuditEvent.type == AuditEventType.PHONE_CHANGED)
        .values(old_value=None, new_value=None)
    )

    # Unattached uploads include the photos of earlier registration attempts.
    is_uploader = (Media.uploader_id == user.id) | (Media.uploader_phone == phone)
    is_personal_media = is_uploader & Media.attached_at.is_(None)
    if shop := await find_shop(session, user):
        is_personal_media |= Media.id == shop.photo_id
        await session.delete(shop)
        publish_event(
            session, LiveEventType.REGISTRATION_CHANGED, record_id=shop.id, include_admins=True
        )
    await propagate_user_change(context, user)
    await delete_media(context, is_personal_media)
