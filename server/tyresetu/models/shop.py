from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class Shop(Base):
    __tablename__ = "shops"
    __table_args__ = (Index(None, "submitted_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    expert_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    shop_name: Mapped[str]
    owner_name: Mapped[str]
    address: Mapped[str]
    pincode: Mapped[str]
    secondary_phone: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    location_accuracy_m: Mapped[float | None]
    is_location_manual: Mapped[bool]
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
    rejection_reason: Mapped[str | None]
    submitted_at: Mapped[datetime]
