import pytest

from tests.support.administration import build_assignment
from tests.support.api import assert_error, read_json
from tests.support.concurrency import race_with_transaction
from tests.support.sign_in import PHONE, SignInDriver
from tyresetu.users.schemas import UserInput
from tyresetu.users.service import create_user


@pytest.fixture
def post_user(admin_client):
    def post_body(role, **overrides):
        body = {"phone": "98765 00011", "name": "Kavita Rao", "role": role, **overrides}
        return admin_client.post("/admin/users", json=body)

    return post_body


@pytest.mark.parametrize("role", ["team_leader", "dealer", "admin"])
async def test_created_user_signs_in_with_their_role(post_user, create_client, adapters, role):
    await post_user(role)

    result = read_json(await SignInDriver(create_client(), adapters.sms_sender).sign_in(PHONE))

    assert (result["role"], result["status"]) == (role, "active")


async def test_expert_is_created_active_without_a_shop(post_user, team):
    user = read_json(await post_user("expert", **build_assignment(team)))

    assert (user["status"], user["shop"]) == ("active", None)
    assert (user["territoryName"], user["teamLeaderName"]) == (
        team.territory.name,
        team.leader.name,
    )


@pytest.mark.parametrize("field", ["territoryId", "teamLeaderId"])
async def test_expert_requires_an_assignment(post_user, team, field):
    response = await post_user("expert", **build_assignment(team) | {field: None})

    assert_error(response, 422, "required", field=field)


async def test_dealer_is_refused_as_team_leader(post_user, team):
    assignment = build_assignment(team) | {"teamLeaderId": str(team.dealer.id)}

    response = await post_user("expert", **assignment)

    assert_error(response, 422, "invalid_team_leader", field="teamLeaderId")


async def test_only_an_expert_has_a_team_leader(post_user, team):
    response = await post_user("dealer", **build_assignment(team))

    assert_error(response, 422, "invalid_value", field="teamLeaderId")


async def test_duplicate_phone_names_its_owner(post_user, factory):
    owner = await factory.create_user("dealer", phone=PHONE, status="inactive")

    response = await post_user("admin")

    assert_error(response, 409, "duplicate_phone", field="phone", userId=str(owner.id))


async def test_concurrent_creation_with_one_phone_is_a_duplicate(app, post_user):
    body = UserInput(phone=PHONE, name="Shree Tyres", role="dealer")

    response = await race_with_transaction(
        app, lambda context: create_user(context, None, body), post_user("team_leader")
    )

    assert_error(response, 409, "duplicate_phone", field="phone")
