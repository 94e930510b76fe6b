"""The header rows of a table whose dates run down: periods, or the names of a code matrix."""

from provento.scans.layout.headers import find_column_indexes
from provento.scans.layout.sheet import Row
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, select_tokens
from provento.scans.page import Rules, merge_boxes


class ColumnHeaders:
    def __init__(self, rows: list[Row], rules: Rules) -> None:
        self._rules = rules
        # Consecutive rows are one header: its cells may have one line or two.
        self._headers: list[Row] = []
        for row in rows:
            if self._headers and row[0].row_index - self._headers[-1][-1].row_index <= 2:
                self._headers[-1] += row
            else:
                self._headers.append(list(row))

    def find_headers(self, token: Token, *kinds: Kind) -> list[Token]:
        for header in reversed(self._headers):
            if header[0].row_index < token.row_index and select_tokens(header, *kinds):
                cells = _group_by_cell(header)
                # A period over several columns competes only with its like.
                matching = [cell for cell in cells if select_tokens(cell, *kinds)]
                if len(matching) > 1 and kinds == PERIOD_KINDS:
                    cells = matching
                boxes = [merge_boxes(label.box for label in cell) for cell in cells]
                indexes = find_column_indexes(token.box, boxes, self._rules)
                return select_tokens((label for index in indexes for label in cells[index]), *kinds)
        return []


def select_header_rows(rows: list[Row], dates: list[Token]) -> list[Row]:
    dated_indexes = {token.row_index for token in dates}
    first_index = min(dated_indexes)
    named_row_count = sum(bool(select_tokens(row, Kind.NAME)) for row in rows[first_index:])
    has_name_columns = named_row_count < len(dated_indexes) / 2

    def is_header(row: Row) -> bool:
        is_above = row[0].row_index < first_index
        if select_tokens(row, Kind.NAME):
            return is_above and (row[0].kind is Kind.LABEL or has_name_columns)
        periods = select_tokens(row, Kind.HOURS, Kind.PERIOD_WORD)
        return is_above or row[0].kind is Kind.LABEL or len(periods) > 1

    return [
        row
        for index, row in enumerate(rows)
        if index not in dated_indexes and len(_group_by_cell(row)) > 1 and is_header(row)
    ]


def _group_by_cell(row: Row) -> list[Row]:
    cells: dict[tuple[int, int], Row] = {}
    for token in row:
        cells.setdefault((token.row_index, token.cell_index), []).append(token)
    return list(cells.values())
