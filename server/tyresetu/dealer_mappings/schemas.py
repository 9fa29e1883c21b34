from uuid import UUID

from tyresetu.core.pagination import PageQuery
from tyresetu.core.schemas import Schema


class DealerMappingDetail(Schema):
    id: UUID
    dealer_id: UUID
    team_leader_id: UUID
    active: bool
    dealer_name: str
    dealer_phone: str
    dealer_territory_name: str | None
    team_leader_name: str


class DealerMappingQuery(PageQuery):
    team_leader_id: UUID | None = None
    dealer_id: UUID | None = None
    active: bool | None = None


class DealerMappingInput(Schema):
    dealer_id: UUID
    team_leader_id: UUID


class DealerMappingChanges(Schema):
    active: bool
