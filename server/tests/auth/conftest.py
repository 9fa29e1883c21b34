import pytest

from tests.support.sign_in import SignInDriver


@pytest.fixture
def driver(create_client, adapters):
    return SignInDriver(create_client(), adapters.sms_sender)
