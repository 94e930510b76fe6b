"""Decides which of the names on a schedule are the user's."""

import re
from collections import Counter
from collections.abc import Iterable
from itertools import combinations

from rapidfuzz.distance import Levenshtein

from provento.scans.notation.text import fold_text
from provento.scans.notation.vocabulary import TITLE_PATTERN

Name = tuple[str, ...]
"""The words of a name, without titles and particles, in a spelling-neutral form."""

_PARTICLES = {"de", "da", "do", "das", "dos"}
# Variant spellings (Thiago, Tiago; Souza, Sousa) and glyphs that OCR confuses (João, loão).
_EQUIVALENTS = (("ç", "c"), ("th", "t"), ("ph", "f"), ("z", "s"), ("y", "i"), ("rn", "m"))
_MIN_FUZZY_LENGTH = 5


def match_names(user_name: str, written_names: Iterable[str]) -> set[str]:
    """Return the spellings in `written_names` (one per shift) that can only mean `user_name`."""
    user = split_name(user_name)
    if not user:
        return set()
    texts = list(written_names)
    names = {text: _separate_words(split_name(text), user) for text in set(texts)}
    counts = Counter(names[text] for text in texts)
    matches = {name for name in counts if _is_form_of(name, user) or _extends(name, user)}
    matches = matches or {name for name in counts if _extends_with_initials(name, user)}
    misreadings = {
        name: match
        for name in counts.keys() - matches
        for match in matches
        if counts[name] <= min(2, counts[match]) and _is_misreading(name, match)
    }
    if user in matches:
        matches = {name for name in matches if not _extends(name, user)}
    colleagues = counts.keys() - matches - misreadings.keys()
    matches = {
        name
        for name in matches
        if name == user or not any(_is_form_of(name, colleague) for colleague in colleagues)
    }
    if user not in matches and not all(_are_compatible(*p) for p in combinations(matches, 2)):
        return set()
    if not matches:
        return _match_surname(user, names)
    return {text for text, name in names.items() if misreadings.get(name, name) in matches}


def split_name(text: str) -> Name:
    # OCR drops spaces, as in "AnaSouza".
    spaced = re.sub(r"(?<=[a-zà-ÿ]{2})(?=[A-ZÀ-Þ])", " ", text)
    words = re.findall(r"[a-zç]+", re.sub(TITLE_PATTERN, " ", fold_text(spaced)))
    return tuple(_normalize_spelling(word) for word in words if word not in _PARTICLES)


def _normalize_spelling(word: str) -> str:
    if len(word) == 1:
        return word
    for variant, canonical in _EQUIVALENTS:
        word = word.replace(variant, canonical)
    return re.sub(r"(.)\1", r"\1", word)


def _separate_words(name: Name, user: Name) -> Name:
    """Split words that are several of the user's run together, as in "ANASOUZA"."""
    runs = {
        _normalize_spelling("".join(words)): words
        for count in (2, 3)
        for words in combinations(user[:6], count)
    }
    # A lone "Daniela" is not "Daniel A.", so an initial comes off only where no word is left over.
    runs |= {user[0] + word[0]: (user[0], word[0]) for word in user[1:] if word[0] not in "aeo"}
    return tuple(part for word in name for part in runs.get(word, (word,)))


def _is_form_of(short: Name, full: Name) -> bool:
    """Tell whether `short` is `full` with some later words left out or cut to initials."""
    if not short or not full or not _abbreviates(short[0], full[0]):
        return False
    remaining = iter(full[1:])
    has_whole_word = any(len(word) > 1 and word in full for word in short)
    return has_whole_word and all(
        any(_abbreviates(word, other) for other in remaining) for word in short[1:]
    )


def _extends(name: Name, user: Name) -> bool:
    """Tell whether `name` is the user's with more words, such as a middle name."""
    return name != user and _is_form_of(user, name)


def _extends_with_initials(name: Name, user: Name) -> bool:
    """Tell whether `name` adds a word and shortens another: "Ana P. L. Dias", "Ana Lima Dias"."""
    shortened = (user[0], *(word[0] for word in user[1:-1]), user[-1])
    return (
        name[-1:] == user[-1:]
        and _is_form_of(shortened, name)
        and all(word in name or word[0] in name for word in user)
    )


def _abbreviates(short: str, full: str) -> bool:
    return short == full or (len(short) == 1 and _normalize_initial(short) == full[0])


def _normalize_initial(initial: str) -> str:
    return dict(_EQUIVALENTS).get(initial, initial)


def _are_compatible(first: Name, second: Name) -> bool:
    return _is_form_of(first, second) or _is_form_of(second, first)


def _is_misreading(name: Name, match: Name) -> bool:
    """Allow one wrong letter inside a word; at its ends one letter makes another name."""
    if len(name) != len(match) or len(name) < 2:
        return False
    differences = [pair for pair in zip(name, match, strict=True) if pair[0] != pair[1]]
    if len(differences) != 1:
        return False
    read, expected = differences[0]
    if len(expected) > 1 and re.sub("[jl]", "i", read) == re.sub("[jl]", "i", expected):
        return True
    return (
        len(expected) >= _MIN_FUZZY_LENGTH
        and len(read) == len(expected)
        and (read[0], read[-1]) == (expected[0], expected[-1])
        and Levenshtein.distance(read, expected) == 1
    )


def _match_surname(user: Name, names: dict[str, Name]) -> set[str]:
    """Accept "Dr. Souza" where no other name on the schedule has that surname or first name."""
    surname = user[-1:]
    if any(name != surname and {user[0], user[-1]} & set(name) for name in names.values()):
        return set()
    return {
        text
        for text, name in names.items()
        if name == surname and re.match(TITLE_PATTERN, fold_text(text))
    }
