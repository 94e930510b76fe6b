"""Decodes a CSV or XLSX file into sheets of text cells."""

import csv
import datetime
import io
import re
import warnings
import zipfile
from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal
from itertools import groupby, islice

import charset_normalizer
from openpyxl.cell import Cell, MergedCell
from openpyxl.reader.excel import ExcelReader

from provento.imports import limits
from provento.imports.errors import SpreadsheetError, create_too_many_rows_error
from provento.imports.merged_cells import MergedCells
from provento.imports.text import clean_cell

_ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_CELL_VALUE_TAG = re.compile(rb"<[vt]>[^<]")
# `mmmm/yyyy`, after an optional locale code such as `[$-416]`.
_MONTH_FORMAT = re.compile(r"(?:\[.*\])?m{2,}(?:[^d]|de)*", re.IGNORECASE)
_DELIMITERS = ";\t,|"
_DELIMITER_SAMPLE_LINE_COUNT = 100


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    cells: list[str]
    has_invalid_quotes: bool = False
    merged_texts: Mapping[int, str] = field(default_factory=dict)
    """By column index, the text of each merged range that starts above this row."""

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True, slots=True)
class Sheet:
    name: str | None
    """None for a CSV file."""
    rows: list[Row]


def read_sheets(data: bytes) -> list[Sheet]:
    """Return the non-empty rows of each sheet. The format is detected from the content."""
    if len(data) > limits.MAX_FILE_BYTES:
        raise SpreadsheetError(
            "spreadsheet_too_large", f"The file exceeds {limits.MAX_FILE_BYTES} bytes."
        )
    if data.startswith(_OLE_SIGNATURE):
        raise SpreadsheetError(
            "spreadsheet_legacy_format", "The file is an .xls or password-protected workbook."
        )

    rows = _read_xlsx_rows(data) if data.startswith(_ZIP_SIGNATURE) else _read_csv_rows(data)
    return [
        Sheet(name, [row for _, row in group])
        for name, group in groupby(_enforce_limits(rows), key=lambda item: item[0])
    ]


def _enforce_limits(rows: Iterator[tuple[str | None, Row]]) -> Iterator[tuple[str | None, Row]]:
    non_empty_rows = ((name, row) for name, row in rows if any(row.cells))
    for row_count, (name, row) in enumerate(non_empty_rows, start=1):
        if row_count > limits.MAX_NON_EMPTY_ROW_COUNT:
            raise create_too_many_rows_error()
        if any(row.cells[limits.MAX_COLUMN_COUNT :]):
            raise SpreadsheetError(
                "spreadsheet_too_many_columns",
                f"Row {row.number} exceeds {limits.MAX_COLUMN_COUNT} columns.",
            )
        del row.cells[limits.MAX_COLUMN_COUNT :]
        yield name, row


def _read_csv_rows(data: bytes) -> Iterator[tuple[None, Row]]:
    decoded = charset_normalizer.from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if decoded is None:
        raise SpreadsheetError("spreadsheet_unsupported", "The file is neither CSV nor XLSX.")

    lines = io.StringIO(str(decoded), newline="").readlines()
    delimiter = max(_DELIMITERS, key=lambda candidate: _score_delimiter(lines, candidate))
    line_index = 0
    row_number = 0
    while line_index < len(lines):
        row_number += 1
        # One reader per record: after an unclosed quote, reading resumes on the next line
        # instead of taking the rest of the file as one cell.
        remaining_lines = (lines[index] for index in range(line_index, len(lines)))
        reader = csv.reader(
            remaining_lines, delimiter=delimiter, skipinitialspace=True, strict=True
        )
        try:
            row = Row(row_number, [clean_cell(cell) for cell in next(reader)])
            line_index += reader.line_num
        except csv.Error:
            cells = [clean_cell(cell) for cell in lines[line_index].split(delimiter)]
            row = Row(row_number, cells, has_invalid_quotes=True)
            line_index += 1
        yield None, row


def _score_delimiter(lines: list[str], delimiter: str) -> int:
    """Count the delimiters in lines that agree on their number of cells.

    `csv.Sniffer` is misled by title rows and decimal commas.
    """
    sample = islice((line for line in lines if line.strip()), _DELIMITER_SAMPLE_LINE_COUNT)
    line_counts = Counter(
        sum(unquoted.count(delimiter) for unquoted in line.split('"')[::2]) for line in sample
    )
    return max((count * line_count for count, line_count in line_counts.items()), default=0)


def _read_xlsx_rows(data: bytes) -> Iterator[tuple[str, Row]]:
    try:
        _check_workbook_size(data)
        # openpyxl warns about features that it drops, and the warnings can quote cell values.
        with warnings.catch_warnings(action="ignore"):
            reader = ExcelReader(io.BytesIO(data), read_only=True, data_only=True, keep_links=False)
            reader.read()
            paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
            for worksheet in reader.wb.worksheets:
                merged_cells = MergedCells(reader.archive.read(paths[worksheet.title]))
                # Some exporters declare wrong dimensions, which would truncate the sheet.
                worksheet.reset_dimensions()
                for number, cells in enumerate(worksheet.iter_rows(), start=1):
                    if any(texts := _format_cells(cells)):
                        merged_texts = merged_cells.read_row(number, texts)
                        yield worksheet.title, Row(number, texts, merged_texts=merged_texts)
    except (SpreadsheetError, MemoryError):
        raise
    except Exception as error:
        # openpyxl has no error type of its own: a damaged file raises almost any built-in one.
        raise SpreadsheetError(
            "spreadsheet_damaged", f"The file is not a valid XLSX ({type(error).__name__})."
        ) from error


def _check_workbook_size(data: bytes) -> None:
    """Refuse an oversized workbook in a fraction of the time that parsing it takes."""
    with zipfile.ZipFile(io.BytesIO(data)) as archive:
        # zipfile never returns more than a member's declared size.
        if sum(member.file_size for member in archive.infolist()) > limits.MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError(
                "spreadsheet_too_large",
                f"The workbook exceeds {limits.MAX_UNCOMPRESSED_BYTES} bytes when uncompressed.",
            )
        row_count = sum(
            _CELL_VALUE_TAG.search(row_xml) is not None
            for name in archive.namelist()
            if name.startswith("xl/worksheets/")
            for row_xml in archive.read(name).split(b"</row>")
        )
    if row_count > limits.MAX_NON_EMPTY_ROW_COUNT:
        raise create_too_many_rows_error()


def _format_cells(cells: Sequence[Cell | MergedCell]) -> list[str]:
    texts = [
        "" if cell.value is None else _format_value(cell.value, cell.number_format)
        for cell in cells
    ]
    if texts.count("") == len(texts) - 1:
        cell = next(cell for cell, text in zip(cells, texts, strict=True) if text)
        # Excel stores a typed heading such as `Março 2026` as the first day of that month.
        if isinstance(cell.value, datetime.date) and _MONTH_FORMAT.fullmatch(cell.number_format):
            return [f"{cell.value:%m/%Y}"]
    return texts


def _format_value(value: object, number_format: str) -> str:
    """Return a typed cell as unambiguous text, so that CSV and XLSX share one set of parsers."""
    match value:
        case bool():
            return str(value).upper()
        case int() | float() if "%" in number_format:
            return f"{_format_number(Decimal(str(value)) * 100)}%"
        case float():
            return _format_number(Decimal(str(value)))
        case datetime.datetime():
            # A formula can leave 19:00 as 18:59:59.997.
            rounded_value = value + datetime.timedelta(seconds=30)
            return f"{rounded_value:%Y-%m-%d %H:%M}".removesuffix(" 00:00")
        case datetime.time():
            return f"{value:%H:%M}"
        case datetime.timedelta():
            hours, minutes = divmod(round(value.total_seconds() / 60), 60)
            return f"{hours:02}:{minutes:02}"
        case _:
            return clean_cell(str(value))


def _format_number(number: Decimal) -> str:
    if number == number.to_integral_value():
        return f"{number:.0f}"
    return str(number.quantize(Decimal("0.01"), ROUND_HALF_UP)).replace(".", ",")
