"""Schedules whose dates run down: tables with a row for each day, lists and messages."""

import re
from collections import defaultdict
from dataclasses import replace
from datetime import date
from itertools import groupby, pairwise

from provento.scans.layout.column_headers import ColumnHeaders, select_header_rows
from provento.scans.layout.date_labels import (
    DateLabel,
    WrittenDate,
    list_month_offsets,
    repair_sequence,
    resolve_dates,
)
from provento.scans.layout.days import Day
from provento.scans.layout.headers import measure_row_spans
from provento.scans.layout.sheet import Row, Sheet
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, group_by_row, select_tokens
from provento.scans.notation.dates import parse_date, parse_weekday
from provento.scans.page import Axis, Span

MIN_RULED_DATE_FRACTION = 0.75

_CONTENT_KINDS = (Kind.NAME, Kind.INSTITUTION, Kind.AMOUNT, Kind.MARK, *PERIOD_KINDS)


def split_by_date_rows(sheet: Sheet, reference_date: date) -> list[Day]:
    columns = _group_date_columns(_select_table_dates(_find_date_tokens(sheet), sheet), sheet)
    lefts = [min(token.box.x.start for token in column) for column in columns]
    # Of tables side by side, each extends to the dates of the next.
    edges = [float("-inf"), *lefts[1:], float("inf")]
    return [
        day
        for column, (left, right) in zip(columns, pairwise(edges), strict=False)
        for day in _split_table(column, Span(left, right), sheet, reference_date)
    ]


def _find_date_tokens(sheet: Sheet) -> list[Token]:
    dates = [token for row in sheet.rows for token in _select_row_dates(row, sheet)]
    if len(dates) >= 3:
        return dates
    columns: list[Row] = []
    for day in select_tokens(sheet.tokens, Kind.DAY):
        if column := next((column for column in columns if _is_aligned(day, column[-1])), None):
            column.append(day)
        else:
            columns.append([day])
    found = {day for column in columns if _is_increasing(column) for day in column}
    return [token for token in sheet.tokens if token in found or token in dates]


def _select_table_dates(dates: list[Token], sheet: Sheet) -> list[Token]:
    """Where the dates are in a ruled table, drop those of the notes and signatures around it."""
    ruled = [token for token in dates if sheet.rules.find_cell_y(token.box).length < float("inf")]
    is_ruled = len(ruled) >= MIN_RULED_DATE_FRACTION * len(dates)
    # The first and last rows may lack an outer rule, but are then aligned with the others.
    return [
        token
        for token in dates
        if not is_ruled or token in ruled or any(_is_aligned(token, other) for other in ruled)
    ]


def _select_row_dates(row: Row, sheet: Sheet) -> Row:
    """Return the full dates of `row`, and the day numbers that their context marks as dates."""
    is_timestamp = select_tokens(row, Kind.TIME) and not select_tokens(row, *_CONTENT_KINDS)
    if is_timestamp:
        return []
    dates = select_tokens(row, Kind.DATE)
    days = select_tokens(row, Kind.DAY)
    if dates:
        listed = [day for day in days if _is_listed_before(day, dates[0], sheet)]
        return [*listed, dates[0], *(t for t in dates[1:] if not _is_end_date(t, sheet))]
    return [
        day
        for day in days
        if _find_weekday(day, row)
        or re.search(r"(?i)\bdias?\b", sheet.get_cell_text(day))
        or _is_in_day_list(day, sheet)
    ]


def _is_in_day_list(token: Token, sheet: Sheet) -> bool:
    return bool(re.search(r"\d, ?\d+(,| e )", sheet.get_cell_text(token)))


def _is_listed_before(day: Token, full_date: Token, sheet: Sheet) -> bool:
    pattern = rf"{re.escape(day.text)}(?:,| e) "
    return day.shares_cell(full_date) and bool(re.search(pattern, sheet.get_cell_text(day)))


def _is_end_date(token: Token, sheet: Sheet) -> bool:
    """Tell whether `token` closes a shift, as the second date of "05/03 19h até 06/03 7h" does."""
    pattern = rf"(?i)\b(?:at[eé]|[aà]s?) {re.escape(token.text)}"
    return bool(re.search(pattern, sheet.get_cell_text(token)))


def _find_weekday(token: Token, row: Row) -> Token | None:
    index = row.index(token)
    neighbors = select_tokens(row[max(0, index - 1) : index + 2], Kind.WEEKDAY)
    return min(neighbors, key=lambda other: not other.shares_cell(token), default=None)


def _is_aligned(first: Token, second: Token) -> bool:
    return abs(first.box.x.center - second.box.x.center) < first.box.y.length


def _is_increasing(column: Row) -> bool:
    days = [parse_date(token.folded).day or 0 for token in column]
    steps = [after - before for before, after in pairwise(days) if after != before]
    return len(steps) >= 2 and sum(step > 0 for step in steps) >= 0.75 * len(steps)


def _group_date_columns(dates: list[Token], sheet: Sheet) -> list[Row]:
    """Split `dates` by table. A second date in a row is an end or pay date unless names follow."""
    lines = group_by_row(dates)
    starts = [
        [token for token in line if not token.shares_cell(line[0]) and _opens_table(token, sheet)]
        for line in lines
    ]
    if sum(map(bool, starts)) <= len(lines) / 2:
        kept = [
            token
            for line in lines
            for token in line
            if token.shares_cell(line[0]) or _is_in_day_list(token, sheet)
        ]
        return [kept] if kept else []
    edges = [token.box.x.start - token.box.y.length for token in max(starts, key=len)]
    columns: dict[int, Row] = defaultdict(list)
    for token in dates:
        columns[sum(token.box.x.center > edge for edge in edges)].append(token)
    return [columns[index] for index in sorted(columns)]


def _opens_table(token: Token, sheet: Sheet) -> bool:
    row = sheet.rows[token.row_index]
    index = row.index(token)
    return all(select_tokens(side, Kind.NAME) for side in (row[:index], row[index:]))


def _split_table(column: Row, extent: Span, sheet: Sheet, reference_date: date) -> list[Day]:
    dates = _resolve_column(column, sheet, reference_date)
    lines = group_by_row(column)
    firsts = [line[0] for line in lines]
    checked = [DateLabel(dates[token], token.box) for token in firsts if token in dates]
    labels = repair_sequence(checked, Axis.Y)
    boxes = [label.box for label in labels]
    # A date that failed its check still takes its lines, which must not pass to its neighbor.
    boxes += [
        token.box
        for token in firsts
        if not any(box.y.contains(token.box.y.center) for box in boxes)
    ]
    boxes.sort(key=lambda box: box.y.center)

    rows = [[token for token in row if extent.contains(token.box.x.center)] for row in sheet.rows]
    header_rows = select_header_rows(rows, column)
    first_index = max(
        (row[0].row_index for row in header_rows if row[0].row_index < column[0].row_index),
        default=-1,
    )
    items = [
        token
        for row in rows[first_index + 1 :]
        if row not in header_rows and not (row and row[0].kind is Kind.REMARK)
        for token in select_tokens(row, *_CONTENT_KINDS)
    ]
    row_spans = measure_row_spans(boxes, [token.box for token in items], sheet.rules)
    spans = dict(zip(boxes, row_spans, strict=True))
    headers = ColumnHeaders(header_rows, sheet.rules)
    lines_by_box = {line[0].box: line for line in lines}
    days = []
    for label in labels:
        tokens = [token for token in items if spans[label.box].contains(token.box.y.center)]
        line = lines_by_box.get(label.box, [])
        row_index = (line or tokens or column)[0].row_index
        line_dates = [label.date, *map(dates.get, line[1:])]
        days += [
            Day(day, _select_own_tokens(index, line, tokens, headers), headers, row_index)
            for index, day in enumerate(line_dates)
            if day
        ]
    return days


def _select_own_tokens(
    date_index: int, line: Row, tokens: list[Token], headers: ColumnHeaders
) -> list[Token]:
    """In "05/03 SD, 09/03 SN", drop from `tokens` the periods of the other dates of `line`."""
    if len(line) < 2:
        return tokens
    # A physician's days may be listed in one column for each period.
    day = line[date_index]
    if column_periods := headers.find_headers(day, *PERIOD_KINDS):
        return tokens + [
            replace(period, row_index=day.row_index, cell_index=day.cell_index)
            for period in column_periods
        ]
    periods = [t for t in select_tokens(tokens, *PERIOD_KINDS) if t.shares_cell(line[0])]
    cell = sorted([*line, *periods], key=lambda token: token.box.x.start)
    runs = [list(run) for _, run in groupby(cell, key=lambda token: token in line)]
    index = next(index for index, run in enumerate(runs) if line[date_index] in run)
    own_index = index + 1 if cell[0] in line else index - 1
    own = runs[own_index] if own_index < len(runs) else []
    return [token for token in tokens if token not in periods or token in own]


def _resolve_column(column: Row, sheet: Sheet, reference_date: date) -> dict[Token, date]:
    """Return the dates of `column`, without those that contradict their weekday label."""
    headings = select_tokens(sheet.tokens, Kind.MONTH)
    is_one_month = all(token.row_index <= column[0].row_index for token in headings)
    is_one_run = is_one_month and len(group_by_row(column)) == len(column)
    offsets = list_month_offsets(column) if is_one_run else [0] * len(column)
    written = [
        WrittenDate(
            token,
            frozenset({parse_weekday(weekday.folded)} if weekday else ()),
            offset if token.kind is Kind.DAY else 0,
        )
        for token, offset in zip(column, offsets, strict=True)
        for weekday in [_find_weekday(token, sheet.rows[token.row_index])]
    ]
    dates = resolve_dates(written, sheet, reference_date)
    return {
        token: dates[token]
        for token, weekdays, _ in written
        if token in dates and (not weekdays or dates[token].weekday() in weekdays)
    }
