import pytest

HEADER = ["Data", "Local", "Valor"]
JANUARY_ROW = ["05/01/2026", "UPA", 1200]
FEBRUARY_ROW = ["06/02/2026", "UPA", 800]
MONTH_SHEETS = {"Jan": [HEADER, JANUARY_ROW], "Fev": [HEADER, FEBRUARY_ROW]}


def get_amounts(preview):
    return [row.gross_cents for row in preview.rows]


@pytest.mark.parametrize("name", ["Resumo", "Total 2026", "Summary"])
def test_summary_sheet_is_left_out(preview_xlsx, name):
    summary = [["Mês", "Total"], ["01/01/2026", 1200], ["01/02/2026", 800]]

    preview = preview_xlsx({name: summary, **MONTH_SHEETS})

    assert get_amounts(preview) == [120000, 80000]
    assert [layout.sheet_names for layout in preview.layouts if not layout.is_read] == [[name]]


def test_summary_sheet_is_read_when_no_other_has_records(preview_xlsx):
    preview = preview_xlsx(
        {"Resumo": [HEADER, JANUARY_ROW], "Tabela": [["Hospital", "Valor"], ["UPA", 1200]]}
    )

    assert get_amounts(preview) == [120000]


def test_source_whose_name_starts_with_total_is_read(preview_xlsx):
    preview = preview_xlsx(
        {**MONTH_SHEETS, "Total Saúde": [["Data", "Valor"], ["07/02/2026", 500]]}
    )

    assert get_amounts(preview) == [120000, 80000, 50000]


@pytest.mark.parametrize("names", [("Todos", "Jan", "Fev"), ("Jan", "Fev", "Todos")])
def test_rows_copied_to_another_sheet_are_read_once(preview_xlsx, names):
    sheets = {**MONTH_SHEETS, "Todos": [HEADER, JANUARY_ROW, FEBRUARY_ROW]}

    preview = preview_xlsx({name: sheets[name] for name in names})

    assert get_amounts(preview) == [120000, 80000]


def test_sheet_that_repeats_only_some_rows_is_read(preview_xlsx):
    preview = preview_xlsx(
        {
            "Jan": [HEADER, JANUARY_ROW, ["09/01/2026", "UPA", 500]],
            "Fev": [HEADER, JANUARY_ROW, FEBRUARY_ROW],
        }
    )

    assert get_amounts(preview) == [120000, 50000, 120000, 80000]


@pytest.mark.parametrize(
    ("names", "date_text"),
    [(("Jan 2026", "Fev 2026"), "5"), (("2025", "2026"), "05/01"), (("UPA", "HSC"), "05/01/2026")],
)
def test_equal_rows_that_the_sheet_name_completes_are_all_read(preview_xlsx, names, date_text):
    preview = preview_xlsx({name: [["Data", "Valor"], [date_text, 900]] for name in names})

    assert get_amounts(preview) == [90000, 90000]


def test_outdated_copy_is_left_out_rather_than_the_originals(preview_xlsx):
    preview = preview_xlsx(
        {
            "Todos": [HEADER, JANUARY_ROW, JANUARY_ROW, FEBRUARY_ROW],
            "Jan": [HEADER, JANUARY_ROW, JANUARY_ROW],
            "Fev": [HEADER, FEBRUARY_ROW, ["09/02/2026", "UPA", 500]],
        }
    )

    assert get_amounts(preview) == [120000, 120000, 80000, 50000]


def test_sheets_with_the_same_dated_title_are_not_copies(preview_xlsx):
    rows = [["Dra. Ana", "Atualizado em:", "05/03/2026"], HEADER, [5, "UPA", 900]]

    assert get_amounts(preview_xlsx({"Jan 2026": rows, "Fev 2026": rows})) == [90000, 90000]
