from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from provento.imports.dates import Period, parse_date, parse_payment_date, parse_period
from provento.imports.errors import CellError

supported_dates = st.dates(date(2000, 1, 1), date(2099, 12, 31))


@pytest.mark.parametrize(
    "text",
    [
        "5/3/2026",
        "05/03/26",
        "05/03/2026 07:00:00",
        "2026-03-05T07:00",
        "5 de março de 2026",
        "05-mar-26",
        "quinta-feira, 5 de março de 2026",
        "05/03/2026 (qui)",
        "March 5th, 2026",
        "46086",
    ],
)
def test_parses_date(text):
    assert parse_date(text, "dayFirst", Period()) == date(2026, 3, 5)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("31/02/2026", "invalid_date"),
        ("05/00/2026", "invalid_date"),
        ("mar/26", "invalid_date"),
        ("05/03", "missing_year"),
        ("5 mar", "missing_year"),
        ("5", "missing_month"),
        ("31/12/1999", "date_out_of_range"),
    ],
)
def test_refuses_date(text, expected_code):
    with pytest.raises(CellError, match=expected_code):
        parse_date(text, "dayFirst", Period())


def test_day_number_takes_month_and_year_from_the_period():
    assert parse_date("5", "dayFirst", Period(month=3, year=2026)) == date(2026, 3, 5)


@pytest.mark.parametrize(
    ("text", "expected"), [("20/12", date(2026, 12, 20)), ("10/01", date(2027, 1, 10))]
)
def test_payment_date_without_a_year_follows_the_service_date(text, expected):
    assert parse_payment_date(text, "dayFirst", date(2026, 12, 5)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Jan", Period(month=1)),
        ("MARÇO DE 2026", Period(month=3, year=2026)),
        ("fev26", Period(month=2, year=2026)),
        ("2026-04", Period(month=4, year=2026)),
        ("2026", Period(year=2026)),
        ("Hospital Marcos", None),
    ],
)
def test_parses_period(text, expected):
    assert parse_period(text) == expected


@seed(1)
@given(
    expected=supported_dates,
    pattern=st.sampled_from(["%d/%m/%Y", "%d/%m/%y", "%d.%m.%Y", "%Y-%m-%d", "%d %b %Y", "%Y%m%d"]),
)
def test_day_first_date_round_trips(expected, pattern):
    assert parse_date(expected.strftime(pattern), "dayFirst", Period()) == expected


@seed(1)
@given(supported_dates)
def test_month_first_date_round_trips(expected):
    assert parse_date(f"{expected:%m/%d/%Y}", "monthFirst", Period()) == expected


@seed(1)
@given(st.text("0123456789/-. :janfev") | st.text())
def test_any_text_gives_a_date_in_range_or_a_cell_error(text):
    with suppress(CellError):
        assert 2000 <= parse_date(text, "dayFirst", Period(month=2, year=2026)).year <= 2099
