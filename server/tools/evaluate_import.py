"""Prints, as JSON, what the spreadsheet reader finds in a file with its suggested mapping."""

import argparse
import json
import sys
from pathlib import Path

from provento.imports.errors import SpreadsheetError
from provento.imports.preview import build_preview
from provento.imports.schemas import ImportOptions, ImportPreview

# Left out, so that the same records give the same output wherever they are in the file.
_LOCATION_FIELDS = {"sheet", "row_number"}


def build_report(preview: ImportPreview) -> dict[str, object]:
    unread_layouts = [layout for layout in preview.layouts if not layout.is_read]
    return {
        "rows": [
            row.model_dump(mode="json", by_alias=True, exclude=_LOCATION_FIELDS)
            for row in preview.rows
        ],
        "errorCount": len(preview.errors),
        "errors": [error.model_dump(by_alias=True) for error in preview.errors],
        "unreadTables": [layout.model_dump(by_alias=True) for layout in unread_layouts],
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path, help="a CSV or XLSX file")
    path = parser.parse_args().file
    try:
        preview = build_preview(path.read_bytes(), ImportOptions())
    except OSError as error:
        sys.exit(f"Cannot read {path}: {error.strerror}")
    except SpreadsheetError as error:
        sys.exit(f"{error.code}: {error.message}")
    print(json.dumps(build_report(preview), indent=1))
    for row_error in preview.errors:
        print(f"warning: unreadable row: {row_error}", file=sys.stderr)


if __name__ == "__main__":
    main()
