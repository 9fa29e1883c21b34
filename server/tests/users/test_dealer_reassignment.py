import pytest

from tests.support.administration import list_field, patch_territory, patch_user
from tests.support.api import (
    assert_error,
    build_lead_body,
    get_lead,
    post_lead,
    read_json,
    upload_file,
)
from tests.support.concurrency import race_with_transaction
from tyresetu.leads.schemas import LeadInput
from tyresetu.leads.service import create_lead
from tyresetu.users.schemas import UserChanges
from tyresetu.users.service import update_user


@pytest.fixture(params=[{"status": "inactive"}, {"role": "team_leader"}], ids=["status", "role"])
def remove_dealer(request, admin_client, team):
    async def patch_dealer():
        return read_json(await patch_user(admin_client, team.dealer, **request.param))

    return patch_dealer


@pytest.fixture
def deactivate_in_transaction(admin, team):
    changes = UserChanges(status="inactive")
    return lambda context: update_user(context, admin, team.dealer.id, changes)


async def test_mappings_and_defaults_are_cleared(remove_dealer):
    dealer = await remove_dealer()

    assert (dealer["mappingCount"], dealer["defaultTerritoryCount"]) == (0, 0)


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("allotted", "open"), ("in_progress", "in_progress"), ("sale_submitted", "sale_submitted")],
)
async def test_open_lead_enters_the_leader_queue(
    remove_dealer, create_client, factory, team, status, expected_status
):
    await factory.create_lead(team.expert, team.dealer, status)
    await factory.create_lead(team.expert, await factory.create_mapped_dealer(team.leader))

    await remove_dealer()

    statuses = await list_field(create_client(team.leader), "/leads", "status", needsDealer=True)
    assert statuses == [expected_status]


async def test_removal_is_on_the_timeline(remove_dealer, admin_client, admin, factory, team, clock):
    lead = await factory.create_lead(team.expert, team.dealer)
    clock.advance(hours=1)

    await remove_dealer()

    detail = await get_lead(admin_client, lead.id)
    [event] = detail["events"]
    assert (event["type"], event["actorName"]) == ("dealer_removed", admin.name)
    assert event["createdAt"] == detail["updatedAt"] != detail["createdAt"]


async def test_closed_lead_keeps_its_dealer(remove_dealer, admin_client, factory, team):
    lead = await factory.create_lead(team.expert, team.dealer, "won")

    await remove_dealer()

    assert (await get_lead(admin_client, lead.id))["dealerId"] == str(team.dealer.id)


async def test_pending_sale_still_earns_points(remove_dealer, sales):
    sale = await sales.create_pending_sale(quantity=4)
    await remove_dealer()

    await sales.post_review(sale)

    assert await sales.get_balance() == 200


async def test_lead_created_during_a_deactivation_gets_no_dealer(
    app, deactivate_in_transaction, create_client, team
):
    response = await race_with_transaction(
        app, deactivate_in_transaction, post_lead(create_client(team.expert))
    )

    assert read_json(response)["dealerId"] is None


async def test_removal_during_lead_creation_includes_that_lead(
    app, remove_dealer, create_client, team
):
    client = create_client(team.expert)
    body = LeadInput(**build_lead_body(await upload_file(client)))

    await race_with_transaction(
        app, lambda context: create_lead(context, team.expert, body), remove_dealer()
    )

    assert (await get_lead(client, body.id))["dealerId"] is None


async def test_dealer_being_deactivated_cannot_become_a_default(
    app, deactivate_in_transaction, admin_client, factory, team
):
    territory = await factory.create_territory()

    response = await race_with_transaction(
        app,
        deactivate_in_transaction,
        patch_territory(admin_client, territory, defaultDealerId=str(team.dealer.id)),
    )

    assert_error(response, 422, "invalid_dealer", field="defaultDealerId")
