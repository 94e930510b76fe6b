"""Named periods ("manhã") and codes ("MT"), and the legend that gives them hours."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field

from provento.scans.notation.dates import NUMERIC_DATE_PATTERN
from provento.scans.notation.hours import HOURS_PATTERN, Hours, merge_hours, parse_hours
from provento.scans.notation.text import WORD_END, WORD_START, fold_text, match_words

DAY_OFF = "f"
# A shift's length in hours. These are codes only inside a matrix, and day numbers elsewhere.
DURATION_CODES = frozenset({"6", "12", "18", "24"})

_DEFAULT_HOURS = {
    "m": Hours.from_clock(7 * 60, 13 * 60),
    "t": Hours.from_clock(13 * 60, 19 * 60),
    "d": Hours.from_clock(7 * 60, 19 * 60),
    "n": Hours.from_clock(19 * 60, 7 * 60),
    "p": Hours.from_clock(7 * 60, 7 * 60),
}
_CODE_ALIASES = {
    **dict.fromkeys(("sd", "pd", "d12", "12d"), "d"),
    **dict.fromkeys(("sn", "pn", "n12", "12n"), "n"),
    **dict.fromkeys(("p24", "24"), "p"),
    **dict.fromkeys(("fe", "fo", "lm"), DAY_OFF),
    **{code: code for code in (*_DEFAULT_HOURS, DAY_OFF, "mt", "mn", "tn", "dn", "mtn")},
    **dict.fromkeys(("m6", "6m"), "m"),
    **dict.fromkeys(("t6", "6t"), "t"),
}
_WORDS_BY_CODE = {
    "m": "manha|matutin[oa]",
    "t": "tarde|vespertin[oa]",
    # "Dia" also heads a column of dates and introduces a day number.
    "d": r"diurn[oa]s?|dia(?! ?:? ?\d(?!\d?(?:[:h]| ?(?:-|as) ?\d\d?h?\b(?! ?-))))(?! d[aeo])",
    "n": "noite|noturn[oa]s?",
    "p": r"integral|(?<![\d:])24 ?h(?:oras|rs?|s)?",
    DAY_OFF: "folga|ferias|licen[cç]a|atestado|afastad[oa]|cancelad[oa]|abono|descanso|livre",
}
PERIOD_WORD_PATTERN = rf"(?<!bom )(?<!boa ){match_words('|'.join(_WORDS_BY_CODE.values()))}"

_FILLER = match_words(r"plantao|servi[cç]o|turno|periodo|horario|das?|de|e|\d\d? ?h(?:oras)?")
_DESCRIPTION = rf"(?:(?:{PERIOD_WORD_PATTERN}|{_FILLER})[ +/()]*)"
_CODE = rf"{WORD_START}(?<![\d.])(?P<code>[a-z]{{1,3}}\d{{0,2}}){WORD_END}"
_LEGEND_ENTRIES = [
    re.compile(pattern)
    for pattern in (
        rf"{_CODE}[ =:(|)>→-]{{0,4}}(?P<words>{_DESCRIPTION}*?)"
        rf"[ :(|=-]*(?:d[ae]s? )?(?P<hours>{HOURS_PATTERN})",
        rf"{_CODE} ?[=:-] ?(?P<words>[a-zç ]{{3,30}}?)[ :(-]+(?P<hours>{HOURS_PATTERN})",
        rf"(?P<hours>{HOURS_PATTERN})(?P<words>) ?= ?{_CODE}",
        rf"(?<![\d:/])(?P<code>6|12|18) ?(?:=|-(?= ?[a-z])) ?(?P<words>{_DESCRIPTION}*?)"
        rf"[ :(-]*(?:d[ae]s? )?(?P<hours>{HOURS_PATTERN})",
        rf"{_CODE} ?[=:-] ?(?P<words>{_DESCRIPTION}+)(?P<hours>)",
    )
]
_NAMED_HOURS = re.compile(
    rf"(?P<words>{PERIOD_WORD_PATTERN}(?: ?[e+/] ?{PERIOD_WORD_PATTERN})*)"
    rf"[ :=(-]*(?:d[ae]s? )?(?P<hours>{HOURS_PATTERN})"
)


@dataclass(frozen=True)
class Legend:
    """The periods of each code that a schedule defines. A day off has none."""

    periods_by_code: dict[str, tuple[Hours, ...]] = field(default_factory=dict)

    def list_codes(self) -> set[str]:
        return {*_CODE_ALIASES, *self.periods_by_code}

    def get_code_periods(self, code: str) -> tuple[Hours, ...]:
        if code in self.periods_by_code:
            return self.periods_by_code[code]
        if _CODE_ALIASES[code] != code:
            return self.get_code_periods(_CODE_ALIASES[code])
        if len(code) > 1:
            return tuple(merge_hours(h for letter in code for h in self.get_code_periods(letter)))
        return () if code == DAY_OFF else (_DEFAULT_HOURS[code],)

    def get_word_periods(self, text: str) -> tuple[Hours, ...]:
        return self.get_code_periods(_convert_words_to_code(text))


def parse_legend(lines: Iterable[str]) -> Legend:
    """Collect definitions such as "N = Noturno (20h às 8h)". Cells are joined by " | "."""
    by_code: dict[str, tuple[Hours, ...]] = {}
    by_name: dict[str, tuple[Hours, ...]] = {}
    synonyms: dict[str, str] = {}
    for line in lines:
        folded = fold_text(line)
        if re.search(NUMERIC_DATE_PATTERN, folded) and "=" not in folded:
            continue
        for match in _NAMED_HOURS.finditer(folded):
            name = _convert_words_to_code(match["words"])
            by_name.setdefault(name, (parse_hours(match["hours"]),))
        for match in (match for entry in _LEGEND_ENTRIES for match in entry.finditer(folded)):
            if not _is_definition(match, line):
                continue
            if match["hours"]:
                by_code.setdefault(match["code"], (parse_hours(match["hours"]),))
            elif name := _convert_words_to_code(match["words"]):
                synonyms.setdefault(match["code"], name)
    # Hours given for "SD" also apply to "D" and "Diurno".
    by_alias = {_CODE_ALIASES[code]: by_code[code] for code in by_code if code in _CODE_ALIASES}
    legend = Legend(by_alias | by_name | by_code)
    return Legend(
        {code: legend.get_code_periods(name) for code, name in synonyms.items()}
        | legend.periods_by_code
    )


def _is_definition(match: re.Match[str], line: str) -> bool:
    code = match["code"]
    if code in DURATION_CODES:
        return True
    if not line[match.start("code") : match.end("code")].isupper():
        return False
    if "=" in match[0]:
        return True
    # A code beside a cell of hours is a row of the roster, unless it opens the line.
    if "|" in match[0] and not match["words"] and match.start() > 0:
        return False
    # Longer abbreviations are names of people or hospitals.
    return code in _CODE_ALIASES or (len(code) <= 2 and code not in ("ps", "pa", "as", "dr"))


def _convert_words_to_code(text: str) -> str:
    codes = [code for code, words in _WORDS_BY_CODE.items() if re.search(match_words(words), text)]
    return "".join(codes) if "".join(codes) in _CODE_ALIASES else "".join(codes[-1:])
