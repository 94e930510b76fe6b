"""Runs merge_cases.json, which the app's tests also run, through the API and PostgreSQL."""

import json
from pathlib import Path

import pytest
from sqlalchemy import select

from provento.sync.models import Tombstone
from tests.support.api import pull_page, push_operations
from tests.support.builders import build_operation, build_upsert, create_id

MERGE_CASES = json.loads((Path(__file__).parent / "merge_cases.json").read_text(encoding="utf-8"))
DEFAULTS = MERGE_CASES["defaults"]


def expand_installment(fields):
    installment = DEFAULTS["installment"] | fields
    return installment | {"receipts": expand_receipts(installment["receipts"])}


def expand_receipts(receipts):
    return [DEFAULTS["receipt"] | receipt for receipt in receipts]


def expand_entry(fields):
    entry = DEFAULTS["entry"] | fields
    return entry | {
        "installments": [expand_installment(item) for item in entry["installments"]],
        "payouts": [DEFAULTS["payout"] | payout for payout in entry["payouts"]],
    }


def expand_state(state):
    return {
        "sources": [DEFAULTS["source"] | source for source in state.get("sources", [])],
        "entries": [expand_entry(entry) for entry in state.get("entries", [])],
        "sourceTombstones": state.get("sourceTombstones", {}),
        "entryTombstones": state.get("entryTombstones", {}),
    }


def expand_operation(fields):
    operation = {"id": create_id()} | fields
    match fields["type"]:
        case "upsertSource":
            operation["source"] = DEFAULTS["source"] | fields["source"]
        case "upsertEntry":
            operation["entry"] = expand_entry(fields["entry"])
        case "setReceipts":
            operation["updates"] = [
                update | {"receipts": expand_receipts(update["receipts"])}
                for update in fields["updates"]
            ]
    return operation


async def store_state(client, state):
    operations = [
        build_upsert(record, timestamp=record["updatedAt"])
        for record in state["sources"] + state["entries"]
    ]
    for source_id, timestamp in state["sourceTombstones"].items():
        operations.append(build_operation("deleteSource", sourceId=source_id, timestamp=timestamp))
    for entry_id, timestamp in state["entryTombstones"].items():
        operations.append(build_operation("deleteEntry", entryId=entry_id, timestamp=timestamp))
    await push_operations(client, *operations)


async def read_state(client, database, user_id):
    page = await pull_page(client)
    tombstones = await database.scalars(select(Tombstone).where(Tombstone.user_id == user_id))
    timestamps = {str(tombstone.record_id): tombstone.deleted_at for tombstone in tombstones}
    return {
        "sources": page["sources"],
        "entries": page["entries"],
        "sourceTombstones": {key: timestamps[key] for key in page["deletedSourceIds"]},
        "entryTombstones": {key: timestamps[key] for key in page["deletedEntryIds"]},
    }


@pytest.mark.parametrize("case", MERGE_CASES["cases"], ids=lambda case: case["name"])
async def test_merge_case(case, client, account, database, monkeypatch):
    monkeypatch.setattr("provento.sync.push.get_timestamp", lambda: MERGE_CASES["serverTime"])
    await store_state(client, expand_state(case["stored"]))

    response = await push_operations(client, *map(expand_operation, case["operations"]))

    assert response.json().get("errors") == case.get("errors")
    assert await read_state(client, database, account.id) == expand_state(case["expected"])
