"""Normalization of cell text."""

import re
import unicodedata

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\ud800-\udfff]")
_COMBINING_MARKS = re.compile(r"[\u0300-\u036f\ufe0f]")
_PUNCTUATION = re.compile(r"[\s.,:;!?()\[\]/_*$-]+")
_MAX_EXCERPT_LENGTH = 60


def clean_cell(text: str) -> str:
    """Return `text` in NFC, without control characters or surrounding whitespace."""
    return unicodedata.normalize("NFC", _CONTROL_CHARACTERS.sub("", text)).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def fold_text(text: str) -> str:
    """Return `text` in lowercase, without accents, full-width forms or repeated whitespace."""
    if not text.isascii():
        text = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return collapse_whitespace(text.lower())


def extract_words(text: str) -> str:
    """Return the folded words of `text`, separated by single spaces, for vocabulary lookups."""
    return _PUNCTUATION.sub(" ", fold_text(text)).strip()


def get_excerpt(text: str) -> str:
    return text if len(text) <= _MAX_EXCERPT_LENGTH else f"{text[: _MAX_EXCERPT_LENGTH - 1]}…"
