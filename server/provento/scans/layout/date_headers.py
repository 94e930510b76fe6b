"""Finds the rows of dates that head columns."""

from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from statistics import median

from provento.scans.layout.date_labels import (
    DateLabel,
    WrittenDate,
    list_month_offsets,
    move_label,
    repair_sequence,
    resolve_dates,
)
from provento.scans.layout.sheet import Row, Sheet
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, select_tokens
from provento.scans.notation.dates import list_weekdays_by_initial, parse_date, parse_weekday
from provento.scans.notation.text import fold_text
from provento.scans.page import Axis, Box, Span

DAYS_PER_WEEK = 7
_CONTENT_KINDS = (Kind.NAME, Kind.TIME, Kind.AMOUNT, Kind.INSTITUTION, *PERIOD_KINDS)


@dataclass(frozen=True)
class DateHeader:
    row_index: int
    labels: list[DateLabel]
    pitch: float
    """The usual distance between columns."""
    weekday_tokens: list[Token]
    """Weekday initials under the dates, where "D" and "T" are not shift codes."""

    @property
    def is_matrix(self) -> bool:
        return len(self.labels) > DAYS_PER_WEEK + 2


def find_date_headers(sheet: Sheet, reference_date: date) -> list[DateHeader]:
    rows = _find_header_rows(sheet)
    written = [
        WrittenDate(token, _find_weekdays(token, row, sheet), offset)
        for index, row in enumerate(rows)
        for token, offset in zip(row, _list_offsets(rows, index), strict=True)
    ]
    dates = resolve_dates(written, sheet, reference_date)
    runs = {
        row[0].row_index: repair_sequence(
            [DateLabel(dates[t], t.box) for t in row if t in dates], Axis.X
        )
        for row in rows
    }
    pitches = {index: _measure_pitch(labels) for index, labels in runs.items() if len(labels) > 1}
    if not pitches:
        return []
    centers = [label.box.x.center for labels in runs.values() for label in labels]
    extent = Span(min(centers), max(centers))
    return [
        DateHeader(index, _extend_run(labels, pitch, extent), pitch, _find_initials(sheet, index))
        for index, labels in runs.items()
        if labels and (pitch := pitches.get(index, median(pitches.values()))) > 0
    ]


def _find_header_rows(sheet: Sheet) -> list[Row]:
    """Return the date tokens of each header, the short first and last weeks included."""
    rows = [(row, _select_dates(row)) for row in sheet.rows]
    full = [dates[0].row_index for row, dates in rows if _is_date_run(row, dates)]
    if not full:
        return []
    bare = [
        dates[0].row_index
        for row, dates in rows
        if dates and not select_tokens(row, *_CONTENT_KINDS, Kind.MONTH, Kind.REMARK)
    ]
    before = [index for index in bare if index < full[0]][-1:]
    after = [index for index in bare if index > full[-1]][:1]
    # Between full headers, a row with a single number is more likely noise than a week.
    between = [index for index in bare if full[0] < index < full[-1] and len(rows[index][1]) > 1]
    is_matrix = len(rows[full[0]][1]) > DAYS_PER_WEEK + 2
    indexes = full if is_matrix else sorted({*before, *full, *between, *after})
    return [rows[index][1] for index in indexes]


def _select_dates(row: Row) -> Row:
    dates = select_tokens(row, Kind.DATE)
    return dates if len(dates) > 1 else select_tokens(row, Kind.DATE, Kind.DAY)


def _is_date_run(row: Row, dates: Row) -> bool:
    if len({token.cell_index for token in dates}) < 3 and len(dates) <= DAYS_PER_WEEK:
        return False
    days = [parse_date(token.folded).day or 0 for token in dates]
    regular_count = sum(after - before in (1, DAYS_PER_WEEK) for before, after in pairwise(days))
    if len(set(days)) <= len(days) / 2:
        return False
    has_content = select_tokens(row[row.index(dates[0]) : row.index(dates[-1])], *_CONTENT_KINDS)
    if has_content:
        return regular_count >= max(3, len(dates) / 2)
    return regular_count >= (len(dates) - 1) / 2 or dates[0].kind is Kind.DATE


def _list_offsets(rows: list[Row], index: int) -> list[int]:
    row = rows[index]
    if row[0].kind is Kind.DATE:
        return [0] * len(row)
    offsets = list_month_offsets(row, is_tail=index > 0)
    is_first_week = index == 0 and len(rows) > 1 and len(row) <= DAYS_PER_WEEK
    return [offset - offsets[-1] for offset in offsets] if is_first_week else offsets


def _find_weekdays(token: Token, dates: Row, sheet: Sheet) -> frozenset[int]:
    """Return the weekdays that the label over or under the date `token` allows."""
    cell = sheet.rules.find_cell_x(token.box)
    for row in (sheet.rows[token.row_index], *reversed(sheet.rows[: token.row_index + 2])):
        weekdays = select_tokens(row, Kind.WEEKDAY)
        if len(weekdays) >= max(3, min(len(dates), 5)):
            inside = [other for other in weekdays if cell.contains(other.box.x.center)] or weekdays
            nearest = min(inside, key=lambda other: _measure_distance(other.box, token.box))
            return frozenset({parse_weekday(nearest.folded)})
    words = [
        word
        for index in _list_initial_rows(sheet, token.row_index)
        for cell_words in sheet.cells[index]
        for word in cell_words.words
        if word.box.x.overlaps(token.box.x)
    ]
    return list_weekdays_by_initial(fold_text(words[0].text)) if words else frozenset()


def _list_initial_rows(sheet: Sheet, row_index: int) -> list[int]:
    """Return the rows next to a header that hold weekday initials; no shift code is "Q" or "S"."""
    return [
        index
        for index in range(max(0, row_index - 1), min(len(sheet.cells), row_index + 3))
        if sum(word.text in ("Q", "S") for cell in sheet.cells[index] for word in cell.words) >= 4
    ]


def _find_initials(sheet: Sheet, row_index: int) -> list[Token]:
    return [token for index in _list_initial_rows(sheet, row_index) for token in sheet.rows[index]]


def _measure_distance(first: Box, second: Box) -> float:
    return abs(first.x.center - second.x.center)


def _measure_pitch(labels: list[DateLabel]) -> float:
    return median(_measure_distance(before.box, after.box) for before, after in pairwise(labels))


def _extend_run(labels: list[DateLabel], pitch: float, extent: Span) -> list[DateLabel]:
    """Add the labels that OCR missed at the ends of a daily run, within the month and table."""
    if len(labels) < 2 or (labels[-1].date - labels[0].date).days != len(labels) - 1:
        return labels
    # A lone header has no other to show where the table ends.
    slack = (2.5 if len(labels) > DAYS_PER_WEEK + 2 else 0.3) * pitch
    table = Span(extent.start - slack, extent.end + slack)

    def extrapolate(label: DateLabel, counts: range) -> list[DateLabel]:
        moved = (move_label(label, count, count * pitch, Axis.X) for count in counts)
        return [
            m for m in moved if m.date.month == label.date.month and table.contains(m.box.x.center)
        ]

    # Left of a matrix that starts in mid-month are names, not missed days.
    before = (
        extrapolate(labels[0], range(-2, 0)) if slack < pitch or labels[0].date.day <= 3 else []
    )
    return [*before, *labels, *extrapolate(labels[-1], range(1, 3))]
