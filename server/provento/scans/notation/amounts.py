import re

_REAIS = r"(?:\d{1,3}(?:\.\d{3})+|\d{1,6})"

AMOUNT_PATTERN = (
    rf"r[$s] ?{_REAIS}(?:[.,]\d\d)?(?!\d)"
    rf"|(?<![\d.])(?:{_REAIS},\d\d|\d{{1,2}}\.\d{{3}}(?:\.\d\d)?|[1-9]\d{{2,4}}(?:\.\d\d)?)(?![\d%])"
)


def parse_cents(text: str) -> int:
    """Parse a match of AMOUNT_PATTERN."""
    number = int(re.sub(r"\D", "", text))
    return number if re.search(r"[.,]\d\d$", text) else number * 100


def is_explicit_amount(text: str) -> bool:
    """Tell "R$ 1200" and "1.200,00" from a bare number, which may be a registration or a total."""
    return text.startswith("r") or "," in text
