"""Finds the tables in a file and groups those that have the same header row."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from provento.imports import limits
from provento.imports.dates import Period, contains_month_name, is_written_date, parse_period
from provento.imports.errors import SpreadsheetError
from provento.imports.headers import match_header
from provento.imports.sheets import Row, Sheet
from provento.imports.text import extract_words

_NUMBER_PREFIX = re.compile(r"(?:R\$\s*)?\d")


@dataclass(frozen=True, slots=True)
class TableRow:
    sheet_name: str | None
    period: Period
    row: Row


@dataclass(slots=True)
class Layout:
    """The rows, from any sheet, below one set of headers. They share a column mapping."""

    headers: list[str]
    """Empty for rows that have no header."""
    rows: list[TableRow] = field(default_factory=list)

    def count_columns(self) -> int:
        rows = [self.headers, *(table_row.row.cells for table_row in self.rows)]
        return max((index + 1 for row in rows for index, cell in enumerate(row) if cell), default=0)

    def get_column(self, index: int) -> Iterator[str]:
        """Yield the non-empty cells of a column."""
        return (cell for table_row in self.rows if (cell := table_row.row.get_cell(index)))


def find_layouts(sheets: list[Sheet]) -> list[Layout]:
    layouts: dict[tuple[str, ...], Layout] = {}
    for sheet in sheets:
        for headers, rows in _split_tables(sheet):
            key = tuple(extract_words(header) for header in headers)
            layouts.setdefault(key, Layout(headers)).rows.extend(rows)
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
    for table_row in _assign_periods(sheet):
        cells = table_row.row.cells
        if _is_header([cell for cell in cells if cell], is_first=not tables):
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


def _assign_periods(sheet: Sheet) -> Iterator[TableRow]:
    """Give each row the period of the sheet's name, the heading above it or its month column."""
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
        if other_values or not heading:
            yield TableRow(sheet.name, period, row)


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
    return (has_date or has_gross) and len(matches) > 1


def _is_record(row: Row) -> bool:
    """Return whether `row` starts a table: a date and a number, under no `label:` cell."""
    date_index = next((i for i, cell in enumerate(row.cells) if is_written_date(cell)), None)
    if date_index is None or any(cell.endswith(":") for cell in row.cells):
        return False
    return _has_number([cell for cell in row.cells if not is_written_date(cell)])


def _has_number(cells: list[str]) -> bool:
    return any(_NUMBER_PREFIX.match(cell) for cell in cells)
