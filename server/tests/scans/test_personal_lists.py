"""Lists and messages with one person's shifts. March 2027 starts on a Monday."""

from datetime import date

import pytest

from tests.scans.pages import read_proposals, read_shifts


@pytest.mark.parametrize(
    "line",
    [
        "05/03/2027    19:00 às 07:00    Hospital São Luís    R$ 1.250,00",
        "• sex 05 - Hospital São Luís - 19h - 07h - 1250",
        "sex 05 - 19h - 07h - Hospital São Luís - 1250",
        "5 de março, Hospital São Luís, das 19h até 7h, R$1250",
        "05/03    Hospital São Luís    19:00    07:00    1.250,00",
        "05-03 19:00-07:00 Hospital São Luís R$ 1.250",
        "05/03 SN Hospital São Luís 1.250",
        "Dia 5 noturno Hospital São Luís R$ 1.250",
        "05.03.27 Hospital São Luís 19h (12h) R$ 1.250",
        "sex 0519:00 às 07:00 Hospital São Luís R$ 1.250",
        "05/03 (sexta)\nHospital São Luís\n19h-7h R$ 1.250,00",
    ],
)
def test_fields_come_in_any_order_and_notation(line):
    [shift] = read_proposals(f"Seus plantões de março\n{line}")

    assert (shift.date, shift.start, shift.end) == (date(2027, 3, 5), "19:00", "07:00")
    assert (shift.source_text, shift.value_cents) == ("Hospital São Luís", 125_000)


def test_heading_names_the_source_of_the_lines_under_it():
    page = """
        UPA Leste:
        05/03 7h-19h
        06/03 7h-19h
        Hospital Norte:
        09/03 7h-19h
    """
    sources = [shift.source_text for shift in read_proposals(page)]

    assert sources == ["UPA Leste", "UPA Leste", "Hospital Norte"]


def test_line_lists_several_days():
    page = "Plantões de março\nNoturno: dias 3, 10 e 17"

    assert read_shifts(page) == [f"2027-03-{day:02} 19:00-07:00" for day in (3, 10, 17)]


def test_line_without_hours_has_none():
    page = "05/03 7h-19h UPA Leste\n06/03 UPA Leste\n07/03 7h-19h UPA Leste"

    assert read_shifts(page)[1] == "2027-03-06"


def test_adjacent_periods_merge_and_add_their_values():
    [shift] = read_proposals("05/03 7h-13h UPA Leste R$ 600\n05/03 13h-19h UPA Leste R$ 650")

    assert (shift.start, shift.end, shift.value_cents) == ("07:00", "19:00", 125_000)


def test_adjacent_periods_at_different_hospitals_stay_apart():
    assert len(read_shifts("05/03 7h-13h UPA Leste\n05/03 13h-19h Hospital Norte")) == 2


def test_list_of_another_physician_proposes_nothing():
    page = """
        Dr. Rui Melo
        Data     Horário    Local
        05/03    7h-19h     UPA Leste
        06/03    7h-19h     UPA Leste
    """
    assert read_shifts(page) == []
    assert len(read_shifts(page, name="Rui Melo")) == 2


@pytest.mark.parametrize(
    "page",
    [
        "",
        "Padaria Sol\nEmissão 24/01/2027 13:42\nAberto das 07:00 às 19:00",
        "Extrato\n05/03    Pix Hospital Norte    1.200,00\n06/03    Pix UPA Leste    900,00",
        "Visitas no Hospital Sul\n01/03  14h às 16h\n02/03  14h às 16h",
        "05/03 7h-19h Rui Melo\n06/03 7h-19h Bia Prado",
    ],
)
def test_other_documents_propose_nothing(page):
    assert read_shifts(page) == []


def test_omitted_year_is_the_nearest():
    shifts = read_shifts("30/12 7h-19h\n02/01 7h-19h", reference_date=date(2026, 12, 20))

    assert [shift[:10] for shift in shifts] == ["2026-12-30", "2027-01-02"]


def test_weekdays_choose_an_omitted_month():
    shifts = read_shifts("qui 01 7h-19h\nsex 09 7h-19h\nseg 12 7h-19h")

    assert [shift[:10] for shift in shifts] == ["2027-04-01", "2027-04-09", "2027-04-12"]


def test_date_that_contradicts_its_weekday_is_dropped():
    shifts = read_shifts("sex 05/03 7h-19h\nsex 16/03 19h-7h\nsáb 20/03 7h-19h")

    assert shifts == ["2027-03-05 07:00-19:00", "2027-03-20 07:00-19:00"]


def test_impossible_date_is_dropped():
    assert len(read_shifts("27/02 7h-19h\n28/02 7h-19h\n30/02 19h-7h")) == 2


def test_title_of_a_cooperative_is_not_the_owner():
    page = """
        Cooperativa Médica do Piauí
        Cooperado: Ana Souza
        Data     Unidade      Horário
        01/03    UPA Norte    07h-19h
        05/03    UPA Norte    19h-07h
    """

    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-05 19:00-07:00"]
