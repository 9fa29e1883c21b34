import asyncio

import pytest

from tests.support.api import (
    assert_error,
    build_tyre_conditions,
    get_lead,
    post_follow_up,
    read_json,
)
from tyresetu.media.urls import build_media_url


@pytest.fixture
def patch_lead(leader_client, lead):
    async def send_changes(**changes):
        return await leader_client.patch(f"/leads/{lead.id}", json=changes)

    return send_changes


async def close_lead(client, lead, reason="Bought elsewhere"):
    return await client.post(f"/leads/{lead.id}/closure", json={"reason": reason})


async def test_concurrent_edits_of_different_fields_are_both_kept(patch_lead, leader_client, lead):
    await asyncio.gather(patch_lead(makeModel="Swift"), patch_lead(notes="Call after 6"))

    detail = await get_lead(leader_client, lead.id)

    assert (detail["makeModel"], detail["notes"]) == ("Swift", "Call after 6")


async def test_null_clears_an_optional_field(patch_lead):
    await patch_lead(notes="Call after 6")

    assert read_json(await patch_lead(notes=None))["notes"] is None


async def test_null_cannot_clear_a_required_field(patch_lead):
    assert_error(await patch_lead(customerName=None), 422, "required", field="customerName")


async def test_edited_lead_is_found_by_its_new_name(patch_lead, leader_client):
    await patch_lead(customerName="Farida Khan")

    assert len(read_json(await leader_client.get("/leads?search=farida"))["items"]) == 1


async def test_unchanged_values_write_no_event(patch_lead, lead):
    response = await patch_lead(
        category=lead.category, vehiclePhotoUrl=build_media_url(lead.vehicle_photo_id)
    )

    assert read_json(response)["events"] == []


async def test_category_change_is_a_timeline_event(patch_lead):
    [event] = read_json(await patch_lead(category="cold"))["events"]

    assert (event["type"], event["category"]) == ("category_changed", "cold")


async def test_vehicle_type_cannot_change_without_its_tyres(patch_lead):
    response = await patch_lead(vehicleType="two_wheeler")

    assert_error(response, 422, "invalid_tyre_positions", field="tyreConditions")


async def test_vehicle_type_changes_with_its_tyres(patch_lead):
    tyres = build_tyre_conditions(["front", "rear"])

    detail = read_json(await patch_lead(vehicleType="two_wheeler", tyreConditions=tyres))

    assert (detail["vehicleType"], len(detail["tyreConditions"])) == ("two_wheeler", 2)


async def test_closing_stores_the_reason_and_time(dealer_client, lead):
    detail = read_json(await close_lead(dealer_client, lead))

    assert (detail["status"], detail["lostReason"], detail["closedAt"]) == (
        "lost",
        "Bought elsewhere",
        "2026-06-15T06:30:00Z",
    )


async def test_closing_needs_a_reason(dealer_client, lead):
    assert_error(await close_lead(dealer_client, lead, " "), 422, "required", field="reason")


async def test_closing_cancels_the_reminder(dealer_client, expert_client, lead, list_reminders):
    await post_follow_up(dealer_client, lead.id, nextDate="2026-06-20")

    detail = read_json(await close_lead(expert_client, lead))

    assert (detail["nextFollowUpDate"], await list_reminders()) == (None, [])


@pytest.mark.parametrize(
    ("status", "code"),
    [("sale_submitted", "sale_already_submitted"), ("won", "lead_closed"), ("lost", "lead_closed")],
)
async def test_refused_closing_names_the_cause(expert_client, team, factory, status, code):
    lead = await factory.create_lead(team.expert, status=status)

    assert_error(await close_lead(expert_client, lead), 409, code)


async def test_won_lead_cannot_be_reopened(leader_client, team, factory):
    lead = await factory.create_lead(team.expert, status="won")

    assert_error(await leader_client.post(f"/leads/{lead.id}/reopening"), 409, "lead_not_lost")


class TestOwnLostLeadOfAPromotedExpert:
    @pytest.fixture
    async def lead(self, team, factory):
        lead = await factory.create_lead(team.expert, status="lost")
        await factory.update_record(team.expert, role="team_leader", team_leader_id=team.expert.id)
        return lead

    async def test_offers_no_action(self, expert_client, lead):
        assert (await get_lead(expert_client, lead.id))["allowedActions"] == []

    async def test_cannot_be_reopened(self, expert_client, lead):
        assert_error(await expert_client.post(f"/leads/{lead.id}/reopening"), 403, "forbidden")


class TestReopening:
    @pytest.fixture
    async def reopen_lead(self, leader_client, lead):
        async def post_reopening():
            return read_json(await leader_client.post(f"/leads/{lead.id}/reopening"))

        await close_lead(leader_client, lead)
        return post_reopening

    async def test_clears_the_reason_and_closing_time(self, reopen_lead):
        detail = await reopen_lead()

        assert (detail["lostReason"], detail["closedAt"]) == (None, None)

    async def test_keeps_the_reason_in_the_timeline(self, reopen_lead):
        assert (await reopen_lead())["events"][0]["reason"] == "Bought elsewhere"

    async def test_returns_the_lead_to_its_dealer(self, reopen_lead, team):
        detail = await reopen_lead()

        assert (detail["status"], detail["dealerId"]) == ("allotted", str(team.dealer.id))

    async def test_queues_the_lead_if_its_dealer_is_inactive(self, reopen_lead, team, factory):
        await factory.update_record(team.dealer, status="inactive")

        detail = await reopen_lead()

        assert (detail["status"], detail["dealerId"]) == ("open", None)
