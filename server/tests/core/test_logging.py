import logging

import pytest
from httpx2 import AsyncClient

from tests.support.api import assert_error, read_json
from tests.support.live_updates import LiveConnector
from tests.support.server import serve_on_loopback
from tests.support.sign_in import PHONE, SignInDriver
from tyresetu.adapters.sms_sender import SmsDeliveryError
from tyresetu.core.logging import configure_logging


@pytest.fixture
def read_log(monkeypatch, tmp_path):
    """Apply the production log configuration, and return a function that reads its output."""
    root_logger = logging.getLogger()
    previous_level = root_logger.level
    monkeypatch.setattr(root_logger, "handlers", [])
    # The test client logs the URLs that it requests.
    monkeypatch.setattr(logging.getLogger("httpx2"), "disabled", True)
    configure_logging("INFO")
    log_path = tmp_path / "server.log"
    with log_path.open("w") as stream:
        root_logger.handlers[0].setStream(stream)
        yield log_path.read_text
    root_logger.setLevel(previous_level)


@pytest.fixture
def request_code_with_error(create_client, adapters):
    async def request_code(error_class):
        async def raise_error(phone, code):
            raise error_class(phone) from OSError(f"Recipient {phone} refused {code}")

        adapters.sms_sender.send_otp = raise_error
        return await create_client().post("/auth/otp/request", json={"phone": PHONE})

    return request_code


async def test_request_is_logged_with_its_id_and_route_template(create_client, read_log):
    response = await create_client().get("/leads/9876500011")

    assert f"request_id={response.headers['X-Request-ID']} GET /leads/{{lead_id}} 401" in read_log()


async def test_log_has_no_passcode_token_phone_or_search_text(app, adapters, team, read_log):
    async with (
        serve_on_loopback(app) as port,
        AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client,
    ):
        driver = SignInDriver(client, adapters.sms_sender)
        token = read_json(await driver.sign_in(team.expert.phone))["token"]
        await client.get("/leads?search=Deshmukh", headers={"Authorization": f"Bearer {token}"})

    code = adapters.sms_sender.codes_by_phone[team.expert.phone]
    sensitive_values = [code, token, team.expert.phone.removeprefix("+91"), "Deshmukh"]
    assert "GET /leads 200" in read_log()
    assert [value for value in sensitive_values if value in read_log()] == []


async def test_websocket_log_has_no_client_address_or_query_string(app, team, read_log):
    async with serve_on_loopback(app) as port, LiveConnector(app, port) as connector:
        connector.url += "?search=Deshmukh"
        await connector.subscribe_user(team.expert)

    assert [value for value in ["127.0.0.1", "Deshmukh"] if value in read_log()] == []


@pytest.mark.parametrize("error_class", [SmsDeliveryError, RuntimeError])
async def test_exception_is_logged_without_its_message(
    request_code_with_error, read_log, error_class
):
    await request_code_with_error(error_class)

    assert "Caused by builtins.OSError" in read_log()
    assert PHONE not in read_log()


async def test_unexpected_exception_returns_the_request_id(request_code_with_error):
    response = await request_code_with_error(RuntimeError)

    assert_error(response, 500, "internal_error", requestId=response.headers["X-Request-ID"])
