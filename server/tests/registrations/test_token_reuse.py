"""A registration token may repeat its submission until the account's tokens are revoked."""

import asyncio

import pytest
from sqlalchemy import select

from tests.support.administration import (
    build_assignment,
    build_registration_body,
    patch_user,
    post_registration,
    post_registration_review,
    register_expert,
)
from tests.support.api import assert_error, post_file, read_json, upload_file
from tests.support.files import build_photo
from tests.support.sign_in import PHONE
from tyresetu.authorization.tokens import Registrant
from tyresetu.models import Shop, User


@pytest.fixture
async def body(registrant_client):
    return build_registration_body(await upload_file(registrant_client))


@pytest.fixture
async def expert(registrant_client, body, fetch_all):
    """The submitted registration's user. `registrant_client` keeps the registration token."""
    read_json(await registrant_client.post("/registrations", json=body))
    [user] = await fetch_all(select(User).filter_by(phone=PHONE))
    return user


@pytest.fixture
async def shop(create_client, expert):
    return read_json(await create_client(expert).get("/me"))["shop"]


@pytest.fixture(params=["sign_out", "deletion", "phone_change"])
def revoke_tokens(request, create_client, admin_client, expert):
    return {
        "sign_out": lambda: create_client(expert).post("/auth/sign-out"),
        "deletion": lambda: create_client(expert).delete("/me"),
        "phone_change": lambda: patch_user(admin_client, expert, phone="9876500022"),
    }[request.param]


async def test_repeated_submission_updates_the_same_registration(registrant_client, shop):
    account = await register_expert(registrant_client, shopName="Om Tyres")

    assert (account["shop"]["id"], account["shop"]["shopName"]) == (shop["id"], "Om Tyres")


async def test_repeated_submission_keeps_an_approved_shop(
    registrant_client, admin_client, team, shop
):
    await post_registration_review(admin_client, shop["id"], "approve", **build_assignment(team))

    account = await register_expert(registrant_client, shopName="Om Tyres")

    assert (account["status"], account["shop"]) == ("active", shop)


async def test_simultaneous_submissions_create_one_shop(registrant_client, body, fetch_all):
    responses = await asyncio.gather(
        *(registrant_client.post("/registrations", json=body) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert len(await fetch_all(select(Shop))) == 1


async def test_token_does_not_open_an_account_that_an_admin_created(registrant_client, factory):
    await factory.create_user("admin", phone=PHONE)

    assert_error(await post_registration(registrant_client), 409, "already_registered")


@pytest.mark.usefixtures("expert")
async def test_token_does_not_open_an_account_that_another_token_created(create_client):
    response = await post_registration(create_client(Registrant(PHONE)))

    assert_error(response, 409, "already_registered")


async def test_token_does_not_open_a_promoted_account(registrant_client, admin_client, expert):
    await patch_user(admin_client, expert, role="admin")

    assert_error(await post_registration(registrant_client), 409, "already_registered")


async def test_revoked_token_cannot_register(revoke_tokens, registrant_client, body):
    await revoke_tokens()

    assert_error(await registrant_client.post("/registrations", json=body), 401, "invalid_token")


async def test_revoked_token_cannot_upload(revoke_tokens, registrant_client):
    await revoke_tokens()

    assert_error(await post_file(registrant_client, build_photo()), 401, "invalid_token")


async def test_token_expires_after_one_day(registrant_client, body, clock):
    clock.advance(days=1)

    assert_error(await registrant_client.post("/registrations", json=body), 401, "invalid_token")
