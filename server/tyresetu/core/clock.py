"""Instants are stored in UTC. Days and months are those of India."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

INDIA_TIME_ZONE = ZoneInfo("Asia/Kolkata")

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_india_date(instant: datetime) -> date:
    return instant.astimezone(INDIA_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, INDIA_TIME_ZONE)


def get_day_end(day: date) -> datetime:
    """Return the exclusive upper bound of `day`."""
    return get_day_start(day + timedelta(days=1))


def get_month_bounds(day: date) -> tuple[datetime, datetime]:
    """Return the inclusive start and exclusive end of the month that contains `day`."""
    first_day = day.replace(day=1)
    next_first_day = (first_day + timedelta(days=31)).replace(day=1)
    return get_day_start(first_day), get_day_start(next_first_day)
