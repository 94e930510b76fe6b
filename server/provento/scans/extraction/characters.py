"""Joins positioned characters, from OCR or from a PDF's text layer, into words."""

from collections.abc import Iterable
from typing import NamedTuple

from provento.scans.page import Box, Rules, Word, merge_boxes

# In line heights, between the centers of consecutive characters.
MAX_CHARACTER_DISTANCE = 0.95


class Character(NamedTuple):
    text: str
    box: Box


def join_characters(characters: Iterable[Character], rules: Rules) -> list[Word]:
    """Split at white space, wide gaps and rules: neighboring cells often lack a space between."""
    groups: list[list[Character]] = [[]]
    for character in characters:
        if character.text.isspace():
            groups.append([])
        elif groups[-1] and _is_word_boundary(groups[-1][-1].box, character.box, rules):
            groups.append([character])
        else:
            groups[-1].append(character)
    return [
        Word("".join(text for text, _ in group), merge_boxes(box for _, box in group))
        for group in groups
        if group
    ]


def _is_word_boundary(previous: Box, current: Box, rules: Rules) -> bool:
    line_height = max(previous.y.length, current.y.length)
    return (
        abs(current.x.center - previous.x.center) > MAX_CHARACTER_DISTANCE * line_height
        or abs(current.y.center - previous.y.center) > 1.5 * line_height
        or current.x.center > rules.find_cell_x(previous).end
    )
