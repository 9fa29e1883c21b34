"""Each count uses the predicates of the list that its tile opens."""

from datetime import date
from typing import Any

from sqlalchemy import Select, func, null, select

from tyresetu.authorization.scopes import build_lead_scope, build_sale_scope, configure_query_plans
from tyresetu.context import ServiceContext
from tyresetu.dashboard.schemas import Dashboard, FollowUpCounts, LeadCounts, SaleCounts
from tyresetu.leads.filters import IS_CLOSED, IS_OPEN, NEEDS_DEALER, build_follow_up_filter
from tyresetu.leads.schemas import FollowUpFilter
from tyresetu.models import Lead, LeadCategory, Role, Sale, SaleStatus, User, UserStatus
from tyresetu.points.schemas import PointsSummary
from tyresetu.points.service import select_points_summary

COUNT_PENDING_REGISTRATIONS = select(func.count()).where(
    User.role == Role.EXPERT, User.status == UserStatus.PENDING
)


def select_counts(user: User, today: date) -> Select[*tuple[Any, ...]]:
    """One statement, so that all counts come from the same snapshot."""
    leads = select(func.count()).where(build_lead_scope(user))
    sales = select(func.count()).where(build_sale_scope(user))
    registrations = COUNT_PENDING_REGISTRATIONS if user.role == Role.ADMIN else null()
    return select_points_summary(user, today).add_columns(
        leads.where(IS_CLOSED).label("closed"),
        leads.where(NEEDS_DEALER).label("needs_dealer"),
        *(leads.where(IS_OPEN, Lead.category == name).label(name) for name in LeadCategory),
        *(leads.where(build_follow_up_filter(name, today)).label(name) for name in FollowUpFilter),
        *(sales.where(Sale.status == name).label(name) for name in SaleStatus),
        registrations.label("pending_registration_count"),
    )


async def get_dashboard(context: ServiceContext, user: User) -> Dashboard:
    await configure_query_plans(context.session, user)
    result = await context.session.execute(select_counts(user, context.today))
    counts = result.mappings().one()
    return Dashboard(
        leads=LeadCounts(**counts, open=sum(counts[category] for category in LeadCategory)),
        follow_ups=FollowUpCounts(**counts),
        sales=SaleCounts(**counts),
        points=PointsSummary(**counts),
        pending_registration_count=counts["pending_registration_count"],
    )
