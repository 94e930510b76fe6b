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


def test_sheet_name_is_the_source_unless_it_is_a_month_or_a_default(preview_xlsx):
    rows = [["Data", "Valor"], ["05/01/2026", 900]]

    preview = preview_xlsx({"Santa Clara": rows, "Janeiro": rows, "Planilha1": rows})

    assert [row.source for row in preview.rows] == ["Santa Clara", "", ""]
