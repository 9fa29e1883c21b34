"""The definition of the metrics in reports, exports and the Experts tab.

Leads count by creation time, won and lost leads by closing time, and points by entry time.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Label,
    Numeric,
    Select,
    SQLColumnExpression,
    Subquery,
    cast,
    func,
    literal,
    select,
    union_all,
)

from tyresetu.core.clock import get_day_end, get_day_start
from tyresetu.models import Lead, LeadStatus, PointsEntry

COUNTER_NAMES = ("lead_count", "won_count", "lost_count", "points")


@dataclass(frozen=True)
class MetricSource:
    model: type[Lead | PointsEntry]
    timestamp: SQLColumnExpression[datetime | None]
    counters: dict[str, ColumnElement[int]]


CREATED_LEADS = MetricSource(Lead, Lead.created_at, {"lead_count": func.count()})
CLOSED_LEADS = MetricSource(
    Lead,
    Lead.closed_at,
    {
        "won_count": func.count().filter(Lead.status == LeadStatus.WON),
        "lost_count": func.count().filter(Lead.status == LeadStatus.LOST),
    },
)
LEDGER = MetricSource(PointsEntry, PointsEntry.created_at, {"points": func.sum(PointsEntry.points)})


@dataclass(frozen=True)
class MetricFilter:
    """Selects rows of any `MetricSource`. Both dates are inclusive."""

    from_date: date
    to_date: date
    territory_id: UUID | None = None
    expert_ids: Sequence[UUID] | Select[UUID] | None = None

    def build_conditions(self, source: MetricSource) -> list[ColumnElement[bool]]:
        conditions = [
            source.timestamp >= get_day_start(self.from_date),
            source.timestamp < get_day_end(self.to_date),
        ]
        if self.territory_id is not None:
            conditions.append(source.model.territory_id == self.territory_id)
        if self.expert_ids is not None:
            conditions.append(source.model.expert_id.in_(self.expert_ids))
        return conditions


GroupKeyBuilder = Callable[[MetricSource], Label[Any]]


def build_expert_key(source: MetricSource) -> Label[UUID]:
    return source.model.expert_id.label("expert_id")


def build_territory_key(source: MetricSource) -> Label[UUID]:
    return source.model.territory_id.label("territory_id")


def select_counters(metric_filter: MetricFilter, *key_builders: GroupKeyBuilder) -> Subquery:
    """Select one row of counters per source and group; `build_metric_columns` adds them up."""
    statements = []
    for source in (CREATED_LEADS, CLOSED_LEADS, LEDGER):
        keys = [build_key(source) for build_key in key_builders]
        counters = [source.counters.get(name, literal(0)).label(name) for name in COUNTER_NAMES]
        conditions = metric_filter.build_conditions(source)
        statements.append(select(*keys, *counters).where(*conditions).group_by(*keys))
    return union_all(*statements).subquery("counters")


def build_metric_columns(counters: Subquery) -> list[Label[Any]]:
    """Build the aggregates over `counters` that fill the `Metrics` schema."""
    totals = {
        name: cast(func.coalesce(func.sum(counters.c[name]), 0), BigInteger)
        for name in COUNTER_NAMES
    }
    closed_count = func.nullif(totals["won_count"] + totals["lost_count"], 0, type_=Numeric)
    conversion_percent = func.round(100 * totals["won_count"] / closed_count, 1, type_=Numeric)
    return [
        *(total.label(name) for name, total in totals.items()),
        conversion_percent.label("conversion_percent"),
    ]
