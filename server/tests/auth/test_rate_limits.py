import pytest

from tests.support.api import PASSWORD, create_email, get_error, request_password_reset, sign_in

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "rate_limit_auth_per_ip": "3/hour",
            "rate_limit_sign_up": "1/hour",
            "rate_limit_sign_in": "1/hour",
            "rate_limit_password_reset": "1/hour",
        }
    )


async def test_limits_sign_in_per_account(anonymous_client, account):
    await sign_in(anonymous_client, account.email, "wrong password")

    response = await sign_in(anonymous_client, account.email)

    assert get_error(response) == RATE_LIMITED
    assert 0 < int(response.headers["Retry-After"]) <= 3600
    assert (await sign_in(anonymous_client, create_email())).status_code == 401


async def test_limits_sign_up(anonymous_client):
    body = {"password": PASSWORD, "language": "en"}
    await anonymous_client.post("/auth/sign-up", json=body | {"email": create_email()})

    response = await anonymous_client.post("/auth/sign-up", json=body | {"email": create_email()})

    assert get_error(response) == RATE_LIMITED


async def test_limits_reset_mails_per_account(anonymous_client, account, smtp_sink):
    await request_password_reset(anonymous_client, account.email)

    response = await request_password_reset(anonymous_client, account.email)

    assert (get_error(response), len(smtp_sink.messages)) == (RATE_LIMITED, 1)


async def test_limits_one_ip_address_across_accounts(anonymous_client):
    responses = [await request_password_reset(anonymous_client, create_email()) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_redis_keys_hold_no_address(anonymous_client, account, resources, settings):
    await sign_in(anonymous_client, account.email)

    keys = [key.decode() async for key in resources.redis.scan_iter(f"{settings.redis_namespace}*")]

    assert keys
    assert not [key for key in keys if account.email in key or "127.0.0.1" in key]
