from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import AdminUser
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context
from tyresetu.territories import queries, service
from tyresetu.territories.schemas import (
    SetupStatus,
    TerritoryChanges,
    TerritoryDetail,
    TerritoryInput,
    TerritoryQuery,
)

router = APIRouter(prefix="/admin", tags=["territories"])


@router.get("/territories")
async def list_territories(
    context: Context, _admin: AdminUser, query: Annotated[TerritoryQuery, Query()]
) -> Page[TerritoryDetail]:
    """List territories by name."""
    return await queries.list_territories(context, query)


@router.get("/territories/{territory_id}")
async def get_territory(context: Context, _admin: AdminUser, territory_id: UUID) -> TerritoryDetail:
    return await queries.get_territory_detail(context, territory_id)


@router.post("/territories", status_code=201)
async def create_territory(
    context: Context, admin: AdminUser, body: TerritoryInput
) -> TerritoryDetail:
    territory = await service.create_territory(context, admin, body)
    return await queries.get_territory_detail(context, territory.id)


@router.patch("/territories/{territory_id}")
async def update_territory(
    context: Context, admin: AdminUser, territory_id: UUID, body: TerritoryChanges
) -> TerritoryDetail:
    """Change a territory. A new rate applies to sales approved from now on."""
    await service.update_territory(context, admin, territory_id, body)
    return await queries.get_territory_detail(context, territory_id)


@router.get("/setup")
async def get_setup_status(context: Context, _admin: AdminUser) -> SetupStatus:
    return await queries.get_setup_status(context)
