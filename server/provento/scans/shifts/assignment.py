from dataclasses import dataclass
from datetime import date

from provento.scans.notation.hours import Hours


@dataclass(frozen=True)
class Assignment:
    """One period of work on the schedule."""

    name: str | None
    """As written. None on a personal list, where every shift is the user's."""
    date: date
    hours: Hours | None
    source_text: str
    value_cents: int | None = None
