"""A whole schedule as rows of tokens, with the tokens that only their neighbors can explain."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from provento.scans.layout.rows import Cell, group_rows, stack_pages
from provento.scans.layout.tokens import Kind, Token, Tokenizer, select_tokens
from provento.scans.layout.wrapping import is_next_line, join_wrapped_cells
from provento.scans.notation.hours import Hours, parse_times
from provento.scans.notation.periods import Legend, parse_legend
from provento.scans.notation.text import fold_text
from provento.scans.page import Page, Rules, Span, merge_boxes

Row = list[Token]

_DATE_KINDS = (Kind.DATE, Kind.DAY, Kind.WEEKDAY)


@dataclass(frozen=True)
class Sheet:
    rows: list[Row]
    cells: list[list[Cell]]
    rules: Rules
    legend: Legend

    @cached_property
    def tokens(self) -> list[Token]:
        return [token for row in self.rows for token in row]

    def get_cell_text(self, token: Token) -> str:
        return self.cells[token.row_index][token.cell_index].text


def build_sheet(pages: Sequence[Page]) -> Sheet:
    page = stack_pages(pages)
    cells = group_rows(page)
    legend = parse_legend(" | ".join(cell.text for cell in row) for row in cells)
    tokenizer = Tokenizer(legend, has_bare_codes=_has_bare_codes(cells, legend))
    cells = join_wrapped_cells(cells, tokenizer.tokenize_rows(cells), page.rules)
    rows = [_join_times(row) for row in tokenizer.tokenize_rows(cells)]
    rows = _demote_day_labels(_join_stacked_periods(rows, page.rules))
    return Sheet(rows, cells, page.rules, legend)


def _has_bare_codes(cells: list[list[Cell]], legend: Legend) -> bool:
    """Tell whether the lone letters beside names are period codes rather than initials."""
    letters = [
        letter
        for row in cells
        for cell in row
        for pair in re.findall(r"^(\w\w?) [a-z][a-z.]|[a-z]{3}\.? (\w\w?)$", fold_text(cell.text))
        for letter in pair
        if letter.isalpha() and letter != "dr"
    ]
    code_count = sum(letter in legend.list_codes() for letter in letters)
    return code_count >= max(8, 0.9 * len(letters))


def _join_times(row: Row) -> Row:
    """Turn the two times of "Entrada" and "Saída" columns, or "19h (12h)", into hours."""
    times = select_tokens(row, Kind.TIME)
    times += [token for token in row if times and token.folded == "24h"]
    if len(times) < 2 or select_tokens(row, Kind.HOURS):
        return row
    first, second = times[:2]
    # In a calendar row, "Ana 12h" and "Rui 12h" are different days.
    names = select_tokens(row[row.index(first) : row.index(second)], Kind.NAME)
    if not first.shares_cell(second) and any(map(second.shares_cell, names)):
        return row
    start, end = parse_times(first.folded)[0], parse_times(second.folded)[0]
    if second.folded == "24h" or (first.shares_cell(second) and second.folded in ("6h", "12h")):
        end += start
    hours = replace(first, kind=Kind.HOURS, periods=(Hours.from_clock(start, end),))
    return [hours if token is first else token for token in row if token is not second]


def _demote_day_labels(rows: list[Row]) -> list[Row]:
    """Read "Dia" as a label where it introduces or heads dates, not as the day period."""
    return [
        [
            replace(token, kind=Kind.LABEL, periods=()) if _is_day_label(token, rows) else token
            for token in row
        ]
        for row in rows
    ]


def _is_day_label(token: Token, rows: list[Row]) -> bool:
    if (token.kind, token.folded) != (Kind.PERIOD_WORD, "dia"):
        return False
    row = rows[token.row_index]
    following = row[row.index(token) + 1 :]
    if following and following[0].shares_cell(token):
        return following[0].kind in _DATE_KINDS
    if len({other.cell_index for other in select_tokens(following, *_DATE_KINDS)}) > 2:
        return True
    # A header does not name the same period twice.
    if token is row[0] and any(
        other.periods and other.periods[0].start == token.periods[0].start for other in following
    ):
        return True
    column = Span(token.box.x.start - token.box.y.length, token.box.x.end + token.box.y.length)
    below = (other for lower in rows[token.row_index + 1 : token.row_index + 5] for other in lower)
    return next((t.kind in _DATE_KINDS for t in below if t.box.x.overlaps(column)), False)


def _join_stacked_periods(rows: list[Row], rules: Rules) -> list[Row]:
    """Replace a label such as "Manhã" and the hours printed right under it by one token."""
    replacements: dict[Token, Token | None] = {}
    for index, row in enumerate(rows):
        below = [token for other in rows[index + 1 : index + 4] for token in other]
        for word in select_tokens(row, Kind.PERIOD_WORD):
            hours = next((token for token in below if token.box.x.overlaps(word.box.x)), None)
            if hours and _is_stacked_period(word, hours, rows, rules):
                box = merge_boxes((word.box, hours.box))
                replacements[word] = replace(word, kind=Kind.HOURS, box=box, periods=hours.periods)
                replacements[hours] = None
    return [[kept for token in row if (kept := replacements.get(token, token))] for row in rows]


def _is_stacked_period(word: Token, hours: Token, rows: list[Row], rules: Rules) -> bool:
    if hours.kind is not Kind.HOURS or not word.periods:
        return False
    are_alone = all(
        other is token or other.kind is Kind.LABEL or not other.shares_cell(token)
        for token in (word, hours)
        for other in rows[token.row_index]
    )
    are_dated = all(select_tokens(rows[t.row_index], Kind.DATE, Kind.DAY) for t in (word, hours))
    return are_alone and not are_dated and is_next_line(word.box, hours.box, rules)
