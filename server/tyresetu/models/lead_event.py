from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tyresetu.models.base import Base
from tyresetu.models.lead import Lead, LeadCategory, LeadStatus


class LeadEventType(StrEnum):
    CREATED = auto()
    ALLOTTED = auto()
    DEALER_REMOVED = auto()
    FOLLOW_UP_STARTED = auto()
    CATEGORY_CHANGED = auto()
    DETAILS_EDITED = auto()
    SALE_SUBMITTED = auto()
    SALE_APPROVED = auto()
    SALE_REJECTED = auto()
    CLOSED_AS_LOST = auto()
    REOPENED = auto()


class LeadEvent(Base):
    """One entry of a lead's timeline, ordered by id."""

    __tablename__ = "lead_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), index=True)
    # NULL for an automatic change, such as allotment to the default dealer.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    type: Mapped[LeadEventType]
    # The lead's status after the event.
    status: Mapped[LeadStatus]
    # Set by allotted, category_changed and closed_as_lost respectively.
    dealer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    category: Mapped[LeadCategory | None]
    reason: Mapped[str | None]
    created_at: Mapped[datetime]

    # Makes a flush insert a new lead before its events.
    lead: Mapped[Lead] = relationship(lazy="raise")
