"""Parses the Portuguese and English words for a payment status and an entry type."""

import re
from collections.abc import Mapping

from provento.entries.schemas import EntryType
from provento.imports.errors import CellError
from provento.imports.text import extract_words

_RECEIVED = re.compile(
    r"(?:ja |foi )?(?:pag[oa]|recebid[oa]|recebi|quitad[oa]|depositad[oa]|creditad[oa]|caiu)"
    r"|sim|s|x|ok|pg|pgo|1|verdadeiro|liquidad[oa]|paid|received|settled|done|yes|y|true"
    r"|[✓✔✅☑]"
)
_OPEN = re.compile(
    r"(?:ainda )?(?:nao|not)(?: pag[oa]| recebid[oa]| recebi| paid| received| yet)?"
    r"|(?:em )?(?:abert[oa]|atraso)|a (?:receber|pagar|vencer)|aguardando(?: pagamento)?"
    r"|pendente|atrasad[oa]|vencid[oa]|previst[oa]|falta|n|0|falso"
    r"|no|unpaid|pending|open|due|overdue|late|expected|to receive|false|[☐❌]"
)
_ENTRY_TYPES: dict[EntryType, re.Pattern[str]] = {
    "shift": re.compile(
        r"(?:plantao|plantoes|sobreaviso|diurno|noturno|shift|on call)\b"
        # A cash book tells only income from expenses, so its income has the default type.
        r"|(?:receita|entrada|credito|income)$"
    ),
    "procedure": re.compile(
        r"(?:procedimento|cirurgia|consulta|exame|parto|anestesia|procedure|surgery)s?\b"
    ),
    "salary": re.compile(r"(?:salario|fixo|clt|bolsa|salary|wages?)\b"),
    "occasional": re.compile(r"(?:avuls[oa]|eventual|extra|outros?|aula|occasional|other)\b"),
}
# A regular shift is also called `fixo`, and an additional one `extra` or `avulso`.
_SHIFT_QUALIFIER = re.compile(r"fixo|extra|avuls[oa]|eventual")
_EXPENSE = re.compile(r"(?:despesa|saida|debito|gasto|custo|expense)s?\b")
_EMPTY_PLACEHOLDER = re.compile(r"(?:R\$)?[\s\u2013\u2014-]*")


def is_blank(text: str) -> bool:
    """Return whether `text` is empty or a dash, which accounting formats show for zero."""
    return _EMPTY_PLACEHOLDER.fullmatch(text) is not None


def parse_status(text: str, custom_statuses: Mapping[str, bool]) -> bool:
    """Return whether `text` means received. `custom_statuses` is keyed by `extract_words`."""
    words = extract_words(text)
    if _RECEIVED.fullmatch(words):
        return True
    if _OPEN.fullmatch(words):
        return False
    if words in custom_statuses:
        return custom_statuses[words]
    raise CellError("unknown_status")


def is_open_status(text: str) -> bool:
    return _OPEN.fullmatch(extract_words(text)) is not None


def is_expense_type(text: str) -> bool:
    return _EXPENSE.match(extract_words(text)) is not None


def parse_entry_type(text: str, has_times: bool = False) -> EntryType:
    words = extract_words(text)
    if has_times and _SHIFT_QUALIFIER.fullmatch(words):
        return "shift"
    for entry_type, pattern in _ENTRY_TYPES.items():
        if pattern.match(words):
            return entry_type
    raise CellError("unknown_type")
