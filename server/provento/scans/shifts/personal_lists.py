"""Lists and messages with one person's shifts, where the text beside a date is a hospital."""

import re
from collections.abc import Iterator
from datetime import timedelta

from provento.scans.layout.days import Day
from provento.scans.layout.sheet import Sheet
from provento.scans.layout.tokens import (
    PERIOD_KINDS,
    Kind,
    Token,
    group_by_row,
    has_title,
    select_tokens,
)
from provento.scans.notation import vocabulary
from provento.scans.notation.amounts import is_explicit_amount, parse_cents
from provento.scans.notation.text import fold_text
from provento.scans.shifts.assignment import Assignment
from provento.scans.shifts.headings import Headings
from provento.scans.shifts.periods import combine_periods, find_title_periods

# More different names than a physician has hospitals that no keyword marks.
MIN_TEAM_SIZE = 5
MAX_CONSECUTIVE_DAY_COUNT = 14

# Hospitals named after a saint or by an acronym, which no person is.
_UNMARKED_INSTITUTION = re.compile(r"(?i:s[aã]o|sant[ao]|st[ao]\.?) |H[B-DF-HJ-NP-Z][A-Z]{0,3}$")


def is_personal_list(days: list[Day], headings: Headings) -> bool:
    """Tell a personal list from a roster. In doubt it is a roster, which proposes no shift."""
    names = [select_tokens(day.tokens, Kind.NAME) for day in days if day.tokens]
    texts = [name.text for day_names in names for name in day_names]
    person_count = len({fold_text(text) for text in texts if may_be_person(text)})
    named_count = sum(map(bool, names))
    titled_count = sum(any(map(has_title, day_names)) for day_names in names)
    if titled_count > len(names) / 3:
        return False
    if headings.is_first_person():
        return True
    if person_count >= MIN_TEAM_SIZE or headings.has_column(vocabulary.PERSON_COLUMN_PATTERN):
        return False
    if named_count <= len(names) * 0.6:
        return person_count < 3
    if len(texts) > 1.5 * named_count:
        return False
    has_institutions = any(
        select_tokens(day.tokens, Kind.INSTITUTION) and not select_tokens(day.tokens, Kind.NAME)
        for day in days
    )
    return (
        has_institutions
        or headings.mentions(vocabulary.PERSONAL_HEADING_PATTERN)
        or headings.has_column(vocabulary.SOURCE_COLUMN_PATTERN)
        or any(map(_UNMARKED_INSTITUTION.match, texts))
    )


def may_be_person(text: str) -> bool:
    return text[0].isupper() and not _UNMARKED_INSTITUTION.match(text)


def list_personal_assignments(
    days: list[Day], owner_name: str | None, headings: Headings, sheet: Sheet
) -> list[Assignment]:
    has_periods = any(select_tokens(day.tokens, *PERIOD_KINDS) for day in days)
    assignments = [
        assignment
        for day in days
        # Among dates with periods, a date with nothing beside it is a timestamp or a free day.
        if not has_periods or select_tokens(day.tokens, Kind.INSTITUTION, Kind.MARK, *PERIOD_KINDS)
        if not _is_vacant(day, sheet)
        for assignment in _list_day_assignments(day, owner_name, headings, sheet)
    ]
    return [] if _is_blank_form(assignments) else assignments


def _is_blank_form(assignments: list[Assignment]) -> bool:
    """Weeks without a free day are a roster whose names are missing or handwritten."""
    dates = {assignment.date for assignment in assignments}
    steps = [timedelta(days=count) for count in range(MAX_CONSECUTIVE_DAY_COUNT + 1)]
    return any(all(start + step in dates for step in steps) for start in dates)


def _is_vacant(day: Day, sheet: Sheet) -> bool:
    labels = select_tokens(sheet.rows[day.row_index], Kind.LABEL)
    return any(re.fullmatch(vocabulary.VACANCY_PATTERN, label.folded) for label in labels)


def _list_day_assignments(
    day: Day, owner_name: str | None, headings: Headings, sheet: Sheet
) -> Iterator[Assignment]:
    for record in _split_records([t for t in day.tokens if not headings.is_heading(t)]):
        source_text = _find_source_text(record, headings.find_source_text(day))
        amounts = select_tokens(record, Kind.AMOUNT)
        amounts.sort(key=lambda amount: is_explicit_amount(amount.folded))
        value_cents = parse_cents(amounts[-1].folded) if amounts else None
        periods = (
            select_tokens(record, *PERIOD_KINDS)
            or [p for token in record for p in day.headers.find_headers(token, *PERIOD_KINDS)]
            or find_title_periods(day.row_index, sheet)
        )
        if not periods:
            yield Assignment(owner_name, day.date, None, source_text, value_cents)
        for hours in combine_periods(periods):
            yield Assignment(owner_name, day.date, hours, source_text, value_cents)
            value_cents = None


def _find_source_text(record: list[Token], heading_text: str) -> str:
    """Prefer an institution in `record`, then other text there unless it is lowercase chatter."""
    names = [
        name
        for name in select_tokens(record, Kind.NAME)
        if not has_title(name) and (name.text[0].isupper() or not heading_text)
    ]
    sources = select_tokens(record, Kind.INSTITUTION) or names
    return sources[0].text if sources else heading_text


def _split_records(tokens: list[Token]) -> list[list[Token]]:
    """Split a day's lines into shifts: one may wrap over lines, and a day may have several."""
    records: list[list[Token]] = [[]]
    for line in group_by_row(tokens):
        if any(
            select_tokens(line, *kinds) and select_tokens(records[-1], *kinds)
            for kinds in (PERIOD_KINDS, (Kind.INSTITUTION,))
        ):
            records.append([])
        records[-1] += line
    return records
