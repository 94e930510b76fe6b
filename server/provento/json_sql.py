"""Moves many rows in one statement as JSON, which costs far less than ORM objects do."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    BindParameter,
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, aggregate_order_by, insert

from provento.database import Base
from provento.schemas import Schema


def _quote_key(key: str) -> ColumnElement[str]:
    return literal_column(f"'{key}'")


def build_json_object(
    schema: type[Schema], model: type[Base], **overrides: ColumnElement[Any]
) -> ColumnElement[Any]:
    """Returns an object with the fields of `schema`, from `overrides` or the row of `model`."""
    columns = dict(model.__table__.columns.items()) | overrides
    arguments = [part for name in schema.model_fields for part in (_quote_key(name), columns[name])]
    return func.json_build_object(*arguments)


def select_json_array(
    element: SQLColumnExpression[Any],
    *conditions: ColumnElement[bool],
    order_by: SQLColumnExpression[Any],
) -> ScalarSelect[Any]:
    """Returns a subquery for the array of `element` over the rows that meet `conditions`."""
    array = func.json_agg(aggregate_order_by(element, order_by))
    return (
        select(func.coalesce(array, func.json_build_array())).where(*conditions).scalar_subquery()
    )


def insert_json_rows(model: type[Base]) -> Insert:
    """Inserts the list of row dictionaries in the parameter named `<table name>_rows`."""
    column_names = [column.name for column in model.__table__.columns]
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"),
        bindparam(f"{model.__tablename__}_rows", type_=JSON),
    ).table_valued(*column_names)
    return insert(model.metadata.tables[model.__tablename__]).from_select(
        column_names, select(rows)
    )


def upsert_json_rows(model: type[Base]) -> Insert:
    """Like `insert_json_rows`, but a row replaces the stored one with the same primary key."""
    statement = insert_json_rows(model)
    columns = statement.table.columns
    return statement.on_conflict_do_update(
        index_elements=[column for column in columns if column.primary_key],
        set_={
            column.name: statement.excluded[column.name]
            for column in columns
            if not column.primary_key
        },
    )


def bind_ids(name: str) -> BindParameter[Sequence[UUID]]:
    """Binds a list of ids as one array, so the SQL text is the same for any length."""
    return bindparam(name, type_=ARRAY(Uuid))
