"""Whose shift a line is. The user is Ana Souza, and March 2027 starts on a Monday."""

from itertools import pairwise

import pytest

from tests.scans.pages import read_proposals, read_shifts

SMALL_TEAM = "05/03 7h-19h Rui Melo\n06/03 7h-19h Ana Souza\n07/03 7h-19h Bia Prado"
COLLEAGUES = ("Rui Melo", "Bia Prado", "Caio Reis", "Lia Rocha", "Ivo Lima")
GROUPED = """
    Escala da UPA Sul
    Dr. Rui Melo
    02/03 diurno
    09/03 noturno
    Dra. Ana Souza
    04/03 diurno
    11/03 noturno
    Dra. Bia Prado
    06/03 diurno
    13/03 noturno
"""


@pytest.mark.parametrize(
    "heading",
    ["Oi pessoal, segue a escala", "Confiram seus plantões", "Escala\nLocal: Hospital Norte"],
)
def test_heading_does_not_make_a_roster_personal(heading):
    assert read_shifts(f"{heading}\n{SMALL_TEAM}") == ["2027-03-06 07:00-19:00"]


@pytest.mark.parametrize("heading", ["Confiram seus plantões", "Minha gente, segue a escala"])
def test_team_without_the_user_proposes_nothing(heading):
    lines = [f"0{day}/03 7h-19h {name}" for day, name in enumerate(COLLEAGUES, 1)]

    assert read_shifts("\n".join([heading, *lines])) == []


def test_first_person_heading_makes_the_names_hospitals():
    hospitals = ["Einstein", "Samaritano", "Oswaldo Cruz", "Mater Dei", "Sabará"]
    lines = [f"0{day}/03 7h-19h {name}" for day, name in enumerate(hospitals, 1)]

    proposals = read_proposals("\n".join(["Meus plantões", *lines]))

    assert [proposal.source_text for proposal in proposals] == hospitals


def test_name_heads_the_dates_under_it():
    assert read_shifts(GROUPED) == ["2027-03-04 07:00-19:00", "2027-03-11 19:00-07:00"]


def test_name_under_its_date_heads_nothing():
    page = "Escala\n05/03 diurno\nRui Melo\n06/03 diurno\nAna Souza\n07/03 diurno\nBia Prado"

    assert read_shifts(page) == ["2027-03-06 07:00-19:00"]


@pytest.mark.parametrize("cell", ["Rui Melo cobrindo Ana Souza", "Ana Souza -> Rui Melo"])
def test_covered_shift_is_the_substitutes(cell):
    page = f"Data     Noturno\n05/03    {cell}\n06/03    Bia Prado\n07/03    Caio Reis"

    assert read_shifts(page) == []
    assert read_shifts(page, name="Rui Melo") == ["2027-03-05 19:00-07:00"]


def build_table(last_header):
    return f"""
        Data     Horário    Plantonista    {last_header}
        05/03    19h-7h     Rui Melo       Ana Souza
        06/03    19h-7h     Ana Souza      Bia Prado
        07/03    19h-7h     Bia Prado
    """


@pytest.mark.parametrize("header", ["Coordenador", "Observações", "Folga"])
def test_name_in_an_annotation_column_has_no_shift(header):
    assert read_shifts(build_table(header)) == ["2027-03-06 19:00-07:00"]


def test_substitute_column_takes_the_shift():
    assert read_shifts(build_table("Substituto")) == ["2027-03-05 19:00-07:00"]


def test_end_date_is_not_another_shift():
    page = "Escala\n05/03 19h até 06/03 7h: Ana Souza\n06/03 19h até 07/03 7h: Rui Melo"

    assert read_shifts(page) == ["2027-03-05 19:00-07:00"]


def test_each_date_of_a_line_keeps_its_own_period():
    page = "Escala\nAna Souza: 05/03 SD, 09/03 SN\nRui Melo: 06/03 SN, 10/03 SD"

    assert read_shifts(page) == ["2027-03-05 07:00-19:00", "2027-03-09 19:00-07:00"]


def test_name_on_the_line_above_its_date_heads_nothing():
    rows = [
        f"         {first:13}{second}\n0{day}/03\n{'_' * 36}"
        for day, (first, second) in enumerate(pairwise(["Rui Melo", "Ana Souza", "Bia Prado"]), 5)
    ]
    page = "\n".join(["Data     Diurno       Noturno", "_" * 36, *rows])

    assert read_shifts(page) == ["2027-03-05 19:00-07:00", "2027-03-06 07:00-19:00"]


def test_code_p_takes_the_hours_of_its_row():
    page = """
        Escala de março de 2027
        Nome         Horário    1    2    3    4    5    6    7    8    9    10
        Rui Melo     7h-19h     P         P
        Ana Souza    19h-7h          P
    """
    assert read_shifts(page) == ["2027-03-02 19:00-07:00"]


def test_name_merged_over_rows_takes_the_marks_of_each():
    page = """
        Escala de março de 2027
        Nome         Turno      1    2    3    4    5    6    7    8    9    10
        _______________________________________________________________________
                     Manhã      X
        Ana Souza    Tarde
                     Noite                X
        _______________________________________________________________________
                     Manhã           X
        Rui Melo     Tarde      X
                     Noite      X
        _______________________________________________________________________
    """
    assert read_shifts(page) == ["2027-03-01 07:00-13:00", "2027-03-03 19:00-07:00"]


def test_date_of_another_year_is_dropped():
    assert len(read_shifts(f"Escala\n{SMALL_TEAM}\n03/03/2019 7h-19h Ana Souza")) == 1


def test_date_outside_a_ruled_table_is_dropped():
    rule = "_" * 32
    rows = [f"0{day}/03 | 7h-19h | {name}\n{rule}" for day, name in enumerate(COLLEAGUES, 1)]
    page = "\n".join(["Escala", rule, *rows, "", "        Ana Souza 7h-19h 22/03"])

    assert read_shifts(page) == []


@pytest.mark.parametrize(
    "page",
    [
        pytest.param("Escala UPA Sul\n05/03 7h-19h VAGO\n09/03 7h-19h VAGO", id="vacancies"),
        pytest.param("Escala\nMédico: Rui Melo\n05/03 7h-19h\n09/03 7h-19h", id="colleague"),
        pytest.param("Data     Horário    Médico\n05/03    7h-19h\n09/03    7h-19h", id="no names"),
        pytest.param("\n".join(f"{day}/03 7h-19h" for day in range(10, 31)), id="every day"),
        pytest.param("Escala de férias\n01/03 Ana Souza\n15/03 Rui Melo", id="vacations"),
        pytest.param(
            "Escala de março\n"
            + "\n".join(f"{week}ª semana    Noite    Ana Souza" for week in (1, 2, 3, 4)),
            id="rota without dates",
        ),
    ],
)
def test_schedule_without_a_shift_of_the_user_proposes_nothing(page):
    assert read_shifts(page) == []
