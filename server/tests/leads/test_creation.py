import pytest
from sqlalchemy import select

from tests.support.api import (
    assert_error,
    build_lead_body,
    build_tyre_conditions,
    list_all_items,
    post_lead,
    read_json,
)
from tyresetu.leads.tyre_layouts import FOUR_WHEEL_LAYOUT, TYRE_LAYOUTS
from tyresetu.models import Notification


async def test_lead_is_allotted_to_the_default_dealer(expert_client, team):
    lead = read_json(await post_lead(expert_client))

    assert (lead["status"], lead["dealerId"]) == ("allotted", str(team.dealer.id))


async def test_default_dealer_lists_the_new_lead(expert_client, create_client, team):
    lead = read_json(await post_lead(expert_client))

    items = await list_all_items(create_client(team.dealer), "/leads")

    assert [item["id"] for item in items] == [lead["id"]]


async def test_default_dealer_is_notified(expert_client, team, fetch_all):
    await post_lead(expert_client)

    [notification] = await fetch_all(select(Notification))

    assert (notification.user_id, notification.type) == (team.dealer.id, "lead_allotted")


async def test_default_dealer_needs_no_mapping(expert_client, team, factory):
    unmapped_dealer = await factory.create_user("dealer")
    await factory.update_record(team.territory, default_dealer_id=unmapped_dealer.id)

    assert read_json(await post_lead(expert_client))["dealerId"] == str(unmapped_dealer.id)


async def test_lead_without_default_dealer_enters_the_leader_queue(create_client, team, factory):
    await factory.update_record(team.territory, default_dealer_id=None)
    lead = read_json(await post_lead(create_client(team.expert)))

    queue = await list_all_items(create_client(team.leader), "/leads", needsDealer=True)

    assert [(item["id"], item["status"]) for item in queue] == [(lead["id"], "open")]


async def test_inactive_default_dealer_receives_no_lead(expert_client, team, factory):
    await factory.update_record(team.dealer, status="inactive")

    assert read_json(await post_lead(expert_client))["dealerId"] is None


async def test_timeline_records_creation_and_automatic_allotment(expert_client, team):
    events = read_json(await post_lead(expert_client))["events"]

    assert [(event["type"], event["actorName"], event["dealerName"]) for event in events] == [
        ("created", team.expert.name, None),
        ("allotted", None, team.dealer.name),
    ]


async def test_creation_time_comes_from_the_server_clock(expert_client):
    lead = read_json(await post_lead(expert_client, createdAt="2031-01-01T00:00:00Z"))

    assert lead["createdAt"] == "2026-06-15T06:30:00Z"


async def test_client_cannot_set_the_status(expert_client):
    assert read_json(await post_lead(expert_client, status="won"))["status"] == "allotted"


@pytest.mark.parametrize("photo_url", [None, ""])
async def test_vehicle_photo_is_required(expert_client, photo_url):
    response = await expert_client.post("/leads", json=build_lead_body(photo_url))

    assert_error(response, 422, "required", field="vehiclePhotoUrl")


def test_layouts_have_the_specified_wheel_counts():
    wheel_counts = {
        vehicle_type: [len(set(layout)) for layout in layouts]
        for vehicle_type, layouts in TYRE_LAYOUTS.items()
    }

    assert wheel_counts == {
        "two_wheeler": [2],
        "three_wheeler": [3],
        "car": [4],
        "tractor": [4],
        "lcv": [4, 6],
        "truck": [6, 10, 12, 14, 16, 18, 22],
    }


@pytest.mark.parametrize("vehicle_type", TYRE_LAYOUTS)
async def test_largest_layout_of_each_vehicle_type_is_stored(expert_client, vehicle_type):
    positions = TYRE_LAYOUTS[vehicle_type][-1]

    response = await post_lead(
        expert_client, vehicleType=vehicle_type, tyreConditions=build_tyre_conditions(positions)
    )

    assert [tyre["position"] for tyre in read_json(response)["tyreConditions"]] == positions


@pytest.mark.parametrize(
    "positions",
    [[], FOUR_WHEEL_LAYOUT[:3], [*FOUR_WHEEL_LAYOUT, "front_left"], ["front", "rear"]],
    ids=["none", "missing", "repeated", "other vehicle type"],
)
async def test_positions_must_form_a_layout_of_the_vehicle_type(expert_client, positions):
    response = await post_lead(expert_client, tyreConditions=build_tyre_conditions(positions))

    assert_error(response, 422, "invalid_tyre_positions", field="tyreConditions")


async def test_zero_tread_depth_differs_from_none(expert_client):
    tyres = build_tyre_conditions()
    tyres[0]["treadMm"], tyres[1]["treadMm"] = 0, 80

    lead = read_json(await post_lead(expert_client, tyreConditions=tyres))

    assert [tyre["treadMm"] for tyre in lead["tyreConditions"]] == [0, 80, None, None]


@pytest.mark.parametrize("tread_mm", [-0.1, 81])
async def test_tread_depth_out_of_range_names_the_tyre(expert_client, tread_mm):
    tyres = build_tyre_conditions()
    tyres[2]["treadMm"] = tread_mm

    response = await post_lead(expert_client, tyreConditions=tyres)

    assert_error(response, 422, "out_of_range", field="tyreConditions.2.treadMm")


async def test_tyres_are_counted_by_condition(expert_client):
    tyres = build_tyre_conditions()
    tyres[0]["condition"] = "replace_now"

    lead = read_json(await post_lead(expert_client, tyreConditions=tyres))

    assert lead["tyreConditionCounts"] == {"good": 0, "worn": 3, "damaged": 0, "replaceNow": 1}
