"""Positioned words and table rules: what extraction produces and layout analysis consumes."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import IntEnum
from typing import NamedTuple


class Axis(IntEnum):
    """The index of a Box's span."""

    X = 0
    Y = 1


class Span(NamedTuple):
    """An interval on one axis."""

    start: float
    end: float

    @property
    def center(self) -> float:
        return (self.start + self.end) / 2

    @property
    def length(self) -> float:
        return self.end - self.start

    def contains(self, position: float) -> bool:
        return self.start <= position <= self.end

    def overlaps(self, other: "Span") -> bool:
        return self.start < other.end and other.start < self.end

    def shift(self, offset: float) -> "Span":
        return Span(self.start + offset, self.end + offset)


class Box(NamedTuple):
    """An axis-aligned rectangle in pixels; `y` grows downward."""

    x: Span
    y: Span


class Word(NamedTuple):
    text: str
    box: Box


class Rule(NamedTuple):
    """A table line at `position` on one axis that covers `extent` on the other."""

    position: float
    extent: Span


@dataclass(frozen=True)
class Rules:
    horizontal: tuple[Rule, ...] = ()
    vertical: tuple[Rule, ...] = ()

    def find_cell_x(self, box: Box) -> Span:
        """Return the span between the vertical rules around `box`; an open side is infinite."""
        return _find_enclosure(self.vertical, box.x.center, box.y.center)

    def find_cell_y(self, box: Box) -> Span:
        """Return the span between the horizontal rules around `box`; an open side is infinite."""
        # The tops of a word's own capitals can pass for a short rule.
        max_stroke_length = box.x.length + box.y.length
        rules = tuple(
            rule
            for rule in self.horizontal
            if not (box.y.contains(rule.position) and rule.extent.length < max_stroke_length)
        )
        return _find_enclosure(rules, box.y.center, box.x.center)


@dataclass(frozen=True)
class Page:
    words: tuple[Word, ...]
    rules: Rules = Rules()


def merge_boxes(boxes: Iterable[Box]) -> Box:
    x_spans, y_spans = zip(*boxes, strict=True)
    return Box(_merge_spans(x_spans), _merge_spans(y_spans))


def _merge_spans(spans: tuple[Span, ...]) -> Span:
    return Span(min(span.start for span in spans), max(span.end for span in spans))


def _find_enclosure(rules: tuple[Rule, ...], position: float, cross_position: float) -> Span:
    positions = [rule.position for rule in rules if rule.extent.contains(cross_position)]
    return Span(
        max((other for other in positions if other <= position), default=float("-inf")),
        min((other for other in positions if other > position), default=float("inf")),
    )
