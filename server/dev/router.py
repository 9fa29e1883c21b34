"""Routes that only the development entry mounts. They let anyone sign in as any user."""

from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.console_sms_sender import SentOtp
from tyresetu.authorization.tokens import issue_registration_token, issue_user_token
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.inputs import Phone
from tyresetu.core.limits import MAX_PAGE_SIZE
from tyresetu.core.schemas import Schema
from tyresetu.dependencies import Context
from tyresetu.models import Role, User, UserStatus
from tyresetu.users.rules import find_user_by_phone

SEED_PHONE_PREFIX = "+9190000000"

router = APIRouter(prefix="/dev", include_in_schema=False)


class Login(Schema):
    phone: str
    name: str
    role: Role
    status: UserStatus


class TokenInput(Schema):
    phone: Phone


def get_otps_by_phone(request: Request) -> dict[str, SentOtp]:
    otps_by_phone: dict[str, SentOtp] = request.app.state.adapters.sms_sender.otps_by_phone
    return otps_by_phone


@router.get("/otp")
async def get_otp(request: Request, phone: Phone) -> SentOtp:
    otp = get_otps_by_phone(request).get(phone)
    if otp is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return otp


@router.get("/otps")
async def list_otps(request: Request, phone: Phone | None = None) -> dict[str, list[SentOtp]]:
    otps = [otp for otp in get_otps_by_phone(request).values() if phone in (None, otp.phone)]
    return {"items": sorted(otps, key=lambda otp: otp.sent_at, reverse=True)}


@router.get("/logins")
async def list_logins(context: Context) -> dict[str, list[Login]]:
    """List the seeded users and any admin."""
    is_listed = User.phone.startswith(SEED_PHONE_PREFIX) | (User.role == Role.ADMIN)
    users = await context.session.scalars(
        select(User)
        .where(is_listed, User.deleted_at.is_(None))
        .order_by(User.status != UserStatus.ACTIVE, User.role, User.phone)
        .limit(MAX_PAGE_SIZE)
    )
    return {"items": [Login.model_validate(user) for user in users]}


@router.post("/tokens")
async def create_token(context: Context, body: TokenInput) -> dict[str, str]:
    """Sign in without a code. An unknown number gets a registration token."""
    user = await find_user_by_phone(context.session, body.phone)
    if user is None:
        return {"token": issue_registration_token(context.settings, body.phone, context.now)}
    return {"token": issue_user_token(context.settings, user, context.now)}
