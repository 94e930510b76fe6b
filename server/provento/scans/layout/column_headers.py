"""The header rows of a table whose dates run down: periods, or the names of a code matrix."""

from provento.scans.layout.headers import find_column_indexes
from provento.scans.layout.sheet import Row
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, select_tokens
from provento.scans.page import Rules, merge_boxes


class ColumnHeaders:
    def __init__(self, rows: list[Row], rules: Rules) -> None:
        self._rows = rows
        self._rules = rules

    def find_headers(self, token: Token, *kinds: Kind) -> list[Token]:
        for row in reversed(self._rows):
            if row[0].row_index < token.row_index and select_tokens(row, *kinds):
                cells = _group_by_cell(row)
                # Without rules, a period over several columns competes only with its like.
                matching = [cell for cell in cells if select_tokens(cell, *kinds)]
                if len(matching) > 1 and kinds == PERIOD_KINDS:
                    cells = matching
                boxes = [merge_boxes(header.box for header in cell) for cell in cells]
                indexes = find_column_indexes(token.box, boxes, self._rules)
                return select_tokens((header for i in indexes for header in cells[i]), *kinds)
        return []


def is_header_row(row: Row, dates: list[Token]) -> bool:
    if not row or any(token.row_index == row[0].row_index for token in dates):
        return False
    cell_count = len(_group_by_cell(row))
    if row[0].row_index < dates[0].row_index and row[0].kind is Kind.LABEL and cell_count > 1:
        return True
    if select_tokens(row, Kind.NAME):
        return False
    periods = select_tokens(row, *PERIOD_KINDS)
    is_repeated = row[0].kind is Kind.LABEL or row[0].row_index < dates[0].row_index
    return cell_count > 1 and (
        is_repeated or (len(periods) > 1 and periods[0].kind is not Kind.CODE)
    )


def _group_by_cell(row: Row) -> list[Row]:
    cells: dict[int, Row] = {}
    for token in row:
        cells.setdefault(token.cell_index, []).append(token)
    return list(cells.values())
