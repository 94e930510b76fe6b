"""The whole reader. Importing this module loads the OCR libraries."""

from datetime import date

from provento.scans.extraction.images import decode_image
from provento.scans.extraction.ocr import TextRecognizer
from provento.scans.extraction.pdf import read_pdf
from provento.scans.failures import ScanErrorCode, UnreadableFileError
from provento.scans.file_format import detect_format
from provento.scans.page import Page
from provento.scans.shifts.assignment import Assignment
from provento.scans.shifts.assignments import list_assignments

# The API process searches these for the user, so their number bounds the cost of a request.
MAX_ASSIGNMENT_COUNT = 10_000


class ScheduleReader:
    def __init__(self) -> None:
        self._recognizer = TextRecognizer()

    def read_schedule(self, content: bytes, reference_date: date) -> list[Assignment]:
        """Return everyone's shifts in an image or PDF; raise UnreadableFileError for a bad file."""
        assignments = list_assignments(self.extract_pages(content), reference_date)
        if len(assignments) > MAX_ASSIGNMENT_COUNT:
            raise UnreadableFileError(ScanErrorCode.TOO_MUCH_TEXT)
        return assignments

    def extract_pages(self, content: bytes) -> list[Page]:
        if detect_format(content) == "pdf":
            return read_pdf(content, self._recognizer)
        return [self._recognizer.read_page(decode_image(content))]
