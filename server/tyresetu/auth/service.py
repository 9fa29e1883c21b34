from sqlalchemy import delete

from tyresetu.auth.otp import consume_otp
from tyresetu.auth.schemas import SessionStatus, SignInResult
from tyresetu.authorization.tokens import (
    issue_registration_token,
    issue_user_token,
    revoke_tokens,
)
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.live_updates.publisher import publish_account_event
from tyresetu.models import Device, User, UserStatus
from tyresetu.users.rules import find_user_by_phone


def build_sign_in_result(context: ServiceContext, user: User) -> SignInResult:
    token = issue_user_token(context.settings, user, context.now)
    if user.status == UserStatus.INACTIVE:
        # Only DELETE /me admits an inactive user's token, and reactivation revokes it.
        raise ApiError(
            ErrorCode.INACTIVE,
            support_contact=context.settings.support_contact,
            user_id=str(user.id),
            deletion_token=token,
        )
    return SignInResult(token=token, role=user.role, status=SessionStatus(user.status))


async def sign_in(context: ServiceContext, phone: str, code: str) -> SignInResult:
    await consume_otp(context, phone, code)
    user = await find_user_by_phone(context.session, phone)
    if user is not None:
        return build_sign_in_result(context, user)
    return SignInResult(
        token=issue_registration_token(context.settings, phone, context.now),
        role=None,
        status=SessionStatus.UNREGISTERED,
    )


async def sign_out(context: ServiceContext, user: User) -> None:
    revoke_tokens(user)
    await context.session.execute(delete(Device).where(Device.user_id == user.id))
    publish_account_event(context.session, user_id=user.id)
