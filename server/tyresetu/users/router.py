from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import AdminUser
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context
from tyresetu.users import queries, service
from tyresetu.users.schemas import UserChanges, UserDetail, UserInput, UserQuery, UserSummary

router = APIRouter(prefix="/admin/users", tags=["users"])


@router.get("")
async def list_users(
    context: Context, _admin: AdminUser, query: Annotated[UserQuery, Query()]
) -> Page[UserSummary]:
    """List users by name. The search covers name, phone number and shop name."""
    return await queries.list_users(context, query)


@router.get("/{user_id}")
async def get_user(context: Context, _admin: AdminUser, user_id: UUID) -> UserDetail:
    return await queries.get_user_detail(context, user_id)


@router.post("", status_code=201)
async def create_user(context: Context, admin: AdminUser, body: UserInput) -> UserDetail:
    user = await service.create_user(context, admin, body)
    return await queries.get_user_detail(context, user.id)


@router.patch("/{user_id}")
async def update_user(
    context: Context, admin: AdminUser, user_id: UUID, body: UserChanges
) -> UserDetail:
    await service.update_user(context, admin, user_id, body)
    return await queries.get_user_detail(context, user_id)
