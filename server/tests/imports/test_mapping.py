import pytest

from provento.imports.errors import SpreadsheetError


def get_fields(preview):
    return [column.field for column in preview.layouts[0].columns]


@pytest.mark.parametrize(
    ("header", "row", "expected_fields"),
    [
        (
            "Data do plantão;Fonte pagadora;Valor bruto (R$);Vencimento;Data do pagamento",
            "05/01/2026;UPA;900;10/02/2026;11/02/2026",
            ["date", "source", "gross", "dueDate", "receivedDate"],
        ),
        (
            "Date;Payer;Type;Amount;Paid;Colleague;Payout;Notes",
            "2026-01-05;UPA;Shift;900;yes;Ana;300;ICU",
            ["date", "source", "type", "gross", "status", "colleague", "payout", "note"],
        ),
        (
            "Dia;Data;Plantão;Valor/hora;Valor;Pagamento",
            "seg;05/01/2026;7h-19h;75;900;Pix",
            [None, "date", "timeRange", None, "gross", None],
        ),
        (
            "Dia;Plantão;Valor;Pagamento",
            "05/01/2026;UPA;900;pago",
            ["date", "source", "gross", "status"],
        ),
        (
            "Data;Valor/hora;Valor líquido;Vlr. pago ao colega;Total;Pagamento previsto",
            "05/01/2026;75;850;300;900;10/02/2026",
            ["date", None, None, "payout", "gross", "dueDate"],
        ),
        ("Date;Gross pay;Payment due", "2026-01-05;900;2026-02-05", ["date", "gross", "dueDate"]),
        ("Data;Valor líquido", "05/01/2026;850", ["date", "gross"]),
        ("Data;R$/h;Valor do ISS", "05/01/2026;125;450", ["date", None, None]),
        ("Data;Qtd;Valor;Total", "05/01/2026;3;150;450", ["date", None, None, "gross"]),
        ("Data;Horas;Valor;Total", "05/01/2026;12;900;2700", ["date", None, "gross", None]),
        ("Data;Valor;Adicional;Total", "05/01/2026;900;180;1080", ["date", None, None, "gross"]),
        ("Data;Santa Clara;UPA", "05/01/2026;1200;900", ["date", None, None]),
        (
            "Data NF;Dia;Prev. pgto;Dt. receb.",
            "31/01/2026;05/01/2026;10/02/2026;11/02/2026",
            [None, "date", "dueDate", "receivedDate"],
        ),
        ("Data;Total acumulado;R$", "05/01/2026;2100;900", ["date", None, "gross"]),
        ("Data;Valor;Pagamento pendente?", "05/01/2026;900;sim", ["date", "gross", None]),
        ("Data;Valor;Status NF;Pgto", "05/01/2026;900;ok;não", ["date", "gross", None, "status"]),
        ("Data;Valor;Pagamento do repasse", "05/01/2026;900;10/02/2026", ["date", "gross", None]),
        ("Data;Valor;Pago/Pendente", "05/01/2026;900;pago", ["date", "gross", "status"]),
        (
            "Data;Valor;Colega;Valor pago",
            "05/01/2026;900;Ana;900",
            ["date", "gross", "colleague", None],
        ),
        ("Data;Valor recebido", "05/01/2026;900", ["date", "gross"]),
        (
            "Data;Honorário;Auxiliar;Valor auxiliar",
            "05/01/2026;5000;Dr. Rui;1500",
            ["date", "gross", "colleague", "payout"],
        ),
        ("Data;Início;Valor", "05/01/2026;07:00;900", ["date", None, "gross"]),
        ("Fecha;Centro;Importe", "05/01/2026;UPA;900", ["date", "source", "gross"]),
    ],
)
def test_suggests_fields_from_headers_and_cells(preview_csv, header, row, expected_fields):
    assert get_fields(preview_csv(header, row)) == expected_fields


def test_file_without_a_header_keeps_its_first_row(preview_csv):
    preview = preview_csv("05/01/2026;UPA;7-19;900", "06/01/2026;UPA;19-7;950")

    assert [row.gross_cents for row in preview.rows] == [90000, 95000]


def test_expense_sheet_is_not_read_as_income(preview_xlsx):
    rows = [["Data", "Valor"], ["05/01/2026", 900]]

    preview = preview_xlsx({"UPA": rows, "Despesas 2026": rows})

    assert [layout.is_read for layout in preview.layouts] == [True, False]


def test_mapping_option_replaces_the_suggestion(preview_csv):
    preview = preview_csv(
        "Data;Local;Valor;Líquido",
        "05/01/2026;UPA;900;850",
        mappings=[["date", "source", None, "gross"]],
    )

    assert preview.rows[0].gross_cents == 85000


@pytest.mark.parametrize("mappings", [[], [["date"]], [["date", "gross", "gross"]]])
def test_refuses_a_mapping_that_does_not_fit_the_file(preview_csv, mappings):
    with pytest.raises(SpreadsheetError, match="spreadsheet_invalid_mapping"):
        preview_csv("Data;Local;Valor", "05/01/2026;UPA;900", mappings=mappings)
