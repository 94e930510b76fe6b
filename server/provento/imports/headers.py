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


AuxiliaryColumn = Literal["month", "year", "procedure", "receivedAmount"]
"""A column that is not a field itself, but completes one."""


class HeaderMatch(IntEnum):
    WEAK = 0
    """The header names a substitute for the field, such as a net amount or an invoice date."""
    PARTIAL = 1
    """The header starts with a field's name, or is a word that can also name other things."""
    EXACT = 2


_PAYMENT = "(?:pagamento|recebimento|pgto|pagto|deposito)"
# Per field: the headers that name it, then those that name it only if the cells agree.
_VOCABULARY: dict[ColumnField, tuple[str, str]] = {
    "date": (
        "data|date|data plantao|dia plantao|data servico|service date|shift date",
        "dia|day|quando|competencia",
    ),
    "source": (
        "local|hospital|fonte|fonte pagadora|pagador|instituicao|clinica|empresa|contratante"
        "|estabelecimento|tomador|cooperativa|source|payer|employer|location|workplace|facility|clinic",
        "unidade|lugar|onde|cliente|convenio|servico|origem|plantao|place|site|client|where",
    ),
    "gross": (
        "valor|(?:valor |total )?bruto|valor plantao|valor total|honorarios?|remuneracao"
        "|amount|value|gross(?: amount| pay)?|fee",
        "total|preco|quanto|ganhos?|receita|r$|pay|payment|price|income|earnings|pagamento",
    ),
    "start": (
        "(?:(?:hora|horario|h) )?(?:inicio|entrada|inicial)|start|start time|(?:time|clock) in",
        "de|das|comeco|chegada|from|in|begin",
    ),
    "end": (
        "(?:(?:hora|horario|h) )?(?:fim|termino|saida|final)|end|end time|(?:time|clock) out",
        "ate|as|to|out|finish",
    ),
    "timeRange": ("horarios?|time range", "horas?|turno|periodo|plantao|time|hours|shift|schedule"),
    "type": (
        "tipo (?:renda|receita|lancamento)",
        "tipo|categoria|atividade|natureza|movimento|entrada saida|receita despesa"
        "|type|kind|category",
    ),
    "dueDate": (
        f"(?:data )?(?:{_PAYMENT} )?(?:vencimento|venc|previst[oa]|previsao)(?: {_PAYMENT})?"
        "|(?:payment )?(?:due|expected)(?: date)?",
        "prazo|vence|data (?:a|p|para) receber|receber em|a receber em|deadline",
    ),
    "status": (
        "pago|paga|recebido|recebida|recebi|quitado|situacao|status|paid|received",
        "pagamento|recebimento|pg|pgto|pagto|pagou|caiu|ok|ja|foi|payment",
    ),
    "receivedDate": (
        f"(?:data|dia) {_PAYMENT}|(?:pago|recebido) em"
        "|(?:paid|received) (?:on|at|date)|date (?:paid|received)|(?:payment|receipt) date",
        f"{_PAYMENT}|payment",
    ),
    "colleague": (
        "colega|nome colega|substituto|repassad[oa] (?:a|para)|repasse (?:a|para)|colleague",
        "auxiliar|repassar|quem (?:cobriu|fez)|coberto por|passei para|covered by|substitute",
    ),
    "payout": (
        "repasse|valor (?:repasse|repassado)|payout|colleague payout|payout amount"
        "|(?:valor|pago|valor pago) (?:ao )?(?:colega|substituto|auxiliar)",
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
_ABBREVIATIONS = {
    "vl": "valor",
    "vlr": "valor",
    "dt": "data",
    "prev": "previsao",
    "receb": "recebimento",
}
_UNIT_RATE = re.compile(
    r"(?:valor|preco|r|pay|price|amount|fee) (?:por |per |p )?(?:h|hr|hora|hour|unit|unitario)\b"
    r"|(?:hourly )?rate\b"
)
_WEAK_QUALIFIERS: dict[ColumnField, re.Pattern[str]] = {
    "date": re.compile(r"\b(?:nf|nfe|nfs|nota|emissao|invoice)\b"),
    "gross": re.compile(r"\b(?:liq|liquido|net|recebido|pago|received|paid)\b"),
}
_PAYOUT_WORDS = "repasse|colega|substituto|payout|colleague"
# `sim` below `Pagamento pendente?` or `Status da NF` does not mean received.
_DISQUALIFIERS: dict[ColumnField, re.Pattern[str]] = {
    "status": re.compile(
        rf"\b(?:{_PAYOUT_WORDS}|nf|nfe|nfs|nota|invoice)\b"
        rf"|(?:{_PAYMENT}|payment) (?:em )?(?:pendente|atrasado|atraso|aberto|pending|overdue|late)"
    ),
    "dueDate": re.compile(rf"\b(?:{_PAYOUT_WORDS})\b"),
    "receivedDate": re.compile(rf"\b(?:{_PAYOUT_WORDS})\b"),
}
_AUXILIARY_HEADERS: dict[AuxiliaryColumn, re.Pattern[str]] = {
    "month": re.compile(r"mes(?: ano)?|month"),
    "year": re.compile(r"ano|year"),
    "procedure": re.compile(r"procedimento|cirurgia|procedure|surgery"),
    "receivedAmount": re.compile(
        r"(?:valor|total|liquido|r) (?:liquido )?(?:recebido|pago|depositado|creditado)"
        r"|amount (?:received|paid)|(?:received|paid) amount"
    ),
}
_RUNNING_TOTAL = re.compile(r"\b(?:acumulado|acum|saldo|cumulative|running|balance|ytd)\b")
_DEDUCTION = re.compile(
    r"(?:valor |total )?(?:descontos?|impostos?|glosa|retido|ir|irrf|inss|iss|tax)\b"
)


def is_other_amount(header: str) -> bool:
    """Return whether `header` names a rate, a deduction or a running total, never the gross."""
    words = _normalize_header(header)
    return bool(_UNIT_RATE.match(words) or _DEDUCTION.match(words) or _RUNNING_TOTAL.search(words))


def find_column(headers: list[str], column: AuxiliaryColumn) -> int | None:
    """Return the index of the first of `headers` that names `column`."""
    pattern = _AUXILIARY_HEADERS[column]
    return next(
        (i for i, header in enumerate(headers) if pattern.fullmatch(_normalize_header(header))),
        None,
    )


def match_header(header: str) -> dict[ColumnField, HeaderMatch]:
    """Return the fields that `header` can name. An exact match excludes the partial ones."""
    words = _normalize_header(header)
    for field, (exact_pattern, _) in _PATTERNS.items():
        if exact_pattern.fullmatch(words):
            return {field: HeaderMatch.EXACT}
    matches = {
        field: HeaderMatch.PARTIAL
        for field, (_, partial_pattern) in _PATTERNS.items()
        if partial_pattern.match(words)
    }
    for field, pattern in _WEAK_QUALIFIERS.items():
        if field in matches and pattern.search(words):
            matches[field] = HeaderMatch.WEAK
    for field, pattern in _DISQUALIFIERS.items():
        if field in matches and pattern.search(words):
            del matches[field]
    return matches


def _normalize_header(header: str) -> str:
    words = (
        _ABBREVIATIONS.get(word, word) for word in extract_words(header.replace("%", " ")).split()
    )
    return _FILLER_WORDS.sub("", " ".join(words))
