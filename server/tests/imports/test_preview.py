import json
from datetime import date
from pathlib import Path

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from provento.imports.errors import SpreadsheetError
from provento.imports.preview import build_preview
from provento.imports.schemas import ImportOptions
from tools.evaluate_import import build_report

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
HEADER = "Data;Local;Valor;Pago"
ROW = "25/01/2026;UPA;900;sim"


@pytest.mark.parametrize(
    "name", ["clean.csv", "excel_windows.csv", "invalid_rows.csv", "sheet_per_month.xlsx"]
)
def test_sample_gives_its_expected_rows(name):
    path = SAMPLES_DIRECTORY / name
    expected = json.loads(path.with_suffix(".expected.json").read_bytes())

    report = build_report(build_preview(path.read_bytes(), ImportOptions()))

    rows = [{key: row[key] for key in expected["rows"][0]} for row in report["rows"]]
    assert {"rows": rows, "errorCount": report["errorCount"]} == expected


@pytest.mark.parametrize(
    "line",
    [
        "Total de janeiro;;900;",
        ";Subtotal;900;",
        "31/01/2026;TOTAL JANEIRO;900;",
        ";Total;Recebido;Pendente",
        ";;900;",
        ";;0;",
        ";;(R$);",
        "Fevereiro",
        HEADER,
    ],
)
def test_skips_totals_titles_and_repeated_headers(preview_csv, line):
    preview = preview_csv("Gerado em;16/12/2026", HEADER, ROW, line, ROW)

    assert (len(preview.rows), preview.errors) == (2, [])
    assert all(layout.is_read for layout in preview.layouts)


@pytest.mark.parametrize(
    "line",
    [";Total Saúde;900;", ";;450;", "26/01/2026", ";Hospital;900;Pago", ";;R$ 450;", ";UPA;;"],
)
def test_reports_incomplete_rows(preview_csv, line):
    assert [error.row_number for error in preview_csv(HEADER, ROW, line).errors] == [3]


def test_source_named_total_keeps_its_rows(preview_csv):
    assert len(preview_csv(HEADER, "05/01/2026;Total;900;", "06/01/2026;Total;900;").rows) == 2


def test_header_can_span_two_rows(preview_csv):
    preview = preview_csv("Data;Horário;;Valor", ";Entrada;Saída;", "05/01/2026;07:00;19:00;900")

    assert [(row.start, row.end) for row in preview.rows] == [("07:00", "19:00")]


def test_error_names_its_sheet(preview_xlsx):
    header = ["Data", "Local", "Valor"]

    preview = preview_xlsx({"Fev": [["Fevereiro"], [], header, ["30/02/2026", "UPA", 900]]})

    assert [(error.sheet, error.row_number) for error in preview.errors] == [("Fev", 4)]


def test_lists_the_sheets_that_are_not_read(preview_xlsx):
    preview = preview_xlsx(
        {
            "Leia": [["Anotações"]],
            "Resumo": [["Hospital", "Total"], ["UPA", 900]],
            "Jan": [["Data", "Local", "Valor"], ["25/01/2026", "UPA", 900]],
        }
    )

    assert preview.sheets_without_table == ["Leia"]
    assert [layout.sheet_names for layout in preview.layouts if not layout.is_read] == [["Resumo"]]


def test_asks_for_a_missing_year(preview_csv):
    assert preview_csv(HEADER, "05/01;UPA;900").questions.date_without_year == "05/01"


def test_year_option_completes_only_dates_without_a_year(preview_csv):
    preview = preview_csv(HEADER, "05/01;UPA;900", ROW, year=2025)

    assert [row.date for row in preview.rows] == [date(2025, 1, 5), date(2026, 1, 25)]


def test_sheet_names_complete_day_numbers(preview_xlsx):
    rows = [["Dia", "Local", "Valor"], [5, "UPA", 900]]

    preview = preview_xlsx({"Dez 2025": rows, "Jan 2026": rows})

    assert [row.date for row in preview.rows] == [date(2025, 12, 5), date(2026, 1, 5)]


def test_month_column_completes_day_numbers(preview_csv):
    preview = preview_csv("Mês;Dia;Valor", "Janeiro;5;900", ";6;900", "Fevereiro;7;900", year=2026)

    assert [(row.date.month, row.date.day) for row in preview.rows] == [(1, 5), (1, 6), (2, 7)]


def test_month_heading_does_not_outlast_a_title_that_names_a_month(preview_csv):
    lines = ["Janeiro 2026", HEADER, "5;UPA;900", "Extras de fevereiro", "7;UPA;900"]

    assert [error.code for error in preview_csv(*lines).errors] == ["missing_month"]


def test_year_headings_complete_the_dates_below_them(preview_csv):
    preview = preview_csv(HEADER, "2025", "25/12;UPA;900", "2026", "25/01;UPA;900")

    assert [row.date for row in preview.rows] == [date(2025, 12, 25), date(2026, 1, 25)]


def test_january_does_not_inherit_the_year_of_december(preview_csv):
    preview = preview_csv(HEADER, "Dezembro 2025", "5;UPA;900", "Janeiro", "7;UPA;900")

    assert preview.questions.date_without_year == "7"


def test_record_with_header_words_is_not_a_header(preview_csv):
    preview = preview_csv("Data;Turno;Local;Valor;Obs", "5;Dia;Hospital;R$ 900;Valor a conferir")

    assert [error.row_number for error in preview.errors] == [2]


def test_asks_for_the_order_of_dates_that_appear_month_first(preview_csv):
    preview = preview_csv(HEADER, "1/5/2026;UPA;900", "3/21/2026;UPA;900")

    assert (preview.rows, preview.questions.date_with_ambiguous_order) == ([], "1/5/2026")


def test_asks_for_the_order_when_a_date_contradicts_its_sheet(preview_xlsx):
    preview = preview_xlsx({"Jan": [["Data", "Local", "Valor"], ["1/5/2026", "UPA", 900]]})

    assert preview.questions.date_with_ambiguous_order == "1/5/2026"


def test_date_order_option_reads_month_first(preview_csv):
    preview = preview_csv(HEADER, "1/5/2026;UPA;900", date_order="monthFirst")

    assert preview.rows[0].date == date(2026, 1, 5)


def test_asks_once_for_each_unknown_status(preview_csv):
    preview = preview_csv(HEADER, "05/01/2026;UPA;900;FATURADO", "06/01/2026;UPA;900;Faturado")

    assert preview.questions.unknown_statuses == ["Faturado"]


def test_statuses_option_defines_an_unknown_status(preview_csv):
    preview = preview_csv(HEADER, "05/01/2026;UPA;900;NA CONTA", statuses={"Na conta": True})

    assert preview.rows[0].is_received


def test_empty_status_column_counts_as_no_status(preview_csv):
    assert not preview_csv(HEADER, "05/01/2026;UPA;900;").rows[0].has_status


def test_refuses_a_file_without_rows(preview_csv):
    with pytest.raises(SpreadsheetError, match="spreadsheet_no_rows"):
        preview_csv(HEADER)


def test_refuses_more_than_20000_rows(preview_csv):
    with pytest.raises(SpreadsheetError, match="spreadsheet_too_many_rows"):
        preview_csv(HEADER, *[ROW] * 20_001)


@seed(1)
@given(st.lists(st.tuples(st.dates(), *[st.text("0123456789,./ aXtotal-R$%")] * 3), min_size=1))
def test_every_dated_row_is_read_or_reported(records):
    lines = [";".join([record[0].isoformat(), *record[1:]]) for record in records]

    preview = build_preview("\n".join([HEADER, ROW, *lines]).encode(), ImportOptions())

    row_numbers = sorted(result.row_number for result in [*preview.rows, *preview.errors])
    assert row_numbers == list(range(2, len(lines) + 3))
