from sqlalchemy import ColumnElement, or_, update

from tyresetu.authorization.scopes import LEAD_SCOPE_COLUMN_BY_ROLE
from tyresetu.context import ServiceContext
from tyresetu.leads.filters import IS_OPEN
from tyresetu.models import Lead, User


async def touch_open_leads(context: ServiceContext, lead_filter: ColumnElement[bool]) -> None:
    """Advance `updated_at`, which makes offline caches fetch the leads again."""
    await context.session.execute(
        update(Lead)
        .where(IS_OPEN, lead_filter)
        .values(updated_at=context.now)
        .execution_options(synchronize_session=False)
    )


async def touch_leads_of_user(context: ServiceContext, user: User) -> None:
    """Call before changing a user's name or phone number, which lead details include."""
    filters = [column == user.id for column in LEAD_SCOPE_COLUMN_BY_ROLE.values()]
    await touch_open_leads(context, or_(*filters))
