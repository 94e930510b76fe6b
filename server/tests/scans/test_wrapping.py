from tests.scans.pages import read_proposals, read_shifts


def test_surname_on_a_second_line_stays_with_its_first_name():
    page = """
        Escala de março de 2027
        1              2              3
        D: Dra. Ana    D: Dra. Ana    D: Dr. Rui
        Lima           Souza          Melo
        N: Dr. Rui     N: Dr. Rui     N: Dra. Bia
        Melo           Melo           Prado
    """
    assert read_shifts(page) == ["2027-03-02 07:00-19:00"]


def test_second_first_name_in_a_cell_is_another_person():
    page = """
        Data     Diurno    Noturno
        01/03    Bia       Rui
                 Ana       Eva
        02/03    Ana       Eva
                 Rui       Bia
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-02 07:00-19:00"]


def test_period_in_parentheses_belongs_to_the_name_above():
    page = """
        Escala de março de 2027
        1                2                3
        Ana Souza        Rui Melo (D)     Rui Melo (D)
        (D)              Bia Prado (N)    Ana Souza (N)
        Rui Melo (N)
    """
    assert read_shifts(page) == ["2027-03-01 07:00-19:00", "2027-03-03 19:00-07:00"]


def test_hours_and_hospital_wrap_in_a_chat_bubble():
    page = """
        05/03 UPA Leste 06:00 às
        18:00 R$ 900
        06/03 Hospital Municipal
        Vila Nova 18:00-06:00
    """
    assert [(shift.start, shift.end, shift.source_text) for shift in read_proposals(page)] == [
        ("06:00", "18:00", "UPA Leste"),
        ("18:00", "06:00", "Hospital Municipal Vila Nova"),
    ]
