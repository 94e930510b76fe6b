import pytest
from pydantic import HttpUrl, SecretStr

from tests.billing.provider import BILLING_SECRET, Provider


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "billing_secret": SecretStr(BILLING_SECRET),
            "billing_checkout_url": HttpUrl("https://pay.example.com/checkout"),
        }
    )


@pytest.fixture
def provider(anonymous_client):
    return Provider(anonymous_client)
