from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.api import assert_error, build_lead_body, post_lead, read_json, upload_file
from tests.support.files import build_pdf
from tyresetu.media.urls import build_media_url
from tyresetu.models import Media


@pytest.mark.parametrize(
    "url", [build_media_url(uuid4()), "https://other.example/a.jpg", "/media/../me"], ids=range(3)
)
async def test_url_that_was_never_uploaded_is_a_field_error(create_client, team, url):
    response = await create_client(team.expert).post("/leads", json=build_lead_body(url))

    assert_error(response, 422, "media_not_found", field="vehiclePhotoUrl")


async def test_upload_of_another_user_is_a_field_error(create_client, team):
    url = await upload_file(create_client(team.dealer))

    response = await create_client(team.expert).post("/leads", json=build_lead_body(url))

    assert_error(response, 422, "media_not_found", field="vehiclePhotoUrl")


async def test_pdf_is_not_a_vehicle_photo(create_client, team):
    client = create_client(team.expert)

    response = await post_lead(client, vehiclePhotoUrl=await upload_file(client, build_pdf()))

    assert_error(response, 422, "photo_required", field="vehiclePhotoUrl")


async def test_replaced_photo_becomes_unattached(create_client, team, factory, fetch_all):
    client = create_client(team.expert)
    lead = await factory.create_lead(team.expert)

    await client.patch(f"/leads/{lead.id}", json={"vehiclePhotoUrl": await upload_file(client)})

    unattached_ids = await fetch_all(select(Media.id).where(Media.attached_at.is_(None)))
    assert unattached_ids == [lead.vehicle_photo_id]


async def test_replaced_photo_stays_attached_to_another_lead(create_client, team, fetch_all):
    client = create_client(team.expert)
    lead = read_json(await post_lead(client))
    await client.post("/leads", json=build_lead_body(lead["vehiclePhotoUrl"]))

    await client.patch(f"/leads/{lead['id']}", json={"vehiclePhotoUrl": await upload_file(client)})

    assert await fetch_all(select(Media.id).where(Media.attached_at.is_(None))) == []
