from contextlib import suppress

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from provento.imports.amounts import find_decimal_separators, parse_amount
from provento.imports.errors import CellError


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("1200", 120000),
        ("1.200", 120000),
        ("1,200", 120000),
        ("1200,5", 120050),
        ("1244.87", 124487),
        ("R$\u00a01.244,87", 124487),
        ("R$1,244.87", 124487),
        ("1 244,87", 124487),
        ("1.24487E+03", 124487),
        ("1244,875", 124488),
        ("\uff11\uff12\uff10\uff10", 120000),
        ("10.000.000,00", 1_000_000_000),
    ],
)
def test_parses_amount(text, expected_cents):
    assert parse_amount(text) == expected_cents


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1.2.3", "invalid_amount"),
        ("1.200.00", "invalid_amount"),
        ("aprox. 1200", "invalid_amount"),
        ("US$ 1200", "invalid_amount"),
        ("NaN", "invalid_amount"),
        ("#REF!", "invalid_amount"),
        ("-R$ 300,00", "amount_out_of_range"),
        ("(300,00)", "amount_out_of_range"),
        ("10.000.000,01", "amount_out_of_range"),
    ],
)
def test_refuses_amount(text, expected_code):
    with pytest.raises(CellError, match=expected_code):
        parse_amount(text)


def test_three_digits_after_the_columns_decimal_separator_are_ambiguous():
    separators = find_decimal_separators(["1200,50", "833,333"])

    with pytest.raises(CellError, match="ambiguous_amount"):
        parse_amount("833,333", separators)


@seed(1)
@given(
    cents=st.integers(0, 1_000_000_000),
    separators=st.sampled_from([(".", ","), (",", "."), ("", ","), ("", "."), ("\u00a0", ",")]),
    currency=st.sampled_from(["", "R$", "R$ "]),
)
def test_formatted_amount_round_trips(cents, separators, currency):
    group, decimal = separators
    text = f"{currency}{f'{cents // 100:,}'.replace(',', group)}{decimal}{cents % 100:02}"

    assert parse_amount(text, {decimal}) == cents


@seed(1)
@given(st.text("0123456789.,eE+- R$") | st.text())
def test_any_text_gives_an_amount_in_range_or_a_cell_error(text):
    with suppress(CellError):
        assert 0 <= parse_amount(text) <= 1_000_000_000
