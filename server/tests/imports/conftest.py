import io

import openpyxl
import pytest

from provento.imports.preview import build_preview
from provento.imports.schemas import ImportOptions


@pytest.fixture
def preview_csv():
    def preview(*lines, **options):
        return build_preview("\r\n".join(lines).encode(), ImportOptions(**options))

    return preview


@pytest.fixture
def preview_xlsx():
    def preview(rows_by_sheet, number_formats=None, merged_ranges=(), **options):
        workbook = openpyxl.Workbook()
        workbook.remove(workbook.active)
        for name, rows in rows_by_sheet.items():
            worksheet = workbook.create_sheet(name)
            for row in rows:
                worksheet.append(row)
            for merged_range in merged_ranges:
                worksheet.merge_cells(merged_range)
            for coordinate, number_format in (number_formats or {}).items():
                worksheet[coordinate].number_format = number_format
        output = io.BytesIO()
        workbook.save(output)
        return build_preview(output.getvalue(), ImportOptions(**options))

    return preview
