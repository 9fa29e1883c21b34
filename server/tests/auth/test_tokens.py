import jwt
import pytest

from tests.support.api import assert_error, read_json


@pytest.fixture
def client(create_client, team):
    return create_client(team.expert)


async def test_token_expires_after_sixty_days(client, clock):
    clock.advance(days=60)

    assert_error(await client.get("/leads"), 401, "invalid_token")


async def test_renewed_token_lasts_another_sixty_days(client, clock):
    clock.advance(days=59)
    token = read_json(await client.post("/auth/token"))["token"]
    clock.advance(days=59)

    response = await client.get("/leads", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/sign-out")

    assert_error(await client.get("/leads"), 401, "invalid_token")


async def test_deactivation_applies_to_the_next_request(client, team, factory, settings):
    await factory.update_record(team.expert, status="inactive")

    response = await client.get("/leads")

    assert_error(response, 401, "inactive", supportContact=settings.support_contact)


async def test_role_change_applies_to_the_next_request(client, team, factory):
    lead = await factory.create_lead(team.expert)

    await factory.update_record(team.expert, role="dealer")

    assert_error(await client.get(f"/leads/{lead.id}"), 404, "not_found")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
async def test_token_without_our_signature_is_refused(client, key, algorithm):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"

    assert_error(await client.get("/leads"), 401, "invalid_token")


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xff"])
async def test_malformed_authorization_header_is_refused(create_client, header):
    response = await create_client().get("/leads", headers={b"Authorization": header})

    assert_error(response, 401, "invalid_token")
