"""Reads the records whose revision is above a cursor, a page at a time."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ScalarSelect,
    Uuid,
    and_,
    bindparam,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from provento.accounts.models import User
from provento.clock import get_timestamp
from provento.entries.models import EntryRow
from provento.entries.queries import select_entries_json
from provento.json_sql import select_json_array
from provento.sources.models import SourceRow
from provento.sources.queries import select_sources_json
from provento.sync.models import RecordType, Tombstone
from provento.sync.schemas import PullResponse

RevisedModel = type[SourceRow] | type[EntryRow] | type[Tombstone]

_USER_ID = bindparam("user_id", type_=Uuid)
_CURSOR = bindparam("cursor", type_=BigInteger)
_LIMIT = bindparam("limit", type_=BigInteger)


def _is_after_cursor(model: RevisedModel) -> ColumnElement[bool]:
    return and_(model.user_id == _USER_ID, model.revision > _CURSOR)


_REVISED_MODELS: list[RevisedModel] = [SourceRow, EntryRow, Tombstone]
_PAGE_REVISIONS = (
    union_all(
        *(
            select(model.revision)
            .where(_is_after_cursor(model))
            .order_by(model.revision)
            .limit(_LIMIT)
            for model in _REVISED_MODELS
        )
    )
    .order_by("revision")
    .limit(_LIMIT)
    .cte("page_revisions")
)
_PAGE_END = select(func.max(_PAGE_REVISIONS.c.revision)).scalar_subquery()


def _is_in_page(model: RevisedModel) -> ColumnElement[bool]:
    return and_(_is_after_cursor(model), model.revision <= _PAGE_END)


def _select_deleted_ids(record_type: RecordType) -> ScalarSelect[Any]:
    return select_json_array(
        Tombstone.record_id,
        _is_in_page(Tombstone),
        Tombstone.record_type == record_type,
        order_by=Tombstone.revision,
    )


# One statement reads one snapshot. A source that was edited after its entries belongs to a later
# page, and is sent early as well, so that a device never holds an entry without its source.
_SELECT_PAGE = select(
    select_sources_json(
        _is_after_cursor(SourceRow),
        or_(
            SourceRow.revision <= _PAGE_END,
            SourceRow.id.in_(select(EntryRow.source_id).where(_is_in_page(EntryRow))),
        ),
    ).label("sources"),
    select_entries_json(_is_in_page(EntryRow)).label("entries"),
    _select_deleted_ids("source").label("deleted_source_ids"),
    _select_deleted_ids("entry").label("deleted_entry_ids"),
    func.coalesce(_PAGE_END, _CURSOR).label("cursor"),
    func.coalesce(User.revision > _PAGE_END, False).label("has_more"),
).where(User.id == _USER_ID)


async def read_changes(database: AsyncSession, user: User, cursor: int, limit: int) -> PullResponse:
    page = None
    if cursor < user.revision:
        parameters = {"user_id": user.id, "cursor": cursor, "limit": limit}
        page = (await database.execute(_SELECT_PAGE, parameters)).mappings().one_or_none()
    if page:
        return PullResponse.model_validate({**page, "server_time": get_timestamp()})
    return PullResponse(
        sources=[],
        entries=[],
        deleted_source_ids=[],
        deleted_entry_ids=[],
        cursor=cursor,
        has_more=False,
        server_time=get_timestamp(),
    )
