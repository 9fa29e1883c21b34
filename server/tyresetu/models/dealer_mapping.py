from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class DealerMapping(Base):
    __tablename__ = "dealer_mappings"
    __table_args__ = (UniqueConstraint("team_leader_id", "dealer_id"),)

    id: Mapped[UuidPrimaryKey]
    team_leader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
