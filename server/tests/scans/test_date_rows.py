"""Rosters whose dates run down. March 2027 starts on a Monday."""

import pytest

from tests.scans.pages import read_proposals, read_shifts

ROSTER = """
    Secretaria de Saúde
    Hospital Bom Retiro
    Escala do Pronto Socorro - Março/2027
    Data     Diurno       Noturno
    01/03    Ana Souza    Bia Prado
    02/03    Ana Lima     Ana Souza
    03/03    Bia Prado    Ana Lima
"""


def test_period_comes_from_the_column_header():
    assert read_shifts(ROSTER) == ["2027-03-01 07:00-19:00", "2027-03-02 19:00-07:00"]


def test_source_is_the_hospital_and_not_its_department():
    assert {shift.source_text for shift in read_proposals(ROSTER)} == {"Hospital Bom Retiro"}


def test_roster_without_the_user_proposes_nothing():
    assert read_shifts(ROSTER, name="Ana Torres") == []


@pytest.mark.parametrize(
    "footer", ["Coordenadora: Ana Souza", "Ana Souza", "Atualizada em 04/03 por Ana Souza"]
)
def test_name_in_a_footer_is_not_a_shift(footer):
    assert read_shifts(f"{ROSTER}    {footer}") == read_shifts(ROSTER)


def test_table_continues_on_the_next_page():
    shifts = read_shifts(ROSTER, "04/03    Bia Prado    Ana Souza")

    assert shifts[-1] == "2027-03-04 19:00-07:00"


def test_hours_under_a_header_override_its_default():
    page = """
        Data     Manhã        Tarde
                 8h às 14h    14h às 20h
        01/03    Bia Prado    Ana Souza
        02/03    Ana Souza    Ana Souza
    """
    assert read_shifts(page) == ["2027-03-01 14:00-20:00", "2027-03-02 08:00-20:00"]


def test_dia_heads_both_the_dates_and_the_day_period():
    page = """
        Escala de março
        Dia    Dia          Noite
        1      Ana Souza    Bia Prado
        2      Bia Prado    Rui Melo
        3      Rui Melo     Ana Souza
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-03 19:00-07:00"]


def test_date_is_centered_on_its_names():
    page = """
        Data     Diurno       Noturno
                 Bia Prado    Rui Melo
        01/03    Rui Melo     Bia Prado
                 Ana Souza    Eva Reis
                 Eva Reis     Ana Souza
        02/03    Bia Prado    Rui Melo
                 Rui Melo     Bia Prado
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-02 19:00-07:00"]


def test_cell_merged_over_two_periods_is_one_shift():
    page = """
        | Data  |  Diurno   |  Noturno  |
        | 06/03 | Bia Prado | Rui Melo  |
        | 07/03 |       Ana Souza       |
    """
    assert read_shifts(page) == ["2027-03-07 07:00-07:00"]


def test_hours_beside_a_name_apply_to_that_name_only():
    page = """
        Data     Diurno                Noturno
        01/03    Ana Souza (7h-13h)    Bia Prado
        02/03    Bia Prado (7h-13h)    Ana Souza
    """
    assert read_shifts(page) == ["2027-03-01 07:00-13:00", "2027-03-02 19:00-07:00"]


def test_tables_side_by_side_keep_their_own_dates():
    page = """
        Data     Diurno       Data     Noturno
        01/03    Ana Souza    16/03    Bia Prado
        02/03    Bia Prado    17/03    Ana Souza
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-17 19:00-07:00"]


def test_date_heads_the_lines_of_a_message():
    page = """
        Sexta 05/03
        Diurno: Bia Prado
        Noturno: Rui Melo / Ana Souza
        Sábado 06/03
        Diurno: Ana Souza
        Noturno: Bia Prado
    """
    assert read_shifts(page) == ["2027-03-05 19:00-07:00", "2027-03-06 07:00-19:00"]


def test_names_head_columns_of_codes():
    page = """
        Data     Bia Prado    Ana Souza
        01/03    D            N
        02/03    N            F
        03/03                 D
    """
    assert read_shifts(page) == ["2027-03-01 19:00-07:00", "2027-03-03 07:00-19:00"]


@pytest.mark.parametrize("label", ["     ", "24/03"])
def test_missed_or_misread_date_is_restored_from_its_neighbors(label):
    page = f"""
        Data     Diurno       Noturno
        01/03    Bia Prado    Rui Melo
        02/03    Bia Prado    Rui Melo
        03/03    Bia Prado    Rui Melo
        {label}    Ana Souza    Rui Melo
        05/03    Bia Prado    Rui Melo
        06/03    Bia Prado    Rui Melo
        07/03    Bia Prado    Rui Melo
    """
    assert read_shifts(page) == ["2027-03-04 07:00-19:00"]


def test_day_off_beside_a_name_cancels_the_shift():
    page = """
        Data     Diurno                Noturno
        01/03    Ana Souza (férias)    Bia Prado
        02/03    Bia Prado             Ana Souza
    """
    assert read_shifts(page) == ["2027-03-02 19:00-07:00"]


def test_period_spans_numbered_columns():
    page = """
                          Diurno                            Noturno
        Data     Plantonista 1    Plantonista 2    Plantonista 1    Plantonista 2
        01/03    Bia Prado        Ana Souza        Rui Melo         Eva Reis
        02/03    Bia Prado        Eva Reis         Ana Souza        Rui Melo
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-02 19:00-07:00"]


def test_note_after_a_name_ends_only_that_shift():
    page = """
        Escala de março de 2027
        Data     Diurno       Noturno
        01/03    Rui Melo     Ana Souza (até 23h)
        02/03    Bia Prado    Rui Melo (até 23h) / Ana Souza
        03/03    Bia Prado    Rui Melo
    """

    assert read_shifts(page) == ["2027-03-01 19:00-23:00", "2027-03-02 19:00-07:00"]


def test_listed_days_take_the_period_of_their_column():
    page = """
        Escala de março de 2027
        Médico       Diurno        Noturno
        Rui Melo     01, 08, 15    02, 09, 16
        Ana Souza    03, 10, 17    04, 11, 18
    """

    assert read_shifts(page)[:2] == ["2027-03-03 07:00-19:00", "2027-03-04 19:00-07:00"]
