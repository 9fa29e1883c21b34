from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema, model_validator

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.inputs import CalendarDate, Name, Note, OptionalNote, Serial
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema, SortOrder
from tyresetu.media.urls import MediaUrl
from tyresetu.models import SaleStatus, VehicleType

MAX_QUANTITY = 10
MAX_PHOTOS_PER_TYRE = 4
MAX_AMOUNT = Decimal("9999999999.99")


def normalize_amount(amount: Decimal) -> Decimal:
    if not 0 < amount <= MAX_AMOUNT or amount != round(amount, 2):
        raise ApiError(ErrorCode.INVALID_AMOUNT)
    return round(amount, 2)


def check_quantity(quantity: int) -> int:
    if not 1 <= quantity <= MAX_QUANTITY:
        raise ApiError(ErrorCode.INVALID_QUANTITY)
    return quantity


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


OptionalSerial = Annotated[Serial | None, BeforeValidator(convert_blank_to_none)]
Amount = Annotated[Decimal, AfterValidator(normalize_amount), WithJsonSchema({"type": "number"})]
Quantity = Annotated[int, Field(strict=True), AfterValidator(check_quantity)]


class SaleDecision(StrEnum):
    APPROVE = auto()
    REJECT = auto()


class SaleAction(StrEnum):
    REVIEW = auto()
    REVERSE = auto()
    RESUBMIT = auto()


class SaleWarningType(StrEnum):
    DUPLICATE_INVOICE_NUMBER = auto()
    DUPLICATE_FILE = auto()
    SERIAL_ON_APPROVED_SALE = auto()
    SERIAL_ON_PENDING_SALE = auto()
    VEHICLE_RECENTLY_WON = auto()
    INVOICE_BEFORE_LEAD = auto()


class SaleTyreInput(Schema):
    serial: OptionalSerial = None
    photo_urls: list[MediaUrl] = Field(default_factory=list)

    @model_validator(mode="after")
    def check_proof(self) -> Self:
        if not self.serial and not self.photo_urls:
            raise ApiError(ErrorCode.TYRE_PROOF_REQUIRED, field="serial")
        if len(self.photo_urls) > MAX_PHOTOS_PER_TYRE:
            raise ApiError(ErrorCode.TOO_MANY_PHOTOS, field="photoUrls")
        return self


class SaleInput(Schema):
    id: UUID
    lead_id: UUID
    is_brand_tyre: bool
    quantity: Quantity
    tyres: list[SaleTyreInput]
    invoice_number: Name
    invoice_date: CalendarDate
    amount: Amount
    invoice_file_url: MediaUrl
    replaces_sale_id: UUID | None = None

    @model_validator(mode="after")
    def check_tyres(self) -> Self:
        if len(self.tyres) != self.quantity:
            raise ApiError(ErrorCode.TYRE_COUNT_MISMATCH, field="tyres")
        serials = [tyre.serial for tyre in self.tyres]
        for index, serial in enumerate(serials):
            if serial and serial in serials[:index]:
                field = f"tyres.{index}.serial"
                raise ApiError(ErrorCode.REPEATED_SERIAL, field=field, serial=serial)
        return self


class SaleReviewInput(Schema):
    decision: SaleDecision
    reason: OptionalNote = None

    @model_validator(mode="after")
    def check_reason(self) -> Self:
        if self.decision == SaleDecision.REJECT and not self.reason:
            raise ApiError(ErrorCode.REQUIRED, field="reason")
        return self


class ReversalInput(Schema):
    reason: Note


class SaleListQuery(PageQuery):
    status: SaleStatus | None = None
    sort: SortOrder = SortOrder.NEWEST


class SaleSummary(Schema):
    id: UUID
    lead_id: UUID
    expert_id: UUID
    expert_name: str
    recorded_by_id: UUID
    recorded_by_name: str
    customer_name: str
    reg_number: str
    vehicle_type: VehicleType
    make_model: str | None
    vehicle_photo_url: str | None = Field(description="Null unless isLeadVisible.")
    is_lead_visible: bool = Field(description="False for a dealer after a reallotment.")
    is_brand_tyre: bool
    quantity: int
    amount: float
    invoice_number: str
    status: SaleStatus
    reject_reason: str | None
    points: int = Field(description="Credited at approval; while pending, at the current rate.")
    points_per_tyre: int
    is_reversed: bool
    created_at: datetime
    reviewed_at: datetime | None


class SaleTyre(Schema):
    serial: str | None
    photo_urls: list[str]


class SaleReversal(Schema):
    reason: str
    created_at: datetime


class SaleReference(Schema):
    id: UUID
    status: SaleStatus
    recorded_by_name: str
    created_at: datetime
    reviewed_at: datetime | None


class SaleWarning(Schema):
    type: SaleWarningType
    serial: str | None
    other_sale: SaleReference | None = Field(description="Null outside the reviewer's scope.")


class ReviewQueue(Schema):
    pending_count: int
    position: int | None = Field(description="From 1, oldest first. Null once reviewed.")
    next_sale_id: UUID | None


class SaleDetail(SaleSummary):
    tyres: list[SaleTyre]
    invoice_date: date
    invoice_file_url: str
    replaces_sale_id: UUID | None
    reviewer_id: UUID | None
    reviewer_name: str | None
    reversal: SaleReversal | None
    allowed_actions: list[SaleAction]
    warnings: list[SaleWarning] = Field(description="For the reviewer; at most one of each type.")
    review_queue: ReviewQueue | None = Field(description="For a team leader.")


class SerialCheckResult(Schema):
    is_duplicate: bool
