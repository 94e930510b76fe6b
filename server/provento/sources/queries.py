"""Bulk reads and writes of sources."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, delete
from sqlalchemy.ext.asyncio import AsyncSession

from provento.json_sql import build_json_object, select_json_array, upsert_json_rows
from provento.sources.models import SourceRow
from provento.sources.schemas import Source

_UPSERT_SOURCES = upsert_json_rows(SourceRow)


def select_sources_json(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Returns a subquery whose JSON validates as `list[Source]`."""
    return select_json_array(
        build_json_object(Source, SourceRow), *conditions, order_by=SourceRow.revision
    )


async def upsert_sources(
    database: AsyncSession, user_id: UUID, sources_by_revision: Mapping[int, Source]
) -> None:
    rows = [
        {**source.model_dump(), "user_id": user_id, "revision": revision}
        for revision, source in sources_by_revision.items()
    ]
    if rows:
        await database.execute(_UPSERT_SOURCES, {"sources_rows": rows})


async def delete_sources(database: AsyncSession, user_id: UUID, ids: Collection[UUID]) -> None:
    if ids:
        await database.execute(
            delete(SourceRow).where(SourceRow.user_id == user_id, SourceRow.id.in_(ids))
        )
