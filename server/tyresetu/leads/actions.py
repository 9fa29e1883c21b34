"""Who may do what to a lead in their scope. The app shows the actions that this module allows."""

from enum import StrEnum, auto
from uuid import UUID

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.leads.transitions import TRANSITIONS, check_transition
from tyresetu.models import CLOSED_LEAD_STATUSES, Lead, LeadEventType, LeadStatus, Role, User


class LeadAction(StrEnum):
    ADD_FOLLOW_UP = auto()
    RECORD_SALE = auto()
    ALLOT = auto()
    CHANGE_CATEGORY = auto()
    EDIT_DETAILS = auto()
    CLOSE_AS_LOST = auto()
    REOPEN = auto()


FIELD_ROLES = {Role.EXPERT, Role.DEALER, Role.TEAM_LEADER}

ROLES_BY_ACTION = {
    LeadAction.ADD_FOLLOW_UP: FIELD_ROLES,
    LeadAction.RECORD_SALE: {Role.EXPERT, Role.DEALER},
    LeadAction.ALLOT: {Role.TEAM_LEADER},
    LeadAction.CHANGE_CATEGORY: FIELD_ROLES,
    LeadAction.EDIT_DETAILS: {Role.EXPERT, Role.TEAM_LEADER},
    LeadAction.CLOSE_AS_LOST: FIELD_ROLES,
    LeadAction.REOPEN: {Role.TEAM_LEADER},
}

# ADD_FOLLOW_UP is absent: a follow-up that was queued offline is accepted in any status.
EVENT_TYPE_BY_ACTION = {
    LeadAction.RECORD_SALE: LeadEventType.SALE_SUBMITTED,
    LeadAction.ALLOT: LeadEventType.ALLOTTED,
    LeadAction.CHANGE_CATEGORY: LeadEventType.CATEGORY_CHANGED,
    LeadAction.EDIT_DETAILS: LeadEventType.DETAILS_EDITED,
    LeadAction.CLOSE_AS_LOST: LeadEventType.CLOSED_AS_LOST,
    LeadAction.REOPEN: LeadEventType.REOPENED,
}


def is_action_offered(action: LeadAction, status: LeadStatus) -> bool:
    if action in EVENT_TYPE_BY_ACTION:
        return status in TRANSITIONS[EVENT_TYPE_BY_ACTION[action]]
    return status not in CLOSED_LEAD_STATUSES


def is_action_permitted(action: LeadAction, user: User, expert_id: UUID) -> bool:
    # A promoted expert would go on to review a sale that credits their own points.
    reopens_own_lead = action == LeadAction.REOPEN and user.id == expert_id
    return user.role in ROLES_BY_ACTION[action] and not reopens_own_lead


def list_allowed_actions(user: User, status: LeadStatus, expert_id: UUID) -> list[LeadAction]:
    return [
        action
        for action in ROLES_BY_ACTION
        if is_action_permitted(action, user, expert_id) and is_action_offered(action, status)
    ]


def check_lead_action(user: User, lead: Lead, action: LeadAction) -> None:
    if not is_action_permitted(action, user, lead.expert_id):
        raise ApiError(ErrorCode.FORBIDDEN)
    if action in EVENT_TYPE_BY_ACTION:
        check_transition(lead.status, EVENT_TYPE_BY_ACTION[action])
