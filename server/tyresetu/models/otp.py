from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class OtpChallenge(Base):
    """The sign-in state of one phone number."""

    __tablename__ = "otp_challenges"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    resend_allowed_at: Mapped[datetime]
    send_count: Mapped[int] = mapped_column(default=0)
    send_count_resets_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class OtpSend(Base):
    """One sent message, counted by the hourly limits."""

    __tablename__ = "otp_sends"
    __table_args__ = (
        Index(None, "client_address", "created_at"),
        Index(None, "is_registered", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    client_address: Mapped[str]
    is_registered: Mapped[bool]
    # True when the limit for unregistered numbers suppressed the message.
    is_suppressed: Mapped[bool]
    created_at: Mapped[datetime]
