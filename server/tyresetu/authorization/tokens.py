"""Session tokens. A token identifies the caller; role and status come from the database."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import jwt

from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.settings import Settings
from tyresetu.models import User, UserStatus

ALGORITHM = "HS256"
USER_TOKEN_LIFETIME = timedelta(days=60)
REGISTRATION_TOKEN_LIFETIME = timedelta(days=1)


@dataclass(frozen=True)
class Registrant:
    """The holder of a registration token: a verified phone number that had no account."""

    phone: str
    # The id of the user that the registration creates.
    user_id: UUID = field(default_factory=uuid4)


def encode_token(settings: Settings, claims: dict[str, Any], expires_at: datetime) -> str:
    key = settings.secret_key.get_secret_value()
    return jwt.encode({**claims, "exp": expires_at}, key, ALGORITHM)


def issue_user_token(settings: Settings, user: User, now: datetime) -> str:
    claims = {"kind": "user", "sub": str(user.id), "version": user.token_version}
    return encode_token(settings, claims, now + USER_TOKEN_LIFETIME)


def issue_registration_token(settings: Settings, phone: str, now: datetime) -> str:
    """The token names the future user, so that revoking their tokens revokes it too."""
    claims = {"kind": "registration", "sub": str(uuid4()), "version": 0, "phone": phone}
    return encode_token(settings, claims, now + REGISTRATION_TOKEN_LIFETIME)


def revoke_tokens(user: User) -> None:
    user.token_version += 1


def decode_token(context: ServiceContext, token: str) -> dict[str, Any]:
    key = context.settings.secret_key.get_secret_value()
    try:
        # Expiry is checked below, against the injected clock.
        claims = jwt.decode(
            token,
            key,
            [ALGORITHM],
            options={"verify_exp": False, "require": ["exp", "kind", "sub", "version"]},
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise ApiError(ErrorCode.INVALID_TOKEN) from None
    if claims["exp"] <= context.now.timestamp():
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return claims


async def authenticate_caller(
    context: ServiceContext, token: str, *, allow_inactive: bool = False
) -> User | Registrant:
    claims = decode_token(context, token)
    user_id = UUID(claims["sub"])
    user = await context.session.get(User, user_id)
    if user is not None:
        if user.status == UserStatus.INACTIVE and user.deleted_at is None and not allow_inactive:
            raise ApiError(ErrorCode.INACTIVE, support_contact=context.settings.support_contact)
        if user.deleted_at is not None or claims["version"] != user.token_version:
            raise ApiError(ErrorCode.INVALID_TOKEN)

    if claims["kind"] == "registration":
        return Registrant(claims["phone"], user_id)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return user


async def authenticate_user(
    context: ServiceContext, token: str, *, allow_inactive: bool = False
) -> User:
    caller = await authenticate_caller(context, token, allow_inactive=allow_inactive)
    if isinstance(caller, Registrant):
        raise ApiError(ErrorCode.FORBIDDEN)
    return caller
