import pytest

from tests.support.administration import list_field, patch_user
from tests.support.api import read_json


@pytest.fixture
def list_names(admin_client):
    return lambda **params: list_field(admin_client, "/admin/users", "name", **params)


@pytest.fixture
def get_user(admin_client):
    async def get_detail(user):
        return read_json(await admin_client.get(f"/admin/users/{user.id}"))

    return get_detail


async def test_users_of_a_role_are_paged_by_name(list_names, factory):
    for name in ["Shree Tyres", "Highway Wheels", "Shree Tyres"]:
        await factory.create_user("dealer", name=name)

    names = await list_names(role="dealer", limit=1)

    assert names == ["Highway Wheels", "Shree Tyres", "Shree Tyres"]


async def test_status_filter(list_names, factory):
    dealer = await factory.create_user("dealer", status="inactive")

    assert await list_names(status="inactive") == [dealer.name]


async def test_territory_filter(list_names, factory, team):
    await factory.create_team()

    names = await list_names(territoryId=str(team.territory.id))

    assert set(names) == {team.leader.name, team.dealer.name, team.expert.name}


@pytest.mark.parametrize("search", ["highway whe", "+91 98765-00011"])
async def test_search_finds_the_edited_name_and_phone(list_names, admin_client, team, search):
    await patch_user(admin_client, team.dealer, name="Highway Wheels", phone="9876500011")

    assert await list_names(search=search) == ["Highway Wheels"]


async def test_deleted_account_is_not_listed(list_names, create_client, team):
    await create_client(team.expert).delete("/me")

    assert await list_names(role="expert") == []


@pytest.mark.parametrize(
    ("member", "expected_counts"),
    [
        (
            "leader",
            {"expertCount": 1, "mappingCount": 1, "openLeadCount": 2, "pendingSaleCount": 1},
        ),
        ("dealer", {"mappingCount": 1, "openLeadCount": 1, "defaultTerritoryCount": 1}),
        ("expert", {"openLeadCount": 2, "pendingSaleCount": 1}),
    ],
)
async def test_detail_counts_what_a_deactivation_affects(
    get_user, factory, team, member, expected_counts
):
    other_team = await factory.create_team()
    await factory.create_lead(other_team.expert, other_team.dealer)
    await factory.create_lead(team.expert)
    await factory.create_lead(team.expert, team.dealer, "lost")
    lead = await factory.create_lead(team.expert, team.dealer, "sale_submitted")
    await factory.create_sale(lead, team.expert)

    user = await get_user(getattr(team, member))

    counts = {name: value for name, value in user.items() if name.endswith("Count") and value}
    assert counts == expected_counts


@pytest.mark.parametrize(("other_status", "expected"), [("inactive", True), ("active", False)])
async def test_detail_marks_the_last_active_admin(get_user, factory, admin, other_status, expected):
    await factory.create_user("admin", status=other_status)

    assert (await get_user(admin))["isLastAdmin"] is expected
