import io
import zipfile
from contextlib import suppress
from datetime import date, datetime, time

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from provento.imports.errors import SpreadsheetError
from provento.imports.sheets import read_sheets


def read_cells(data):
    return [row.cells for sheet in read_sheets(data) for row in sheet.rows]


def build_zip(content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_decodes_csv(encoding):
    data = "Data;Local\r\n05/01/2026;UPA Conceição".encode(encoding)

    assert read_cells(data) == [["Data", "Local"], ["05/01/2026", "UPA Conceição"]]


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_decimal_commas_are_not_taken_for_the_delimiter(delimiter):
    text = "Plantões, 2026\nData;Local;Valor\n5/1/26;UPA;900,50\n6/1/26;UPA;1,5"

    assert read_cells(text.replace(";", delimiter).encode())[2] == ["5/1/26", "UPA", "900,50"]


def test_row_numbers_count_empty_rows_but_not_line_breaks_in_cells():
    [sheet] = read_sheets(b'a;b\n\n"first\nsecond";c\nd;e')

    assert [row.number for row in sheet.rows] == [1, 3, 4]


def test_unclosed_quote_affects_only_its_row():
    [sheet] = read_sheets(b'a;b\n"c;d\ne;f')

    assert [row.has_invalid_quotes for row in sheet.rows] == [False, True, False]


def test_typed_cells_are_read_by_value(preview_xlsx):
    rows = [
        ["Data", "Início", "Fim", "Valor", "Repasse"],
        [date(2026, 1, 5), time(19), time(0), 2500 / 3, 0.25],
    ]

    [row] = preview_xlsx({"UPA": rows}, number_formats={"E2": "0%"}).rows

    assert (row.date, row.start, row.end) == (date(2026, 1, 5), "19:00", "00:00")
    assert (row.gross_cents, row.payout_cents) == (83333, 20833)


def test_typed_time_rounds_to_the_minute(preview_xlsx):
    start = datetime.fromisoformat("2026-01-05 18:59:59.997")

    [row] = preview_xlsx({"UPA": [["Início", "Fim", "Valor"], [start, time(7), 900]]}).rows

    assert row.start == "19:00"


def test_date_formatted_as_a_month_is_a_heading(preview_xlsx):
    rows = [[date(2026, 3, 1)], ["Dia", "Valor"], [5, 900]]

    [row] = preview_xlsx({"UPA": rows}, number_formats={"A1": "[$-416]mmm\\-yy;@"}).rows

    assert row.date == date(2026, 3, 5)


def test_merged_cell_applies_to_the_rows_that_it_spans(preview_xlsx):
    rows = [["Data", "Valor", "Pago"], ["05/01/2026", 900, "sim"], [None, 950], ["06/01/2026", 900]]

    preview = preview_xlsx({"UPA": rows}, merged_ranges=["A2:A3", "C2:C3"])

    assert [(row.date.day, row.is_received) for row in preview.rows] == [
        (5, True),
        (5, True),
        (6, False),
    ]


def test_merged_amount_is_counted_once(preview_xlsx):
    rows = [["Data", "Valor"], ["05/01/2026", 1800], ["06/01/2026"]]

    preview = preview_xlsx({"UPA": rows}, merged_ranges=["B2:B3"])

    assert [(error.row_number, error.field) for error in preview.errors] == [(3, "gross")]


@pytest.mark.parametrize(
    ("build_data", "expected_code"),
    [
        (lambda: b"a" * (5 * 1024 * 1024 + 1), "spreadsheet_too_large"),
        (lambda: build_zip(bytes(50 * 1024 * 1024 + 1)), "spreadsheet_too_large"),
        (lambda: b"a;b\n" * 30_000, "spreadsheet_too_many_rows"),
        (lambda: build_zip(b"<row><c><v>1</v></c></row>" * 30_000), "spreadsheet_too_many_rows"),
        (lambda: b"a;" * 101, "spreadsheet_too_many_columns"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "spreadsheet_legacy_format"),
        (lambda: build_zip(b"<worksheet/>"), "spreadsheet_damaged"),
        (lambda: b"PK\x03\x04truncated", "spreadsheet_damaged"),
        (lambda: bytes(range(255)) * 9, "spreadsheet_unsupported"),
    ],
)
def test_refuses_file(build_data, expected_code):
    with pytest.raises(SpreadsheetError, match=expected_code):
        read_sheets(build_data())


@seed(1)
@given(st.binary() | st.text(';,"\r\n\x00 a1').map(str.encode))
def test_any_bytes_give_non_empty_rows_or_a_spreadsheet_error(data):
    with suppress(SpreadsheetError):
        assert all(any(cells) for cells in read_cells(data))
