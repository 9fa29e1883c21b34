from uuid import UUID, uuid4

import pytest

from tests.support.administration import build_assignment, list_field, post_registration_review
from tests.support.api import assert_error, list_all_items, post_lead, read_json
from tests.support.concurrency import race_with_transaction
from tests.support.sign_in import PHONE
from tyresetu.registrations.schemas import RegistrationReviewInput
from tyresetu.registrations.service import review_registration


@pytest.fixture
def approve_shop(admin_client, team, shop):
    def post_approval(**overrides):
        fields = build_assignment(team) | overrides
        return post_registration_review(admin_client, shop["id"], "approve", **fields)

    return post_approval


@pytest.fixture
def reject_shop(admin_client, shop):
    def post_rejection(reason):
        return post_registration_review(admin_client, shop["id"], "reject", reason=reason)

    return post_rejection


async def test_pending_registrations_are_listed_oldest_first(admin_client, factory, clock):
    for shop_name, status in [("Z", "pending"), ("M", "rejected"), ("A", "pending")]:
        expert = await factory.create_user("expert", status=status)
        await factory.create_shop(expert, shop_name=shop_name)
        clock.advance(minutes=1)

    assert await list_field(admin_client, "/admin/registrations", "shopName", limit=1) == ["Z", "A"]


@pytest.mark.parametrize(
    ("search", "is_match"),
    [("tyre works", True), ("RAMESH", True), ("98765 00011", True), ("४११०१९", True), ("%", False)],
)
async def test_search_covers_shop_owner_phone_and_pincode(admin_client, shop, search, is_match):
    ids = await list_field(admin_client, "/admin/registrations", "id", search=search)

    assert ids == ([shop["id"]] if is_match else [])


async def test_admin_sees_the_shop_with_phone_and_status(admin_client, shop):
    registration = read_json(await admin_client.get(f"/admin/registrations/{shop['id']}"))

    assert registration == {**shop, "phone": PHONE, "status": "pending"}


async def test_first_lead_after_approval_reaches_the_default_dealer(
    approve_shop, registrant_client, team
):
    await approve_shop()

    assert read_json(await post_lead(registrant_client))["dealerId"] == str(team.dealer.id)


async def test_approval_notifies_the_expert(approve_shop, registrant_client):
    await approve_shop()

    types = await list_field(registrant_client, "/notifications", "type")

    assert types == ["registration_approved"]


@pytest.mark.parametrize("field", ["territoryId", "teamLeaderId"])
async def test_approval_requires_an_assignment(approve_shop, field):
    assert_error(await approve_shop(**{field: None}), 422, "required", field=field)


async def test_approval_refuses_an_unknown_territory(approve_shop):
    response = await approve_shop(territoryId=str(uuid4()))

    assert_error(response, 422, "invalid_territory", field="territoryId")


@pytest.mark.parametrize(("role", "status"), [("dealer", "active"), ("team_leader", "inactive")])
async def test_approval_requires_an_active_team_leader(approve_shop, factory, role, status):
    user = await factory.create_user(role, status=status)

    response = await approve_shop(teamLeaderId=str(user.id))

    assert_error(response, 422, "invalid_team_leader", field="teamLeaderId")


@pytest.mark.parametrize("reason", [None, "", " \u200b"])
async def test_rejection_requires_a_reason(reject_shop, reason):
    assert_error(await reject_shop(reason), 422, "required", field="reason")


async def test_rejected_expert_sees_the_reason(reject_shop, registrant_client):
    await reject_shop("Blurred")

    account = read_json(await registrant_client.get("/me"))

    assert (account["status"], account["shop"]["rejectionReason"]) == ("rejected", "Blurred")


async def test_rejection_notifies_the_expert(reject_shop, registrant_client):
    await reject_shop("Blurred")

    [item] = await list_all_items(registrant_client, "/notifications")

    assert (item["type"], item["params"]["reason"]) == ("registration_rejected", "Blurred")


async def test_later_of_two_concurrent_decisions_changes_nothing(
    app, approve_shop, registrant_client, factory, shop
):
    other_admin = await factory.create_user("admin")
    rejection = RegistrationReviewInput(decision="reject", reason="Blurred")

    response = await race_with_transaction(
        app,
        lambda context: review_registration(context, other_admin, UUID(shop["id"]), rejection),
        approve_shop(),
    )

    assert_error(response, 409, "registration_already_reviewed", status="rejected")
    assert read_json(await registrant_client.get("/me"))["teamLeaderId"] is None
    assert len(await list_all_items(registrant_client, "/notifications")) == 1
