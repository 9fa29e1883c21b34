"""Revocation reaches every device, including one whose outbox is not empty."""

import pytest
from sqlalchemy import select

from tests.support.administration import patch_user
from tests.support.api import assert_error, build_lead_body, read_json, upload_file
from tests.support.sign_in import PHONE, SignInDriver
from tyresetu.models import Lead


@pytest.fixture
def client(create_client, team):
    return create_client(team.expert)


@pytest.fixture
async def queued_lead(client):
    return build_lead_body(await upload_file(client))


@pytest.fixture(params=["sign_out", "phone_change"])
def revoke_and_sign_in(request, client, create_client, admin_client, adapters, team):
    async def replace_token():
        if request.param == "sign_out":
            phone = team.expert.phone
            await create_client(team.expert).post("/auth/sign-out")
        else:
            phone = PHONE
            await patch_user(admin_client, team.expert, phone=phone)
        # The app keeps an entry after a 401, and marks it as failed after most other 4xx.
        assert_error(await client.post("/leads", json={}), 401, "invalid_token")
        response = await SignInDriver(client, adapters.sms_sender).sign_in(phone)
        client.headers["Authorization"] = f"Bearer {read_json(response)['token']}"

    return replace_token


async def test_earlier_upload_can_be_attached(revoke_and_sign_in, client, queued_lead):
    await revoke_and_sign_in()

    lead = read_json(await client.post("/leads", json=queued_lead))

    assert lead["vehiclePhotoUrl"] == queued_lead["vehiclePhotoUrl"]


async def test_earlier_request_is_still_a_replay(
    revoke_and_sign_in, client, queued_lead, fetch_all
):
    read_json(await client.post("/leads", json=queued_lead))
    await revoke_and_sign_in()

    response = await client.post("/leads", json=queued_lead)

    assert (response.status_code, len(await fetch_all(select(Lead)))) == (201, 1)
