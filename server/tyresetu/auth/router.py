from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Request
from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.auth import otp, service
from tyresetu.auth.schemas import (
    OtpRequest,
    OtpRequestResult,
    OtpVerification,
    RenewedToken,
    SignInResult,
)
from tyresetu.authorization.dependencies import CurrentUser
from tyresetu.authorization.tokens import issue_user_token
from tyresetu.core.errors import ApiError
from tyresetu.dependencies import Context

router = APIRouter(tags=["auth"])


@asynccontextmanager
async def commit_on_api_error(session: AsyncSession) -> AsyncIterator[None]:
    """Keep the changes to attempt and send counts that a failed request has made."""
    try:
        yield
    except ApiError:
        await session.commit()
        raise


@router.post("/auth/otp/request")
async def request_otp(context: Context, request: Request, body: OtpRequest) -> OtpRequestResult:
    # Uvicorn applies X-Forwarded-For only when the peer is listed in FORWARDED_ALLOW_IPS.
    client_host = request.client.host if request.client else "unknown"
    reservation = await otp.reserve_otp_send(context, body.phone, client_host)
    await context.session.commit()
    async with commit_on_api_error(context.session):
        return await otp.deliver_otp(context, reservation)


@router.post("/auth/otp/verify")
async def verify_otp(context: Context, body: OtpVerification) -> SignInResult:
    async with commit_on_api_error(context.session):
        return await service.sign_in(context, body.phone, body.code)


@router.post("/auth/token")
async def renew_token(context: Context, user: CurrentUser) -> RenewedToken:
    return RenewedToken(token=issue_user_token(context.settings, user, context.now))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: Context, user: CurrentUser) -> None:
    await service.sign_out(context, user)
