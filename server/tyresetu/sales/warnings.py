"""Signs of a repeated claim. They inform the reviewer and never block a decision."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    and_,
    any_,
    bindparam,
    extract,
    literal,
    select,
    text,
    union_all,
)
from sqlalchemy.orm import aliased

from tyresetu.context import ServiceContext
from tyresetu.leads.queries import select_user_name
from tyresetu.models import ApprovedSerial, Lead, Media, Sale, SaleMedia, SaleStatus
from tyresetu.points.rules import IS_PENDING
from tyresetu.sales.schemas import SaleReference, SaleWarning, SaleWarningType

RECENT_WIN_WINDOW = timedelta(days=90)
SERIAL_WARNING_TYPES = (
    SaleWarningType.SERIAL_ON_APPROVED_SALE,
    SaleWarningType.SERIAL_ON_PENDING_SALE,
)

# The aliases are the sale under review; the plain models are the other sale.
OwnSale = aliased(Sale, name="own_sale")
OwnLead = aliased(Lead, name="own_lead")
OwnSaleMedia = aliased(SaleMedia, name="own_sale_media")
OwnMedia = aliased(Media, name="own_media")


def extract_financial_year(day: SQLColumnExpression[date]) -> ColumnElement[int]:
    """India's financial year starts on 1 April."""
    return extract("year", day - text("interval '3 months'"))


MATCH_CONDITIONS = {
    SaleWarningType.DUPLICATE_INVOICE_NUMBER: and_(
        Sale.recorded_by_id == OwnSale.recorded_by_id,
        Sale.invoice_number_key == OwnSale.invoice_number_key,
        extract_financial_year(Sale.invoice_date) == extract_financial_year(OwnSale.invoice_date),
    ),
    SaleWarningType.DUPLICATE_FILE: and_(
        OwnSaleMedia.sale_id == OwnSale.id,
        OwnMedia.id == OwnSaleMedia.media_id,
        Media.content_hash == OwnMedia.content_hash,
        SaleMedia.media_id == Media.id,
        Sale.id == SaleMedia.sale_id,
    ),
    SaleWarningType.SERIAL_ON_APPROVED_SALE: and_(
        ApprovedSerial.serial == any_(OwnSale.serials), Sale.id == ApprovedSerial.sale_id
    ),
    SaleWarningType.SERIAL_ON_PENDING_SALE: and_(IS_PENDING, Sale.serials.overlap(OwnSale.serials)),
    SaleWarningType.VEHICLE_RECENTLY_WON: and_(
        Lead.reg_number == OwnLead.reg_number,
        Sale.status == SaleStatus.APPROVED,
        Sale.reviewed_at >= bindparam("won_since"),
    ),
}


def select_best_match(warning_type: SaleWarningType) -> Select[*tuple[Any, ...]]:
    """Select the newest matching sale of another lead, preferring the reviewer's own team."""
    is_same_team = Lead.team_leader_id == OwnLead.team_leader_id
    return (
        select(
            literal(warning_type.value).label("type"),
            Sale.id,
            Sale.status,
            select_user_name(Sale.recorded_by_id).label("recorded_by_name"),
            Sale.created_at,
            Sale.reviewed_at,
            Sale.serials,
            OwnSale.serials.label("own_serials"),
            is_same_team.label("is_same_team"),
        )
        .where(
            OwnSale.id == bindparam("sale_id"),
            OwnLead.id == OwnSale.lead_id,
            Lead.id == Sale.lead_id,
            Lead.id != OwnLead.id,
            MATCH_CONDITIONS[warning_type],
        )
        .order_by(is_same_team.desc(), Sale.created_at.desc())
        .limit(1)
    )


SELECT_MATCHES = union_all(*map(select_best_match, MATCH_CONDITIONS))


def build_match_warning(match: Row[*tuple[Any, ...]]) -> SaleWarning:
    names_serial = match.type in SERIAL_WARNING_TYPES
    return SaleWarning(
        type=match.type,
        serial=min(set(match.serials) & set(match.own_serials)) if names_serial else None,
        other_sale=SaleReference.model_validate(match) if match.is_same_team else None,
    )


async def list_warnings(
    context: ServiceContext, sale_id: UUID, *, invoice_date: date, lead_date: date
) -> list[SaleWarning]:
    matches = await context.session.execute(
        SELECT_MATCHES, {"sale_id": sale_id, "won_since": context.now - RECENT_WIN_WINDOW}
    )
    warnings = [build_match_warning(match) for match in matches]
    if invoice_date < lead_date:
        warnings.append(
            SaleWarning(type=SaleWarningType.INVOICE_BEFORE_LEAD, serial=None, other_sale=None)
        )
    return warnings
