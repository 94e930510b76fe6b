"""Rejoins text that a narrow cell or chat bubble wrapped onto a second line."""

import re
from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from provento.scans.layout.rows import Cell
from provento.scans.layout.tokens import Kind, Token, has_title, select_tokens
from provento.scans.notation.hours import HOURS_PATTERN
from provento.scans.notation.text import fold_text
from provento.scans.notation.vocabulary import SECTOR_PATTERN
from provento.scans.page import Box, Rules, merge_boxes

# In line heights.
MAX_LINE_GAP = 0.6
_PARTICLE = "(?:d[aeo]|d[ao]s)"


class _Fragment(NamedTuple):
    cell: Cell
    tokens: list[Token]
    box: Box
    is_dated: bool


def join_wrapped_cells(
    cells: list[list[Cell]], rows: list[list[Token]], rules: Rules
) -> list[list[Cell]]:
    """Return `cells` with each continuation appended to the cell above it."""
    fragments = [_list_fragments(*row) for row in zip(cells, rows, strict=True)]
    pairs = list(_list_stacked_pairs(fragments, rules))
    names = _NameEvidence([token for row in rows for token in row], pairs)
    continuations = {
        upper.cell: lower.cell
        for upper, lower in pairs
        if _is_wrapped(upper, lower) or names.is_wrapped(upper.tokens[-1], lower.tokens[0])
    }

    def extend_cell(cell: Cell) -> Cell:
        following = continuations.get(cell)
        return Cell(cell.words + extend_cell(following).words) if following else cell

    moved = set(continuations.values())
    joined = [[extend_cell(cell) for cell in row if cell not in moved] for row in cells]
    return [row for row in joined if row]


def is_next_line(upper: Box, lower: Box, rules: Rules) -> bool:
    """Tell whether `lower` follows `upper` closely, with no rule between them."""
    is_close = lower.y.start - upper.y.end < MAX_LINE_GAP * upper.y.length
    return is_close and lower.y.center < rules.find_cell_y(upper).end


def _list_fragments(cells: list[Cell], row: list[Token]) -> list[_Fragment]:
    is_dated = bool(select_tokens(row, Kind.DATE, Kind.DAY))
    return [
        _Fragment(cell, tokens, merge_boxes(word.box for word in cell.words), is_dated)
        for index, cell in enumerate(cells)
        if (tokens := [token for token in row if token.cell_index == index])
    ]


def _list_stacked_pairs(
    rows: list[list[_Fragment]], rules: Rules
) -> Iterator[tuple[_Fragment, _Fragment]]:
    for index, row in enumerate(rows):
        below = [fragment for other in rows[index + 1 : index + 4] for fragment in other]
        for upper in row:
            lower = next((other for other in below if other.box.x.overlaps(upper.box.x)), None)
            if (
                lower
                and not (upper.is_dated and lower.is_dated)
                and is_next_line(upper.box, lower.box, rules)
            ):
                yield upper, lower


def _is_wrapped(upper: _Fragment, lower: _Fragment) -> bool:
    last, first = upper.tokens[-1], lower.tokens[0]
    if last.kind is Kind.TIME:
        seam = f"{fold_text(upper.cell.text)} {fold_text(lower.cell.text)}"
        spans = (match.span() for match in re.finditer(HOURS_PATTERN, seam))
        return any(start < len(upper.cell.text) < end for start, end in spans)
    if last.kind is Kind.INSTITUTION and (
        first.kind is Kind.NAME or re.match(SECTOR_PATTERN, first.folded)
    ):
        is_list_line = bool(select_tokens(upper.tokens, Kind.DATE, Kind.DAY))
        is_cut = re.search(rf" (?:{_PARTICLE}|e|sao|santa)$", last.folded)
        return (is_list_line or bool(is_cut)) and not has_title(first)
    return last.kind is Kind.NAME and lower.cell.text.startswith("(")


class _NameEvidence:
    """Tells a surname on a second line from a second person, by how the page writes its names."""

    def __init__(self, tokens: list[Token], pairs: list[tuple[_Fragment, _Fragment]]) -> None:
        names = select_tokens(tokens, Kind.NAME)
        self._texts = {name.folded for name in names}
        self._texts_above: dict[str, list[str]] = defaultdict(list)
        lower_names = set()
        for upper, lower in pairs:
            if upper.tokens[-1].kind is lower.tokens[0].kind is Kind.NAME:
                self._texts_above[lower.tokens[0].folded].append(upper.tokens[-1].folded)
                lower_names.add(lower.tokens[0])
        first_lines = [name for name in names if name not in lower_names]
        self._first_line_texts = {name.folded for name in first_lines}
        self._has_titles = sum(map(has_title, first_lines)) > 0.6 * len(first_lines)

    def is_wrapped(self, upper: Token, lower: Token) -> bool:
        if not (upper.kind is lower.kind is Kind.NAME) or has_title(lower):
            return False
        if f"{upper.folded} {lower.folded}" in self._texts:
            return True
        if re.search(rf" {_PARTICLE}$", upper.folded) or re.match(f"{_PARTICLE} ", lower.folded):
            return True
        if lower.folded in self._first_line_texts:
            return False
        if self._has_titles and has_title(upper):
            return True
        texts_above = self._texts_above[lower.folded]
        is_always_paired = len(set(texts_above)) == 1 and (
            len(texts_above) > 1 or " " in upper.folded
        )
        return " " not in lower.folded and is_always_paired
