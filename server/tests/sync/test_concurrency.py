import asyncio

import pytest
from httpx2 import TransportError
from sqlalchemy import func, select, text

from provento.accounts.service import delete_user
from provento.entries.models import InstallmentRow
from provento.sync.push import apply_operations
from provento.sync.schemas import PushRequest
from tests.support.api import (
    get_error,
    pull_entries,
    pull_page,
    push_in_pages,
    push_operations,
    save_records,
)
from tests.support.api_process import run_api_process
from tests.support.builders import build_entry, build_settled_entry, build_source, build_upsert
from tests.support.waiting import wait_for_blocked_statement


async def test_concurrent_pushes_take_distinct_revisions_and_lose_nothing(client):
    source = build_source()
    await save_records(client, source)

    responses = await asyncio.gather(
        *(push_operations(client, build_upsert(build_entry(source))) for _ in range(20))
    )

    assert sorted(response.json()["revision"] for response in responses) == list(range(2, 22))
    assert len(await pull_entries(client)) == 20


async def test_the_newest_of_concurrent_edits_wins(client):
    source = build_source()
    entry = build_settled_entry(source)
    await save_records(client, source)

    await asyncio.gather(
        *(
            push_operations(client, build_upsert(entry | {"note": str(time)}, timestamp=time))
            for time in (3, 9, 1, 7, 5, 2, 8)
        )
    )

    assert [entry["note"] for entry in await pull_entries(client)] == ["9"]


async def test_a_pull_cannot_pass_a_write_whose_transaction_is_open(
    client, account, database, resources
):
    source = build_source()
    slow_entry, fast_entry = build_entry(source), build_entry(source)
    await save_records(client, source)
    request = PushRequest.model_validate({"operations": [build_upsert(slow_entry)]})
    await apply_operations(database, account.id, request.operations)
    fast_push = asyncio.create_task(save_records(client, fast_entry))
    await wait_for_blocked_statement(resources)

    page_during_transaction = await pull_page(client)
    await database.commit()
    await fast_push
    next_page = await pull_page(client, cursor=page_during_transaction["cursor"])

    assert page_during_transaction["entries"] == []
    assert [entry["id"] for entry in next_page["entries"]] == [slow_entry["id"], fast_entry["id"]]


async def test_a_push_that_races_account_deletion_is_told_of_it(
    client, account, database, resources
):
    await delete_user(database, account.id)
    push = asyncio.create_task(push_operations(client, build_upsert(build_source())))
    await wait_for_blocked_statement(resources)

    await database.commit()

    assert get_error(await push) == (401, "account_deleted")


async def test_killing_the_api_during_a_push_loses_and_duplicates_nothing(
    client, settings, user_session, database, resources
):
    source = build_source()
    entries = [build_settled_entry(source) for _ in range(2000)]
    operations = [build_upsert(entry) for entry in entries]
    await save_records(client, source)

    async with run_api_process(settings) as api, api.create_client(user_session.token) as device:
        await push_in_pages(device, operations[:1000])
        # This lock stops the third page inside its transaction, after its first writes.
        await database.execute(text("LOCK TABLE payouts IN SHARE MODE"))
        push = asyncio.create_task(push_in_pages(device, operations[1000:]))
        await wait_for_blocked_statement(resources)
        api.process.kill()
        with pytest.raises(TransportError):
            await push
    await database.rollback()
    assert len(await pull_entries(client)) == 1000

    await push_in_pages(client, operations)

    pulled_ids = [entry["id"] for entry in await pull_entries(client)]
    assert sorted(pulled_ids) == sorted(entry["id"] for entry in entries)
    installment_count = await database.scalar(
        select(func.count()).where(InstallmentRow.user_id == user_session.account.id)
    )
    assert installment_count == 2000
