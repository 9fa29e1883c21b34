import pytest

from tests.support.administration import (
    build_assignment,
    build_registration_body,
    find_tables_containing,
    list_field,
    list_stored_files,
    patch_user,
    post_registration_review,
    register_expert,
)
from tests.support.api import assert_error, read_json, upload_file
from tests.support.concurrency import race_with_transaction
from tests.support.sign_in import PHONE, SignInDriver
from tyresetu.account.service import delete_account
from tyresetu.authorization.tokens import Registrant

PERSONAL_VALUES = ["9876500011", "9876500022", "Ramesh", "Patil", "Chinchwad"]


@pytest.fixture
def sign_in_driver(create_client, adapters):
    return SignInDriver(create_client(), adapters.sms_sender)


@pytest.fixture
def client(create_client):
    return create_client(Registrant(PHONE))


@pytest.fixture(params=["pending", "rejected", "active", "inactive"])
async def photo_urls(request, client, admin_client, sign_in_driver, team):
    """Bring `client` to each status by registration; return its replaced and current photo."""
    read_json(await sign_in_driver.sign_in())
    shop = (await register_expert(client))["shop"]
    body = build_registration_body(await upload_file(client), secondaryPhone="9876500022")
    read_json(await client.put("/registrations/me", json=body))
    await client.post("/devices", json={"pushToken": "Ramesh-installation", "platform": "android"})
    if request.param != "pending":
        decision = "reject" if request.param == "rejected" else "approve"
        fields = {"reason": "Ramesh sent a blurred photo", **build_assignment(team)}
        read_json(await post_registration_review(admin_client, shop["id"], decision, **fields))
    if request.param == "inactive":
        path = f"/admin/users/{shop['expertId']}"
        read_json(await admin_client.patch(path, json={"status": "inactive"}))
    return [shop["photoUrl"], body["photoUrl"]]


@pytest.mark.usefixtures("photo_urls")
async def test_no_table_keeps_personal_data(client, fetch_all):
    assert await find_tables_containing(fetch_all, *PERSONAL_VALUES) != []

    assert (await client.delete("/me")).status_code == 204

    assert await find_tables_containing(fetch_all, *PERSONAL_VALUES) == []


async def test_shop_photos_are_deleted(client, settings, photo_urls):
    assert list_stored_files(settings, *photo_urls) != []

    await client.delete("/me")

    assert list_stored_files(settings, *photo_urls) == []


@pytest.mark.usefixtures("photo_urls")
async def test_tokens_are_revoked(client):
    await client.delete("/me")

    assert_error(await client.get("/me"), 401, "invalid_token")


async def test_phone_number_can_register_again(create_client, sign_in_driver, team):
    await create_client(team.expert).delete("/me")

    assert read_json(await sign_in_driver.sign_in(team.expert.phone))["status"] == "unregistered"


async def test_audit_log_keeps_no_phone_number(admin_client, create_client, factory, fetch_all):
    dealer = await factory.create_user("dealer", phone=PHONE)
    await patch_user(admin_client, dealer, phone="9876500022")
    dealer.token_version += 1

    await create_client(dealer).delete("/me")

    assert await find_tables_containing(fetch_all, *PERSONAL_VALUES) == []


async def test_sales_and_points_stay_under_an_anonymous_name(create_client, sales, admin, team):
    sale = await sales.create_approved_sale(recorder=team.expert, quantity=4)

    await create_client(team.expert).delete("/me")

    assert (await sales.get_sale(sale))["expertName"] == "Deleted user"
    assert await sales.get_balance(team.leader) == await sales.get_balance(admin) == 200


async def test_proofs_of_a_sale_stay(create_client, sales, team):
    sale = await sales.create_pending_sale(recorder=team.expert)

    await create_client(team.expert).delete("/me")

    assert (await create_client(team.leader).get(sale["invoiceFileUrl"])).status_code == 200


async def test_leads_of_a_deleted_dealer_enter_the_leader_queue(create_client, factory, team):
    lead = await factory.create_lead(team.expert, team.dealer)

    await create_client(team.dealer).delete("/me")

    ids = await list_field(create_client(team.leader), "/leads", "id", needsDealer=True)
    assert ids == [str(lead.id)]


async def test_leader_with_experts_cannot_be_deleted(create_client, team):
    assert_error(await create_client(team.leader).delete("/me"), 422, "successor_required")


async def test_leader_is_deleted_after_a_team_transfer(admin_client, create_client, factory, team):
    successor = await factory.create_user("team_leader")
    await patch_user(admin_client, team.leader, successorId=str(successor.id))

    assert (await create_client(team.leader).delete("/me")).status_code == 204


async def test_deleted_account_cannot_be_reactivated(admin_client, create_client, team):
    await create_client(team.expert).delete("/me")

    assert_error(await patch_user(admin_client, team.expert, status="active"), 404, "not_found")


async def test_last_admin_cannot_be_deleted(admin_client):
    assert_error(await admin_client.delete("/me"), 409, "last_admin")


async def test_last_two_admins_cannot_both_be_deleted(app, admin_client, factory):
    other_admin = await factory.create_user("admin")

    response = await race_with_transaction(
        app,
        lambda context: delete_account(context, other_admin, other_admin.id),
        admin_client.delete("/me"),
    )

    assert_error(response, 409, "last_admin")
