from datetime import datetime

import pytest
from sqlalchemy import select

from tests.support.administration import (
    build_assignment,
    build_registration_body,
    post_registration_review,
)
from tests.support.api import assert_error, read_json, upload_file
from tyresetu.media.urls import parse_media_id
from tyresetu.models import Media


@pytest.fixture
async def put_registration(registrant_client, admin_client, shop):
    """Reject the registration and return a function that submits it again."""
    read_json(await post_registration_review(admin_client, shop["id"], "reject", reason="Blurred"))

    async def resubmit_shop(**overrides):
        body = build_registration_body(shop["photoUrl"], **overrides)
        return await registrant_client.put("/registrations/me", json=body)

    return resubmit_shop


async def test_resubmission_makes_the_expert_pending_again(put_registration):
    account = read_json(await put_registration())

    assert (account["status"], account["shop"]["rejectionReason"]) == ("pending", None)


async def test_resubmission_saves_the_edits(put_registration):
    account = read_json(await put_registration(ownerName="Suresh Patil", pincode="411020"))

    assert (account["name"], account["shop"]["pincode"]) == ("Suresh Patil", "411020")


async def test_resubmission_resets_the_submission_time(put_registration, clock):
    clock.advance(hours=2)

    account = read_json(await put_registration())

    assert datetime.fromisoformat(account["shop"]["submittedAt"]) == clock()


async def test_resubmission_can_be_repeated(put_registration, clock):
    account = read_json(await put_registration())
    clock.advance(minutes=1)

    assert read_json(await put_registration()) == account


async def test_replaced_photo_is_detached(put_registration, registrant_client, shop, fetch_all):
    await put_registration(photoUrl=await upload_file(registrant_client))

    unattached_ids = await fetch_all(select(Media.id).where(Media.attached_at.is_(None)))

    assert unattached_ids == [parse_media_id(shop["photoUrl"])]


async def test_approved_shop_cannot_be_replaced(put_registration, admin_client, team, shop):
    await put_registration()
    await post_registration_review(admin_client, shop["id"], "approve", **build_assignment(team))

    assert_error(await put_registration(shopName="Om Tyres"), 403, "forbidden")
