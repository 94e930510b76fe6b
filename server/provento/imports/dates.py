"""Parses calendar dates, day first unless the user says otherwise."""

import datetime
import re
from dataclasses import dataclass
from typing import Literal

from provento.imports.errors import CellError
from provento.imports.text import extract_words, fold_text
from provento.schemas import MAX_DATE, MIN_DATE

DateOrder = Literal["dayFirst", "monthFirst"]

_MONTH_NAMES = (
    "janeiro january",
    "fevereiro february",
    "marco march",
    "abril april",
    "maio may",
    "junho june",
    "julho july",
    "agosto august",
    "setembro september",
    "outubro october",
    "novembro november",
    "dezembro december",
)
_MONTH_NUMBERS = {
    name[:length]: number
    for number, names in enumerate(_MONTH_NAMES, start=1)
    for name in names.split()
    for length in (3, 4, len(name))
}
_MONTH = f"(?P<month_name>{'|'.join(_MONTH_NUMBERS)})"
_YEAR = r"(?P<year>\d{4}|\d{2})"
_SEPARATOR = r"(?:[ ./,-]+(?:de )?)"
_ORDINAL = r"(?:o|°|st|nd|rd|th)?"
_WEEKDAY = re.compile(
    r"\(?\b(?:seg(?:unda)?|ter(?:ca)?|qua(?:rta)?|qui(?:nta)?|sex(?:ta)?|sab(?:ado)?|dom(?:ingo)?"
    r"|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)(?:[ -]feira)?\b\)?"
)
_TIME_SUFFIX = re.compile(r"[ t]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]m)?$")
_NUMERIC_DATE = re.compile(
    rf"(?P<day>\d{{1,2}}){_ORDINAL} ?[./-] ?(?P<month>\d{{1,2}})(?: ?[./-] ?{_YEAR})?", re.ASCII
)
_UNAMBIGUOUS_DATES = [
    re.compile(pattern, re.ASCII)
    for pattern in (
        r"(?P<year>\d{4})[./-](?P<month>\d{1,2})[./-](?P<day>\d{1,2})",
        r"(?P<year>20\d{2})(?P<month>\d{2})(?P<day>\d{2})",
        rf"(?P<day>\d{{1,2}}){_ORDINAL}{_SEPARATOR}?{_MONTH}(?:{_SEPARATOR}?{_YEAR})?",
        rf"{_MONTH}{_SEPARATOR}(?P<day>\d{{1,2}}){_ORDINAL}{_SEPARATOR}{_YEAR}",
        r"(?P<day>\d{1,2})",
    )
]
# Five digits cover 1927 to 2173 in Excel's 1900 date system.
_SERIAL_NUMBER = re.compile(r"(\d{5})(?:[.,]\d+)?", re.ASCII)
_SERIAL_EPOCH = datetime.date(1899, 12, 30)
_MONTH_NUMBER = re.compile(r"0?[1-9]|1[0-2]")
_PERIODS = [
    re.compile(pattern, re.ASCII)
    for pattern in (
        rf"(?:(?:mes|plantoes|plantao|escala):? (?:de )?)?{_MONTH}(?:[ ._/-]*(?:de )?{_YEAR})?",
        r"(?P<month>0?[1-9]|1[0-2])[ ./-](?P<year>20\d{2})",
        r"(?P<year>20\d{2})(?:[ ./-](?P<month>0?[1-9]|1[0-2]))?",
    )
]


@dataclass(frozen=True, slots=True)
class Period:
    """The month or year that a sheet name or heading gives to the rows below it."""

    month: int | None = None
    year: int | None = None


@dataclass(frozen=True, slots=True)
class DateParts:
    """A date as written, unvalidated. `is_order_fixed` is False for forms such as `05/01`."""

    day: int
    month: int | None
    year: int | None
    is_order_fixed: bool


def split_date(text: str) -> DateParts | None:
    """Return the parts of `text`, or None if it does not have the form of a date."""
    text = _TIME_SUFFIX.sub("", _WEEKDAY.sub("", fold_text(text)).strip(" .,-"))
    if match := _NUMERIC_DATE.fullmatch(text):
        period = _get_period(match)
        return DateParts(int(match["day"]), period.month, period.year, is_order_fixed=False)
    for pattern in _UNAMBIGUOUS_DATES:
        if match := pattern.fullmatch(text):
            period = _get_period(match)
            return DateParts(int(match["day"]), period.month, period.year, is_order_fixed=True)
    if match := _SERIAL_NUMBER.fullmatch(text):
        date = _SERIAL_EPOCH + datetime.timedelta(days=int(match[1]))
        return DateParts(date.day, date.month, date.year, is_order_fixed=True)
    return None


def is_written_date(text: str) -> bool:
    """Return whether `text` is a date that cannot be mistaken for an amount or a time range."""
    parts = split_date(text)
    if parts is None or parts.month is None or _SERIAL_NUMBER.fullmatch(text):
        return False
    return parts.year is not None or parts.is_order_fixed or "/" in text


def parse_period(text: str) -> Period | None:
    """Parse a sheet name or heading such as `Jan`, `Março de 2026` or `2026`."""
    folded_text = fold_text(text)
    for pattern in _PERIODS:
        if match := pattern.fullmatch(folded_text):
            return _get_period(match)
    return None


def parse_period_cells(month_text: str, year_text: str) -> Period:
    """Parse the cells of a month column and a year column, where a bare number is unambiguous."""
    period = parse_period(month_text) or Period()
    year_match = re.fullmatch(_YEAR, year_text, re.ASCII)
    return Period(
        month=int(month_text) if _MONTH_NUMBER.fullmatch(month_text) else period.month,
        year=_get_period(year_match).year if year_match else period.year,
    )


def contains_month_name(text: str) -> bool:
    return any(word in _MONTH_NUMBERS for word in extract_words(text).split())


def infer_date_order(parts: DateParts, period: Period) -> DateOrder | None:
    """Return the order that `parts` imply, by a part above 12 or by the month of `period`."""
    if parts.is_order_fixed or parts.month is None or parts.day == parts.month:
        return None
    if parts.day > 12:
        return "dayFirst"
    if parts.month > 12 or parts.day == period.month:
        return "monthFirst"
    return "dayFirst" if parts.month == period.month else None


def parse_date(text: str, order: DateOrder | None, period: Period) -> datetime.date:
    """Parse `text`, taking a missing month or year from `period`.

    With `order` None, a date that could be in either order is refused as ambiguous.
    """
    parts = split_date(text)
    if parts is None:
        raise CellError("invalid_date")

    day, month, year = parts.day, parts.month, parts.year
    if month is not None and not parts.is_order_fixed:
        if order is None and day != month:
            raise CellError("ambiguous_date")
        if order == "monthFirst":
            day, month = month, day
    month = period.month if month is None else month
    year = _infer_year(month, period) if year is None else year
    if month is None:
        raise CellError("missing_month")
    if year is None:
        raise CellError("missing_year")
    if not MIN_DATE.year <= year <= MAX_DATE.year:
        raise CellError("date_out_of_range")
    try:
        return datetime.date(year, month, day)
    except ValueError:
        raise CellError("invalid_date") from None


def parse_payment_date(
    text: str, order: DateOrder | None, service_date: datetime.date
) -> datetime.date:
    """Parse a due or receipt date. Without a year, it falls in or after the service month."""
    date = parse_date(text, order, Period(year=service_date.year))
    if date.month < service_date.month:
        return parse_date(text, order, Period(year=service_date.year + 1))
    return date


def _infer_year(month: int | None, period: Period) -> int | None:
    """`31/12` on the sheet of January 2026 is in 2025, and `01/01` on December's is in 2027."""
    if period.year is not None and {month, period.month} == {1, 12}:
        return period.year + (1 if month == 1 else -1)
    return period.year


def _get_period(match: re.Match[str]) -> Period:
    groups = match.groupdict()
    month, month_name, year = groups.get("month"), groups.get("month_name"), groups.get("year")
    return Period(
        month=int(month) if month else _MONTH_NUMBERS.get(month_name or ""),
        year=int(year if len(year) == 4 else f"20{year}") if year else None,
    )
