"""Removes a photo's skew and perspective, so that rows are horizontal and columns vertical.

Parallel lines of the page meet in a vanishing point of the photo. For each axis, the search finds
the pencil of lines along which the edge pixels of the text area pile up most sharply.
"""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from provento.scans.extraction.images import MAX_SIDE_PIXELS, Pixels

Coordinates = NDArray[Any]

# Text detection needs about 350 bytes of memory per pixel.
MAX_OUTPUT_PIXEL_COUNT = 2_600_000
TARGET_LINE_HEIGHT = 36
MARGIN_LINES = 2.5
MAX_SAMPLE_COUNT = 12_000
BINS_PER_LINE = 12
MAX_SLOPE = 0.3
MAX_CONVERGENCE = 0.3
# Columns are weak evidence in plain text, so a correction must beat no correction by this much.
MIN_SHARPNESS_GAIN = 0.01


def straighten_page(pixels: Pixels, text_quads: Coordinates) -> Pixels:
    """Return the area around `text_quads` (count, 4, 2), rectified and scaled for OCR."""
    corners = text_quads.reshape(-1, 2)
    line_height = float(np.percentile([min(cv2.minAreaRect(q)[1]) for q in text_quads], 25))
    homography = _estimate_homography(pixels, corners, line_height)

    rectified_corners = cv2.perspectiveTransform(corners[None], homography)[0]
    margin = MARGIN_LINES * line_height
    origin = rectified_corners.min(axis=0) - margin
    size = rectified_corners.max(axis=0) + margin - origin
    scale = min(
        TARGET_LINE_HEIGHT / line_height,
        MAX_SIDE_PIXELS / size.max(),
        (MAX_OUTPUT_PIXEL_COUNT / size.prod()) ** 0.5,
    )
    crop = np.array([[scale, 0, -origin[0] * scale], [0, scale, -origin[1] * scale], [0, 0, 1]])
    width, height = (int(side) for side in np.ceil(size * scale))
    return cv2.warpPerspective(
        pixels,
        crop @ homography,
        (width, height),
        flags=cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )


def _estimate_homography(pixels: Pixels, corners: Coordinates, line_height: float) -> Coordinates:
    center = (corners.min(axis=0) + corners.max(axis=0)) / 2
    radius = float(np.abs(corners - center).max())
    text_area = np.zeros(pixels.shape[:2], np.uint8)
    cv2.fillConvexPoly(text_area, cv2.convexHull(corners.astype(np.int32)), (1,))
    gray = cv2.GaussianBlur(cv2.cvtColor(pixels, cv2.COLOR_BGR2GRAY), (0, 0), 1.2)

    row_edges = (_sample_edges(gray, text_area, (0, 1)) - center) / radius
    column_edges = (_sample_edges(gray, text_area, (1, 0)) - center) / radius
    bin_width = line_height / radius / BINS_PER_LINE
    row_slope, row_convergence = _fit_pencil(row_edges, bin_width, 0)
    column_slope, column_convergence = _fit_pencil(column_edges[:, ::-1], bin_width, -row_slope)

    # The columns are the two vanishing points and the origin, in homogeneous coordinates.
    page_to_photo = np.array(
        [
            [1, column_slope, 0],
            [row_slope, 1, 0],
            [-row_convergence / radius, -column_convergence / radius, 1],
        ]
    )
    centering = np.array([[1, 0, -center[0]], [0, 1, -center[1]], [0, 0, 1]])
    return np.asarray(np.linalg.inv(page_to_photo) @ centering)


def _sample_edges(gray: Pixels, mask: Pixels, derivative: tuple[int, int]) -> Coordinates:
    """Return (x, y) of pixels in `mask` whose gradient is strong and mostly along `derivative`."""
    along = np.abs(cv2.Sobel(gray, cv2.CV_16S, derivative[0], derivative[1]))
    across = np.abs(cv2.Sobel(gray, cv2.CV_16S, derivative[1], derivative[0]))
    threshold = np.percentile(along[mask > 0], 90)
    points = np.argwhere((mask > 0) & (along > threshold) & (along > 2 * across))[:, ::-1]
    generator = np.random.default_rng(0)
    sample = generator.permutation(points)[:MAX_SAMPLE_COUNT]
    # Without jitter, the pixel grid itself would look like perfectly aligned lines.
    return np.asarray(sample + generator.uniform(-0.5, 0.5, sample.shape))


def _fit_pencil(points: Coordinates, bin_width: float, default_slope: float) -> tuple[float, float]:
    """Return (slope, convergence) of the lines y = y0 + (slope + convergence * y0) * x."""
    default = (default_slope, 0.0)
    if len(points) == 0:
        return default
    x, y = points.T

    def measure_sharpness(pencil: tuple[float, float], width: float) -> float:
        intercepts = (y - pencil[0] * x) / (1 + pencil[1] * x)
        counts = np.bincount(((intercepts - intercepts.min()) / width).astype(int))
        peaks = np.convolve(counts, (0.25, 0.5, 0.25))[1:-1]
        # Relative to the local density, or a pencil that compresses the page would look sharper.
        reach = round(BINS_PER_LINE * bin_width / width)
        density = np.convolve(counts, np.ones(2 * reach + 1))[reach:-reach] / (2 * reach + 1)
        # The logarithm keeps one heavy line, such as a header band, from outvoting all the rows.
        return float(counts @ np.log((peaks + 1) / (density + 1)) / len(points))

    best = default
    for fraction, step_count, width_factor in ((1, 41, 2), (1 / 12, 15, 1), (1 / 60, 7, 1)):
        offsets = np.linspace(-fraction, fraction, step_count)
        candidates = [
            (best[0] + slope, best[1] + convergence)
            for slope in offsets * MAX_SLOPE
            for convergence in offsets * MAX_CONVERGENCE
        ]
        scores = [measure_sharpness(pencil, bin_width * width_factor) for pencil in candidates]
        best = candidates[int(np.argmax(scores))]
    is_sharper = max(scores) > MIN_SHARPNESS_GAIN + measure_sharpness(default, bin_width)
    return best if is_sharper else default
