import asyncio
from collections import Counter
from hashlib import sha256

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from tests.support.api import assert_error, read_json
from tests.support.sign_in import PHONE
from tyresetu.models import OtpChallenge, Role


async def test_unknown_number_is_unregistered(driver):
    result = read_json(await driver.sign_in())

    assert (result["role"], result["status"]) == (None, "unregistered")


@pytest.mark.parametrize(
    ("role", "status"),
    [*((role, "active") for role in Role), ("expert", "pending"), ("expert", "rejected")],
)
async def test_known_number_gets_its_role_and_status(driver, factory, team, role, status):
    assignment = {"territory_id": team.territory.id, "team_leader_id": team.leader.id}
    await factory.create_user(role, phone=PHONE, status=status, **assignment)

    result = read_json(await driver.sign_in())

    assert (result["role"], result["status"]) == (role, status)


async def test_issued_token_authenticates_requests(driver, team):
    token = read_json(await driver.sign_in(team.expert.phone))["token"]

    response = await driver.client.get("/leads", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_inactive_user_cannot_sign_in(driver, factory, settings):
    await factory.create_user("dealer", phone=PHONE, status="inactive")

    assert_error(await driver.sign_in(), 401, "inactive", supportContact=settings.support_contact)


@pytest.mark.parametrize(("method", "expected_status"), [("GET", 401), ("DELETE", 204)])
async def test_deletion_token_of_an_inactive_user_can_only_delete_the_account(
    driver, create_client, factory, method, expected_status
):
    await factory.create_user("dealer", phone=PHONE, status="inactive")
    token = (await driver.sign_in()).json()["params"]["deletionToken"]

    response = await create_client().request(
        method, "/me", headers={"Authorization": f"Bearer {token}"}
    )

    assert response.status_code == expected_status


async def test_code_may_be_typed_in_devanagari_digits(driver):
    code = (await driver.receive_code()).translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    assert (await driver.verify_code(code)).status_code == 200


async def test_code_works_once(driver):
    code = await driver.receive_code()

    responses = await asyncio.gather(*(driver.verify_code(code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 4}


async def test_code_belongs_to_one_number(driver):
    code = await driver.receive_code()

    assert_error(await driver.verify_code(code, "+919876500022"), 422, "otp_expired")


async def test_code_is_valid_until_five_minutes(driver, clock):
    code = await driver.receive_code()
    clock.advance(seconds=299)

    assert (await driver.verify_code(code)).status_code == 200


async def test_code_expires_after_five_minutes(driver, clock):
    code = await driver.receive_code()
    clock.advance(minutes=5)

    assert_error(await driver.verify_code(code), 422, "otp_expired")


async def test_code_is_stored_as_a_hash(driver, fetch_all):
    code = await driver.receive_code()

    [code_hash] = await fetch_all(select(OtpChallenge.code_hash))

    assert code_hash not in (None, code, sha256(code.encode()).hexdigest())


async def test_code_hash_depends_on_the_secret_key(driver, override_settings):
    code = await driver.receive_code()
    override_settings(secret_key=SecretStr("another-key-0123456789abcdef0123456789"))

    assert_error(await driver.verify_code(code), 422, "otp_incorrect")


async def test_wrong_code_reports_the_remaining_attempts(driver):
    await driver.receive_code()

    response = await driver.verify_wrong_code(attempt_count=2)

    assert_error(response, 422, "otp_incorrect", field="code", remainingAttemptCount=3)


async def test_correct_code_works_after_four_wrong_entries(driver):
    code = await driver.receive_code()
    await driver.verify_wrong_code(attempt_count=4)

    assert (await driver.verify_code(code)).status_code == 200


async def test_fifth_wrong_entry_locks_the_number(driver):
    await driver.receive_code()

    response = await driver.verify_wrong_code(attempt_count=5)

    assert_error(response, 429, "otp_locked", retryAfterSeconds=900)


async def test_concurrent_guesses_share_the_five_attempts(driver):
    await driver.receive_code()

    responses = await asyncio.gather(*(driver.verify_wrong_code() for _ in range(12)))

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"otp_incorrect": 4, "otp_locked": 8}


async def test_resend_keeps_the_wrong_entry_count(driver, clock):
    await driver.receive_code()
    await driver.verify_wrong_code(attempt_count=4)
    clock.advance(seconds=30)
    await driver.receive_code()

    assert_error(await driver.verify_wrong_code(), 429, "otp_locked")


class TestLockout:
    @pytest.fixture(autouse=True)
    async def code(self, driver):
        code = await driver.receive_code()
        await driver.verify_wrong_code(attempt_count=5)
        return code

    async def test_refuses_the_correct_code(self, driver, code):
        assert_error(await driver.verify_code(code), 429, "otp_locked")

    async def test_refuses_a_new_code(self, driver, clock):
        clock.advance(minutes=14)

        assert_error(await driver.request_code(), 429, "otp_locked", retryAfterSeconds=60)

    async def test_ends_after_fifteen_minutes(self, driver, clock):
        clock.advance(minutes=15)

        assert (await driver.sign_in()).status_code == 200

    async def test_is_followed_by_five_new_attempts(self, driver, clock):
        clock.advance(minutes=15)
        await driver.receive_code()

        response = await driver.verify_wrong_code()

        assert_error(response, 422, "otp_incorrect", remainingAttemptCount=4)

    async def test_leaves_existing_tokens_valid(self, create_client, factory):
        dealer = await factory.create_user("dealer", phone=PHONE)

        assert (await create_client(dealer).get("/leads")).status_code == 200
