"""Checks shared by every change to users, registrations, territories and dealer mappings."""

from uuid import UUID

from sqlalchemy import exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.models import Role, Territory, User, UserStatus

ERROR_CODE_BY_EXPECTED_ROLE = {
    Role.TEAM_LEADER: ErrorCode.INVALID_TEAM_LEADER,
    Role.DEALER: ErrorCode.INVALID_DEALER,
}


async def lock_administration(session: AsyncSession) -> None:
    """Serialise administrative changes until the transaction ends.

    They are infrequent and their rules span many rows (one active admin remains, every expert's
    leader is active), so one lock replaces a locking order. Lead and sale writes never take it.
    """
    await session.execute(text("SELECT pg_advisory_xact_lock(hashtext('tyresetu.administration'))"))


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Take the administration lock and return the user's current row, locked too."""
    await lock_administration(session)
    user = await session.get(
        User, user_id, populate_existing=True, with_for_update={"key_share": True}
    )
    if user is None or user.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return user


async def get_active_user(session: AsyncSession, user_id: UUID, role: Role, *, field: str) -> User:
    """Return the active user with `role` that the request's `field` refers to."""
    user = await session.get(User, user_id)
    if user is None or user.role != role or user.status != UserStatus.ACTIVE:
        raise ApiError(ERROR_CODE_BY_EXPECTED_ROLE[role], field=field)
    return user


async def check_assignment(
    session: AsyncSession,
    role: Role,
    *,
    territory_id: UUID | None,
    team_leader_id: UUID | None,
    allow_unassigned: bool = False,
) -> None:
    """An expert needs a territory and a team leader. Other roles may have a territory."""
    if role != Role.EXPERT and team_leader_id:
        raise ApiError(ErrorCode.INVALID_VALUE, field="teamLeaderId")
    is_required = role == Role.EXPERT and not allow_unassigned
    if is_required and territory_id is None:
        raise ApiError(ErrorCode.REQUIRED, field="territoryId")
    if is_required and team_leader_id is None:
        raise ApiError(ErrorCode.REQUIRED, field="teamLeaderId")
    if territory_id and await session.get(Territory, territory_id) is None:
        raise ApiError(ErrorCode.INVALID_TERRITORY, field="territoryId")
    if team_leader_id:
        await get_active_user(session, team_leader_id, Role.TEAM_LEADER, field="teamLeaderId")


async def find_user_by_phone(session: AsyncSession, phone: str) -> User | None:
    return (await session.scalars(select(User).where(User.phone == phone))).one_or_none()


async def check_phone_unused(session: AsyncSession, phone: str) -> None:
    if owner := await find_user_by_phone(session, phone):
        raise ApiError(ErrorCode.DUPLICATE_PHONE, field="phone", user_id=str(owner.id))


async def is_last_admin(session: AsyncSession, user: User) -> bool:
    if user.role != Role.ADMIN or user.status != UserStatus.ACTIVE:
        return False
    has_other_admin = exists().where(
        User.role == Role.ADMIN, User.status == UserStatus.ACTIVE, User.id != user.id
    )
    return not await session.scalar(select(has_other_admin))
