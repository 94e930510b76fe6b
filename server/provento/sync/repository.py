"""Loads and saves a push's working set. The statement count does not depend on its size."""

from collections.abc import Iterable, Iterator, Mapping
from itertools import count
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ScalarSelect, all_, any_, bindparam, delete, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from provento.entries.models import EntryRow
from provento.entries.queries import delete_entries, insert_entries, select_entries_json
from provento.entries.schemas import Entry
from provento.json_sql import bind_ids, insert_json_rows, select_json_array
from provento.sources.models import SourceRow
from provento.sources.queries import delete_sources, select_sources_json, upsert_sources
from provento.sources.schemas import Source
from provento.sync.models import RecordType, Tombstone
from provento.sync.record_ids import RecordIds
from provento.sync.working_set import WorkingSet

Record = TypeVar("Record", Source, Entry)

_USER_ID = bindparam("user_id", type_=SourceRow.user_id.type)
_SOURCE_IDS = bind_ids("source_ids")
_ENTRY_IDS = bind_ids("entry_ids")


def _select_tombstones(record_type: RecordType) -> ScalarSelect[Any]:
    return select_json_array(
        func.json_build_array(Tombstone.record_id, Tombstone.deleted_at),
        Tombstone.user_id == _USER_ID,
        Tombstone.record_type == record_type,
        Tombstone.record_id == any_(_SOURCE_IDS if record_type == "source" else _ENTRY_IDS),
        order_by=Tombstone.revision,
    )


_SELECT_WORKING_SET = select(
    select_sources_json(SourceRow.user_id == _USER_ID, SourceRow.id == any_(_SOURCE_IDS)),
    select_entries_json(EntryRow.user_id == _USER_ID, EntryRow.id == any_(_ENTRY_IDS)),
    _select_tombstones("source"),
    _select_tombstones("entry"),
    select_json_array(
        SourceRow.id,
        SourceRow.user_id == _USER_ID,
        SourceRow.id == any_(bind_ids("written_source_ids")),
        exists().where(
            EntryRow.user_id == SourceRow.user_id,
            EntryRow.source_id == SourceRow.id,
            EntryRow.id != all_(_ENTRY_IDS),
        ),
        order_by=SourceRow.revision,
    ),
)
_INSERT_TOMBSTONES = insert_json_rows(Tombstone)


async def load_working_set(database: AsyncSession, user_id: UUID, ids: RecordIds) -> WorkingSet:
    parameters = {
        "user_id": user_id,
        "source_ids": list(ids.source_ids | ids.entry_source_ids),
        "written_source_ids": list(ids.source_ids),
        "entry_ids": list(ids.entry_ids),
    }
    result = await database.execute(_SELECT_WORKING_SET, parameters)
    sources, entries, source_tombstones, entry_tombstones, referenced_ids = result.one()
    return WorkingSet(
        sources={source.id: source for source in map(Source.model_validate, sources)},
        entries={entry.id: entry for entry in map(Entry.model_validate, entries)},
        source_tombstones={UUID(key): deleted_at for key, deleted_at in source_tombstones},
        entry_tombstones={UUID(key): deleted_at for key, deleted_at in entry_tombstones},
        referenced_source_ids=set(map(UUID, referenced_ids)),
    )


async def save_working_set(
    database: AsyncSession,
    user_id: UUID,
    ids: RecordIds,
    *,
    stored: WorkingSet,
    merged: WorkingSet,
    first_revision: int,
) -> None:
    """Rewrites each record in `ids` under a revision of its own.

    That includes records whose operations lost or were resent, so that the next pull corrects
    whatever the sender had applied locally.
    """
    revisions = count(first_revision)
    sources = _assign_revisions(merged.sources, ids.source_ids, revisions)
    entries = _assign_revisions(merged.entries, ids.entry_ids, revisions)
    tombstone_rows = [
        {
            "user_id": user_id,
            "record_type": record_type,
            "record_id": record_id,
            "deleted_at": deleted_at,
            "revision": next(revisions),
        }
        for (record_type, record_id), deleted_at in _get_tombstones(merged, ids).items()
    ]

    await delete_entries(database, user_id, stored.entries.keys())
    await delete_sources(database, user_id, stored.sources.keys() - merged.sources.keys())
    await _delete_tombstones(database, user_id, list(_get_tombstones(stored, ids)))
    await upsert_sources(database, user_id, sources)
    await insert_entries(database, user_id, entries)
    if tombstone_rows:
        await database.execute(_INSERT_TOMBSTONES, {"tombstones_rows": tombstone_rows})


def _assign_revisions(
    records: Mapping[UUID, Record], ids: Iterable[UUID], revisions: Iterator[int]
) -> dict[int, Record]:
    return {next(revisions): records[record_id] for record_id in ids if record_id in records}


def _get_tombstones(records: WorkingSet, ids: RecordIds) -> dict[tuple[RecordType, UUID], int]:
    tombstones: dict[tuple[RecordType, UUID], int] = {}
    for source_id in ids.source_ids & records.source_tombstones.keys():
        tombstones["source", source_id] = records.source_tombstones[source_id]
    for entry_id in ids.entry_ids & records.entry_tombstones.keys():
        tombstones["entry", entry_id] = records.entry_tombstones[entry_id]
    return tombstones


async def _delete_tombstones(
    database: AsyncSession, user_id: UUID, keys: list[tuple[RecordType, UUID]]
) -> None:
    if keys:
        key_columns = tuple_(Tombstone.record_type, Tombstone.record_id)
        await database.execute(
            delete(Tombstone).where(Tombstone.user_id == user_id, key_columns.in_(keys))
        )
