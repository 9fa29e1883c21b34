from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.inputs import (
    CalendarDate,
    Name,
    Note,
    OptionalName,
    OptionalNote,
    Phone,
    RegNumber,
    SearchQuery,
    reject_null,
)
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema, SortOrder
from tyresetu.leads.actions import LeadAction
from tyresetu.media.urls import MediaUrl
from tyresetu.models import (
    FollowUpMode,
    LeadCategory,
    LeadEventType,
    LeadStatus,
    SaleStatus,
    VehicleType,
)

MAX_TREAD_MM = 80


class TyreCondition(StrEnum):
    GOOD = auto()
    WORN = auto()
    DAMAGED = auto()
    REPLACE_NOW = auto()


class FollowUpFilter(StrEnum):
    DUE = auto()
    OVERDUE = auto()


class TyreInspectionInput(Schema):
    position: Name
    condition: TyreCondition
    tread_mm: Annotated[float, Field(ge=0, le=MAX_TREAD_MM, strict=True)] | None = None


class LeadInput(Schema):
    id: UUID
    customer_name: Name
    customer_phone: Phone
    vehicle_type: VehicleType
    reg_number: RegNumber
    make_model: OptionalName = None
    tyre_size: OptionalName = None
    tyre_conditions: list[TyreInspectionInput]
    vehicle_photo_url: MediaUrl
    category: LeadCategory
    notes: OptionalNote = None


class LeadChanges(Schema):
    """Only the fields present are changed. Null clears makeModel, tyreSize or notes."""

    customer_name: Name | None = None
    customer_phone: Phone | None = None
    vehicle_type: VehicleType | None = None
    reg_number: RegNumber | None = None
    make_model: OptionalName = None
    tyre_size: OptionalName = None
    tyre_conditions: list[TyreInspectionInput] | None = None
    vehicle_photo_url: MediaUrl | None = None
    category: LeadCategory | None = None
    notes: OptionalNote = None

    _reject_null = field_validator(
        "customer_name",
        "customer_phone",
        "vehicle_type",
        "reg_number",
        "tyre_conditions",
        "vehicle_photo_url",
        "category",
    )(reject_null)


class AllotmentInput(Schema):
    dealer_id: UUID


class ClosureInput(Schema):
    reason: Note


class FollowUpInput(Schema):
    id: UUID
    mode: FollowUpMode
    note: Note
    next_date: CalendarDate | None = None


class DuplicateCheckInput(Schema):
    customer_phone: Phone
    reg_number: RegNumber


class LeadListQuery(PageQuery):
    search: SearchQuery = None
    status: LeadStatus | None = None
    is_closed: bool | None = None
    category: LeadCategory | None = None
    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to")
    expert_id: UUID | None = None
    needs_dealer: bool = False
    follow_up: FollowUpFilter | None = None
    sort: SortOrder = SortOrder.NEWEST

    @model_validator(mode="after")
    def check_date_range(self) -> Self:
        if self.from_date and self.to_date and self.from_date > self.to_date:
            raise ApiError(ErrorCode.INVALID_DATE_RANGE, field="from")
        return self


class TyreInspection(Schema):
    position: str
    condition: TyreCondition
    tread_mm: float | None


class TyreConditionCounts(Schema):
    good: int
    worn: int
    damaged: int
    replace_now: int


class LeadSummary(Schema):
    id: UUID
    expert_id: UUID
    expert_name: str
    dealer_id: UUID | None
    dealer_name: str | None
    customer_name: str
    customer_phone: str
    vehicle_type: VehicleType
    reg_number: str
    make_model: str | None
    tyre_size: str | None
    tyre_condition_counts: TyreConditionCounts
    vehicle_photo_url: str
    category: LeadCategory
    status: LeadStatus
    next_follow_up_date: date | None
    follow_up_count: int
    created_at: datetime
    updated_at: datetime
    closed_at: datetime | None
    allowed_actions: list[LeadAction]


class LeadEvent(Schema):
    id: int
    type: LeadEventType
    status: LeadStatus
    actor_name: str | None
    dealer_name: str | None
    category: LeadCategory | None
    reason: str | None
    created_at: datetime


class FollowUp(Schema):
    id: UUID
    lead_id: UUID
    author_id: UUID
    author_name: str
    mode: FollowUpMode
    note: str
    next_date: date | None
    created_at: datetime


class LeadSale(Schema):
    id: UUID
    recorded_by_id: UUID
    recorded_by_name: str
    is_brand_tyre: bool
    quantity: int
    amount: float
    status: SaleStatus
    reject_reason: str | None
    created_at: datetime


class LeadDetail(LeadSummary):
    """events, followUps and sales are ordered oldest first."""

    expert_phone: str | None
    dealer_phone: str | None
    tyre_conditions: list[TyreInspection]
    notes: str | None
    lost_reason: str | None
    points_per_tyre: int
    events: list[LeadEvent]
    follow_ups: list[FollowUp]
    sales: list[LeadSale]


class LeadDetailList(Schema):
    items: list[LeadDetail]


class LeadVersion(Schema):
    id: UUID
    updated_at: datetime


class LeadVersionList(Schema):
    items: list[LeadVersion]


class DuplicateCheckResult(Schema):
    is_duplicate: bool
