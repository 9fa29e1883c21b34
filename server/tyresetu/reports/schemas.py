from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from tyresetu.core.inputs import CalendarDate
from tyresetu.core.schemas import Schema


class ReportFormat(StrEnum):
    JSON = auto()
    CSV = auto()


class TrendInterval(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()


class ReportFilterQuery(Schema):
    from_date: CalendarDate | None = Field(
        default=None, alias="from", description="Default: the first day of the month of `to`."
    )
    to_date: CalendarDate | None = Field(
        default=None, alias="to", description="Inclusive. Default: today."
    )
    territory_id: UUID | None = Field(default=None, alias="territory")
    expert_id: UUID | None = Field(default=None, alias="expert")


class ReportQuery(ReportFilterQuery):
    format: ReportFormat = ReportFormat.JSON


class Metrics(Schema):
    lead_count: int
    won_count: int
    lost_count: int
    conversion_percent: float | None = Field(description="Null if no lead was closed.")
    points: int


class TrendBucket(Metrics):
    start_date: date
    end_date: date


class TerritoryMetrics(Metrics):
    id: UUID
    name: str


class ExpertMetrics(Metrics):
    id: UUID
    name: str
    shop_name: str | None


class Report(Schema):
    totals: Metrics
    trend_interval: TrendInterval
    trend: list[TrendBucket]
    territories: list[TerritoryMetrics] = Field(description="Those with activity, by lead count.")
    top_experts: list[ExpertMetrics] = Field(description="The 10 with the most points.")
