import re
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.inputs import SearchQuery
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema
from tyresetu.models import UserStatus
from tyresetu.reports.schemas import ExpertMetrics

MONTH_PATTERN = re.compile(r"20[0-9]{2}-(?:0[1-9]|1[0-2])")


def check_month(month: str) -> str:
    if not MONTH_PATTERN.fullmatch(month):
        raise ApiError(ErrorCode.INVALID_MONTH)
    return month


class TeamExpertSort(StrEnum):
    POINTS = auto()
    LEADS = auto()
    CONVERSION = auto()
    NAME = auto()


class MonthQuery(Schema):
    month: Annotated[str, AfterValidator(check_month)] | None = Field(
        default=None, description="YYYY-MM. Default: the current month."
    )


class TeamExpertListQuery(PageQuery, MonthQuery):
    sort: TeamExpertSort = TeamExpertSort.POINTS
    search: SearchQuery = None


class TeamExpert(ExpertMetrics):
    phone: str | None
    status: UserStatus


class TeamExpertDetail(TeamExpert):
    shop_address: str | None
    shop_photo_url: str | None
    territory_name: str | None
    open_lead_count: int
    balance: int


class TeamDealer(Schema):
    id: UUID
    name: str
    phone: str
    open_lead_count: int = Field(description="Open leads of the caller's team only.")


class TeamDealerList(Schema):
    items: list[TeamDealer]
