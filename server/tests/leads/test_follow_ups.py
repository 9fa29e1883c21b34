import pytest

from tests.support.api import assert_error, get_lead, post_follow_up, read_json


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("open", "open"),
        ("allotted", "in_progress"),
        ("in_progress", "in_progress"),
        ("sale_submitted", "sale_submitted"),
        ("won", "won"),
        ("lost", "lost"),
    ],
)
async def test_follow_up_is_appended_in_any_status(
    expert_client, team, factory, status, expected_status
):
    lead = await factory.create_lead(team.expert, status=status)

    follow_up = read_json(await post_follow_up(expert_client, lead.id))

    detail = await get_lead(expert_client, lead.id)
    assert (detail["status"], detail["followUps"]) == (expected_status, [follow_up])


async def test_only_the_first_follow_up_is_a_timeline_event(dealer_client, lead):
    await post_follow_up(dealer_client, lead.id)
    await post_follow_up(dealer_client, lead.id)

    events = (await get_lead(dealer_client, lead.id))["events"]

    assert [event["type"] for event in events] == ["follow_up_started"]


@pytest.mark.parametrize("next_date", ["2026-06-17", "2026-06-01", None])
async def test_latest_follow_up_sets_the_due_date(dealer_client, lead, next_date):
    await post_follow_up(dealer_client, lead.id, nextDate="2026-06-20")
    await post_follow_up(dealer_client, lead.id, nextDate=next_date)

    assert (await get_lead(dealer_client, lead.id))["nextFollowUpDate"] == next_date


async def test_latest_author_gets_the_reminder(create_client, team, lead, list_reminders):
    await post_follow_up(create_client(team.dealer), lead.id, nextDate="2026-06-20")
    await post_follow_up(create_client(team.leader), lead.id, nextDate="2026-06-18")

    assert await list_reminders() == [(team.leader.id, "2026-06-18")]


async def test_follow_up_without_a_date_cancels_the_reminder(dealer_client, lead, list_reminders):
    await post_follow_up(dealer_client, lead.id, nextDate="2026-06-20")
    await post_follow_up(dealer_client, lead.id)

    assert await list_reminders() == []


async def test_late_follow_up_on_a_closed_lead_sets_no_reminder(
    expert_client, team, factory, list_reminders
):
    lead = await factory.create_lead(team.expert, status="lost")

    response = await post_follow_up(expert_client, lead.id, nextDate="2026-06-20")

    assert (response.status_code, await list_reminders()) == (201, [])


@pytest.mark.parametrize("next_date", ["2026-02-30", "20/06/2026", "9999-12-31"])
async def test_invalid_next_date_is_refused(dealer_client, lead, next_date):
    response = await post_follow_up(dealer_client, lead.id, nextDate=next_date)

    assert_error(response, 422, "invalid_date", field="nextDate")
