from sqlalchemy import text

from tests.scans.uploads import upload_scan
from tests.support.api import (
    get_error,
    get_field_errors,
    pull_entries,
    push_operations,
    request_password_reset,
    save_records,
    sign_in,
)
from tests.support.builders import build_operation, build_settled_entry, build_source, create_id


async def find_tables_containing(database, value):
    table_names = await database.scalars(
        text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    )
    return {
        name
        for name in table_names
        if await database.scalar(
            text(f"SELECT count(*) FROM {name} AS record WHERE strpos(record::text, :value) > 0"),
            {"value": value},
        )
    }


async def test_saves_the_profile(client):
    profile = {"displayName": "Dra. Ana", "cpf": "52998224725"}

    await client.put("/account", json=profile)

    assert (await client.get("/account")).json().items() >= profile.items()


async def test_refuses_an_invalid_cpf(client):
    response = await client.put("/account", json={"displayName": "Ana", "cpf": "52998224724"})

    assert get_field_errors(response) == [(["cpf"], "invalid_cpf")]


async def test_the_export_holds_the_profile_and_more_than_a_page_of_entries(client, account):
    source = build_source(archived=True)
    await save_records(client, source, *(build_settled_entry(source) for _ in range(501)))

    export = (await client.get("/account/export")).json()

    assert export["account"]["email"] == account.email
    assert [source["id"] for source in export["sources"]] == [source["id"]]
    assert export["entries"] == await pull_entries(client)


async def test_the_export_holds_only_the_callers_scan_jobs(client, other_client):
    job = (await upload_scan(client)).json()
    await upload_scan(other_client)

    assert (await client.get("/account/export")).json()["scans"] == [job]


async def test_deletion_leaves_only_the_accounts_id(client, account, database):
    source = build_source()
    await save_records(client, source, build_settled_entry(source))
    await push_operations(client, build_operation("deleteEntry", entryId=create_id()))
    await request_password_reset(client, account.email)
    await upload_scan(client)

    await client.delete("/account")

    assert await find_tables_containing(database, str(account.id)) == {"deleted_users"}
    assert await find_tables_containing(database, account.email) == set()


async def test_a_deleted_accounts_token_and_password_stop_working(client, account):
    await client.delete("/account")

    assert get_error(await client.get("/sync/pull")) == (401, "account_deleted")
    assert get_error(await sign_in(client, account.email)) == (401, "invalid_credentials")
