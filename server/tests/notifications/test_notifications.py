from dataclasses import replace
from uuid import UUID

import pytest
from sqlalchemy import select

from dev.fake_push_service import FakePushService, SentNotification
from tests.support.administration import list_field
from tests.support.api import list_all_items, post_follow_up, post_lead, read_json
from tyresetu.models import Device
from tyresetu.notifications.push_service import NotificationPayload


@pytest.fixture
def client(create_client, team):
    return create_client(team.dealer)


@pytest.fixture
async def notification_ids(create_client, team, clock):
    """Two notifications of the team's dealer, newest first."""
    for customer_name in ["Anita Deshmukh", "Gurpreet Singh"]:
        await post_lead(create_client(team.expert), customerName=customer_name)
        clock.advance(seconds=1)
    return await list_field(create_client(team.dealer), "/notifications", "id")


async def get_unread_count(client):
    return read_json(await client.get("/notifications", params={"limit": 1}))["unreadCount"]


@pytest.mark.usefixtures("notification_ids")
async def test_notifications_are_paged_newest_first(client):
    params = await list_field(client, "/notifications", "params", limit=1)

    assert [values["customerName"] for values in params] == ["Gurpreet Singh", "Anita Deshmukh"]


async def test_notification_has_no_customer_phone(client, create_client, team):
    lead = read_json(await post_lead(create_client(team.expert), customerPhone="9876500011"))

    response = await client.get("/notifications")

    assert lead["id"] in response.text
    assert "9876500011" not in response.text


@pytest.mark.usefixtures("notification_ids")
async def test_notifications_of_others_are_not_listed(admin_client):
    page = read_json(await admin_client.get("/notifications"))

    assert page == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_acknowledgement_ends_delivery(client, notification_ids):
    newer_id, older_id = notification_ids

    await client.post("/notifications/acknowledgements", json={"ids": [older_id]})

    assert await list_field(client, "/notifications", "id", isAcknowledged=False) == [newer_id]
    assert await list_field(client, "/notifications", "id", isAcknowledged=True) == [older_id]


async def test_acknowledged_notification_stays_unread(client, notification_ids):
    await client.post("/notifications/acknowledgements", json={"ids": notification_ids})

    assert await get_unread_count(client) == 2


async def test_reading_one_lowers_the_unread_count(client, notification_ids):
    await client.post("/notifications/reads", json={"ids": notification_ids[:1]})

    assert await get_unread_count(client) == 1


@pytest.mark.usefixtures("notification_ids")
@pytest.mark.parametrize(("ids", "expected_count"), [(None, 0), ([], 2)])
async def test_only_null_ids_mark_everything_read(client, ids, expected_count):
    await client.post("/notifications/reads", json={"ids": ids})

    assert await get_unread_count(client) == expected_count


async def test_reading_also_acknowledges(client, notification_ids):
    await client.post("/notifications/reads", json={"ids": None})

    assert await list_field(client, "/notifications", "id", isAcknowledged=True) == notification_ids


@pytest.mark.parametrize("path", ["/notifications/acknowledgements", "/notifications/reads"])
async def test_another_user_cannot_end_delivery(client, admin_client, notification_ids, path):
    await admin_client.post(path, json={"ids": notification_ids})

    assert len(await list_all_items(client, "/notifications", isAcknowledged=False)) == 2


async def test_installation_belongs_to_its_latest_user(client, admin_client, admin, fetch_all):
    for user_client in (client, admin_client):
        await user_client.post("/devices", json={"pushToken": "shared", "platform": "android"})

    assert await fetch_all(select(Device.user_id)) == [admin.id]


async def test_own_upcoming_reminders_are_paged_nearest_first(client, create_client, factory, team):
    for author, due_date in [
        (team.dealer, "2026-06-20"),
        (team.dealer, "2026-06-15"),
        (team.dealer, "2026-06-14"),
        (team.expert, "2026-06-16"),
    ]:
        lead = await factory.create_lead(team.expert, team.dealer)
        await post_follow_up(create_client(author), lead.id, nextDate=due_date)

    due_dates = await list_field(client, "/reminders", "dueDate", limit=1)

    assert due_dates == ["2026-06-15", "2026-06-20"]


async def test_services_notify_through_the_injected_service(app, adapters, create_client, team):
    push_service = FakePushService()
    app.state.adapters = replace(adapters, push_service=push_service)

    lead = read_json(await post_lead(create_client(team.expert)))

    payload = NotificationPayload(lead_id=UUID(lead["id"]), customer_name=lead["customerName"])
    assert push_service.sent_notifications == [
        SentNotification(team.dealer.id, "lead_allotted", payload)
    ]
