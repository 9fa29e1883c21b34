from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import UUID

from tyresetu.context import ServiceContext
from tyresetu.core.clock import get_day_start
from tyresetu.models import User
from tyresetu.notifications.push_service import DatabasePushService

RANDOM_SEED = 7


class SeedState:
    """One transaction whose clock can be set to the past."""

    def __init__(self, context: ServiceContext) -> None:
        self.present_context = context
        self.now = context.now
        self.random = Random(RANDOM_SEED)
        self.users: dict[str, User] = {}
        self.territory_ids: dict[str, UUID] = {}

    @property
    def context(self) -> ServiceContext:
        push_service = DatabasePushService(lambda: self.now)
        adapters = replace(self.present_context.adapters, push_service=push_service)
        return replace(self.present_context, now=self.now, adapters=adapters)

    def set_clock(self, *, days_ago: int) -> None:
        """Go to the morning of an earlier day, or for 0 to within the last two hours."""
        present = self.present_context
        jitter = timedelta(minutes=self.random.randint(10, 120))
        morning = get_day_start(present.today - timedelta(days_ago)) + timedelta(hours=9)
        self.now = morning + jitter if days_ago else present.now - jitter

    def advance_clock(self, *, days: int = 0) -> None:
        step = timedelta(days=days, minutes=self.random.randint(15, 80))
        self.now = min(self.now + step, self.present_context.now)

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)
