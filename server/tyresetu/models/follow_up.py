from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class FollowUpMode(StrEnum):
    CALL = auto()
    VISIT = auto()
    SMS = auto()


class FollowUp(Base):
    __tablename__ = "follow_ups"

    id: Mapped[UuidPrimaryKey]
    request_hash: Mapped[str]
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    mode: Mapped[FollowUpMode]
    note: Mapped[str]
    next_date: Mapped[date | None]
    created_at: Mapped[datetime]
