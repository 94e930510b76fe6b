from uuid import UUID

import pytest

from provento.accounts.models import User
from tests.support.api import PASSWORD, create_client, create_email, get_field_errors, sign_in


async def sign_up(client, **overrides):
    body = {"email": create_email(), "password": PASSWORD, "language": "pt-BR"} | overrides
    return await client.post("/auth/sign-up", json=body)


async def test_returns_a_token_for_an_account_that_needs_onboarding(app, anonymous_client):
    response = await sign_up(anonymous_client)

    session = response.json()
    assert response.status_code == 201
    assert session["account"]["displayName"] is None
    assert (await create_client(app, session["token"]).get("/account")).json() == session["account"]


async def test_stores_an_argon2id_hash(anonymous_client, database):
    account = (await sign_up(anonymous_client)).json()["account"]

    user = await database.get_one(User, UUID(account["id"]))
    assert user.password_hash.startswith("$argon2id$")


async def test_ignores_the_case_of_the_address(anonymous_client):
    email = create_email()
    await sign_up(anonymous_client, email=email.upper())

    assert (await sign_in(anonymous_client, email)).status_code == 200


async def test_refuses_a_registered_address(anonymous_client, account):
    response = await sign_up(anonymous_client, email=account.email)

    assert get_field_errors(response) == [(["email"], "email_taken")]


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("email", "not an address", "invalid_email"),
        ("email", "helena@gmail", "invalid_email"),
        ("password", "s" * 7, "string_too_short"),
        ("password", "s" * 129, "string_too_long"),
        ("referralCode", "00000000", "unknown_referral_code"),
    ],
)
async def test_refuses_an_invalid_field_without_echoing_it(anonymous_client, field, value, code):
    response = await sign_up(anonymous_client, **{field: value})

    assert get_field_errors(response) == [([field], code)]
    assert value not in response.text


async def test_accepts_a_referral_code_in_any_case(anonymous_client, account, client):
    await sign_up(anonymous_client, referralCode=f" {account.referral_code.lower()} ")

    assert (await client.get("/billing/subscription")).json()["referralCount"] == 1
