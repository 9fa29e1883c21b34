from datetime import timedelta

from sqlalchemy import case, select, update

from dev.seed.account_data import INACTIVE_DEALER
from dev.seed.accounts import create_experts, create_staff, deactivate_user
from dev.seed.lead_data import LEADS_BY_EXPERT
from dev.seed.leads import create_lead_history
from dev.seed.state import SeedState
from tyresetu.adapters import Adapters
from tyresetu.context import ServiceContext
from tyresetu.core.settings import Settings
from tyresetu.jobs.notifications import send_due_reminders
from tyresetu.models import Notification, User
from tyresetu.transactions import open_transaction

MAX_UNREAD_AGE = timedelta(days=4)


async def acknowledge_notifications(context: ServiceContext) -> None:
    """Without this, the first sign-in would show three months of alerts."""
    is_old = Notification.created_at < context.now - MAX_UNREAD_AGE
    await context.session.execute(
        update(Notification).values(
            acknowledged_at=Notification.created_at,
            next_attempt_at=None,
            read_at=case((is_old, Notification.created_at)),
        )
    )


async def seed_empty_database(settings: Settings, adapters: Adapters) -> None:
    """Create three months of history in one transaction, unless the database has a user."""
    async with open_transaction(settings, adapters) as context:
        if await context.session.scalar(select(User.id).limit(1)):
            return
        state = SeedState(context)
        await create_staff(state)
        await create_experts(state)
        for expert_name, samples in LEADS_BY_EXPERT.items():
            for sample in samples:
                await create_lead_history(state, state.users[expert_name], sample)
        # This dealer's open leads now need another dealer.
        await deactivate_user(state, INACTIVE_DEALER, days_ago=1)
        await send_due_reminders(context)
        await acknowledge_notifications(context)
