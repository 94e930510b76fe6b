"""Builds pages of positioned words from text, so that layout rules are tested without OCR."""

import re
from datetime import date
from textwrap import dedent

from provento.scans.page import Box, Page, Rule, Rules, Span, Word
from provento.scans.shifts.assignments import list_assignments
from provento.scans.shifts.proposals import propose_shifts

CHARACTER_WIDTH = 10
LINE_HEIGHT = 20
LINE_PITCH = 24
REFERENCE_DATE = date(2027, 2, 25)


def build_page(text):
    """Two spaces separate cells. "|" is a vertical rule, and a line of "_" a horizontal one."""
    words, horizontal, vertical = [], [], []
    top = 0
    for line in dedent(text).splitlines():
        for match in re.finditer(r"_{2,}|\||[^\s|]+", line):
            x = Span(match.start() * CHARACTER_WIDTH, match.end() * CHARACTER_WIDTH)
            if match[0].startswith("__"):
                horizontal.append(Rule(top - 2, x))
            elif match[0] == "|":
                vertical.append(Rule(x.center, Span(top - 2, top + LINE_PITCH - 2)))
            else:
                words.append(Word(match[0], Box(x, Span(top, top + LINE_HEIGHT))))
        top += 0 if "__" in line else LINE_PITCH
    return Page(tuple(words), Rules(tuple(horizontal), tuple(vertical)))


def read_proposals(*texts, name="Ana Souza", reference_date=REFERENCE_DATE):
    return propose_shifts(list_assignments(list(map(build_page, texts)), reference_date), name)


def read_shifts(*texts, **options):
    """Returns each proposal as "2027-03-05 07:00-19:00", or as its date alone without hours."""
    return [
        f"{shift.date} {shift.start}-{shift.end}" if shift.start else str(shift.date)
        for shift in read_proposals(*texts, **options)
    ]
