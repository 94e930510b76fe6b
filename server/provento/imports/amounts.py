"""Parses amounts in reais to integer centavos."""

import re
from collections.abc import Iterable, Set
from decimal import ROUND_HALF_UP, Decimal

from provento.imports.errors import CellError
from provento.imports.text import fold_text
from provento.schemas import MAX_AMOUNT_CENTS

_CURRENCY = re.compile(r"r\$|brl|reais")
_GROUPED_NUMBER = re.compile(
    r"(?P<integer>[1-9]\d{0,2}(?P<group>[., ])\d{3}(?:(?P=group)\d{3}){0,4})"
    r"(?:(?!(?P=group))[.,](?P<fraction>\d{1,20}))?",
    re.ASCII,
)
_PLAIN_NUMBER = re.compile(r"\d{1,15}(?:[.,]\d{1,20})?(?:e[+-]?\d)?|\d[.,]\d+e\+0\d", re.ASCII)
_DECIMAL_SEPARATOR = re.compile(r"([.,])\d{1,2}$")
_NEGATIVE_NUMBER = re.compile(r"[-\u2212] *\d.*|\( *\d.*\)")


def find_decimal_separators(texts: Iterable[str]) -> frozenset[str]:
    """Return the separators that `texts` use unambiguously as decimal separators."""
    return frozenset(match[1] for text in texts if (match := _DECIMAL_SEPARATOR.search(text)))


def parse_amount(text: str, decimal_separators: Set[str] = frozenset()) -> int:
    """Return `text` in centavos, rounding further decimal places half up.

    One separator before three digits groups thousands (`2.400`). If the column also uses that
    separator for decimals, `833.333` could be an unrounded formula result, and is refused.
    """
    digits = _CURRENCY.sub("", fold_text(text)).strip()
    if grouped := _GROUPED_NUMBER.fullmatch(digits):
        separator = grouped["group"]
        could_be_decimal = (
            grouped["fraction"] is None
            and digits.count(separator) == 1
            and not digits.endswith("0")
        )
        if could_be_decimal and separator in decimal_separators:
            raise CellError("ambiguous_amount")
        reais = Decimal(f"{grouped['integer'].replace(separator, '')}.{grouped['fraction'] or 0}")
    elif _PLAIN_NUMBER.fullmatch(digits):
        reais = Decimal(digits.replace(",", "."))
    elif _NEGATIVE_NUMBER.fullmatch(digits):
        raise CellError("amount_out_of_range")
    else:
        raise CellError("invalid_amount")

    cents = int((reais * 100).to_integral_value(ROUND_HALF_UP))
    if cents > MAX_AMOUNT_CENTS:
        raise CellError("amount_out_of_range")
    return cents


def parse_percent(text: str) -> int:
    """Return a percentage such as `12,5%` in basis points."""
    return parse_amount(text.replace("%", ""))
