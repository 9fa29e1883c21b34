import pytest
from sqlalchemy import select

from tyresetu.models import Reminder


@pytest.fixture
def expert_client(create_client, team):
    return create_client(team.expert)


@pytest.fixture
def dealer_client(create_client, team):
    return create_client(team.dealer)


@pytest.fixture
def leader_client(create_client, team):
    return create_client(team.leader)


@pytest.fixture
async def lead(factory, team):
    return await factory.create_lead(team.expert, team.dealer)


@pytest.fixture
def list_reminders(fetch_all):
    async def list_recipients_and_dates():
        reminders = await fetch_all(select(Reminder))
        return [(reminder.user_id, str(reminder.due_date)) for reminder in reminders]

    return list_recipients_and_dates
