from typing import Annotated

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import ActiveUser
from tyresetu.core.pagination import PageQuery
from tyresetu.dependencies import Context
from tyresetu.points import service
from tyresetu.points.schemas import LedgerPage

router = APIRouter(tags=["points"])


@router.get("/points")
async def list_points(
    context: Context, user: ActiveUser, query: Annotated[PageQuery, Query()]
) -> LedgerPage:
    """The ledger in the caller's scope, newest first."""
    return await service.get_ledger_page(context, user, query)
