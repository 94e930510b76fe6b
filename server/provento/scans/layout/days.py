from dataclasses import dataclass
from datetime import date
from typing import Protocol

from provento.scans.layout.tokens import Kind, Token


class HeaderIndex(Protocol):
    def find_headers(self, token: Token, *kinds: Kind) -> list[Token]:
        """Return the headers of `kinds` that govern `token` across the axis of the dates."""


@dataclass(frozen=True)
class Day:
    """The part of a schedule that one date governs: a row, a column or a calendar cell."""

    date: date
    tokens: list[Token]
    headers: HeaderIndex
    row_index: int
    """The row of the date's label."""
