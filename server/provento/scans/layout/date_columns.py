"""Schedules whose dates run across: calendars, weekly blocks and code matrices."""

from collections import defaultdict
from dataclasses import replace
from datetime import date
from itertools import pairwise

from provento.scans.layout.date_headers import DateHeader, find_date_headers
from provento.scans.layout.days import Day
from provento.scans.layout.row_labels import RowLabels, restore_missed_labels
from provento.scans.layout.sheet import Row, Sheet
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, select_tokens
from provento.scans.notation.periods import DURATION_CODES
from provento.scans.page import Box, Rules

Block = tuple[DateHeader, list[Token]]


def split_by_date_columns(sheet: Sheet, reference_date: date) -> list[Day]:
    """Return a Day for each column of each row of dates; none if dates do not run across."""
    blocks = _split_blocks(sheet, find_date_headers(sheet, reference_date))
    offset = _estimate_label_offset(blocks)
    columns = [_group_by_column(header, body, offset, sheet.rules) for header, body in blocks]
    margins = restore_missed_labels([groups.pop(None, []) for groups in columns], blocks)
    days = []
    for (header, _), groups, margin in zip(blocks, columns, margins, strict=True):
        items = [token for tokens in groups.values() for token in tokens]
        labels = RowLabels(margin, items, sheet.rules)
        days += [
            Day(header.labels[index].date, tokens, labels, header.row_index)
            for index, tokens in groups.items()
            if index is not None
        ]
    return days


def _split_blocks(sheet: Sheet, headers: list[DateHeader]) -> list[Block]:
    if not headers:
        return []
    tops = [header.labels[0].box.y.start for header in headers]
    # The last block has no header to close it, and a footer must stay out of it.
    max_height = 1.25 * max((lower - upper for upper, lower in pairwise(tops)), default=1e9)
    ends = [*(header.row_index for header in headers[1:]), len(sheet.rows)]
    return [
        (
            header,
            [
                token
                for row in sheet.rows[header.row_index : end]
                for token in (_convert_durations(row, header, sheet) if header.is_matrix else row)
                if token.box.y.center - top < max_height
                and token.kind not in (Kind.DATE, Kind.DAY, Kind.WEEKDAY)
                and token not in header.weekday_tokens
            ],
        )
        for header, top, end in zip(headers, tops, ends, strict=True)
    ]


def _convert_durations(row: Row, header: DateHeader, sheet: Sheet) -> Row:
    """Read "12" or "24" under a day as a shift of that length, unlike in a column of totals."""
    days = select_tokens(sheet.rows[header.row_index], Kind.DATE, Kind.DAY)

    def convert_token(token: Token) -> Token:
        is_duration = token.folded in DURATION_CODES and token not in days
        if not is_duration or not any(day.box.x.overlaps(token.box.x) for day in days):
            return token
        if token.folded not in sheet.legend.list_codes():
            return replace(token, kind=Kind.MARK)
        return replace(token, kind=Kind.CODE, periods=sheet.legend.get_code_periods(token.folded))

    return [convert_token(token) for token in row]


def _estimate_label_offset(blocks: list[Block]) -> float:
    """Return how far, in column widths, the content sits from its dates, often set in a corner."""
    positions = [
        [(token.box.x.center - label.box.x.center) / header.pitch for label in header.labels]
        for header, body in blocks
        if not header.is_matrix
        for token in select_tokens(body, Kind.NAME, Kind.INSTITUTION, *PERIOD_KINDS)
        if token.kind is Kind.NAME or not select_tokens(body, Kind.NAME)
    ]

    def measure_cost(offset: float) -> float:
        misfit = sum(min(0.5, *(abs(p - offset) for p in row)) for row in positions)
        return misfit + 0.02 * len(positions) * abs(offset)

    return min((step / 20 for step in sorted(range(-16, 17), key=abs)), key=measure_cost)


def _group_by_column(
    header: DateHeader, body: list[Token], offset: float, rules: Rules
) -> dict[int | None, list[Token]]:
    """Key `body` by the index of its date label; None holds the labels left of all columns."""
    groups: dict[int | None, list[Token]] = defaultdict(list)
    first_center = header.labels[0].box.x.center + offset * header.pitch
    for token in body:
        box = _find_owner(token, body).box
        index = _find_column_index(box, header, offset, rules)
        if index is not None or box.x.center < first_center:
            groups[index].append(token)
    return groups


def _find_owner(token: Token, body: list[Token]) -> Token:
    """Return the name that a period is written with, since the two stay in one column."""
    if token.kind not in PERIOD_KINDS:
        return token
    cell = [other for other in body if other.shares_cell(token)]
    names = select_tokens(cell, Kind.NAME)
    if cell[0].kind is Kind.NAME:
        names = [name for name in reversed(names) if name.box.x.start < token.box.x.start]
    else:
        names = [name for name in names if name.box.x.start > token.box.x.start]
    is_matrix_row = len(select_tokens(cell, Kind.CODE)) > len(select_tokens(cell, Kind.NAME))
    return names[0] if names and not is_matrix_row else token


def _find_column_index(box: Box, header: DateHeader, offset: float, rules: Rules) -> int | None:
    centers = [label.box.x.center for label in header.labels]
    cell = rules.find_cell_x(box)
    enclosed = [index for index, center in enumerate(centers) if cell.contains(center)]
    is_ruled = cell.length < 1.7 * header.pitch
    if is_ruled and len(enclosed) == 1:
        return enclosed[0]
    distances = [abs(box.x.center - center - offset * header.pitch) for center in centers]
    if min(distances) > 0.55 * header.pitch or (is_ruled and not enclosed and not header.is_matrix):
        return None
    return distances.index(min(distances))
