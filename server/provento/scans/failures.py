"""Why a scan failed. The values are part of the API: the app translates them."""

from enum import StrEnum


class ScanErrorCode(StrEnum):
    UNSUPPORTED_FILE = "unsupported_file"
    FILE_TOO_LARGE = "file_too_large"
    CORRUPT_FILE = "corrupt_file"
    ENCRYPTED_PDF = "encrypted_pdf"
    TOO_MANY_PIXELS = "too_many_pixels"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MUCH_TEXT = "too_much_text"
    TIMEOUT = "scan_timeout"
    FAILED = "scan_failed"


class UnreadableFileError(Exception):
    def __init__(self, code: ScanErrorCode) -> None:
        super().__init__(code)
        self.code = code
