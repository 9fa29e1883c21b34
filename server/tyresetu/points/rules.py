"""The points formula, as SQL expressions over a sale joined to its lead."""

from sqlalchemy import case, literal_column, select

from tyresetu.models import Lead, Sale, SaleStatus, Territory

# A literal rather than a bound parameter, so that prepared statements match the partial indexes.
IS_PENDING = Sale.status == literal_column(f"'{SaleStatus.PENDING}'")

CURRENT_POINTS_PER_TYRE = (
    select(Territory.points_per_tyre).where(Territory.id == Lead.territory_id).scalar_subquery()
)
POINTS_IF_APPROVED = case((Sale.is_brand_tyre, Sale.quantity * CURRENT_POINTS_PER_TYRE), else_=0)
