from datetime import datetime
from uuid import UUID

from pydantic import Field

from tyresetu.core.schemas import Page, Schema
from tyresetu.models import PointsReason


class PointsSummary(Schema):
    balance: int
    month_points: int
    pending_points: int = Field(description="What pending sales would earn at current rates.")


class LedgerEntry(Schema):
    id: UUID
    expert_id: UUID
    expert_name: str
    sale_id: UUID
    customer_name: str
    quantity: int
    points_per_tyre: int
    points: int
    reason: PointsReason
    reversal_reason: str | None
    created_at: datetime
    month: str = Field(description="The month of createdAt in India, as YYYY-MM.")


class MonthTotal(Schema):
    month: str
    points: int


class LedgerPage(Page[LedgerEntry], PointsSummary):
    month_totals: list[MonthTotal] = Field(description="The full total of each month in items.")
