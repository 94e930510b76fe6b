"""Matrix cells that hold a length in hours or a mark. March 2027 starts on a Monday."""

import pytest

from tests.scans.pages import read_shifts

TABLE = """
    {title}
    _______________________________________________________________________
    Nome         CH     01  02  03  04  05  06  07  08  09  10  11  Total
    _______________________________________________________________________
    Rui Melo     24h    {cell:4}    {cell:4}        {cell:4}
    _______________________________________________________________________
    Ana Souza    24h    {indent}{cell}
    _______________________________________________________________________
"""


def build_table(cell, title="Escala de março de 2027", day=2):
    return TABLE.format(title=title, cell=cell, indent="    " * (day - 1))


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("24", "2027-03-02 07:00-07:00"),
        ("12", "2027-03-02"),
        ("6T", "2027-03-02 13:00-19:00"),
        ("N*", "2027-03-02 19:00-07:00"),
    ],
)
def test_cell_is_a_shift(cell, expected):
    assert read_shifts(build_table(cell)) == [expected]


def test_legend_gives_hours_to_a_duration():
    legend = "Legenda: 12 - plantão diurno 08:00 às 20:00"

    assert read_shifts(build_table("12"), legend) == ["2027-03-02 08:00-20:00"]


def test_total_is_not_a_shift():
    assert read_shifts(build_table("24", day=12)) == []


def test_workload_column_is_not_the_period_of_a_mark():
    assert read_shifts(build_table("X")) == ["2027-03-02"]


def test_duration_ignores_a_title_of_another_length():
    assert read_shifts(build_table("6", "Plantão noturno - março de 2027")) == ["2027-03-02"]


def test_mark_takes_the_title_of_its_own_table():
    page = build_table("X", "Plantão diurno") + build_table("X", "Plantão noturno", day=5)

    assert read_shifts(page) == ["2027-03-02 07:00-19:00", "2027-03-05 19:00-07:00"]
