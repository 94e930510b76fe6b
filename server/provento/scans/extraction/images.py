"""Image decoding within the upload limits."""

from io import BytesIO
from typing import Any

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

from provento.scans.failures import ScanErrorCode, UnreadableFileError

MAX_PIXEL_COUNT = 25_000_000
MAX_SIDE_PIXELS = 3000

Pixels = NDArray[Any]
"""An 8-bit image of shape (height, width, 3) in OpenCV's BGR order."""


def decode_image(content: bytes) -> Pixels:
    """Decode `content` with its EXIF orientation applied, at most MAX_SIDE_PIXELS a side."""
    try:
        with Image.open(BytesIO(content), formats=("JPEG", "PNG", "WEBP")) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise UnreadableFileError(ScanErrorCode.TOO_MANY_PIXELS)
            image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            return convert_to_pixels(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise UnreadableFileError(ScanErrorCode.TOO_MANY_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadableFileError(ScanErrorCode.CORRUPT_FILE) from error


def convert_to_pixels(image: Image.Image) -> Pixels:
    # Dropping the alpha channel would leave black text on a black background.
    opaque = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return np.ascontiguousarray(np.asarray(opaque)[:, :, 2::-1])
