import pytest

from provento.scans.shifts.names import match_names

USER_NAME = "Dra. Thaís Araújo de Souza"


@pytest.mark.parametrize(
    "written",
    [
        "THAIS ARAUJO DE SOUZA",
        "Dra. Thaís Souza",
        "Thaís Araújo",
        "Thaís S.",
        "T. Souza",
        "Thaís A. Souza",
        "Thaís",
        "Tais Sousa",
        "THAÍSSOUZA",
        "DRA.THAÍSS.",
        "Thaís Maria Araújo de Souza",
        "Dra. Souza",
    ],
)
def test_user_is_found_despite_titles_initials_case_and_accents(written):
    assert match_names(USER_NAME, [written, "Rui Melo"]) == {written}


@pytest.mark.parametrize(
    ("user_name", "colleague"),
    [
        ("Ana Souza", "Ana Lima"),
        ("Ana Souza", "Ana L."),
        ("Ana Souza", "B. Souza"),
        ("Ana Souza", "Ana Souza Lima"),
        ("Júlia Prado", "Júlio Prado"),
        ("Mariana Prado", "Marina Prado"),
        ("Ana Ferreira", "Ana Pereira"),
        ("Daniel Alves", "Daniela"),
        ("Rafael Melo", "Rafaela Melo"),
    ],
)
def test_colleague_with_a_similar_name_is_not_the_user(user_name, colleague):
    assert match_names(user_name, [user_name, user_name, colleague]) == {user_name}


@pytest.mark.parametrize(
    ("user_name", "written"),
    [
        ("Ana Souza", ["Ana", "Ana Lima"]),
        ("Ana Souza", ["Ana S.", "Ana Santos"]),
        ("Ana Souza", ["Ana Paula Souza", "Ana Clara Souza"]),
        ("Ana", ["Ana Souza", "Ana Lima"]),
        ("Ana Souza", ["Dr. Souza", "Rui Souza"]),
        ("Dr.", ["Ana Souza"]),
    ],
)
def test_ambiguous_name_matches_nobody(user_name, written):
    assert match_names(user_name, written) == set()


def test_chosen_spelling_settles_an_ambiguity():
    assert match_names("Ana S.", ["Ana S.", "Ana Santos"]) == {"Ana S."}


@pytest.mark.parametrize("misread", ["loão Brandão", "João Bramdão"])
def test_rare_misreading_of_the_name_is_accepted(misread):
    assert misread in match_names("João Brandão", ["João Brandão"] * 3 + [misread])


def test_frequent_near_spelling_is_another_person():
    written = ["Ana Moreira"] * 4 + ["Ana Moleira"] * 4

    assert match_names("Ana Moreira", written) == {"Ana Moreira"}


def test_name_may_add_one_middle_name_and_shorten_another():
    assert match_names("Ana Lima Dias", ["Ana P. L. Dias", "Rui Melo"]) == {"Ana P. L. Dias"}


@pytest.mark.parametrize(
    "written", [["Ana P. R. Dias"], ["Ana P. Lopes Dias"], ["Ana P. L. Dias", "Ana R. L. Dias"]]
)
def test_conflicting_or_ambiguous_middle_names_do_not_match(written):
    assert match_names("Ana Lima Dias", written) == set()
