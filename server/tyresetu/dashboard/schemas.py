from pydantic import Field

from tyresetu.core.schemas import Schema
from tyresetu.points.schemas import PointsSummary


class LeadCounts(Schema):
    """hot, warm, cold and needsDealer count open leads."""

    open: int
    closed: int
    hot: int
    warm: int
    cold: int
    needs_dealer: int


class FollowUpCounts(Schema):
    due: int
    overdue: int


class SaleCounts(Schema):
    pending: int
    approved: int
    rejected: int


class Dashboard(Schema):
    leads: LeadCounts
    follow_ups: FollowUpCounts
    sales: SaleCounts
    points: PointsSummary
    pending_registration_count: int | None = Field(description="For an admin.")
