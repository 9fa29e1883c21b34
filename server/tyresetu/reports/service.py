from dataclasses import replace
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ARRAY, DateTime, Label, Select, func, literal, select, text, tuple_

from tyresetu.authorization.scopes import configure_query_plans
from tyresetu.context import ServiceContext
from tyresetu.core.clock import get_day_start, get_month_bounds
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.models import PointsEntry, Shop, Territory, User
from tyresetu.reports.metrics import (
    LEDGER,
    MetricFilter,
    MetricSource,
    build_expert_key,
    build_metric_columns,
    build_territory_key,
    select_counters,
)
from tyresetu.reports.schemas import (
    ExpertMetrics,
    Metrics,
    Report,
    ReportFilterQuery,
    TerritoryMetrics,
    TrendBucket,
    TrendInterval,
)

TOP_EXPERT_COUNT = 10
MAX_DAILY_TREND_DAYS = 14
MAX_WEEKLY_TREND_DAYS = 92
ZERO_METRICS = Metrics(lead_count=0, won_count=0, lost_count=0, conversion_percent=None, points=0)


def build_metric_filter(query: ReportFilterQuery, today: date) -> MetricFilter:
    to_date = query.to_date or today
    from_date = query.from_date or to_date.replace(day=1)
    if from_date > to_date:
        raise ApiError(ErrorCode.INVALID_DATE_RANGE, field="from")
    expert_ids = [query.expert_id] if query.expert_id else None
    return MetricFilter(from_date, to_date, query.territory_id, expert_ids)


def choose_trend_interval(metric_filter: MetricFilter) -> TrendInterval:
    day_count = (metric_filter.to_date - metric_filter.from_date).days + 1
    if day_count <= MAX_DAILY_TREND_DAYS:
        return TrendInterval.DAY
    return TrendInterval.WEEK if day_count <= MAX_WEEKLY_TREND_DAYS else TrendInterval.MONTH


def split_date_range(
    metric_filter: MetricFilter, interval: TrendInterval
) -> list[tuple[date, date]]:
    """Return inclusive ranges. Weeks count from the first date; months are calendar months."""
    ranges = []
    start_date = metric_filter.from_date
    while start_date <= metric_filter.to_date:
        if interval == TrendInterval.MONTH:
            next_start_date = get_month_bounds(start_date)[1].date()
        else:
            next_start_date = start_date + timedelta(7 if interval == TrendInterval.WEEK else 1)
        ranges.append((start_date, min(next_start_date - timedelta(1), metric_filter.to_date)))
        start_date = next_start_date
    return ranges


def select_expert_metrics(metric_filter: MetricFilter) -> Select[*tuple[Any, ...]]:
    """Select one row for each expert with activity, the most points first."""
    counters = select_counters(metric_filter, build_expert_key, build_territory_key)
    return (
        select(
            User.id,
            User.name,
            User.phone,
            Shop.shop_name,
            # Those of the leads, so that moving an expert does not change a past report.
            func.string_agg(Territory.name.distinct(), "; ").label("territory_names"),
            *build_metric_columns(counters),
        )
        .join_from(counters, User, User.id == counters.c.expert_id)
        .join(Territory, Territory.id == counters.c.territory_id)
        .outerjoin(Shop, Shop.expert_id == User.id)
        .group_by(User.id, Shop.id)
        .order_by(text("points DESC, lead_count DESC"), User.name, User.id)
    )


async def list_top_experts(
    context: ServiceContext, metric_filter: MetricFilter
) -> list[ExpertMetrics]:
    # Ranking on the ledger first avoids counting the leads of every expert.
    points = LEDGER.counters["points"]
    result = await context.session.scalars(
        select(PointsEntry.expert_id)
        .where(*metric_filter.build_conditions(LEDGER))
        .group_by(PointsEntry.expert_id)
        .having(points > 0)
        .order_by(points.desc())
        .fetch(TOP_EXPERT_COUNT, with_ties=True)
    )
    expert_ids = result.all()
    if len(expert_ids) >= TOP_EXPERT_COUNT:
        metric_filter = replace(metric_filter, expert_ids=expert_ids)
    statement = select_expert_metrics(metric_filter).limit(TOP_EXPERT_COUNT)
    return [ExpertMetrics.model_validate(row) for row in await context.session.execute(statement)]


def select_breakdowns(
    metric_filter: MetricFilter, bucket_dates: list[date]
) -> Select[*tuple[Any, ...]]:
    """Select a row per territory, a row per trend bucket (numbered from 1) and a row of totals."""
    bucket_starts = literal(list(map(get_day_start, bucket_dates)), ARRAY(DateTime(timezone=True)))

    def build_bucket_key(source: MetricSource) -> Label[int]:
        return func.width_bucket(source.timestamp, bucket_starts).label("bucket_number")

    counters = select_counters(metric_filter, build_territory_key, build_bucket_key)
    territory_key = tuple_(Territory.id, Territory.name)
    return (
        select(*territory_key, counters.c.bucket_number, *build_metric_columns(counters))
        .join_from(counters, Territory, Territory.id == counters.c.territory_id)
        .group_by(func.grouping_sets(territory_key, counters.c.bucket_number, tuple_()))
        .order_by(text("lead_count DESC"), Territory.name)
    )


async def get_report(context: ServiceContext, admin: User, metric_filter: MetricFilter) -> Report:
    await configure_query_plans(context.session, admin)
    interval = choose_trend_interval(metric_filter)
    date_ranges = split_date_range(metric_filter, interval)
    statement = select_breakdowns(metric_filter, [start_date for start_date, _ in date_ranges])
    rows = (await context.session.execute(statement)).all()
    metrics_by_bucket = {
        row.bucket_number: Metrics.model_validate(row) for row in rows if row.id is None
    }
    return Report(
        totals=metrics_by_bucket[None],
        trend_interval=interval,
        trend=[
            TrendBucket(
                start_date=start_date,
                end_date=end_date,
                **dict(metrics_by_bucket.get(bucket_number, ZERO_METRICS)),
            )
            for bucket_number, (start_date, end_date) in enumerate(date_ranges, start=1)
        ],
        territories=[TerritoryMetrics.model_validate(row) for row in rows if row.id],
        top_experts=await list_top_experts(context, metric_filter),
    )
