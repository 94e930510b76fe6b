"""Suggests which field each column holds, from its header and its cells."""

from collections.abc import Callable
from itertools import islice

from provento.imports.amounts import parse_amount, parse_percent
from provento.imports.dates import is_written_date, split_date
from provento.imports.errors import CellError
from provento.imports.headers import (
    ColumnField,
    HeaderMatch,
    find_column,
    is_other_amount,
    match_header,
)
from provento.imports.keywords import is_blank, is_expense_type, parse_entry_type, parse_status
from provento.imports.layouts import Layout
from provento.imports.times import parse_time, parse_time_range

ColumnMapping = list[ColumnField | None]
"""The field of each column, by column index. None ignores the column."""

_SAMPLE_SIZE = 30
_MIN_FIT = 0.5
# Their unreadable cells are reported row by row, which says more than an ignored column.
_FIELDS_MAPPED_BY_HEADER_ALONE = {"date", "source", "gross", "status", "note"}


def _create_check(parse: Callable[[str], object]) -> Callable[[str], bool]:
    def is_parsable(text: str) -> bool:
        try:
            parse(text)
        except CellError:
            return False
        return True

    return is_parsable


def _is_date(text: str) -> bool:
    return split_date(text) is not None


def _is_name(text: str) -> bool:
    return text[0].isalpha() and not _is_date(text)


_is_number = _create_check(parse_amount)
_is_amount = _create_check(parse_percent)
_is_status = _create_check(lambda text: parse_status(text, {}))
_is_entry_type = _create_check(parse_entry_type)
_CELL_CHECKS: dict[ColumnField, Callable[[str], bool]] = {
    "date": _is_date,
    "source": _is_name,
    "gross": _is_amount,
    "start": _create_check(parse_time),
    "end": _create_check(parse_time),
    "timeRange": _create_check(parse_time_range),
    # Mapped, the column turns expenses into row errors. Ignored, it would leave them as income.
    "type": lambda text: _is_entry_type(text) or is_expense_type(text),
    "dueDate": lambda text: _is_date(text) and len(text) > 2,
    "status": _is_status,
    "receivedDate": is_written_date,
    "colleague": _is_name,
    "payout": _is_amount,
    "note": bool,
}
# For columns whose header is unknown. Small integers, such as hours or a row count, are excluded.
_CONTENT_CHECKS: dict[ColumnField, Callable[[str], bool]] = {
    "date": is_written_date,
    "timeRange": _CELL_CHECKS["timeRange"],
    "gross": lambda text: len(text) > 2 and _is_amount(text),
    "source": lambda text: _is_name(text) and not _is_status(text),
}


def has_required_fields(mapping: ColumnMapping) -> bool:
    return "date" in mapping and "gross" in mapping


def suggest_mapping(layout: Layout) -> ColumnMapping:
    """Return the likeliest mapping. Each field is given to one column at most."""
    column_count = layout.count_columns()
    mapping: ColumnMapping = [None] * column_count
    if layout.is_excluded:
        return mapping

    headers = (layout.headers + [""] * column_count)[:column_count]
    header_matches = [match_header(header) for header in headers]
    samples = [
        list(islice((cell for cell in layout.get_column(i) if not is_blank(cell)), _SAMPLE_SIZE))
        for i in range(column_count)
    ]

    def assign_field(index: int, field: ColumnField) -> None:
        is_available = mapping[index] is None and field not in mapping
        if is_available and not (field == "gross" and is_other_amount(headers[index])):
            mapping[index] = field

    for index, field in _rank_candidates(header_matches, samples):
        assign_field(index, field)

    if ("start" in mapping) != ("end" in mapping):
        mapping = [None if field in ("start", "end") else field for field in mapping]
    if "start" in mapping and "date" not in mapping:
        start_index = mapping.index("start")
        if _measure_fit(samples[start_index], is_written_date) >= _MIN_FIT:
            mapping[start_index] = "date"

    if not has_required_fields(mapping):
        for field, check in _CONTENT_CHECKS.items():
            indexes = [
                index
                for index, sample in enumerate(samples)
                if mapping[index] is None and _measure_fit(sample, check) >= _MIN_FIT
            ]
            # Among several unnamed amounts, such as a column per hospital, the user chooses.
            if indexes and (field != "gross" or len(indexes) == 1):
                assign_field(indexes[0], field)

    for index, matches in enumerate(header_matches):
        is_candidate = mapping[index] is None and matches.get("gross") is HeaderMatch.PARTIAL
        if is_candidate and _is_line_total(layout, mapping, index):
            mapping[mapping.index("gross")], mapping[index] = None, "gross"

    received_amount_index = find_column(headers, "receivedAmount")
    # Beside a colleague's name, `Valor pago` can be the payout.
    can_be_payout = "colleague" in mapping and "payout" not in mapping
    if received_amount_index is not None and samples[received_amount_index] and not can_be_payout:
        assign_field(received_amount_index, "status")
    return mapping


def _is_line_total(layout: Layout, mapping: ColumnMapping, total_index: int) -> bool:
    """Return whether a column is the mapped gross times a quantity, or plus a bonus."""
    if "gross" not in mapping:
        return False
    price_index = mapping.index("gross")
    results = []
    for table_row in layout.rows[:_SAMPLE_SIZE]:
        cells = table_row.row.cells
        numbers = {i: parse_amount(cell) for i, cell in enumerate(cells) if _is_number(cell)}
        price, total = numbers.pop(price_index, 0), numbers.pop(total_index, 0)
        if price and total != price:
            # `parse_amount` scales a quantity by 100 too.
            results.append(
                any(total in (price * n // 100, price + n) for n in numbers.values() if n)
            )
    return sum(results) > len(results) * _MIN_FIT


def _rank_candidates(
    header_matches: list[dict[ColumnField, HeaderMatch]], samples: list[list[str]]
) -> list[tuple[int, ColumnField]]:
    """Return the plausible (column index, field) pairs, best first."""
    scores: dict[tuple[int, ColumnField], tuple[bool, HeaderMatch]] = {}
    for index, (matches, sample) in enumerate(zip(header_matches, samples, strict=True)):
        for field, match in matches.items():
            fit = _measure_fit(sample, _CELL_CHECKS[field])
            is_plausible = (
                fit > 0 or field in _FIELDS_MAPPED_BY_HEADER_ALONE
                if match is HeaderMatch.EXACT
                else fit >= _MIN_FIT
            )
            if is_plausible:
                scores[index, field] = (fit >= _MIN_FIT, match)
    return sorted(scores, key=scores.__getitem__, reverse=True)


def _measure_fit(sample: list[str], check: Callable[[str], bool]) -> float:
    return sum(map(check, sample)) / len(sample) if sample else 0
