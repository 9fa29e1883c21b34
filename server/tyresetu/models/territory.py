from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class Territory(Base):
    __tablename__ = "territories"
    __table_args__ = (
        CheckConstraint("points_per_tyre >= 0", name="points_per_tyre_not_negative"),
        Index("uq_territories_name", text("lower(name)"), unique=True),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    default_dealer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", use_alter=True))
    points_per_tyre: Mapped[int]
