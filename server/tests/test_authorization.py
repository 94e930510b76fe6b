"""One user can neither read nor change another's records, even with their ids."""

import re

import pytest

from provento.app import create_api
from tests.scans.uploads import upload_scan
from tests.support.api import get_error, get_field_errors, pull_page, push_operations, save_records
from tests.support.builders import (
    build_entry,
    build_operation,
    build_receipts_update,
    build_settled_entry,
    build_source,
    build_upsert,
    create_id,
)

PUBLIC_PATHS = {
    "/health",
    "/ready",
    "/auth/sign-up",
    "/auth/sign-in",
    "/auth/password-reset",
    "/auth/password-reset/confirm",
    "/billing/events",
}
PRIVATE_ROUTES = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
SOURCE = build_source()
ENTRY = build_settled_entry(SOURCE)


async def read_account(client):
    export = (await client.get("/account/export")).json()
    page = await pull_page(client)
    return export | {"exportedAt": None}, page | {"serverTime": None}


@pytest.fixture
async def stored_account(client):
    await save_records(client, SOURCE, ENTRY)
    return await read_account(client)


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
async def test_a_private_route_needs_a_token(anonymous_client, method, path):
    response = await anonymous_client.request(method, re.sub(r"\{\w+\}", create_id(), path))

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.usefixtures("stored_account")
@pytest.mark.parametrize("path", ["/sync/pull", "/account", "/account/export"])
async def test_reads_return_nothing_of_another_user(other_client, account, path):
    await save_records(other_client, build_source(), build_source())

    response = await other_client.get(path)

    assert response.status_code == 200
    assert not [key for key in (SOURCE["id"], ENTRY["id"], account.email) if key in response.text]


async def test_writes_with_another_users_ids_leave_that_user_unchanged(
    client, other_client, stored_account
):
    payout_update = {"entryId": ENTRY["id"], "payoutId": ENTRY["payouts"][0]["id"]}
    operations = [
        build_upsert(SOURCE | {"name": "Overwritten"}),
        build_upsert(ENTRY | {"note": "Overwritten"}),
        build_receipts_update(ENTRY, []),
        build_operation("setPayoutStatuses", updates=[payout_update | {"paidAt": "2027-02-05"}]),
        build_operation("deleteEntry", entryId=ENTRY["id"]),
        build_operation("deleteSource", sourceId=SOURCE["id"]),
    ]

    for operation in operations:
        assert (await push_operations(other_client, operation)).status_code == 200
        assert await read_account(client) == stored_account


@pytest.mark.usefixtures("stored_account")
async def test_another_users_ids_are_unknown_references(other_client):
    response = await push_operations(
        other_client, build_upsert(build_entry(SOURCE)), build_receipts_update(ENTRY, [])
    )

    assert [code for _, code in get_field_errors(response)] == [
        "source_not_found",
        "entry_not_found",
    ]


@pytest.mark.parametrize(("method", "path"), [route for route in PRIVATE_ROUTES if "{" in route[1]])
async def test_another_users_id_in_a_path_is_unknown(client, other_client, method, path):
    job = (await upload_scan(client)).json()
    stored_account = await read_account(client)

    # A route with another kind of id raises KeyError here, until this test covers it.
    responses = [
        await other_client.request(method, path.format(scan_id=scan_id), json={"name": "Other"})
        for scan_id in (job["id"], create_id())
    ]

    assert responses[0].status_code == responses[1].status_code
    assert await read_account(client) == stored_account


async def test_another_users_operation_id_does_not_count_as_applied(client, other_client):
    operation = build_upsert(SOURCE)
    await push_operations(other_client, operation)

    await push_operations(client, operation)

    assert len((await pull_page(client))["sources"]) == 1


async def test_deleting_an_account_leaves_records_with_the_same_ids(
    client, other_client, stored_account
):
    await save_records(other_client, SOURCE, ENTRY)

    await other_client.delete("/account")

    assert await read_account(client) == stored_account
