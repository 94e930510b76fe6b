"""Parses one table row into an `ImportRow`."""

import datetime
import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TypeVar

from provento.entries.schemas import MAX_NOTE_LENGTH, EntryType
from provento.entries.validation import MINUTES_PER_DAY
from provento.imports.amounts import parse_amount, parse_percent
from provento.imports.dates import (
    DateOrder,
    Period,
    is_written_date,
    parse_date,
    parse_payment_date,
    parse_period,
)
from provento.imports.errors import CellError
from provento.imports.headers import ColumnField
from provento.imports.keywords import is_blank, is_open_status, parse_entry_type, parse_status
from provento.imports.layouts import TableRow
from provento.imports.schemas import ImportRow, ImportRowError
from provento.imports.text import collapse_whitespace, fold_text, get_excerpt
from provento.imports.times import (
    ShiftTimes,
    build_shift_times,
    parse_time,
    parse_time_range,
    split_date_and_time,
)
from provento.schemas import MAX_NAME_LENGTH

T = TypeVar("T")

_RECEIVED_PREFIX = re.compile(r"(?:pag[oa]|recebid[oa]|paid|received|sim|ok)(?: em| dia| on)? ")
_DEFAULT_SHEET_NAME = re.compile(r"(?:planilha|plan|pagina|folha|sheet) ?\d*")
_BASIS_POINTS_PER_UNIT = 10_000
_BASIS_POINTS_PER_PERCENT = 100
# An amount that is merged over several rows belongs to the first, or it would be counted again.
_AMOUNT_FIELDS = ("gross", "payout")


@dataclass(frozen=True, slots=True)
class RowFormat:
    """What is known about a layout's rows, from the whole file and the user's options."""

    column_indexes: Mapping[ColumnField, int]
    procedure_index: int | None
    """The column that names a procedure, which gives the type of rows that have none."""
    max_cell_count: int | None
    has_status: bool
    has_source_captions: bool
    is_payout_percent: bool
    decimal_separators: frozenset[str]
    date_order: DateOrder | None
    default_year: int | None
    custom_statuses: Mapping[str, bool]

    def get_text(self, table_row: TableRow, field: ColumnField) -> str:
        index = self.column_indexes.get(field)
        if index is None:
            return ""
        text = table_row.row.get_cell(index)
        if not text and field not in _AMOUNT_FIELDS:
            text = table_row.row.merged_texts.get(index, "")
        return "" if not text or is_blank(text) else text


def parse_row(table_row: TableRow, row_format: RowFormat) -> ImportRow | ImportRowError:
    """Return the row, or an error for its first unreadable cell."""
    parser = _RowParser(table_row, row_format)
    try:
        return parser.parse()
    except CellError as error:
        field = parser.current_field
        return ImportRowError(
            sheet=table_row.sheet_name,
            row_number=table_row.row.number,
            code=error.code,
            field=field,
            value=get_excerpt(row_format.get_text(table_row, field)) if field else "",
        )


class _RowParser:
    def __init__(self, table_row: TableRow, row_format: RowFormat) -> None:
        self._table_row = table_row
        self._format = row_format
        self.current_field: ColumnField | None = None
        """The field that was read last, to which a `CellError` refers."""

    def parse(self) -> ImportRow:
        self._check_structure()
        date = self._read_required("date", self._parse_service_date)
        source = self._read_source()
        gross_cents = self._read_required("gross", self._parse_gross)
        entry_type = self._read_type()
        times = self._read_times(date) if entry_type == "shift" else None
        due_date = self._read_payment_date("dueDate", date)
        payment_date = self._read_payment_date("receivedDate", date)
        status = self._read("status", lambda text: self._parse_status(text, date, gross_cents))
        is_received, status_date = status or (payment_date is not None, None)
        payout_cents = self._read("payout", lambda text: self._parse_payout(text, gross_cents))

        return ImportRow(
            sheet=self._table_row.sheet_name,
            row_number=self._table_row.row.number,
            date=date,
            source=source,
            gross_cents=gross_cents,
            type=entry_type,
            start=times.start if times else None,
            end=times.end if times else None,
            end_day_offset=times.end_day_offset if times else 0,
            # The payment date of a row that is not received is the expected one.
            due_date=due_date if is_received else due_date or payment_date,
            has_status=self._format.has_status,
            is_received=is_received,
            received_date=(payment_date or status_date) if is_received else None,
            colleague=self._read("colleague", _parse_name),
            payout_cents=payout_cents or None,
            note=self._read("note", _parse_note),
        )

    def _read(self, field: ColumnField, parse: Callable[[str], T]) -> T | None:
        self.current_field = field
        text = self._format.get_text(self._table_row, field)
        return parse(text) if text else None

    def _has_text(self, *fields: ColumnField) -> bool:
        return any(self._format.get_text(self._table_row, field) for field in fields)

    def _read_required(self, field: ColumnField, parse: Callable[[str], T]) -> T:
        value = self._read(field, parse)
        if value is None:
            raise CellError("missing_value")
        return value

    def _check_structure(self) -> None:
        row, max_cell_count = self._table_row.row, self._format.max_cell_count
        if row.has_invalid_quotes:
            raise CellError("invalid_quotes")
        if max_cell_count is not None and any(row.cells[max_cell_count:]):
            raise CellError("extra_cells")

    def _read_source(self) -> str:
        if "source" in self._format.column_indexes:
            return self._read_required("source", _parse_name)
        if self._format.has_source_captions and self._table_row.caption:
            return collapse_whitespace(self._table_row.caption)[:MAX_NAME_LENGTH]
        # A workbook with no source column and no sheet per month has a sheet per source.
        sheet_name = self._table_row.sheet_name or ""
        if parse_period(sheet_name) or _DEFAULT_SHEET_NAME.fullmatch(fold_text(sheet_name)):
            return ""
        return sheet_name.strip()[:MAX_NAME_LENGTH]

    def _read_type(self) -> EntryType:
        has_times = self._has_text("timeRange", "start", "end")
        if entry_type := self._read("type", lambda text: parse_entry_type(text, has_times)):
            return entry_type
        index = self._format.procedure_index
        has_procedure = index is not None and not is_blank(self._table_row.row.get_cell(index))
        return "procedure" if has_procedure and not has_times else "shift"

    def _read_times(self, date: datetime.date) -> ShiftTimes | None:
        times = self._read("timeRange", lambda text: build_shift_times(*parse_time_range(text)))
        if times or not self._has_text("start", "end"):
            return times
        has_start_in_date = ":" in self._format.get_text(self._table_row, "date")
        start_field: ColumnField = (
            "date" if has_start_in_date and not self._has_text("start") else "start"
        )
        start_minutes = self._read_required(start_field, parse_time)
        end_minutes = self._read_required("end", lambda text: self._parse_end(text, date))
        return build_shift_times(start_minutes, end_minutes)

    def _read_payment_date(self, field: ColumnField, date: datetime.date) -> datetime.date | None:
        def parse(text: str) -> datetime.date | None:
            if is_open_status(text):
                return None
            return parse_payment_date(text, self._format.date_order, date)

        return self._read(field, parse)

    def _parse_service_date(self, text: str) -> datetime.date:
        period = self._table_row.period
        year = period.year or self._format.default_year
        return parse_date(text, self._format.date_order, Period(period.month, year))

    def _parse_gross(self, text: str) -> int:
        cents = parse_amount(text, self._format.decimal_separators)
        if cents == 0:
            raise CellError("amount_out_of_range")
        return cents

    def _parse_end(self, text: str, date: datetime.date) -> int:
        date_text, time_text = split_date_and_time(text)
        minutes = parse_time(time_text)
        # Excel stores a time of 24:00 or later as a date in January 1900.
        if date_text is None or date_text.startswith("1900-"):
            return minutes
        end_date = parse_payment_date(date_text, self._format.date_order, date)
        return (end_date - date).days * MINUTES_PER_DAY + minutes

    def _parse_status(
        self, text: str, date: datetime.date, gross_cents: int
    ) -> tuple[bool, datetime.date | None]:
        """Parse a status word, a receipt date (`pago em 10/02`) or the amount received."""
        try:
            return parse_status(text, self._format.custom_statuses), None
        except CellError:
            date_text = _RECEIVED_PREFIX.sub("", fold_text(text))
            if is_written_date(date_text):
                return True, parse_payment_date(date_text, self._format.date_order, date)
            if _is_amount_equal(text, gross_cents):
                return True, None
            if _is_amount_equal(text, 0):
                return False, None
            raise

    def _parse_payout(self, text: str, gross_cents: int) -> int:
        if text.endswith("%") or (self._format.is_payout_percent and "$" not in text):
            basis_points = parse_percent(text)
            # Below a `%` header, `0,5` can be a half or 0.5%.
            if not text.endswith("%") and 0 < basis_points <= _BASIS_POINTS_PER_PERCENT:
                raise CellError("invalid_amount")
            cents = gross_cents * basis_points // _BASIS_POINTS_PER_UNIT
        else:
            cents = parse_amount(text, self._format.decimal_separators)
        if cents > gross_cents:
            raise CellError("payout_exceeds_gross")
        return cents


def _is_amount_equal(text: str, cents: int) -> bool:
    try:
        return parse_amount(text) == cents
    except CellError:
        return False


def _parse_name(text: str) -> str:
    name = collapse_whitespace(text)
    if len(name) > MAX_NAME_LENGTH:
        raise CellError("text_too_long")
    return name


def _parse_note(text: str) -> str:
    if len(text) > MAX_NOTE_LENGTH:
        raise CellError("text_too_long")
    return text
