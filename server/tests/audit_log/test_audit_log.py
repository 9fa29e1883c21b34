from datetime import datetime

import pytest

from tests.support.administration import (
    build_assignment,
    patch_territory,
    patch_user,
    post_mapping,
    post_registration_review,
)
from tests.support.api import assert_error, list_all_items, read_json


@pytest.fixture
def list_changes(admin_client):
    async def list_values(**params):
        entries = await list_all_items(admin_client, "/admin/audit-log", **params)
        return [
            (entry["type"], entry["subjectName"], entry["oldValue"], entry["newValue"])
            for entry in entries
        ]

    return list_values


async def test_entry_has_actor_and_time(admin_client, admin, team, clock):
    await patch_user(admin_client, team.expert, status="inactive")

    [entry] = await list_all_items(admin_client, "/admin/audit-log")

    assert (entry["actorName"], datetime.fromisoformat(entry["createdAt"])) == (admin.name, clock())


@pytest.mark.parametrize(
    ("field", "value"), [("role", "dealer"), ("status", "inactive"), ("phone", "+919876500011")]
)
async def test_user_change_is_recorded(list_changes, admin_client, team, field, value):
    await patch_user(admin_client, team.expert, **{field: value})

    assert await list_changes() == [
        (f"{field}_changed", team.expert.name, getattr(team.expert, field), value)
    ]


async def test_assignment_is_recorded_with_names(list_changes, admin_client, factory, team):
    new_team = await factory.create_team()

    await patch_user(admin_client, team.expert, **build_assignment(new_team))

    assert sorted(await list_changes()) == [
        ("team_leader_changed", team.expert.name, team.leader.name, new_team.leader.name),
        ("territory_changed", team.expert.name, team.territory.name, new_team.territory.name),
    ]


async def test_registration_decision_is_recorded(list_changes, admin_client, factory):
    expert = await factory.create_user("expert", status="pending")
    shop = await factory.create_shop(expert)

    await post_registration_review(admin_client, shop.id, "reject", reason="Blurred")

    assert await list_changes() == [("status_changed", expert.name, "pending", "rejected")]


async def test_new_mapping_is_recorded(list_changes, admin_client, factory, team):
    dealer = await factory.create_user("dealer")

    await post_mapping(admin_client, team.leader, dealer)

    assert await list_changes() == [("dealer_mapping_changed", team.leader.name, None, dealer.name)]


async def test_consequences_of_a_deactivation_are_recorded(list_changes, admin_client, team):
    await patch_user(admin_client, team.dealer, status="inactive")

    assert sorted(await list_changes()) == [
        ("dealer_mapping_changed", team.leader.name, team.dealer.name, None),
        ("default_dealer_changed", team.territory.name, team.dealer.name, None),
        ("status_changed", team.dealer.name, "active", "inactive"),
    ]


async def test_changes_of_a_territory_are_paged_newest_first(
    list_changes, admin_client, team, clock
):
    await patch_user(admin_client, team.expert, status="inactive")
    await patch_territory(admin_client, team.territory, pointsPerTyre=0)
    clock.advance(minutes=1)
    await patch_territory(admin_client, team.territory, pointsPerTyre=60)

    assert await list_changes(territoryId=team.territory.id, limit=1) == [
        ("points_rate_changed", team.territory.name, "0", "60"),
        ("points_rate_changed", team.territory.name, "50", "0"),
    ]


async def test_unchanged_values_record_nothing(list_changes, admin_client, team):
    read_json(await patch_user(admin_client, team.expert, role="expert", **build_assignment(team)))
    read_json(await post_mapping(admin_client, team.leader, team.dealer))

    assert await list_changes() == []


async def test_failed_change_records_nothing(list_changes, admin_client, team):
    response = await patch_user(admin_client, team.leader, phone="9876500011", status="inactive")

    assert_error(response, 422, "successor_required")
    assert await list_changes() == []
