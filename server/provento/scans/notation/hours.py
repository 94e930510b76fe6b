import re
from collections.abc import Iterable
from typing import NamedTuple

from provento.scans.notation.text import WORD_END

MINUTES_PER_DAY = 24 * 60

_HOUR = r"(?:2[0-4]|[01]?\d)"
_UNIT = r" ?h(?:oras|rs?|s)?"
_SUFFIX = rf"(?:[:h.][0-5]\d(?:min|:00)?(?:{_UNIT}{WORD_END})?|{_UNIT}(?:{WORD_END}|(?=as)))"
_SEPARATOR = r" ?(?:as|ate(?: as)?|->|[-/x→>]) ?"

TIME_PATTERN = rf"(?<![\d.]){_HOUR}{_SUFFIX}(?!\d)"
# In "02 - 13h - 19h" the bare number is a day, since a whole range follows it. OCR may also
# join a day to the range, as in "dom 1407:00 às 19:00".
HOURS_PATTERN = (
    rf"(?:(?<!\d)(?<!\d:)|(?<=[a-z] \d\d)(?=\d\d:))"
    rf"(?:{_HOUR}{_SUFFIX}(?:{_SEPARATOR}| a ){_HOUR}{_SUFFIX}?"
    rf"|{_HOUR}(?!{_SEPARATOR}{_HOUR}{_SUFFIX}?{_SEPARATOR}{_HOUR}(?!\d|[.,]\d))"
    rf"(?:{_SEPARATOR}{_HOUR}{_SUFFIX}?| a {_HOUR}{_SUFFIX}))(?!\d|[.,]\d\d)"
)


class Hours(NamedTuple):
    """Minutes since the midnight of the shift's date; `end` passes 24 hours overnight."""

    start: int
    end: int

    @classmethod
    def from_clock(cls, start: int, end: int) -> "Hours":
        start %= MINUTES_PER_DAY
        return cls(start, start + ((end - start) % MINUTES_PER_DAY or MINUTES_PER_DAY))


def parse_times(text: str) -> list[int]:
    """Return each clock time in `text`, in minutes."""
    times = re.findall(r"(\d{1,2})(?:[:h.]([0-5]\d)(?::00)?)?", text)
    return [int(hour) * 60 + int(minute or 0) for hour, minute in times]


def parse_hours(text: str) -> Hours:
    """Parse a match of HOURS_PATTERN."""
    times = parse_times(text)
    return Hours.from_clock(times[0], times[-1])


def merge_hours(periods: Iterable[Hours]) -> list[Hours]:
    """Join periods that touch or overlap, up to 24 hours, which is all that a shift can last."""
    merged: list[Hours] = []
    for start, end in sorted(periods):
        if merged and start <= merged[-1].end and end - merged[-1].start <= MINUTES_PER_DAY:
            merged[-1] = Hours(merged[-1].start, max(merged[-1].end, end))
        else:
            merged.append(Hours(start, end))
    return merged
