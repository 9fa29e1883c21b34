import pytest

from tests.support.administration import build_assignment, list_field, patch_user
from tests.support.api import assert_error, read_json
from tests.support.concurrency import race_with_transaction
from tyresetu.users.schemas import UserChanges
from tyresetu.users.service import update_user


async def test_omitted_fields_keep_their_values(admin_client, team):
    original = read_json(await admin_client.get(f"/admin/users/{team.expert.id}"))

    updated = read_json(await patch_user(admin_client, team.expert, name="Ramesh Patil"))

    assert updated == {**original, "name": "Ramesh Patil"}


@pytest.mark.parametrize(
    "field", ["phone", "name", "role", "status", "territoryId", "teamLeaderId"]
)
async def test_expert_field_cannot_be_cleared(admin_client, team, field):
    response = await patch_user(admin_client, team.expert, **{field: None})

    assert_error(response, 422, "required", field=field)


async def test_deactivated_user_is_refused_on_the_next_request(admin_client, create_client, team):
    await patch_user(admin_client, team.expert, status="inactive")

    assert_error(await create_client(team.expert).get("/me"), 401, "inactive")


async def test_deactivated_expert_keeps_their_team_leader(admin_client, team):
    response = await patch_user(admin_client, team.expert, status="inactive", teamLeaderId=None)

    assert_error(response, 422, "required", field="teamLeaderId")


async def test_reactivated_user_has_access_again(admin_client, create_client, factory, team):
    await patch_user(admin_client, team.expert, status="inactive")
    await patch_user(admin_client, team.expert, status="active")

    client = create_client(await factory.reload_record(team.expert))
    assert (await client.get("/leads")).status_code == 200


async def test_reactivation_revokes_earlier_tokens(admin_client, create_client, team):
    await patch_user(admin_client, team.expert, status="inactive")
    await patch_user(admin_client, team.expert, status="active")

    assert_error(await create_client(team.expert).get("/me"), 401, "invalid_token")


async def test_phone_change_revokes_tokens(admin_client, create_client, team):
    await patch_user(admin_client, team.dealer, phone="9876500011")

    assert_error(await create_client(team.dealer).get("/me"), 401, "invalid_token")


async def test_unchanged_phone_keeps_tokens(admin_client, create_client, team):
    read_json(await patch_user(admin_client, team.dealer, phone=team.dealer.phone[3:]))

    assert (await create_client(team.dealer).get("/me")).status_code == 200


async def test_duplicate_phone_changes_nothing(admin_client, create_client, team):
    response = await patch_user(admin_client, team.dealer, name="Renamed", phone=team.leader.phone)

    assert_error(response, 409, "duplicate_phone", field="phone")
    assert read_json(await create_client(team.dealer).get("/me"))["name"] == team.dealer.name


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_registration_status_cannot_be_set(admin_client, team, status):
    response = await patch_user(admin_client, team.dealer, status=status)

    assert_error(response, 422, "invalid_value", field="status")


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_only_a_review_activates_a_registration(admin_client, factory, team, status):
    expert = await factory.create_user("expert", status=status)

    response = await patch_user(admin_client, expert, status="active", **build_assignment(team))

    assert_error(response, 409, "registration_not_approved")


async def test_reactivating_an_unassigned_expert_requires_an_assignment(admin_client, factory):
    expert = await factory.create_user("expert", status="pending")
    read_json(await patch_user(admin_client, expert, status="inactive"))

    response = await patch_user(admin_client, expert, status="active")

    assert_error(response, 422, "required", field="territoryId")


async def test_pending_expert_becomes_active_in_another_role(admin_client, factory):
    expert = await factory.create_user("expert", status="pending")

    user = read_json(await patch_user(admin_client, expert, role="dealer"))

    assert (user["role"], user["status"]) == ("dealer", "active")


async def test_dealer_becomes_an_expert_with_an_assignment(admin_client, team):
    response = await patch_user(admin_client, team.dealer, role="expert", **build_assignment(team))

    assert read_json(response).items() >= {"role": "expert", **build_assignment(team)}.items()


async def test_role_of_an_expert_with_a_pending_sale_cannot_change(admin_client, factory, team):
    lead = await factory.create_lead(team.expert, team.dealer, "sale_submitted")
    await factory.create_sale(lead, team.dealer)

    response = await patch_user(admin_client, team.expert, role="team_leader")

    assert_error(response, 409, "expert_has_pending_sale", field="role")


async def test_leads_of_a_former_expert_keep_their_leader(
    admin_client, create_client, factory, team
):
    lead = await factory.create_lead(team.expert)

    user = read_json(await patch_user(admin_client, team.expert, role="dealer", teamLeaderId=None))

    assert user["teamLeaderId"] is None
    assert await list_field(create_client(team.leader), "/leads", "id") == [str(lead.id)]


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"role": "dealer"}])
async def test_last_active_admin_cannot_leave(admin_client, admin, factory, changes):
    await factory.create_user("admin", status="inactive")

    assert_error(await patch_user(admin_client, admin, **changes), 409, "last_admin")


async def test_two_admins_cannot_deactivate_each_other(app, admin_client, admin, factory):
    other_admin = await factory.create_user("admin")

    response = await race_with_transaction(
        app,
        lambda context: update_user(context, other_admin, admin.id, UserChanges(status="inactive")),
        patch_user(admin_client, other_admin, status="inactive"),
    )

    assert_error(response, 409, "last_admin")
