"""Checks on an upload that need no decoder, so the API can refuse it before queuing a job."""

import re
from typing import Literal

from provento.scans.failures import ScanErrorCode, UnreadableFileError

MAX_FILE_BYTES = 10 * 1024 * 1024

_IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP", re.DOTALL)
# PDF readers accept the header anywhere in the first kilobyte.
_PDF_HEADER_BYTES = 1024


def detect_format(content: bytes) -> Literal["image", "pdf"]:
    """Identify `content` by its signature; raise UnreadableFileError if it cannot be scanned."""
    if len(content) > MAX_FILE_BYTES:
        raise UnreadableFileError(ScanErrorCode.FILE_TOO_LARGE)
    if _IMAGE_SIGNATURE.match(content):
        return "image"
    if b"%PDF-" in content[:_PDF_HEADER_BYTES]:
        return "pdf"
    raise UnreadableFileError(ScanErrorCode.UNSUPPORTED_FILE)
