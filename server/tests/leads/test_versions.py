"""An offline cache refetches a lead only when its `updatedAt` changes."""

import pytest
from sqlalchemy import select

from tests.support.administration import patch_territory, patch_user
from tyresetu.models import Lead


@pytest.fixture
async def list_updated_ids(factory, fetch_all, lead, clock):
    await factory.create_lead((await factory.create_team()).expert)
    clock.advance(minutes=1)
    return lambda: fetch_all(select(Lead.id).where(Lead.updated_at == clock()))


@pytest.mark.parametrize("changes", [{"name": "Highway Wheels"}, {"phone": "9876500022"}])
async def test_contact_change_updates_the_lead(list_updated_ids, admin_client, team, lead, changes):
    await patch_user(admin_client, team.dealer, **changes)

    assert await list_updated_ids() == [lead.id]


async def test_account_deletion_updates_the_lead(list_updated_ids, expert_client, lead):
    await expert_client.delete("/me")

    assert await list_updated_ids() == [lead.id]


async def test_rate_change_updates_the_lead(list_updated_ids, admin_client, team, lead):
    await patch_territory(admin_client, team.territory, pointsPerTyre=60)

    assert await list_updated_ids() == [lead.id]
