import pytest

from tests.support.administration import register_expert
from tests.support.sign_in import PHONE
from tyresetu.authorization.tokens import Registrant


@pytest.fixture
def registrant_client(create_client):
    return create_client(Registrant(PHONE))


@pytest.fixture
async def shop(registrant_client):
    """The submitted shop. `registrant_client` then holds the pending expert's token."""
    return (await register_expert(registrant_client))["shop"]
