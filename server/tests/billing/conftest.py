import pytest

from tests.billing.provider import Provider


@pytest.fixture
def provider(anonymous_client):
    return Provider(anonymous_client)
