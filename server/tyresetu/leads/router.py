from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import ActiveUser, ExpertUser
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context
from tyresetu.leads import allotment, details, follow_ups, queries, service
from tyresetu.leads.schemas import (
    AllotmentInput,
    ClosureInput,
    DuplicateCheckInput,
    DuplicateCheckResult,
    FollowUp,
    FollowUpInput,
    LeadChanges,
    LeadDetail,
    LeadDetailList,
    LeadInput,
    LeadListQuery,
    LeadSummary,
    LeadVersionList,
)

MAX_DETAIL_BATCH_SIZE = 50

router = APIRouter(tags=["leads"])


@router.get("/leads")
async def list_leads(
    context: Context, user: ActiveUser, query: Annotated[LeadListQuery, Query()]
) -> Page[LeadSummary]:
    return await queries.list_leads(context, user, query)


@router.post("/leads", status_code=201)
async def create_lead(context: Context, user: ExpertUser, body: LeadInput) -> LeadDetail:
    await service.create_lead(context, user, body)
    return await details.get_lead_detail(context, user, body.id)


@router.post("/leads/duplicate-check")
async def check_duplicate_lead(
    context: Context, _user: ExpertUser, body: DuplicateCheckInput
) -> DuplicateCheckResult:
    return DuplicateCheckResult(is_duplicate=await queries.has_duplicate_lead(context, body))


@router.get("/leads/versions")
async def list_lead_versions(context: Context, user: ActiveUser) -> LeadVersionList:
    """The caller's newest 500 open leads, for refreshing the offline cache."""
    return LeadVersionList(items=await queries.list_lead_versions(context, user))


@router.get("/leads/details")
async def list_lead_details(
    context: Context,
    user: ActiveUser,
    lead_ids: Annotated[list[UUID], Query(alias="id", max_length=MAX_DETAIL_BATCH_SIZE)],
) -> LeadDetailList:
    """Leads outside the caller's scope are left out."""
    return LeadDetailList(items=await details.list_lead_details(context, user, lead_ids))


@router.get("/leads/{lead_id}")
async def get_lead(context: Context, user: ActiveUser, lead_id: UUID) -> LeadDetail:
    return await details.get_lead_detail(context, user, lead_id)


@router.patch("/leads/{lead_id}")
async def update_lead(
    context: Context, user: ActiveUser, lead_id: UUID, body: LeadChanges
) -> LeadDetail:
    await service.update_lead(context, user, lead_id, body)
    return await details.get_lead_detail(context, user, lead_id)


@router.post("/leads/{lead_id}/allotment")
async def allot_lead(
    context: Context, user: ActiveUser, lead_id: UUID, body: AllotmentInput
) -> LeadDetail:
    await allotment.allot_lead(context, user, lead_id, body.dealer_id)
    return await details.get_lead_detail(context, user, lead_id)


@router.post("/leads/{lead_id}/closure")
async def close_lead(
    context: Context, user: ActiveUser, lead_id: UUID, body: ClosureInput
) -> LeadDetail:
    await service.close_lead(context, user, lead_id, body.reason)
    return await details.get_lead_detail(context, user, lead_id)


@router.post("/leads/{lead_id}/reopening")
async def reopen_lead(context: Context, user: ActiveUser, lead_id: UUID) -> LeadDetail:
    await service.reopen_lead(context, user, lead_id)
    return await details.get_lead_detail(context, user, lead_id)


@router.post("/leads/{lead_id}/followups", status_code=201)
async def create_follow_up(
    context: Context, user: ActiveUser, lead_id: UUID, body: FollowUpInput
) -> FollowUp:
    return await follow_ups.create_follow_up(context, user, lead_id, body)
