"""What the text around a table says: its hospital, and whose schedule it is."""

import re
from itertools import pairwise

from provento.scans.layout.days import Day
from provento.scans.layout.sheet import Sheet
from provento.scans.layout.tokens import Kind, Token, group_by_row, has_title, select_tokens
from provento.scans.notation import vocabulary
from provento.scans.notation.text import fold_text

MAX_OWNER_ROW_DISTANCE = 4

_DATE_COLUMN_PATTERN = r"^(?:data|dia)$"


class Headings:
    def __init__(self, sheet: Sheet, days: list[Day]) -> None:
        self._sheet = sheet
        self._first_row_index = min(day.row_index for day in days)
        dated = {token for day in days for token in day.tokens}
        self._above = [
            token
            for row in sheet.rows[: self._first_row_index]
            for token in row
            if token not in dated
        ]
        dated_rows = {day.row_index for day in days}
        self._institutions = [
            token
            for token in select_tokens(sheet.tokens, Kind.INSTITUTION)
            if token.row_index not in dated_rows
            and (token not in dated or select_tokens(self._above, Kind.INSTITUTION))
        ]

    def is_heading(self, token: Token) -> bool:
        return token in self._institutions

    def mentions(self, pattern: str) -> bool:
        """Tell whether a label above the first date matches `pattern`."""
        return any(re.search(pattern, t.folded) for t in select_tokens(self._above, Kind.LABEL))

    def is_first_person(self) -> bool:
        """Tell whether the heading is the user's own, as "Meus plantões" is."""
        texts = (fold_text(self._sheet.get_cell_text(token)) for token in self._above)
        return any(re.search(vocabulary.FIRST_PERSON_PATTERN, text) for text in texts)

    def has_column(self, pattern: str) -> bool:
        """Tell whether a label that matches `pattern` heads a column, unlike "Local: UPA Sul"."""
        rows = group_by_row(select_tokens(self._above, Kind.LABEL))
        return any(
            re.search(pattern, label.folded)
            for row in rows
            if any(re.search(_DATE_COLUMN_PATTERN, label.folded) for label in row)
            for label in row
        )

    def find_source_text(self, day: Day) -> str:
        """Return the institution that heads `day`; a hospital outranks its own departments."""
        above = [token for token in self._institutions if token.row_index < day.row_index]
        titles = [token for token in above if token.row_index < self._first_row_index]
        if above and above == titles:
            above.sort(key=lambda t: bool(re.match(vocabulary.MAJOR_INSTITUTION_PATTERN, t.folded)))
        return next((t.text for t in (*above[-1:], *self._institutions, *self._find_title())), "")

    def find_owner_name(self) -> str | None:
        """Return the name that heads a personal list, as opposed to a chat's contact."""
        for label, name in pairwise(self._above):
            if name.kind is Kind.NAME and self._is_person_field(label, name):
                return name.text
        if not self.mentions(_DATE_COLUMN_PATTERN):
            return None
        return next(
            (
                token.text
                for token in reversed(select_tokens(self._above, Kind.NAME))
                if has_title(token)
                and self._first_row_index - token.row_index <= MAX_OWNER_ROW_DISTANCE
            ),
            None,
        )

    def _is_person_field(self, label: Token, name: Token) -> bool:
        """Tell the field "Médica: Ana" from the title "Cooperativa Médica do Piauí"."""
        cell_text = self._sheet.get_cell_text(label)
        return (
            label.row_index == name.row_index
            and bool(re.fullmatch(vocabulary.PERSON_COLUMN_PATTERN, label.folded))
            and not re.search(rf"(?i){re.escape(label.text)} d[aeo]s? ", cell_text)
        )

    def _find_title(self) -> list[Token]:
        """Return capitalized text on or beside the title line: a hospital without a keyword."""
        title_rows = [
            token.row_index
            for token in self._above
            if re.fullmatch(vocabulary.SCHEDULE_PATTERN, token.folded)
        ]
        return [
            token
            for token in select_tokens(self._above, Kind.NAME)
            if title_rows
            and abs(token.row_index - title_rows[0]) <= 1
            and token.text[0].isupper()
            and " " in token.text
            and not has_title(token)
        ]
