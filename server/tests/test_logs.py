import json

from sqlalchemy import text

from tests.support.api import PASSWORD, get_error, push_operations, sign_in
from tests.support.api_process import run_api_process
from tests.support.builders import build_source, build_upsert

SOURCE_NAME = "Confidential Hospital"


async def test_a_crash_is_logged_by_request_id_without_personal_data(
    settings, user_session, database, tmp_path
):
    # PostgreSQL's message for a violated constraint quotes the whole row.
    await database.execute(
        text(f"ALTER TABLE sources ADD CONSTRAINT crash CHECK (name <> '{SOURCE_NAME}')")
    )
    await database.commit()
    log_path = tmp_path / "api.log"

    with log_path.open("w") as log_file:
        async with (
            run_api_process(settings, log_file) as api,
            api.create_client(user_session.token) as client,
        ):
            await sign_in(client, user_session.account.email)
            response = await push_operations(client, build_upsert(build_source(name=SOURCE_NAME)))
    await database.execute(text("ALTER TABLE sources DROP CONSTRAINT crash"))
    await database.commit()

    log = log_path.read_text()
    [crash] = [line for line in map(json.loads, log.splitlines()) if line["level"] == "error"]
    assert get_error(response) == (500, "internal_error")
    assert crash["request_id"] == response.headers["X-Request-ID"]
    assert crash["error_type"] == "IntegrityError"
    for value in (SOURCE_NAME, PASSWORD, user_session.account.email, user_session.token):
        assert value not in log + response.text
