import re
import unicodedata

WORD_START = r"(?<![a-zç])"
WORD_END = r"(?![a-zç])"

_DASHES = str.maketrans(dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2212~", "-"))
_LETTER_AS_DIGIT = re.compile(
    rf"{WORD_START}[oil](?=\d)|(?<=\d)[oil](?=h?{WORD_END})|(?<=\d:)oo{WORD_END}"
)
_DIGITS = str.maketrans("oil", "011")


def fold_text(text: str) -> str:
    """Lowercase `text`, strip accents and repair letters misread for digits, keeping its length.

    The cedilla stays, since it is all that tells the month "março" from the name "Marco".
    """
    folded = "".join(_fold_character(character) for character in text).translate(_DASHES)
    return _LETTER_AS_DIGIT.sub(lambda match: match[0].translate(_DIGITS), folded)


def match_words(alternatives: str) -> str:
    """Return a pattern that matches any of `alternatives` as a whole word."""
    return f"{WORD_START}(?:{alternatives}){WORD_END}"


def _fold_character(character: str) -> str:
    if character in "çÇ":
        return "ç"
    if character in "ºª°":
        return "º"
    return unicodedata.normalize("NFKD", character)[0].lower()[0]
