import pytest


@pytest.fixture
def client(create_client, admin):
    return create_client(admin)
