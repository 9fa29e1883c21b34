import asyncio
from collections import Counter

import pytest
from httpx2 import AsyncClient

from tests.support.api import assert_error, read_json
from tests.support.server import serve_on_loopback
from tests.support.sign_in import PHONE, SignInDriver
from tyresetu.auth.otp import delete_expired_otps

OTHER_PHONE = "+919876500022"


async def exhaust_resends(driver, clock):
    remaining_counts = []
    for _ in range(4):
        remaining_counts.append(read_json(await driver.request_code())["remainingResendCount"])
        clock.advance(seconds=30)
    return remaining_counts


async def test_known_and_unknown_numbers_get_the_same_answer(driver, team):
    known = read_json(await driver.request_code(team.expert.phone))
    unknown = read_json(await driver.request_code())

    assert known == unknown == {"resendAfterSeconds": 30, "remainingResendCount": 3}


async def test_resend_needs_thirty_seconds(driver, clock):
    await driver.receive_code()
    clock.advance(seconds=29)

    assert_error(await driver.request_code(), 429, "otp_resend_too_soon", retryAfterSeconds=1)


async def test_concurrent_requests_send_one_message(driver):
    responses = await asyncio.gather(*(driver.request_code() for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 4}


async def test_three_resends_are_allowed(driver, clock):
    assert await exhaust_resends(driver, clock) == [3, 2, 1, 0]


async def test_fourth_resend_is_refused(driver, clock):
    await exhaust_resends(driver, clock)

    assert_error(await driver.request_code(), 429, "otp_resend_limit", retryAfterSeconds=780)


async def test_resend_allowance_resets_after_fifteen_minutes(driver, clock):
    await exhaust_resends(driver, clock)
    clock.advance(minutes=13)

    assert read_json(await driver.request_code())["remainingResendCount"] == 3


async def test_resend_replaces_the_earlier_code(driver, clock, monkeypatch):
    random_numbers = iter([11, 22])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(random_numbers))
    first_code = await driver.receive_code()
    clock.advance(seconds=30)
    await driver.receive_code()

    assert_error(await driver.verify_code(first_code), 422, "otp_incorrect")


async def test_gateway_failure_returns_503(driver):
    driver.sms_sender.is_available = False

    assert_error(await driver.request_code(), 503, "sms_unavailable")


async def test_gateway_failure_uses_no_allowance(driver, override_settings):
    override_settings(otp_hourly_limit_per_address=1)
    driver.sms_sender.is_available = False
    await driver.request_code()
    driver.sms_sender.is_available = True

    assert read_json(await driver.request_code())["remainingResendCount"] == 3


async def test_gateway_failure_leaves_the_earlier_code_valid(driver, clock):
    code = await driver.receive_code()
    clock.advance(seconds=30)
    driver.sms_sender.is_available = False
    await driver.request_code()

    assert (await driver.verify_code(code)).status_code == 200


async def test_no_database_connection_waits_for_the_gateway(driver, connection_pool):
    connection_counts = []

    async def record_connection_count(_phone, _code):
        connection_counts.append(connection_pool.checkedout())

    driver.sms_sender.send_otp = record_connection_count
    await driver.request_code()

    assert connection_counts == [0]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_sends_are_limited_per_client_address(
    create_client, override_settings, first_address, second_address, expected_status
):
    override_settings(otp_hourly_limit_per_address=1)
    await create_client(address=first_address).post("/auth/otp/request", json={"phone": PHONE})

    response = await create_client(address=second_address).post(
        "/auth/otp/request", json={"phone": OTHER_PHONE}
    )

    assert response.status_code == expected_status


async def test_address_limit_resets_after_an_hour(driver, clock, override_settings):
    override_settings(otp_hourly_limit_per_address=1)
    await driver.receive_code()
    clock.advance(hours=1)

    assert (await driver.request_code(OTHER_PHONE)).status_code == 200


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_status"), [("127.0.0.1", 200), ("192.0.2.200", 429)]
)
async def test_only_a_trusted_proxy_may_name_the_client_address(
    app, adapters, override_settings, trusted_proxy, expected_status
):
    override_settings(otp_hourly_limit_per_address=1)
    async with (
        serve_on_loopback(app, forwarded_allow_ips=trusted_proxy) as port,
        AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client,
    ):
        for address, phone in [("192.0.2.1", PHONE), ("192.0.2.2", OTHER_PHONE)]:
            client.headers["X-Forwarded-For"] = address
            response = await SignInDriver(client, adapters.sms_sender).request_code(phone)

    assert response.status_code == expected_status


async def test_clean_up_keeps_a_running_lockout(driver, clock, session_factory):
    await driver.receive_code()
    await driver.verify_wrong_code(attempt_count=5)
    clock.advance(minutes=14)

    async with session_factory.begin() as session:
        await delete_expired_otps(session, clock())

    assert_error(await driver.request_code(), 429, "otp_locked")


class TestExhaustedLimitForUnregisteredNumbers:
    @pytest.fixture(autouse=True)
    async def exhaust_limit(self, driver, override_settings):
        override_settings(otp_hourly_limit_unregistered=1)
        await driver.receive_code()

    async def test_sends_nothing_to_an_unknown_number(self, driver):
        await driver.request_code(OTHER_PHONE)

        assert OTHER_PHONE not in driver.sms_sender.codes_by_phone

    async def test_lets_registered_users_sign_in(self, driver, team):
        assert (await driver.sign_in(team.expert.phone)).status_code == 200

    async def test_does_not_reveal_which_numbers_are_registered(self, driver, team):
        known = await driver.request_code(team.expert.phone)
        unknown = await driver.request_code(OTHER_PHONE)

        assert read_json(known) == read_json(unknown)
