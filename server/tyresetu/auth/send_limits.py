"""Hourly limits on passcode messages across phone numbers."""

import logging
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import func, select

from tyresetu.context import ServiceContext
from tyresetu.core.errors import ErrorCode, build_retry_error
from tyresetu.models import OtpSend
from tyresetu.users.rules import find_user_by_phone

LIMIT_WINDOW = timedelta(hours=1)

logger = logging.getLogger(__name__)


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which belongs to one subscriber."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def record_otp_send(context: ServiceContext, phone: str, client_host: str) -> OtpSend:
    session, settings, now = context.session, context.settings, context.now
    client_address = normalize_client_address(client_host)
    recent_sends = select(func.count(), func.min(OtpSend.created_at)).where(
        OtpSend.created_at > now - LIMIT_WINDOW
    )

    result = await session.execute(recent_sends.where(OtpSend.client_address == client_address))
    address_send_count, first_sent_at = result.one()
    if address_send_count >= settings.otp_hourly_limit_per_address:
        retry_at = first_sent_at + LIMIT_WINDOW
        raise build_retry_error(ErrorCode.RATE_LIMITED, retry_at=retry_at, now=now)

    is_registered = await find_user_by_phone(session, phone) is not None
    result = await session.execute(
        recent_sends.where(~OtpSend.is_registered, ~OtpSend.is_suppressed)
    )
    # An error here would reveal that the number has no account, so the message is dropped instead.
    is_suppressed = (
        not is_registered and result.scalar_one() >= settings.otp_hourly_limit_unregistered
    )
    if is_suppressed:
        logger.warning("Passcode not sent: OTP_HOURLY_LIMIT_UNREGISTERED is reached")

    send = OtpSend(
        client_address=client_address,
        is_registered=is_registered,
        is_suppressed=is_suppressed,
        created_at=now,
    )
    session.add(send)
    return send
