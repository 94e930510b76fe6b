"""Finds the table lines of a straight page. They delimit cells, merged ones included."""

from collections.abc import Sequence
from statistics import median

import cv2
import numpy as np

from provento.scans.extraction.images import Pixels
from provento.scans.page import Box, Rule, Rules, Span

MIN_CONTRAST = 9
MAX_THICKNESS_PIXELS = 7
MAX_TEXT_COVERAGE = 0.5


def detect_rules(pixels: Pixels, text_boxes: Sequence[Box]) -> Rules:
    if not text_boxes:
        return Rules()
    line_height = median(box.y.length for box in text_boxes)
    gray = cv2.cvtColor(pixels, cv2.COLOR_BGR2GRAY)
    # The strokes of a line of text would otherwise join into a horizontal rule.
    text_mask = np.zeros_like(gray)
    for x, y in text_boxes:
        inset = 0.15 * y.length
        top, bottom = max(0, round(y.start + inset)), max(0, round(y.end - inset))
        text_mask[top:bottom, max(0, round(x.start)) : max(0, round(x.end))] = 1
    horizontal = _detect_horizontal_rules(gray, text_mask, round(2 * line_height))
    # OCR boxes may span several cells, so vertical rules are not masked but checked afterwards.
    vertical = _detect_horizontal_rules(gray.T, np.zeros_like(gray.T), round(1.5 * line_height))
    return Rules(
        horizontal, tuple(rule for rule in vertical if not _is_letter_stem(rule, text_mask))
    )


def _is_letter_stem(rule: Rule, text_mask: Pixels) -> bool:
    pixels = text_mask[round(rule.extent.start) : round(rule.extent.end), round(rule.position)]
    return bool(pixels.mean() > MAX_TEXT_COVERAGE)


def _detect_horizontal_rules(gray: Pixels, mask: Pixels, min_length: int) -> tuple[Rule, ...]:
    smoothed = cv2.blur(gray, (5, 1))
    # The black-hat transform keeps what is thin and darker than both sides, whatever the lighting.
    darkness = cv2.morphologyEx(smoothed, cv2.MORPH_BLACKHAT, _make_kernel(1, MAX_THICKNESS_PIXELS))
    ink = ((darkness >= MIN_CONTRAST) & (mask == 0)).astype(np.uint8)
    lines = cv2.morphologyEx(
        cv2.dilate(ink, _make_kernel(1, 2)), cv2.MORPH_OPEN, _make_kernel(min_length, 1)
    )
    joined = cv2.morphologyEx(lines, cv2.MORPH_CLOSE, _make_kernel(min_length // 3, 1))
    _, _, statistics, centroids = cv2.connectedComponentsWithStats(joined)
    return tuple(
        Rule(float(center_y), Span(float(left), float(left + width)))
        for (left, _, width, _, _), (_, center_y) in zip(statistics[1:], centroids[1:], strict=True)
    )


def _make_kernel(width: int, height: int) -> Pixels:
    return np.ones((height, max(1, width)), np.uint8)
