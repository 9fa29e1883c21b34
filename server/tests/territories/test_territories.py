import pytest

from tests.support.administration import list_field, patch_territory, post_mapping
from tests.support.api import assert_error, post_lead, read_json


@pytest.fixture
def post_territory(admin_client):
    def post_body(**overrides):
        body = {"name": "Pune West", "pointsPerTyre": 50, **overrides}
        return admin_client.post("/admin/territories", json=body)

    return post_body


async def test_territories_are_paged_by_name(post_territory, admin_client):
    await post_territory(name="Pune West")
    await post_territory(name="Nashik")

    names = await list_field(admin_client, "/admin/territories", "name", limit=1)

    assert names == ["Nashik", "Pune West"]


@pytest.mark.parametrize(("search", "expected"), [("PUNE w", ["Pune West"]), ("%", [])])
async def test_search_matches_part_of_the_name(post_territory, admin_client, search, expected):
    await post_territory()

    assert await list_field(admin_client, "/admin/territories", "name", search=search) == expected


async def test_territory_is_created_with_a_default_dealer(post_territory, team):
    territory = read_json(await post_territory(defaultDealerId=str(team.dealer.id)))

    assert territory["defaultDealerName"] == team.dealer.name


async def test_name_is_unique_ignoring_case(post_territory):
    await post_territory(name="Pune West")

    response = await post_territory(name=" pune west")

    assert_error(response, 409, "duplicate_territory_name", field="name")


async def test_rename_cannot_take_the_name_of_another(admin_client, factory, team):
    territory = await factory.create_territory()

    response = await patch_territory(admin_client, territory, name=team.territory.name)

    assert_error(response, 409, "duplicate_territory_name", field="name")


async def test_rename_keeps_the_other_fields(admin_client, team):
    original = read_json(await admin_client.get(f"/admin/territories/{team.territory.id}"))
    name = team.territory.name.upper()

    territory = read_json(await patch_territory(admin_client, team.territory, name=name))

    assert territory == {**original, "name": name}


@pytest.mark.parametrize(
    ("rate", "code"),
    [(-1, "out_of_range"), (10**12, "out_of_range"), (2.5, "invalid_value"), (None, "required")],
)
async def test_invalid_rate_is_refused(admin_client, team, rate, code):
    response = await patch_territory(admin_client, team.territory, pointsPerTyre=rate)

    assert_error(response, 422, code, field="pointsPerTyre")


@pytest.mark.parametrize("rate", [0, 75])
async def test_expert_sees_the_new_rate(admin_client, create_client, team, rate):
    await patch_territory(admin_client, team.territory, pointsPerTyre=rate)

    account = read_json(await create_client(team.expert).get("/me"))

    assert account["territory"]["pointsPerTyre"] == rate


@pytest.mark.parametrize(("role", "status"), [("team_leader", "active"), ("dealer", "inactive")])
async def test_default_must_be_an_active_dealer(post_territory, factory, role, status):
    user = await factory.create_user(role, status=status)

    response = await post_territory(defaultDealerId=str(user.id))

    assert_error(response, 422, "invalid_dealer", field="defaultDealerId")


async def test_cleared_default_leaves_new_leads_open(admin_client, create_client, team):
    await patch_territory(admin_client, team.territory, defaultDealerId=None)

    assert read_json(await post_lead(create_client(team.expert)))["status"] == "open"


async def test_leaders_without_a_mapping_to_the_default_are_listed(admin_client, factory, team):
    await factory.create_user("team_leader", name="In territory", territory_id=team.territory.id)
    await factory.create_user("team_leader", name="Unrelated")
    leader = await factory.create_user("team_leader", name="With experts in territory")
    for _ in range(2):
        await factory.create_expert(leader, territory_id=team.territory.id)

    [leaders] = await list_field(admin_client, "/admin/territories", "unmappedTeamLeaders")

    assert [leader["name"] for leader in leaders] == ["In territory", "With experts in territory"]


async def test_setup_status_follows_each_step(admin_client, factory):
    async def list_completed_steps():
        status = read_json(await admin_client.get("/admin/setup"))
        return [step for step, is_complete in status.items() if is_complete]

    steps = ["hasTerritory", "hasTeamLeader", "hasDealer", "hasDealerMapping", "hasDefaultDealer"]
    assert await list_completed_steps() == []
    territory = await factory.create_territory()
    assert await list_completed_steps() == steps[:1]
    leader = await factory.create_user("team_leader")
    assert await list_completed_steps() == steps[:2]
    dealer = await factory.create_user("dealer")
    assert await list_completed_steps() == steps[:3]
    await post_mapping(admin_client, leader, dealer)
    assert await list_completed_steps() == steps[:4]
    await patch_territory(admin_client, territory, defaultDealerId=str(dealer.id))
    assert await list_completed_steps() == steps
