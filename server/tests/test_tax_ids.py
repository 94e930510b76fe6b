import pytest

from provento.tax_ids import is_valid_cnpj, is_valid_cpf


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("52998224725", True),
        ("01234567890", True),
        ("52998224724", False),
        ("11111111111", False),
        ("529.982.247-25", False),
    ],
)
def test_cpf(value, expected):
    assert is_valid_cpf(value) is expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("12ABC34501DE35", True),
        ("11222333000181", True),
        ("12ABC34501DE00", False),
        ("00000000000000", False),
    ],
)
def test_cnpj(value, expected):
    assert is_valid_cnpj(value) is expected
