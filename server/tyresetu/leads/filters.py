"""Lead predicates shared by lists and counts, so that a tile equals the list that it opens."""

from datetime import date

from sqlalchemy import ColumnElement, Text, func, literal_column, null
from sqlalchemy.dialects.postgresql import ARRAY

from tyresetu.core.clock import get_day_end, get_day_start
from tyresetu.core.search import build_search_filter, normalize_search_query
from tyresetu.leads.schemas import FollowUpFilter, LeadListQuery
from tyresetu.models import CLOSED_LEAD_STATUSES, Lead, Role, User

# Literals rather than bound parameters, so that prepared statements match the partial indexes.
IS_CLOSED = Lead.status.in_([literal_column(f"'{status}'") for status in CLOSED_LEAD_STATUSES])
IS_OPEN = ~IS_CLOSED
NEEDS_DEALER = IS_OPEN & Lead.dealer_id.is_(None)

TRIGRAM_LENGTH = 3
SEARCH_CHARACTERS = func.string_to_array(Lead.search_text, null(), type_=ARRAY(Text))


def build_follow_up_filter(follow_up: FollowUpFilter, today: date) -> ColumnElement[bool]:
    if follow_up == FollowUpFilter.DUE:
        return Lead.next_follow_up_date == today
    return Lead.next_follow_up_date < today


def build_lead_search(search: str, *, covers_one_expert: bool) -> ColumnElement[bool]:
    """Every branch matches the same leads; they differ in which index can serve them."""
    substring = normalize_search_query(search)
    if covers_one_expert:
        # Scanning one expert's leads is faster than the search indexes, which strpos cannot use.
        return func.strpos(Lead.search_text, substring) > 0
    contains_substring = build_search_filter(Lead.search_text, search)
    if len(substring) < TRIGRAM_LENGTH:
        return contains_substring & SEARCH_CHARACTERS.contains(list(substring))
    return contains_substring


def build_list_filters(user: User, query: LeadListQuery, today: date) -> list[ColumnElement[bool]]:
    filters = []
    if query.status:
        filters.append(Lead.status == query.status)
    if query.is_closed is not None:
        filters.append(IS_CLOSED if query.is_closed else IS_OPEN)
    if query.category:
        filters.append(Lead.category == query.category)
    if query.from_date:
        filters.append(Lead.created_at >= get_day_start(query.from_date))
    if query.to_date:
        filters.append(Lead.created_at < get_day_end(query.to_date))
    if query.expert_id:
        filters.append(Lead.expert_id == query.expert_id)
    if query.needs_dealer:
        filters.append(NEEDS_DEALER)
    if query.follow_up:
        filters.append(build_follow_up_filter(query.follow_up, today))
    if query.search:
        covers_one_expert = user.role == Role.EXPERT or query.expert_id is not None
        filters.append(build_lead_search(query.search, covers_one_expert=covers_one_expert))
    return filters
