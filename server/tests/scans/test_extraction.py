"""The geometry around OCR, on drawn tables."""

import cv2
import numpy as np
import pytest

from provento.scans.extraction.characters import Character, join_characters
from provento.scans.extraction.ruling import detect_rules
from provento.scans.extraction.straightening import straighten_page
from provento.scans.page import Box, Rule, Rules, Span

ROW_POSITIONS = range(100, 701, 40)
COLUMN_POSITIONS = range(100, 901, 200)
LINE_BOX = Box(Span(120, 200), Span(110, 130))


def draw_table():
    pixels = np.full((800, 1000, 3), 230, np.uint8)
    for y in ROW_POSITIONS:
        cv2.line(pixels, (100, y), (900, y), (90, 90, 90), 2)
    for x in COLUMN_POSITIONS:
        cv2.line(pixels, (x, 100), (x, 700), (90, 90, 90), 2)
    return pixels


def build_characters(text, lefts):
    return [
        Character(letter, Box(Span(left, left + 10), Span(0, 20)))
        for letter, left in zip(text, lefts, strict=True)
    ]


def test_rules_are_found_under_a_shadow():
    pixels = draw_table()
    pixels[:, 450:] //= 2

    rules = detect_rules(pixels, [LINE_BOX])

    assert [rule.position for rule in rules.horizontal] == pytest.approx(ROW_POSITIONS, abs=2)
    assert [rule.position for rule in rules.vertical] == pytest.approx(COLUMN_POSITIONS, abs=2)


def test_letter_stems_on_two_lines_are_not_a_rule():
    pixels = np.full((200, 300, 3), 230, np.uint8)
    cv2.line(pixels, (150, 112), (150, 148), (0, 0, 0), 2)

    rules = detect_rules(pixels, [LINE_BOX, Box(LINE_BOX.x, LINE_BOX.y.shift(20))])

    assert rules.vertical == ()


def test_straightening_removes_perspective():
    page_corners = np.float32([[0, 0], [1000, 0], [1000, 800], [0, 800]])
    photo_corners = np.float32([[110, 20], [930, 90], [990, 740], [10, 790]])
    homography = cv2.getPerspectiveTransform(page_corners, photo_corners)
    photo = cv2.warpPerspective(draw_table(), homography, (1000, 800), borderValue=(230, 230, 230))
    line = np.float32([[0, 0], [760, 0], [760, 30], [0, 30]])
    text_quads = cv2.perspectiveTransform(
        np.float32([line + np.float32([120, y + 5]) for y in ROW_POSITIONS[:-1]]), homography
    )

    pixels = straighten_page(photo, text_quads)

    rules = detect_rules(pixels, [Box(Span(0, 1), Span(0, 150))])
    assert len(rules.horizontal) == len(ROW_POSITIONS)
    assert len(rules.vertical) == len(COLUMN_POSITIONS)


@pytest.mark.parametrize(
    ("characters", "rules", "expected"),
    [
        (build_characters("MT", [0, 10]), Rules(), ["MT"]),
        (build_characters("M T", [0, 10, 12]), Rules(), ["M", "T"]),
        (build_characters("MT", [0, 30]), Rules(), ["M", "T"]),
        (build_characters("MT", [0, 14]), Rules(vertical=(Rule(12, Span(0, 20)),)), ["M", "T"]),
    ],
)
def test_words_end_at_spaces_gaps_and_rules(characters, rules, expected):
    assert [word.text for word in join_characters(characters, rules)] == expected
