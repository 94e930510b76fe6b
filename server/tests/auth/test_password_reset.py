import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import update

from provento.auth.models import PasswordResetCode
from tests.support.api import (
    create_client,
    create_email,
    get_error,
    get_field_errors,
    request_password_reset,
    sign_in,
)

NEW_PASSWORD = "another long password"
INVALID_CODE_ERRORS = [(["code"], "invalid_code")]


@pytest.fixture
async def code(anonymous_client, account, smtp_sink):
    await request_password_reset(anonymous_client, account.email)
    return re.search(r"\d{6}", smtp_sink.messages[0].get_content())[0]


@pytest.fixture
def confirm_reset(anonymous_client, account):
    async def confirm(code, email=account.email):
        body = {"email": email, "code": code, "password": NEW_PASSWORD}
        return await anonymous_client.post("/auth/password-reset/confirm", json=body)

    return confirm


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("pt-BR", "Digite este código"), ("en", "Enter this code"), (None, "Enter this code")],
)
async def test_mails_the_code_in_the_users_language(
    anonymous_client, account, smtp_sink, language, expected_text
):
    await request_password_reset(anonymous_client, account.email, language=language)

    [message] = smtp_sink.messages
    assert message["To"] == account.email
    assert expected_text in message.get_content()


async def test_an_unknown_address_gets_the_same_answer_and_no_mail(anonymous_client, smtp_sink):
    response = await request_password_reset(anonymous_client, create_email())

    assert (response.status_code, smtp_sink.messages) == (204, [])


async def test_the_code_sets_the_password(anonymous_client, account, code, confirm_reset):
    await confirm_reset(code)

    assert (await sign_in(anonymous_client, account.email, NEW_PASSWORD)).status_code == 200


async def test_a_reset_replaces_every_session(app, client, code, confirm_reset):
    token = (await confirm_reset(code)).json()["token"]

    assert get_error(await client.get("/account")) == (401, "unauthorized")
    assert (await create_client(app, token).get("/account")).status_code == 200


async def test_the_code_works_once_even_when_sent_twice_at_once(code, confirm_reset):
    responses = await asyncio.gather(confirm_reset(code), confirm_reset(code))

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_the_code_allows_five_attempts(code, confirm_reset, failure_count, expected_status):
    for _ in range(failure_count):
        await confirm_reset("wrong")

    assert (await confirm_reset(code)).status_code == expected_status


async def test_the_code_expires_after_15_minutes(code, confirm_reset, database):
    expires_at = PasswordResetCode.expires_at - timedelta(minutes=15)
    await database.execute(update(PasswordResetCode).values(expires_at=expires_at))
    await database.commit()

    assert get_field_errors(await confirm_reset(code)) == INVALID_CODE_ERRORS


async def test_the_code_does_not_work_for_another_address(code, confirm_reset, other_client):
    other_email = (await other_client.get("/account")).json()["email"]

    assert get_field_errors(await confirm_reset(code, other_email)) == INVALID_CODE_ERRORS
    assert get_field_errors(await confirm_reset(code, create_email())) == INVALID_CODE_ERRORS


async def test_the_code_is_stored_hashed(account, code, database):
    stored = await database.get_one(PasswordResetCode, account.id)

    assert re.fullmatch("[0-9a-f]{64}", stored.code_digest)
    assert stored.code_digest != code
