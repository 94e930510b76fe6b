"""Lists everyone's shifts. One rule serves every layout: a name, its date and its period."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date, timedelta

from provento.scans.layout.date_columns import split_by_date_columns
from provento.scans.layout.date_rows import split_by_date_rows
from provento.scans.layout.days import Day
from provento.scans.layout.sheet import Sheet, build_sheet
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, has_title, select_tokens
from provento.scans.notation import vocabulary
from provento.scans.notation.amounts import is_explicit_amount, parse_cents
from provento.scans.page import Page
from provento.scans.shifts.assignment import Assignment
from provento.scans.shifts.headings import Headings
from provento.scans.shifts.periods import (
    apply_end_note,
    combine_periods,
    find_coded_periods,
    find_period_tokens,
)
from provento.scans.shifts.personal_lists import is_personal_list, list_personal_assignments
from provento.scans.shifts.sections import split_by_physician
from provento.scans.shifts.working_names import list_working_names

MIN_SHIFT_MINUTES = 5 * 60
MAX_SPREAD = timedelta(days=366)


def list_assignments(pages: Sequence[Page], reference_date: date) -> list[Assignment]:
    sheet = build_sheet(pages)
    column_days = split_by_date_columns(sheet, reference_date)
    days = column_days or split_by_date_rows(sheet, reference_date)
    if not days:
        return []
    headings = Headings(sheet, days)
    coded = [assignment for day in days for assignment in _list_coded(day, headings, sheet)]
    name_count = sum(len(select_tokens(day.tokens, Kind.NAME)) for day in days)
    # Where dates run down, a lone name over the codes may be a personal list's title.
    is_matrix = bool(column_days) or len({assignment.name for assignment in coded}) > 1
    if is_matrix and len(coded) > name_count:
        assignments = coded
    elif sections := split_by_physician(days, headings, sheet):
        assignments = [
            assignment
            for name, section_days in sections
            for assignment in list_personal_assignments(section_days, name, headings, sheet)
        ]
    elif is_personal_list(days, headings):
        assignments = _list_personal(days, headings, sheet)
    else:
        assignments = [item for day in days for item in _list_named(day, headings, sheet)]
        # Where a roster gives periods, text without one is a note that strayed into the table.
        timed = [assignment for assignment in assignments if assignment.hours]
        assignments = timed if len(timed) > len(assignments) / 2 else assignments
    return _drop_outliers(assignments) if _is_work_schedule(assignments, sheet) else []


def _list_personal(days: list[Day], headings: Headings, sheet: Sheet) -> list[Assignment]:
    """A small team's roster can pass for a list of hospitals, so both readings are returned."""
    owner_name = headings.find_owner_name()
    personal = list_personal_assignments(days, owner_name, headings, sheet)
    if owner_name:
        return personal
    lines = [
        replace(day, tokens=[token for token in day.tokens if token.row_index == day.row_index])
        for day in days
    ]
    return personal + [item for line in lines for item in _list_named(line, headings, sheet)]


def _drop_outliers(assignments: list[Assignment]) -> list[Assignment]:
    """Drop dates far from the rest, such as the admission dates of a staff list."""
    dates = sorted(assignment.date for assignment in assignments)
    return [item for item in assignments if abs(item.date - dates[len(dates) // 2]) <= MAX_SPREAD]


def _is_work_schedule(assignments: list[Assignment], sheet: Sheet) -> bool:
    """Receipts, statements and meetings have dates too, but no long hours or schedule's words."""
    labels = select_tokens(sheet.tokens, Kind.LABEL)
    if any(re.fullmatch(vocabulary.SCHEDULE_PATTERN, label.folded) for label in labels):
        return True
    periods = {(item.date, item.hours) for item in assignments if item.hours}
    shift_count = sum(end - start >= MIN_SHIFT_MINUTES for _, (start, end) in periods)
    return shift_count >= (1 if select_tokens(sheet.tokens, Kind.INSTITUTION) else 2)


def _list_named(day: Day, headings: Headings, sheet: Sheet) -> Iterator[Assignment]:
    """Read cells that hold names, under a date and a period."""
    for name in list_working_names(day, sheet):
        row = [token for token in day.tokens if token.row_index == name.row_index]
        institutions = select_tokens(row, Kind.INSTITUTION) or day.headers.find_headers(
            name, Kind.INSTITUTION
        )
        source_text = institutions[0].text if institutions else headings.find_source_text(day)
        periods = find_period_tokens(name, day, sheet)
        value_cents = _find_value(row)
        if not periods:
            yield Assignment(name.text, day.date, None, source_text, value_cents)
        for hours in apply_end_note(combine_periods(periods), name, sheet):
            yield Assignment(name.text, day.date, hours, source_text, value_cents)
            value_cents = None


def _list_coded(day: Day, headings: Headings, sheet: Sheet) -> Iterator[Assignment]:
    """Read cells that hold codes, hours or a mark, under a date and a name."""
    for token in select_tokens(day.tokens, Kind.MARK, *PERIOD_KINDS):
        names = day.headers.find_headers(token, Kind.NAME)
        if not names:
            continue
        name = max(names, key=has_title)
        source_text = headings.find_source_text(day)
        periods = find_coded_periods(token, day, sheet)
        if not periods:
            yield Assignment(name.text, day.date, None, source_text)
        for hours in combine_periods(periods):
            yield Assignment(name.text, day.date, hours, source_text)


def _find_value(row: list[Token]) -> int | None:
    amounts = [
        token for token in select_tokens(row, Kind.AMOUNT) if is_explicit_amount(token.folded)
    ]
    is_unambiguous = len(amounts) == 1 and len(select_tokens(row, Kind.NAME)) == 1
    return parse_cents(amounts[0].folded) if is_unambiguous else None
