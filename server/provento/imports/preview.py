"""Reads a spreadsheet into the preview that the user confirms."""

from itertools import islice

from provento.imports import limits
from provento.imports.errors import RowErrorCode, SpreadsheetError, create_too_many_rows_error
from provento.imports.layouts import Layout, find_layouts
from provento.imports.mapping import ColumnMapping, has_required_fields, suggest_mapping
from provento.imports.schemas import (
    ImportColumn,
    ImportLayout,
    ImportOptions,
    ImportPreview,
    ImportQuestions,
    ImportRow,
    ImportRowError,
)
from provento.imports.sheets import read_sheets
from provento.imports.tables import detect_date_order, read_table
from provento.imports.text import extract_words, get_excerpt

_EXAMPLE_COUNT = 3
_MAX_STATUS_QUESTION_COUNT = 10


def build_preview(data: bytes, options: ImportOptions) -> ImportPreview:
    """Read a CSV or XLSX file. Raise `SpreadsheetError` if the file as a whole is refused."""
    sheets = read_sheets(data)
    layouts = find_layouts(sheets)
    if not layouts:
        raise SpreadsheetError("spreadsheet_no_rows", "The file has no table with rows.")

    tables = list(zip(layouts, _get_mappings(layouts, options), strict=True))
    readable_tables = [
        (layout, mapping) for layout, mapping in tables if has_required_fields(mapping)
    ]
    date_order = options.date_order or detect_date_order(readable_tables)
    results = [
        result
        for layout, mapping in readable_tables
        for result in read_table(layout, mapping, options, date_order)
    ]
    if len(results) > limits.MAX_ROW_COUNT:
        raise create_too_many_rows_error()

    sheet_indexes = {sheet.name: index for index, sheet in enumerate(sheets)}
    results.sort(key=lambda result: (sheet_indexes[result.sheet], result.row_number))
    errors = [result for result in results if isinstance(result, ImportRowError)]
    descriptions = [_describe_layout(layout, mapping) for layout, mapping in tables]
    table_sheet_names = {name for layout in descriptions for name in layout.sheet_names}
    return ImportPreview(
        layouts=descriptions,
        sheets_without_table=[
            sheet.name for sheet in sheets if sheet.name and sheet.name not in table_sheet_names
        ],
        questions=_collect_questions(errors),
        rows=[result for result in results if isinstance(result, ImportRow)],
        errors=errors,
    )


def _get_mappings(layouts: list[Layout], options: ImportOptions) -> list[ColumnMapping]:
    if options.mappings is None:
        return [suggest_mapping(layout) for layout in layouts]

    column_counts = [layout.count_columns() for layout in layouts]
    if [len(mapping) for mapping in options.mappings] != column_counts:
        raise SpreadsheetError(
            "spreadsheet_invalid_mapping", f"mappings must have lengths {column_counts}."
        )
    if any(mapping.count(field) > 1 for mapping in options.mappings for field in mapping if field):
        raise SpreadsheetError(
            "spreadsheet_invalid_mapping", "mappings gives one field to several columns."
        )
    return options.mappings


def _describe_layout(layout: Layout, mapping: ColumnMapping) -> ImportLayout:
    sheet_names = dict.fromkeys(row.sheet_name for row in layout.rows)
    return ImportLayout(
        sheet_names=[name for name in sheet_names if name],
        columns=[
            ImportColumn(
                header=get_excerpt(layout.headers[index]) if index < len(layout.headers) else "",
                examples=[
                    get_excerpt(cell) for cell in islice(layout.get_column(index), _EXAMPLE_COUNT)
                ],
                field=field,
            )
            for index, field in enumerate(mapping)
        ],
        row_count=len(layout.rows),
        is_read=has_required_fields(mapping),
    )


def _collect_questions(errors: list[ImportRowError]) -> ImportQuestions:
    def get_values(code: RowErrorCode) -> list[str]:
        return [error.value for error in errors if error.code == code]

    statuses = {extract_words(value): value for value in get_values("unknown_status")}
    return ImportQuestions(
        date_without_year=next(iter(get_values("missing_year")), None),
        date_with_ambiguous_order=next(iter(get_values("ambiguous_date")), None),
        unknown_statuses=list(statuses.values())[:_MAX_STATUS_QUESTION_COUNT],
    )
