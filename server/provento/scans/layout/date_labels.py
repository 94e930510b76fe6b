"""Completes written dates with the schedule's month and year, and checks them."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import pairwise
from statistics import median
from typing import NamedTuple

from provento.scans.layout.sheet import Sheet
from provento.scans.layout.tokens import Kind, Token, select_tokens
from provento.scans.notation.dates import PartialDate, parse_date, parse_month
from provento.scans.page import Axis, Box
from provento.schemas import MAX_DATE, MIN_DATE

MIN_WEEKDAY_AGREEMENT = 0.7


class WrittenDate(NamedTuple):
    token: Token
    weekdays: frozenset[int] = frozenset()
    """What the weekday label beside it allows; empty without a label."""
    month_offset: int = 0
    """-1 or 1 for a bare day number that belongs to the month before or after the heading's."""


@dataclass(frozen=True)
class DateLabel:
    date: date
    box: Box


def list_month_offsets(tokens: Sequence[Token], *, is_tail: bool = False) -> list[int]:
    """Find where the days of `tokens` pass into another month, as in 30, 31, 1, 2.

    The longer part is the heading's month; with `is_tail`, as in a last week, the first part is.
    """
    days = [parse_date(token.folded).day or 0 for token in tokens]
    for index in range(1, len(days)):
        stays_low = all(day < days[index - 1] for day in days[index : index + 2])
        if days[index - 1] - days[index] >= 20 and stays_low:
            offset = 0 if is_tail or index > len(days) / 2 else -1
            return [offset] * index + [offset + 1] * (len(days) - index)
    return [0] * len(days)


def resolve_dates(
    written: Sequence[WrittenDate], sheet: Sheet, reference_date: date
) -> dict[Token, date]:
    """Return the date of each token that names a real day.

    An omitted month is the heading's, and an omitted year the one nearest to `reference_date`,
    unless the weekday labels contradict that and fit a neighboring month or year.
    """
    headings = select_tokens(sheet.tokens, Kind.MONTH)
    partials = [_complete_from_heading(entry, written, headings) for entry in written]
    has_month = any(parse_date(entry.token.folded).month for entry in written)
    has_year = any(partial.year for partial in partials)
    if has_month:
        corrections = [0] if has_year else [0, -12, 12]
    else:
        corrections = [0, 1, -1] if has_year else [0, 1, -1, -12, 12]
    attempts = [
        {
            entry.token: resolved
            for entry, partial in zip(written, partials, strict=True)
            if (resolved := _build_date(partial, entry.month_offset + months, reference_date))
        }
        for months in corrections
    ]
    labelled = [entry for entry in written if entry.weekdays]
    for attempt in attempts if len(labelled) >= 3 else ():
        agreement = sum(
            entry.token in attempt and attempt[entry.token].weekday() in entry.weekdays
            for entry in labelled
        )
        if agreement >= MIN_WEEKDAY_AGREEMENT * len(labelled):
            return attempt
    return attempts[0]


def repair_sequence(labels: Sequence[DateLabel], axis: Axis) -> list[DateLabel]:
    """In a daily or weekly run of labels along `axis`, replace misread and missed ones."""
    steps = [(after.date - before.date).days for before, after in pairwise(labels)]
    step, count = Counter(steps).most_common(1)[0] if steps else (0, 0)
    if step not in (1, 7) or count < max(2, 0.6 * len(steps)):
        return list(labels)

    def measure_distance(before: DateLabel, after: DateLabel) -> float:
        return after.box[axis].center - before.box[axis].center

    pitch = median(
        measure_distance(*pair)
        for pair, days in zip(pairwise(labels), steps, strict=True)
        if days == step
    )

    def is_in_step(before: DateLabel, after: DateLabel) -> bool:
        step_count = round(measure_distance(before, after) / pitch)
        return (after.date - before.date).days == max(1, step_count) * step

    def is_plausible(index: int) -> bool:
        run = labels[max(0, index - 1) : index + 2]
        is_between = len(run) == 3 and run[0].date <= run[1].date <= run[2].date
        is_repeated = any(
            other.date == labels[index].date for other in run if other is not labels[index]
        )
        if is_repeated and len(run) == 3 and is_in_step(run[0], run[2]):
            return is_in_step(run[0], run[1])
        return is_between or any(
            is_in_step(*pair) or (pair[1].date - pair[0].date).days in (0, step)
            for pair in pairwise(run)
        )

    kept = [label for index, label in enumerate(labels) if is_plausible(index)]
    repaired = kept[:1]
    for before, after in pairwise(kept):
        step_count = (after.date - before.date).days // step
        distance = measure_distance(before, after)
        if step_count > 1 and round(distance / pitch) == step_count:
            repaired += (
                move_label(before, index * step, index * distance / step_count, axis)
                for index in range(1, step_count)
            )
        repaired.append(after)
    return repaired


def move_label(label: DateLabel, day_count: int, distance: float, axis: Axis) -> DateLabel:
    x, y = label.box
    box = Box(x, y.shift(distance)) if axis is Axis.Y else Box(x.shift(distance), y)
    return replace(label, date=label.date + timedelta(days=day_count), box=box)


def _complete_from_heading(
    entry: WrittenDate, written: Sequence[WrittenDate], headings: list[Token]
) -> PartialDate:
    partial = parse_date(entry.token.folded)
    above = [token for token in headings if token.row_index <= entry.token.row_index]
    contexts = [parse_month(token.folded) for token in (*reversed(above), *headings)]
    if partial.month is None:
        # In "3, 10 e 17/05" the month follows the days that it applies to.
        dated = select_tokens((other.token for other in written), Kind.DATE)
        dated.sort(key=lambda token: abs(token.row_index - entry.token.row_index))
        beside = [parse_date(t.folded) for t in dated if t.row_index == entry.token.row_index]
        context = [*beside, *contexts, *(parse_date(token.folded) for token in dated[:1])]
        partial = partial._replace(month=context[0].month) if context else partial
    years = [other.year for other in contexts if other.month == partial.month and other.year]
    return partial._replace(year=partial.year or next(iter(years), None))


def _build_date(partial: PartialDate, month_offset: int, reference_date: date) -> date | None:
    # Schedules come out some days ahead, so late in a month an undated one is for the next.
    default = reference_date + timedelta(days=10)
    month, day = partial.month or default.month, partial.day or 1
    year = partial.year or min(
        range(reference_date.year - 1, reference_date.year + 2),
        key=lambda year: abs(date(year, month, 1) + timedelta(days=day - 1) - reference_date),
    )
    year, month_index = divmod(year * 12 + month - 1 + month_offset, 12)
    try:
        resolved = date(year, month_index + 1, day)
    except ValueError:
        return None
    return resolved if MIN_DATE <= resolved <= MAX_DATE else None
