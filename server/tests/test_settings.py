import pytest
from pydantic import ValidationError

from provento.settings import Settings


@pytest.mark.parametrize("secret", ["too-short", "a" * 64])
def test_refuses_a_weak_secret_without_printing_it(settings, secret):
    with pytest.raises(ValidationError, match="session_secret") as error:
        Settings(**settings.model_dump() | {"session_secret": secret})

    assert secret not in str(error.value)


def test_refuses_a_malformed_rate_limit(settings):
    with pytest.raises(ValidationError, match="rate_limit_sign_in"):
        Settings(**settings.model_dump() | {"rate_limit_sign_in": "often"})
