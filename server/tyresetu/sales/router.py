from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tyresetu.authorization.dependencies import ActiveUser, AdminUser
from tyresetu.core.inputs import Serial
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context
from tyresetu.sales import details, queries, review, serials, submission
from tyresetu.sales.schemas import (
    ReversalInput,
    SaleDetail,
    SaleInput,
    SaleListQuery,
    SaleReviewInput,
    SaleSummary,
    SerialCheckResult,
)

router = APIRouter(tags=["sales"])


@router.get("/sales")
async def list_sales(
    context: Context, user: ActiveUser, query: Annotated[SaleListQuery, Query()]
) -> Page[SaleSummary]:
    return await queries.list_sales(context, user, query)


@router.post("/sales", status_code=201)
async def create_sale(context: Context, user: ActiveUser, body: SaleInput) -> SaleDetail:
    await submission.create_sale(context, user, body)
    return await details.get_sale_detail(context, user, body.id)


@router.get("/sales/serial-check")
async def check_serial(context: Context, _user: ActiveUser, serial: Serial) -> SerialCheckResult:
    """Checks all approved sales, so it reveals nothing about the matching one."""
    duplicate_serials = await serials.find_approved_serials(context.session, [serial])
    return SerialCheckResult(is_duplicate=bool(duplicate_serials))


@router.get("/sales/{sale_id}")
async def get_sale(context: Context, user: ActiveUser, sale_id: UUID) -> SaleDetail:
    return await details.get_sale_detail(context, user, sale_id)


@router.post("/sales/{sale_id}/review")
async def review_sale(
    context: Context, user: ActiveUser, sale_id: UUID, body: SaleReviewInput
) -> SaleDetail:
    await review.review_sale(context, user, sale_id, body)
    return await details.get_sale_detail(context, user, sale_id)


@router.post("/sales/{sale_id}/reversal")
async def reverse_sale(
    context: Context, user: AdminUser, sale_id: UUID, body: ReversalInput
) -> SaleDetail:
    await review.reverse_sale(context, user, sale_id, body.reason)
    return await details.get_sale_detail(context, user, sale_id)
