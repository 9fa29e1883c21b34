from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tyresetu.account.schemas import Account
from tyresetu.account.service import get_account
from tyresetu.auth.schemas import SignInResult
from tyresetu.auth.service import build_sign_in_result
from tyresetu.authorization.dependencies import AdminUser, CurrentRegistrant, CurrentUser
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context
from tyresetu.registrations import service
from tyresetu.registrations.schemas import (
    Registration,
    RegistrationInput,
    RegistrationQuery,
    RegistrationReviewInput,
)

router = APIRouter(tags=["registrations"])


@router.post("/registrations", status_code=201)
async def submit_registration(
    context: Context, registrant: CurrentRegistrant, body: RegistrationInput
) -> SignInResult:
    """Exchange a registration token for a user token. Safe to repeat after a lost response."""
    expert = await service.submit_registration(context, registrant, body)
    return build_sign_in_result(context, expert)


@router.put("/registrations/me")
async def resubmit_registration(
    context: Context, user: CurrentUser, body: RegistrationInput
) -> Account:
    """Replace the shop of a rejected or pending expert and queue it for review."""
    await service.resubmit_registration(context, user, body)
    return await get_account(context, user)


@router.get("/admin/registrations")
async def list_registrations(
    context: Context, _admin: AdminUser, query: Annotated[RegistrationQuery, Query()]
) -> Page[Registration]:
    """List registrations, oldest first. The search covers names, phone number and pincode."""
    return await service.list_registrations(context, query)


@router.get("/admin/registrations/{registration_id}")
async def get_registration(
    context: Context, _admin: AdminUser, registration_id: UUID
) -> Registration:
    return await service.get_registration(context, registration_id)


@router.post("/admin/registrations/{registration_id}/review")
async def review_registration(
    context: Context, admin: AdminUser, registration_id: UUID, body: RegistrationReviewInput
) -> Registration:
    return await service.review_registration(context, admin, registration_id, body)
