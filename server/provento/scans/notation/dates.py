import re
from typing import NamedTuple

from provento.scans.notation.text import WORD_END, WORD_START, match_words

_MONTH_PREFIXES = "jan fev mar abr mai jun jul ago set out nov dez".split()  # noqa: SIM905
_WEEKDAY_PREFIXES = ("seg", "ter", "qua", "qui", "sex", "sab", "dom")

_DAY = r"(?<!\d)(?:3[01]|[12]\d|0?[1-9])"
_MONTH_NUMBER = r"(?:1[0-2]|0?[1-9])"
_FULL_YEAR = r"20\d\d(?![\d,])"
_YEAR = r"(?:20\d\d|\d\d(?![\d:h]))"
_MONTH_NAME = (
    "janeiro|fevereiro|março|abril|maio|junho|julho|agosto|setembro|outubro|novembro|dezembro"
    r"|(?<=de )marco|(?<=em )marco|marco(?=\W*(?:de )?20\d\d)"
)
_ANY_MONTH_NAME = match_words("|".join((_MONTH_NAME, *_MONTH_PREFIXES)))
_NAMED_MONTH_YEAR = rf"(?:\.? ?(?:de |[/-] ?)?{_FULL_YEAR}|\.?[/-]{_YEAR}(?!-))"

NUMERIC_DATE_PATTERN = (
    rf"(?<!\d)20\d\d-\d\d-\d\d|(?<![:.]){_DAY}(?:"
    rf"º? ?/ ?{_MONTH_NUMBER}(?:/{_YEAR}|(?![\d:h])|(?=\d\d[:h]))"
    rf"|\.(?:1[0-2]|0[1-9])(?:\.{_YEAR}|(?![\d:h]))"
    rf"|-{_MONTH_NUMBER}-(?:20\d\d|[2-9]\d(?![\d:h])))"
    # On its own, "05-03" reads as hours.
    rf"|^{_DAY}-(?:1[0-2]|0[1-9])(?=,? (?:- )?\d\d?[:h])"
)
NAMED_DATE_PATTERN = rf"(?<!:){_DAY}º? ?(?:de ?|[/.-] ?)?{_ANY_MONTH_NAME}{_NAMED_MONTH_YEAR}?"
DATE_RANGE_PATTERN = (
    rf"(?:{NUMERIC_DATE_PATTERN}|{_DAY}º?) (?:a|ate) "
    rf"(?:{NUMERIC_DATE_PATTERN}|{NAMED_DATE_PATTERN})"
)
MONTH_PATTERN = (
    rf"{_ANY_MONTH_NAME}{_NAMED_MONTH_YEAR}|{match_words(_MONTH_NAME)}"
    rf"|(?<![\d/]){_MONTH_NUMBER} ?/ ?{_FULL_YEAR}"
)
DAY_PATTERN = rf"(?<![a-zç]\w\w\w\w)(?<![r#]){_DAY}º?(?![\d%])"
WEEKDAY_PATTERN = (
    rf"{WORD_START}(?:(?:segunda|ter[cç]a|quarta|quinta|sexta)s?(?:[ -]?feiras?)?|sabados?"
    rf"|domingo|^domingos$|{'|'.join(_WEEKDAY_PREFIXES)}|(?<!\d)[2-6]º[ -]?f(?:eira)?){WORD_END}\.?"
)


class PartialDate(NamedTuple):
    """A date as written; omitted parts are None."""

    day: int | None
    month: int | None = None
    year: int | None = None


def parse_date(text: str) -> PartialDate:
    """Parse a match of a date pattern or of DAY_PATTERN."""
    numbers = [int(digits) for digits in re.findall(r"\d+", text)]
    if numbers[0] > 31:
        numbers.reverse()
    if month := _find_month_name(text):
        numbers.insert(1, month)
    if len(numbers) == 3:
        return PartialDate(numbers[0], numbers[1], 2000 + numbers[2] % 100)
    return PartialDate(*numbers)


def parse_month(text: str) -> PartialDate:
    """Parse a match of MONTH_PATTERN, or of DATE_RANGE_PATTERN, which gives its last month."""
    if re.fullmatch(DATE_RANGE_PATTERN, text):
        return parse_date(re.split(" a | ate ", text)[1])._replace(day=None)
    return parse_date(f"1/{text}")._replace(day=None)


def parse_weekday(text: str) -> int:
    """Parse a match of WEEKDAY_PATTERN; Monday is 0."""
    return int(text[0]) - 2 if text[0].isdigit() else _WEEKDAY_PREFIXES.index(text[:3])


def list_weekdays_by_initial(initial: str) -> frozenset[int]:
    return frozenset(index for index, name in enumerate(_WEEKDAY_PREFIXES) if name[0] == initial)


def _find_month_name(text: str) -> int | None:
    match = re.search("|".join(_MONTH_PREFIXES), text)
    return _MONTH_PREFIXES.index(match[0]) + 1 if match else None
