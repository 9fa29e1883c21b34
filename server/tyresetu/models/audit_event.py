from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class AuditEventType(StrEnum):
    ROLE_CHANGED = auto()
    STATUS_CHANGED = auto()
    PHONE_CHANGED = auto()
    TEAM_LEADER_CHANGED = auto()
    TERRITORY_CHANGED = auto()
    DEALER_MAPPING_CHANGED = auto()
    DEFAULT_DEALER_CHANGED = auto()
    POINTS_RATE_CHANGED = auto()


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    # NULL for a change made from the command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    type: Mapped[AuditEventType]
    # The changed user or territory.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"))
    old_value: Mapped[str | None]
    new_value: Mapped[str | None]
    created_at: Mapped[datetime]
