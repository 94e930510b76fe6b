"""Rosters whose dates run across. March 2027 starts on a Monday."""

import pytest

from tests.scans.pages import read_shifts

MATRIX = """
    Escala de março de 2027
    Nome         {header}
                 S   T   Q   Q   S   S   D   S   T   Q   Q   S
    Ana Lima     D       N       D               D
    Ana Souza    N       F   MT      P                   X9  D     72
    {legend}
"""
HEADER = "01  02  03  04  05  06  07  08  09  10  11  12    CH"
MATRIX_SHIFTS = [
    "2027-03-01 19:00-07:00",
    "2027-03-04 07:00-19:00",
    "2027-03-06 07:00-07:00",
    "2027-03-12 07:00-19:00",
]


def test_matrix_codes_have_default_hours():
    assert read_shifts(MATRIX.format(header=HEADER, legend="")) == MATRIX_SHIFTS


@pytest.mark.parametrize(
    "header",
    [
        HEADER.replace("01", "  "),
        HEADER.replace("04", "  "),
        HEADER.replace("06", "26"),
        HEADER.replace("02  03", "      "),
    ],
)
def test_matrix_survives_missed_and_misread_day_numbers(header):
    assert read_shifts(MATRIX.format(header=header, legend="")) == MATRIX_SHIFTS


def test_legend_overrides_codes_and_adds_others():
    legend = "Legenda: N = 20h às 8h    X9 = Reforço (10h-22h)"

    shifts = read_shifts(MATRIX.format(header=HEADER, legend=legend))

    assert {"2027-03-01 20:00-08:00", "2027-03-11 10:00-22:00"} <= set(shifts)


def test_matrix_passes_into_the_next_month():
    page = """
        Escala de março de 2027
        Nome         23  24  25  26  27  28  29  30  31  01  02
        Bia Prado    D                               N
        Ana Souza        D                                   N
    """
    assert read_shifts(page) == ["2027-03-24 07:00-19:00", "2027-04-02 19:00-07:00"]


def test_mark_takes_the_hours_of_its_row():
    page = """
        Escala de março de 2027
        Nome         Horário    01  02  03  04  05  06  07  08  09  10
        Bia Prado    07-19h     X       X
        Ana Souza    19-07h         X
    """
    assert read_shifts(page) == ["2027-03-02 19:00-07:00"]


@pytest.mark.parametrize("alignment", ["<", "^", ">"])
def test_day_number_may_sit_anywhere_in_its_calendar_cell(alignment):
    def format_days(*days):
        return "".join(f"{day:{alignment}14}  " for day in days)

    page = f"""
        Escala de março de 2027
        {format_days(1, 2, 3)}
        D: Ana Souza    D: Bia Prado    D: Rui Melo
        N: Rui Melo     N: Rui Melo     N: Ana Souza
        {format_days(8, 9, 10)}
        D: Bia Prado    D: Ana Souza    D: Rui Melo
        N: Rui Melo     N: Ana Souza    N: Bia Prado
    """
    assert read_shifts(page) == [
        "2027-03-01 07:00-19:00",
        "2027-03-03 19:00-07:00",
        "2027-03-09 07:00-07:00",
    ]


def test_first_week_may_show_the_previous_month():
    page = """
        Escala de abril de 2027
        30              31              1
        N: Bia Prado    N: Ana Souza    N: Ana Souza
        6               7               8
        N: Ana Souza    N: Bia Prado    N: Rui Melo
    """
    assert [shift[:10] for shift in read_shifts(page)] == ["2027-03-31", "2027-04-01", "2027-04-06"]


@pytest.mark.parametrize("label", ["T", " "])
def test_row_label_gives_the_period_even_where_ocr_missed_it(label):
    page = f"""
        Escala de março de 2027
             01           02           03
        M    Ana Souza    Bia Prado    Rui Melo
        T    Ana Souza    Rui Melo     Bia Prado
        N    Rui Melo     Bia Prado    Rui Melo
             08           09           10
        M    Bia Prado    Bia Prado    Rui Melo
        {label}    Rui Melo     Ana Souza    Bia Prado
        N    Rui Melo     Bia Prado    Rui Melo
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-09 13:00-19:00"]


def test_rules_delimit_merged_period_cells_of_unequal_height():
    page = """
        Turno    1/mar        8/mar        15/mar
        _____________________________________________
                 Bia Prado    Rui Melo     Eva Reis
                 Rui Melo     Eva Reis     Bia Prado
        Manhã    Eva Reis     Bia Prado    Rui Melo
                 Ana Lima     Ana Lima     Ana Lima
                 Ana Souza    Rui Melo     Eva Reis
        _____________________________________________
        Noite    Bia Prado    Ana Souza    Rui Melo
        _____________________________________________
    """
    assert read_shifts(page) == ["2027-03-01 07:00-13:00", "2027-03-08 19:00-07:00"]


def test_roster_without_periods_gives_shifts_without_hours():
    page = """
        Escala de março de 2027
        01           02           03
        Bia Prado    Ana Souza    Rui Melo
    """
    assert read_shifts(page) == ["2027-03-02"]


def test_period_spelled_downward_is_one_label():
    page = """
             1/mar        8/mar        15/mar
        _________________________________________
        N    Ana Souza    Rui Melo     Eva Reis
        O
        I
        T    Bia Prado    Ana Souza    Rui Melo
        E
        _________________________________________
    """
    assert read_shifts(page) == ["2027-03-01 19:00-07:00", "2027-03-08 19:00-07:00"]


def test_dia_beside_names_is_the_day_period():
    page = """
                 1/mar        8/mar        15/mar
        Dia      Ana Souza    Rui Melo     Eva Reis
        Noite    Bia Prado    Ana Souza    Rui Melo
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-08 19:00-07:00"]


def test_durations_in_neighboring_days_are_not_a_range():
    page = """
        Escala de março de 2027
        01                 02                 03
        Ana Souza 12h D    Rui Melo 12h D     Bia Prado 12h D
    """

    assert read_shifts(page) == ["2027-03-01 07:00-19:00"]


def test_last_period_of_a_calendar_cell_covers_its_second_line():
    page = """
        Escala de março de 2027
        ___________________________________________________
        01               02               03
        D: Rui Melo      D: Bia Prado     D: Ana Souza
        N: Bia Prado     N: Rui Melo      N: Rui Melo
        Ana Souza        Caio Reis        Bia Prado
        ___________________________________________________
    """

    assert read_shifts(page) == ["2027-03-01 19:00-07:00", "2027-03-03 07:00-19:00"]
