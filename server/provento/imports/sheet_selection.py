"""Finds the sheets that would add expenses, or the same income twice, to an import."""

import re
from collections import Counter

from provento.imports.dates import is_written_date, split_date
from provento.imports.headers import ColumnField, match_header
from provento.imports.sheets import Sheet
from provento.imports.text import extract_words

_EXPENSE_SHEET_NAME = re.compile(r"(?:despesas?|gastos?|custos?|saidas|expenses?)\b")
# `Total` must stand alone, because `Total Saúde` is a source.
_SUMMARY_SHEET_NAME = re.compile(
    r"(?:resumo|consolidado|balanco|totais|summary|totals|dashboard)\b"
    r"|total(?: geral| anual)?(?: \d+)?$"
)
_HEADER_SEARCH_ROW_COUNT = 20
_MIN_RECORD_CELL_COUNT = 3


def find_excluded_sheet_names(sheets: list[Sheet]) -> set[str | None]:
    """Return the names of the sheets for which no mapping is suggested."""
    included = [sheet for sheet in sheets if not _matches_name(sheet, _EXPENSE_SHEET_NAME)]
    detail_sheets = [sheet for sheet in included if not _matches_name(sheet, _SUMMARY_SHEET_NAME)]
    # Without records on another sheet, a sheet named `Resumo` holds the records itself.
    if any(_has_header(sheet, "date") for sheet in detail_sheets):
        included = detail_sheets
    if len(included) > 1:
        included = _remove_copies(included)
    return {sheet.name for sheet in sheets} - {sheet.name for sheet in included}


def _matches_name(sheet: Sheet, pattern: re.Pattern[str]) -> bool:
    return pattern.match(extract_words(sheet.name or "")) is not None


def _has_header(sheet: Sheet, field: ColumnField) -> bool:
    rows = sheet.rows[:_HEADER_SEARCH_ROW_COUNT]
    return any(field in match_header(cell) for row in rows for cell in row.cells if cell)


def _remove_copies(sheets: list[Sheet]) -> list[Sheet]:
    """Remove, largest first, each sheet whose dated rows are all on the remaining sheets too."""
    row_counts = [_count_dated_rows(sheet) for sheet in sheets]
    remaining_counts: Counter[tuple[str, ...]] = Counter()
    for counts in row_counts:
        remaining_counts.update(counts)

    originals = []
    pairs = sorted(zip(sheets, row_counts, strict=True), key=lambda pair: pair[1].total())
    for sheet, counts in reversed(pairs):
        if counts and all(remaining_counts[row] - count >= count for row, count in counts.items()):
            remaining_counts.subtract(counts)
        else:
            originals.append(sheet)
    return originals


def _count_dated_rows(sheet: Sheet) -> Counter[tuple[str, ...]]:
    """Count the rows that mean the same on any sheet: those with a full date and a source."""
    if not _has_header(sheet, "source"):
        return Counter()
    rows = (tuple(filter(None, row.cells)) for row in sheet.rows)
    table_rows = [values for values in rows if len(values) >= _MIN_RECORD_CELL_COUNT]
    counts = Counter(values for values in table_rows if any(map(_is_full_date, values)))
    # A few full dates, such as one in a title, do not represent the sheet.
    return counts if counts.total() * 2 >= len(table_rows) else Counter()


def _is_full_date(text: str) -> bool:
    parts = split_date(text)
    return parts is not None and parts.year is not None and is_written_date(text)
