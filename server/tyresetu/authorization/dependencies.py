"""Route parameters that authenticate the caller and check role and status."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tyresetu.authorization.tokens import Registrant, authenticate_caller, authenticate_user
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.dependencies import Context
from tyresetu.models import Role, User, UserStatus

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return credentials.credentials


async def get_current_caller(context: Context, credentials: Credentials) -> User | Registrant:
    return await authenticate_caller(context, get_token(credentials))


async def get_current_user(context: Context, credentials: Credentials) -> User:
    return await authenticate_user(context, get_token(credentials))


async def get_user_of_any_status(context: Context, credentials: Credentials) -> User:
    return await authenticate_user(context, get_token(credentials), allow_inactive=True)


async def get_current_registrant(context: Context, credentials: Credentials) -> Registrant:
    caller = await get_current_caller(context, credentials)
    if not isinstance(caller, Registrant):
        raise ApiError(ErrorCode.FORBIDDEN)
    return caller


def require_roles(*roles: Role) -> Callable[..., Awaitable[User]]:
    """Build a dependency that admits active users who have one of `roles`."""

    async def get_authorized_user(context: Context, credentials: Credentials) -> User:
        user = await get_current_user(context, credentials)
        if user.status != UserStatus.ACTIVE or user.role not in roles:
            raise ApiError(ErrorCode.FORBIDDEN)
        return user

    return get_authorized_user


CurrentCaller = Annotated[User | Registrant, Depends(get_current_caller)]
CurrentRegistrant = Annotated[Registrant, Depends(get_current_registrant)]
AnyStatusUser = Annotated[User, Depends(get_user_of_any_status)]
# Includes pending and rejected experts.
CurrentUser = Annotated[User, Depends(get_current_user)]
ActiveUser = Annotated[User, Depends(require_roles(*Role))]
ExpertUser = Annotated[User, Depends(require_roles(Role.EXPERT))]
TeamLeaderUser = Annotated[User, Depends(require_roles(Role.TEAM_LEADER))]
AdminUser = Annotated[User, Depends(require_roles(Role.ADMIN))]
