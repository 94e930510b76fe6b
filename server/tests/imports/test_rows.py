from datetime import date

import pytest


@pytest.fixture
def preview_row(preview_csv):
    """Preview one row that has the given fields after a date, a source and a gross of 1200."""

    def preview(**cells):
        return preview_csv(
            "Data;Local;Valor" + ";" * len(cells),
            ";".join(["05/01/2026", "UPA", "1200", *cells.values()]),
            mappings=[["date", "source", "gross", *cells]],
        )

    return preview


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"status": "Pago."}, (True, None, None)),
        ({"status": "não recebido"}, (False, None, None)),
        ({"status": "1.200,00"}, (True, None, None)),
        ({"status": "pago em 10/02"}, (True, date(2026, 2, 10), None)),
        ({"receivedDate": "aguardando"}, (False, None, None)),
        ({"receivedDate": "10/02/2026"}, (True, date(2026, 2, 10), None)),
        ({"status": "pendente", "receivedDate": "10/02/2026"}, (False, None, date(2026, 2, 10))),
    ],
)
def test_reads_payment_status(preview_row, cells, expected):
    [row] = preview_row(**cells).rows

    assert (row.is_received, row.received_date, row.due_date) == expected


@pytest.mark.parametrize(("payout", "expected"), [("300", 30000), ("12,5%", 15000), ("0", None)])
def test_reads_payout(preview_row, payout, expected):
    assert preview_row(payout=payout).rows[0].payout_cents == expected


def test_end_with_a_date_gives_a_36_hour_shift(preview_row):
    [row] = preview_row(start="05/01/2026 07:00", end="06/01/2026 19:00").rows

    assert (row.start, row.end, row.end_day_offset) == ("07:00", "19:00", 1)


def test_start_with_a_date_is_also_the_service_date(preview_csv):
    [row] = preview_csv("Início;Término;Valor", "05/01/2026 19:00;06/01/2026 07:00;900").rows

    assert (row.date, row.start, row.end) == (date(2026, 1, 5), "19:00", "07:00")


@pytest.mark.parametrize(("header", "expected"), [("% repasse", 60000), ("Repasse 5%", 5000)])
def test_header_gives_the_unit_of_a_payout(preview_csv, header, expected):
    [row] = preview_csv(f"Data;Valor;{header}", "05/01/2026;1200;50").rows

    assert row.payout_cents == expected


def test_fraction_below_a_percent_header_is_reported(preview_csv):
    [error] = preview_csv("Data;Valor;Repasse (%)", "05/01/2026;1200;0,5").errors

    assert error.field == "payout"


@pytest.mark.parametrize(("time_range", "expected"), [("7-19", "shift"), ("", "salary")])
def test_fixed_work_with_times_is_a_shift(preview_row, time_range, expected):
    assert preview_row(timeRange=time_range, type="Fixo").rows[0].type == expected


def test_only_shifts_have_times(preview_row):
    [row] = preview_row(type="Cirurgia", start="07:00").rows

    assert (row.type, row.start) == ("procedure", None)


@pytest.mark.parametrize(
    ("cells", "expected_field", "expected_code"),
    [
        ({"start": "07:00"}, "end", "missing_value"),
        ({"timeRange": "manhã"}, "timeRange", "invalid_time"),
        ({"type": "UTI"}, "type", "unknown_type"),
        ({"status": "600"}, "status", "unknown_status"),
        ({"dueDate": "30/02/2026"}, "dueDate", "invalid_date"),
        ({"payout": "1200,01"}, "payout", "payout_exceeds_gross"),
        ({"colleague": "a" * 81}, "colleague", "text_too_long"),
        ({"note": "a" * 2001}, "note", "text_too_long"),
    ],
)
def test_error_names_the_field_and_cause(preview_row, cells, expected_field, expected_code):
    [error] = preview_row(**cells).errors

    assert (error.row_number, error.field, error.code) == (2, expected_field, expected_code)


def test_unquoted_decimal_comma_is_reported(preview_csv):
    preview = preview_csv("Data,Local,Valor", "05/01/2026,UPA,900", "06/01/2026,UPA,1200,50")

    assert [error.code for error in preview.errors] == ["extra_cells"]


def test_section_captions_are_the_sources(preview_csv):
    preview = preview_csv("Santa Clara", "Data;Valor", "05/01/2026;900", "UPA", "06/01/2026;900")

    assert [row.source for row in preview.rows] == ["Santa Clara", "UPA"]


def test_single_title_is_not_a_source(preview_csv):
    assert preview_csv("Meus plantões", "Data;Valor", "05/01/2026;900").rows[0].source == ""


def test_sheet_name_is_the_source_unless_it_is_a_month_or_a_default(preview_xlsx):
    rows = [["Data", "Valor"], ["05/01/2026", 900]]

    preview = preview_xlsx({"Santa Clara": rows, "Janeiro": rows, "Planilha1": rows})

    assert [row.source for row in preview.rows] == ["Santa Clara", "", ""]


@pytest.mark.parametrize(("amount", "expected"), [("900,00", True), ("0,00", False), ("", False)])
def test_received_amount_gives_the_status(preview_csv, amount, expected):
    preview = preview_csv(
        "Data;Valor;Valor recebido", f"05/01/2026;900;{amount}", "06/01/2026;800;800"
    )

    assert (preview.rows[0].has_status, preview.rows[0].is_received) == (True, expected)


def test_partly_received_amount_is_a_question(preview_csv):
    preview = preview_csv("Data;Valor;Valor recebido;Pago em", "05/01/2026;900;400;10/02/2026")

    assert preview.questions.unknown_statuses == ["400"]


def test_expenses_in_a_cash_book_are_row_errors(preview_csv):
    preview = preview_csv(
        "Data;Tipo;Valor", "05/01/2026;Receita;900", "06/01/2026;Despesa;80", "07/01/2026;Saída;50"
    )

    assert [row.gross_cents for row in preview.rows] == [90000]
    assert [error.code for error in preview.errors] == ["unknown_type"] * 2


def test_procedure_cell_gives_the_type(preview_csv):
    preview = preview_csv("Data;Procedimento;Valor", "05/01/2026;Cesárea;900", "06/01/2026;;800")

    assert [row.type for row in preview.rows] == ["procedure", "shift"]
