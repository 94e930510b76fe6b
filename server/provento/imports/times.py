"""Parses clock times and time ranges to minutes from the start of the service date."""

import datetime
import re
from dataclasses import dataclass

from provento.entries.validation import MINUTES_PER_DAY
from provento.imports.errors import CellError
from provento.imports.text import fold_text
from provento.sources.schemas import MAX_SHIFT_MINUTES

_TIME = re.compile(
    r"(?P<hour>\d{1,2})(?: ?[:h.] ?(?P<minute>\d{2})(?::\d{2})?)?"
    r" ?(?:h|hs|hr|hrs|horas?|min)? ?(?P<meridiem>[ap])?(?:\.?m\.?)?"
    r"(?: ?\(?\+(?P<day_offset>[12])d?\)?)?",
    re.ASCII,
)
_DATE_AND_TIME = re.compile(r"(?P<date>\d+[./-]\d+[./-]\d+)(?:[ t](?P<time>\d{1,2}:\d{2}.*))?")
_RANGE_PREFIX = re.compile(r"^(?:das?|de|from) ")
_RANGE_SEPARATOR = re.compile(r" ?(?:[-/x\u2013\u2014\u2192]|as|ate|to|a(?= ?\d)) ?")


@dataclass(frozen=True, slots=True)
class ShiftTimes:
    start: str
    end: str
    end_day_offset: int


def split_date_and_time(text: str) -> tuple[str | None, str]:
    """Split `05/01/2026 07:00` into date and time. A date alone is midnight."""
    folded_text = fold_text(text)
    match = _DATE_AND_TIME.fullmatch(folded_text)
    return (match["date"], match["time"] or "00:00") if match else (None, folded_text)


def parse_time(text: str) -> int:
    """Return the minutes since midnight, plus one day for `24:00` and for each `+1`."""
    match = _TIME.fullmatch(split_date_and_time(text)[1])
    if match is None:
        raise CellError("invalid_time")

    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["meridiem"]:
        if not 1 <= hour <= 12:
            raise CellError("invalid_time")
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    if minute > 59 or hour * 60 + minute > MINUTES_PER_DAY:
        raise CellError("invalid_time")
    return int(match["day_offset"] or 0) * MINUTES_PER_DAY + hour * 60 + minute


def parse_time_range(text: str) -> tuple[int, int]:
    """Parse a range such as `7h às 19h` or `19:00-07:00`."""
    times = _RANGE_SEPARATOR.split(_RANGE_PREFIX.sub("", fold_text(text)))
    if len(times) != 2:
        raise CellError("invalid_time")
    return parse_time(times[0]), parse_time(times[1])


def build_shift_times(start_minutes: int, end_minutes: int) -> ShiftTimes:
    """An end at or before the start is on the next day."""
    start_minutes %= MINUTES_PER_DAY
    if end_minutes <= start_minutes:
        end_minutes += MINUTES_PER_DAY
    if not 0 < end_minutes - start_minutes <= MAX_SHIFT_MINUTES:
        raise CellError("invalid_duration")
    return ShiftTimes(
        start=_format_time(start_minutes),
        end=_format_time(end_minutes),
        end_day_offset=end_minutes // MINUTES_PER_DAY,
    )


def _format_time(minutes: int) -> str:
    return datetime.time(*divmod(minutes % MINUTES_PER_DAY, 60)).isoformat("minutes")
