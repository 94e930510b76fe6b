"""A whole schedule as rows of tokens, with the tokens that only their neighbors can explain."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise

from provento.scans.layout.rows import Cell, group_rows, stack_pages
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, Tokenizer, select_tokens
from provento.scans.layout.wrapping import join_wrapped_cells
from provento.scans.notation.hours import Hours, parse_times
from provento.scans.notation.periods import Legend, parse_legend
from provento.scans.notation.text import fold_text
from provento.scans.page import Page, Rules, merge_boxes

Row = list[Token]


@dataclass(frozen=True)
class Sheet:
    rows: list[Row]
    cells: list[list[Cell]]
    rules: Rules

    @cached_property
    def tokens(self) -> list[Token]:
        return [token for row in self.rows for token in row]


def build_sheet(pages: Sequence[Page]) -> Sheet:
    page = stack_pages(pages)
    cells = group_rows(page)
    legend = parse_legend(" | ".join(cell.text for cell in row) for row in cells)
    tokenizer = Tokenizer(legend, has_bare_codes=_has_bare_codes(cells, legend))
    cells = join_wrapped_cells(cells, tokenizer.tokenize_rows(cells), page.rules)
    rows = _join_stacked_periods([_join_times(row) for row in tokenizer.tokenize_rows(cells)])
    return Sheet([_demote_day_heading(row) for row in rows], cells, page.rules)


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
    start, end = parse_times(first.folded)[0], parse_times(second.folded)[0]
    if second.folded == "24h" or (first.shares_cell(second) and second.folded in ("6h", "12h")):
        end += start
    hours = replace(first, kind=Kind.HOURS, periods=(Hours.from_clock(start, end),))
    return [hours if token is first else token for token in row if token is not second]


def _demote_day_heading(row: Row) -> Row:
    """Read "Dia" as a label where it heads dates or introduces one, not as the day period."""
    demoted = [
        token
        for token, following in pairwise(row)
        if (token.kind, token.folded) == (Kind.PERIOD_WORD, "dia")
        and (
            following.kind in (Kind.DATE, Kind.DAY, Kind.WEEKDAY, Kind.LABEL)
            or (token is row[0] and following.kind is not Kind.HOURS and len(row) > 2)
            or (following.kind in PERIOD_KINDS and re.match("d|m", following.folded))
            or (following.kind is Kind.HOURS and not following.shares_cell(token))
        )
    ]
    return [replace(token, kind=Kind.LABEL) if token in demoted else token for token in row]


def _join_stacked_periods(rows: list[Row]) -> list[Row]:
    """Replace a label such as "Manhã" and the hours printed right under it by one token."""
    replacements: dict[Token, Token | None] = {}
    for index, row in enumerate(rows):
        below = [token for other in rows[index + 1 : index + 4] for token in other]
        for word in select_tokens(row, Kind.PERIOD_WORD):
            for hours in select_tokens(below, Kind.HOURS):
                is_adjacent = hours.box.y.start - word.box.y.end < 0.6 * hours.box.y.length
                if is_adjacent and hours.box.x.overlaps(word.box.x) and _is_alone(word, row):
                    box = merge_boxes((word.box, hours.box))
                    replacements[word] = replace(
                        word, kind=Kind.HOURS, box=box, periods=hours.periods
                    )
                    replacements[hours] = None
                    break
    return [[kept for token in row if (kept := replacements.get(token, token))] for row in rows]


def _is_alone(token: Token, row: Row) -> bool:
    return bool(token.periods) and not any(
        other.shares_cell(token) for other in select_tokens(row, Kind.NAME, Kind.DATE, Kind.DAY)
    )
