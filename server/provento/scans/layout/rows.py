"""Groups words into rows, and the words of a row into cells."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from provento.scans.notation.text import fold_text
from provento.scans.page import Box, Page, Rule, Rules, Span, Word, merge_boxes

# Both in line heights.
MAX_ROW_OFFSET = 0.4
MAX_WORD_GAP = 0.7
PAGE_GAP_PIXELS = 300

_SPELLED_PERIOD = re.compile("manha|tarde|noite|diurno|noturno")


@dataclass(frozen=True)
class Cell:
    """Adjacent words on one line."""

    words: tuple[Word, ...]

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    def locate_text(self, start: int, end: int) -> Box:
        """Return the box of `text[start:end]`, taking a word's characters as equally wide."""
        boxes, offset = [], 0
        for text, (x, y) in self.words:
            first, last = max(start - offset, 0), min(end - offset, len(text))
            if first < last:
                width = x.length / len(text)
                boxes.append(Box(Span(x.start + first * width, x.start + last * width), y))
            offset += len(text) + 1
        return merge_boxes(boxes)


def stack_pages(pages: Sequence[Page]) -> Page:
    """Join `pages` top to bottom, since a title, header or legend often serves several pages."""
    words: list[Word] = []
    horizontal: list[Rule] = []
    vertical: list[Rule] = []
    top = 0.0
    for page in pages:
        words += (Word(text, Box(x, y.shift(top))) for text, (x, y) in page.words)
        horizontal += (Rule(position + top, extent) for position, extent in page.rules.horizontal)
        vertical += (Rule(position, extent.shift(top)) for position, extent in page.rules.vertical)
        top = max((word.box.y.end for word in words), default=0) + PAGE_GAP_PIXELS
    return Page(tuple(words), Rules(tuple(horizontal), tuple(vertical)))


def group_rows(page: Page) -> list[list[Cell]]:
    """Return the cells of each row, in reading order."""
    rows: list[list[Word]] = []
    for word in sorted(_join_stacked_letters(page.words), key=lambda word: word.box.y.center):
        if rows and _is_on_row(word, rows[-1]):
            rows[-1].append(word)
        else:
            rows.append([word])
    return [_group_cells(row, page.rules) for row in rows]


def _join_stacked_letters(words: Sequence[Word]) -> list[Word]:
    """Join a period spelled downward in a narrow cell, whose letters would pass for codes."""
    letters = [word for word in words if len(word.text) == 1 and word.text.isalpha()]
    stacks: list[list[Word]] = []
    for letter in sorted(letters, key=lambda word: word.box.y.center):
        if stack := next((stack for stack in stacks if _is_under(letter, stack[-1])), None):
            stack.append(letter)
        else:
            stacks.append([letter])
    joined, spelled = [], set()
    for stack in stacks:
        for match in _SPELLED_PERIOD.finditer(fold_text("".join(word.text for word in stack))):
            parts = stack[match.start() : match.end()]
            joined.append(Word(match[0], merge_boxes(part.box for part in parts)))
            spelled.update(parts)
    return joined + [word for word in words if word not in spelled]


def _is_under(lower: Word, upper: Word) -> bool:
    is_adjacent = lower.box.y.start - upper.box.y.end < upper.box.y.length
    return is_adjacent and lower.box.x.overlaps(upper.box.x)


def _is_on_row(word: Word, row: list[Word]) -> bool:
    offset = word.box.y.center - fmean(other.box.y.center for other in row)
    height = min(word.box.y.length, fmean(other.box.y.length for other in row))
    return offset <= MAX_ROW_OFFSET * height


def _group_cells(row: list[Word], rules: Rules) -> list[Cell]:
    cells: list[list[Word]] = []
    for word in sorted(row, key=lambda word: word.box.x.center):
        if cells and _is_same_cell(cells[-1][-1].box, word.box, rules):
            cells[-1].append(word)
        else:
            cells.append([word])
    return [Cell(tuple(words)) for words in cells]


def _is_same_cell(left: Box, right: Box, rules: Rules) -> bool:
    max_gap = MAX_WORD_GAP * min(left.y.length, right.y.length)
    return right.x.start - left.x.end <= max_gap and right.x.center < rules.find_cell_x(left).end
