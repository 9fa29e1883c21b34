from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class NotificationType(StrEnum):
    REGISTRATION_APPROVED = auto()
    REGISTRATION_REJECTED = auto()
    LEAD_ALLOTTED = auto()
    SALE_SUBMITTED = auto()
    SALE_APPROVED = auto()
    SALE_REJECTED = auto()
    POINTS_REVERSED = auto()
    FOLLOW_UP_DUE = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        Index(
            "uq_notifications_reminder",
            "user_id",
            "lead_id",
            "due_date",
            unique=True,
            postgresql_where=text("due_date IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    params: Mapped[dict[str, Any]] = mapped_column(JSONB)
    lead_id: Mapped[UUID | None] = mapped_column(ForeignKey("leads.id"), index=True)
    sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales.id"))
    due_date: Mapped[date | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]


class Reminder(Base):
    """A lead's follow-up reminder; deleted once it is sent."""

    __tablename__ = "reminders"
    __table_args__ = (Index(None, "user_id", "due_date"),)

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    due_date: Mapped[date] = mapped_column(index=True)
