"""Reads a PDF's text layer, or its rendered pages where it has none."""

from collections.abc import Iterator
from contextlib import closing
from ctypes import c_double

import pypdfium2 as pdfium

from provento.scans.extraction.characters import Character, join_characters
from provento.scans.extraction.images import Pixels, convert_to_pixels
from provento.scans.extraction.ocr import TextRecognizer
from provento.scans.extraction.ruling import detect_rules
from provento.scans.failures import ScanErrorCode, UnreadableFileError
from provento.scans.page import Box, Page, Rules, Span

MAX_PAGE_COUNT = 10
MAX_SCANNED_PAGE_COUNT = 3
MAX_PAGE_CHARACTER_COUNT = 30_000
# A scanner app's watermark or a signature stamp is not a text layer.
MIN_TEXT_LAYER_CHARACTER_COUNT = 200
RENDER_SIDE_PIXELS = 2400
# In line heights.
MAX_LETTER_GAP = 0.13


def read_pdf(content: bytes, recognizer: TextRecognizer) -> list[Page]:
    try:
        with closing(pdfium.PdfDocument(content)) as document:
            if len(document) > MAX_PAGE_COUNT:
                raise UnreadableFileError(ScanErrorCode.TOO_MANY_PAGES)
            pages = [(page, _needs_ocr(page)) for page in document]
            if sum(needs_ocr for _, needs_ocr in pages) > MAX_SCANNED_PAGE_COUNT:
                raise UnreadableFileError(ScanErrorCode.TOO_MANY_PAGES)
            return [
                recognizer.read_page(_render_page(page)[0]) if needs_ocr else _read_text_layer(page)
                for page, needs_ocr in pages
            ]
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in (
            pdfium.raw.FPDF_ERR_PASSWORD,
            pdfium.raw.FPDF_ERR_SECURITY,
        )
        code = ScanErrorCode.ENCRYPTED_PDF if is_encrypted else ScanErrorCode.CORRUPT_FILE
        raise UnreadableFileError(code) from error


def _needs_ocr(page: pdfium.PdfPage) -> bool:
    character_count = page.get_textpage().count_chars()
    if character_count > MAX_PAGE_CHARACTER_COUNT:
        raise UnreadableFileError(ScanErrorCode.TOO_MUCH_TEXT)
    has_image = any(page.get_objects(filter=[pdfium.raw.FPDF_PAGEOBJ_IMAGE]))
    return bool(character_count < (MIN_TEXT_LAYER_CHARACTER_COUNT if has_image else 1))


def _render_page(page: pdfium.PdfPage) -> tuple[Pixels, pdfium.PdfPosConv]:
    bitmap = page.render(scale=RENDER_SIDE_PIXELS / max(page.get_size()))
    return convert_to_pixels(bitmap.to_pil()), bitmap.get_posconv(page)


def _read_text_layer(page: pdfium.PdfPage) -> Page:
    pixels, converter = _render_page(page)
    characters = list(_list_characters(page.get_textpage(), converter))
    rules = detect_rules(pixels, [word.box for word in join_characters(characters, Rules())])
    return Page(tuple(join_characters(characters, rules)), rules)


def _list_characters(
    text_page: pdfium.PdfTextPage, converter: pdfium.PdfPosConv
) -> Iterator[Character]:
    previous: Character | None = None
    has_guessed_space = False
    for index in range(text_page.count_chars()):
        if pdfium.raw.FPDFText_IsGenerated(text_page, index):
            has_guessed_space = True
            continue
        text = chr(pdfium.raw.FPDFText_GetUnicode(text_page, index))
        left, bottom, right, top = _measure_character(text_page, index)
        corners = converter.to_bitmap(left, top), converter.to_bitmap(right, bottom)
        x, y = (Span(*sorted(positions)) for positions in zip(*corners, strict=True))
        character = Character(text if text.isprintable() else " ", Box(x, y))
        # With Type 3 fonts, PDFium guesses line breaks in the middle of words.
        if has_guessed_space and previous and not _are_touching(previous.box, character.box):
            yield character._replace(text=" ")
        yield character
        previous, has_guessed_space = character, False


def _measure_character(text_page: pdfium.PdfTextPage, index: int) -> tuple[float, ...]:
    """Return (left, bottom, right, top), a line high even in a font that declares no height."""
    left, bottom, right, top = text_page.get_charbox(index, loose=True)
    matrix, x, baseline = pdfium.raw.FS_MATRIX(), c_double(), c_double()
    pdfium.raw.FPDFText_GetMatrix(text_page, index, matrix)
    pdfium.raw.FPDFText_GetCharOrigin(text_page, index, x, baseline)
    font_size = pdfium.raw.FPDFText_GetFontSize(text_page, index) * matrix.d
    if font_size > 0 and matrix.b == 0:
        bottom, top = baseline.value - 0.25 * font_size, baseline.value + 0.9 * font_size
    return left, bottom, right, top


def _are_touching(left: Box, right: Box) -> bool:
    tolerance = MAX_LETTER_GAP * left.y.length
    return max(abs(right.x.start - left.x.end), abs(right.y.center - left.y.center)) < tolerance
