"""Recognizes Portuguese and English column headers."""

import re
from enum import IntEnum
from typing import Literal

from provento.imports.text import extract_words

ColumnField = Literal[
    "date",
    "source",
    "gross",
    "start",
    "end",
    "timeRange",
    "type",
    "dueDate",
    "status",
    "receivedDate",
    "colleague",
    "payout",
    "note",
]


class HeaderMatch(IntEnum):
    NONE = 0
    PARTIAL = 1
    """The header starts with a field's name, or is a word that can also name other things."""
    EXACT = 2


# Per field: the headers that name it, then those that name it only if the cells agree.
_VOCABULARY: dict[ColumnField, tuple[str, str]] = {
    "date": (
        "data|date|dt|data plantao|dia plantao|data servico|service date|shift date",
        "dia|day|quando|competencia",
    ),
    "source": (
        "local|hospital|fonte|fonte pagadora|pagador|instituicao|clinica|empresa|contratante"
        "|estabelecimento|source|payer|employer|location|workplace|facility|clinic",
        "unidade|lugar|onde|cliente|convenio|servico|origem|plantao|place|site|client|where",
    ),
    "gross": (
        "valor|valor bruto|bruto|valor plantao|valor total|honorarios?|remuneracao"
        "|amount|value|gross|gross amount|fee",
        "vlr?|total|preco|quanto|ganhos?|receita|r$|pay|payment|price|income|earnings|pagamento",
    ),
    "start": (
        "(?:(?:hora|horario|h) )?(?:inicio|entrada|inicial)|start|start time|time in",
        "de|das|comeco|chegada|from|in|begin",
    ),
    "end": (
        "(?:(?:hora|horario|h) )?(?:fim|termino|saida|final)|end|end time|time out",
        "ate|as|to|out|finish",
    ),
    "timeRange": ("horarios?|time range", "horas?|turno|periodo|plantao|time|hours|shift|schedule"),
    "type": ("tipo (?:renda|receita|lancamento)", "tipo|categoria|atividade|type|kind|category"),
    "dueDate": (
        "(?:data )?(?:vencimento|venc|prevista|previsao)(?: pagamento| recebimento)?|due|due date",
        "prazo|vence|previsto|receber em|a receber em|expected|deadline",
    ),
    "status": (
        "pago|paga|recebido|recebida|recebi|quitado|situacao|status|paid|received",
        "pagamento|recebimento|pg|pgto|pagou|caiu|ok|ja|foi|payment",
    ),
    "receivedDate": (
        "(?:data|dia|dt) (?:pagamento|recebimento|pgto|pagto|deposito)|(?:pago|recebido) em"
        "|(?:paid|received) (?:on|at|date)|date (?:paid|received)|(?:payment|receipt) date",
        "pagamento|recebimento|pgto|payment",
    ),
    "colleague": (
        "colega|nome colega|substituto|repassad[oa] (?:a|para)|repasse (?:a|para)|colleague",
        "repassar|covered by|substitute",
    ),
    "payout": (
        "repasse|valor (?:repasse|repassado|colega)|payout|colleague payout|payout amount",
        "repassado|a repassar|repassar",
    ),
    "note": (
        "obs|observacao|observacoes|notas?|anotacao|anotacoes|comentarios?|notes?|comments?",
        "descricao|detalhes|setor|description|details|remarks|memo",
    ),
}
_PATTERNS = {
    field: (re.compile(names), re.compile(rf"(?:{names}|{hints})\b"))
    for field, (names, hints) in _VOCABULARY.items()
}
# Prepositions and the currency, which `extract_words` leaves as "r": `Valor do plantão (R$)`.
_FILLER_WORDS = re.compile(r" (?:d[aeo]|of|(?:em )?r|brl)\b")


def match_header(header: str) -> dict[ColumnField, HeaderMatch]:
    """Return the fields that `header` can name. An exact match excludes the partial ones."""
    words = _FILLER_WORDS.sub("", extract_words(header))
    for field, (exact_pattern, _) in _PATTERNS.items():
        if exact_pattern.fullmatch(words):
            return {field: HeaderMatch.EXACT}
    return {
        field: HeaderMatch.PARTIAL
        for field, (_, partial_pattern) in _PATTERNS.items()
        if partial_pattern.match(words)
    }
