"""Finds the period that applies to a name, a code or a mark."""

import re

from provento.scans.layout.days import Day
from provento.scans.layout.headers import measure_row_spans
from provento.scans.layout.sheet import Sheet
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, group_by_row, select_tokens
from provento.scans.notation.hours import TIME_PATTERN, Hours, merge_hours, parse_times
from provento.scans.notation.text import fold_text
from provento.scans.notation.vocabulary import WORKLOAD_COLUMN_PATTERN


def find_period_tokens(name: Token, day: Day, sheet: Sheet) -> list[Token]:
    """Look beside `name`, in its header, elsewhere in its day, and last in a title above."""
    periods = (
        _find_in_row(name, day)
        or day.headers.find_headers(name, *PERIOD_KINDS)
        or _find_in_day(name, day, sheet)
    )
    # Where other names have period headers, a lone period above is one of those, not a title.
    if periods or any(day.headers.find_headers(token, *PERIOD_KINDS) for token in day.tokens):
        return periods
    return find_title_periods(day.row_index, sheet)


def find_coded_periods(token: Token, day: Day, sheet: Sheet) -> list[Token]:
    """Return the periods of a matrix cell that holds a code, hours or a mark."""
    if token.kind is Kind.MARK:
        return _find_mark_periods(token, day, sheet)
    # In a row that states its hours, "P" (plantão) or "24" only marks the day.
    row_hours = day.headers.find_headers(token, Kind.HOURS) if token.folded in ("p", "24") else []
    return [hours for hours in row_hours if hours.row_index == token.row_index] or [token]


def find_title_periods(row_index: int, sheet: Sheet) -> list[Token]:
    """Return the period of a title such as "Plantões noturnos" above `row_index`."""
    for row in reversed(sheet.rows[:row_index]):
        periods = select_tokens(row, Kind.HOURS, Kind.PERIOD_WORD)
        is_title = len({token.cell_index for token in row}) == 1
        if is_title and periods and not select_tokens(row, Kind.DATE, Kind.DAY, Kind.CODE):
            hours = combine_periods(periods)
            is_plain = not select_tokens(row, Kind.NAME) or select_tokens(row, Kind.LABEL)
            if is_plain and len(hours) == 1 and len(periods) <= 2:
                return periods
    return []


def combine_periods(tokens: list[Token]) -> list[Hours]:
    """Return the hours of `tokens`. Written hours override names, and a day off cancels all."""
    if any(not token.periods for token in tokens):
        return []
    chosen = select_tokens(tokens, Kind.HOURS) or tokens
    return merge_hours(hours for token in chosen for hours in token.periods)


def apply_end_note(periods: list[Hours], name: Token, sheet: Sheet) -> list[Hours]:
    """Replace the end of `periods` by the time in a note after `name`, such as "(até 23h)"."""
    pattern = rf"{re.escape(name.folded)}[ (-]+ate (?:as )?({TIME_PATTERN})"
    note = re.search(pattern, fold_text(sheet.get_cell_text(name)))
    if not note or len(periods) != 1:
        return periods
    return [Hours.from_clock(periods[0].start, parse_times(note[1])[0])]


def _find_mark_periods(mark: Token, day: Day, sheet: Sheet) -> list[Token]:
    # A label below `mark` and outside its rules is the title of the next table.
    labels = [
        label
        for label in day.headers.find_headers(mark, *PERIOD_KINDS)
        if not _is_workload(label, sheet)
        if label.row_index <= mark.row_index
        or sheet.rules.find_cell_y(label.box).contains(mark.box.y.center)
    ]
    periods = labels or find_title_periods(mark.row_index, sheet)
    if not mark.folded.isdigit():
        return periods
    minutes = sum(end - start for start, end in combine_periods(periods))
    return periods if minutes == int(mark.folded) * 60 else []


def _is_workload(label: Token, sheet: Sheet) -> bool:
    """Tell the "24h" of a contract, under "Carga horária", from a 24-hour period."""
    return label.folded.startswith("24") and any(
        re.match(WORKLOAD_COLUMN_PATTERN, fold_text(cell.text))
        for row in sheet.cells[: label.row_index]
        for cell in row
        if any(word.box.x.overlaps(label.box.x) for word in cell.words)
    )


def _find_in_row(name: Token, day: Day) -> list[Token]:
    row = [
        token
        for token in select_tokens(day.tokens, Kind.NAME, *PERIOD_KINDS)
        if token.row_index == name.row_index
    ]
    cell = [token for token in row if token.shares_cell(name)]
    if select_tokens(cell, *PERIOD_KINDS):
        row = cell
    else:
        # A period in a colleague's cell is an exception for that colleague alone.
        names = select_tokens(row, Kind.NAME)
        row = [t for t in row if t in names or not any(map(t.shares_cell, names))]
    index = row.index(name)
    before, after = _take_first_periods(row[:index][::-1]), _take_first_periods(row[index + 1 :])
    days_off = [
        token for token in row[index + 1 : index + 2] if token in after and not token.periods
    ]
    return (after if row[0].kind is Kind.NAME else before) + days_off


def _take_first_periods(tokens: list[Token]) -> list[Token]:
    periods: list[Token] = []
    for token in tokens:
        if token.kind in PERIOD_KINDS:
            periods.append(token)
        elif periods:
            break
    return periods


def _find_in_day(name: Token, day: Day, sheet: Sheet) -> list[Token]:
    names = select_tokens(day.tokens, Kind.NAME)
    lines = group_by_row([token for token in day.tokens if token.periods])
    if not lines:
        return []
    name_rows = {token.row_index for token in names}
    is_under_names = all(line[0].row_index not in name_rows for line in lines) and (
        min(name_rows) < lines[0][0].row_index and max(name_rows) < lines[-1][0].row_index
    )
    if is_under_names:
        return next(line for line in lines if line[0].row_index > name.row_index)
    boxes = [line[0].box for line in lines]
    spans = measure_row_spans(boxes, [token.box for token in names], sheet.rules)
    covering = [
        line for line, span in zip(lines, spans, strict=True) if span.contains(name.box.y.center)
    ]
    if covering:
        return covering[0]
    # The last period of a ruled cell may have more lines than the periods above it.
    cell = sheet.rules.find_cell_y(boxes[-1])
    is_continuation = boxes[-1].y.center < name.box.y.center < cell.end < float("inf")
    return lines[-1] if is_continuation else []
