import secrets

from pydantic import SecretStr
from sqlalchemy import delete

from provento.accounts.models import User
from provento.auth.sessions import create_session
from tests.support.api import (
    PASSWORD,
    create_client,
    create_email,
    get_error,
    get_field_errors,
    sign_in,
)

NEW_PASSWORD = "another long password"


async def sign_in_second_device(app, account):
    response = await sign_in(create_client(app), account.email)
    return create_client(app, response.json()["token"])


async def change_password(client, current_password):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/auth/password", json=body)


async def test_a_wrong_password_and_an_unknown_address_get_one_answer(anonymous_client, account):
    wrong_password = await sign_in(anonymous_client, account.email, "wrong password")
    unknown_address = await sign_in(anonymous_client, create_email())

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert (unknown_address.status_code, unknown_address.json()) == (401, wrong_password.json())


async def test_sign_out_revokes_only_the_callers_token(app, client, account):
    second_device = await sign_in_second_device(app, account)

    await client.post("/auth/sign-out")

    assert get_error(await client.get("/account")) == (401, "unauthorized")
    assert (await second_device.get("/account")).status_code == 200


async def test_refuses_a_token_signed_with_another_secret(app, account, database):
    user = await database.get_one(User, account.id)
    session = await create_session(database, SecretStr(secrets.token_hex(32)), user)
    await database.commit()

    response = await create_client(app, session.token).get("/account")

    assert get_error(response) == (401, "unauthorized")


async def test_a_user_lost_in_a_restore_is_not_reported_as_deleted(client, account, database):
    await database.execute(delete(User).where(User.id == account.id))
    await database.commit()

    assert get_error(await client.get("/account")) == (401, "unauthorized")


async def test_a_password_change_signs_out_the_other_devices(app, client, account):
    second_device = await sign_in_second_device(app, account)

    await change_password(client, PASSWORD)

    assert (await client.get("/account")).status_code == 200
    assert get_error(await second_device.get("/account")) == (401, "unauthorized")


async def test_only_the_new_password_works_after_a_change(client, anonymous_client, account):
    await change_password(client, PASSWORD)

    assert (await sign_in(anonymous_client, account.email)).status_code == 401
    assert (await sign_in(anonymous_client, account.email, NEW_PASSWORD)).status_code == 200


async def test_a_password_change_needs_the_current_password(client):
    response = await change_password(client, "wrong password")

    assert get_field_errors(response) == [(["currentPassword"], "wrong_password")]
