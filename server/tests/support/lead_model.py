"""The lead rules restated from the product's manual, independently of the server's tables."""

from dataclasses import dataclass
from datetime import date

from tyresetu.models import User

WORKABLE = {"open", "allotted", "in_progress"}
NOT_CLOSED = WORKABLE | {"sale_submitted"}
CLOSED = {"won", "lost"}
FIELD_ROLES = {"expert", "dealer", "team_leader"}

ROLES_AND_STATUSES_BY_ACTION = {
    "add_follow_up": (FIELD_ROLES, NOT_CLOSED | CLOSED),
    "change_category": (FIELD_ROLES, NOT_CLOSED),
    "edit_details": ({"expert", "team_leader"}, NOT_CLOSED),
    "allot": ({"team_leader"}, WORKABLE),
    "close_as_lost": (FIELD_ROLES, WORKABLE),
    "reopen": ({"team_leader"}, {"lost"}),
    "record_sale": ({"expert", "dealer"}, WORKABLE),
}


@dataclass
class ExpectedLead:
    id: str
    expert: User
    category: str = "hot"
    status: str = "open"
    dealer: User | None = None
    due_date: date | None = None
    pending_sale_id: str | None = None

    def is_visible_to(self, user):
        is_leader = user.id == self.expert.team_leader_id
        return user.role == "admin" or is_leader or user in (self.expert, self.dealer)

    def predict_outcome(self, user, action):
        roles, statuses = ROLES_AND_STATUSES_BY_ACTION[action]
        if not self.is_visible_to(user):
            return 404
        if user.role not in roles:
            return 403
        return "success" if self.status in statuses else 409

    def list_offered_actions(self, user):
        accepted_actions = {
            action
            for action in ROLES_AND_STATUSES_BY_ACTION
            if self.predict_outcome(user, action) == "success"
        }
        return accepted_actions - {"add_follow_up"} if self.status in CLOSED else accepted_actions

    def set_dealer(self, dealer):
        self.dealer = dealer
        if self.status in ("open", "allotted"):
            self.status = "allotted" if dealer else "open"

    def set_status(self, status):
        self.status = status
        self.set_dealer(self.dealer)
        if status in CLOSED:
            self.due_date = None

    def add_follow_up(self, due_date):
        if self.status == "allotted":
            self.status = "in_progress"
        if self.status in NOT_CLOSED:
            self.due_date = due_date

    def record_sale(self, sale_id):
        self.status, self.pending_sale_id = "sale_submitted", sale_id

    def build_summary_fields(self):
        return {
            "id": self.id,
            "status": self.status,
            "category": self.category,
            "dealerId": self.dealer and str(self.dealer.id),
            "nextFollowUpDate": self.due_date and str(self.due_date),
        }
