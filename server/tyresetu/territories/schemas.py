from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from tyresetu.core.inputs import Name, SearchQuery, reject_null
from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema

MAX_POINTS_PER_TYRE = 100_000

PointsPerTyre = Annotated[int, Field(ge=0, le=MAX_POINTS_PER_TYRE, strict=True)]


class UnmappedTeamLeader(Schema):
    id: UUID
    name: str


class TerritoryDetail(Schema):
    id: UUID
    name: str
    points_per_tyre: int
    default_dealer_id: UUID | None
    default_dealer_name: str | None
    unmapped_team_leaders: list[UnmappedTeamLeader] = Field(
        description="Team leaders of the territory or its experts who have no mapping to the"
        " default dealer."
    )


class TerritoryQuery(PageQuery):
    search: SearchQuery = None


class TerritoryInput(Schema):
    name: Name
    points_per_tyre: PointsPerTyre
    default_dealer_id: UUID | None = None


class TerritoryChanges(Schema):
    """An omitted field keeps its value. A null `defaultDealerId` clears the default."""

    name: Name | None = None
    points_per_tyre: PointsPerTyre | None = None
    default_dealer_id: UUID | None = None

    _reject_null = field_validator("name", "points_per_tyre")(reject_null)


class SetupStatus(Schema):
    """The steps from an empty database to a programme in which a lead reaches a dealer."""

    has_territory: bool
    has_team_leader: bool
    has_dealer: bool
    has_dealer_mapping: bool
    has_default_dealer: bool
