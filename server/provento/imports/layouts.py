"""Finds the tables in a file and groups those that have the same header row."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from itertools import groupby, zip_longest

from provento.imports import limits
from provento.imports.dates import (
    Period,
    contains_month_name,
    is_written_date,
    parse_period,
    parse_period_cells,
)
from provento.imports.errors import SpreadsheetError
from provento.imports.headers import HeaderMatch, find_column, match_header
from provento.imports.sheet_selection import find_excluded_sheet_names
from provento.imports.sheets import Row, Sheet
from provento.imports.text import extract_words

_NUMBER_PREFIX = re.compile(r"(?:R\$\s*)?\d")
_DITTO_MARKS = frozenset(('"', "''", "“", "”", "〃", "idem", "Idem", "IDEM"))


@dataclass(frozen=True, slots=True)
class TableRow:
    sheet_name: str | None
    period: Period
    caption: str
    """The nearest text above that is alone in its row and names no month."""
    row: Row


@dataclass(slots=True)
class Layout:
    """The rows, from any sheet, below one set of headers. They share a column mapping."""

    headers: list[str]
    """Empty for rows that have no header."""
    is_excluded: bool
    """Whether the rows are on sheets of expenses, summaries or copies."""
    rows: list[TableRow] = field(default_factory=list)

    def count_columns(self) -> int:
        rows = [self.headers, *(table_row.row.cells for table_row in self.rows)]
        return max((index + 1 for row in rows for index, cell in enumerate(row) if cell), default=0)

    def get_column(self, index: int) -> Iterator[str]:
        """Yield the non-empty cells of a column."""
        return (cell for table_row in self.rows if (cell := table_row.row.get_cell(index)))


def find_layouts(sheets: list[Sheet]) -> list[Layout]:
    layouts: dict[tuple[bool, tuple[str, ...]], Layout] = {}
    excluded_sheet_names = find_excluded_sheet_names(sheets)
    for sheet in sheets:
        is_excluded = sheet.name in excluded_sheet_names
        for headers, rows in _split_tables(sheet):
            key = (is_excluded, tuple(extract_words(header) for header in headers))
            layout = layouts.setdefault(key, Layout(headers, is_excluded))
            layout.rows.extend(_apply_period_columns(headers, _resolve_ditto_marks(rows)))
            if len(layouts) > limits.MAX_LAYOUT_COUNT:
                raise SpreadsheetError(
                    "spreadsheet_too_many_tables",
                    f"The file exceeds {limits.MAX_LAYOUT_COUNT} different header rows.",
                )
    return [layout for layout in layouts.values() if layout.rows]


def _split_tables(sheet: Sheet) -> list[tuple[list[str], list[TableRow]]]:
    """Return the headers and rows of each table on `sheet`."""
    leading_rows: list[TableRow] = []
    tables: list[tuple[list[str], list[TableRow]]] = []
    for table_row in _assign_headings(sheet):
        cells = table_row.row.cells
        values = [cell for cell in cells if cell]
        if tables and not tables[-1][1] and _is_subheader(values):
            header_pairs = zip_longest(cells, tables[-1][0], fillvalue="")
            tables[-1] = ([lower or upper for lower, upper in header_pairs], [])
        elif _is_header(values, is_first=not tables):
            tables.append((cells, []))
        else:
            (tables[-1][1] if tables else leading_rows).append(table_row)

    first_index = next((i for i, item in enumerate(leading_rows) if _is_record(item.row)), None)
    if first_index is None:
        return tables
    # Records that precede every recognized header have unknown headers, or none.
    previous_cells = leading_rows[first_index - 1].row.cells if first_index > 0 else []
    is_header = sum(map(bool, previous_cells)) > 1 and not _has_number(previous_cells)
    if is_header:
        return [(previous_cells, leading_rows[first_index:]), *tables]
    return [([], leading_rows), *tables]


def _assign_headings(sheet: Sheet) -> Iterator[TableRow]:
    """Give each row its caption, and the period of its sheet, heading or month column."""
    caption = ""
    period = sheet_period = parse_period(sheet.name or "") or Period()
    for row in sheet.rows:
        first_value, *other_values = (cell for cell in row.cells if cell)
        # A number such as 2026 is a heading only when it is alone, in the first column.
        can_be_heading = first_value[0].isalpha() or (row.cells[0] and not other_values)
        heading = parse_period(first_value) if can_be_heading else None
        if heading:
            # January after December may be in another year, which must then be asked.
            is_earlier_month = (heading.month or 0) < (period.month or 0)
            inherited_year = sheet_period.year if is_earlier_month else period.year
            period = Period(heading.month or sheet_period.month, heading.year or inherited_year)
        elif not other_values and contains_month_name(first_value):
            # This title may start another month, so the previous heading no longer applies.
            period = sheet_period
        elif not other_values and first_value[0].isalpha() and not row.merged_texts:
            caption = first_value
        if other_values or not heading:
            yield TableRow(sheet.name, period, caption, row)


def _resolve_ditto_marks(rows: list[TableRow]) -> Iterator[TableRow]:
    """Replace each `"` or `idem` with the cell above it."""
    previous_row = Row(0, [])
    for table_row in rows:
        row = table_row.row
        if _DITTO_MARKS.isdisjoint(row.cells):
            yield table_row
        else:
            cells = [
                (previous_row.get_cell(index) or cell) if cell in _DITTO_MARKS else cell
                for index, cell in enumerate(row.cells)
            ]
            row = replace(row, cells=cells)
            yield replace(table_row, row=row)
        previous_row = row


def _apply_period_columns(headers: list[str], rows: Iterator[TableRow]) -> Iterator[TableRow]:
    """Give each row the period in its `Mês` and `Ano` cells, which overrides a heading's."""
    month_index, year_index = find_column(headers, "month"), find_column(headers, "year")
    if month_index is None and year_index is None:
        yield from rows
        return
    # A month that is written once applies to the rows below it, until the next heading.
    for heading, section in groupby(rows, key=lambda table_row: table_row.period):
        month_text = ""
        for table_row in section:
            month_text = _get_text(table_row.row, month_index) or month_text
            period = parse_period_cells(month_text, _get_text(table_row.row, year_index))
            month = period.month if month_text else heading.month
            yield replace(table_row, period=Period(month, period.year or heading.year))


def _get_text(row: Row, index: int | None) -> str:
    return "" if index is None else row.get_cell(index) or row.merged_texts.get(index, "")


def _is_header(values: list[str], is_first: bool) -> bool:
    """`Dia`, `Hospital` and `Pago` are also ordinary values, so a number suggests a record."""
    has_number = _has_number(values)
    if len(values) < 2 or (has_number and not is_first) or any(map(is_written_date, values)):
        return False
    matches = [fields for value in values if (fields := match_header(value))]
    has_date = any("date" in fields for fields in matches)
    has_gross = any("gross" in fields for fields in matches)
    if has_number:
        return has_date and has_gross
    # `Total`, `Recebido`, `Pendente` label a month's sums, after which the table continues.
    is_summary = not is_first and extract_words(values[0]).startswith("total")
    return (has_date or (has_gross and not is_summary)) and len(matches) > 1


def _is_subheader(values: list[str]) -> bool:
    """Return whether `values` continue a header, like `Entrada` and `Saída` below `Horário`."""
    if len(values) < 2 or any(character.isdigit() for value in values for character in value):
        return False
    return any(HeaderMatch.EXACT in match_header(value).values() for value in values)


def _is_record(row: Row) -> bool:
    """Return whether `row` starts a table: a date and a number, under no `label:` cell."""
    date_index = next((i for i, cell in enumerate(row.cells) if is_written_date(cell)), None)
    if date_index is None or any(cell.endswith(":") for cell in row.cells):
        return False
    return _has_number([cell for cell in row.cells if not is_written_date(cell)])


def _has_number(cells: list[str]) -> bool:
    return any(_NUMBER_PREFIX.match(cell) for cell in cells)
