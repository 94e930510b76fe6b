"""Tells the physicians who work a row's shift from others that the row mentions."""

import re

from provento.scans.layout.days import Day
from provento.scans.layout.sheet import Sheet
from provento.scans.layout.tokens import Kind, Token, group_by_row, select_tokens
from provento.scans.notation import vocabulary


def list_working_names(day: Day, sheet: Sheet) -> list[Token]:
    rows = group_by_row(select_tokens(day.tokens, Kind.NAME))
    return [name for row in rows for name in _select_working_names(row, day, sheet)]


def _select_working_names(names: list[Token], day: Day, sheet: Sheet) -> list[Token]:
    if len(names) == 2 and _is_substitute(names[1], day) and not _is_substitute(names[0], day):
        return names[1:]
    kept = [name for name in names if not _is_replaced(name, names, sheet)]
    # A roster's only column of names is the one that works, even if it is headed "Responsável".
    return [name for name in kept if not _is_annotation(name, day)] or kept


def _is_substitute(name: Token, day: Day) -> bool:
    labels = day.headers.find_headers(name, Kind.LABEL)
    return any(re.fullmatch(vocabulary.SUBSTITUTE_COLUMN_PATTERN, label.folded) for label in labels)


def _is_replaced(name: Token, names: list[Token], sheet: Sheet) -> bool:
    """Tell whether an arrow passes the shift to another name, as in "Ana -> Rui"."""
    pattern = rf"{re.escape(name.text)} ?(?:[-=]?>|→) ?"
    return any(
        re.search(pattern + re.escape(other.text), sheet.get_cell_text(name))
        for other in names
        if other.shares_cell(name)
    )


def _is_annotation(name: Token, day: Day) -> bool:
    """Tell whether `name` is under a header such as "Coordenador", "Observações" or "Folga"."""
    headers = day.headers.find_headers(name, Kind.REMARK, Kind.PERIOD_WORD)
    return bool(headers) and not any(header.periods for header in headers)
