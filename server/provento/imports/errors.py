"""Reasons why a file or one of its rows cannot be read. The app translates the codes."""

from typing import Literal

from provento.imports.limits import MAX_ROW_COUNT

FileErrorCode = Literal[
    "spreadsheet_too_large",
    "spreadsheet_too_many_rows",
    "spreadsheet_too_many_columns",
    "spreadsheet_too_many_tables",
    "spreadsheet_too_complex",
    "spreadsheet_unsupported",
    "spreadsheet_legacy_format",
    "spreadsheet_damaged",
    "spreadsheet_no_rows",
    "spreadsheet_invalid_mapping",
]

RowErrorCode = Literal[
    "missing_value",
    "invalid_date",
    "date_out_of_range",
    "missing_year",
    "missing_month",
    "ambiguous_date",
    "invalid_amount",
    "ambiguous_amount",
    "amount_out_of_range",
    "invalid_time",
    "invalid_duration",
    "unknown_type",
    "unknown_status",
    "payout_exceeds_gross",
    "text_too_long",
    "extra_cells",
    "invalid_quotes",
]


class SpreadsheetError(Exception):
    """The whole file is refused."""

    def __init__(self, code: FileErrorCode, message: str) -> None:
        # Both arguments go to `args`, so that the error can be unpickled in the API process.
        super().__init__(code, message)
        self.code = code
        self.message = message


def create_too_many_rows_error() -> SpreadsheetError:
    return SpreadsheetError("spreadsheet_too_many_rows", f"The file exceeds {MAX_ROW_COUNT} rows.")


class CellError(Exception):
    """A cell cannot be parsed. Its row is reported, and the other rows are still read."""

    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code
