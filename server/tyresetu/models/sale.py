from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.models.base import Base, UuidPrimaryKey


class SaleStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class Sale(Base):
    __tablename__ = "sales"
    __table_args__ = (
        CheckConstraint("quantity BETWEEN 1 AND 10", name="quantity_in_range"),
        CheckConstraint("amount > 0", name="amount_positive"),
        Index(
            "uq_sales_pending_or_approved_lead",
            "lead_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'approved')"),
        ),
        # List pages and counts, for each role's scope.
        Index(None, "expert_id", "created_at", "id"),
        Index(None, "expert_id", "status", "created_at", "id"),
        Index(None, "recorded_by_id", "created_at", "id"),
        Index(None, "recorded_by_id", "status", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        # Reviewer warnings.
        Index(None, "recorded_by_id", "invoice_number_key"),
        Index(None, "serials", postgresql_using="gin", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    request_hash: Mapped[str]
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), index=True)
    # A copy of the lead's expert_id, which never changes.
    expert_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recorded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    replaces_sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales.id"))
    is_brand_tyre: Mapped[bool]
    quantity: Mapped[int]
    # Objects with the keys serial and photo_urls.
    tyres: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    serials: Mapped[list[str]] = mapped_column(ARRAY(Text))
    invoice_number: Mapped[str]
    # The normalised invoice_number, for finding a repeated invoice.
    invoice_number_key: Mapped[str]
    invoice_date: Mapped[date]
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    invoice_file_url: Mapped[str]
    status: Mapped[SaleStatus]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reject_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    reviewed_at: Mapped[datetime | None]


class SaleMedia(Base):
    """Links a sale to its invoice file and tyre photos."""

    __tablename__ = "sale_media"

    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"), primary_key=True)
    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class ApprovedSerial(Base):
    """The primary key allows each serial on one approved sale only."""

    __tablename__ = "approved_serials"

    serial: Mapped[str] = mapped_column(primary_key=True)
    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"))
