"""Rosters grouped by physician, where each name heads a list of that physician's dates."""

from dataclasses import replace
from itertools import pairwise

from provento.scans.layout.days import Day
from provento.scans.layout.sheet import Sheet
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, select_tokens
from provento.scans.shifts.headings import Headings
from provento.scans.shifts.personal_lists import may_be_person


def split_by_physician(
    days: list[Day], headings: Headings, sheet: Sheet
) -> list[tuple[str, list[Day]]]:
    """Return each name with the days under it; none unless the whole roster has that form."""
    dated_indexes = {day.row_index for day in days}
    # A row of column labels may come between a name and its dates.
    rows = [row for row in sheet.rows if any(token.kind is not Kind.LABEL for token in row)]
    names = [
        name
        for row, following in pairwise(rows)
        if row[0].row_index not in dated_indexes and following[0].row_index in dated_indexes
        if not select_tokens(row, Kind.INSTITUTION, *PERIOD_KINDS)
        for name in select_tokens(row, Kind.NAME)[:1]
        if may_be_person(name.text)
    ]
    if headings.is_first_person() or not _are_section_headings(names, days):
        return []
    edges = [*(name.row_index for name in names), len(sheet.rows)]
    return [
        (
            name.text,
            [
                replace(day, tokens=[token for token in day.tokens if token.row_index < end])
                for day in days
                if start < day.row_index < end
            ],
        )
        for name, (start, end) in zip(names, pairwise(edges), strict=True)
    ]


def _are_section_headings(names: list[Token], days: list[Day]) -> bool:
    """Tell names that precede their dates from names that follow them, as in "05/03", "Ana"."""
    # With a name for every date, the names are cells whose first line is above their date's.
    if not 1 < len(names) < len(days) or names[0].row_index > min(day.row_index for day in days):
        return False
    return all(
        name in names or not may_be_person(name.text)
        for day in days
        for name in select_tokens(day.tokens, Kind.NAME)
    )
