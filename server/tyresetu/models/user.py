from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class Role(StrEnum):
    EXPERT = auto()
    TEAM_LEADER = auto()
    DEALER = auto()
    ADMIN = auto()


class UserStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    REJECTED = auto()
    INACTIVE = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "role <> 'expert' OR status <> 'active'"
            " OR (territory_id IS NOT NULL AND team_leader_id IS NOT NULL)",
            name="active_expert_is_assigned",
        ),
        # Lists a team, and is the target of the foreign key that maintains Lead.team_leader_id.
        UniqueConstraint("team_leader_id", "id"),
        Index(None, "name", "id"),
        Index(None, "role", "status"),
    )

    id: Mapped[UuidPrimaryKey]
    # E.164; NULL once the account is deleted.
    phone: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role]
    status: Mapped[UserStatus]
    language_code: Mapped[str] = mapped_column(default="en")
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"))
    # Kept when an expert changes role or leaves, so that their leads still have a reviewer.
    team_leader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    search_text: Mapped[str] = mapped_column(default="")
    # A token is valid only while it carries the current value.
    token_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
