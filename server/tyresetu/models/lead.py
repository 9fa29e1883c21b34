from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, event, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tyresetu.core.search import build_search_text
from tyresetu.models.base import Base, UuidPrimaryKey


class VehicleType(StrEnum):
    TWO_WHEELER = auto()
    THREE_WHEELER = auto()
    CAR = auto()
    LCV = auto()
    TRUCK = auto()
    TRACTOR = auto()


class LeadCategory(StrEnum):
    HOT = auto()
    WARM = auto()
    COLD = auto()


class LeadStatus(StrEnum):
    OPEN = auto()
    ALLOTTED = auto()
    IN_PROGRESS = auto()
    SALE_SUBMITTED = auto()
    WON = auto()
    LOST = auto()


CLOSED_LEAD_STATUSES = (LeadStatus.WON, LeadStatus.LOST)

_IS_OPEN = text("status NOT IN ('won', 'lost')")
_HAS_CLOSING_TIME = text("closed_at IS NOT NULL")
_COUNTED_COLUMNS = ["next_follow_up_date", "dealer_id"]


class Lead(Base):
    __tablename__ = "leads"
    __table_args__ = (
        ForeignKeyConstraint(
            ["team_leader_id", "expert_id"],
            ["users.team_leader_id", "users.id"],
            onupdate="CASCADE",
        ),
        CheckConstraint(f"({_IS_OPEN}) = (closed_at IS NULL)", name="closed_at_matches_status"),
        CheckConstraint(
            "closed_at IS NULL OR next_follow_up_date IS NULL", name="closed_has_no_due_date"
        ),
        # List pages, for each role's scope.
        Index(None, "expert_id", "created_at", "id"),
        Index(None, "dealer_id", "created_at", "id"),
        Index(None, "team_leader_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_include=["territory_id", "expert_id"]),
        Index(None, "status", "created_at", "id"),
        Index("ix_leads_open_dealer", "dealer_id", "created_at", "id", postgresql_where=_IS_OPEN),
        Index(
            "ix_leads_open_team", "team_leader_id", "created_at", "id", postgresql_where=_IS_OPEN
        ),
        Index("ix_leads_open", "created_at", "id", postgresql_where=_IS_OPEN),
        Index(
            None, "next_follow_up_date", postgresql_where=text("next_follow_up_date IS NOT NULL")
        ),
        # Search: trigrams, and single characters for a query that is too short to have one.
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(
            "ix_leads_search_characters",
            text("string_to_array(search_text, NULL::text)"),
            postgresql_using="gin",
        ),
        # Index-only counts for dashboards and reports.
        Index(None, "expert_id", "status", "category", postgresql_include=_COUNTED_COLUMNS),
        Index(None, "team_leader_id", "status", "category", postgresql_include=_COUNTED_COLUMNS),
        Index(None, "dealer_id", "status", "category", postgresql_include=["next_follow_up_date"]),
        Index(None, "status", "category"),
        Index(
            None,
            "closed_at",
            postgresql_include=["status", "territory_id", "expert_id"],
            postgresql_where=_HAS_CLOSING_TIME,
        ),
        Index(
            None,
            "expert_id",
            "closed_at",
            postgresql_include=["status"],
            postgresql_where=_HAS_CLOSING_TIME,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    request_hash: Mapped[str]
    expert_id: Mapped[UUID]
    # The expert's current team leader. The cascading foreign key keeps this copy up to date, so
    # that a leader's scope is one index range.
    team_leader_id: Mapped[UUID]
    # On an open lead, always an active dealer: deactivation clears it.
    dealer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The expert's territory at creation.
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id"))
    customer_name: Mapped[str]
    customer_phone: Mapped[str]
    vehicle_type: Mapped[VehicleType]
    reg_number: Mapped[str] = mapped_column(index=True)
    make_model: Mapped[str | None]
    tyre_size: Mapped[str | None]
    # Objects with the keys position, condition and tread_mm.
    tyre_conditions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Not a foreign key: erasing a customer deletes the photo and keeps the lead.
    vehicle_photo_id: Mapped[UUID] = mapped_column(index=True)
    category: Mapped[LeadCategory]
    status: Mapped[LeadStatus]
    lost_reason: Mapped[str | None]
    notes: Mapped[str | None]
    next_follow_up_date: Mapped[date | None]
    follow_up_count: Mapped[int] = mapped_column(default=0)
    search_text: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


@event.listens_for(Lead, "before_insert")
@event.listens_for(Lead, "before_update")
def update_search_text(_mapper: object, _connection: object, lead: Lead) -> None:
    lead.search_text = build_search_text(lead.customer_name, lead.customer_phone, lead.reg_number)
