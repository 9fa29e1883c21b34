from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import AdminUser
from tyresetu.core.schemas import Page
from tyresetu.dealer_mappings import service
from tyresetu.dealer_mappings.schemas import (
    DealerMappingChanges,
    DealerMappingDetail,
    DealerMappingInput,
    DealerMappingQuery,
)
from tyresetu.dependencies import Context

router = APIRouter(prefix="/admin/dealer-mappings", tags=["dealerMappings"])


@router.get("")
async def list_dealer_mappings(
    context: Context, _admin: AdminUser, query: Annotated[DealerMappingQuery, Query()]
) -> Page[DealerMappingDetail]:
    """List mappings by dealer name."""
    return await service.list_mappings(context, query)


@router.post("", status_code=201)
async def create_dealer_mapping(
    context: Context, admin: AdminUser, body: DealerMappingInput
) -> DealerMappingDetail:
    """Map a dealer to a team leader, reactivating the pair's mapping if it exists."""
    mapping = await service.map_dealer(
        context, admin, team_leader_id=body.team_leader_id, dealer_id=body.dealer_id
    )
    return await service.get_mapping_detail(context, mapping.id)


@router.patch("/{mapping_id}")
async def update_dealer_mapping(
    context: Context, admin: AdminUser, mapping_id: UUID, body: DealerMappingChanges
) -> DealerMappingDetail:
    """Activate or deactivate a mapping. Leads already allotted stay with the dealer."""
    await service.update_mapping(context, admin, mapping_id, active=body.active)
    return await service.get_mapping_detail(context, mapping_id)
