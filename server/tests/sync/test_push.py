import json

import pytest
from sqlalchemy import event

from tests.support.api import (
    get_field_errors,
    pull_entries,
    pull_page,
    push_operations,
    save_records,
)
from tests.support.builders import (
    build_entry,
    build_installment,
    build_operation,
    build_payout,
    build_receipt,
    build_receipts_update,
    build_settled_entry,
    build_source,
    build_upsert,
)

YEAR_MILLISECONDS = 365 * 24 * 60 * 60 * 1000


@pytest.fixture
async def source(client):
    source = build_source()
    await save_records(client, source)
    return source


async def test_an_entry_comes_back_as_it_was_sent(client, source):
    receipts = [build_receipt(settledCents=cents, inssCents=1) for cents in (300, 100, 200)]
    entry = build_entry(
        source,
        startTime="19:00",
        endTime="07:00",
        endDayOffset=2,
        note='Plantão "extra"; \'; DROP TABLE entries; -- 🩺\n',
        installments=[
            build_installment(amountCents=60_000, receipts=receipts),
            build_installment(amountCents=60_000, number=2),
        ],
        payouts=[build_payout(colleagueName=name, paidAt="2027-02-05") for name in "CAB"],
    )

    await push_operations(client, build_upsert(entry, timestamp=1000))

    assert await pull_entries(client) == [entry | {"updatedAt": 1000}]


async def test_replaces_characters_that_postgresql_cannot_store(client, source):
    operation = build_upsert(build_entry(source, note="a\x00b\ud83d"))

    await client.post(
        "/sync/push",
        content=json.dumps({"operations": [operation]}),
        headers={"Content-Type": "application/json"},
    )

    assert [entry["note"] for entry in await pull_entries(client)] == ["a\ufffdb\ufffd"]


async def test_a_resent_future_operation_does_not_undo_a_later_edit(client, source):
    entry = build_entry(source, note="First")
    operation = build_upsert(entry)
    operation["timestamp"] += YEAR_MILLISECONDS
    await push_operations(client, operation)
    await save_records(client, entry | {"note": "Second"})

    response = await push_operations(client, operation)

    assert response.status_code == 200
    assert [entry["note"] for entry in await pull_entries(client)] == ["Second"]


async def test_an_operation_rolled_back_with_a_refused_one_applies_when_resent(client, source):
    operation = build_upsert(build_entry(source))
    await push_operations(client, operation, build_upsert(build_entry(build_source())))

    await push_operations(client, operation)

    assert len(await pull_entries(client)) == 1


async def test_a_losing_operation_makes_the_next_pull_resend_the_winner(client, source):
    entry = build_entry(source)
    await push_operations(client, build_operation("deleteEntry", entryId=entry["id"]))
    cursor = (await pull_page(client))["cursor"]

    await push_operations(client, build_upsert(entry, timestamp=1))

    assert (await pull_page(client, cursor=cursor))["deletedEntryIds"] == [entry["id"]]


async def test_a_losing_move_to_another_source_keeps_the_entry_in_place(client, source):
    other_source, entry = build_source(), build_entry(source)
    await save_records(client, other_source, entry)

    response = await push_operations(
        client, build_upsert(entry | {"sourceId": other_source["id"]}, timestamp=1)
    )

    assert response.status_code == 200
    assert [entry["sourceId"] for entry in await pull_entries(client)] == [source["id"]]


async def test_a_source_can_be_deleted_once_its_entry_has_moved(client, source):
    new_source, entry = build_source(), build_entry(source)
    await save_records(client, entry)

    await push_operations(
        client,
        build_upsert(new_source),
        build_upsert(entry | {"sourceId": new_source["id"]}),
        build_operation("deleteSource", sourceId=source["id"]),
    )

    assert (await pull_page(client))["deletedSourceIds"] == [source["id"]]


async def test_counts_each_update_towards_the_record_limit(client, source):
    operation = build_receipts_update(build_entry(source), [])
    operation["updates"] *= 500

    response = await push_operations(client, operation, build_upsert(source))

    assert get_field_errors(response) == [(["operations"], "too_long")]


async def test_statement_count_does_not_grow_with_the_rows(client, resources, source):
    statements = []
    event.listen(
        resources.engine.sync_engine, "before_cursor_execute", lambda *_: statements.append(1)
    )

    async def count_sync_statements(entry_count):
        statements.clear()
        await save_records(client, *(build_settled_entry(source) for _ in range(entry_count)))
        await pull_page(client)
        return len(statements)

    assert await count_sync_statements(1) == await count_sync_statements(200)
