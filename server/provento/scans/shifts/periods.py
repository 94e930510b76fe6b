"""Finds the period that applies to a name."""

from provento.scans.layout.days import Day
from provento.scans.layout.headers import measure_row_spans
from provento.scans.layout.sheet import Sheet
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, group_by_row, select_tokens
from provento.scans.notation.hours import Hours, merge_hours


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
    return find_title_periods(day, sheet)


def find_title_periods(day: Day, sheet: Sheet) -> list[Token]:
    """Return the period of a title such as "Plantões noturnos" above `day`."""
    for row in reversed(sheet.rows[: day.row_index]):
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
    return covering[0] if covering else []
