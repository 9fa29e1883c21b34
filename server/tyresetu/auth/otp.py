"""Passcode rules for one phone number.

Sending has two transactions, so that no database connection waits for the SMS gateway:
`reserve_otp_send` counts the message, and `deliver_otp` stores the code or refunds the count.
"""

import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.adapters.sms_sender import SmsDeliveryError
from tyresetu.auth.schemas import OtpRequestResult
from tyresetu.auth.send_limits import LIMIT_WINDOW, record_otp_send
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode, build_retry_error
from tyresetu.core.settings import Settings
from tyresetu.models import OtpChallenge, OtpSend

OTP_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=30)
RESEND_WINDOW = timedelta(minutes=15)
MAX_SEND_COUNT = 4  # The first message and three resends.
MAX_FAILED_ATTEMPT_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class OtpReservation:
    phone: str
    send: OtpSend
    remaining_resend_count: int


def hash_otp(settings: Settings, phone: str, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"otp:{phone}:{code}".encode(), "sha256").hexdigest()


def check_not_locked(challenge: OtpChallenge, now: datetime) -> None:
    if challenge.locked_until is not None and now < challenge.locked_until:
        raise build_retry_error(ErrorCode.OTP_LOCKED, retry_at=challenge.locked_until, now=now)


async def reserve_otp_send(context: ServiceContext, phone: str, client_host: str) -> OtpReservation:
    now = context.now
    # The no-op update locks and returns an existing row.
    result = await context.session.scalars(
        insert(OtpChallenge)
        .values(phone=phone, expires_at=now, resend_allowed_at=now, send_count_resets_at=now)
        .on_conflict_do_update(index_elements=["phone"], set_={"phone": phone})
        .returning(OtpChallenge)
    )
    challenge = result.one()
    check_not_locked(challenge, now)
    if now >= challenge.send_count_resets_at:
        challenge.send_count = 0
        challenge.send_count_resets_at = now + RESEND_WINDOW
    if challenge.send_count >= MAX_SEND_COUNT:
        retry_at = challenge.send_count_resets_at
        raise build_retry_error(ErrorCode.OTP_RESEND_LIMIT, retry_at=retry_at, now=now)
    if now < challenge.resend_allowed_at:
        retry_at = challenge.resend_allowed_at
        raise build_retry_error(ErrorCode.OTP_RESEND_TOO_SOON, retry_at=retry_at, now=now)

    send = await record_otp_send(context, phone, client_host)
    challenge.send_count += 1
    challenge.resend_allowed_at = now + RESEND_INTERVAL
    return OtpReservation(phone, send, MAX_SEND_COUNT - challenge.send_count)


async def deliver_otp(context: ServiceContext, reservation: OtpReservation) -> OtpRequestResult:
    """Send a new code. The caller must commit also when this raises an `ApiError`."""
    phone, code = reservation.phone, f"{secrets.randbelow(1_000_000):06d}"
    update_challenge = update(OtpChallenge).where(OtpChallenge.phone == phone)
    try:
        if not reservation.send.is_suppressed:
            await context.adapters.sms_sender.send_otp(phone, code)
    except SmsDeliveryError:
        logger.exception("The SMS gateway did not accept a passcode message")
        await context.session.execute(
            update_challenge.values(
                send_count=OtpChallenge.send_count - 1, resend_allowed_at=context.now
            )
        )
        await context.session.delete(reservation.send)
        raise ApiError(ErrorCode.SMS_UNAVAILABLE) from None

    await context.session.execute(
        update_challenge.values(
            code_hash=hash_otp(context.settings, phone, code), expires_at=context.now + OTP_LIFETIME
        )
    )
    return OtpRequestResult(
        resend_after_seconds=RESEND_INTERVAL.seconds,
        remaining_resend_count=reservation.remaining_resend_count,
    )


async def consume_otp(context: ServiceContext, phone: str, code: str) -> None:
    """Accept `code` once. The caller must commit also when this raises an `ApiError`."""
    now = context.now
    challenge = await context.session.scalar(
        select(OtpChallenge).where(OtpChallenge.phone == phone).with_for_update()
    )
    if challenge is not None:
        check_not_locked(challenge, now)
    if challenge is None or challenge.code_hash is None or now >= challenge.expires_at:
        raise ApiError(ErrorCode.OTP_EXPIRED, field="code")
    if hmac.compare_digest(challenge.code_hash, hash_otp(context.settings, phone, code)):
        await context.session.delete(challenge)
        return

    challenge.failed_attempt_count += 1
    remaining_count = MAX_FAILED_ATTEMPT_COUNT - challenge.failed_attempt_count
    if remaining_count > 0:
        raise ApiError(
            ErrorCode.OTP_INCORRECT, field="code", remaining_attempt_count=remaining_count
        )
    challenge.code_hash = None
    challenge.failed_attempt_count = 0
    challenge.locked_until = now + LOCKOUT_DURATION
    raise build_retry_error(ErrorCode.OTP_LOCKED, retry_at=challenge.locked_until, now=now)


async def delete_expired_otps(session: AsyncSession, now: datetime) -> None:
    """Delete sign-in state that is too old to affect any expiry, lockout or limit."""
    cutoff = now - LIMIT_WINDOW
    await session.execute(delete(OtpChallenge).where(OtpChallenge.resend_allowed_at < cutoff))
    await session.execute(delete(OtpSend).where(OtpSend.created_at < cutoff))
