"""Who may do what to a sale in their scope. The app shows the actions that this module allows."""

from uuid import UUID

from tyresetu.leads.actions import LeadAction, list_allowed_actions
from tyresetu.models import LeadStatus, Role, SaleStatus, User
from tyresetu.sales.schemas import SaleAction, SaleSummary


def is_reviewer(user: User, recorded_by_id: UUID) -> bool:
    # A team leader can be the recorder only after a change of role.
    return user.role == Role.TEAM_LEADER and user.id != recorded_by_id


def list_sale_actions(user: User, sale: SaleSummary, lead_status: LeadStatus) -> list[SaleAction]:
    lead_actions = (
        list_allowed_actions(user, lead_status, sale.expert_id) if sale.is_lead_visible else []
    )
    match sale.status:
        case SaleStatus.PENDING if is_reviewer(user, sale.recorded_by_id):
            return [SaleAction.REVIEW]
        case SaleStatus.APPROVED if user.role == Role.ADMIN and sale.points:
            return [] if sale.is_reversed else [SaleAction.REVERSE]
        case SaleStatus.REJECTED if LeadAction.RECORD_SALE in lead_actions:
            return [SaleAction.RESUBMIT]
        case _:
            return []
