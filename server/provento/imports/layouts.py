"""Finds the tables in a file and groups those that have the same header row."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import zip_longest

from provento.imports import limits
from provento.imports.dates import Period, contains_month_name, is_written_date, parse_period
from provento.imports.errors import SpreadsheetError
from provento.imports.headers import HeaderMatch, match_header
from provento.imports.sheets import Row, Sheet
from provento.imports.text import extract_words

_NUMBER_PREFIX = re.compile(r"(?:R\$\s*)?\d")
_EXPENSE_SHEET_NAME = re.compile(r"(?:despesas?|gastos?|custos?|saidas|expenses?)\b")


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
    has_expenses: bool
    """Whether the sheets' names say that the rows are not income."""
    rows: list[TableRow] = field(default_factory=list)

    def count_columns(self) -> int:
        rows = [self.headers, *(table_row.row.cells for table_row in self.rows)]
        return max((index + 1 for row in rows for index, cell in enumerate(row) if cell), default=0)

    def get_column(self, index: int) -> Iterator[str]:
        """Yield the non-empty cells of a column."""
        return (cell for table_row in self.rows if (cell := table_row.row.get_cell(index)))


def find_layouts(sheets: list[Sheet]) -> list[Layout]:
    layouts: dict[tuple[bool, tuple[str, ...]], Layout] = {}
    for sheet in sheets:
        has_expenses = _EXPENSE_SHEET_NAME.match(extract_words(sheet.name or "")) is not None
        for headers, rows in _split_tables(sheet):
            key = (has_expenses, tuple(extract_words(header) for header in headers))
            layouts.setdefault(key, Layout(headers, has_expenses)).rows.extend(rows)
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
