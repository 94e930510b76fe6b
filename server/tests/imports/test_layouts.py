from datetime import date

import pytest


@pytest.mark.parametrize(
    "lines",
    [
        ("Ano;Mês;Dia;Valor", "2025;12;28;900", "2026;1;5;900"),
        ("Dia;Mês;Ano;Valor", "28;Dezembro;25;900", "5;jan;26;900"),
        ("Year;Date;Amount", "2025;28/12;900", "2026;05/01;900"),
        ("Dia;Mês/Ano;Valor", "28;12/2025;900", "5;01/2026;900"),
    ],
)
def test_month_and_year_columns_complete_the_date(preview_csv, lines):
    assert [row.date for row in preview_csv(*lines).rows] == [date(2025, 12, 28), date(2026, 1, 5)]


def test_invalid_month_cell_is_a_row_error(preview_csv):
    preview = preview_csv("Ano;Mês;Dia;Valor", "2026;1;5;900", "2026;13;5;900")

    assert [error.code for error in preview.errors] == ["missing_month"]


@pytest.mark.parametrize(
    ("sheet_name", "text", "expected"),
    [
        ("Jan 2026", "31/12", date(2025, 12, 31)),
        ("Dez 2025", "01/01", date(2026, 1, 1)),
        ("2026", "31/12", date(2026, 12, 31)),
    ],
)
def test_date_in_the_adjacent_month_crosses_the_year(preview_xlsx, sheet_name, text, expected):
    [row] = preview_xlsx({sheet_name: [["Data", "Valor"], [text, 900]]}).rows

    assert row.date == expected


def test_ditto_marks_repeat_the_cell_above(preview_xlsx):
    rows = [["05/01/2026", source, 900] for source in ("UPA", '"', "idem")]

    preview = preview_xlsx({"Jan": [["Data", "Local", "Valor"], *rows]})

    assert [row.source for row in preview.rows] == ["UPA"] * 3


def test_month_cell_applies_to_the_rows_below_it(preview_csv):
    preview = preview_csv("Dia;Mês;Valor", "5;01/2026;900", "6;02/2026;900", "7;;900")

    assert preview.rows[2].date == date(2026, 2, 7)


def test_misspelled_month_does_not_inherit_the_previous_one(preview_csv):
    preview = preview_csv("Mês;Dia;Valor", "Janeiro;5;900", "Fevreiro;6;900", year=2026)

    assert [error.code for error in preview.errors] == ["missing_month"]
