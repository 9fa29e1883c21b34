from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import TeamLeaderUser
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context
from tyresetu.team import service
from tyresetu.team.schemas import (
    MonthQuery,
    TeamDealerList,
    TeamExpert,
    TeamExpertDetail,
    TeamExpertListQuery,
)

router = APIRouter(tags=["team"])


@router.get("/team/experts")
async def list_team_experts(
    context: Context, user: TeamLeaderUser, query: Annotated[TeamExpertListQuery, Query()]
) -> Page[TeamExpert]:
    return await service.list_experts(context, user, query)


@router.get("/team/experts/{expert_id}")
async def get_team_expert(
    context: Context, user: TeamLeaderUser, expert_id: UUID, query: Annotated[MonthQuery, Query()]
) -> TeamExpertDetail:
    return await service.get_expert(context, user, expert_id, query)


@router.get("/team/dealers")
async def list_team_dealers(context: Context, user: TeamLeaderUser) -> TeamDealerList:
    """The active dealers to whom the caller may allot a lead."""
    return TeamDealerList(items=await service.list_dealers(context, user))
