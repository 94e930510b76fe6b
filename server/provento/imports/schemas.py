"""Request options and response of the spreadsheet preview."""

import datetime
from typing import Annotated

from pydantic import Field

from provento.entries.schemas import EntryType
from provento.imports.dates import DateOrder
from provento.imports.errors import RowErrorCode
from provento.imports.headers import ColumnField
from provento.schemas import MAX_DATE, MIN_DATE, Schema


class ImportOptions(Schema):
    """The user's corrections to an earlier preview of the same file."""

    mappings: list[list[ColumnField | None]] | None = None
    """For each layout, the field of each column. Omitted, the mappings are suggested."""
    year: Annotated[int, Field(ge=MIN_DATE.year, le=MAX_DATE.year)] | None = None
    """The year of service dates that have none."""
    date_order: DateOrder | None = None
    statuses: dict[str, bool] = Field(default_factory=dict)
    """Whether each unknown status text means received."""


class ImportColumn(Schema):
    header: str
    examples: list[str]
    field: ColumnField | None


class ImportLayout(Schema):
    """Tables that have the same headers. Without a date and a gross column, none is read."""

    sheet_names: list[str]
    columns: list[ImportColumn]
    row_count: int
    is_read: bool


class ImportRow(Schema):
    sheet: str | None
    row_number: int
    date: datetime.date
    source: str
    """Empty if the file does not name the source."""
    gross_cents: int
    type: EntryType
    start: str | None
    end: str | None
    end_day_offset: int
    due_date: datetime.date | None
    has_status: bool
    """False if the row's table does not say what was received."""
    is_received: bool
    received_date: datetime.date | None
    colleague: str | None
    payout_cents: int | None
    note: str | None


class ImportRowError(Schema):
    sheet: str | None
    row_number: int
    code: RowErrorCode
    field: ColumnField | None
    value: str


class ImportQuestions(Schema):
    """What `ImportOptions` must settle before the affected rows can be read."""

    date_without_year: str | None
    """An example, if the file has such dates."""
    date_with_ambiguous_order: str | None
    """An example, if the file's dates appear to be month first."""
    unknown_statuses: list[str]


class ImportPreview(Schema):
    layouts: list[ImportLayout]
    sheets_without_table: list[str]
    questions: ImportQuestions
    rows: list[ImportRow]
    errors: list[ImportRowError]
