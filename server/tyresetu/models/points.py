from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class PointsReason(StrEnum):
    SALE_APPROVED = auto()
    REVERSAL = auto()


class PointsEntry(Base):
    """One row of the append-only ledger."""

    __tablename__ = "points_entries"
    __table_args__ = (
        UniqueConstraint("sale_id", "reason"),
        CheckConstraint(
            "(reason = 'sale_approved' AND points > 0) OR (reason = 'reversal' AND points < 0)",
            name="sign_matches_reason",
        ),
        Index(None, "expert_id", "created_at", "id", postgresql_include=["points"]),
        Index(None, "recorded_by_id", "created_at", "id", postgresql_include=["points"]),
        Index(None, "created_at", "id", postgresql_include=["points", "territory_id", "expert_id"]),
        # Few distinct values make this the smallest index from which to sum the whole ledger.
        Index(None, "points"),
    )

    id: Mapped[UuidPrimaryKey]
    expert_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"))
    # Copies of the sale's recorded_by_id and the lead's territory_id, which never change.
    recorded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id"))
    points: Mapped[int]
    # The territory's rate at approval.
    points_per_tyre: Mapped[int]
    reason: Mapped[PointsReason]
    reversal_reason: Mapped[str | None]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
