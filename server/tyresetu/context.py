from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.adapters import Adapters
from tyresetu.core.clock import get_india_date
from tyresetu.core.settings import Settings


@dataclass(frozen=True)
class ServiceContext:
    """What a service function needs for one transaction. Services never commit."""

    session: AsyncSession
    now: datetime
    settings: Settings
    adapters: Adapters

    @property
    def today(self) -> date:
        return get_india_date(self.now)
