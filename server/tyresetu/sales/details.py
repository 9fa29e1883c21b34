from uuid import UUID

from sqlalchemy import func, select, tuple_

from tyresetu.authorization.scopes import build_sale_scope
from tyresetu.context import ServiceContext
from tyresetu.core.clock import get_india_date
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.leads.queries import select_user_name
from tyresetu.models import Lead, PointsEntry, PointsReason, Role, Sale, SaleStatus, User
from tyresetu.points.rules import IS_PENDING
from tyresetu.sales.actions import list_sale_actions
from tyresetu.sales.queries import build_summary, select_entry_value, select_summaries
from tyresetu.sales.schemas import ReviewQueue, SaleAction, SaleDetail, SaleReversal, SaleSummary
from tyresetu.sales.warnings import list_warnings

DETAIL_COLUMNS = (
    Sale.tyres,
    Sale.invoice_date,
    Sale.invoice_file_url,
    Sale.replaces_sale_id,
    Sale.reviewer_id,
    select_user_name(Sale.reviewer_id).label("reviewer_name"),
    select_entry_value(PointsEntry.reversal_reason, PointsReason.REVERSAL).label("reversal_reason"),
    Lead.status.label("lead_status"),
    Lead.created_at.label("lead_created_at"),
)


async def get_review_queue(
    context: ServiceContext, team_leader: User, sale: SaleSummary
) -> ReviewQueue:
    """Locate `sale` among the pending sales. After the newest, the next one is the oldest."""
    is_older = tuple_(Sale.created_at, Sale.id) < (sale.created_at, sale.id)
    reviewable_ids = (
        func.array_agg(Sale.id)
        .aggregate_order_by(is_older, Sale.created_at, Sale.id)
        .filter(Sale.recorded_by_id != team_leader.id)
    )
    result = await context.session.execute(
        select(func.count(), func.count().filter(is_older), reviewable_ids[1]).where(
            build_sale_scope(team_leader), IS_PENDING, Sale.id != sale.id
        )
    )
    other_count, older_count, next_sale_id = result.one()
    is_pending = sale.status == SaleStatus.PENDING
    return ReviewQueue(
        pending_count=other_count + 1 if is_pending else other_count,
        position=older_count + 1 if is_pending else None,
        next_sale_id=next_sale_id,
    )


async def get_sale_detail(context: ServiceContext, user: User, sale_id: UUID) -> SaleDetail:
    result = await context.session.execute(
        select_summaries(user).add_columns(*DETAIL_COLUMNS).where(Sale.id == sale_id)
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    summary = build_summary(row._mapping)
    detail = SaleDetail(
        **{**row._mapping, **dict(summary)},
        allowed_actions=list_sale_actions(user, summary, row.lead_status),
        reversal=None,
        warnings=[],
        review_queue=None,
    )
    if detail.is_reversed:
        detail.reversal = SaleReversal(reason=row.reversal_reason, created_at=row.reversed_at)
    if SaleAction.REVIEW in detail.allowed_actions:
        lead_date = get_india_date(row.lead_created_at)
        detail.warnings = await list_warnings(
            context, sale_id, invoice_date=detail.invoice_date, lead_date=lead_date
        )
    if user.role == Role.TEAM_LEADER:
        detail.review_queue = await get_review_queue(context, user, summary)
    return detail
