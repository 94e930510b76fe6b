"""CPF and CNPJ numbers, uppercase and without punctuation."""

import re
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from provento.schemas import Text

CPF_PATTERN = "[0-9]{11}"
CNPJ_PATTERN = "[0-9A-Z]{12}[0-9]{2}"


def _compute_check_digit(characters: str, max_weight: int) -> str:
    """Modulo 11, with weights that cycle from 2 to `max_weight`, starting at the right."""
    total = sum(
        (ord(character) - ord("0")) * (2 + index % (max_weight - 1))
        for index, character in enumerate(reversed(characters))
    )
    return str(total * 10 % 11 % 10)


def _has_valid_check_digits(tax_id: str, max_weight: int) -> bool:
    # A single repeated digit can satisfy the checksum, but is never issued.
    return len(set(tax_id)) > 1 and all(
        tax_id[index] == _compute_check_digit(tax_id[:index], max_weight) for index in (-2, -1)
    )


def is_valid_cpf(value: str) -> bool:
    return bool(re.fullmatch(CPF_PATTERN, value)) and _has_valid_check_digits(value, max_weight=11)


def is_valid_cnpj(value: str) -> bool:
    return bool(re.fullmatch(CNPJ_PATTERN, value)) and _has_valid_check_digits(value, max_weight=9)


def _validate_cpf(value: str) -> str:
    if not is_valid_cpf(value):
        raise PydanticCustomError("invalid_cpf", "Expected a CPF without punctuation")
    return value


def _validate_tax_id(value: str) -> str:
    if not (is_valid_cpf(value) or is_valid_cnpj(value)):
        raise PydanticCustomError("invalid_tax_id", "Expected a CPF or CNPJ without punctuation")
    return value


Cpf = Annotated[Text, AfterValidator(_validate_cpf)]
TaxId = Annotated[Text, AfterValidator(_validate_tax_id)]
