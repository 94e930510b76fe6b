"""Real files through real OCR. The samples are synthetic, with invented names."""

import subprocess
import sys
from datetime import date
from io import BytesIO

import pypdfium2 as pdfium
import pytest
from PIL import ExifTags, Image

from provento.scans.extraction.images import decode_image
from provento.scans.failures import UnreadableFileError
from provento.scans.reader import ScheduleReader
from provento.scans.shifts.proposals import propose_shifts
from tests.scans.uploads import SAMPLES_DIRECTORY, load_sample
from tests.support.infrastructure import SERVER_DIRECTORY


@pytest.fixture(scope="module")
def reader():
    return ScheduleReader()


def read_records(reader, content, request):
    assignments = reader.read_schedule(content, date.fromisoformat(request["referenceDate"]))
    proposals = propose_shifts(assignments, request["displayName"])
    return [proposal.model_dump(mode="json", by_alias=True) for proposal in proposals]


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_blank_pdf(page_count):
    document, buffer = pdfium.PdfDocument.new(), BytesIO()
    for _ in range(page_count):
        document.new_page(595, 842)
    document.save(buffer)
    return buffer.getvalue()


@pytest.mark.parametrize("file_name", ["week_blocks.pdf", "code_matrix_photo.jpg"])
def test_sample_is_read_exactly(reader, file_name):
    content, expected = load_sample(file_name)

    assert read_records(reader, content, expected) == expected["shifts"]


def test_upside_down_pdf_without_a_text_layer_is_read(reader):
    content, expected = load_sample("message.jpg")
    scanned_pdf = encode_image(Image.open(BytesIO(content)).rotate(180), "PDF", quality=95)

    assert read_records(reader, scanned_pdf, expected) == expected["shifts"]


@pytest.mark.parametrize("size", [(1, 1), (3, 4000), (640, 480)])
def test_blank_image_has_no_words(reader, size):
    [page] = reader.extract_pages(encode_image(Image.new("RGB", size, "white"), "PNG"))

    assert page.words == ()


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    pixels = decode_image(encode_image(Image.new("RGB", (40, 10)), "JPEG", exif=exif))

    assert pixels.shape == (40, 10, 3)


def test_transparent_background_becomes_white():
    assert decode_image(encode_image(Image.new("RGBA", (4, 4)), "PNG")).min() == 255


@pytest.mark.parametrize(
    ("create_content", "code"),
    [
        (lambda: b"date,hours", "unsupported_file"),
        (lambda: load_sample("message.jpg")[0][:20_000], "corrupt_file"),
        (lambda: load_sample("week_blocks.pdf")[0][:20_000], "corrupt_file"),
        (lambda: b"\x89PNG\r\n\x1a\n" + bytes(64), "corrupt_file"),
        (lambda: encode_image(Image.new("1", (5001, 5000)), "PNG"), "too_many_pixels"),
        (lambda: encode_image(Image.new("1", (14_000, 14_000)), "PNG"), "too_many_pixels"),
        (lambda: create_blank_pdf(11), "too_many_pages"),
        (lambda: create_blank_pdf(4), "too_many_pages"),
        ((SAMPLES_DIRECTORY / "encrypted.pdf").read_bytes, "encrypted_pdf"),
    ],
)
def test_bad_file_is_refused_with_its_code(reader, create_content, code):
    with pytest.raises(UnreadableFileError) as raised:
        reader.extract_pages(create_content())

    assert raised.value.code == code


def test_api_does_not_import_the_ocr_libraries():
    script = (
        "import sys, provento.main; print({'cv2', 'onnxruntime', 'rapidocr'} & set(sys.modules))"
    )

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert output.strip() == "set()"
