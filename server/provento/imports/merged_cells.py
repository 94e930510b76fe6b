"""Finds the vertically merged cells of a worksheet, which openpyxl omits in read-only mode."""

import re

from openpyxl.utils import column_index_from_string

from provento.imports.limits import MAX_COLUMN_COUNT

_MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"')


class MergedCells:
    """Carries the text of a merged range down its first column. Rows must be read in order."""

    def __init__(self, worksheet_xml: bytes) -> None:
        self._last_rows_by_first_row: dict[int, dict[int, int]] = {}
        self._open_ranges: dict[int, tuple[int, str]] = {}
        for letters, first_row, last_row in _MERGED_RANGE.findall(worksheet_xml):
            column_index = column_index_from_string(letters.decode()) - 1
            if column_index < MAX_COLUMN_COUNT:
                last_rows = self._last_rows_by_first_row.setdefault(int(first_row), {})
                last_rows[column_index] = int(last_row)

    def read_row(self, row_number: int, cells: list[str]) -> dict[int, str]:
        """Return, by column index, the texts of the ranges that extend into the row from above."""
        merged_texts = {
            index: text
            for index, (last_row, text) in self._open_ranges.items()
            if row_number <= last_row
        }
        for index, last_row in self._last_rows_by_first_row.get(row_number, {}).items():
            if index < len(cells):
                self._open_ranges[index] = (last_row, cells[index])
        return merged_texts
