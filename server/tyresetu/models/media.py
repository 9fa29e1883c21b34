from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class MediaKind(StrEnum):
    PHOTO = auto()
    PDF = auto()


class MediaVariant(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()
    PREVIEW = auto()


class PreviewStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index(None, "uploader_id", "created_at"),
        Index(None, "uploader_phone", postgresql_where=text("uploader_phone IS NOT NULL")),
        Index("ix_media_unattached", "created_at", postgresql_where=text("attached_at IS NULL")),
        Index(
            "ix_media_pending_preview",
            "created_at",
            postgresql_where=text("preview_status = 'pending'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Identifies an uploader who holds a registration token and has no user row yet.
    uploader_phone: Mapped[str | None]
    kind: Mapped[MediaKind]
    # Hexadecimal SHA-256 of the stored original.
    content_hash: Mapped[str] = mapped_column(index=True)
    byte_count: Mapped[int]
    # NULL for photos.
    preview_status: Mapped[PreviewStatus | None]
    created_at: Mapped[datetime]
    attached_at: Mapped[datetime | None]
