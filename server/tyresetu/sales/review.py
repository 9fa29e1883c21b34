"""Approval, rejection and reversal: the only writers of the points ledger."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from tyresetu.authorization.scopes import build_sale_scope
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.leads.transitions import apply_lead_event
from tyresetu.models import (
    Lead,
    LeadEventType,
    NotificationType,
    PointsEntry,
    PointsReason,
    Sale,
    SaleStatus,
    User,
)
from tyresetu.points.rules import CURRENT_POINTS_PER_TYRE, POINTS_IF_APPROVED
from tyresetu.sales.actions import is_reviewer
from tyresetu.sales.events import publish_sale_change
from tyresetu.sales.schemas import SaleDecision, SaleReviewInput
from tyresetu.sales.serials import register_approved_serials

SELECT_SALE_FOR_UPDATE = (
    select(Sale, Lead, POINTS_IF_APPROVED, CURRENT_POINTS_PER_TYRE)
    .join(Lead, Lead.id == Sale.lead_id)
    .with_for_update(key_share=True, of=(Lead, Sale))
    .execution_options(populate_existing=True)
)


class LockedSale(NamedTuple):
    sale: Sale
    lead: Lead
    points_if_approved: int
    current_points_per_tyre: int


async def lock_sale(context: ServiceContext, user: User, sale_id: UUID) -> LockedSale:
    """Return a sale in the scope of `user` and its lead, locked until the transaction ends."""
    result = await context.session.execute(
        SELECT_SALE_FOR_UPDATE.where(Sale.id == sale_id, build_sale_scope(user))
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return LockedSale(*row)


async def approve_sale(context: ServiceContext, reviewer: User, locked_sale: LockedSale) -> None:
    sale, lead, points, points_per_tyre = locked_sale
    await register_approved_serials(context.session, sale)
    sale.status = SaleStatus.APPROVED
    sale.reviewer_id, sale.reviewed_at = reviewer.id, context.now
    if points:
        context.session.add(
            PointsEntry(
                expert_id=sale.expert_id,
                sale_id=sale.id,
                recorded_by_id=sale.recorded_by_id,
                territory_id=lead.territory_id,
                points=points,
                points_per_tyre=points_per_tyre,
                reason=PointsReason.SALE_APPROVED,
                created_by_id=reviewer.id,
                created_at=context.now,
            )
        )
    await apply_lead_event(context, lead, LeadEventType.SALE_APPROVED, actor=reviewer)
    await publish_sale_change(context, sale, lead, NotificationType.SALE_APPROVED, points=points)


async def reject_sale(
    context: ServiceContext, reviewer: User, locked_sale: LockedSale, reason: str | None
) -> None:
    sale, lead, *_ = locked_sale
    sale.status, sale.reject_reason = SaleStatus.REJECTED, reason
    sale.reviewer_id, sale.reviewed_at = reviewer.id, context.now
    await apply_lead_event(context, lead, LeadEventType.SALE_REJECTED, actor=reviewer)
    await publish_sale_change(context, sale, lead, NotificationType.SALE_REJECTED, reason=reason)


async def review_sale(
    context: ServiceContext, user: User, sale_id: UUID, body: SaleReviewInput
) -> None:
    locked_sale = await lock_sale(context, user, sale_id)
    if not is_reviewer(user, locked_sale.sale.recorded_by_id):
        raise ApiError(ErrorCode.FORBIDDEN)
    # The expert may have moved to another team while this transaction waited for the lock.
    if locked_sale.lead.team_leader_id != user.id:
        raise ApiError(ErrorCode.NOT_FOUND)
    if locked_sale.sale.status != SaleStatus.PENDING:
        raise ApiError(ErrorCode.SALE_ALREADY_REVIEWED, status=locked_sale.sale.status)
    if body.decision == SaleDecision.APPROVE:
        await approve_sale(context, user, locked_sale)
    else:
        await reject_sale(context, user, locked_sale, body.reason)


async def reverse_sale(context: ServiceContext, admin: User, sale_id: UUID, reason: str) -> None:
    """Append the negation of the sale's credit. The sale stays approved."""
    sale, lead, *_ = await lock_sale(context, admin, sale_id)
    entries = await context.session.scalars(select(PointsEntry).filter_by(sale_id=sale_id))
    entries_by_reason = {entry.reason: entry for entry in entries}
    if PointsReason.REVERSAL in entries_by_reason:
        raise ApiError(ErrorCode.SALE_ALREADY_REVERSED)
    credit = entries_by_reason.get(PointsReason.SALE_APPROVED)
    if credit is None:
        raise ApiError(ErrorCode.SALE_NOT_REVERSIBLE)
    context.session.add(
        PointsEntry(
            expert_id=credit.expert_id,
            sale_id=credit.sale_id,
            recorded_by_id=credit.recorded_by_id,
            territory_id=credit.territory_id,
            points=-credit.points,
            points_per_tyre=credit.points_per_tyre,
            reason=PointsReason.REVERSAL,
            reversal_reason=reason,
            created_by_id=admin.id,
            created_at=context.now,
        )
    )
    await publish_sale_change(
        context, sale, lead, NotificationType.POINTS_REVERSED, points=credit.points, reason=reason
    )
