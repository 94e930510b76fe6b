"""Reads the rows of one layout, skipping titles and totals."""

import re
from collections import Counter
from collections.abc import Iterator

from provento.imports.amounts import find_decimal_separators, parse_amount
from provento.imports.dates import DateOrder, infer_date_order, is_written_date, split_date
from provento.imports.errors import CellError
from provento.imports.headers import ColumnField, find_column
from provento.imports.keywords import is_blank
from provento.imports.layouts import Layout, TableRow
from provento.imports.mapping import ColumnMapping
from provento.imports.rows import RowFormat, parse_row
from provento.imports.schemas import ImportOptions, ImportRow, ImportRowError
from provento.imports.text import extract_words

_TOTAL_WORD = r"(?:valor |sub ?|grand )?(?:total|totais|totals|soma|somatorio|sum)"
_TOTAL_PREFIX = re.compile(rf"{_TOTAL_WORD}\b")
# Outside the date column the label must be narrower: `Total Saúde` is a source.
_TOTAL_LABEL = re.compile(
    rf"{_TOTAL_WORD}(?: (?:d[aeo]|n[ao]|a|em|geral|bruto|mensal|anual|mes|ano|recebido|pago"
    r"|pendente|(?:jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez)[a-z]{0,6}|\d+)\b.*)?"
)
# `Repasse (%)` holds percentages, while `Repasse 50%` holds amounts.
_PERCENT_UNIT = re.compile(r"(?<!\d)(?<!\d )%")
_MAX_TITLE_CELL_COUNT = 2


def read_table(
    layout: Layout, mapping: ColumnMapping, options: ImportOptions, date_order: DateOrder | None
) -> Iterator[ImportRow | ImportRowError]:
    row_format = _create_row_format(layout, mapping, options, date_order)
    # Sums of the rows since the last total and on the whole sheet, to recognize unlabelled totals.
    subtotals: Counter[str | None] = Counter()
    totals: Counter[str | None] = Counter()
    source_names: set[str] = set()
    for table_row in layout.rows:
        result = parse_row(table_row, row_format)
        sheet = table_row.sheet_name
        running_totals = {subtotals[sheet], totals[sheet]}
        if isinstance(result, ImportRow) and _is_dated_total(result, running_totals, source_names):
            subtotals[sheet] = 0
        elif isinstance(result, ImportRow):
            source_names.add(result.source)
            subtotals[sheet] += result.gross_cents
            totals[sheet] += result.gross_cents
            yield result
        elif _is_total(table_row, row_format, running_totals):
            subtotals[sheet] = 0
        elif not _is_title(table_row, row_format, source_names):
            yield result


def detect_date_order(tables: list[tuple[Layout, ColumnMapping]]) -> DateOrder | None:
    """Return `dayFirst`, or None if month first is at least as likely and the user must decide."""
    counts: Counter[DateOrder | None] = Counter()
    for layout, mapping in tables:
        index = mapping.index("date")
        for table_row in layout.rows:
            if parts := split_date(table_row.row.get_cell(index)):
                counts[infer_date_order(parts, table_row.period)] += 1
    return None if counts["monthFirst"] >= max(counts["dayFirst"], 1) else "dayFirst"


def _create_row_format(
    layout: Layout, mapping: ColumnMapping, options: ImportOptions, date_order: DateOrder | None
) -> RowFormat:
    indexes = {field: index for index, field in enumerate(mapping) if field}

    def get_cells(*fields: ColumnField) -> Iterator[str]:
        columns = (layout.get_column(indexes[field]) for field in fields if field in indexes)
        return (cell for column in columns for cell in column if not is_blank(cell))

    is_csv = layout.rows[0].sheet_name is None
    return RowFormat(
        column_indexes=indexes,
        procedure_index=find_column(layout.headers, "procedure"),
        # In a CSV row longer than its header, an unquoted delimiter has shifted the cells.
        max_cell_count=len(layout.headers) if is_csv and layout.headers else None,
        has_status=any(get_cells("status", "receivedDate")),
        has_source_captions=_has_several_captions(layout, indexes["date"]),
        is_payout_percent=any(
            field == "payout" and _PERCENT_UNIT.search(header)
            for field, header in zip(mapping, layout.headers, strict=False)
        ),
        decimal_separators=find_decimal_separators(get_cells("gross", "payout")),
        date_order=date_order,
        default_year=options.year,
        custom_statuses={extract_words(text): value for text, value in options.statuses.items()},
    )


def _has_several_captions(layout: Layout, date_index: int) -> bool:
    """Return whether captions divide the records of a sheet, which one title per sheet does not."""
    sections = {
        (table_row.sheet_name, table_row.caption)
        for table_row in layout.rows
        if table_row.row.get_cell(date_index)[:1].isdigit()
    }
    return len(sections) > len({sheet_name for sheet_name, _ in sections})


def _is_dated_total(row: ImportRow, running_totals: set[int], source_names: set[str]) -> bool:
    """Return whether `row` is a total that is dated, usually with the last day of its month."""
    if row.gross_cents not in running_totals or row.source in source_names:
        return False
    words = extract_words(row.source)
    return "total" in words and _TOTAL_LABEL.fullmatch(words) is not None


def _is_total(table_row: TableRow, row_format: RowFormat, running_totals: set[int]) -> bool:
    date_text = row_format.get_text(table_row, "date")
    if _TOTAL_PREFIX.match(extract_words(date_text)):
        return True
    if any(character.isdigit() for character in date_text):
        return False
    if any(_TOTAL_LABEL.fullmatch(extract_words(cell)) for cell in table_row.row.cells):
        return True
    if date_text or row_format.get_text(table_row, "source"):
        return False
    try:
        # A zero is a formula that was filled down past the last record.
        return parse_amount(row_format.get_text(table_row, "gross")) in {0, *running_totals}
    except CellError:
        return False


def _is_title(table_row: TableRow, row_format: RowFormat, source_names: set[str]) -> bool:
    """Return whether the row is a caption, footnote or row of units: no date and no amount."""
    source = row_format.get_text(table_row, "source")
    if source and source in source_names:
        return False
    values = [cell for cell in table_row.row.cells if not is_blank(cell)]
    if not any(character.isdigit() for value in values for character in value):
        return len(values) <= _MAX_TITLE_CELL_COUNT or not source
    return len(values) == 1 and values[0][0].isalpha() and not _is_value(values[0])


def _is_value(text: str) -> bool:
    return text.startswith("R$") or is_written_date(text)
