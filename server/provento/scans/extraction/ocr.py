"""Optical character recognition with RapidOCR and its bundled PaddleOCR models."""

from collections.abc import Iterator, Sequence
from typing import Any

import cv2
import numpy as np
from rapidocr import RapidOCR

from provento.scans.extraction.characters import Character, join_characters
from provento.scans.extraction.images import MAX_SIDE_PIXELS, Pixels
from provento.scans.extraction.ruling import detect_rules
from provento.scans.extraction.straightening import Coordinates, straighten_page
from provento.scans.page import Box, Page, Span

THREAD_COUNT = 2
PREVIEW_SIDE_PIXELS = 960
# The detector rounds each side to a multiple of this.
MIN_SIDE_PIXELS = 32
ORIENTATION_SAMPLE_COUNT = 6


class TextRecognizer:
    """Holds the loaded models. Not thread-safe: RapidOCR keeps each call's options."""

    def __init__(self) -> None:
        cv2.setNumThreads(THREAD_COUNT)
        self._engine: Any = RapidOCR(
            params={
                "Global.log_level": "error",
                "Global.use_preprocess_img": False,
                "Global.use_vertical_padding": False,
                # The per-box angle classifier flips short text, so pages are oriented whole.
                "Global.use_cls": False,
                "Det.limit_type": "max",
                "Det.limit_side_len": MAX_SIDE_PIXELS,
                "Det.max_candidates": 2000,
                # The default pads every one-letter cell to a width of 320 pixels.
                "Rec.rec_img_shape": [3, 48, 96],
                "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            }
        )
        # RapidOCR loads each model on first use.
        blank = np.full((MIN_SIDE_PIXELS, MIN_SIDE_PIXELS, 3), 255, np.uint8)
        self._locate_text(blank)
        self._measure_confidence(blank)

    def read_page(self, pixels: Pixels) -> Page:
        quads = self._locate_text(pixels)
        if len(quads) == 0:
            return Page(words=())
        return self._recognize_page(straighten_page(*self._orient_page(pixels, quads)))

    def _locate_text(self, pixels: Pixels) -> Coordinates:
        """Return the corners of each line of text, detected on a small copy."""
        height, width = pixels.shape[:2]
        scale = min(1, PREVIEW_SIDE_PIXELS / max(height, width))
        size = [max(MIN_SIDE_PIXELS, round(side * scale)) for side in (width, height)]
        preview = cv2.resize(pixels, size, interpolation=cv2.INTER_AREA)
        quads = getattr(self._engine(preview, use_det=True, use_rec=False), "boxes", None)
        if quads is None:
            return np.empty((0, 4, 2), np.float32)
        return np.asarray(quads * (width / size[0], height / size[1]), np.float32)

    def _orient_page(self, pixels: Pixels, quads: Coordinates) -> tuple[Pixels, Coordinates]:
        """Turn the page upright: its longest lines give the axis, and recognition the direction."""
        sizes = np.ptp(quads, axis=1)
        longest = np.argsort(-sizes.max(axis=1) / sizes.min(axis=1))[:ORIENTATION_SAMPLE_COUNT]
        total_width, total_height = sizes[longest].sum(axis=0)
        if total_height > total_width:
            pixels, quads = _rotate_quarter_turn(pixels, quads)
        crops = [_crop_line(pixels, quad) for quad in quads[longest]]
        upright = sum(self._measure_confidence(crop) for crop in crops)
        inverted = sum(self._measure_confidence(cv2.flip(crop, -1)) for crop in crops)
        if inverted > upright:
            return _rotate_quarter_turn(*_rotate_quarter_turn(pixels, quads))
        return pixels, quads

    def _measure_confidence(self, line: Pixels) -> float:
        return float(sum(self._engine(line, use_det=False, use_rec=True).scores or ()))

    def _recognize_page(self, pixels: Pixels) -> Page:
        result = self._engine(
            pixels, use_det=True, use_rec=True, return_word_box=True, return_single_char_box=True
        )
        if not result.txts:
            return Page(words=())
        rules = detect_rules(pixels, [_convert_to_box(quad) for quad in result.boxes])
        words = [
            word
            for text, characters in zip(result.txts, result.word_results, strict=True)
            for word in join_characters(_restore_spaces(text, characters), rules)
        ]
        return Page(tuple(words), rules)


def _rotate_quarter_turn(pixels: Pixels, quads: Coordinates) -> tuple[Pixels, Coordinates]:
    rotated_quads = np.stack([pixels.shape[0] - quads[..., 1], quads[..., 0]], axis=-1)
    return cv2.rotate(pixels, cv2.ROTATE_90_CLOCKWISE), rotated_quads


def _crop_line(pixels: Pixels, quad: Coordinates) -> Pixels:
    center, sides, angle = cv2.minAreaRect(quad)
    angle = (angle + 45) % 90 - 45
    width, height = round(max(sides)) + 1, round(min(sides)) + 1
    transform: Coordinates = cv2.getRotationMatrix2D(center, angle, 1)
    transform[:, 2] += (width / 2 - center[0], height / 2 - center[1])
    return cv2.warpAffine(pixels, transform, (width, height))


def _convert_to_box(quad: Coordinates) -> Box:
    (left, top), (right, bottom) = np.min(quad, axis=0), np.max(quad, axis=0)
    return Box(Span(float(left), float(right)), Span(float(top), float(bottom)))


def _restore_spaces(
    text: str, characters: Sequence[tuple[str, float, Coordinates]]
) -> Iterator[Character]:
    """Pair each character of `text` with its box. RapidOCR gives none for spaces."""
    boxes = (_convert_to_box(quad) for _, _, quad in characters)
    box = Box(Span(0, 0), Span(0, 0))
    for character in text:
        if not character.isspace():
            box = next(boxes, box)
        yield Character(character, box)
