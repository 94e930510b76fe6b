import io
import sys
import zipfile
from pathlib import Path

import pytest

from provento.imports import limits
from provento.imports.errors import SpreadsheetError
from provento.imports.isolation import build_preview_json
from provento.imports.schemas import ImportOptions

WORKBOOK_PATH = Path(__file__).parent / "samples" / "sheet_per_month.xlsx"
ENFORCED_LIMITS = [("READER_TIMEOUT_SECONDS", 1)]
if sys.platform == "linux":
    ENFORCED_LIMITS.append(("MAX_READER_MEMORY_BYTES", 50 * 1024 * 1024))


def build_workbook_with_many_styles():
    output = io.BytesIO()
    with (
        zipfile.ZipFile(WORKBOOK_PATH) as original,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive,
    ):
        for name in original.namelist():
            content = original.read(name).replace(b"</fonts>", b"<font/>" * 2_000_000 + b"</fonts>")
            archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("limit_name", "value"),
    ENFORCED_LIMITS,
)
async def test_refuses_a_workbook_that_exceeds_a_resource_limit(monkeypatch, limit_name, value):
    monkeypatch.setattr(limits, limit_name, value)

    with pytest.raises(SpreadsheetError, match="spreadsheet_too_complex"):
        await build_preview_json(build_workbook_with_many_styles(), ImportOptions())
