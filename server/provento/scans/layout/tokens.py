"""Splits the text of a cell into typed tokens: dates, periods, names and so on."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import Enum, auto

from provento.scans.layout.rows import Cell
from provento.scans.notation import dates, vocabulary
from provento.scans.notation.amounts import AMOUNT_PATTERN
from provento.scans.notation.hours import HOURS_PATTERN, TIME_PATTERN, Hours, parse_hours
from provento.scans.notation.periods import DURATION_CODES, PERIOD_WORD_PATTERN, Legend
from provento.scans.notation.text import WORD_START, fold_text, match_words
from provento.scans.page import Box


class Kind(Enum):
    REMARK = auto()
    INSTITUTION = auto()
    MONTH = auto()
    DATE = auto()
    DAY = auto()
    WEEKDAY = auto()
    HOURS = auto()
    TIME = auto()
    PERIOD_WORD = auto()
    CODE = auto()
    MARK = auto()
    AMOUNT = auto()
    LABEL = auto()
    NAME = auto()


PERIOD_KINDS = (Kind.HOURS, Kind.PERIOD_WORD, Kind.CODE)


@dataclass(frozen=True, eq=False)
class Token:
    kind: Kind
    text: str
    folded: str
    box: Box
    row_index: int
    cell_index: int
    periods: tuple[Hours, ...] = ()
    """For PERIOD_KINDS, the hours that the token stands for; empty on a day off."""

    def shares_cell(self, other: "Token") -> bool:
        return (self.row_index, self.cell_index) == (other.row_index, other.cell_index)


def select_tokens(tokens: Iterable[Token], *kinds: Kind) -> list[Token]:
    return [token for token in tokens if token.kind in kinds]


def group_by_row(tokens: Iterable[Token]) -> list[list[Token]]:
    """Return `tokens` as lines, top to bottom."""
    lines: dict[int, list[Token]] = {}
    for token in sorted(tokens, key=lambda token: token.row_index):
        lines.setdefault(token.row_index, []).append(token)
    return list(lines.values())


def has_title(name: Token) -> bool:
    return bool(re.match(vocabulary.TITLE_PATTERN, name.folded))


_MASK = "\0"
_CONNECTOR = rf"e [a-z][a-z.]|ou |com |(?:ate|as|das?|de|n[ao]|em) {_MASK}"
_NAME_WORD = rf"(?!{_CONNECTOR})[a-zç][a-zç'º]*+(?:-[a-zç]{{3,}})?\.?"

# Each pattern sees only the text that the earlier ones left. None stands for the legend's codes.
_PATTERNS = [
    (kind, pattern and re.compile(pattern))
    for kind, pattern in (
        (Kind.REMARK, vocabulary.REMARK_PATTERN),
        (Kind.LABEL, rf"^(?:{vocabulary.SOURCE_COLUMN_PATTERN})(?=:|$|/)"),
        (Kind.LABEL, vocabulary.NUMBERED_LABEL_PATTERN),
        (Kind.INSTITUTION, vocabulary.INSTITUTION_PATTERN),
        (Kind.MONTH, dates.DATE_RANGE_PATTERN),
        (Kind.DATE, dates.NUMERIC_DATE_PATTERN),
        (Kind.HOURS, HOURS_PATTERN),
        (Kind.DATE, dates.NAMED_DATE_PATTERN),
        (Kind.MONTH, dates.MONTH_PATTERN),
        (Kind.PERIOD_WORD, PERIOD_WORD_PATTERN),
        (Kind.TIME, TIME_PATTERN),
        (Kind.AMOUNT, AMOUNT_PATTERN),
        (Kind.WEEKDAY, dates.WEEKDAY_PATTERN),
        (Kind.CODE, None),
        (Kind.MARK, r"^[x✓✔●]$"),
        (Kind.DAY, dates.DAY_PATTERN),
        (Kind.LABEL, vocabulary.LABEL_PATTERN),
        (Kind.NAME, rf"{WORD_START}{_NAME_WORD}(?: ?(?!{vocabulary.TITLE_PATTERN}){_NAME_WORD})*"),
    )
]
_NON_NAME = re.compile(
    rf"(?:{match_words('[a-z]{1,2}|d[ao]s|ate|n[ao]s|para')}|{vocabulary.TITLE_PATTERN}|\W)*"
)


class Tokenizer:
    def __init__(self, legend: Legend, *, has_bare_codes: bool) -> None:
        """`has_bare_codes` says that "N Ana" is a code and a name, not an initial and a surname."""
        self._legend = legend
        codes = sorted(legend.list_codes() - DURATION_CODES, key=len, reverse=True)
        code = rf"(?<![a-zç\d])(?:{'|'.join(codes)})(?![a-zç\d])"
        self._code = re.compile(code)
        alternatives = [
            rf"{code}(?= ?[:=)/+]| ?- | ?{vocabulary.TITLE_PATTERN})",
            rf"(?:^|(?<=[{_MASK}(:,/+-]))(?: ?{code}[ /+]*)+(?=$|[{_MASK}(,;*-])",
            match_words("s[dn]|p[dn]|mt") + r"(?!\.)",
        ]
        if has_bare_codes:
            alternatives.append(rf"{code}(?![.'])")
        self._code_context = re.compile("|".join(alternatives))

    def tokenize_rows(self, rows: list[list[Cell]]) -> list[list[Token]]:
        return [
            [
                token
                for cell_index, cell in enumerate(row)
                for token in self._tokenize_cell(cell, row_index, cell_index)
            ]
            for row_index, row in enumerate(rows)
        ]

    def _tokenize_cell(self, cell: Cell, row_index: int, cell_index: int) -> list[Token]:
        text = cell.text
        folded = remaining = fold_text(text)
        tokens: dict[int, Token] = {}
        for kind, pattern in _PATTERNS:
            spans = [m.span() for m in pattern.finditer(remaining)] if pattern else []
            for start, end in spans if pattern else list(self._find_codes(remaining)):
                remaining = remaining[:start] + _MASK * (end - start) + remaining[end:]
                value = folded[start:end]
                if kind is not Kind.NAME or not _NON_NAME.fullmatch(value):
                    box, periods = cell.locate_text(start, end), self._parse_periods(kind, value)
                    tokens[start] = Token(
                        kind, text[start:end], value, box, row_index, cell_index, periods
                    )
        return [tokens[start] for start in sorted(tokens)]

    def _find_codes(self, text: str) -> Iterator[tuple[int, int]]:
        for context in self._code_context.finditer(text):
            yield from (match.span() for match in self._code.finditer(text, *context.span()))

    def _parse_periods(self, kind: Kind, folded: str) -> tuple[Hours, ...]:
        if kind is Kind.HOURS:
            return (parse_hours(folded),)
        if kind is Kind.PERIOD_WORD:
            return self._legend.get_word_periods(folded)
        return self._legend.get_code_periods(folded) if kind is Kind.CODE else ()
