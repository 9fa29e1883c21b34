from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base


class Device(Base):
    __tablename__ = "devices"

    # An installation ID: there is no push vendor.
    push_token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    platform: Mapped[str]
    updated_at: Mapped[datetime]
